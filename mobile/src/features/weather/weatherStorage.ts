import { weatherSchema } from '@vencejo/core';
import type { LonLat, Weather } from '@vencejo/core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { KeyValueStorage } from '../../device/types';
import { getAccountPath } from '../../store/accountStorage';

export const MAX_STORED_CELL_COUNT = 20;

const storedKeysSchema = z.array(z.string());
const indexMutex = new Mutex();

function getCellKey(userId: string, cell: LonLat): string {
  return getAccountPath(userId, `weather/${cell.join(',')}`);
}

/** A value that another release stored in a different shape counts as missing. */
async function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  return text === null ? null : (schema.safeParse(JSON.parse(text)).data ?? null);
}

export function readStoredWeather(
  storage: KeyValueStorage,
  userId: string,
  cell: LonLat,
): Promise<Weather | null> {
  return readValue(storage, getCellKey(userId, cell), weatherSchema);
}

/** Stores the last response of a cell, and evicts the least recently stored cells. */
export function storeWeather(
  storage: KeyValueStorage,
  userId: string,
  weather: Weather,
): Promise<void> {
  const cellKey = getCellKey(userId, weather.center);
  const indexKey = getAccountPath(userId, 'weather/index');
  return indexMutex.runExclusive(async () => {
    const storedKeys = (await readValue(storage, indexKey, storedKeysSchema)) ?? [];
    const keys = [cellKey, ...storedKeys.filter(key => key !== cellKey)];
    await storage.removeMany(keys.slice(MAX_STORED_CELL_COUNT));
    await storage.setMany({
      [cellKey]: JSON.stringify(weather),
      [indexKey]: JSON.stringify(keys.slice(0, MAX_STORED_CELL_COUNT)),
    });
  });
}
