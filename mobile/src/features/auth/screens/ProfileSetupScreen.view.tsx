import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo, Screen, TabHeader } from '../../../components/common';
import { Button, Stack, Text } from '../../../components/ui';
import { ProfileFields } from '../components/ProfileFields';
import type { ProfileForm } from '../hooks/useProfileForm';

interface ProfileSetupViewProps extends Pick<ProfileForm, 'control'> {
  onSubmit(): Promise<void>;
  onSignOut(): Promise<void>;
}

export function ProfileSetupView({
  control,
  onSubmit,
  onSignOut,
}: ProfileSetupViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      background="surface"
      header={<TabHeader title={<Logo />} />}
      footer={<Button label={t('common.continue')} onPress={onSubmit} />}
    >
      <Stack gap="xs">
        <Text variant="display" role="heading">
          {t('auth.profile.setupTitle')}
        </Text>
        <Text color="textSecondary">{t('auth.profile.setupHint')}</Text>
      </Stack>
      <ProfileFields control={control} />
      <Button compact variant="text" label={t('auth.profile.otherAccount')} onPress={onSignOut} />
    </Screen>
  );
}
