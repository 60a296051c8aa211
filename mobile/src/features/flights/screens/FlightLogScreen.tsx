import { getFlightStart } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '../../../components/common';
import { useDiscardGuard, useRootNavigation } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useRecord } from '../../../store';
import { useAutosave } from '../hooks/useAutosave';
import { useFlightEditor } from '../hooks/useFlightEditor';
import { FlightLogView } from './FlightLogScreen.view';

function FlightLog({ flight }: { flight: Flight }): ReactNode {
  const navigation = useRootNavigation();
  const editor = useFlightEditor(flight);
  useAutosave(editor);
  useDiscardGuard(editor.hasErrors);

  function recordLanding(): Promise<void> {
    const landingMs = Math.max(Date.now(), Date.parse(getFlightStart(editor.editedFlight)));
    return editor.saveEdits({ actualEnd: new Date(landingMs).toISOString() });
  }

  return (
    <FlightLogView
      editor={editor}
      onLand={recordLanding}
      onOpenPostflight={() =>
        navigation.navigate('ChecklistRun', { flightId: flight.id, phase: 'postflight' })
      }
      onDone={navigation.goBack}
    />
  );
}

export function FlightLogScreen({ route }: ScreenProps<'FlightLog'>): ReactNode {
  const { t } = useTranslation();
  const flight = useRecord('flight', route.params.flightId);
  return flight ? (
    <FlightLog flight={flight} />
  ) : (
    <MissingRecordScreen title={t('flights.log.title')} />
  );
}
