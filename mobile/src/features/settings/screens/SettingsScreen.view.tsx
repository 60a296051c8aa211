import Bell from 'lucide-react-native/icons/bell';
import Database from 'lucide-react-native/icons/database';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../../components/common';
import {
  Banner,
  Button,
  ListCard,
  ListRow,
  Section,
  Stack,
  SwitchRow,
} from '../../../components/ui';
import { NotificationsDeniedBanner } from '../../reminders';
import { PreferencesCard } from '../components/PreferencesCard';
import type { PreferencesProps } from '../components/PreferencesCard';

interface SettingsViewProps extends PreferencesProps {
  /** Reminders are enabled, but the system has not yet asked whether to allow notifications. */
  needsPermission: boolean;
  onRequestPermission(): Promise<unknown>;
  onOpen(route: 'Profile' | 'DataCredits'): void;
  onSignOut(): Promise<void>;
  onDeleteAccount(): void;
}

export function SettingsView({
  profile,
  needsPermission,
  onChange,
  onRequestPermission,
  onOpen,
  onSignOut,
  onDeleteAccount,
}: SettingsViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.more.Settings')} />}>
      <ListCard>
        <ListRow
          icon={UserRound}
          title={t('auth.profile.title')}
          subtitle={t('settings.profileHint')}
          onPress={() => onOpen('Profile')}
        />
      </ListCard>
      <Section title={t('settings.languageAndUnits')}>
        <PreferencesCard profile={profile} onChange={onChange} />
      </Section>
      <Section title={t('settings.notifications.title')}>
        <ListCard>
          <SwitchRow
            icon={Bell}
            title={t('settings.notifications.reminders')}
            subtitle={t('settings.notifications.remindersHint')}
            value={profile.remindersEnabled}
            onChange={remindersEnabled => onChange({ remindersEnabled })}
          />
        </ListCard>
        <NotificationsDeniedBanner />
        {needsPermission && (
          <Banner
            message={t('settings.notifications.needsPermission')}
            action={{ label: t('settings.notifications.allow'), onPress: onRequestPermission }}
          />
        )}
      </Section>
      <ListCard>
        <ListRow
          icon={Database}
          title={t('settings.credits.title')}
          onPress={() => onOpen('DataCredits')}
        />
      </ListCard>
      <Stack gap="sm">
        <Button
          variant="secondary"
          icon={LogOut}
          label={t('settings.signOut.action')}
          onPress={onSignOut}
        />
        <Button
          variant="dangerText"
          label={t('settings.deletion.title')}
          onPress={onDeleteAccount}
        />
      </Stack>
    </Screen>
  );
}
