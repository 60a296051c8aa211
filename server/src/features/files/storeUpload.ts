import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context';
import { files } from '../../db/schema/files';
import type { DiskStorage } from '../../providers/disk';
import { lockAccount } from '../account/lockAccount';
import { enforceLimit } from '../plans/limits';
import type { Upload } from './receiveUpload';

/** Resolves to the storage key. Content that the user has already stored keeps its key and counts once. */
export function storeUpload(
  context: AppContext,
  disk: DiskStorage,
  ownerId: string,
  { content, sha256, mime, sizeBytes }: Upload,
): Promise<string> {
  return context.db.transaction(async transaction => {
    const user = await lockAccount(transaction, ownerId);
    const now = context.getNow();
    const [existing] = await transaction
      .select()
      .from(files)
      .where(and(eq(files.ownerId, ownerId), eq(files.sha256, sha256)));
    if (!existing || existing.releasedAt)
      await enforceLimit({ transaction, user, now }, 'storage', sizeBytes);

    const location = { ownerId, storageKey: existing?.storageKey ?? randomUUID() };
    await transaction
      .insert(files)
      .values({ ...location, sha256, mime, sizeBytes, uploadedAt: now })
      .onConflictDoUpdate({ target: files.storageKey, set: { uploadedAt: now, releasedAt: null } });
    // The content is on disk before the row commits. The cleanup job removes content with no row.
    if ((await disk.getFileSize(location)) !== sizeBytes) await disk.saveFile(location, content);
    return location.storageKey;
  });
}
