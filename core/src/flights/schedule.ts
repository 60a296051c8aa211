import { getSiteTimeZone } from '../geometry';
import type { Flight, FlightStatus } from '../records';
import { getLocalDate, MS_PER_DAY } from '../time';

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

/** In progress, or still to be flown. Flights slip, so one stays upcoming for a day after its time. */
export function isUpcomingFlight(
  { status, plannedStart }: Pick<Flight, 'status' | 'plannedStart'>,
  nowMs: number,
): boolean {
  return (
    status === 'in_progress' ||
    (isPreFlightStatus(status) && Date.parse(plannedStart) > nowMs - MS_PER_DAY)
  );
}
