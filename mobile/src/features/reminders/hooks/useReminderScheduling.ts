import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useDevice } from '../../../device';
import type { ReminderNotification } from '../../../device';
import { showToast } from '../../../feedback';
import { i18n } from '../../../i18n';
import { useSessionManager } from '../../../session';
import { useProfile, useRecordStore } from '../../../store';
import { createNotification } from '../createNotification';
import { ReminderScheduler } from '../ReminderScheduler';
import { useNotificationPermission } from './useNotificationPermission';
import { usePlannedReminders } from './usePlannedReminders';

function reportFailure(): void {
  showToast(i18n.t('reminders.schedulingFailed'), 'error');
}

function usePlannedNotifications(): ReminderNotification[] {
  const { language } = useProfile();
  const reminders = usePlannedReminders();
  return useMemo(
    () => reminders.map(reminder => createNotification(reminder, language)),
    [reminders, language],
  );
}

/** Keeps local notifications in step with the account's records. Mount it once per session. */
export function useReminderScheduling(): void {
  const device = useDevice();
  const sessionManager = useSessionManager();
  const { userId } = useRecordStore();
  const [scheduler] = useState(() => new ReminderScheduler(device, userId));
  const { permission, refreshPermission } = useNotificationPermission();
  const notifications = usePlannedNotifications();

  const shouldRequestPermission = permission === 'undetermined' && notifications.length > 0;
  useEffect(() => {
    if (shouldRequestPermission)
      device.reminders.requestPermission().then(() => refreshPermission(), reportFailure);
  }, [device, shouldRequestPermission, refreshPermission]);

  useEffect(() => {
    if (permission === undefined) return undefined;
    const updateSchedule = (): void => {
      scheduler
        .setNotifications(permission === 'granted' ? notifications : [])
        .catch(reportFailure);
    };
    updateSchedule();
    // Returning to the app refills the slots that delivered notifications have freed.
    return focusManager.subscribe(isFocused => isFocused && updateSchedule());
  }, [scheduler, permission, notifications]);

  // Not done on unmount: Android also unmounts the app when it destroys the activity.
  useEffect(
    () =>
      sessionManager.state.subscribe(({ status }) => {
        if (status === 'signedOut') void scheduler.stop();
      }),
    [sessionManager, scheduler],
  );
}
