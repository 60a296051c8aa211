import { isSubmissionStatus, isTeamManager } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useRootNavigation } from '../../../hooks';
import { useFormatter } from '../../../i18n';
import { useUser } from '../../../store';

/** Leads a team's owner or admin from a pending flight to its review. */
export function ReviewPrompt({ flight }: { flight: Flight }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  const user = useUser();
  if (flight.status !== 'pending_approval' || !isTeamManager(user)) return null;
  return (
    <Banner
      message={t('team.approvals.awaitingYou')}
      action={{
        label: t('team.approvals.title'),
        onPress: () => navigate('FlightApproval', { flightId: flight.id }),
      }}
    />
  );
}

export function ApprovalNotice({ flight: { approval, status } }: { flight: Flight }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  // A resubmitted flight holds its earlier decision until the next sync.
  if (!approval || isSubmissionStatus(status)) return null;
  const { decision, approverName, comment, at } = approval;
  return (
    <Banner
      tone={decision === 'approved' ? 'success' : 'danger'}
      title={t(`team.approvals.decidedBy.${decision}`, { name: approverName })}
      message={[comment, formatter.formatDateTime(at)].filter(Boolean).join('\n')}
    />
  );
}
