import { sumFlownMinutesByDrone } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import { useRecords } from '../../../store';

/** Shared by every caller, so that each version of the flight list is summed once. */
const totalsCache = new WeakMap<readonly Flight[], ReadonlyMap<string, number>>();

/** Minutes flown in all visible flights, keyed by drone id. A drone with no flights has no key. */
export function useDroneFlownMinutes(): ReadonlyMap<string, number> {
  const flights = useRecords('flight');
  const totals = totalsCache.get(flights) ?? sumFlownMinutesByDrone(flights);
  totalsCache.set(flights, totals);
  return totals;
}
