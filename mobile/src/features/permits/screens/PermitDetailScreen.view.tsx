import { FILED_PERMIT_STATUSES } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChipGroup, RecordFormScreen } from '../../../components/form';
import type { RecordFormActions } from '../../../components/form';
import { Button } from '../../../components/ui';
import { RecordSyncNotice } from '../../sync';
import { FilingFields } from '../components/FilingFields';
import { NoticeCard } from '../components/NoticeCard';
import type { FilingForm } from '../hooks/useFilingForm';

interface PermitDetailViewProps extends RecordFormActions, Pick<FilingForm, 'control'> {
  flight: Flight;
  permitId: string;
  needsNewNotice: boolean;
  onPrepareNewNotice(): void;
}

export function PermitDetailView({
  flight,
  permitId,
  control,
  needsNewNotice,
  onPrepareNewNotice,
  ...actions
}: PermitDetailViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordFormScreen
      {...actions}
      title={t('permits.noticeTitle')}
      deleteLabel={t('permits.delete')}
    >
      <RecordSyncNotice recordId={permitId} />
      <NoticeCard flight={flight} />
      {needsNewNotice && (
        <Button compact variant="tinted" label={t('permits.add')} onPress={onPrepareNewNotice} />
      )}
      <FormChipGroup
        control={control}
        name="status"
        label={t('logbook.filters.status')}
        hint={t('permits.statusHint')}
        options={FILED_PERMIT_STATUSES.map(value => ({
          value,
          label: t(`permits.statuses.${value}`),
        }))}
      />
      <FilingFields control={control} />
    </RecordFormScreen>
  );
}
