import { placesResponseSchema } from '@vencejo/core';
import type { PlacesResponse } from '@vencejo/core';
import type { ApiClient } from './client';

export function searchPlaces(
  api: ApiClient,
  query: string,
  signal: AbortSignal,
): Promise<PlacesResponse> {
  return api.requestJson(placesResponseSchema, { url: '/places', params: { q: query }, signal });
}
