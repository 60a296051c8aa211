import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { i18n } from '../../../i18n';
import { useActiveAccount, useSessionManager } from '../../../session';
import { useProfileForm } from '../hooks/useProfileForm';
import { ProfileSetupView } from './ProfileSetupScreen.view';

export function ProfileSetupScreen(): ReactNode {
  const sessionManager = useSessionManager();
  const account = useActiveAccount();
  const { form, submitForm } = useProfileForm();
  const language = useWatch({ control: form.control, name: 'language' });
  useEffect(() => void i18n.changeLanguage(language), [language]);
  return (
    <ProfileSetupView
      control={form.control}
      onSubmit={submitForm}
      onSignOut={() => sessionManager.signOut(account, { discardLocalWork: false })}
    />
  );
}
