import {
  createWeatherSnapshot,
  getAreaCenter,
  getSiteTimeZone,
  isNightFlight,
  weatherWarnings,
} from '@vencejo/core';
import type {
  BriefingFindings,
  Flight,
  Operation,
  WeatherFlight,
  WeatherWarning,
} from '@vencejo/core';
import { useMemo } from 'react';
import { useRecord } from '../../../store';
import { useFlightAirspace } from '../../airspace';
import { useWeather } from '../../weather';
import type { WeatherState } from '../../weather';
import { useFindings } from './useFindings';

export interface Briefing {
  airspace: ReturnType<typeof useFlightAirspace>;
  forecast: WeatherState;
  weatherFlight: WeatherFlight;
  warnings: WeatherWarning[];
  findings: BriefingFindings;
  /** What the checklists are built from. */
  operation: Operation;
  timeZone: string;
}

/** The weather and findings that a submitted flight stores for its current plan. */
export function createSubmissionSnapshots({
  forecast,
  weatherFlight,
  findings,
  operation,
}: Briefing): Pick<Flight, 'isUrban' | 'weatherSnapshot' | 'briefingSnapshot'> {
  return {
    isUrban: operation.isUrban,
    weatherSnapshot: createWeatherSnapshot(forecast.weather, weatherFlight),
    briefingSnapshot: findings,
  };
}

/** Checks a flight against the current airspace, forecast and records. */
export function useBriefing(flight: Flight): Briefing {
  const { geometry, plannedStart: start, durationMin, maxHeightM, category } = flight;
  const center = useMemo(() => getAreaCenter(geometry), [geometry]);
  const drone = useRecord('drone', flight.droneId);
  const airspace = useFlightAirspace(flight);
  const forecast = useWeather(center);

  const windLimitMs = drone?.windLimitMs;
  const weatherFlight = useMemo(
    () => ({ start, durationMin, maxHeightM, windLimitMs }),
    [start, durationMin, maxHeightM, windLimitMs],
  );
  const warnings = useMemo(
    () => weatherWarnings(forecast.weather, weatherFlight),
    [forecast.weather, weatherFlight],
  );

  const isUrban = flight.isUrban ?? airspace.site?.urban ?? null;
  const isNight = isNightFlight({ center, start, durationMin });
  return {
    airspace,
    forecast,
    weatherFlight,
    warnings,
    findings: useFindings({ ...flight, isUrban }),
    operation: { category, drone, isUrban, isNight, hits: airspace.hits, warnings },
    timeZone: getSiteTimeZone(geometry),
  };
}
