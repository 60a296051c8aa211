import { PLAN_LIMIT_CODE } from '@vencejo/core';
import type { FileRef } from '@vencejo/core';
import { hasErrorCode } from '../../api/errors';

const RETRY_DELAYS_MS = [2000, 6000, 18_000];

export type UploadFailure =
  | { kind: 'retrying'; attemptCount: number; retryAtMs: number }
  | { kind: 'failed' | 'storageFull' | 'rejected' };

/** This phone's progress. It is never synced: a record says only whether the server has the file. */
export interface UploadState {
  activeId: string | null;
  /** The attachments that are not uploaded and whose file is on another phone. */
  remoteIds: string[];
  /** Keyed by attachment id. */
  failures: Partial<Record<string, UploadFailure>>;
}

export type UploadStatus =
  FileRef['uploadState'] | 'unsaved' | 'remote' | 'storageFull' | 'rejected';

export function getNextFailure(error: unknown, previous: UploadFailure | undefined): UploadFailure {
  if (hasErrorCode(error, PLAN_LIMIT_CODE)) return { kind: 'storageFull' };
  if (hasErrorCode(error, 'unsupported_file_type')) return { kind: 'rejected' };
  const earlierAttemptCount = previous?.kind === 'retrying' ? previous.attemptCount : 0;
  const delayMs = RETRY_DELAYS_MS[earlierAttemptCount];
  return delayMs === undefined
    ? { kind: 'failed' }
    : { kind: 'retrying', attemptCount: earlierAttemptCount + 1, retryAtMs: Date.now() + delayMs };
}

/** `saved` is the attachment as its record holds it, or undefined while only a form does. */
export function getUploadStatus(
  saved: FileRef | undefined,
  { activeId, remoteIds, failures }: UploadState,
): UploadStatus {
  if (!saved) return 'unsaved';
  if (saved.storageKey) return 'done';
  if (saved.id === activeId) return 'uploading';
  if (remoteIds.includes(saved.id)) return 'remote';
  const failure = failures[saved.id];
  return !failure || failure.kind === 'retrying' ? 'queued' : failure.kind;
}
