import type { EntryBatch } from './EntryBatch';

/** Shows again the children of a record whose deletion the server refused. */
export function cancelCascadedDeletions(batch: EntryBatch, parentId: string): void {
  for (const entry of batch.listUnsyncedEntries()) {
    const queue = entry.queue.filter(change => change.cascadeParentId !== parentId);
    if (queue.length < entry.queue.length) batch.setEntry({ ...entry, queue });
  }
}

/** Call after a complete pull, which has delivered what became of each deleted parent's children. */
export function finishCascadedDeletions(batch: EntryBatch): void {
  for (const entry of batch.listUnsyncedEntries()) {
    const [change, ...laterChanges] = entry.queue;
    if (!change?.cascadeParentId) continue;
    const isParentPending = batch
      .getEntry(change.cascadeParentId)
      ?.queue.some(({ op }) => op === 'delete');
    if (!isParentPending) batch.setEntry({ ...entry, queue: laterChanges });
  }
}
