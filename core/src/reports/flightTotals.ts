import { getFlownMinutes } from '../flights';
import type { Flight } from '../records';

export interface FlightTotal {
  /** Null for flights whose drone or pilot is known only by name. */
  id: string | null;
  name: string;
  flightCount: number;
  flownMinutes: number;
}

/** The flights of each drone or pilot, with the most time flown first. */
export function listFlightTotals(
  flights: readonly Flight[],
  subject: 'drone' | 'pilot',
): FlightTotal[] {
  const totals = new Map<string, FlightTotal>();
  for (const flight of flights) {
    const id = flight[`${subject}Id`];
    const name = flight[`${subject}Name`];
    const total = totals.get(id ?? name) ?? { id, name, flightCount: 0, flownMinutes: 0 };
    total.name = name || total.name;
    total.flightCount += 1;
    total.flownMinutes += getFlownMinutes(flight);
    totals.set(id ?? name, total);
  }
  return [...totals.values()].sort((first, second) => second.flownMinutes - first.flownMinutes);
}
