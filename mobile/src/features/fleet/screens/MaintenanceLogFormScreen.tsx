import { maintenanceLogSchema } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInitialRecord, useRecordEditor, useSchemaForm } from '../../../components/form';
import { useToday } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useDroneFlownMinutes } from '../hooks/useDroneFlownMinutes';
import { MaintenanceLogFormView } from './MaintenanceLogFormScreen.view';

export function MaintenanceLogFormScreen({
  route,
  navigation,
}: ScreenProps<'MaintenanceLogForm'>): ReactNode {
  const { t } = useTranslation();
  const { droneId, logId } = route.params;
  const today = useToday();
  const flownHours = (useDroneFlownMinutes().get(droneId) ?? 0) / 60;
  const log = useInitialRecord('maintenanceLog', logId);
  const form = useSchemaForm(
    maintenanceLogSchema,
    log ?? {
      droneId,
      date: today,
      kind: 'inspection',
      notes: '',
      flightHoursAt: Number(flownHours.toFixed(2)),
    },
  );
  const editor = useRecordEditor('maintenanceLog', log, form.formState.isDirty);

  return (
    <MaintenanceLogFormView
      control={form.control}
      isEditing={log !== undefined}
      onSubmit={form.handleSubmit(values => editor.saveRecord(values).then(navigation.goBack))}
      onDelete={() =>
        editor.deleteRecord({
          title: t('fleet.logs.deleteTitle'),
          message: t('fleet.logs.deleteMessage'),
        })
      }
    />
  );
}
