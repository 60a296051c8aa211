import type { Links } from '../../../mobile/src/device';
import { LINK_CHANNEL } from '../../protocol';
import { updateDeviceState } from '../deviceState';

export const links: Links = {
  async openUrl(url) {
    updateDeviceState({ lastOpenedUrl: url });
    // Automated browsers must stay on loopback.
    if (!navigator.webdriver) window.open(url, '_blank', 'noopener');
  },
  /** Simulates a user who grants every permission in the system settings. */
  async openSystemSettings() {
    updateDeviceState({
      isLocationDenied: false,
      isCameraDenied: false,
      isNotificationDenied: false,
    });
  },
  async getInitialUrl() {
    const pageUrl = new URL(location.href);
    const link = pageUrl.searchParams.get('link');
    // A reload is a plain launch.
    pageUrl.searchParams.delete('link');
    history.replaceState(null, '', pageUrl);
    return link;
  },
  subscribe(listener) {
    const channel = new BroadcastChannel(LINK_CHANNEL);
    channel.onmessage = (event: MessageEvent<string>) => listener(event.data);
    return () => channel.close();
  },
};
