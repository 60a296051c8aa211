import { pickFields } from '@vencejo/core';
import type { ChangeResult, Fields, SyncRecord } from '@vencejo/core';
import { getLocalFields } from '../store/entry';
import type { RecordEntry } from '../store/entry';

export function addLostFields(entry: RecordEntry, fields: Fields): RecordEntry {
  return {
    ...entry,
    lostEdit: { fields: { ...entry.lostEdit?.fields, ...fields }, isRecordDeleted: false },
  };
}

/**
 * Stores the server's copy; null means that the record is out of the account's reach. When the
 * record is gone but the phone has edits to it, the whole local copy is kept as a lost edit.
 */
export function applyServerRecord(entry: RecordEntry, server: SyncRecord | null): RecordEntry {
  if (server && !server.deleted) return { ...entry, server };
  const localFields = getLocalFields(entry);
  const hasEdits = entry.lostEdit !== null || entry.queue.some(change => change.op === 'put');
  if (localFields && hasEdits) {
    return {
      ...entry,
      server,
      queue: [],
      lostEdit: { fields: { ...localFields, ...entry.lostEdit?.fields }, isRecordDeleted: true },
    };
  }
  return {
    ...entry,
    server,
    queue: [],
    lostEdit: entry.lostEdit?.isRecordDeleted ? entry.lostEdit : null,
  };
}

/** Removes or holds the head of the queue according to the server's `result` for it. */
export function applyChangeResult(entry: RecordEntry, result: ChangeResult): RecordEntry {
  const [change, ...laterChanges] = entry.queue;
  // An edit to a deleted record stays queued for `applyServerRecord` to preserve.
  if (change?.id !== result.id || result.code === 'record_deleted') return entry;
  if (result.outcome === 'refused')
    return { ...entry, queue: [{ ...change, hold: result }, ...laterChanges] };
  const acknowledged = { ...entry, queue: laterChanges };
  return result.conflictFields
    ? addLostFields(acknowledged, pickFields(change.fields, result.conflictFields))
    : acknowledged;
}
