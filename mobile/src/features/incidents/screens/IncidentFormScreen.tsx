import { createPastDateSchema, getFlightDate, incidentSchema } from '@vencejo/core';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '../../../components/common';
import { useInitialRecord, useRecordEditor, useSchemaForm } from '../../../components/form';
import { useToday } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { IncidentFormView } from './IncidentFormScreen.view';

export function IncidentFormScreen({ route, navigation }: ScreenProps<'IncidentForm'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { incidentId, flightId } = route.params ?? {};
  const incident = useInitialRecord('incident', incidentId);
  const flight = useInitialRecord('flight', flightId);
  const schema = useMemo(
    () => incidentSchema.extend({ date: createPastDateSchema(today) }),
    [today],
  );
  const form = useSchemaForm(
    schema,
    incident ?? {
      type: undefined,
      severity: undefined,
      date: flight ? getFlightDate(flight) : today,
      description: '',
      flightIds: flight ? [flight.id] : [],
      attachments: [],
    },
  );
  const editor = useRecordEditor('incident', incident, form.formState.isDirty);
  const title = t(incidentId ? 'incidents.editTitle' : 'flights.actions.incident');
  if (incidentId && !incident) return <MissingRecordScreen title={title} />;

  return (
    <IncidentFormView
      title={title}
      control={form.control}
      onSubmit={form.handleSubmit(values => editor.saveRecord(values).then(navigation.goBack))}
    />
  );
}
