import type { Language, PlanId, TeamRole } from '@vencejo/core';
import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    name: text().notNull().default(''),
    operatorRegNo: text(),
    phone: text(),
    language: text().$type<Language>().notNull(),
    /** The user's own plan. `loadUser` reports the effective one. */
    plan: text().$type<PlanId>().notNull().default('free'),
    teamId: uuid().references((): AnyPgColumn => teams.id, { onDelete: 'set null' }),
    role: text().$type<TeamRole>(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index('users_team_index').on(table.teamId)],
);

export const teams = pgTable('teams', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  ownerId: uuid()
    .notNull()
    .unique('teams_owner_unique')
    .references(() => users.id, { onDelete: 'cascade' }),
  seatLimit: integer().notNull(),
});
