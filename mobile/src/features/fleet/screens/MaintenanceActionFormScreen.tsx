import { maintenanceActionSchema } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInitialRecord, useRecordEditor, useSchemaForm } from '../../../components/form';
import type { ScreenProps } from '../../../navigation/types';
import { useDroneFlownMinutes } from '../hooks/useDroneFlownMinutes';
import { MaintenanceActionFormView } from './MaintenanceActionFormScreen.view';

export function MaintenanceActionFormScreen({
  route,
  navigation,
}: ScreenProps<'MaintenanceActionForm'>): ReactNode {
  const { t } = useTranslation();
  const { droneId, actionId } = route.params;
  const flownMinutes = useDroneFlownMinutes().get(droneId) ?? 0;
  const action = useInitialRecord('maintenanceAction', actionId);
  const form = useSchemaForm(
    maintenanceActionSchema,
    action ?? { droneId, title: '', dueDate: null, dueFlightHours: null },
  );
  const editor = useRecordEditor('maintenanceAction', action, form.formState.isDirty);

  return (
    <MaintenanceActionFormView
      control={form.control}
      flownMinutes={flownMinutes}
      isEditing={action !== undefined}
      onSubmit={form.handleSubmit(values => editor.saveRecord(values).then(navigation.goBack))}
      onDelete={() =>
        editor.deleteRecord({
          title: t('fleet.actions.deleteTitle'),
          message: t('fleet.actions.deleteMessage'),
        })
      }
    />
  );
}
