import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../../components/common';
import { Button } from '../../../components/ui';
import { ProfileFields } from '../components/ProfileFields';
import type { ProfileForm } from '../hooks/useProfileForm';

interface ProfileViewProps extends Pick<ProfileForm, 'control'> {
  onSubmit(): Promise<void>;
}

export function ProfileView({ control, onSubmit }: ProfileViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      background="surface"
      header={<Header title={t('auth.profile.title')} />}
      footer={<Button label={t('common.save')} onPress={onSubmit} />}
    >
      <ProfileFields control={control} />
    </Screen>
  );
}
