import {
  clearStalePlanResults,
  diffFields,
  ENTITY_SCHEMAS,
  getUsageMonth,
  isSameValue,
  setOwnerField,
} from '@vencejo/core';
import type {
  Account,
  ChecklistRun,
  Entity,
  EntityFields,
  EntityInput,
  EntityRecord,
  Fields,
  Flight,
  User,
} from '@vencejo/core';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/types';
import { createEntry, enqueueChange, getLocalFields, hasLocalWork } from './entry';
import type { ChangeContent, QueuedChange, RecordEntry } from './entry';
import { HistoryLoader } from './HistoryLoader';
import { loadWorkingSet, readEntry, saveAccountData } from './persistence';
import type { AccountData, SyncMetadata, WorkingSet } from './persistence';
import { RecordIndex } from './RecordIndex';
import { buildStartupIndex, HISTORY_ENTITIES, updateStartupIndex } from './startupIndex';
import type { StartupIndex } from './startupIndex';

export type StoreDevice = Pick<Device, 'storage' | 'createId'>;
export type RecordPatch<E extends Entity> = Partial<EntityFields<E>>;

export interface StoreState extends SyncMetadata {
  /** The entries with queued changes or a lost edit. */
  unsyncedEntries: RecordEntry[];
  /** Grows whenever a change is queued. */
  lastSequence: number;
  startupIndex: StartupIndex;
}

export interface StoreUpdate {
  entries: RecordEntry[];
  metadata?: Partial<SyncMetadata>;
}

function createEmptyAccount(user: User): Account {
  const used = { drones: 0, flights: 0, reports: 0, questions: 0, storage: 0, seats: 0 };
  return { user, usage: { used, resetsAt: getUsageMonth(Date.now()).resetsAt } };
}

/**
 * One account's records on the phone. A write resolves, and becomes visible, once it is stored.
 * The store opens with its working set only, and a list that needs the history throws until
 * `loadHistory` has read it.
 */
export class RecordStore {
  /** Notifies its subscribers after every write. */
  readonly state: StoreApi<StoreState>;
  readonly userId: string;
  readonly history: HistoryLoader;
  private readonly entries = new Map<string, RecordEntry>();
  private readonly unsyncedEntries = new Map<string, RecordEntry>();
  private readonly index = new RecordIndex();
  private readonly writeMutex = new Mutex();
  private lastSequence = 0;
  private isClosed = false;
  private isIndexVerified: boolean;

  private constructor(
    private readonly device: StoreDevice,
    user: User,
    { metadata, startupIndex, entries, isComplete }: WorkingSet,
  ) {
    this.userId = user.id;
    this.isIndexVerified = isComplete;
    this.addStoredEntries(entries);
    this.history = new HistoryLoader({
      storage: device.storage,
      userId: user.id,
      isComplete,
      onEntriesRead: storedEntries => this.addStoredEntries(storedEntries),
    });
    this.state = createStore(() => ({
      ...(metadata ?? { account: createEmptyAccount(user) }),
      ...this.getQueueState(),
      startupIndex,
    }));
  }

  static async open(device: StoreDevice, user: User): Promise<RecordStore> {
    return new RecordStore(device, user, await loadWorkingSet(device.storage, user.id));
  }

  /** Also rebuilds the index once, so that an error in its running totals cannot persist. */
  async loadHistory(): Promise<void> {
    for (const entity of HISTORY_ENTITIES) await this.history.loadEntity(entity);
    await this.writeMutex.runExclusive(async () => {
      if (this.isIndexVerified || this.isClosed) return;
      await this.saveData({ entries: [], startupIndex: buildStartupIndex(this.listEntries()) });
      this.isIndexVerified = true;
    });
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
    this.history.assertLoaded(entity);
    return this.index.listRecords(entity);
  }

  /** The flights that are neither completed nor cancelled. It needs no history. */
  listUnfinishedFlights(): readonly Flight[] {
    return this.index.listUnfinishedFlights();
  }

  hasChecklistRunsLoaded(flightId: string): boolean {
    return (
      this.history.isLoaded('checklistRun') ||
      this.listUnfinishedFlights().some(flight => flight.id === flightId)
    );
  }

  listChecklistRuns(flightId: string): readonly ChecklistRun[] {
    if (!this.hasChecklistRunsLoaded(flightId)) this.history.assertLoaded('checklistRun');
    return this.index.listChecklistRuns(flightId);
  }

  getEntry(id: string): RecordEntry | undefined {
    return this.entries.get(id);
  }

  listEntries(): RecordEntry[] {
    HISTORY_ENTITIES.forEach(entity => this.history.assertLoaded(entity));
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
    await this.commitUpdate(async () => {
      await this.loadEntry(entity, id);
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
    return this.commitUpdate(async () => {
      await this.loadEntry(entity, id);
      const entry = this.entries.get(id);
      const record = this.getRecord(entity, id);
      if (!entry || !record) throw new Error(`Cannot update ${entity} ${id}: it does not exist`);
      return this.queueEdit(entry, record, typeof patch === 'function' ? patch(record) : patch);
    });
  }

  /** Queues the deletion of a record and hides the records that belong to it. */
  async deleteRecord(id: string): Promise<void> {
    const entity = this.entries.get(id)?.entity;
    if (!entity || (entity === 'flight' && !this.hasChecklistRunsLoaded(id)))
      await this.loadHistory();
    return this.commitUpdate(() => {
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

  /** Like `commitUpdate`, for an update that may read or replace any entry. */
  async write(computeUpdate: () => StoreUpdate): Promise<void> {
    if (!this.isIndexVerified) await this.loadHistory();
    return this.commitUpdate(computeUpdate);
  }

  /** Computes an update while no other write runs, stores it atomically, then publishes it. */
  private commitUpdate(computeUpdate: () => StoreUpdate | Promise<StoreUpdate>): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      if (this.isClosed) throw new Error(`The store of user ${this.userId} is closed`);
      const { entries, metadata } = await computeUpdate();
      if (entries.length === 0 && !metadata) return;
      const { account, cursor, checkpoint, startupIndex } = this.state.getState();
      const nextIndex = updateStartupIndex(startupIndex, this.entries, entries);
      await this.saveData({
        entries,
        metadata: metadata && { account, cursor, checkpoint, ...metadata },
        startupIndex: isSameValue(startupIndex, nextIndex) ? undefined : nextIndex,
      });
    });
  }

  private async saveData(data: AccountData): Promise<void> {
    const { entries, metadata, startupIndex = this.state.getState().startupIndex } = data;
    await saveAccountData(this.device.storage, this.userId, data);
    entries.forEach(entry => this.indexEntry(entry));
    this.state.setState({ ...metadata, ...this.getQueueState(), startupIndex });
  }

  /** Reads one entry ahead of the history, so that an edit neither waits nor overwrites it. */
  private async loadEntry(entity: Entity, id: string): Promise<void> {
    if (this.entries.has(id) || this.history.isLoaded(entity)) return;
    const entry = await readEntry(this.device.storage, this.userId, { entity, id });
    if (entry) this.addStoredEntries([entry]);
  }

  /** An entry that is already in memory may be newer than the one that was read. */
  private addStoredEntries(entries: RecordEntry[]): void {
    for (const entry of entries) if (!this.entries.has(entry.id)) this.indexEntry(entry);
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

  private getQueueState(): Pick<StoreState, 'unsyncedEntries' | 'lastSequence'> {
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
