import { MS_PER_MINUTE } from '@vencejo/core';
import { useEffect, useMemo } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useDevice } from '../../device';
import { useIsOnline, useNow } from '../../hooks';
import { useApi } from '../../session';
import { getAccountPath, useUnfinishedFlights, useRecordStore } from '../../store';
import { AirspaceCache } from './cache/AirspaceCache';
import { listFlightTiles, prefetchFlights, selectUpcomingFlights } from './cache/flightPrefetch';
import { AirspaceCacheContext } from './hooks/useAirspaceCache';

const PREFETCH_INTERVAL_MS = 15 * MS_PER_MINUTE;
/** Keeps the work out of start-up, and merges the changes of one sync. */
const PREFETCH_DEBOUNCE_MS = 1000;

/** Keeps on the phone, and up to date, the airspace of the pilot's upcoming flights. */
function useFlightTilePrefetch(cache: AirspaceCache): void {
  const store = useRecordStore();
  const flights = useUnfinishedFlights();
  const isOnline = useIsOnline();
  const nowMs = useNow(PREFETCH_INTERVAL_MS);

  useEffect(() => {
    const ownFlights = flights.filter(
      flight => flight.pilotId === store.userId || store.isOwnRecord(flight.id),
    );
    const upcomingFlights = selectUpcomingFlights(ownFlights, nowMs);
    cache.pinTiles(listFlightTiles(upcomingFlights, nowMs).map(({ tile }) => tile));
    if (!isOnline) return;

    const controller = new AbortController();
    const timer = setTimeout(
      () => void prefetchFlights(cache, upcomingFlights, controller.signal),
      PREFETCH_DEBOUNCE_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [cache, store, flights, isOnline, nowMs]);
}

export function AirspaceProvider({ children }: PropsWithChildren): ReactNode {
  const api = useApi();
  const { files } = useDevice();
  const { userId } = useRecordStore();
  // Stored with the account, because the cached cells reveal where its pilot flies.
  const cache = useMemo(
    () => new AirspaceCache(api, files, getAccountPath(userId, 'airspace')),
    [api, files, userId],
  );
  useFlightTilePrefetch(cache);
  return <AirspaceCacheContext value={cache}>{children}</AirspaceCacheContext>;
}
