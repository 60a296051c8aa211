import type { LonLat } from '@vencejo/core';
import { z } from 'zod';
import { fetchJson } from './request';

export const MAX_ELEVATION_POSITION_COUNT = 100;
/** The cell size of the Copernicus model behind Open-Meteo's elevation call. */
export const ELEVATION_RESOLUTION_M = 90;

const REQUEST_TIMEOUT_MS = 5000;

/** The bounds reject no-data markers such as -9999. */
const elevationSchema = z.number().min(-500).max(9000);

/** One elevation in metres per position. Rejects unless every position has one. */
export async function fetchElevations(
  provider: { origin: string; apiKey: string | undefined },
  positions: LonLat[],
): Promise<number[]> {
  const query = new URLSearchParams({
    latitude: positions.map(position => position[1].toFixed(5)).join(','),
    longitude: positions.map(position => position[0].toFixed(5)).join(','),
  });
  const body = await fetchJson(`${provider.origin}/v1/elevation?${query}`, {
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    headers: provider.apiKey ? { 'X-Api-Key': provider.apiKey } : {},
  });
  const bodySchema = z.object({ elevation: z.array(elevationSchema).length(positions.length) });
  return bodySchema.parse(body).elevation;
}
