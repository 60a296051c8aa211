import { credentialSchema } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '../../../components/common';
import { useInitialRecord, useRecordEditor, useSchemaForm } from '../../../components/form';
import type { ScreenProps } from '../../../navigation/types';
import { CredentialFormView } from './CredentialFormScreen.view';

export function CredentialFormScreen({
  route,
  navigation,
}: ScreenProps<'CredentialForm'>): ReactNode {
  const { t } = useTranslation();
  const credentialId = route.params?.credentialId;
  const credential = useInitialRecord('credential', credentialId);
  const form = useSchemaForm(
    credentialSchema,
    credential ?? {
      type: 'A1/A3',
      number: '',
      issuer: 'AESA',
      issuedOn: undefined,
      expiresOn: null,
      attachments: [],
    },
  );
  const editor = useRecordEditor('credential', credential, form.formState.isDirty);
  if (credentialId && !credential)
    return <MissingRecordScreen title={t('credentials.editTitle')} />;

  return (
    <CredentialFormView
      control={form.control}
      credentialId={credentialId}
      isEditing={credential !== undefined}
      onSubmit={form.handleSubmit(values => editor.saveRecord(values).then(navigation.goBack))}
      onDelete={() =>
        editor.deleteRecord({
          title: t('credentials.deleteTitle'),
          message: t('credentials.deleteMessage'),
        })
      }
    />
  );
}
