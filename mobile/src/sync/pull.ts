import { isSameValue } from '@vencejo/core';
import type { PullResponse, SyncRecord } from '@vencejo/core';
import { findMissingRevisions, pullRecords } from '../api/sync';
import { toTombstone } from '../store/entry';
import type { SyncMetadata } from '../store/persistence';
import type { RecordStore } from '../store/RecordStore';
import { writeEntries } from './EntryBatch';
import type { EntryBatch } from './EntryBatch';
import { applyServerRecords } from './reconcile';
import { canReplayRecord, replayLostRecord } from './restore';
import type { SyncScope } from './scope';

type RecordsById = Map<string, SyncRecord>;

function pickMetadata({ account, cursor, checkpoint }: SyncMetadata): SyncMetadata {
  return { account, cursor, checkpoint };
}

/** Whether the store has server copies that no cursor covers, as it does after a sign-out. */
export function hasUnreconciledEntries(store: RecordStore): boolean {
  return !store.state.getState().cursor && store.listEntries().some(entry => entry.server);
}

/** A record that a full pull lacks is out of the account's reach, unless a restore lost it. */
function applyFullPull(batch: EntryBatch, records: RecordsById, lostRevisions: Set<string>): void {
  const acceptedRecords = new Map(records);
  for (const entry of batch.store.listEntries()) {
    const { id, server } = entry;
    if (!server) continue;
    const replayed =
      lostRevisions.has(server.revision) &&
      replayLostRecord(batch.store, entry, server, records.get(id));
    if (replayed) batch.setEntry(replayed);
    else if (!records.has(id)) acceptedRecords.set(id, toTombstone(server));
  }
  applyServerRecords(batch, [...acceptedRecords.values()]);
}

/** The revisions that the phone holds and the server has either superseded or lost. */
function listReplacedRevisions(store: RecordStore, records: RecordsById): string[] {
  return store
    .listEntries()
    .filter(entry => canReplayRecord(store, entry, records.get(entry.id)))
    .flatMap(({ server }) => server ?? [])
    .filter(({ id, revision }) => revision !== records.get(id)?.revision)
    .map(record => record.revision);
}

/** Stores nothing until every page has arrived, so an interrupted full pull starts again. */
async function completeFullPull(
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
  const lostRevisions = await findMissingRevisions(
    api,
    listReplacedRevisions(store, records),
    signal,
  );
  await writeEntries(
    store,
    batch => applyFullPull(batch, records, new Set(lostRevisions)),
    pickMetadata(page),
  );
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
    if (page.reset || hasUnreconciledEntries(store)) return completeFullPull(scope, page);
    if (isSameValue(metadata, pickMetadata(page))) return;
    await writeEntries(store, batch => applyServerRecords(batch, page.records), pickMetadata(page));
    if (!page.more) return;
  }
}
