import { MS_PER_DAY } from '@vencejo/core';
import type { LonLat } from '@vencejo/core';

export const SAMPLE_ATTRIBUTION = 'Sample data, not for flight';

/** What a circle of up to 400 m around each position touches in the sample airspace. */
export const SAMPLE_SITES = {
  clear: { position: [-2.75, 39.62] },
  restricted: { position: [-2.6, 39.72], identifier: 'LER900', name: 'CAMPO DE TIRO LA MANCHA' },
  prohibited: { position: [-2.45, 39.62], identifier: 'LEP900', name: 'CENTRAL DE LA ALMARCHA' },
  nature: { position: [-2.85, 39.47], identifier: 'ES9000', name: 'Lagunas de La Mancha' },
  /** Level ground under a 45 m floor, with a restricting NOTAM until `getSampleNotamEndMs`. */
  aerodromeRing: {
    position: [-3.3206, 39.7501],
    identifier: 'LELT45',
    name: 'Lillo Airfield',
    notamName: 'EJERCICIO LILLO',
  },
} satisfies Record<string, { position: LonLat; [label: string]: unknown }>;

export interface SampleCity {
  name: string;
  center: LonLat;
}

/** Each gets an example of every layer. */
export const SAMPLE_CITIES: SampleCity[] = [
  { name: 'Madrid', center: [-3.7038, 40.4168] },
  { name: 'Barcelona', center: [2.1686, 41.3874] },
  { name: 'Valencia', center: [-0.3763, 39.4699] },
  { name: 'Sevilla', center: [-5.9845, 37.3891] },
  { name: 'Zaragoza', center: [-0.8891, 41.6488] },
  { name: 'Málaga', center: [-4.4214, 36.7213] },
  { name: 'Bilbao', center: [-2.935, 43.263] },
  { name: 'Santiago', center: [-8.5448, 42.8782] },
  { name: 'Palma', center: [2.6502, 39.5696] },
  { name: 'Las Palmas', center: [-15.4363, 28.1235] },
];

/** Midnight UTC, `dayOffset` days after the start of the current day. */
export function getUtcMidnightMs(nowMs: number, dayOffset: number): number {
  return (Math.floor(nowMs / MS_PER_DAY) + dayOffset) * MS_PER_DAY;
}

export function getSampleNotamEndMs(nowMs: number): number {
  return getUtcMidnightMs(nowMs, 3);
}
