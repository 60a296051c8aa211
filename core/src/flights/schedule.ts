import { getSiteTimeZone } from '../airspace';
import type { Flight, FlightStatus } from '../records';
import { getLocalDate } from '../time';

type ScheduledFlight = Pick<Flight, 'plannedStart' | 'actualStart' | 'geometry'>;

const PRE_FLIGHT_STATUSES: readonly FlightStatus[] = [
  'draft',
  'planned',
  'pending_approval',
  'approved',
  'rejected',
];

/** Whether the flight has neither started nor been cancelled, so that its plan can change. */
export function isPreFlightStatus(status: FlightStatus): boolean {
  return PRE_FLIGHT_STATUSES.includes(status);
}

/** The actual start once there is one, and the planned start until then. */
export function getFlightStart(flight: Omit<ScheduledFlight, 'geometry'>): string {
  return flight.actualStart ?? flight.plannedStart;
}

/** The calendar date of the flight at its site. */
export function getFlightDate(flight: ScheduledFlight): string {
  return getLocalDate(getFlightStart(flight), getSiteTimeZone(flight.geometry));
}
