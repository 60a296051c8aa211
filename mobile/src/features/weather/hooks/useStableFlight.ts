import type { WeatherFlight } from '@vencejo/core';
import { useMemo } from 'react';

/** Keeps its identity until a value changes, so that typing in a form does not redraw the charts. */
export function useStableFlight(flight: WeatherFlight): WeatherFlight {
  const { start, durationMin, maxHeightM, windLimitMs } = flight;
  return useMemo(
    () => ({ start, durationMin, maxHeightM, windLimitMs }),
    [start, durationMin, maxHeightM, windLimitMs],
  );
}
