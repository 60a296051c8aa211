import type { PullRequest, PullResponse, ResetReason, User } from '@vencejo/core';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Queryable } from '../../db/client';
import { records } from '../../db/schema/records';
import type { RecordRow } from '../../db/schema/records';
import { loadUser } from '../account/loadUser';
import { loadUsage } from '../plans/usage';
import { decodeCursor, encodeCursor, getMembershipKey } from './cursor';
import type { Cursor } from './cursor';
import { toSyncRecord } from './recordRepository';
import { findMissingRevisions, getCheckpoint, loadStreamHeads } from './revisions';
import type { StreamPosition } from './revisions';

const PAGE_SIZE = 500;

interface PullScope {
  db: Queryable;
  user: User;
  heads: StreamPosition[];
}

async function findResetReason(
  { db, user, heads }: PullScope,
  cursor: Cursor | null,
  checkpoint?: string,
): Promise<ResetReason | null> {
  const positions = cursor?.positions ?? [];
  const olderRevisions = positions
    .map(position => position.revision)
    .concat(checkpoint ?? [])
    .filter(revision => !heads.some(head => head.revision === revision));
  if ((await findMissingRevisions(db, olderRevisions)).length > 0) return 'restore';
  if (!cursor) return null;
  const hasMemberLeft = positions.some(
    position => !heads.some(head => head.ownerId === position.ownerId),
  );
  return hasMemberLeft || cursor.membership !== getMembershipKey(user) ? 'membership' : null;
}

function readStream(
  { db, user }: PullScope,
  head: StreamPosition,
  afterVersion: number,
  maxCount: number,
): Promise<RecordRow[]> {
  const teamFilter =
    head.ownerId !== user.id && user.teamId ? eq(records.teamId, user.teamId) : undefined;
  return db
    .select()
    .from(records)
    .where(
      and(
        eq(records.ownerId, head.ownerId),
        gt(records.version, afterVersion),
        lte(records.version, head.version),
        teamFilter,
      ),
    )
    .orderBy(records.version)
    .limit(maxCount);
}

async function readPage(
  scope: PullScope,
  startPositions: StreamPosition[],
): Promise<{ rows: RecordRow[]; positions: StreamPosition[] }> {
  const rows: RecordRow[] = [];
  const positions: StreamPosition[] = [];
  for (const head of scope.heads) {
    let version = startPositions.find(position => position.ownerId === head.ownerId)?.version ?? 0;
    const remainingCount = PAGE_SIZE - rows.length;
    if (version < head.version && remainingCount > 0) {
      const streamRows = await readStream(scope, head, version, remainingCount);
      rows.push(...streamRows);
      version = streamRows[remainingCount - 1]?.version ?? head.version;
    }
    positions.push({ ...head, version });
  }
  return { rows, positions };
}

/** Needs no lock: a write that commits after the heads are read has a version beyond them. */
export async function pullRecords(
  context: AppContext,
  userId: string,
  request: PullRequest,
): Promise<PullResponse> {
  const { db } = context;
  const cursor = request.since ? decodeCursor(request.since) : null;
  const user = await loadUser(db, userId);
  const [heads, usage] = await Promise.all([
    loadStreamHeads(db, user),
    loadUsage(db, user, context.getNow()),
  ]);
  const scope = { db, user, heads };
  const reset = await findResetReason(scope, cursor, request.checkpoint);
  const { rows, positions } = await readPage(scope, cursor && !reset ? cursor.positions : []);
  return {
    records: rows.map(row => toSyncRecord(user, row)),
    cursor: encodeCursor({ membership: getMembershipKey(user), positions }),
    more: rows.length === PAGE_SIZE,
    reset,
    checkpoint: getCheckpoint(user, heads),
    account: { user, usage },
  };
}
