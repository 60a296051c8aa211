import { CHECKLIST_PHASES, isFlownStatus } from '@vencejo/core';
import type { ChecklistPhase, ChecklistRun, Flight } from '@vencejo/core';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../../components/common';
import { Button, Section } from '../../../components/ui';
import { StoredBriefing } from '../../briefing';
import { ChecklistCard } from '../../checklists';
import { FlightFacts } from '../components/FlightFacts';
import { FlightHeading } from '../components/FlightHeading';
import { FlightIncidents } from '../components/FlightIncidents';
import { FlightMenu } from '../components/FlightMenu';

interface FlightRecordViewProps {
  flight: Flight;
  runs: Partial<Record<ChecklistPhase, ChecklistRun>>;
  /** Present while this pilot's flight is in progress. */
  onContinue?(): void;
  onExport(): void;
}

/** Flight details for a flight that has started, was cancelled or belongs to a team mate. */
export function FlightRecordView({
  flight,
  runs,
  onContinue,
  onExport,
}: FlightRecordViewProps): ReactNode {
  const { t } = useTranslation();
  const footer = onContinue ? (
    <Button label={t('flights.actions.continue')} onPress={onContinue} />
  ) : (
    <Button
      variant="tinted"
      icon={FileText}
      label={t('flights.actions.exportPdf')}
      onPress={onExport}
    />
  );
  return (
    <Screen
      header={<Header title={t('flights.title')} actions={<FlightMenu flight={flight} />} />}
      footer={footer}
    >
      <FlightHeading flight={flight} />
      <FlightFacts flight={flight} />
      <StoredBriefing flight={flight} />
      {CHECKLIST_PHASES.flatMap(phase => runs[phase] ?? []).map(run => (
        <Section key={run.phase} title={t(`checklists.phases.${run.phase}`)}>
          <ChecklistCard items={run.items} />
        </Section>
      ))}
      {isFlownStatus(flight.status) && <FlightIncidents flightId={flight.id} />}
    </Screen>
  );
}
