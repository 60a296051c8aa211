import { isSameValue } from '@vencejo/core';
import type { PullResponse, SyncRecord } from '@vencejo/core';
import { findMissingRevisions, pullRecords } from '../api/sync';
import { createEntry } from '../store/entry';
import type { RecordEntry } from '../store/entry';
import type { SyncMetadata } from '../store/persistence';
import type { RecordStore } from '../store/RecordStore';
import { applyServerRecord } from './reconcile';
import { replayLostRecord } from './restore';
import type { SyncScope } from './scope';

function pickMetadata({ account, cursor, checkpoint }: SyncMetadata): SyncMetadata {
  return { account, cursor, checkpoint };
}

function reconcileRecord(store: RecordStore, record: SyncRecord): RecordEntry {
  return applyServerRecord(
    store.getEntry(record.id) ?? createEntry(record.entity, record.id),
    record,
  );
}

function reconcileFullPull(
  store: RecordStore,
  records: Map<string, SyncRecord>,
  lostRevisions: Set<string>,
): RecordEntry[] {
  const entries = new Map([...records].map(([id, record]) => [id, reconcileRecord(store, record)]));
  for (const entry of store.listEntries()) {
    if (!entry.server) continue;
    const current = records.get(entry.id) ?? null;
    if (lostRevisions.has(entry.server.revision))
      entries.set(entry.id, replayLostRecord(store, entry, entry.server, current));
    else if (!current) entries.set(entry.id, applyServerRecord(entry, null));
  }
  return [...entries.values()];
}

/** Stores nothing until every page has arrived, so an interrupted reset starts again. */
async function completeReset(
  { api, store, signal }: SyncScope,
  firstPage: PullResponse,
): Promise<void> {
  const records = new Map(firstPage.records.map(record => [record.id, record]));
  let page = firstPage;
  while (page.more) {
    page = await pullRecords(api, { since: page.cursor }, signal);
    if (page.reset) records.clear();
    for (const record of page.records) records.set(record.id, record);
  }
  const replacedRevisions = store
    .listEntries()
    .flatMap(({ server }) => server ?? [])
    .filter(
      ({ id, ownerId, revision }) =>
        ownerId === store.userId && revision !== records.get(id)?.revision,
    )
    .map(record => record.revision);
  const lostRevisions = new Set(await findMissingRevisions(api, replacedRevisions, signal));
  await store.write(() => ({
    entries: reconcileFullPull(store, records, lostRevisions),
    metadata: pickMetadata(page),
  }));
}

export async function pullChanges(scope: SyncScope): Promise<void> {
  const { api, store, signal } = scope;
  for (;;) {
    const metadata = pickMetadata(store.state.getState());
    const page = await pullRecords(
      api,
      { since: metadata.cursor, checkpoint: metadata.checkpoint },
      signal,
    );
    if (page.reset) return completeReset(scope, page);
    if (isSameValue(metadata, pickMetadata(page))) return;
    await store.write(() => ({
      entries: page.records.map(record => reconcileRecord(store, record)),
      metadata: pickMetadata(page),
    }));
    if (!page.more) return;
  }
}
