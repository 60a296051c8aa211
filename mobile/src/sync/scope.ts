import type { ApiClient } from '../api/client';
import type { RecordStore } from '../store/RecordStore';

export interface SyncScope {
  api: ApiClient;
  store: RecordStore;
  /** Aborts when the session ends. */
  signal: AbortSignal;
}
