import { NativeModules } from 'react-native';
import { setPlatform } from './platform';

/** Notifee's native module. Import this before Notifee, whose JavaScript validators then run. */
export const notifeeModule = {
  ANDROID_API_LEVEL: 36,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotifications: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(),
  createChannel: jest.fn().mockResolvedValue(undefined),
  createTriggerNotification: jest.fn().mockResolvedValue(undefined),
  displayNotification: jest.fn().mockResolvedValue(undefined),
  getInitialNotification: jest.fn().mockResolvedValue(null),
  getNotificationSettings: jest.fn(),
  isChannelBlocked: jest.fn().mockResolvedValue(false),
};

NativeModules.NotifeeApiModule = {
  ...notifeeModule,
  requestPermission: notifeeModule.getNotificationSettings,
};

// Notifee reads the platform once, on import. Its Android validation is the stricter one.
setPlatform('android');
