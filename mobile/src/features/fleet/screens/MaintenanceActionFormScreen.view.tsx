import type { maintenanceActionSchema } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormDateField,
  FormNumberField,
  FormTextField,
  RecordFormScreen,
} from '../../../components/form';
import type { RecordFormActions, SchemaForm } from '../../../components/form';
import { useFormatter } from '../../../i18n';

interface MaintenanceActionFormViewProps extends RecordFormActions {
  control: SchemaForm<typeof maintenanceActionSchema>['control'];
  flownMinutes: number;
}

export function MaintenanceActionFormView({
  control,
  flownMinutes,
  ...actions
}: MaintenanceActionFormViewProps): ReactNode {
  const { t } = useTranslation();
  const duration = useFormatter().formatDuration(flownMinutes);
  return (
    <RecordFormScreen
      {...actions}
      title={t(actions.isEditing ? 'fleet.actions.editTitle' : 'fleet.actions.add')}
      deleteLabel={t('fleet.actions.delete')}
    >
      <FormTextField control={control} name="title" label={t('fleet.actions.name')} />
      <FormDateField
        nullable
        control={control}
        name="dueDate"
        label={t('fleet.actions.dueDate')}
        hint={t('fleet.actions.dueDateHint')}
      />
      <FormNumberField
        kind="decimal"
        control={control}
        name="dueFlightHours"
        label={t('fleet.actions.dueFlightHours')}
        hint={t('fleet.actions.dueFlightHoursHint', { duration })}
      />
    </RecordFormScreen>
  );
}
