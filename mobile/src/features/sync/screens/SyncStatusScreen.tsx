import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { showErrorToast } from '../../../feedback';
import { useFormatter } from '../../../i18n';
import { useActiveAccount } from '../../../session';
import { useWaitingUploads } from '../../attachments';
import { describeIssue } from '../describeIssue';
import { describeRecord, describeRecordName } from '../describeRecord';
import { useIssueActions } from '../hooks/useIssueActions';
import { useSyncState } from '../hooks/useSyncState';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { SyncStatusView } from './SyncStatusScreen.view';

export function SyncStatusScreen(): ReactNode {
  const { store, sync } = useActiveAccount();
  const formatter = useFormatter();
  const summary = useSyncSummary();
  const state = useSyncState(summary);
  const waitingUploads = useWaitingUploads();
  const getIssueActions = useIssueActions();
  const lastSyncedAtMs = useStore(sync.status, status => status.lastSyncedAtMs);

  async function syncAndReport(): Promise<void> {
    if (!(await sync.syncNow())) showErrorToast(sync.status.getState().error);
  }

  return (
    <SyncStatusView
      state={state}
      lastSyncedTime={lastSyncedAtMs === null ? null : formatter.formatDateTime(lastSyncedAtMs)}
      issues={summary.issues.map(issue => ({
        ...describeIssue({ store, formatter }, issue),
        ...getIssueActions(issue),
      }))}
      waitingRecords={summary.waitingEntries.map(entry => describeRecord(store, entry))}
      waitingUploads={waitingUploads.map(({ entity, recordId, attachment }) => ({
        id: attachment.id,
        entity,
        title: attachment.name,
        subtitle: describeRecordName(store, recordId),
      }))}
      onSync={syncAndReport}
    />
  );
}
