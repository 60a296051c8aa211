import type { PullRequest, PullResponse, ResetReason, User } from '@vencejo/core';
import type { Connection } from '../../db/client';
import { loadUsage } from '../plans/usage';
import { decodeCursor, encodeCursor, getMembershipKey } from './cursor';
import type { Cursor } from './cursor';
import { readPage } from './page';
import type { PullScope } from './page';
import { toSyncRecord } from './recordRepository';
import { findMissingRevisions, getCheckpoint, loadStreamHeads } from './revisions';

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

/** Needs no lock: a write that commits later has a version beyond every position returned. */
export async function pullRecords(
  db: Connection,
  user: User,
  request: PullRequest,
  now: Date,
): Promise<PullResponse> {
  const cursor = request.since ? decodeCursor(request.since) : null;
  const [heads, usage] = await Promise.all([loadStreamHeads(db, user), loadUsage(db, user, now)]);
  const scope = { db, user, heads };
  const reset = await findResetReason(scope, cursor, request.checkpoint);
  const { rows, positions, isFull } = await readPage(
    scope,
    cursor && !reset ? cursor.positions : [],
  );
  return {
    records: rows.map(row => toSyncRecord(user, row)),
    cursor: encodeCursor({ membership: getMembershipKey(user), positions }),
    more: isFull,
    reset,
    checkpoint: getCheckpoint(user, positions),
    account: { user, usage },
  };
}
