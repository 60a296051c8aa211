import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useDevice } from '../../../device';
import { useProfile } from '../../../store';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Renders nothing unless reminders are enabled and the system denies notifications. */
export function NotificationsDeniedBanner(): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { remindersEnabled } = useProfile();
  const { permission, refreshPermission } = useNotificationPermission();
  if (!remindersEnabled || permission !== 'denied') return null;

  async function openSettings(): Promise<void> {
    await links.openSystemSettings();
    await refreshPermission();
  }

  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('reminders.denied.title')}
      message={t('reminders.denied.message')}
      action={{ label: t('reminders.denied.action'), onPress: openSettings }}
    />
  );
}
