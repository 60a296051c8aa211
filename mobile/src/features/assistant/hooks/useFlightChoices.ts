import { compareFlightStarts, isUpcomingFlight } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import { useMemo, useState } from 'react';
import { searchFlights } from '../../../components/common';
import { useRecords } from '../../../store';

/** The flights that match every word of `query`: upcoming ones soonest first, then the rest newest first. */
export function useFlightChoices(query: string): Flight[] {
  const records = useRecords('flight');
  const [nowMs] = useState(Date.now);
  const flights = useMemo(() => {
    const earliestFirst = [...records].sort(compareFlightStarts);
    return [
      ...earliestFirst.filter(flight => isUpcomingFlight(flight, nowMs)),
      ...earliestFirst.filter(flight => !isUpcomingFlight(flight, nowMs)).reverse(),
    ];
  }, [records, nowMs]);

  return useMemo(() => searchFlights(flights, query), [flights, query]);
}
