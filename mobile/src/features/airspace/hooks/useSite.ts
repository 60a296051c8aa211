import { onlineManager, skipToken, useQuery } from '@tanstack/react-query';
import type { Flight, FlightArea, Site } from '@vencejo/core';
import { useMemo } from 'react';
import type { ApiClient } from '../../../api/client';
import { fetchSite } from '../../../api/site';
import { useApi } from '../../../session';
import { serializeArea } from '../cache/SiteCache';
import { useAirspaceCache } from './useAirspaceCache';

export const SITE_QUERY_KEY = 'site';
const SITE_DEBOUNCE_MS = 350;

export type StoredSite = Pick<Flight, 'geometry' | 'site'>;

async function fetchSiteDebounced(
  api: ApiClient,
  area: FlightArea,
  signal: AbortSignal,
): Promise<Site | null> {
  if (!onlineManager.isOnline()) return null;
  // A change of area during the delay aborts `signal`, so that no request is sent.
  await new Promise<void>(resolve => setTimeout(resolve, SITE_DEBOUNCE_MS));
  return fetchSite(api, area, signal);
}

/** The site of exactly this area: neither `stored` nor an earlier answer is used for another. */
export function useSite(
  area: FlightArea | undefined,
  stored: StoredSite | null | undefined,
): { site: Site | null; isLoading: boolean } {
  const api = useApi();
  const { sites } = useAirspaceCache();
  const areaKey = useMemo(() => serializeArea(area), [area]);
  const storedAreaKey = useMemo(() => serializeArea(stored?.geometry), [stored?.geometry]);
  const storedSite = areaKey === storedAreaKey ? stored?.site : null;
  const shouldLoad = area !== undefined && !storedSite?.ground;

  const { data, isPending } = useQuery<Site | null>({
    queryKey: [SITE_QUERY_KEY, areaKey],
    enabled: shouldLoad,
    queryFn: area
      ? async ({ signal }) => (await sites.readSite(area)) ?? fetchSiteDebounced(api, area, signal)
      : skipToken,
    staleTime: query => (query.state.data?.ground ? Infinity : 0),
    retry: false,
  });
  return {
    site: storedSite?.ground ? storedSite : (data ?? storedSite ?? null),
    isLoading: shouldLoad && isPending,
  };
}
