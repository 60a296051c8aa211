import { useState } from 'react';
import type { ReactNode } from 'react';
import { useDevice } from '../../../device';
import type { ScreenProps } from '../../../navigation/types';
import { useProfile, useSaveProfile } from '../../../store';
import { useNotificationPermission } from '../../reminders';
import { DeleteAccountSheet } from '../components/DeleteAccountSheet';
import { UnsentWorkSheet } from '../components/UnsentWorkSheet';
import { useSignOut } from '../hooks/useSignOut';
import { SettingsView } from './SettingsScreen.view';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { reminders } = useDevice();
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const { permission, refreshPermission } = useNotificationPermission();
  const { startSignOut, unsentWorkChoice } = useSignOut();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);

  return (
    <>
      <SettingsView
        profile={profile}
        needsPermission={profile.remindersEnabled && permission === 'undetermined'}
        onChange={saveProfile}
        onRequestPermission={() => reminders.requestPermission().then(() => refreshPermission())}
        onOpen={route => navigation.navigate(route)}
        onSignOut={startSignOut}
        onDeleteAccount={() => setIsDeletionOpen(true)}
      />
      {unsentWorkChoice && <UnsentWorkSheet {...unsentWorkChoice} />}
      {isDeletionOpen && <DeleteAccountSheet onClose={() => setIsDeletionOpen(false)} />}
    </>
  );
}
