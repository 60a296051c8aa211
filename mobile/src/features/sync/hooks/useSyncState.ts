import { useStore } from 'zustand';
import { useIsOnline } from '../../../hooks';
import { useActiveAccount } from '../../../session';
import type { SyncSummary } from '../../../sync/syncSummary';
import type { SyncState } from '../appearances';

export function useSyncState({ issues, waitingEntries }: SyncSummary): SyncState {
  const isOnline = useIsOnline();
  const { error, lastSyncedAtMs } = useStore(useActiveAccount().sync.status);
  if (!isOnline) return 'offline';
  if (error) return 'failing';
  if (issues.length > 0) return 'attention';
  return waitingEntries.length > 0 || lastSyncedAtMs === null ? 'syncing' : 'synced';
}
