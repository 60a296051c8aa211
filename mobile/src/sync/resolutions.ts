import { getHold, getParentIds, getServerFields, releaseHold } from '../store/entry';
import type { RecordEntry } from '../store/entry';
import type { RecordStore } from '../store/RecordStore';
import { EntryBatch, writeEntries } from './EntryBatch';
import { getReapplyPatch } from './lostEdit';
import { dropDeletedCopy, undeleteRecord } from './undelete';

function editEntry(
  store: RecordStore,
  id: string,
  edit: (batch: EntryBatch, entry: RecordEntry) => void,
): Promise<void> {
  return writeEntries(store, batch => {
    const entry = batch.getEntry(id);
    if (entry) edit(batch, entry);
  });
}

/** A drone with flights can only be retired, so discarding it must not strand them. */
export function isRetiredOnDiscard(store: RecordStore, entry: RecordEntry): boolean {
  return (
    entry.entity === 'drone' &&
    getServerFields(entry) === null &&
    new EntryBatch(store)
      .listBlockedDependents(entry.id)
      .some(dependent => dependent.entity === 'flight')
  );
}

export function retryHeldChange(store: RecordStore, id: string): Promise<void> {
  return editEntry(store, id, (batch, entry) => batch.setEntry(releaseHold(entry)));
}

/** Returns the record to the server's copy. One that the server never had is deleted. */
export async function discardHeldChange(store: RecordStore, id: string): Promise<void> {
  const entry = store.getEntry(id);
  // A change that was released meanwhile may have reached the server.
  if (!entry || !getHold(entry)) return;
  if (isRetiredOnDiscard(store, entry))
    return store.updateRecord('drone', id, { status: 'retired' });
  if (!getServerFields(entry) && store.getRecord(entry.entity, id)) return store.deleteRecord(id);
  return editEntry(store, id, (batch, latest) => {
    if (getHold(latest)) batch.setEntry({ ...latest, queue: [] });
  });
}

export async function reapplyLostEdit(store: RecordStore, id: string): Promise<void> {
  const entry = store.getEntry(id);
  const patch = entry && getReapplyPatch(entry);
  if (!patch) return;
  await store.updateRecord(entry.entity, id, patch);
  await discardLostEdit(store, id);
}

function undeleteWithParents(batch: EntryBatch, id: string): void {
  const entry = batch.getEntry(id);
  if (!entry?.lostEdit?.deletedCopy) return;
  for (const parentId of getParentIds(entry)) undeleteWithParents(batch, parentId);
  // Undeleting a parent also undeletes its children, and may change its id.
  const latest = batch.getEntry(id);
  if (latest?.lostEdit?.deletedCopy) undeleteRecord(batch, latest);
}

/** Brings back a record that was deleted elsewhere, as this phone last had it. */
export function restoreDeletedRecord(store: RecordStore, id: string): Promise<void> {
  return writeEntries(store, batch => undeleteWithParents(batch, id));
}

export function discardLostEdit(store: RecordStore, id: string): Promise<void> {
  return editEntry(store, id, (batch, entry) => {
    if (!entry.lostEdit?.deletedCopy) batch.setEntry({ ...entry, lostEdit: null });
    else if (isRetiredOnDiscard(store, entry)) undeleteRecord(batch, entry, { status: 'retired' });
    else dropDeletedCopy(batch, entry);
  });
}
