import { buildWeather } from '../../../core/test/support/weather';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import {
  MAX_STORED_CELL_COUNT,
  readStoredWeather,
  storeWeather,
} from '../../src/features/weather/weatherStorage';

const WEATHER = buildWeather();

test('a stored response is read back unchanged', async () => {
  const storage = createMemoryStorage();
  await storeWeather(storage, 'ana', WEATHER);
  expect(await readStoredWeather(storage, 'ana', WEATHER.center)).toEqual(WEATHER);
});

test('another account does not see the copy', async () => {
  const storage = createMemoryStorage();
  await storeWeather(storage, 'ana', WEATHER);
  expect(await readStoredWeather(storage, 'luis', WEATHER.center)).toBeNull();
});

test('simultaneous writes beyond the bound evict only the oldest cell', async () => {
  const storage = createMemoryStorage();
  const longitudes = Array.from({ length: MAX_STORED_CELL_COUNT + 1 }, (_, index) => index);
  await Promise.all(
    longitudes.map(lon => storeWeather(storage, 'ana', { ...WEATHER, center: [lon, 40] })),
  );
  const copies = await Promise.all(
    longitudes.map(lon => readStoredWeather(storage, 'ana', [lon, 40])),
  );
  expect(longitudes.filter(lon => copies[lon] === null)).toEqual([0]);
});
