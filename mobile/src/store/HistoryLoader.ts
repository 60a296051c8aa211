import type { Entity } from '@vencejo/core';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../device/types';
import type { RecordEntry } from './entry';
import { listEntryKeys, readEntries } from './persistence';
import { HISTORY_ENTITIES } from './startupIndex';

/** Each read yields to the event loop, so this bounds the time for which parsing blocks it. */
const ENTRIES_PER_CHUNK = 200;

export interface HistoryState {
  /** The entities of which only the working set is certain to be in memory. */
  pendingEntities: readonly Entity[];
  /** The failure of the latest load, or null. */
  error: unknown;
}

interface HistorySource {
  storage: KeyValueStorage;
  userId: string;
  /** Whether every stored entry was already read. */
  isComplete: boolean;
  onEntriesRead(entries: RecordEntry[]): void;
}

/** Reads finished flights and their checklists after launch. A failed load can be called again. */
export class HistoryLoader {
  readonly state: StoreApi<HistoryState>;
  private readonly mutex = new Mutex();

  constructor(private readonly source: HistorySource) {
    this.state = createStore<HistoryState>(() => ({
      pendingEntities: source.isComplete ? [] : HISTORY_ENTITIES,
      error: null,
    }));
  }

  isLoaded(entity: Entity): boolean {
    return !this.state.getState().pendingEntities.includes(entity);
  }

  assertLoaded(entity: Entity): void {
    if (!this.isLoaded(entity))
      throw new Error(`Cannot list ${entity} records before the history is loaded`);
  }

  async loadEntity(entity: Entity): Promise<void> {
    if (this.isLoaded(entity)) return;
    await this.mutex.runExclusive(() => (this.isLoaded(entity) ? null : this.readEntity(entity)));
  }

  private async readEntity(entity: Entity): Promise<void> {
    const { storage, userId, onEntriesRead } = this.source;
    this.state.setState({ error: null });
    try {
      const keys = await listEntryKeys(storage, userId, entity);
      for (let offset = 0; offset < keys.length; offset += ENTRIES_PER_CHUNK)
        onEntriesRead(await readEntries(storage, keys.slice(offset, offset + ENTRIES_PER_CHUNK)));
    } catch (error) {
      this.state.setState({ error });
      throw error;
    }
    this.state.setState(({ pendingEntities }) => ({
      pendingEntities: pendingEntities.filter(name => name !== entity),
    }));
  }
}
