import { INCIDENT_SEVERITIES, INCIDENT_TYPES, mayRequireOccurrenceReport } from '@vencejo/core';
import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Header, Screen } from '../../../components/common';
import { FormChipGroup, FormDateField, FormTextField } from '../../../components/form';
import { Button } from '../../../components/ui';
import { AttachmentsField } from '../../attachments';
import { LinkedFlightsField } from '../components/LinkedFlightsField';
import type { IncidentControl } from '../components/LinkedFlightsField';
import { OccurrenceNotice } from '../components/OccurrenceNotice';

interface IncidentFormViewProps {
  title: string;
  control: IncidentControl;
  onSubmit(): Promise<void>;
}

export function IncidentFormView({ title, control, onSubmit }: IncidentFormViewProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [type, severity] = useWatch({ control, name: ['type', 'severity'] });
  const { errors, submitCount } = useFormState({ control });
  // These fields cannot take the focus, which is what scrolls a text field's error into view.
  const hasErrorAtTop = Boolean(errors.type ?? errors.severity ?? errors.date);
  useEffect(() => {
    if (hasErrorAtTop) scrollRef.current?.scrollTo({ y: 0 });
  }, [hasErrorAtTop, submitCount]);

  return (
    <Screen
      background="surface"
      scrollRef={scrollRef}
      header={<Header title={title} />}
      footer={<Button label={t('common.save')} onPress={onSubmit} />}
    >
      <FormDateField control={control} name="date" label={t('incidents.fields.date')} />
      <FormChipGroup
        control={control}
        name="type"
        label={t('incidents.fields.type')}
        options={INCIDENT_TYPES.map(value => ({ value, label: t(`incidents.types.${value}`) }))}
      />
      <FormChipGroup
        control={control}
        name="severity"
        label={t('incidents.fields.severity')}
        options={INCIDENT_SEVERITIES.map(value => ({
          value,
          label: t(`incidents.severities.${value}`),
        }))}
      />
      {mayRequireOccurrenceReport({ type, severity }) && <OccurrenceNotice />}
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('incidents.fields.description')}
        hint={t('incidents.descriptionHint')}
      />
      <LinkedFlightsField control={control} />
      <AttachmentsField control={control} name="attachments" label={t('incidents.fields.photos')} />
    </Screen>
  );
}
