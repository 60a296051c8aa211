import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '../../../components/ui';
import type { FlightPlan } from '../hooks/useFlightPlan';

interface PlanFooterProps {
  plan: FlightPlan;
  isPreflightComplete: boolean;
  onSubmit(): Promise<void>;
  onOpenPreflight(): void;
  onStart(): unknown;
}

export function PlanFooter({
  plan,
  isPreflightComplete,
  onSubmit,
  onOpenPreflight,
  onStart,
}: PlanFooterProps): ReactNode {
  const { t } = useTranslation();
  const { status } = plan.editor.editedFlight;

  if (plan.hasUnapprovedEdits) {
    return (
      <>
        <Button label={t('flights.actions.saveForApproval')} onPress={onSubmit} />
        <Button
          compact
          variant="text"
          label={t('flights.actions.discardChanges')}
          onPress={plan.editor.discardEdits}
        />
      </>
    );
  }
  if (status === 'draft' || status === 'rejected') {
    return (
      <Button
        label={t(
          plan.needsApproval ? 'flights.actions.submitForApproval' : 'flights.actions.submit',
        )}
        onPress={onSubmit}
      />
    );
  }

  const isAwaitingApproval = status === 'pending_approval';
  const isBlocked = isAwaitingApproval || !isPreflightComplete;
  return (
    <>
      {isBlocked && (
        <Text variant="caption" color="textSecondary" align="center">
          {t(
            isAwaitingApproval ? 'flights.startBlocked.approval' : 'flights.startBlocked.checklist',
          )}
        </Text>
      )}
      <Row align="stretch">
        {!isAwaitingApproval && (
          <Button
            compact
            fill
            variant={isBlocked ? 'primary' : 'secondary'}
            label={t('checklists.phases.preflight')}
            onPress={onOpenPreflight}
          />
        )}
        <Button
          compact
          fill
          label={t('flights.actions.start')}
          disabled={isBlocked}
          onPress={onStart}
        />
      </Row>
    </>
  );
}
