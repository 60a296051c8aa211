import { sumFlownMinutesByDrone } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import { useMemo } from 'react';
import { useRecords, useUnreadableDroneMinutes } from '../../../store';

/** Shared by every caller, so that each version of the flight list is summed once. */
const totalsCache = new WeakMap<readonly Flight[], ReadonlyMap<string, number>>();

/** Minutes flown by every pilot, keyed by drone id. A drone with no flights has no key. */
export function useDroneFlownMinutes(): ReadonlyMap<string, number> {
  const flights = useRecords('flight');
  const unreadable = useUnreadableDroneMinutes();
  return useMemo(() => {
    const readableTotals = totalsCache.get(flights) ?? sumFlownMinutesByDrone(flights);
    totalsCache.set(flights, readableTotals);
    const totals = new Map(readableTotals);
    for (const [droneId, minutes] of Object.entries(unreadable?.minutesByDrone ?? {}))
      totals.set(droneId, (totals.get(droneId) ?? 0) + minutes);
    return totals;
  }, [flights, unreadable]);
}
