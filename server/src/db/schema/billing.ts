import type { PaidPlanId, PlanId, StoreId } from '@vencejo/core';
import { boolean, index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './users';

/** The plan that the server's operator gave an account. */
export const planGrants = pgTable('plan_grants', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  plan: text().$type<PlanId>().notNull(),
});

/** Each store subscription, as last read from its store. The key ties it to one account. */
export const purchases = pgTable(
  'purchases',
  {
    store: text().$type<StoreId>().notNull(),
    purchaseId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    plan: text().$type<PaidPlanId>().notNull(),
    /** `replaced` is final: the store can still report such a purchase as active. */
    state: text().$type<'active' | 'pending' | 'inactive' | 'replaced'>().notNull(),
    isSandbox: boolean().notNull(),
    /** When the read that produced this row started. */
    checkedAt: timestamp({ withTimezone: true }).notNull(),
    /** Null once the purchase is no longer read again. */
    nextCheckAt: timestamp({ withTimezone: true }),
  },
  table => [
    primaryKey({ columns: [table.store, table.purchaseId] }),
    index('purchases_user_index').on(table.userId),
    index('purchases_next_check_index').on(table.nextCheckAt),
  ],
);
export type PurchaseRow = typeof purchases.$inferSelect;
