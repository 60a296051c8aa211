import { canTransition, isPreFlightStatus } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '../../../components/common';
import { useRootNavigation } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useRecord } from '../../../store';
import type { RecordPatch } from '../../../store';
import { useChecklist, useChecklistRuns } from '../../checklists';
import { TakeOffSheet } from '../components/TakeOffSheet';
import { useCanEditFlight } from '../hooks/useCanEditFlight';
import { useFlightPlan } from '../hooks/useFlightPlan';
import { FlightPlanView } from './FlightDetailsScreen.view';
import { FlightRecordView } from './FlightRecord.view';

function EditableFlight({
  flight,
  isPreflightComplete,
}: {
  flight: Flight;
  isPreflightComplete: boolean;
}): ReactNode {
  const navigation = useRootNavigation();
  const plan = useFlightPlan(flight);
  const planningChecklist = useChecklist(flight, 'planning', plan.briefing.operation);
  const [isTakingOff, setIsTakingOff] = useState(false);
  const flightId = flight.id;
  // Sync can withdraw the approval while the take-off sheet is open.
  if (isTakingOff && !canTransition(flight.status, 'in_progress')) setIsTakingOff(false);

  async function startFlight(checkFields: RecordPatch<'flight'>): Promise<void> {
    await planningChecklist.completeRun();
    await plan.editor.saveEdits({
      ...checkFields,
      status: 'in_progress',
      actualStart: new Date().toISOString(),
    });
    navigation.navigate('FlightLog', { flightId });
  }

  return (
    <>
      <FlightPlanView
        plan={plan}
        planningChecklist={planningChecklist}
        isPreflightComplete={isPreflightComplete}
        onEditArea={() => navigation.navigate('Planner', { flightId })}
        onOpenPreflight={() =>
          navigation.navigate('ChecklistRun', { flightId, phase: 'preflight' })
        }
        onStart={() => setIsTakingOff(true)}
      />
      {isTakingOff && (
        <TakeOffSheet
          flight={plan.editor.editedFlight}
          onStart={startFlight}
          onClose={() => setIsTakingOff(false)}
        />
      )}
    </>
  );
}

export function FlightDetailsScreen({
  route,
  navigation,
}: ScreenProps<'FlightDetails'>): ReactNode {
  const { t } = useTranslation();
  const flight = useRecord('flight', route.params.flightId);
  const runs = useChecklistRuns(route.params.flightId);
  const canEdit = useCanEditFlight(flight);
  if (!flight) return <MissingRecordScreen title={t('flights.title')} />;
  if (!canEdit || !isPreFlightStatus(flight.status)) {
    const openLog = (): void => navigation.navigate('FlightLog', route.params);
    return (
      <FlightRecordView
        flight={flight}
        runs={runs}
        onContinue={canEdit && flight.status === 'in_progress' ? openLog : undefined}
        onExport={() => navigation.navigate('Reports', { kind: 'flight', flightId: flight.id })}
      />
    );
  }
  return (
    <EditableFlight
      key={flight.id}
      flight={flight}
      isPreflightComplete={Boolean(runs.preflight?.completedAt)}
    />
  );
}
