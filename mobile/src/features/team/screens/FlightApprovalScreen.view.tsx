import { formatCoordinates, getAreaCenter } from '@vencejo/core';
import type { ApprovalDecision, approvalRequestSchema, Flight } from '@vencejo/core';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Header, Screen } from '../../../components/common';
import { FormTextField } from '../../../components/form';
import type { SchemaForm } from '../../../components/form';
import { Banner, Button, ListCard, ListRow, Row, Section } from '../../../components/ui';
import { StoredBriefing } from '../../briefing';
import { FlightFacts, FlightHeading } from '../../flights';

interface DecisionButtonsProps {
  isOnline: boolean;
  isSubmitting: boolean;
  onDecide(decision: ApprovalDecision): Promise<void>;
}

interface FlightApprovalViewProps extends DecisionButtonsProps {
  flight: Flight;
  control: SchemaForm<typeof approvalRequestSchema>['control'];
  canDecide: boolean;
  hasPlanChanged: boolean;
  onReviewNewPlan(): void;
}

function DecisionButtons({ isOnline, isSubmitting, onDecide }: DecisionButtonsProps): ReactNode {
  const { t } = useTranslation();
  if (!isOnline) return <Banner tone="neutral" message={t('common.needsConnection')} />;
  return (
    <Row align="stretch">
      <Button
        fill
        variant="secondary"
        label={t('team.approvals.reject')}
        disabled={isSubmitting}
        onPress={() => onDecide('rejected')}
      />
      <Button
        fill
        label={t('team.approvals.approve')}
        disabled={isSubmitting}
        onPress={() => onDecide('approved')}
      />
    </Row>
  );
}

export function FlightApprovalView({
  flight,
  control,
  canDecide,
  hasPlanChanged,
  onReviewNewPlan,
  ...buttonProps
}: FlightApprovalViewProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const { errors, submitCount } = useFormState({ control });
  const hasCommentError = errors.comment !== undefined;
  useEffect(() => {
    if (hasCommentError) scrollRef.current?.scrollToEnd();
  }, [hasCommentError, submitCount]);

  function reviewFromTop(): void {
    scrollRef.current?.scrollTo({ y: 0 });
    onReviewNewPlan();
  }

  const footer = hasPlanChanged ? (
    <Banner
      tone="warning"
      message={t('team.approvals.changed')}
      action={{ label: t('team.approvals.reviewChange'), onPress: reviewFromTop }}
    />
  ) : (
    <DecisionButtons {...buttonProps} />
  );
  return (
    <Screen
      scrollRef={scrollRef}
      header={<Header title={t('team.approvals.title')} />}
      footer={canDecide && footer}
    >
      <FlightHeading flight={flight} isUnderReview />
      <ListCard>
        <ListRow
          icon={UserRound}
          title={flight.pilotName || t('flights.fields.pilot')}
          subtitle={`${flight.droneName} · ${formatCoordinates(getAreaCenter(flight.geometry))}`}
        />
      </ListCard>
      <StoredBriefing flight={flight} />
      <Section title={t('flights.plan')}>
        <FlightFacts flight={flight} />
      </Section>
      {canDecide && (
        <FormTextField
          multiline
          control={control}
          name="comment"
          label={t('team.approvals.comment')}
          hint={t('team.approvals.commentHint')}
        />
      )}
    </Screen>
  );
}
