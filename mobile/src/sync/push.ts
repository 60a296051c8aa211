import type { Change, PushResponse } from '@vencejo/core';
import { pushChanges } from '../api/sync';
import type { RecordEntry } from '../store/entry';
import type { RecordStore } from '../store/RecordStore';
import { selectNextBatch } from './outbox';
import { applyChangeResult, applyServerRecord } from './reconcile';
import type { SyncScope } from './scope';

function reconcileBatch(
  store: RecordStore,
  changes: Change[],
  response: PushResponse,
): RecordEntry[] {
  const entries = new Map<string, RecordEntry>();
  for (const { id, recordId } of changes) {
    const entry = entries.get(recordId) ?? store.getEntry(recordId);
    const result = response.results.find(candidate => candidate.id === id);
    if (!result) throw new Error(`POST /sync returned no result for change ${id}`);
    if (entry) entries.set(recordId, applyChangeResult(entry, result));
  }
  for (const record of response.records) {
    const entry = entries.get(record.id);
    if (entry) entries.set(record.id, applyServerRecord(entry, record));
  }
  return [...entries.values()];
}

/** Sends the queue in batches until nothing sendable is left. */
export async function pushQueue({ api, store, signal }: SyncScope): Promise<void> {
  for (;;) {
    const { unsyncedEntries, checkpoint } = store.state.getState();
    const changes = selectNextBatch(unsyncedEntries);
    if (changes.length === 0) return;
    const response = await pushChanges(api, { changes, checkpoint }, signal);
    await store.write(() => ({
      entries: reconcileBatch(store, changes, response),
      metadata: { checkpoint: response.checkpoint, account: response.account },
    }));
  }
}
