import { notifeeModule } from '../support/notifeeDouble';
import notifee, { EventType } from '@notifee/react-native';
import { Linking } from 'react-native';
import type { Links } from '../../src/device';
import { createLinks } from '../../src/device/native/links';
import { setPlatform } from '../support/platform';

const LINK = 'vencejo://drones/1';
const DETAIL = { notification: { data: { link: LINK } } };
const handlerRegistrations = {
  foreground: jest.spyOn(notifee, 'onForegroundEvent'),
  background: jest.spyOn(notifee, 'onBackgroundEvent'),
};
const listener = jest.fn();
let links: Links;

function emitEvent(appState: keyof typeof handlerRegistrations, type: EventType) {
  const [handleEvent] = handlerRegistrations[appState].mock.lastCall;
  return handleEvent({ type, detail: DETAIL });
}

beforeEach(() => {
  setPlatform('android');
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  notifeeModule.getInitialNotification.mockResolvedValue(null);
  links = createLinks();
});

test.each(['https://enaire.es', 'HTTP://enaire.es', 'mailto:a@example.com', 'tel:112'])(
  'opens %s',
  async url => {
    await links.openUrl(url);
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  },
);

test.each(['intent://scan', 'file:///data', 'javascript:void 0', 'vencejo://drones/1'])(
  'refuses %s',
  async url => {
    await expect(links.openUrl(url)).rejects.toThrow('Unsupported scheme');
    expect(Linking.openURL).not.toHaveBeenCalled();
  },
);

test('reports the link that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(LINK);
  expect(await links.getInitialUrl()).toBe(LINK);
});

test('delivers a link that is opened while the app runs', () => {
  links.subscribe(listener);
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;
  handleUrl({ url: LINK });
  expect(listener).toHaveBeenCalledWith(LINK);
});

test.each(['foreground', 'background'] as const)('delivers a press in the %s', async appState => {
  links.subscribe(listener);
  await emitEvent(appState, EventType.PRESS);
  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('ignores a notification that is only delivered', async () => {
  links.subscribe(listener);
  await emitEvent('foreground', EventType.DELIVERED);
  expect(listener).not.toHaveBeenCalled();
});

test('reports the notification that launched the app on Android', async () => {
  notifeeModule.getInitialNotification.mockResolvedValue(DETAIL);
  expect(await links.getInitialUrl()).toBe(LINK);
});

test('reports a press that precedes the first subscriber, once', async () => {
  setPlatform('ios');
  await emitEvent('foreground', EventType.PRESS);
  expect(await links.getInitialUrl()).toBe(LINK);
  expect(await links.getInitialUrl()).toBeNull();
});

test('stops delivering after unsubscribing', async () => {
  const unsubscribe = links.subscribe(listener);
  unsubscribe();
  await emitEvent('foreground', EventType.PRESS);
  expect(listener).not.toHaveBeenCalled();
});
