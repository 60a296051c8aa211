import { teamRenameSchema } from '@vencejo/core';
import type { TeamRename } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { renameTeam } from '../../../api/team';
import { FormTextField, useSchemaForm } from '../../../components/form';
import { useTeamRequest } from '../hooks/useTeamRequest';
import { FormSheet } from './FormSheet';

export function RenameSheet({
  currentName,
  onClose,
}: {
  currentName: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const runRequest = useTeamRequest();
  const { control, formState, handleSubmit } = useSchemaForm(teamRenameSchema, {
    name: currentName,
  });

  async function saveName({ name }: TeamRename): Promise<void> {
    await runRequest(api => renameTeam(api, name));
    onClose();
  }

  return (
    <FormSheet
      title={t('team.rename.title')}
      submitLabel={t('common.save')}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(saveName)}
      onClose={onClose}
      renderFields={submitForm => (
        <FormTextField
          autoFocus
          control={control}
          name="name"
          label={t('team.rename.name')}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      )}
    />
  );
}
