import type { Flight } from '@vencejo/core';
import type { RecordStore } from './RecordStore';

/** A flight is edited by its owner and its pilot. A team's admins only read the others. */
export function canEditFlight(store: RecordStore, flight: Flight): boolean {
  return store.isOwnRecord(flight.id) || flight.pilotId === store.userId;
}
