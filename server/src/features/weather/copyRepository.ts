import { FORECAST_DAY_COUNT, MS_PER_DAY } from '@vencejo/core';
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context';
import type { Database } from '../../db/client';
import { weatherCopies } from '../../db/schema/weather';
import { defineStatement } from '../../db/statement';

export interface ProviderCopy<Value> {
  value: Value;
  fetchedAt: Date;
  expiresAt: Date;
}

const selectCopy = defineStatement('select_weather_copy', db =>
  db
    .select()
    .from(weatherCopies)
    .where(
      and(
        eq(weatherCopies.key, sql.placeholder('key')),
        gte(weatherCopies.fetchedAt, sql.placeholder('cutoff')),
      ),
    ),
);

/** A copy fetched before this time describes only the past. */
export function getObsolescenceCutoff(now: Date): Date {
  return new Date(now.getTime() - FORECAST_DAY_COUNT * MS_PER_DAY);
}

/** A copy that is obsolete, or that another release stored in a different shape, counts as missing. */
export async function findCopy<Value>(
  { db, getNow }: AppContext,
  key: string,
  valueSchema: z.ZodType<Value>,
): Promise<ProviderCopy<Value> | null> {
  const [row] = await selectCopy(db, { key, cutoff: getObsolescenceCutoff(getNow()) });
  const value = valueSchema.safeParse(row?.value);
  return row && value.success ? { ...row, value: value.data } : null;
}

export async function saveCopy(
  db: Database,
  key: string,
  copy: ProviderCopy<unknown>,
): Promise<void> {
  await db
    .insert(weatherCopies)
    .values({ key, ...copy })
    .onConflictDoUpdate({ target: weatherCopies.key, set: copy });
}

export async function deleteObsoleteCopies({ db, getNow }: AppContext): Promise<void> {
  const cutoff = getObsolescenceCutoff(getNow());
  await db.delete(weatherCopies).where(lt(weatherCopies.fetchedAt, cutoff));
}
