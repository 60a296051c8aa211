import { DeviceEventEmitter, NativeModules } from 'react-native';

// iOS reports the connection but not reachability, so NetInfo probes a URL.
const CONNECTED_STATE = { type: 'wifi', isConnected: true, details: {} };
NativeModules.RNCNetInfo = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn(),
  getCurrentState: async () => CONNECTED_STATE,
};
// The library reads its native module on import.
const { createConnectivity } = require('../../src/device/native/connectivity');

jest.useFakeTimers();
const fetchMock = jest.spyOn(globalThis, 'fetch');
const listener = jest.fn();

async function subscribeAndProbe() {
  createConnectivity('https://vencejo.invalid').subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => fetchMock.mockResolvedValue(new Response()));

test("probes only the app's server", async () => {
  await subscribeAndProbe();
  expect(new Set(fetchMock.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://vencejo.invalid/health']),
  );
});

test('stays online before the probe and after a server error', async () => {
  fetchMock.mockResolvedValue(new Response(null, { status: 503 }));
  await subscribeAndProbe();
  expect(new Set(listener.mock.calls.flat())).toEqual(new Set([true]));
});

test('is offline while the probe fails, and online once it succeeds', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  await subscribeAndProbe();
  expect(listener).toHaveBeenLastCalledWith(false);
  fetchMock.mockResolvedValue(new Response());
  await jest.advanceTimersByTimeAsync(5_000);
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('is offline when the connection drops', async () => {
  await subscribeAndProbe();
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(false);
});
