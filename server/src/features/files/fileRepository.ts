import type { User } from '@vencejo/core';
import { and, eq, isNull, notExists } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { fileLinks, files } from '../../db/schema/files';
import type { FileRow } from '../../db/schema/files';
import { records } from '../../db/schema/records';
import type { LockedAccount } from '../account/lockAccount';
import { canReadRecord } from '../sync/access';

/** A file is readable by its uploader and by the readers of the records that it is linked to. */
export async function findReadableFile(
  db: Queryable,
  user: User,
  storageKey: string,
): Promise<FileRow | undefined> {
  const [file] = await db
    .select()
    .from(files)
    .where(and(eq(files.storageKey, storageKey), isNull(files.releasedAt)));
  if (!file || file.ownerId === user.id) return file;

  const links = await db
    .select({ record: records })
    .from(fileLinks)
    .innerJoin(records, eq(records.id, fileLinks.recordId))
    .where(and(eq(fileLinks.storageKey, storageKey), eq(records.deleted, false)));
  return links.some(({ record }) => canReadRecord(user, record)) ? file : undefined;
}

/** Frees the quota of the account's files that match `condition` and are linked to no record. */
export async function releaseUnlinkedFiles(
  { transaction, user, now }: LockedAccount,
  condition: SQL,
): Promise<void> {
  const links = transaction
    .select()
    .from(fileLinks)
    .where(eq(fileLinks.storageKey, files.storageKey));
  await transaction
    .update(files)
    .set({ releasedAt: now })
    .where(and(eq(files.ownerId, user.id), condition, isNull(files.releasedAt), notExists(links)));
}
