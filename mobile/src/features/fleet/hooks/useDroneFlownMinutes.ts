import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useRecordStore, useUnreadableDroneMinutes } from '../../../store';

/** Minutes flown by every pilot, keyed by drone id. A drone with no flights has no key. */
export function useDroneFlownMinutes(): ReadonlyMap<string, number> {
  const droneTotals = useStore(useRecordStore().state, state => state.startupIndex.droneTotals);
  const unreadable = useUnreadableDroneMinutes();
  return useMemo(() => {
    const totals = new Map(Object.entries(unreadable?.minutesByDrone ?? {}));
    for (const [droneId, { flownMinutes }] of Object.entries(droneTotals))
      totals.set(droneId, (totals.get(droneId) ?? 0) + flownMinutes);
    return totals;
  }, [droneTotals, unreadable]);
}
