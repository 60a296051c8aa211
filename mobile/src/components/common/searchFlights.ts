import type { Flight } from '@vencejo/core';

function removeCaseAndAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Records are immutable, so each flight's text is normalised once. */
const searchTexts = new WeakMap<Flight, string>();

function getSearchText(flight: Flight): string {
  const text =
    searchTexts.get(flight) ??
    removeCaseAndAccents(
      [flight.title, flight.site?.municipality, flight.droneName, flight.pilotName].join(' '),
    );
  searchTexts.set(flight, text);
  return text;
}

/** The flights whose title, town, drone or pilot contain every word of `query`. */
export function searchFlights(flights: readonly Flight[], query: string): Flight[] {
  const terms = removeCaseAndAccents(query).split(/\s+/).filter(Boolean);
  return flights.filter(flight => terms.every(term => getSearchText(flight).includes(term)));
}
