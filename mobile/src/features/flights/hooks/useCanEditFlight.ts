import type { Flight } from '@vencejo/core';
import { canEditFlight, useRecordStore } from '../../../store';

export function useCanEditFlight(flight: Flight | undefined): boolean {
  const store = useRecordStore();
  return flight !== undefined && canEditFlight(store, flight);
}
