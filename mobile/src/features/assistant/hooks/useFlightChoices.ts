import { compareFlightStarts, isUpcomingFlight } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import { useMemo, useState } from 'react';
import { useRecords } from '../../../store';

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function buildSearchText({ title, site }: Flight): string {
  return foldText(`${title} ${site?.municipality ?? ''}`);
}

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

  // Built on the first keystroke, so that opening the picker does not wait for it.
  const isSearching = query !== '';
  const searchTexts = useMemo(
    () => (isSearching ? flights.map(buildSearchText) : null),
    [flights, isSearching],
  );
  if (!searchTexts) return flights;
  const words = foldText(query).split(/\s+/);
  return flights.filter((_flight, index) =>
    words.every(word => searchTexts[index]?.includes(word)),
  );
}
