import type { Change, ChangeResult, Entity, Fields, SyncRecord } from '@vencejo/core';

export interface QueuedChange extends Change {
  /** Orders changes across records. */
  sequence: number;
  /** The server's refusal. A held change is not sent again until it is released. */
  hold: ChangeResult | null;
}

/** Local values that lost to the server's, kept until the user reapplies or discards them. */
export interface LostEdit {
  fields: Fields;
  /** The record was deleted elsewhere, and `fields` is the whole local copy. */
  isRecordDeleted: boolean;
}

/** Everything stored for one record. It is one storage value, so an edit and its queue entry are atomic. */
export interface RecordEntry {
  entity: Entity;
  id: string;
  /** The last copy received from the server. */
  server: SyncRecord | null;
  /** Unacknowledged changes, oldest first. Only the first can be held. */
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

export function getHold(entry: RecordEntry): ChangeResult | null {
  return entry.queue[0]?.hold ?? null;
}

/** Whether the entry holds work that exists only on this phone. */
export function hasLocalWork(entry: RecordEntry): boolean {
  return entry.queue.length > 0 || entry.lostEdit !== null;
}

/** Combines `changes` into one, with the id and sequence of the last. */
function squashChanges(changes: QueuedChange[], last: QueuedChange): QueuedChange {
  if (last.op === 'delete') return last;
  const puts = [...changes, last].filter(change => change.op === 'put');
  const isCreation = puts.some(change => change.base === undefined);
  return {
    ...last,
    fields: puts.reduce<Fields>((fields, change) => ({ ...fields, ...change.fields }), {}),
    base: isCreation
      ? undefined
      : puts.reduce<Fields>((base, change) => ({ ...change.base, ...base }), {}),
  };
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
