import { getReferencedIds, REFERENCES } from '@vencejo/core';
import { getCascadeParentId, getParentIds, getServerFields, hasLocalWork } from '../store/entry';
import type { RecordEntry } from '../store/entry';
import type { SyncMetadata } from '../store/persistence';
import type { RecordStore } from '../store/RecordStore';

/** A store's entries with uncommitted replacements, for rules that span several records. */
export class EntryBatch {
  private readonly changedEntries = new Map<string, RecordEntry>();
  private readonly unsyncedIds: Set<string>;

  constructor(readonly store: RecordStore) {
    this.unsyncedIds = new Set(store.state.getState().unsyncedEntries.map(entry => entry.id));
  }

  getEntry(id: string): RecordEntry | undefined {
    return this.changedEntries.get(id) ?? this.store.getEntry(id);
  }

  setEntry(entry: RecordEntry): void {
    this.changedEntries.set(entry.id, entry);
    if (hasLocalWork(entry)) this.unsyncedIds.add(entry.id);
    else this.unsyncedIds.delete(entry.id);
  }

  listChangedEntries(): RecordEntry[] {
    return [...this.changedEntries.values()];
  }

  listUnsyncedEntries(): RecordEntry[] {
    return [...this.unsyncedIds].flatMap(id => this.getEntry(id) ?? []);
  }

  /** The entries that are deleted together with record `id`. It scans the whole store. */
  listChildren(id: string): RecordEntry[] {
    return this.store
      .listEntries()
      .map(entry => this.changedEntries.get(entry.id) ?? entry)
      .filter(entry => getCascadeParentId(entry) === id);
  }

  /** The unsynced entries that cannot exist without record `id`. */
  listDependents(id: string): RecordEntry[] {
    return this.listUnsyncedEntries().filter(
      entry => REFERENCES[entry.entity]?.onDelete !== 'keep' && getParentIds(entry).includes(id),
    );
  }

  /** The dependents whose reference to record `id` the server has yet to accept. */
  listBlockedDependents(id: string): RecordEntry[] {
    return this.listDependents(id).filter(
      entry => !getReferencedIds(entry.entity, getServerFields(entry) ?? {}).includes(id),
    );
  }
}

/** Stores the entries that `editEntries` replaces, with `metadata`, in one transaction. */
export function writeEntries(
  store: RecordStore,
  editEntries: (batch: EntryBatch) => void,
  metadata?: Partial<SyncMetadata>,
): Promise<void> {
  return store.write(() => {
    const batch = new EntryBatch(store);
    editEntries(batch);
    return { entries: batch.listChangedEntries(), metadata };
  });
}
