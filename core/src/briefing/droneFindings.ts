import { canClassFlyCategory, getMaintenanceDueState, isMassPlausibleForClass } from '../fleet';
import { getFlightDate } from '../flights';
import { MAX_FINDING_COUNT, OPEN_CATEGORY_MAX_HEIGHT_M } from '../records';
import type { Drone, Finding, Flight, MaintenanceAction } from '../records';
import { sortWorstFirst } from './levels';

interface DroneBriefingInput {
  flight: Flight;
  drone: Drone | undefined;
  /** The drone's maintenance actions. */
  actions: readonly MaintenanceAction[];
  flownMinutes: number;
}

function findMaintenanceFindings({ flight, actions, flownMinutes }: DroneBriefingInput): Finding[] {
  const flightDate = getFlightDate(flight);
  const isOverdueAfter = (action: MaintenanceAction, addedMinutes: number): boolean =>
    getMaintenanceDueState(action, {
      today: flightDate,
      flownMinutes: flownMinutes + addedMinutes,
    }) === 'overdue';

  return actions.flatMap((action): Finding[] => {
    const { title } = action;
    if (isOverdueAfter(action, 0)) return [{ code: 'maintenanceOverdue', level: 'high', title }];
    return isOverdueAfter(action, flight.durationMin)
      ? [{ code: 'maintenanceDueInFlight', level: 'caution', title }]
      : [];
  });
}

/** What stands between this drone and this flight, as of the flight's date. Worst first. */
export function findDroneFindings(input: DroneBriefingInput): Finding[] {
  const { flight, drone } = input;
  if (!drone) return [{ code: 'droneMissing', level: 'unknown' }];
  const findings: Finding[] = [];
  if (drone.status === 'retired') findings.push({ code: 'droneRetired', level: 'high' });
  if (!canClassFlyCategory(drone, flight.category))
    findings.push({ code: 'classCannotFlyCategory', level: 'high' });
  if (!isMassPlausibleForClass(drone))
    findings.push({ code: 'massExceedsClass', level: 'caution' });
  if (flight.maxHeightM > OPEN_CATEGORY_MAX_HEIGHT_M)
    findings.push({ code: 'heightNeedsAuthorisation', level: 'caution' });
  return sortWorstFirst([...findings, ...findMaintenanceFindings(input)]).slice(
    0,
    MAX_FINDING_COUNT,
  );
}
