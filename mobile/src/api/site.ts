import { siteSchema } from '@vencejo/core';
import type { FlightArea, Site } from '@vencejo/core';
import type { ApiClient } from './client';

/** The verdict waits for the ground elevation, so a slow answer counts as unknown ground. */
const SITE_TIMEOUT_MS = 8000;

export function fetchSite(api: ApiClient, area: FlightArea, signal?: AbortSignal): Promise<Site> {
  return api.requestJson(siteSchema, {
    method: 'POST',
    url: '/site',
    data: { area },
    timeout: SITE_TIMEOUT_MS,
    signal,
  });
}
