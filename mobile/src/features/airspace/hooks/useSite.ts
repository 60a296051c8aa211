import { skipToken, useQuery } from '@tanstack/react-query';
import type { Flight, FlightArea, Site } from '@vencejo/core';
import { useMemo } from 'react';
import { fetchSite } from '../../../api/site';
import { useIsOnline } from '../../../hooks';
import { useApi } from '../../../session';

export const SITE_QUERY_KEY = 'site';
const SITE_DEBOUNCE_MS = 350;

export type StoredSite = Pick<Flight, 'geometry' | 'site'>;

/** Independent of key order, which PostgreSQL's jsonb does not keep. */
function serializeArea(area: FlightArea | undefined): string {
  return JSON.stringify([area?.coordinates, area?.type === 'Point' && area.radiusM]);
}

/** The site of exactly this area: neither `stored` nor an earlier answer is used for another. */
export function useSite(
  area: FlightArea | undefined,
  stored: StoredSite | null | undefined,
): { site: Site | null; isLoading: boolean } {
  const api = useApi();
  const isOnline = useIsOnline();
  const areaKey = useMemo(() => serializeArea(area), [area]);
  const storedAreaKey = useMemo(() => serializeArea(stored?.geometry), [stored?.geometry]);
  const storedSite = areaKey === storedAreaKey ? stored?.site : null;
  const shouldFetch = area !== undefined && isOnline && !storedSite?.ground;

  const { data, isPending } = useQuery<Site>({
    queryKey: [SITE_QUERY_KEY, areaKey],
    enabled: shouldFetch,
    queryFn: area
      ? async ({ signal }) => {
          // A change of area during the delay aborts `signal`, so that no request is sent.
          await new Promise<void>(resolve => setTimeout(resolve, SITE_DEBOUNCE_MS));
          return fetchSite(api, area, signal);
        }
      : skipToken,
    staleTime: query => (query.state.data?.ground ? Infinity : 0),
    retry: false,
  });
  return {
    site: storedSite?.ground ? storedSite : (data ?? storedSite ?? null),
    isLoading: shouldFetch && isPending,
  };
}
