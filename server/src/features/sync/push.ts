import type { Change, ChangeResult, PushRequest, PushResponse } from '@vencejo/core';
import { and, eq, inArray } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { appliedChanges } from '../../db/schema/records';
import { HttpError } from '../../http/errors';
import { lockAccount } from '../account/lockAccount';
import type { LockedAccount } from '../plans/limits';
import { loadUsage } from '../plans/usage';
import { canReadRecord } from './access';
import { applyChange } from './applyChange';
import type { RecordHandlers } from './recordHandler';
import { findRecords, toSyncRecord } from './recordRepository';
import { findMissingRevisions, getCheckpoint, loadStreamHeads } from './revisions';

/** Runs in a savepoint, so a refusal leaves nothing behind and the change can be sent again. */
async function attemptChange(
  account: LockedAccount,
  areaHandlers: RecordHandlers[],
  change: Change,
): Promise<ChangeResult> {
  const handlers = areaHandlers.flatMap(area => area[change.entity] ?? []);
  try {
    return await account.transaction.transaction(async transaction => {
      const result = {
        id: change.id,
        ...(await applyChange({ ...account, transaction }, handlers, change)),
      };
      await transaction
        .insert(appliedChanges)
        .values({ userId: account.user.id, id: change.id, result });
      return result;
    });
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return {
      id: change.id,
      outcome: 'refused',
      code: error.code,
      message: error.message,
      ...error.details,
    };
  }
}

async function applyChanges(
  account: LockedAccount,
  areaHandlers: RecordHandlers[],
  changes: Change[],
): Promise<ChangeResult[]> {
  const earlierRows = await account.transaction
    .select()
    .from(appliedChanges)
    .where(
      and(
        eq(appliedChanges.userId, account.user.id),
        inArray(
          appliedChanges.id,
          changes.map(change => change.id),
        ),
      ),
    );
  const knownResults = new Map(earlierRows.map(row => [row.id, row.result]));
  const refusedRecordIds = new Set<string>();
  const results: ChangeResult[] = [];

  for (const change of changes) {
    let result = knownResults.get(change.id);
    result ??= refusedRecordIds.has(change.recordId)
      ? { id: change.id, outcome: 'refused', code: 'earlier_change_refused' }
      : await attemptChange(account, areaHandlers, change);
    if (result.outcome === 'refused') refusedRecordIds.add(change.recordId);
    knownResults.set(change.id, result);
    results.push(result);
  }
  return results;
}

export function pushChanges(
  context: AppContext,
  areaHandlers: RecordHandlers[],
  userId: string,
  { changes, checkpoint }: PushRequest,
): Promise<PushResponse> {
  return context.db.transaction(async transaction => {
    const user = await lockAccount(transaction, userId);
    if (checkpoint && (await findMissingRevisions(transaction, [checkpoint])).length > 0) {
      throw new HttpError(409, 'pull_required', 'The checkpoint is unknown; pull before pushing');
    }
    const now = context.getNow();
    const results = await applyChanges({ transaction, user, now }, areaHandlers, changes);
    const rows = await findRecords(
      transaction,
      changes.map(change => change.recordId),
    );
    return {
      results,
      records: rows.filter(row => canReadRecord(user, row)).map(row => toSyncRecord(user, row)),
      checkpoint: getCheckpoint(user, await loadStreamHeads(transaction, user)),
      account: { user, usage: await loadUsage(transaction, user, now) },
    };
  });
}
