import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../../feedback';
import type { Confirmation } from '../../../feedback/confirmation';
import { useRootNavigation } from '../../../hooks';
import type { RootNavigation } from '../../../navigation/types';
import { useActiveAccount } from '../../../session';
import { getCascadeParentId, getLocalFields, getServerFields } from '../../../store/entry';
import type { RecordEntry } from '../../../store/entry';
import { getReapplyPatch } from '../../../sync/lostEdit';
import {
  discardHeldChange,
  discardLostEdit,
  isRetiredOnDiscard,
  reapplyLostEdit,
  restoreDeletedRecord,
  retryHeldChange,
} from '../../../sync/resolutions';
import type { SyncIssue } from '../../../sync/syncSummary';
import { isRefusedDeletion } from '../describeIssue';

interface Action {
  label: string;
  onPress(): unknown;
}

export interface IssueActions {
  resolution: Action | null;
  dismissal: Action;
  /** Absent when the record no longer exists. */
  onOpen?(): void;
}

function openRecord(navigation: RootNavigation, entry: RecordEntry): void {
  const id = getCascadeParentId(entry) ?? entry.id;
  switch (entry.entity) {
    case 'profile':
      return navigation.navigate('Profile');
    case 'credential':
      return navigation.navigate('CredentialForm', { credentialId: id });
    case 'incident':
      return navigation.navigate('IncidentForm', { incidentId: id });
    case 'drone':
    case 'maintenanceLog':
    case 'maintenanceAction':
      return navigation.navigate('DroneDetail', { droneId: id });
    case 'flight':
    case 'checklistRun':
    case 'permitApplication':
      return navigation.navigate('FlightDetails', { flightId: id });
  }
}

export function useIssueActions(): (issue: SyncIssue) => IssueActions {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { store, sync } = useActiveAccount();

  function getResolution(issue: SyncIssue): Action | null {
    const { id } = issue.entry;
    if (issue.kind === 'deleted')
      return { label: t('sync.deleted.restore'), onPress: () => restoreDeletedRecord(store, id) };
    if (issue.kind === 'conflict') {
      const action = {
        label: t('sync.conflict.reapply'),
        onPress: () => reapplyLostEdit(store, id),
      };
      return getReapplyPatch(issue.entry) && action;
    }
    const { limit } = issue.hold;
    return limit
      ? {
          label: t('plans.seePlans'),
          onPress: () => navigation.navigate('Plans', { reason: limit, amount: 0 }),
        }
      : {
          label: t('common.retry'),
          onPress: () => retryHeldChange(store, id).then(() => sync.syncNow()),
        };
  }

  function getDiscardConfirmation({ entry }: SyncIssue): Confirmation {
    if (isRetiredOnDiscard(store, entry)) {
      return {
        title: t('sync.discard.retireTitle'),
        message: t('sync.discard.retireMessage'),
        confirmLabel: t('sync.discard.retire'),
      };
    }
    return {
      title: t('sync.discard.title'),
      message: t(getServerFields(entry) ? 'sync.discard.edit' : 'sync.discard.record'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    };
  }

  function getDismissal(issue: SyncIssue): Action {
    const discardIssue = (): Promise<void> =>
      (issue.kind === 'held' ? discardHeldChange : discardLostEdit)(store, issue.entry.id);
    if (isRefusedDeletion(issue))
      return { label: t('sync.discard.keepRecord'), onPress: discardIssue };
    const confirmation = getDiscardConfirmation(issue);
    return {
      label: confirmation.confirmLabel,
      async onPress() {
        if (await requestConfirmation(confirmation)) await discardIssue();
      },
    };
  }

  return issue => ({
    resolution: getResolution(issue),
    dismissal: getDismissal(issue),
    onOpen: getLocalFields(issue.entry) ? () => openRecord(navigation, issue.entry) : undefined,
  });
}
