import type {
  NotificationPermission,
  ReminderNotification,
  Reminders,
} from '../../../mobile/src/device';
import { getDeviceState, updateDeviceState } from '../deviceState';

async function getPermission(): Promise<NotificationPermission> {
  const { isNotificationDenied, hasAskedForNotifications } = getDeviceState();
  if (isNotificationDenied) return 'denied';
  return hasAskedForNotifications ? 'granted' : 'undetermined';
}

/** A notification whose time has passed counts as displayed. */
function isPending(notification: ReminderNotification): boolean {
  return notification.fireAtMs > Date.now();
}

function listWithoutPending(ids: string[]): ReminderNotification[] {
  return getDeviceState().notifications.filter(
    notification => !(isPending(notification) && ids.includes(notification.id)),
  );
}

export const reminders: Reminders = {
  getPermission,
  requestPermission() {
    updateDeviceState({ hasAskedForNotifications: true });
    return getPermission();
  },
  getPendingIds: async () =>
    getDeviceState()
      .notifications.filter(isPending)
      .map(notification => notification.id),
  scheduleNotification: async notification =>
    updateDeviceState({ notifications: [...listWithoutPending([notification.id]), notification] }),
  cancelNotifications: async ids => updateDeviceState({ notifications: listWithoutPending(ids) }),
  cancelAllNotifications: async () => updateDeviceState({ notifications: [] }),
};
