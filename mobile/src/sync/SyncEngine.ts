import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';
import { hasErrorCode } from '../api/errors';
import type { RecordStore } from '../store/RecordStore';
import { finishCascadedDeletions } from './cascadedDeletions';
import { writeEntries } from './EntryBatch';
import { releaseResolvedHolds, releaseTransientHolds } from './holds';
import { listSendableChanges } from './outbox';
import { hasUnreconciledEntries, pullChanges } from './pull';
import { pushQueue } from './push';
import type { SyncScope } from './scope';
import { resolveDeletedCopies } from './undelete';

/** Each round can release one more level of a chain such as drone, flight, checklist. */
const MAX_ROUND_COUNT = 5;
const TRANSIENT_RETRY_INTERVAL_MS = 30_000;

export interface SyncStatus {
  isSyncing: boolean;
  lastSyncedAtMs: number | null;
  /** The failure of the latest run, or null if it succeeded. */
  error: unknown;
}

/** Exchanges changes with the server, one run at a time. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    lastSyncedAtMs: null,
    error: null,
  }));
  private readonly controller = new AbortController();
  private readonly mutex = new Mutex();
  private readonly scope: SyncScope;
  private lastTransientRetryAtMs = 0;
  private waitingRun: Promise<boolean> | null = null;

  constructor(api: ApiClient, store: RecordStore) {
    this.scope = { api, store, signal: this.controller.signal };
  }

  /** Resolves to whether a run that started after this call succeeded. It never rejects. */
  syncNow(): Promise<boolean> {
    this.waitingRun ??= this.mutex.runExclusive(() => {
      this.waitingRun = null;
      return this.runAndReport();
    });
    return this.waitingRun;
  }

  hasSendableChanges(): boolean {
    return listSendableChanges(this.scope.store.state.getState().unsyncedEntries).length > 0;
  }

  stop(): Promise<void> {
    this.controller.abort();
    return this.mutex.waitForUnlock();
  }

  private async runAndReport(): Promise<boolean> {
    this.status.setState({ isSyncing: true });
    try {
      await this.scope.store.loadHistory();
      await this.retryTransientHolds();
      // Entries kept from an earlier session may predate a restore or a change of team.
      if (hasUnreconciledEntries(this.scope.store)) await pullChanges(this.scope);
      for (let round = 0; round < MAX_ROUND_COUNT; round++) {
        await this.runRound();
        if (!this.hasSendableChanges()) break;
      }
      this.status.setState({ isSyncing: false, lastSyncedAtMs: Date.now(), error: null });
      return true;
    } catch (error) {
      this.status.setState({ isSyncing: false, error });
      return false;
    }
  }

  private async retryTransientHolds(): Promise<void> {
    if (Date.now() - this.lastTransientRetryAtMs < TRANSIENT_RETRY_INTERVAL_MS) return;
    this.lastTransientRetryAtMs = Date.now();
    await writeEntries(this.scope.store, releaseTransientHolds);
  }

  /** Pulls even if the push fails, so that no queued change can keep other phones' edits out. */
  private async runRound(): Promise<void> {
    const pushError = await pushQueue(this.scope).catch((error: unknown) => error);
    await pullChanges(this.scope);
    await writeEntries(this.scope.store, batch => {
      finishCascadedDeletions(batch);
      resolveDeletedCopies(batch);
      releaseResolvedHolds(batch);
    });
    // After `pull_required`, the pull has queued what the restored server lacks for the next round.
    if (pushError && !hasErrorCode(pushError, 'pull_required')) throw pushError;
  }
}
