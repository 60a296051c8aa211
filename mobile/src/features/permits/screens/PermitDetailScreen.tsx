import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '../../../components/common';
import { useInitialRecord, useRecordEditor } from '../../../components/form';
import type { ScreenProps } from '../../../navigation/types';
import { useRecord } from '../../../store';
import { toFilingFields, useFilingForm } from '../hooks/useFilingForm';
import { useFlightPermits } from '../hooks/useFlightPermits';
import { PermitDetailView } from './PermitDetailScreen.view';

export function PermitDetailScreen({ route, navigation }: ScreenProps<'PermitDetail'>): ReactNode {
  const { t } = useTranslation();
  const permit = useInitialRecord('permitApplication', route.params.permitId);
  const flight = useRecord('flight', permit?.flightId);
  const { finding } = useFlightPermits(flight);
  const form = useFilingForm(permit);
  const editor = useRecordEditor('permitApplication', permit, form.formState.isDirty);
  if (!permit || !flight) return <MissingRecordScreen title={t('permits.noticeTitle')} />;

  return (
    <PermitDetailView
      isEditing
      flight={flight}
      permitId={permit.id}
      control={form.control}
      needsNewNotice={finding?.code === 'noticeOutdated' || finding?.code === 'noticeRefused'}
      onPrepareNewNotice={() => navigation.replace('PermitWizard', { flightId: flight.id })}
      onSubmit={form.handleSubmit(values =>
        editor
          .saveRecord({ ...permit, ...toFilingFields(values, permit.submittedAt) })
          .then(navigation.goBack),
      )}
      onDelete={() =>
        editor.deleteRecord({
          title: t('permits.deleteTitle'),
          message: t('permits.deleteMessage'),
        })
      }
    />
  );
}
