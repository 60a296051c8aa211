import { MAINTENANCE_KINDS } from '@vencejo/core';
import type { maintenanceLogSchema } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormChipGroup,
  FormDateField,
  FormNumberField,
  FormTextField,
  RecordFormScreen,
} from '../../../components/form';
import type { RecordFormActions, SchemaForm } from '../../../components/form';

interface MaintenanceLogFormViewProps extends RecordFormActions {
  control: SchemaForm<typeof maintenanceLogSchema>['control'];
}

export function MaintenanceLogFormView({
  control,
  ...actions
}: MaintenanceLogFormViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordFormScreen
      {...actions}
      title={t(actions.isEditing ? 'fleet.logs.editTitle' : 'fleet.logs.add')}
      deleteLabel={t('fleet.logs.delete')}
    >
      <FormChipGroup
        control={control}
        name="kind"
        label={t('fleet.logs.kind')}
        options={MAINTENANCE_KINDS.map(value => ({ value, label: t(`fleet.logs.kinds.${value}`) }))}
      />
      <FormDateField control={control} name="date" label={t('fleet.logs.date')} />
      <FormNumberField
        kind="decimal"
        control={control}
        name="flightHoursAt"
        label={t('fleet.logs.flightHoursAt')}
      />
      <FormTextField multiline control={control} name="notes" label={t('fleet.logs.notes')} />
    </RecordFormScreen>
  );
}
