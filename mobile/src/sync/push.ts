import { MAX_RECORD_LENGTH } from '@vencejo/core';
import type { Change, PushResponse } from '@vencejo/core';
import { ApiError } from '../api/errors';
import { pushChanges } from '../api/sync';
import { writeEntries } from './EntryBatch';
import type { EntryBatch } from './EntryBatch';
import { selectNextBatch } from './outbox';
import { applyChangeResult, applyServerRecords } from './reconcile';
import type { SyncScope } from './scope';

const MAX_BATCH_COUNT = 100;
/** The statuses with which a server or a proxy can reject a whole request for one of its changes. */
const REJECTION_STATUSES = [400, 403, 413, 422, 500];

function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && REJECTION_STATUSES.some(status => status === error.status);
}

function applyPushResponse(batch: EntryBatch, changes: Change[], response: PushResponse): void {
  for (const { id, recordId } of changes) {
    const result = response.results.find(candidate => candidate.id === id);
    if (!result) throw new Error(`POST /sync returned no result for change ${id}`);
    applyChangeResult(batch, recordId, result);
  }
  applyServerRecords(batch, response.records);
}

async function pushBatch({ api, store, signal }: SyncScope, changes: Change[]): Promise<void> {
  // A server may close the connection on an oversized body, which would look like being offline.
  if (changes.some(change => JSON.stringify(change.fields).length > MAX_RECORD_LENGTH))
    throw new ApiError('body_too_large', `fields: over ${MAX_RECORD_LENGTH} characters`, 413);
  const { checkpoint } = store.state.getState();
  const response = await pushChanges(api, { changes, checkpoint }, signal);
  await writeEntries(store, batch => applyPushResponse(batch, changes, response), {
    checkpoint: response.checkpoint,
    account: response.account,
  });
}

function holdChange(
  { store }: SyncScope,
  { id, recordId }: Change,
  { code, message }: ApiError,
): Promise<void> {
  return writeEntries(store, batch =>
    applyChangeResult(batch, recordId, { id, outcome: 'refused', code, message }),
  );
}

/** Sends all that is sendable. A rejected batch is halved until the change at fault can be held. */
export async function pushQueue(scope: SyncScope): Promise<void> {
  let maxCount = MAX_BATCH_COUNT;
  for (;;) {
    const changes = selectNextBatch(scope.store.state.getState().unsyncedEntries, maxCount);
    const [firstChange] = changes;
    if (!firstChange) return;
    try {
      await pushBatch(scope, changes);
    } catch (error) {
      if (!isRejection(error)) throw error;
      // If even an empty batch fails, the fault is the server's and no change is held for it.
      await pushBatch(scope, []);
      if (changes.length === 1) await holdChange(scope, firstChange, error);
      maxCount = changes.length === 1 ? MAX_BATCH_COUNT : Math.ceil(changes.length / 2);
    }
  }
}
