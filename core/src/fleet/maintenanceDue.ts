import type { MaintenanceAction } from '../records';
import { countDaysBetween } from '../time';

const DUE_SOON_DAYS = 14;
const DUE_SOON_FLIGHT_MINUTES = 120;

/** Ordered from the most urgent to the least. */
export const MAINTENANCE_DUE_STATES = ['overdue', 'dueSoon', 'scheduled', 'done'] as const;
export type MaintenanceDueState = (typeof MAINTENANCE_DUE_STATES)[number];

export function convertFlightHoursToMinutes(flightHours: number): number {
  return Math.round(flightHours * 60);
}

/** With both a due date and due hours, the one that is reached first decides. */
export function getMaintenanceDueState(
  action: Pick<MaintenanceAction, 'status' | 'dueDate' | 'dueFlightHours'>,
  { today, flownMinutes }: { today: string; flownMinutes: number },
): MaintenanceDueState {
  const { status, dueDate, dueFlightHours } = action;
  if (status === 'done') return 'done';
  const remainingDays = dueDate === null ? Infinity : countDaysBetween(today, dueDate);
  const remainingMinutes =
    dueFlightHours === null ? Infinity : convertFlightHoursToMinutes(dueFlightHours) - flownMinutes;
  if (remainingDays < 0 || remainingMinutes <= 0) return 'overdue';
  return remainingDays <= DUE_SOON_DAYS || remainingMinutes <= DUE_SOON_FLIGHT_MINUTES
    ? 'dueSoon'
    : 'scheduled';
}
