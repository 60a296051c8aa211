import { appMessageSchema, parseMessage } from '../shared/messages';
import type { AppMessage, PageMessage } from '../shared/messages';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function postToApp(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function subscribeToApp(onMessage: (message: AppMessage) => void): void {
  function handleEvent(event: Event): void {
    event.stopPropagation();
    const message = parseMessage(appMessageSchema, (event as MessageEvent<unknown>).data);
    if (message) onMessage(message);
  }
  // react-native-webview dispatches on `document` on Android and on `window` on iOS.
  document.addEventListener('message', handleEvent);
  window.addEventListener('message', handleEvent);
}
