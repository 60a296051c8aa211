import notifee, { AuthorizationStatus, TriggerType } from '@notifee/react-native';
import type { Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import { colors } from '../../theme/tokens';
import type {
  KeyValueStorage,
  NotificationPermission,
  ReminderNotification,
  Reminders,
} from '../types';

const CHANNEL_ID = 'reminders';
const PERMISSION_REQUESTED_KEY = 'device/notificationPermissionRequested';
const FIRST_API_LEVEL_WITH_PROMPT = 33;
/** Notifee throws if a trigger's time has passed by the moment it is validated. */
const MIN_TRIGGER_DELAY_MS = 2_000;

async function scheduleNotification(reminder: ReminderNotification): Promise<void> {
  const { id, title, body, link, channelName, fireAtMs } = reminder;
  await notifee.createChannel({ id: CHANNEL_ID, name: channelName, sound: 'default' });
  const notification: Notification = {
    id,
    title,
    body,
    data: { link },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: colors.accent,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
  if (fireAtMs - Date.now() >= MIN_TRIGGER_DELAY_MS) {
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAtMs,
    });
  } else {
    await notifee.cancelTriggerNotification(id);
    await notifee.displayNotification(notification);
  }
}

export function createReminders(storage: KeyValueStorage): Reminders {
  /** Android reports "denied" before the first prompt too, so the request is recorded here. */
  async function isAndroidPromptAvailable(): Promise<boolean> {
    if (Platform.OS !== 'android' || Platform.Version < FIRST_API_LEVEL_WITH_PROMPT) return false;
    return (await storage.getItem(PERMISSION_REQUESTED_KEY)) === null;
  }

  async function getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (authorizationStatus === AuthorizationStatus.DENIED)
      return (await isAndroidPromptAvailable()) ? 'undetermined' : 'denied';
    return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
  }

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },
    getPendingIds: () => notifee.getTriggerNotificationIds(),
    scheduleNotification,
    async cancelNotifications(ids) {
      await Promise.all(ids.map(id => notifee.cancelTriggerNotification(id)));
    },
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
  };
}
