import type { Flight } from '@vencejo/core';
import { useRecordStore } from '../../../store';

/** A flight is edited by its owner and its pilot. A team's admins only read the others. */
export function useCanEditFlight(flight: Flight | undefined): boolean {
  const store = useRecordStore();
  return flight !== undefined && (store.isOwnRecord(flight.id) || flight.pilotId === store.userId);
}
