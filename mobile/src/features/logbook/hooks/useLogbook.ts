import { compareFlightStarts, filterFlights, sumFlownMinutes } from '@vencejo/core';
import type { Flight, FlightFilter } from '@vencejo/core';
import { useMemo } from 'react';
import type { Option } from '../../../components/ui';
import { useRecords } from '../../../store';

export interface Logbook {
  /** The flights that match the filter, newest first. */
  flights: Flight[];
  flownMinutes: number;
  isEmpty: boolean;
  droneOptions: Option<string>[];
  pilotOptions: Option<string>[];
}

/** Taken from the flights, which keep the names of drones and pilots that have left the team. */
function listOptions(
  flights: Flight[],
  idField: 'droneId' | 'pilotId',
  nameField: 'droneName' | 'pilotName',
): Option<string>[] {
  const labels = new Map<string, string>();
  for (const { [idField]: id, [nameField]: name } of flights) {
    if (id && name && !labels.has(id)) labels.set(id, name);
  }
  return [...labels].map(([value, label]) => ({ value, label }));
}

export function useLogbook(filter: FlightFilter): Logbook {
  const records = useRecords('flight');
  const { sortedFlights, ...options } = useMemo(() => {
    const newestFirst = [...records].sort(compareFlightStarts).reverse();
    return {
      sortedFlights: newestFirst,
      droneOptions: listOptions(newestFirst, 'droneId', 'droneName'),
      pilotOptions: listOptions(newestFirst, 'pilotId', 'pilotName'),
    };
  }, [records]);
  const flights = useMemo(() => filterFlights(sortedFlights, filter), [sortedFlights, filter]);
  const flownMinutes = useMemo(() => sumFlownMinutes(flights), [flights]);
  return { flights, flownMinutes, isEmpty: records.length === 0, ...options };
}
