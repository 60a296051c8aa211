import {
  clearStalePlanResults,
  diffFields,
  ENTITY_SCHEMAS,
  getUsageMonth,
  setOwnerField,
} from '@vencejo/core';
import type {
  Account,
  Entity,
  EntityFields,
  EntityInput,
  EntityRecord,
  Fields,
  User,
} from '@vencejo/core';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/types';
import { createEntry, enqueueChange, getLocalFields, hasLocalWork } from './entry';
import type { ChangeContent, QueuedChange, RecordEntry } from './entry';
import { loadAccountData, saveAccountData } from './persistence';
import type { SyncMetadata } from './persistence';
import { RecordIndex } from './RecordIndex';

export type StoreDevice = Pick<Device, 'storage' | 'createId'>;
export type RecordPatch<E extends Entity> = Partial<EntityFields<E>>;

export interface StoreState extends SyncMetadata {
  /** The entries with queued changes or a lost edit. */
  unsyncedEntries: RecordEntry[];
  /** Grows whenever a change is queued. */
  lastSequence: number;
}

export interface StoreUpdate {
  entries: RecordEntry[];
  metadata?: Partial<SyncMetadata>;
}

function createEmptyAccount(user: User): Account {
  const used = { drones: 0, flights: 0, reports: 0, questions: 0, storage: 0, seats: 0 };
  return { user, usage: { used, resetsAt: getUsageMonth(Date.now()).resetsAt } };
}

/** One account's records on the phone. A write resolves, and becomes visible, once it is stored. */
export class RecordStore {
  /** Notifies its subscribers after every write. */
  readonly state: StoreApi<StoreState>;
  readonly userId: string;
  private readonly entries = new Map<string, RecordEntry>();
  private readonly unsyncedEntries = new Map<string, RecordEntry>();
  private readonly index = new RecordIndex();
  private readonly writeMutex = new Mutex();
  private lastSequence = 0;
  private isClosed = false;

  private constructor(
    private readonly device: StoreDevice,
    metadata: SyncMetadata,
    entries: RecordEntry[],
  ) {
    this.userId = metadata.account.user.id;
    entries.forEach(entry => this.indexEntry(entry));
    this.state = createStore(() => ({ ...metadata, ...this.getQueueState() }));
  }

  static async open(device: StoreDevice, user: User): Promise<RecordStore> {
    const { metadata, entries } = await loadAccountData(device.storage, user.id);
    return new RecordStore(device, metadata ?? { account: createEmptyAccount(user) }, entries);
  }

  /** Waits for the writes in progress and rejects later ones. */
  close(): Promise<void> {
    return this.writeMutex.runExclusive(() => {
      this.isClosed = true;
    });
  }

  getRecord<E extends Entity>(entity: E, id: string): EntityRecord<E> | undefined {
    return this.index.getRecord(entity, id);
  }

  /** Unordered. The array keeps its identity until a record of `entity` changes. */
  listRecords<E extends Entity>(entity: E): readonly EntityRecord<E>[] {
    return this.index.listRecords(entity);
  }

  getEntry(id: string): RecordEntry | undefined {
    return this.entries.get(id);
  }

  listEntries(): RecordEntry[] {
    return [...this.entries.values()];
  }

  /** False for a record that a team mate shares with this account. */
  isOwnRecord(id: string): boolean {
    return (this.entries.get(id)?.server?.ownerId ?? this.userId) === this.userId;
  }

  /** Validates and queues a new record, and resolves to its id. If `id` exists, `input` edits it. */
  async createRecord<E extends Entity>(
    entity: E,
    input: EntityInput<E>,
    id = this.createId(),
  ): Promise<string> {
    await this.write(() => {
      const entry = this.entries.get(id) ?? createEntry(entity, id);
      const record = this.getRecord(entity, id);
      if (record) return this.queueEdit(entry, record, input);
      const fields = ENTITY_SCHEMAS[entity].parse(setOwnerField(entity, input, this.userId));
      const undelete = this.entries.has(id) || undefined;
      return { entries: [this.queueChange(entry, { op: 'put', fields, undelete })] };
    });
    return id;
  }

  /** Validates and queues an edit. A function `patch` receives the record as earlier writes left it. */
  updateRecord<E extends Entity>(
    entity: E,
    id: string,
    patch: RecordPatch<E> | ((record: EntityRecord<E>) => RecordPatch<E>),
  ): Promise<void> {
    return this.write(() => {
      const entry = this.entries.get(id);
      const record = this.getRecord(entity, id);
      if (!entry || !record) throw new Error(`Cannot update ${entity} ${id}: it does not exist`);
      return this.queueEdit(entry, record, typeof patch === 'function' ? patch(record) : patch);
    });
  }

  /** Queues the deletion of a record and hides the records that belong to it. */
  deleteRecord(id: string): Promise<void> {
    return this.write(() => {
      const entry = this.entries.get(id);
      if (!entry) return { entries: [] };
      const deletion = this.queueChange(entry, { op: 'delete', fields: {} });
      const childDeletions = this.index
        .findCascadingIds(id)
        .flatMap(childId => this.entries.get(childId) ?? [])
        .map(child => this.queueChange(child, { op: 'delete', fields: {}, cascadeParentId: id }));
      return { entries: [deletion, ...childDeletions] };
    });
  }

  createId(): string {
    return this.device.createId();
  }

  createChange(entry: RecordEntry, content: ChangeContent): QueuedChange {
    this.lastSequence += 1;
    return {
      id: this.createId(),
      entity: entry.entity,
      recordId: entry.id,
      sequence: this.lastSequence,
      hold: null,
      ...content,
    };
  }

  /** Computes an update while no other write runs, stores it atomically, then publishes it. */
  write(computeUpdate: () => StoreUpdate): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      if (this.isClosed) throw new Error(`The store of user ${this.userId} is closed`);
      const update = computeUpdate();
      if (update.entries.length === 0 && !update.metadata) return;
      const { account, cursor, checkpoint } = this.state.getState();
      const metadata = update.metadata && { account, cursor, checkpoint, ...update.metadata };
      await saveAccountData(this.device.storage, this.userId, update.entries, metadata);
      update.entries.forEach(entry => this.indexEntry(entry));
      this.state.setState({ ...metadata, ...this.getQueueState() });
    });
  }

  private queueChange(entry: RecordEntry, content: ChangeContent): RecordEntry {
    return enqueueChange(entry, this.createChange(entry, content));
  }

  private queueEdit(entry: RecordEntry, record: Fields, patch: Fields): StoreUpdate {
    const { entity } = entry;
    const fields = entity === 'flight' ? clearStalePlanResults(record, patch) : patch;
    const diff = diffFields(entity, record, ENTITY_SCHEMAS[entity].parse({ ...record, ...fields }));
    return { entries: diff ? [this.queueChange(entry, { op: 'put', ...diff })] : [] };
  }

  private getQueueState(): Omit<StoreState, keyof SyncMetadata> {
    return { unsyncedEntries: [...this.unsyncedEntries.values()], lastSequence: this.lastSequence };
  }

  private indexEntry(entry: RecordEntry): void {
    this.entries.set(entry.id, entry);
    this.index.setRecord(entry.entity, entry.id, getLocalFields(entry));
    if (hasLocalWork(entry)) this.unsyncedEntries.set(entry.id, entry);
    else this.unsyncedEntries.delete(entry.id);
    for (const change of entry.queue)
      this.lastSequence = Math.max(this.lastSequence, change.sequence);
  }
}
