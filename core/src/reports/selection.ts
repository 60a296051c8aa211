import { compareFlightStarts, filterFlights, sumFlownMinutes } from '../flights';
import type { FlightFilter } from '../flights';
import { sortIncidentsNewestFirst } from '../incidents';
import type { Flight, Incident } from '../records';

/** Inclusive calendar dates. A null end is open. */
export interface ReportPeriod {
  fromDate: string | null;
  toDate: string | null;
}

/** A period, narrowed to a pilot or a drone. */
export type ReportScope = ReportPeriod & Pick<FlightFilter, 'pilotId' | 'droneId'>;

export interface FlightHistory {
  /** The period's completed flights, oldest first. */
  flights: Flight[];
  /** Oldest first. */
  incidents: Incident[];
  /** The time flown up to the end of the period, including before its start. */
  cumulativeMinutes: number;
}

export function isDateInPeriod(date: string, { fromDate, toDate }: ReportPeriod): boolean {
  return (fromDate === null || date >= fromDate) && (toDate === null || date <= toDate);
}

/** Flights of every status, oldest first. */
export function selectLogbookFlights(flights: readonly Flight[], scope: ReportScope): Flight[] {
  return filterFlights(flights, scope).sort(compareFlightStarts);
}

export function selectFlightHistory(
  records: { flights: readonly Flight[]; incidents: readonly Incident[] },
  scope: ReportScope,
): FlightHistory {
  const { pilotId, droneId, toDate } = scope;
  const subjectFlights = filterFlights(records.flights, { pilotId, droneId });
  const completedFlights = filterFlights(subjectFlights, { status: 'completed', toDate });
  const flightIds = new Set(subjectFlights.map(flight => flight.id));

  // An incident with no flights belongs to its reporter's history, and to no drone's.
  function concernsSubject(incident: Incident): boolean {
    if (incident.flightIds.length > 0) return incident.flightIds.some(id => flightIds.has(id));
    return !droneId && (!pilotId || incident.reporterId === pilotId);
  }

  const incidents = records.incidents.filter(
    incident => isDateInPeriod(incident.date, scope) && concernsSubject(incident),
  );
  return {
    flights: selectLogbookFlights(completedFlights, scope),
    incidents: sortIncidentsNewestFirst(incidents).reverse(),
    cumulativeMinutes: sumFlownMinutes(completedFlights),
  };
}
