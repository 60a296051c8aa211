import { and, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { files } from '../../db/schema/files';
import { createPlaceholders, defineStatement } from '../../db/statement';
import type { DiskStorage } from '../../providers/disk';
import type { LockedAccount } from '../account/lockAccount';
import { enforceLimit } from '../plans/limits';
import type { Upload } from './receiveUpload';

const selectFileByContent = defineStatement('select_file_by_content', db =>
  db
    .select({ storageKey: files.storageKey, releasedAt: files.releasedAt })
    .from(files)
    .where(
      and(
        eq(files.ownerId, sql.placeholder('ownerId')),
        eq(files.sha256, sql.placeholder('sha256')),
      ),
    ),
);

const upsertFile = defineStatement('upsert_file', db =>
  db
    .insert(files)
    .values(
      createPlaceholders(['ownerId', 'storageKey', 'sha256', 'mime', 'sizeBytes', 'uploadedAt']),
    )
    .onConflictDoUpdate({
      target: files.storageKey,
      set: { uploadedAt: sql`excluded.uploaded_at`, releasedAt: null },
    }),
);

/** Resolves to the storage key. Content that the user has already stored keeps its key and counts once. */
export async function storeUpload(
  account: LockedAccount,
  disk: DiskStorage,
  { content, sha256, mime, sizeBytes }: Upload,
): Promise<string> {
  const { transaction, user, now } = account;
  const [existing] = await selectFileByContent(transaction, { ownerId: user.id, sha256 });
  if (!existing || existing.releasedAt) await enforceLimit(account, 'storage', sizeBytes);

  const location = { ownerId: user.id, storageKey: existing?.storageKey ?? randomUUID() };
  await upsertFile(transaction, { ...location, sha256, mime, sizeBytes, uploadedAt: now });
  // The content is on disk before the row commits. The cleanup job removes content with no row.
  if (!existing || (await disk.getFileSize(location)) !== sizeBytes)
    await disk.saveFile(location, content);
  return location.storageKey;
}
