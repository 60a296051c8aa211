import { approvalRequestSchema, isTeamManager } from '@vencejo/core';
import type { ApprovalDecision, ApprovalRequest, Flight } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { decideFlight } from '../../../api/team';
import { MissingRecordScreen } from '../../../components/common';
import { useSchemaForm } from '../../../components/form';
import { showToast } from '../../../feedback';
import { useDiscardGuard, useIsOnline, useRootNavigation } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useRecord, useUser } from '../../../store';
import { useTeamRequest } from '../hooks/useTeamRequest';
import { FlightApprovalView } from './FlightApprovalScreen.view';

function FlightReview({ flight }: { flight: Flight }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const runRequest = useTeamRequest();
  const isOnline = useIsOnline();
  const canDecide = isTeamManager(useUser()) && flight.status === 'pending_approval';
  // The form keeps the version that was opened, so a plan that sync replaces is not approved unread.
  const { control, formState, handleSubmit, setValue } = useSchemaForm(approvalRequestSchema, {
    flightId: flight.id,
    planVersion: flight.planVersion,
    comment: '',
  });
  const [reviewedVersion, comment] = useWatch({ control, name: ['planVersion', 'comment'] });
  const { releaseGuard } = useDiscardGuard(canDecide && comment !== '');

  async function sendDecision(request: ApprovalRequest): Promise<void> {
    await runRequest(api => decideFlight(api, request));
    releaseGuard();
    if (navigation.isFocused()) navigation.goBack();
    showToast(t(`team.approvals.sent.${request.decision}`));
  }

  async function submitDecision(decision: ApprovalDecision): Promise<void> {
    setValue('decision', decision);
    await handleSubmit(sendDecision)();
  }

  return (
    <FlightApprovalView
      flight={flight}
      control={control}
      canDecide={canDecide}
      hasPlanChanged={reviewedVersion !== flight.planVersion}
      isOnline={isOnline}
      isSubmitting={formState.isSubmitting}
      onDecide={submitDecision}
      onReviewNewPlan={() => setValue('planVersion', flight.planVersion)}
    />
  );
}

export function FlightApprovalScreen({ route }: ScreenProps<'FlightApproval'>): ReactNode {
  const { t } = useTranslation();
  const flight = useRecord('flight', route.params.flightId);
  if (!flight) return <MissingRecordScreen title={t('team.approvals.title')} />;
  return <FlightReview key={flight.id} flight={flight} />;
}
