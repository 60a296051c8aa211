import type { ChecklistPhase, Flight } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '../../../components/common';
import { showToast } from '../../../feedback';
import { useRootNavigation } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useRecord, useRecordStore } from '../../../store';
import { useBriefing } from '../../briefing';
import { useChecklist } from '../hooks/useChecklist';
import { ChecklistRunView } from './ChecklistRunScreen.view';

function ChecklistRunner({ flight, phase }: { flight: Flight; phase: ChecklistPhase }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const store = useRecordStore();
  const { operation, timeZone } = useBriefing(flight);
  const checklist = useChecklist(flight, phase, operation);
  const completesFlight = phase === 'postflight' && flight.status === 'in_progress';

  async function completeChecklist(): Promise<void> {
    if (!(await checklist.completeRun())) return;
    if (completesFlight) {
      await store.updateRecord('flight', flight.id, { status: 'completed' });
      showToast(t('checklists.flightCompleted'));
      navigation.popToTop();
    } else {
      navigation.goBack();
    }
  }

  return (
    <ChecklistRunView
      phase={phase}
      flightTitle={flight.title}
      timeZone={timeZone}
      checklist={checklist}
      completesFlight={completesFlight}
      onComplete={completeChecklist}
    />
  );
}

export function ChecklistRunScreen({ route }: ScreenProps<'ChecklistRun'>): ReactNode {
  const { t } = useTranslation();
  const { flightId, phase } = route.params;
  const flight = useRecord('flight', flightId);
  return flight ? (
    <ChecklistRunner flight={flight} phase={phase} />
  ) : (
    <MissingRecordScreen title={t(`checklists.phases.${phase}`)} />
  );
}
