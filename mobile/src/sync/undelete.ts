import { isFlownStatus, REFERENCES, setOwnerField } from '@vencejo/core';
import type { Fields } from '@vencejo/core';
import {
  createEntry,
  getCascadeParentId,
  getLastKnownFields,
  getLocalFields,
  hasUserEdits,
  toTombstone,
} from '../store/entry';
import type { RecordEntry } from '../store/entry';
import type { EntryBatch } from './EntryBatch';
import { rebaseLostEdit } from './lostEdit';

/** Whether the entry's queue holds a take-off or a landing. */
function hasUnsentFlight(entry: RecordEntry): boolean {
  return entry.queue.some(change => isFlownStatus(change.fields.status));
}

/** Whether the entry records a real flight, and so outlives the deletion of its draft. */
export function isFlightEvidence(batch: EntryBatch, entry: RecordEntry): boolean {
  if (entry.entity !== 'checklistRun') return hasUnsentFlight(entry);
  const flight = batch.getEntry(getCascadeParentId(entry) ?? '');
  return (
    batch.store.isOwnRecord(entry.id) && isFlownStatus(flight && getLocalFields(flight)?.status)
  );
}

function replaceDroneId(flight: RecordEntry, oldId: string, newId: string): RecordEntry {
  const replaceId = (fields: Fields): Fields =>
    fields.droneId === oldId ? { ...fields, droneId: newId } : fields;
  const { queue, lostEdit } = flight;
  return {
    ...flight,
    queue: queue.map(change => ({
      ...change,
      fields: replaceId(change.fields),
      base: change.base && replaceId(change.base),
    })),
    lostEdit: lostEdit?.deletedCopy
      ? { ...lostEdit, deletedCopy: replaceId(lostEdit.deletedCopy) }
      : lostEdit,
  };
}

/** Replaces the entry's queue with the creation of its last known fields under `id`. */
function queueCreation(batch: EntryBatch, entry: RecordEntry, id: string, overrides: Fields): void {
  const { store } = batch;
  const { entity, server } = entry;
  const fields = setOwnerField(
    entity,
    { ...getLastKnownFields(entry), ...overrides },
    store.userId,
  );
  const target =
    id === entry.id ? { ...entry, server: server && toTombstone(server) } : createEntry(entity, id);
  const creation = store.createChange(target, { op: 'put', fields, undelete: true });
  batch.setEntry({ ...entry, queue: [], lostEdit: null });
  batch.setEntry({ ...target, queue: [creation], lostEdit: getEarlierLostEdit(target) });
}

/** The values lost to conflicts before the deletion, which the deleted copy does not contain. */
function getEarlierLostEdit({ entity, lostEdit }: RecordEntry): RecordEntry['lostEdit'] {
  return lostEdit?.deletedCopy ? rebaseLostEdit(entity, lostEdit.deletedCopy, lostEdit) : lostEdit;
}

/**
 * Queues the return of a record that was deleted elsewhere, with its children. A team mate's
 * record cannot be undeleted, so it returns as a private copy under a new id.
 */
export function undeleteRecord(
  batch: EntryBatch,
  entry: RecordEntry,
  overrides: Fields = {},
): void {
  const { store } = batch;
  const keepsId = store.isOwnRecord(entry.id);
  const id = keepsId ? entry.id : store.createId();
  queueCreation(batch, entry, id, keepsId ? overrides : { ...overrides, teamId: null });
  for (const child of batch.listChildren(entry.id)) {
    const childId = keepsId && store.isOwnRecord(child.id) ? child.id : store.createId();
    const reference = REFERENCES[child.entity];
    queueCreation(batch, child, childId, reference ? { [reference.field]: id } : {});
  }
  if (keepsId) return;
  for (const flight of batch.listBlockedDependents(entry.id))
    batch.setEntry(replaceDroneId(flight, entry.id, id));
}

export function hasDeletedParent(batch: Pick<EntryBatch, 'getEntry'>, entry: RecordEntry): boolean {
  const parentId = getCascadeParentId(entry);
  return Boolean(parentId && batch.getEntry(parentId)?.lostEdit?.deletedCopy);
}

/** Whether the entry, or one that is blocked without it, holds an edit that the user made. */
function hasDependentWork(batch: EntryBatch, entry: RecordEntry): boolean {
  return (
    hasUserEdits(entry) ||
    batch.listBlockedDependents(entry.id).some(dependent => hasDependentWork(batch, dependent))
  );
}

/** Forgets the kept copy of a deleted record, and the unsent work of its children. */
export function dropDeletedCopy(batch: EntryBatch, entry: RecordEntry): void {
  const children = batch.listBlockedDependents(entry.id).filter(getCascadeParentId);
  for (const dropped of [entry, ...children])
    batch.setEntry({ ...dropped, queue: [], lostEdit: null });
}

/**
 * Call after a complete pull. A deleted drone that was really flown returns as retired, and the
 * copies that no unsent work needs are dropped. The user decides about the rest.
 */
export function resolveDeletedCopies(batch: EntryBatch): void {
  const entries = batch
    .listUnsyncedEntries()
    .filter(entry => entry.lostEdit?.deletedCopy && !hasDeletedParent(batch, entry));
  for (const entry of entries) {
    if (batch.listBlockedDependents(entry.id).some(hasUnsentFlight))
      undeleteRecord(batch, entry, { status: 'retired' });
    else if (!hasDependentWork(batch, entry)) dropDeletedCopy(batch, entry);
  }
}
