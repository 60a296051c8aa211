import notifee, { EventType } from '@notifee/react-native';
import type { Event, Notification } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { Links } from '../types';

/** URLs come from zone data too, which must not launch `intent:` or `file:` targets. */
const EXTERNAL_URL_PATTERN = /^(https?|mailto|tel):/i;

function getNotificationLink(notification: Notification | undefined): string | null {
  const link = notification?.data?.link;
  return typeof link === 'string' ? link : null;
}

/** iOS reports the press that launched the app as an event, so it would arrive twice. */
async function getLaunchNotificationLink(): Promise<string | null> {
  if (Platform.OS === 'ios') return null;
  return getNotificationLink((await notifee.getInitialNotification())?.notification);
}

/** Call once per process: it registers Notifee's only background handler. */
export function createLinks(): Links {
  const listeners = new Set<(url: string) => void>();
  /** A press that arrived before the UI subscribed. */
  let pendingLink: string | null = null;

  function handleNotificationEvent({ type, detail }: Event): void {
    const link = getNotificationLink(detail.notification);
    if (type !== EventType.PRESS || !link) return;
    if (listeners.size === 0) pendingLink = link;
    listeners.forEach(listener => listener(link));
  }
  notifee.onForegroundEvent(handleNotificationEvent);
  notifee.onBackgroundEvent(async event => handleNotificationEvent(event));

  return {
    async openUrl(url) {
      if (!EXTERNAL_URL_PATTERN.test(url)) throw new Error(`Unsupported scheme in URL ${url}`);
      await Linking.openURL(url);
    },
    openSystemSettings: () => Linking.openSettings(),
    async getInitialUrl() {
      const url =
        (await Linking.getInitialURL()) ?? (await getLaunchNotificationLink()) ?? pendingLink;
      pendingLink = null;
      return url;
    },
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      listeners.add(listener);
      return () => {
        subscription.remove();
        listeners.delete(listener);
      };
    },
  };
}
