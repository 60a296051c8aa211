import { getFlownMinutes } from '@vencejo/core';
import type { UnreadableDroneMinutes, User } from '@vencejo/core';
import { and, arrayOverlaps, eq, exists, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../db/client';
import { records } from '../../db/schema/records';
import { users } from '../../db/schema/users';
import { defineStatement } from '../../db/statement';
import { canReadRecord } from '../sync/access';

const drones = alias(records, 'drones');

const selectSharedDrones = defineStatement('select_shared_drones', db => {
  const userId = sql.placeholder('userId');
  const foreignReferences = db
    .select({ id: records.id })
    .from(records)
    .where(and(sql`${records.referencedIds} @> array[${drones.id}]`, ne(records.ownerId, userId)));
  return db
    .select({ drone: drones })
    .from(drones)
    .innerJoin(users, eq(users.id, drones.ownerId))
    .where(
      and(
        or(eq(users.id, userId), eq(users.teamId, sql.placeholder('teamId'))),
        eq(drones.entity, 'drone'),
        exists(foreignReferences),
      ),
    );
});

/** The drones that `user` reads and that another user's records refer to. */
async function listSharedDroneIds(db: Queryable, user: User): Promise<string[]> {
  const rows = await selectSharedDrones(db, { userId: user.id, teamId: user.teamId });
  return rows.filter(({ drone }) => canReadRecord(user, drone)).map(({ drone }) => drone.id);
}

/**
 * Completes a drone's flight time, on which its maintenance depends, with the flights of team
 * mates and former members that `user` cannot read.
 */
export async function loadUnreadableDroneMinutes(
  db: Queryable,
  user: User,
): Promise<UnreadableDroneMinutes> {
  const minutesByDrone: Record<string, number> = {};
  const droneIds = await listSharedDroneIds(db, user);
  if (droneIds.length === 0) return { minutesByDrone };

  const { ownerId, teamId, audience, assigneeId, fields } = records;
  const flights = await db
    .select({
      access: { ownerId, teamId, audience, assigneeId },
      droneId: sql<string>`${fields}->>'droneId'`,
      actualStart: sql<string | null>`${fields}->>'actualStart'`,
      actualEnd: sql<string | null>`${fields}->>'actualEnd'`,
      // Equal for a flight and the copy that `separateRecords` makes of it.
      takeOffKey: sql<string>`concat(${fields}->>'droneId', ${fields}->>'actualStart', ${fields}->>'pilotName')`,
    })
    .from(records)
    .where(
      and(
        arrayOverlaps(records.referencedIds, droneIds),
        eq(records.entity, 'flight'),
        sql`${fields}->>'status' = 'completed'`,
      ),
    );
  const countedKeys = new Set(
    flights.filter(({ access }) => canReadRecord(user, access)).map(flight => flight.takeOffKey),
  );
  for (const { droneId, takeOffKey, ...times } of flights) {
    if (countedKeys.has(takeOffKey)) continue;
    countedKeys.add(takeOffKey);
    const minutes = getFlownMinutes({ ...times, status: 'completed' });
    minutesByDrone[droneId] = (minutesByDrone[droneId] ?? 0) + minutes;
  }
  return { minutesByDrone };
}
