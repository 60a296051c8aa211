import { attachmentsSchema } from '@vencejo/core';
import type { Device } from '../device/types';
import { getAccountPath, getAttachmentsDirectory } from '../store/accountStorage';
import { getCascadeParentId, getLastKnownFields, getParentIds, hasLocalWork } from '../store/entry';
import type { RecordEntry } from '../store/entry';
import { removeAccountKeys } from '../store/persistence';
import type { RecordStore } from '../store/RecordStore';

/** The unsynced entries, with the parents and children needed to undelete them. */
function selectKeptEntries(entries: RecordEntry[]): RecordEntry[] {
  const unsyncedEntries = entries.filter(hasLocalWork);
  const unsyncedIds = new Set(unsyncedEntries.map(entry => entry.id));
  const parentIds = new Set(unsyncedEntries.flatMap(getParentIds));
  return entries.filter(
    entry =>
      unsyncedIds.has(entry.id) ||
      parentIds.has(entry.id) ||
      unsyncedIds.has(getCascadeParentId(entry) ?? ''),
  );
}

/** The attachments of unsynced records, and those of any record that are not uploaded yet. */
function listKeptFileIds(entry: RecordEntry): string[] {
  return attachmentsSchema
    .parse(getLastKnownFields(entry)?.attachments)
    .filter(attachment => attachment.storageKey === null || hasLocalWork(entry))
    .map(attachment => attachment.id);
}

async function removeAccountFiles(
  files: Device['files'],
  userId: string,
  keptFileIds: string[],
): Promise<void> {
  const directory = getAttachmentsDirectory(userId);
  const fileNames = (await files.listFiles(directory)).map(file => file.name);
  const removedNames = fileNames.filter(name => !keptFileIds.some(id => name.startsWith(id)));
  if (removedNames.length === fileNames.length) return files.remove(getAccountPath(userId));
  for (const name of removedNames) await files.remove(`${directory}/${name}`);
}

/** Removes the keys and files of a closed `store`'s account. */
export async function clearAccountData(
  { storage, files }: Pick<Device, 'storage' | 'files'>,
  store: RecordStore,
  { discardLocalWork }: { discardLocalWork: boolean },
): Promise<void> {
  if (!discardLocalWork) await store.loadHistory();
  const entries = discardLocalWork ? [] : store.listEntries();
  await removeAccountKeys(storage, store.userId, selectKeptEntries(entries));
  await removeAccountFiles(files, store.userId, entries.flatMap(listKeptFileIds));
}
