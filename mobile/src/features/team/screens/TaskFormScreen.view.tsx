import { getMemberName } from '@vencejo/core';
import type { Flight, taskRequestSchema, TeamMember } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../../components/common';
import { FormDateField, FormSelectField, FormTextField } from '../../../components/form';
import type { SchemaForm } from '../../../components/form';
import { Button } from '../../../components/ui';
import { describeSiteTime, useFormatter } from '../../../i18n';

interface TaskFormViewProps {
  control: SchemaForm<typeof taskRequestSchema>['control'];
  members: TeamMember[];
  flights: Flight[];
  onSubmit(): Promise<void>;
}

export function TaskFormView({
  control,
  members,
  flights,
  onSubmit,
}: TaskFormViewProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const flightOptions = flights.map(flight => ({
    value: flight.id,
    label: flight.title,
    description: `${describeSiteTime(flight, formatter)} · ${flight.pilotName}`,
  }));
  return (
    <Screen
      background="surface"
      header={<Header title={t('team.tasks.add')} />}
      footer={<Button label={t('team.tasks.submit')} onPress={onSubmit} />}
    >
      <FormTextField control={control} name="title" label={t('team.tasks.title')} />
      <FormSelectField
        control={control}
        name="assigneeId"
        label={t('team.tasks.assignee')}
        options={members.map(member => ({ value: member.id, label: getMemberName(member) }))}
      />
      <FormDateField nullable control={control} name="dueDate" label={t('team.tasks.dueDate')} />
      {flights.length > 0 && (
        <FormSelectField
          control={control}
          name="flightId"
          label={t('team.tasks.flight')}
          options={[{ value: null, label: t('common.none') }, ...flightOptions]}
        />
      )}
    </Screen>
  );
}
