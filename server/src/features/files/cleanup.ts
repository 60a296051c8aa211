import { MS_PER_DAY, MS_PER_HOUR, PLAN_LIMITS } from '@vencejo/core';
import { desc, eq, inArray, lt } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { files } from '../../db/schema/files';
import type { FileRow } from '../../db/schema/files';
import { users } from '../../db/schema/users';
import type { Job } from '../../jobs/scheduler';
import type { DiskStorage } from '../../providers/disk';
import { runWithAccountLock } from '../account/lockAccount';
import type { LockedAccount } from '../account/lockAccount';
import { releaseUnlinkedFiles } from './fileRepository';

/** An upload that no record has claimed by then stops counting against the quota. */
const UNLINKED_UPLOAD_TIMEOUT_MS = MS_PER_DAY;
/** Longer than a monthly limit can hold the change that refers to a released file. */
const RELEASED_RETENTION_MS = 45 * MS_PER_DAY;

/**
 * Selects the released files that are too old, and those beyond a second storage quota, which
 * bounds the disk space of an account that keeps uploading and deleting. `rows` is newest first.
 */
function selectExpiredKeys({ user, now }: LockedAccount, rows: FileRow[]): string[] {
  const expiredKeys: string[] = [];
  let remainingBytes = PLAN_LIMITS[user.plan].storage ?? Infinity;
  for (const { storageKey, sizeBytes, releasedAt } of rows) {
    if (!releasedAt) continue;
    remainingBytes -= sizeBytes;
    if (remainingBytes < 0 || now.getTime() - releasedAt.getTime() > RELEASED_RETENTION_MS)
      expiredKeys.push(storageKey);
  }
  return expiredKeys;
}

async function deleteExpiredRows(account: LockedAccount): Promise<void> {
  const { transaction, user, now } = account;
  await releaseUnlinkedFiles(
    account,
    lt(files.uploadedAt, new Date(now.getTime() - UNLINKED_UPLOAD_TIMEOUT_MS)),
  );
  const rows = await transaction
    .select()
    .from(files)
    .where(eq(files.ownerId, user.id))
    .orderBy(desc(files.releasedAt));
  await transaction
    .delete(files)
    .where(inArray(files.storageKey, selectExpiredKeys(account, rows)));
}

/** Under the account lock no upload is between writing its content and committing its row. */
async function removeOrphanedContent(
  { transaction, user }: LockedAccount,
  disk: DiskStorage,
): Promise<void> {
  const rows = await transaction
    .select({ storageKey: files.storageKey })
    .from(files)
    .where(eq(files.ownerId, user.id));
  const knownKeys = new Set(rows.map(row => row.storageKey));
  for (const storageKey of await disk.listStorageKeys(user.id)) {
    if (!knownKeys.has(storageKey)) await disk.removeFile({ ownerId: user.id, storageKey });
  }
}

async function cleanOwnerFiles(
  context: AppContext,
  disk: DiskStorage,
  ownerId: string,
): Promise<void> {
  // Account deletion removes its own directory. An unknown owner means an empty or wrong database.
  if ((await context.db.$count(users, eq(users.id, ownerId))) === 0) return;
  // Two transactions, so that a rollback cannot restore a row whose content is gone.
  await runWithAccountLock(context, ownerId, deleteExpiredRows);
  await runWithAccountLock(context, ownerId, account => removeOrphanedContent(account, disk));
}

export function createCleanupJob(context: AppContext, disk: DiskStorage): Job {
  return {
    name: 'files-cleanup',
    intervalMs: MS_PER_HOUR,
    async run(signal) {
      for (const ownerId of await disk.listOwnerIds()) {
        signal.throwIfAborted();
        await cleanOwnerFiles(context, disk, ownerId);
      }
    },
  };
}
