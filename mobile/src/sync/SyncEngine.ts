import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';
import { hasErrorCode } from '../api/errors';
import type { RecordStore } from '../store/RecordStore';
import { releaseResolvedHolds } from './holds';
import { listSendableChanges } from './outbox';
import { pullChanges } from './pull';
import { pushQueue } from './push';
import type { SyncScope } from './scope';

/** Each round can release one more level of a chain such as drone, flight, checklist. */
const MAX_ROUND_COUNT = 5;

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

  /** Runs `task` while no request is in flight. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(task);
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

  private async runRound(): Promise<void> {
    try {
      await pushQueue(this.scope);
    } catch (error) {
      // The server was restored from a backup: the pull queues what it lacks for the next round.
      if (!hasErrorCode(error, 'pull_required')) throw error;
    }
    await pullChanges(this.scope);
    await releaseResolvedHolds(this.scope.store);
  }
}
