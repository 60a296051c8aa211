import { diffFields, ENTITIES } from '@vencejo/core';
import type { Change, Fields, SyncRecord } from '@vencejo/core';
import { releaseHold } from '../store/entry';
import type { RecordEntry } from '../store/entry';
import type { RecordStore } from '../store/RecordStore';
import { addLostFields, applyServerRecord } from './reconcile';

type ChangeContent = Pick<Change, 'op' | 'fields' | 'base'>;

/** The server takes no approval decision from a client, so such a flight is submitted again. */
function getOfferedFields({ entity, fields }: SyncRecord): Fields {
  const isDecided =
    entity === 'flight' && (fields.status === 'approved' || fields.status === 'rejected');
  return isDecided ? { ...fields, status: 'pending_approval' } : fields;
}

function computeReplay(lost: SyncRecord, current: SyncRecord | null): ChangeContent | null {
  if (lost.deleted) return current && { op: 'delete', fields: {} };
  if (!current) return { op: 'put', fields: getOfferedFields(lost) };
  const diff = diffFields(lost.entity, current.fields, getOfferedFields(lost));
  return diff && { op: 'put', ...diff };
}

/** Negative, so that replays precede the queue: parents are put first and deleted last. */
function getReplaySequence({ entity }: SyncRecord, { op }: ChangeContent): number {
  const entityIndex = ENTITIES.indexOf(entity);
  return op === 'put' ? entityIndex - 2 * ENTITIES.length : -1 - entityIndex;
}

/** Offers again the state of a record that the server acknowledged and then lost in a restore. */
export function replayLostRecord(
  store: RecordStore,
  entry: RecordEntry,
  lost: SyncRecord,
  current: SyncRecord | null,
): RecordEntry {
  const replay = current?.deleted ? null : computeReplay(lost, current);
  if (!replay) return applyServerRecord(entry, current);

  const isEditedSinceRestore = current !== null && current.updatedAt > lost.updatedAt;
  if (isEditedSinceRestore) {
    const updated = applyServerRecord(entry, current);
    return replay.op === 'put' ? addLostFields(updated, replay.fields) : updated;
  }
  const change = {
    ...store.createChange(entry, replay),
    sequence: getReplaySequence(lost, replay),
  };
  return { ...entry, server: current, queue: [change, ...releaseHold(entry).queue] };
}
