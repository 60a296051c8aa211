import { skipToken, useQuery } from '@tanstack/react-query';
import {
  getWeatherCell,
  isWeatherExpired,
  isWeatherStale,
  markWeatherStale,
  mergeWeather,
  MS_PER_MINUTE,
} from '@vencejo/core';
import type { LonLat, Weather } from '@vencejo/core';
import { useEffect, useMemo, useState } from 'react';
import { fetchWeather } from '../../../api/weather';
import { useDevice } from '../../../device';
import { useIsOnline, useNow } from '../../../hooks';
import { useActiveAccount } from '../../../session';
import { readStoredWeather, storeWeather } from '../weatherStorage';

/** Once a request has taken this long, the copy on screen is labelled stale. */
const SLOW_REQUEST_MS = 3000;
const REFRESH_INTERVAL_MS = 5 * MS_PER_MINUTE;

export interface WeatherState {
  /** Its `stale` flags include what the phone knows, so a snapshot of it records them. */
  weather: Weather | null;
  /** There is nothing to show yet. */
  isLoading: boolean;
  isStale: boolean;
  refresh(): Promise<unknown>;
}

function useIsRequestSlow(isFetching: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isFetching) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isFetching]);
  return isFetching && isSlow;
}

/** The forecast and Kp at `center`. The stored copy shows until, or unless, the server answers. */
export function useWeather(center: LonLat | null): WeatherState {
  const { api, store } = useActiveAccount();
  const { storage } = useDevice();
  const cell = center && getWeatherCell(center);

  // A storage failure costs only the offline copy, so it must not hide a fetched forecast.
  async function loadWeather(requestedCell: LonLat, signal: AbortSignal): Promise<Weather> {
    const latest = await fetchWeather(api, requestedCell, signal);
    const previous =
      latest.forecast && latest.kp
        ? null
        : await readStoredWeather(storage, store.userId, requestedCell).catch(() => null);
    const merged = mergeWeather(latest, previous);
    await storeWeather(storage, store.userId, merged).catch(() => undefined);
    return merged;
  }

  const stored = useQuery({
    queryKey: ['storedWeather', cell],
    queryFn: cell ? () => readStoredWeather(storage, store.userId, cell) : skipToken,
    staleTime: Infinity,
  });
  const remote = useQuery({
    queryKey: ['weather', cell],
    queryFn: cell ? ({ signal }) => loadWeather(cell, signal) : skipToken,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  const nowMs = useNow();
  const isOnline = useIsOnline();
  const isSlow = useIsRequestSlow(remote.isFetching);
  const copy = remote.data ?? stored.data ?? null;
  const isUnconfirmed =
    !isOnline ||
    isSlow ||
    remote.failureCount > 0 ||
    remote.errorUpdatedAt > remote.dataUpdatedAt ||
    (copy !== null && isWeatherExpired(copy, nowMs));
  const weather = useMemo(
    () => (copy && isUnconfirmed ? markWeatherStale(copy) : copy),
    [copy, isUnconfirmed],
  );
  return {
    weather,
    isLoading: !weather && (stored.isLoading || remote.isLoading),
    isStale: isWeatherStale(weather),
    refresh: async () => cell && remote.refetch(),
  };
}
