import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { MS_PER_HOUR } from '@vencejo/core';
import type { LonLat, Weather } from '@vencejo/core';
import type { PropsWithChildren } from 'react';
import { buildWeather } from '../../../core/test/support/weather';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { DeviceContext } from '../../src/device';
import type { Device } from '../../src/device';
import { useWeather } from '../../src/features/weather/hooks/useWeather';
import { storeWeather } from '../../src/features/weather/weatherStorage';
import { ActiveAccountContext } from '../../src/session/contexts';
import type { ActiveAccount } from '../../src/session/SessionManager';

const USER_ID = 'ana';
const STORED_WEATHER = buildWeather();

const respondNever = () => new Promise<Weather>(() => undefined);
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderWithStoredCopy(requestJson: () => Promise<Weather>, storageOverrides = {}) {
  const storage = createMemoryStorage();
  await storeWeather(storage, USER_ID, STORED_WEATHER);
  const device = { storage: { ...storage, ...storageOverrides } } as Device;
  const account = { api: { requestJson }, store: { userId: USER_ID } } as unknown as ActiveAccount;
  const queryClient = new QueryClient();
  const wrapper = ({ children }: PropsWithChildren) => (
    <QueryClientProvider client={queryClient}>
      <DeviceContext value={device}>
        <ActiveAccountContext value={account}>{children}</ActiveAccountContext>
      </DeviceContext>
    </QueryClientProvider>
  );
  const hook = renderHook((center: LonLat) => useWeather(center), {
    wrapper,
    initialProps: STORED_WEATHER.center,
  });
  await advanceTime(100);
  return hook;
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse(STORED_WEATHER.forecast!.updatedAt) }));
afterEach(() => jest.useRealTimers());

test('a recent stored copy shows at once, without a stale label', async () => {
  const { result } = await renderWithStoredCopy(respondNever);
  expect(result.current).toMatchObject({
    weather: STORED_WEATHER,
    isLoading: false,
    isStale: false,
  });
});

test('a slow request marks the stored copy stale', async () => {
  const { result } = await renderWithStoredCopy(respondNever);
  await advanceTime(3000);
  expect(result.current.isStale).toBe(true);
});

test('a failed request marks the stored copy stale', async () => {
  const { result } = await renderWithStoredCopy(() => Promise.reject(new Error('HTTP 500')));
  expect(result.current.isStale).toBe(true);
});

test('an old stored copy is stale at once', async () => {
  jest.advanceTimersByTime(2 * MS_PER_HOUR);
  const { result } = await renderWithStoredCopy(respondNever);
  expect(result.current.isStale).toBe(true);
});

test('a response without a forecast keeps the stored one, marked stale', async () => {
  const { result } = await renderWithStoredCopy(async () => ({
    ...STORED_WEATHER,
    forecast: null,
  }));
  expect(result.current.weather).toMatchObject({ forecast: { stale: true }, kp: { stale: false } });
});

test('a storage failure does not hide the response', async () => {
  const storm = buildWeather({ patchHour: () => ({ gustMs: 20 }) });
  const setMany = () => Promise.reject(new Error('Disk full'));
  const { result } = await renderWithStoredCopy(async () => storm, { setMany });
  expect(result.current.weather).toEqual(storm);
});

test("another site never shows the previous site's weather", async () => {
  const { result, rerender } = await renderWithStoredCopy(respondNever);
  rerender([2.17, 41.4]);
  await advanceTime(100);
  expect(result.current).toMatchObject({ weather: null, isLoading: true });
});
