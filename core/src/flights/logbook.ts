import { getSiteTimeZone } from '../geometry';
import type { Flight, FlightStatus } from '../records';
import { addDays, CANARY_TIME_ZONE, MADRID_TIME_ZONE, toInstant } from '../time';
import { getFlightStart } from './schedule';

/** A criterion that is null or absent matches every flight. Dates are inclusive, at the flight's site. */
export interface FlightFilter {
  droneId?: string | null;
  pilotId?: string | null;
  status?: FlightStatus | null;
  fromDate?: string | null;
  toDate?: string | null;
}

/** Converts the date once per time zone, which is much cheaper than converting each flight's start. */
function createStartsOnOrAfter(date: string): (flight: Flight) => boolean {
  const madridMidnight = toInstant(date, '00:00', MADRID_TIME_ZONE);
  const canaryMidnight = toInstant(date, '00:00', CANARY_TIME_ZONE);
  return flight =>
    getFlightStart(flight) >=
    (getSiteTimeZone(flight.geometry) === CANARY_TIME_ZONE ? canaryMidnight : madridMidnight);
}

export function filterFlights(flights: readonly Flight[], filter: FlightFilter): Flight[] {
  const { droneId, pilotId, status, fromDate, toDate } = filter;
  const isFromRangeStart = fromDate ? createStartsOnOrAfter(fromDate) : () => true;
  const isPastRangeEnd = toDate ? createStartsOnOrAfter(addDays(toDate, 1)) : () => false;
  return flights.filter(
    flight =>
      (!droneId || flight.droneId === droneId) &&
      (!pilotId || flight.pilotId === pilotId) &&
      (!status || flight.status === status) &&
      isFromRangeStart(flight) &&
      !isPastRangeEnd(flight),
  );
}

/** Orders flights from the earliest start to the latest. */
export function compareFlightStarts(first: Flight, second: Flight): number {
  const firstStart = getFlightStart(first);
  const secondStart = getFlightStart(second);
  if (firstStart === secondStart) return 0;
  return firstStart < secondStart ? -1 : 1;
}
