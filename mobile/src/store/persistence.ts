import type { Account, Entity } from '@vencejo/core';
import type { KeyValueStorage } from '../device/types';
import { getAccountPath } from './accountStorage';
import type { RecordEntry } from './entry';
import { buildStartupIndex } from './startupIndex';
import type { StartupIndex } from './startupIndex';

const FORMAT_VERSION = 1;

export interface SyncMetadata {
  account: Account;
  cursor?: string;
  checkpoint?: string;
}

export interface AccountData {
  metadata?: SyncMetadata;
  startupIndex?: StartupIndex;
  entries: RecordEntry[];
}

export interface WorkingSet extends AccountData {
  startupIndex: StartupIndex;
  /** Whether `entries` includes the history. */
  isComplete: boolean;
}

const getFormatKey = (userId: string): string => getAccountPath(userId, 'format');
const getMetadataKey = (userId: string): string => getAccountPath(userId, 'sync');
const getIndexKey = (userId: string): string => getAccountPath(userId, 'startupIndex');
const getEntryKey = (userId: string, { entity, id }: Pick<RecordEntry, 'entity' | 'id'>): string =>
  getAccountPath(userId, `records/${entity}/${id}`);

async function assertFormatVersion(storage: KeyValueStorage, userId: string): Promise<void> {
  const storedVersion = await storage.getItem(getFormatKey(userId));
  if (storedVersion === null) await storage.setItem(getFormatKey(userId), String(FORMAT_VERSION));
  else if (Number(storedVersion) !== FORMAT_VERSION) {
    throw new Error(
      `The store has format ${storedVersion}; this build reads format ${FORMAT_VERSION}`,
    );
  }
}

async function readJson<Value>(storage: KeyValueStorage, key: string): Promise<Value | undefined> {
  const value = await storage.getItem(key);
  return value === null ? undefined : (JSON.parse(value) as Value);
}

/** Without `entity`, lists the keys of all entries. */
export async function listEntryKeys(
  storage: KeyValueStorage,
  userId: string,
  entity?: Entity,
): Promise<string[]> {
  const prefix = getAccountPath(userId, entity ? `records/${entity}/` : 'records/');
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

export function readEntry(
  storage: KeyValueStorage,
  userId: string,
  reference: Pick<RecordEntry, 'entity' | 'id'>,
): Promise<RecordEntry | undefined> {
  return readJson(storage, getEntryKey(userId, reference));
}

export async function readEntries(
  storage: KeyValueStorage,
  keys: string[],
): Promise<RecordEntry[]> {
  return Object.values(await storage.getMany(keys))
    .filter(value => value !== null)
    .map(value => JSON.parse(value) as RecordEntry);
}

/** Without an index, as after a sign-out, reads every entry and stores a new index. */
export async function loadWorkingSet(
  storage: KeyValueStorage,
  userId: string,
): Promise<WorkingSet> {
  await assertFormatVersion(storage, userId);
  const metadata = await readJson<SyncMetadata>(storage, getMetadataKey(userId));
  const storedIndex = await readJson<StartupIndex>(storage, getIndexKey(userId));
  const keys =
    storedIndex?.workingSet.map(reference => getEntryKey(userId, reference)) ??
    (await listEntryKeys(storage, userId));
  const entries = await readEntries(storage, keys);
  const startupIndex = storedIndex ?? buildStartupIndex(entries);
  if (!storedIndex) await saveAccountData(storage, userId, { entries: [], startupIndex });
  return { metadata, startupIndex, entries, isComplete: !storedIndex };
}

/** Writes the entries, the index and the metadata in one transaction. */
export function saveAccountData(
  storage: KeyValueStorage,
  userId: string,
  { entries, startupIndex, metadata }: AccountData,
): Promise<void> {
  const values = Object.fromEntries(
    entries.map(entry => [getEntryKey(userId, entry), JSON.stringify(entry)]),
  );
  if (startupIndex) values[getIndexKey(userId)] = JSON.stringify(startupIndex);
  if (metadata) values[getMetadataKey(userId)] = JSON.stringify(metadata);
  return storage.setMany(values);
}

/** Removes the account's storage keys, except for those of `keptEntries`. */
export async function removeAccountKeys(
  storage: KeyValueStorage,
  userId: string,
  keptEntries: RecordEntry[],
): Promise<void> {
  const keptKeys = new Set(keptEntries.map(entry => getEntryKey(userId, entry)));
  if (keptKeys.size > 0) keptKeys.add(getFormatKey(userId));
  // The cursor goes first: if it outlived the records, no pull would deliver them again.
  await storage.removeItem(getMetadataKey(userId));
  await storage.removeItem(getIndexKey(userId));
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter(key => key.startsWith(getAccountPath(userId)) && !keptKeys.has(key)),
  );
}
