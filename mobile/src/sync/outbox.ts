import { getReferencedIds } from '@vencejo/core';
import type { Change } from '@vencejo/core';
import { getServerFields } from '../store/entry';
import type { QueuedChange, RecordEntry } from '../store/entry';

const MAX_BATCH_LENGTH = 500_000;

/** Whether `change` must wait for the queue of `parent`, a record that it refers to. */
function dependsOnParent(
  change: QueuedChange,
  parent: RecordEntry,
  blockedIds: Set<string>,
): boolean {
  const [creation] = parent.queue;
  if (getServerFields(parent) || !creation) return false;
  return blockedIds.has(parent.id) || creation.sequence > change.sequence;
}

/** The queued changes in the order made, without those that are held or depend on a held one. */
export function listSendableChanges(unsyncedEntries: RecordEntry[]): QueuedChange[] {
  const entriesById = new Map(unsyncedEntries.map(entry => [entry.id, entry]));
  const queue = unsyncedEntries
    .flatMap(entry => entry.queue.map(change => ({ entry, change })))
    .sort((first, second) => first.change.sequence - second.change.sequence);
  const blockedIds = new Set<string>();
  const sendable: QueuedChange[] = [];

  for (const { entry, change } of queue) {
    const parents = getReferencedIds(change.entity, change.fields).flatMap(
      id => entriesById.get(id) ?? [],
    );
    const isWaiting = parents.some(parent => dependsOnParent(change, parent, blockedIds));
    if (isWaiting || change.hold || change.cascadeParentId) blockedIds.add(entry.id);
    if (!blockedIds.has(entry.id)) sendable.push(change);
  }
  return sendable;
}

export function selectNextBatch(unsyncedEntries: RecordEntry[], maxCount: number): Change[] {
  const batch: Change[] = [];
  let batchLength = 0;
  for (const { sequence, hold, cascadeParentId, ...change } of listSendableChanges(
    unsyncedEntries,
  )) {
    batchLength += JSON.stringify(change).length;
    if (batch.length === maxCount || (batch.length > 0 && batchLength > MAX_BATCH_LENGTH)) break;
    batch.push(change);
  }
  return batch;
}
