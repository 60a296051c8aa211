import { getReferencedIds, REFERENCES } from '@vencejo/core';
import type { Change, ChangeResult, Entity, Fields, SyncRecord } from '@vencejo/core';

export interface QueuedChange extends Change {
  /** Orders changes across records. */
  sequence: number;
  /** The server's refusal. A held change is not sent again until it is released. */
  hold: ChangeResult | null;
  /** Marks a deletion that is never sent: it hides the record until that parent's is decided. */
  cascadeParentId?: string;
}

export type ChangeContent = Pick<
  QueuedChange,
  'op' | 'fields' | 'base' | 'undelete' | 'cascadeParentId'
>;

/** Local values that lost to the server's, kept until the user reapplies or discards them. */
export interface LostEdit {
  fields: Fields;
  /** The values that `fields` replaced. */
  base: Fields;
  /** The whole local copy, if the record was deleted elsewhere. */
  deletedCopy: Fields | null;
}

/** Everything stored for one record. It is one storage value, so an edit and its queue entry are atomic. */
export interface RecordEntry {
  entity: Entity;
  id: string;
  /** The last copy received from the server. */
  server: SyncRecord | null;
  /** Unacknowledged changes, oldest first. A held change is always the only one. */
  queue: QueuedChange[];
  lostEdit: LostEdit | null;
}

export function createEntry(entity: Entity, id: string): RecordEntry {
  return { entity, id, server: null, queue: [], lostEdit: null };
}

export function getServerFields({ server }: RecordEntry): Fields | null {
  return server && !server.deleted ? server.fields : null;
}

/** The server's copy with the queued changes applied, or null if the record does not exist. */
export function getLocalFields(entry: RecordEntry): Fields | null {
  let fields = getServerFields(entry);
  for (const change of entry.queue) {
    if (change.op === 'put') fields = { ...fields, ...change.fields };
    else if (!change.hold) fields = null;
  }
  return fields;
}

/** The local fields, or else the copy kept when the record was deleted elsewhere. */
export function getLastKnownFields(entry: RecordEntry): Fields | null {
  return getLocalFields(entry) ?? entry.lostEdit?.deletedCopy ?? null;
}

export function getParentIds(entry: RecordEntry): string[] {
  return getReferencedIds(entry.entity, getLastKnownFields(entry) ?? {});
}

/** The record whose deletion also deletes this one. */
export function getCascadeParentId(entry: RecordEntry): string | undefined {
  return REFERENCES[entry.entity]?.onDelete === 'cascade' ? getParentIds(entry)[0] : undefined;
}

export function toTombstone(record: SyncRecord): SyncRecord {
  return { ...record, deleted: true, fields: {} };
}

export function getHold(entry: RecordEntry): ChangeResult | null {
  return entry.queue[0]?.hold ?? null;
}

/** Whether the entry holds work that exists only on this phone. */
export function hasLocalWork(entry: RecordEntry): boolean {
  return entry.queue.length > 0 || entry.lostEdit !== null;
}

/** Like `hasLocalWork`, but false for a deleted copy that is kept only for other records' sake. */
export function hasUserEdits(entry: RecordEntry): boolean {
  return entry.queue.length > 0 || Object.keys(entry.lostEdit?.fields ?? {}).length > 0;
}

/** The latest value and the earliest base of each field that `edits` name. */
export function combineEdits(edits: Pick<Change, 'fields' | 'base'>[]): {
  fields: Fields;
  base: Fields;
} {
  return {
    fields: edits.reduce<Fields>((fields, edit) => ({ ...fields, ...edit.fields }), {}),
    base: edits.reduce<Fields>((base, edit) => ({ ...edit.base, ...base }), {}),
  };
}

/** Combines `earlierChanges` and `last` into one change, with the id and sequence of `last`. */
function squashChanges(earlierChanges: QueuedChange[], last: QueuedChange): QueuedChange {
  if (last.op === 'delete') return last;
  const puts = [...earlierChanges, last].filter(change => change.op === 'put');
  const { fields, base } = combineEdits(puts);
  const creation = puts.find(change => change.base === undefined);
  return { ...last, fields, base: creation ? undefined : base, undelete: creation?.undelete };
}

/**
 * Appends `change` to the queue. A held queue is known not to have been applied, and the edit may
 * remove the cause of the refusal, so it is replaced by a single change that is sent afresh.
 */
export function enqueueChange(entry: RecordEntry, change: QueuedChange): RecordEntry {
  return {
    ...entry,
    queue: getHold(entry) ? [squashChanges(entry.queue, change)] : [...entry.queue, change],
  };
}

export function releaseHold(entry: RecordEntry): RecordEntry {
  return { ...entry, queue: entry.queue.map(change => ({ ...change, hold: null })) };
}
