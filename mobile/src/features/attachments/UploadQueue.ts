import { findLimitViolation } from '@vencejo/core';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../../api/client';
import { hasErrorCode } from '../../api/errors';
import { uploadFile } from '../../api/files';
import type { KeyValueStorage } from '../../device/types';
import { getAccountPath } from '../../store/accountStorage';
import type { RecordStore } from '../../store/RecordStore';
import type { AttachmentFiles } from './AttachmentFiles';
import { listRecordAttachments } from './recordAttachments';
import type { RecordAttachment } from './recordAttachments';
import { getNextFailure } from './uploadState';
import type { UploadFailure, UploadState } from './uploadState';

interface UploadDependencies {
  api: ApiClient;
  store: RecordStore;
  storage: KeyValueStorage;
  files: AttachmentFiles;
}

/**
 * Uploads, one at a time, the saved attachments that have no `storageKey`. The records are the
 * queue, so only the failures need storage of their own. It starts paused.
 */
export class UploadQueue {
  readonly state = createStore<UploadState>(() => ({
    activeId: null,
    remoteIds: [],
    failures: {},
  }));
  private readonly mutex = new Mutex();
  private readonly failuresKey: string;
  private hasLoadedFailures = false;
  /** Null while the queue is paused. */
  private controller: AbortController | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: UploadDependencies) {
    this.failuresKey = getAccountPath(dependencies.store.userId, 'uploadFailures');
  }

  resume(): Promise<void> {
    this.controller ??= new AbortController();
    return this.processQueue();
  }

  /** Aborts the upload in progress without spending one of its retries. */
  pause(): void {
    clearTimeout(this.retryTimer);
    this.controller?.abort();
    this.controller = null;
  }

  /** Attempts every upload that is due. While paused, it only refreshes `state`. */
  processQueue(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.loadFailures();
      const localItems = await this.locatePendingItems();
      for (const item of localItems) {
        if (this.controller && this.getDueAtMs(item) <= Date.now())
          await this.attemptUpload(item, this.controller.signal);
      }
      this.scheduleRetry(Math.min(...localItems.map(item => this.getDueAtMs(item))));
    });
  }

  /** Starts the upload again with all of its retries. */
  async retryUpload(attachmentId: string): Promise<void> {
    await this.setFailure(attachmentId, undefined);
    await this.processQueue();
  }

  /** Retries the uploads refused for storage that now fit. Call it when the usage is up to date. */
  async retryUploadsWithinQuota(): Promise<void> {
    const { user, usage } = this.dependencies.store.state.getState().account;
    for (const { attachment } of this.listPendingItems()) {
      if (this.getFailure(attachment.id)?.kind !== 'storageFull') continue;
      const request = { used: usage.used.storage, amount: attachment.sizeBytes, nowMs: Date.now() };
      if (!findLimitViolation(user.plan, { limit: 'storage', ...request }))
        await this.retryUpload(attachment.id);
    }
  }

  private listPendingItems(): RecordAttachment[] {
    return listRecordAttachments(this.dependencies.store).filter(
      ({ attachment }) => !attachment.storageKey,
    );
  }

  /** Resolves to the pending items whose file is on this phone, and marks the others as remote. */
  private async locatePendingItems(): Promise<RecordAttachment[]> {
    const { store, files } = this.dependencies;
    const localItems: RecordAttachment[] = [];
    const remoteIds: string[] = [];
    for (const item of this.listPendingItems()) {
      const isLocal =
        store.isOwnRecord(item.recordId) && (await files.hasLocalCopy(item.attachment));
      if (isLocal) localItems.push(item);
      else remoteIds.push(item.attachment.id);
    }
    this.state.setState({ remoteIds });
    return localItems;
  }

  /** Infinity if the attachment is uploaded, removed, or waiting for the pilot. */
  private getDueAtMs({ attachment: { id } }: RecordAttachment): number {
    if (!this.listPendingItems().some(({ attachment }) => attachment.id === id)) return Infinity;
    const failure = this.getFailure(id);
    if (!failure) return 0;
    return failure.kind === 'retrying' ? failure.retryAtMs : Infinity;
  }

  private scheduleRetry(dueAtMs: number): void {
    clearTimeout(this.retryTimer);
    if (this.controller && dueAtMs < Infinity)
      this.retryTimer = setTimeout(
        () => void this.processQueue(),
        Math.max(0, dueAtMs - Date.now()),
      );
  }

  private async attemptUpload(
    { entity, recordId, attachment }: RecordAttachment,
    signal: AbortSignal,
  ): Promise<void> {
    const { api, store, files } = this.dependencies;
    const { id } = attachment;
    this.state.setState({ activeId: id });
    try {
      const storedFile = await uploadFile(api, await files.createUploadBody(attachment), signal);
      await store.updateRecord(entity, recordId, record => ({
        attachments: record.attachments.map(saved =>
          saved.id === id ? { ...saved, ...storedFile, uploadState: 'done' } : saved,
        ),
      }));
      await this.setFailure(id, undefined);
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated')) this.pause();
      if (!signal.aborted) await this.setFailure(id, getNextFailure(error, this.getFailure(id)));
    } finally {
      this.state.setState({ activeId: null });
    }
  }

  private async loadFailures(): Promise<void> {
    if (this.hasLoadedFailures) return;
    const stored = await this.dependencies.storage.getItem(this.failuresKey);
    this.state.setState({ failures: JSON.parse(stored ?? '{}') });
    this.hasLoadedFailures = true;
  }

  private getFailure(attachmentId: string): UploadFailure | undefined {
    return this.state.getState().failures[attachmentId];
  }

  private setFailure(attachmentId: string, failure: UploadFailure | undefined): Promise<void> {
    const failures = { ...this.state.getState().failures, [attachmentId]: failure };
    this.state.setState({ failures });
    return this.dependencies.storage.setItem(this.failuresKey, JSON.stringify(failures));
  }
}
