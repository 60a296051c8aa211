import { INVITE_LIFETIME_DAYS, inviteRequestSchema, PLAN_LIMIT_CODE } from '@vencejo/core';
import type { InviteRequest } from '@vencejo/core';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api/errors';
import { sendInvite } from '../../../api/team';
import { FormTextField, useSchemaForm } from '../../../components/form';
import { Banner } from '../../../components/ui';
import { showToast } from '../../../feedback';
import { describeError, i18n } from '../../../i18n';
import { useTeamRequest } from '../hooks/useTeamRequest';
import { FormSheet } from './FormSheet';

function describeRefusal(error: unknown): string {
  if (!hasErrorCode(error, PLAN_LIMIT_CODE)) return describeError(error);
  return i18n.t(error.details.max === 0 ? 'team.lapsed.title' : 'team.invites.noSeats');
}

export function InviteSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const runRequest = useTeamRequest();
  const { control, formState, handleSubmit } = useSchemaForm(inviteRequestSchema, { email: '' });
  const [refusal, setRefusal] = useState<string | null>(null);

  async function submitInvite({ email }: InviteRequest): Promise<void> {
    setRefusal(null);
    try {
      await runRequest(api => sendInvite(api, email).then(onClose));
      showToast(t('team.invites.sent'));
    } catch (error) {
      setRefusal(describeRefusal(error));
    }
  }

  return (
    <FormSheet
      title={t('team.invites.add')}
      submitLabel={t('team.invites.send')}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(submitInvite)}
      onClose={onClose}
      renderFields={submitForm => (
        <>
          {refusal && <Banner tone="danger" message={refusal} />}
          <FormTextField
            autoFocus
            control={control}
            name="email"
            label={t('team.invites.email')}
            hint={t('team.invites.hint', { days: INVITE_LIFETIME_DAYS })}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={submitForm}
          />
        </>
      )}
    />
  );
}
