import { getFlightDate } from '../flights/schedule';
import { filedPlanSchema } from '../records';
import type { Flight, PermitApplication } from '../records';
import { isSameValue } from '../sync';
import { addDays } from '../time';

/** Real Decreto 517/2024, article 40.3.a: filing on 7 January allows a flight on the 12th. */
export const URBAN_NOTICE_DAYS = 5;

export function getLastFilingDate(flight: Flight): string {
  return addDays(getFlightDate(flight), -URBAN_NOTICE_DAYS);
}

export function isNoticeFiled(permit: Pick<PermitApplication, 'status'>): boolean {
  return permit.status === 'submitted' || permit.status === 'granted';
}

export function hasFlightChangedSinceFiling(
  flight: Flight,
  { filedPlan }: Pick<PermitApplication, 'filedPlan'>,
): boolean {
  return filedPlan !== null && !isSameValue(filedPlan, filedPlanSchema.parse(flight));
}
