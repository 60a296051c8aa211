import { idSchema } from '@vencejo/core';
import type { FileRef } from '@vencejo/core';
import { and, eq, inArray } from 'drizzle-orm';
import { fileLinks, files } from '../../db/schema/files';
import { HttpError } from '../../http/errors';
import type { LockedAccount } from '../account/lockAccount';
import { enforceLimit } from '../plans/limits';
import type { RecordHandler } from '../sync/recordHandler';
import { releaseUnlinkedFiles } from './fileRepository';

/** Links the attachment's file to the record, and returns the reference as the server knows it. */
async function linkAttachment(
  account: LockedAccount,
  recordId: string,
  attachment: FileRef,
): Promise<FileRef> {
  const { transaction, user } = account;
  const requestedKey = idSchema.safeParse(attachment.storageKey).data;
  const [file] = requestedKey
    ? await transaction.select().from(files).where(eq(files.storageKey, requestedKey))
    : [];
  // Also covers a file that was purged or lost in a restore: a phone with a copy uploads it again.
  if (!file) return { ...attachment, storageKey: null, uploadState: 'queued' };

  const { storageKey, mime, sizeBytes } = file;
  if (file.ownerId !== user.id)
    throw new HttpError(403, 'forbidden', `File ${storageKey} was not uploaded by the caller`);
  if (file.releasedAt) {
    await enforceLimit(account, 'storage', sizeBytes);
    await transaction
      .update(files)
      .set({ releasedAt: null })
      .where(eq(files.storageKey, storageKey));
  }
  await transaction.insert(fileLinks).values({ storageKey, recordId }).onConflictDoNothing();
  return { ...attachment, storageKey, mime, sizeBytes, uploadState: 'done' };
}

async function unlinkFiles(
  account: LockedAccount,
  recordId: string,
  storageKeys: string[],
): Promise<void> {
  if (storageKeys.length === 0) return;
  await account.transaction
    .delete(fileLinks)
    .where(and(eq(fileLinks.recordId, recordId), inArray(fileLinks.storageKey, storageKeys)));
  await releaseUnlinkedFiles(account, inArray(files.storageKey, storageKeys));
}

function listStorageKeys(attachments: FileRef[]): string[] {
  return attachments.flatMap(attachment => attachment.storageKey ?? []);
}

/** Keeps a record's file links, and with them access and quota, in step with its `attachments`. */
export function createAttachmentHandler<
  Fields extends { attachments: FileRef[] },
>(): RecordHandler<Fields> {
  return {
    async preparePut(put) {
      const { id, previous, fields } = put;
      const keptKeys = listStorageKeys(fields.attachments);
      const removedKeys = listStorageKeys(previous?.attachments ?? []).filter(
        key => !keptKeys.includes(key),
      );
      await unlinkFiles(put, id, removedKeys);
      const attachments: FileRef[] = [];
      for (const attachment of fields.attachments)
        attachments.push(await linkAttachment(put, id, attachment));
      return { ...fields, attachments };
    },
    prepareDelete: deletion =>
      unlinkFiles(deletion, deletion.id, listStorageKeys(deletion.previous.attachments)),
  };
}
