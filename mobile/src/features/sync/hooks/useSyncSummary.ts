import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useRecordStore } from '../../../store';
import { summarizeSync } from '../../../sync/syncSummary';
import type { SyncSummary } from '../../../sync/syncSummary';

export function useSyncSummary(): SyncSummary {
  const entries = useStore(useRecordStore().state, state => state.unsyncedEntries);
  return useMemo(() => summarizeSync(entries), [entries]);
}
