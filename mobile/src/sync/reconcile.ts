import { ENTITIES, ENTITY_SCHEMAS, mergeChange, pickFields } from '@vencejo/core';
import type { ChangeResult, SyncRecord } from '@vencejo/core';
import { combineEdits, createEntry, enqueueChange, getLastKnownFields } from '../store/entry';
import type { RecordEntry } from '../store/entry';
import { cancelCascadedDeletions } from './cascadedDeletions';
import type { EntryBatch } from './EntryBatch';
import { addLostEdit, getLostValues, rebaseLostEdit } from './lostEdit';
import { hasDeletedParent, isFlightEvidence, undeleteRecord } from './undelete';

/** Keeps the local copy of the deleted record if the phone has edits to it or may need it. */
function applyTombstone(batch: EntryBatch, entry: RecordEntry, server: SyncRecord): void {
  const { entity, id, queue, lostEdit } = entry;
  const undeletionIndex = queue.findIndex(change => change.undelete);
  if (undeletionIndex >= 0)
    return batch.setEntry({ ...entry, server, queue: queue.slice(undeletionIndex) });

  const deletedCopy = getLastKnownFields(entry);
  if (deletedCopy && isFlightEvidence(batch, entry)) return undeleteRecord(batch, entry);

  const edit = combineEdits(lostEdit ? [lostEdit, ...queue] : queue);
  const fields = getLostValues(entity, edit.base, edit);
  const isCopyKept =
    deletedCopy !== null &&
    (Object.keys(fields).length > 0 ||
      batch.listDependents(id).length > 0 ||
      hasDeletedParent(batch, entry));
  batch.setEntry({
    ...entry,
    server,
    queue: [],
    lostEdit: isCopyKept ? { fields, base: edit.base, deletedCopy } : null,
  });
}

/** An edit that was valid here, and is invalid only together with the server's copy, is a conflict. */
function convertIncompatibleEdit(entry: RecordEntry, server: SyncRecord): RecordEntry {
  const [change] = entry.queue;
  if (change?.hold?.code !== 'invalid_request') return entry;
  const merged = mergeChange(server.fields, change).fields;
  if (ENTITY_SCHEMAS[entry.entity].safeParse(merged).success) return entry;
  return addLostEdit({ ...entry, queue: [] }, change);
}

function applyLiveRecord(previous: RecordEntry, server: SyncRecord): RecordEntry {
  const entry = convertIncompatibleEdit(previous, server);
  const lostEdit = entry.lostEdit && rebaseLostEdit(entry.entity, server.fields, entry.lostEdit);
  return { ...entry, server, lostEdit };
}

/** Stores the server's copies. Parents go first, so that undeleting one finds its children. */
export function applyServerRecords(batch: EntryBatch, records: SyncRecord[]): void {
  for (const record of ENTITIES.flatMap(name => records.filter(({ entity }) => entity === name))) {
    const entry = batch.getEntry(record.id);
    if (record.deleted) {
      if (entry) applyTombstone(batch, entry, record);
    } else {
      batch.setEntry(applyLiveRecord(entry ?? createEntry(record.entity, record.id), record));
    }
  }
}

/** Removes or holds the head of record `recordId`'s queue according to the server's `result`. */
export function applyChangeResult(batch: EntryBatch, recordId: string, result: ChangeResult): void {
  const entry = batch.getEntry(recordId);
  const [change, ...laterChanges] = entry?.queue ?? [];
  if (!entry || change?.id !== result.id || result.code === 'earlier_change_refused') return;

  // A checklist run's id derives from its flight, so a new run can meet an earlier one's tombstone.
  if (result.code === 'record_deleted' && !change.base && !change.undelete)
    return batch.setEntry({ ...entry, queue: [{ ...change, undelete: true }, ...laterChanges] });
  // An edit of a deleted record stays queued for `applyTombstone` to preserve.
  if (result.outcome === 'refused' || result.code === 'record_deleted') {
    const held = { ...entry, queue: [{ ...change, hold: result }] };
    batch.setEntry(laterChanges.reduce(enqueueChange, held));
    if (change.op === 'delete') cancelCascadedDeletions(batch, recordId);
    return;
  }
  const acknowledged = { ...entry, queue: laterChanges };
  const { conflictFields = [] } = result;
  const lostEdit = {
    fields: pickFields(change.fields, conflictFields),
    base: pickFields(change.base ?? {}, conflictFields),
  };
  batch.setEntry(conflictFields.length > 0 ? addLostEdit(acknowledged, lostEdit) : acknowledged);
}
