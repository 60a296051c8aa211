import type { Change, ChangeResult, PushRequest, PushResponse } from '@vencejo/core';
import type { AppContext } from '../../context';
import { HttpError } from '../../http/errors';
import { lockAccount } from '../account/lockAccount';
import type { LockedAccount } from '../plans/limits';
import { loadUsage } from '../plans/usage';
import { canReadRecord } from './access';
import { applyChange } from './applyChange';
import { loadChangeResults, saveChangeResults } from './changeResults';
import type { RecordHandlers } from './recordHandler';
import { findRecords, toSyncRecord } from './recordRepository';
import { findMissingRevisions, loadCheckpoint } from './revisions';

interface PushScope {
  account: LockedAccount;
  areaHandlers: RecordHandlers[];
  logger: AppContext['logger'];
}

function toRefusal({ id }: Change, { code, message, details }: HttpError): ChangeResult {
  return { id, outcome: 'refused', code, message, ...details };
}

/** Runs in a savepoint, so a failure leaves nothing behind and affects no other change. */
async function attemptChange(
  { account, areaHandlers, logger }: PushScope,
  change: Change,
): Promise<ChangeResult> {
  const { id, entity } = change;
  const handlers = areaHandlers.flatMap(area => area[entity] ?? []);
  try {
    const outcome = await account.transaction.transaction(transaction =>
      applyChange({ ...account, transaction }, handlers, change),
    );
    return { id, ...outcome };
  } catch (error) {
    if (error instanceof HttpError) return toRefusal(change, error);
    logger.error({ err: error, entity }, 'Change failed');
    return toRefusal(change, new HttpError(500, 'internal', 'Internal server error'));
  }
}

async function applyChanges(scope: PushScope, changes: Change[]): Promise<ChangeResult[]> {
  const knownResults = await loadChangeResults(scope.account, changes);
  const refusedRecordIds = new Set<string>();
  const results: ChangeResult[] = [];

  for (const change of changes) {
    let result = knownResults.get(change.id);
    result ??= refusedRecordIds.has(change.recordId)
      ? { id: change.id, outcome: 'refused', code: 'earlier_change_refused' }
      : await attemptChange(scope, change);
    if (result.outcome === 'refused') refusedRecordIds.add(change.recordId);
    knownResults.set(change.id, result);
    results.push(result);
  }
  await saveChangeResults(scope.account, results);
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
    const account = { transaction, user, now };
    const results = await applyChanges({ account, areaHandlers, logger: context.logger }, changes);
    const rows = await findRecords(
      transaction,
      changes.map(change => change.recordId),
    );
    return {
      results,
      records: rows.filter(row => canReadRecord(user, row)).map(row => toSyncRecord(user, row)),
      checkpoint: await loadCheckpoint(transaction, user),
      account: { user, usage: await loadUsage(transaction, user, now) },
    };
  });
}
