import type { Account } from '@vencejo/core';
import type { KeyValueStorage } from '../device/types';
import { getAccountPath } from './accountStorage';
import type { RecordEntry } from './entry';

const FORMAT_VERSION = 1;

export interface SyncMetadata {
  account: Account;
  cursor?: string;
  checkpoint?: string;
}

const getFormatKey = (userId: string): string => getAccountPath(userId, 'format');
const getMetadataKey = (userId: string): string => getAccountPath(userId, 'sync');
const getEntryKey = (userId: string, recordId: string): string =>
  getAccountPath(userId, `records/${recordId}`);

async function assertFormatVersion(storage: KeyValueStorage, userId: string): Promise<void> {
  const storedVersion = await storage.getItem(getFormatKey(userId));
  if (storedVersion === null) await storage.setItem(getFormatKey(userId), String(FORMAT_VERSION));
  else if (Number(storedVersion) !== FORMAT_VERSION) {
    throw new Error(
      `The store has format ${storedVersion}; this build reads format ${FORMAT_VERSION}`,
    );
  }
}

export async function loadAccountData(
  storage: KeyValueStorage,
  userId: string,
): Promise<{ metadata: SyncMetadata | null; entries: RecordEntry[] }> {
  await assertFormatVersion(storage, userId);
  const entryKeys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(getEntryKey(userId, '')),
  );
  const entryValues = Object.values(await storage.getMany(entryKeys));
  const metadataValue = await storage.getItem(getMetadataKey(userId));
  return {
    metadata: metadataValue ? (JSON.parse(metadataValue) as SyncMetadata) : null,
    entries: entryValues
      .filter(value => value !== null)
      .map(value => JSON.parse(value) as RecordEntry),
  };
}

/** Writes the entries and the metadata in one transaction. */
export function saveAccountData(
  storage: KeyValueStorage,
  userId: string,
  entries: RecordEntry[],
  metadata?: SyncMetadata,
): Promise<void> {
  const values = Object.fromEntries(
    entries.map(entry => [getEntryKey(userId, entry.id), JSON.stringify(entry)]),
  );
  if (metadata) values[getMetadataKey(userId)] = JSON.stringify(metadata);
  return storage.setMany(values);
}

/** Removes the account's storage keys, except for those of `keptEntries`. */
export async function removeAccountKeys(
  storage: KeyValueStorage,
  userId: string,
  keptEntries: RecordEntry[],
): Promise<void> {
  const keptKeys = new Set(keptEntries.map(entry => getEntryKey(userId, entry.id)));
  if (keptKeys.size > 0) keptKeys.add(getFormatKey(userId));
  // The cursor goes first: if it outlived the records, no pull would deliver them again.
  await storage.removeItem(getMetadataKey(userId));
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter(key => key.startsWith(getAccountPath(userId)) && !keptKeys.has(key)),
  );
}
