import { focusManager } from '@tanstack/react-query';
import { planReminders } from '@vencejo/core';
import { useEffect, useMemo, useState } from 'react';
import { useDevice } from '../../../device';
import type { ReminderNotification } from '../../../device';
import { showToast } from '../../../feedback';
import { useToday } from '../../../hooks';
import { i18n } from '../../../i18n';
import { useSessionManager } from '../../../session';
import { useProfile, useRecords, useRecordStore } from '../../../store';
import { createNotification } from '../createNotification';
import { ReminderScheduler } from '../ReminderScheduler';
import { useNotificationPermission } from './useNotificationPermission';

function reportFailure(): void {
  showToast(i18n.t('reminders.schedulingFailed'), 'error');
}

function usePlannedNotifications(): ReminderNotification[] {
  const store = useRecordStore();
  const { language, remindersEnabled } = useProfile();
  const credentials = useRecords('credential');
  const visibleActions = useRecords('maintenanceAction');
  const drones = useRecords('drone');
  const today = useToday();
  return useMemo(() => {
    if (!remindersEnabled) return [];
    const actions = visibleActions.filter(action => store.isOwnRecord(action.id));
    return planReminders({ credentials, actions, drones }, today).map(reminder =>
      createNotification(reminder, language),
    );
  }, [store, remindersEnabled, language, credentials, visibleActions, drones, today]);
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
