import { getUsageMonth } from '@vencejo/core';
import type { LimitId, Usage, User } from '@vencejo/core';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { files } from '../../db/schema/files';
import { invites } from '../../db/schema/invites';
import { records } from '../../db/schema/records';
import { usageClaims } from '../../db/schema/usage';
import { users } from '../../db/schema/users';
import { defineStatement } from '../../db/statement';

const userId = sql.placeholder('userId');
const teamId = sql.placeholder('teamId');
const storageTeamId = sql.placeholder('storageTeamId');

function countActiveDrones(db: Queryable): SQL<number> {
  const isActive = sql`${records.fields}->>'status' = 'active'`;
  return db.$count(
    records,
    and(eq(records.ownerId, userId), eq(records.entity, 'drone'), isActive),
  );
}

function countClaims(limit: LimitId): SQL<number> {
  return sql`count(*) filter (where ${eq(usageClaims.limitId, limit)})`.mapWith(Number);
}

function sumStoredBytes(db: Queryable): SQL<number> {
  const memberIds = db.select({ id: users.id }).from(users).where(eq(users.teamId, storageTeamId));
  const isOwnedByAccount = sql`${files.ownerId} = any(array${memberIds} || ${userId}::uuid)`;
  const isCounted = and(isOwnedByAccount, isNull(files.releasedAt));
  return sql`(select coalesce(sum(${files.sizeBytes}), 0) from ${files} where ${isCounted})`.mapWith(
    Number,
  );
}

function countSeats(db: Queryable): SQL<number> {
  const isOpenInvite = and(
    eq(invites.teamId, teamId),
    eq(invites.status, 'pending'),
    gt(invites.expiresAt, sql.placeholder('now')),
  );
  return sql`${db.$count(users, eq(users.teamId, teamId))} + ${db.$count(invites, isOpenInvite)}`.mapWith(
    Number,
  );
}

const selectUsage = defineStatement('select_usage', db =>
  db
    .select({
      drones: countActiveDrones(db),
      flights: countClaims('flights'),
      reports: countClaims('reports'),
      questions: countClaims('questions'),
      storage: sumStoredBytes(db),
      seats: countSeats(db),
    })
    .from(usageClaims)
    .where(and(eq(usageClaims.userId, userId), eq(usageClaims.month, sql.placeholder('month')))),
);

export async function loadUsage(db: Queryable, user: User, now: Date): Promise<Usage> {
  const { month, resetsAt } = getUsageMonth(now.getTime());
  const [used] = await selectUsage(db, {
    userId: user.id,
    teamId: user.teamId,
    storageTeamId: user.plan === 'business' ? user.teamId : null,
    month,
    now,
  });
  if (!used) throw new Error('The usage query returned no row');
  return { used, resetsAt };
}
