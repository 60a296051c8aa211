import type { Change, ChangeResult, PushRequest, PushResponse } from '@vencejo/core';
import type { AppContext } from '../../context';
import { commitWith, runInSavepoint } from '../../db/transaction';
import { HttpError } from '../../http/errors';
import { runWithAccountLock } from '../account/lockAccount';
import type { LockedAccount } from '../account/lockAccount';
import { loadUsage } from '../plans/usage';
import { canReadRecord } from './access';
import { applyChange } from './applyChange';
import type { ChangeScope } from './applyChange';
import { loadChangeResults, saveChangeResults } from './changeResults';
import type { RecordHandlers } from './recordHandler';
import { findRecords, prefetchRows } from './recordLookup';
import { toSyncRecord } from './recordRepository';
import { findMissingRevisions, loadCheckpoint } from './revisions';

interface PushScope {
  account: ChangeScope;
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
    const outcome = await runInSavepoint(account.transaction, () =>
      applyChange(account, handlers, change),
    );
    return { id, ...outcome };
  } catch (error) {
    if (error instanceof HttpError) return toRefusal(change, error);
    logger.error({ err: error, entity }, 'Change failed');
    return toRefusal(change, new HttpError(500, 'internal', 'Internal server error'));
  }
}

async function applyChanges(
  scope: PushScope,
  changes: Change[],
  knownResults: Map<string, ChangeResult>,
): Promise<ChangeResult[]> {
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

/** Saves the results, reads the new state and commits, in one round trip. */
async function commitPush(
  account: LockedAccount,
  changes: Change[],
  results: ChangeResult[],
): Promise<PushResponse> {
  const { transaction, user, now } = account;
  const recordIds = changes.map(change => change.recordId);
  const [, rows, checkpoint, usage] = await commitWith(
    transaction,
    Promise.all([
      saveChangeResults(account, results),
      findRecords(transaction, recordIds),
      loadCheckpoint(transaction, user),
      loadUsage(transaction, user, now),
    ]),
  );
  return {
    results,
    records: rows.filter(row => canReadRecord(user, row)).map(row => toSyncRecord(user, row)),
    checkpoint,
    account: { user, usage },
  };
}

export function pushChanges(
  context: AppContext,
  areaHandlers: RecordHandlers[],
  userId: string,
  { changes, checkpoint }: PushRequest,
): Promise<PushResponse> {
  return runWithAccountLock(context, userId, async account => {
    const [missingRevisions, knownResults, prefetchedRows] = await Promise.all([
      findMissingRevisions(account.transaction, checkpoint ? [checkpoint] : []),
      loadChangeResults(account, changes),
      prefetchRows(account.transaction, changes),
    ]);
    if (missingRevisions.length > 0)
      throw new HttpError(409, 'pull_required', 'The checkpoint is unknown; pull before pushing');
    const scope = { account: { ...account, prefetchedRows }, areaHandlers, logger: context.logger };
    return commitPush(account, changes, await applyChanges(scope, changes, knownResults));
  });
}
