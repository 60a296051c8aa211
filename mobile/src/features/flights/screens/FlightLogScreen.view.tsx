import { getFlightStart, getSiteTimeZone } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../../components/common';
import {
  Button,
  DateTimeField,
  DoubleTapGuard,
  NumberField,
  TextField,
} from '../../../components/ui';
import { FlightIncidents } from '../components/FlightIncidents';
import { FlightTimer } from '../components/FlightTimer';
import type { FlightEditor } from '../hooks/useFlightEditor';

interface FlightLogViewProps {
  editor: FlightEditor;
  onLand(): Promise<void>;
  onOpenPostflight(): void;
  onDone(): void;
}

function NextStepButton({
  editor: { editedFlight, hasErrors },
  onLand,
  onOpenPostflight,
  onDone,
}: FlightLogViewProps): ReactNode {
  const { t } = useTranslation();
  if (editedFlight.status !== 'in_progress')
    return <Button label={t('common.done')} onPress={onDone} />;
  if (!editedFlight.actualEnd) return <Button label={t('flights.log.land')} onPress={onLand} />;
  return (
    <Button
      label={t('checklists.phases.postflight')}
      disabled={hasErrors}
      onPress={onOpenPostflight}
    />
  );
}

export function FlightLogView(props: FlightLogViewProps): ReactNode {
  const { t } = useTranslation();
  const { values, editedFlight, errors, setFields } = props.editor;
  const timeZone = getSiteTimeZone(values.geometry);
  const isFlying = values.status === 'in_progress' && !values.actualEnd;
  const title = t(isFlying ? 'flights.log.inProgress' : 'flights.log.title');
  return (
    <Screen
      background="surface"
      header={<Header title={title} />}
      footer={
        <>
          <NextStepButton {...props} />
          <DoubleTapGuard key={values.actualEnd} />
        </>
      }
    >
      <FlightTimer flight={editedFlight} />
      <DateTimeField
        dateLabel={t('flights.fields.takeOffDate')}
        timeLabel={t('flights.fields.takeOff')}
        value={getFlightStart(values)}
        timeZone={timeZone}
        onChange={actualStart => setFields({ actualStart })}
      />
      {values.actualEnd && (
        <DateTimeField
          dateLabel={t('flights.fields.landingDate')}
          timeLabel={t('flights.fields.landing')}
          value={values.actualEnd}
          timeZone={timeZone}
          error={errors.actualEnd}
          onChange={actualEnd => setFields({ actualEnd })}
        />
      )}
      <NumberField
        label={t('flights.fields.batteries')}
        value={values.batteries}
        error={errors.batteries}
        onChange={batteries => setFields({ batteries })}
      />
      <TextField
        multiline
        label={t('flights.fields.notes')}
        value={values.notes}
        error={errors.notes}
        onChangeText={notes => setFields({ notes })}
      />
      <FlightIncidents flightId={values.id} />
    </Screen>
  );
}
