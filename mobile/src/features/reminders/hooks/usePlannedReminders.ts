import { planReminders } from '@vencejo/core';
import type { PlannedReminder } from '@vencejo/core';
import { useMemo } from 'react';
import { useToday } from '../../../hooks';
import { useProfile, useRecords, useRecordStore } from '../../../store';
import { useNotificationPermission } from './useNotificationPermission';

/** The reminders for the pilot's own records, earliest first. Empty while they are turned off. */
export function usePlannedReminders(): PlannedReminder[] {
  const store = useRecordStore();
  const { remindersEnabled } = useProfile();
  const credentials = useRecords('credential');
  const visibleActions = useRecords('maintenanceAction');
  const drones = useRecords('drone');
  const today = useToday();
  return useMemo(() => {
    if (!remindersEnabled) return [];
    const actions = visibleActions.filter(action => store.isOwnRecord(action.id));
    return planReminders({ credentials, actions, drones }, today);
  }, [store, remindersEnabled, credentials, visibleActions, drones, today]);
}

/** The date of each record's next reminder, keyed by record id. Empty if none can be delivered. */
export function useNextReminderDates(): ReadonlyMap<string, string> {
  const reminders = usePlannedReminders();
  const { permission } = useNotificationPermission();
  const dates = new Map<string, string>();
  if (permission !== 'granted') return dates;
  for (const { recordId, fireDate } of reminders) {
    if (!dates.has(recordId)) dates.set(recordId, fireDate);
  }
  return dates;
}
