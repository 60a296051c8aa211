import type { Flight } from '../records/entities';
import { MS_PER_MINUTE } from '../time';

type TimedFlight = Pick<Flight, 'status' | 'actualStart' | 'actualEnd'>;

/** Whole minutes flown. Zero unless the flight is completed. */
export function getFlownMinutes({ status, actualStart, actualEnd }: TimedFlight): number {
  if (status !== 'completed' || !actualStart || !actualEnd) return 0;
  return Math.round((Date.parse(actualEnd) - Date.parse(actualStart)) / MS_PER_MINUTE);
}

export function sumFlownMinutes(flights: readonly TimedFlight[]): number {
  return flights.reduce((total, flight) => total + getFlownMinutes(flight), 0);
}
