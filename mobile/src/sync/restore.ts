import { diffFields, ENTITIES, isFlownStatus } from '@vencejo/core';
import type { Fields, SyncRecord } from '@vencejo/core';
import { getCascadeParentId, releaseHold } from '../store/entry';
import type { ChangeContent, RecordEntry } from '../store/entry';
import type { RecordStore } from '../store/RecordStore';
import { addLostEdit } from './lostEdit';

/** The server takes no approval decision from a client, so such a flight is submitted again. */
function getOfferedFields({ entity, fields }: SyncRecord): Fields {
  const isDecided =
    entity === 'flight' && (fields.status === 'approved' || fields.status === 'rejected');
  return isDecided ? { ...fields, status: 'pending_approval' } : fields;
}

function computeReplay(lost: SyncRecord, current?: SyncRecord): ChangeContent | null {
  if (current?.deleted) {
    // A tombstone older than `lost` had been undeleted; a newer one yields only to a real flight.
    const survives =
      !lost.deleted && (current.updatedAt < lost.updatedAt || isFlownStatus(lost.fields.status));
    return survives ? { op: 'put', fields: getOfferedFields(lost), undelete: true } : null;
  }
  if (lost.deleted) return { op: 'delete', fields: {} };
  if (!current) return { op: 'put', fields: getOfferedFields(lost) };
  const diff = diffFields(lost.entity, current.fields, getOfferedFields(lost));
  return diff && { op: 'put', ...diff };
}

/** Negative, so that replays precede the queue: parents are put first and deleted last. */
function getReplaySequence({ entity }: SyncRecord, { op }: ChangeContent): number {
  const entityIndex = ENTITIES.indexOf(entity);
  return op === 'put' ? entityIndex - 2 * ENTITIES.length : -1 - entityIndex;
}

/** Whether the account may write the record: its own, or a team mate's flight that it pilots. */
export function canReplayRecord(
  store: RecordStore,
  entry: RecordEntry,
  current?: SyncRecord,
): boolean {
  if (store.isOwnRecord(entry.id)) return true;
  const flight = store.getRecord('flight', getCascadeParentId(entry) ?? entry.id);
  return current !== undefined && flight?.pilotId === store.userId;
}

/**
 * Offers again the state `lost`, which the server acknowledged and then lost in a restore.
 * Returns null if the server's `current` copy leaves nothing to offer.
 */
export function replayLostRecord(
  store: RecordStore,
  entry: RecordEntry,
  lost: SyncRecord,
  current?: SyncRecord,
): RecordEntry | null {
  const replay = computeReplay(lost, current);
  if (!replay) return null;
  const updated = { ...entry, server: current ?? null };

  const isEditedSinceRestore = current !== undefined && current.updatedAt > lost.updatedAt;
  if (isEditedSinceRestore && replay.op === 'put' && !isFlownStatus(replay.fields.status))
    return addLostEdit(updated, replay);
  const change = {
    ...store.createChange(entry, replay),
    sequence: getReplaySequence(lost, replay),
  };
  return { ...updated, queue: [change, ...releaseHold(entry).queue] };
}
