import { fireEvent, render, screen } from '@testing-library/react-native';
import { userSchema } from '@vencejo/core';
import axios, { AxiosError } from 'axios';
import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { buildDroneFields } from '../../../core/test/support/records';
import { App } from '../../App';
import type { Device } from '../../src/device';
import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import { SessionManager } from '../../src/session/SessionManager';
import { createMemoryDevice } from '../support/memoryDevice';

const API_URL = 'https://vencejo.invalid';

jest.useFakeTimers();
axios.defaults.adapter = () =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));

async function createSignedInDevice() {
  const device = createMemoryDevice();
  const sessionManager = new SessionManager(device, API_URL);
  const user = userSchema.parse({
    id: randomUUID(),
    email: 'lucia@example.com',
    name: 'Lucía Ferrer',
    language: 'en',
    plan: 'free',
    teamId: null,
    role: null,
    createdAt: '2027-01-01T00:00:00.000Z',
  });
  await sessionManager.signIn({ token: 'token', user });
  const session = sessionManager.state.getState();
  if (session.status !== 'signedIn') throw new Error(`Session status is ${session.status}`);
  return { device, store: session.account.store };
}

function launchApp(device: Device) {
  return render(<App device={device} apiUrl={API_URL} />);
}

test("opens on sign-in, in the phone's language, without a session", async () => {
  launchApp({ ...createMemoryDevice(), getLanguage: () => 'es' });

  expect(await screen.findByRole('button', { name: es.auth.sendCode })).toBeOnTheScreen();
});

test('opens on Home with a stored session and no connection', async () => {
  const { device } = await createSignedInDevice();

  launchApp(device);

  const homeTab = { name: new RegExp(en.common.tabs.Home), selected: true };
  expect(await screen.findByRole('button', homeTab)).toBeOnTheScreen();
});

test("opens a reminder's drone on a second launch in the same process", async () => {
  const { device, store } = await createSignedInDevice();
  const drone = buildDroneFields();
  const droneId = await store.createRecord('drone', drone);
  const firstLaunch = launchApp(device);
  await screen.findByText(en.common.tabs.More);
  firstLaunch.unmount();
  device.links.getInitialUrl = async () => `vencejo://drones/${droneId}`;

  launchApp(device);

  expect(await screen.findByText(new RegExp(drone.serial))).toBeOnTheScreen();
});

test('opens the planner from Home with no connection', async () => {
  const { device } = await createSignedInDevice();
  launchApp({ ...device, MapFrame: () => <View testID="map" /> });

  fireEvent.press(await screen.findByRole('button', { name: en.home.newFlight }));

  expect(await screen.findByTestId('map', { includeHiddenElements: true })).toBeOnTheScreen();
});
