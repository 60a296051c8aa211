import { getUsageMonth } from '@vencejo/core';
import type { LimitId, Usage, User } from '@vencejo/core';
import { and, eq, gt, inArray, isNull, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { files } from '../../db/schema/files';
import { invites } from '../../db/schema/invites';
import { records } from '../../db/schema/records';
import { usageClaims } from '../../db/schema/usage';
import { users } from '../../db/schema/users';

export async function loadUsage(db: Queryable, user: User, now: Date): Promise<Usage> {
  const { month, resetsAt } = getUsageMonth(now.getTime());
  const { id: userId, teamId } = user;
  const countClaims = (limit: LimitId): SQL<number> =>
    db.$count(
      usageClaims,
      and(
        eq(usageClaims.userId, userId),
        eq(usageClaims.month, month),
        eq(usageClaims.limitId, limit),
      ),
    );
  const storageOwnerIds =
    teamId && user.plan === 'business'
      ? db.select({ id: users.id }).from(users).where(eq(users.teamId, teamId))
      : [userId];
  const isCountedFile = and(inArray(files.ownerId, storageOwnerIds), isNull(files.releasedAt));
  const seatCount = teamId
    ? sql`${db.$count(users, eq(users.teamId, teamId))} + ${db.$count(invites, and(eq(invites.teamId, teamId), eq(invites.status, 'pending'), gt(invites.expiresAt, now)))}`
    : sql`0`;

  const [used] = await db
    .select({
      drones: db.$count(
        records,
        and(
          eq(records.ownerId, userId),
          eq(records.entity, 'drone'),
          sql`${records.fields}->>'status' = 'active'`,
        ),
      ),
      flights: countClaims('flights'),
      reports: countClaims('reports'),
      questions: countClaims('questions'),
      storage:
        sql`(select coalesce(sum(${files.sizeBytes}), 0) from ${files} where ${isCountedFile})`.mapWith(
          Number,
        ),
      seats: seatCount.mapWith(Number),
    })
    .from(sql`(select) as single_row`);
  if (!used) throw new Error('The usage query returned no row');
  return { used, resetsAt };
}
