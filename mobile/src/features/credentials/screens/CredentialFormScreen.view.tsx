import { CREDENTIAL_TYPES } from '@vencejo/core';
import type { credentialSchema } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormChipGroup,
  FormDateField,
  FormTextField,
  RecordFormScreen,
} from '../../../components/form';
import type { RecordFormActions, SchemaForm } from '../../../components/form';
import { AttachmentsField } from '../../attachments';
import { RecordSyncNotice } from '../../sync';

interface CredentialFormViewProps extends RecordFormActions {
  control: SchemaForm<typeof credentialSchema>['control'];
  credentialId: string | undefined;
}

export function CredentialFormView({
  control,
  credentialId,
  ...actions
}: CredentialFormViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordFormScreen
      {...actions}
      title={t(actions.isEditing ? 'credentials.editTitle' : 'credentials.add')}
      deleteLabel={t('credentials.delete')}
    >
      {credentialId !== undefined && <RecordSyncNotice recordId={credentialId} />}
      <FormChipGroup
        control={control}
        name="type"
        label={t('credentials.type')}
        options={CREDENTIAL_TYPES.map(value => ({ value, label: t(`credentials.types.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="number"
        label={t('credentials.number')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField control={control} name="issuer" label={t('credentials.issuer')} />
      <FormDateField control={control} name="issuedOn" label={t('credentials.issuedOn')} />
      <FormDateField
        nullable
        control={control}
        name="expiresOn"
        label={t('credentials.expiresOn')}
        hint={t('credentials.expiresOnHint')}
      />
      <AttachmentsField control={control} name="attachments" />
    </RecordFormScreen>
  );
}
