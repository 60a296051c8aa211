import { KP_SLOT_MS, kpSlotSchema, MS_PER_DAY } from '@vencejo/core';
import type { KpSlot } from '@vencejo/core';
import moment from 'moment';
import { z } from 'zod';
import { fetchCacheable } from './fetchCacheable';
import type { ProviderResponse } from './fetchCacheable';

const forecastRowsSchema = z
  .array(
    z.object({
      /** UTC, although it has no `Z`. */
      time_tag: z.iso.datetime({ local: true }),
      kp: kpSlotSchema.shape.kp.nullable(),
      observed: z.enum(['observed', 'estimated', 'predicted']),
    }),
  )
  .min(1);

/** Date, radio flux, A index and the day's largest Kp. */
const OUTLOOK_ROW_PATTERN = /^(\d{4} [A-Z][a-z]{2} \d{2}) +\d+ +\d+ +(\d)\s*$/gm;

/** Throws on any other layout, including the header-row layout that NOAA used until March 2026. */
export function parseKpForecast(text: string): KpSlot[] {
  return forecastRowsSchema.parse(JSON.parse(text)).flatMap(({ time_tag, kp, observed }) => {
    if (kp === null) return [];
    // `estimated` rows are the rest of today's forecast, future slots included.
    const source = observed === 'observed' ? 'observed' : 'forecast';
    return { start: moment.utc(time_tag).toISOString(), kp, source };
  });
}

/** Gives each day's largest Kp to all of that UTC day's slots. */
export function parseKpOutlook(text: string): KpSlot[] {
  const rows = [...text.matchAll(OUTLOOK_ROW_PATTERN)];
  if (rows.length === 0) throw new Error('The 27-day outlook has no rows in the expected layout');
  return rows.flatMap(([, date, kp]) => {
    const midnightMs = moment.utc(date, 'YYYY MMM DD', 'en', true).valueOf();
    return Array.from({ length: MS_PER_DAY / KP_SLOT_MS }, (_, index): KpSlot => ({
      start: new Date(midnightMs + index * KP_SLOT_MS).toISOString(),
      kp: Number(kp),
      source: 'outlook',
    }));
  });
}

export function fetchKpForecast(origin: string): Promise<ProviderResponse<KpSlot[]>> {
  return fetchCacheable(`${origin}/products/noaa-planetary-k-index-forecast.json`, parseKpForecast);
}

export function fetchKpOutlook(origin: string): Promise<ProviderResponse<KpSlot[]>> {
  return fetchCacheable(`${origin}/text/27-day-outlook.txt`, parseKpOutlook);
}
