import { getFlightDate } from '../flights/schedule';
import { filedPlanSchema } from '../records';
import type { Finding, Flight, PermitApplication } from '../records';
import { isSameValue } from '../sync';
import { addDays, getLocalDate, MADRID_TIME_ZONE } from '../time';

/** Real Decreto 517/2024, article 40.3.a: filing on 7 January allows a flight on the 12th. */
export const URBAN_NOTICE_DAYS = 5;

export function getLastFilingDate(flight: Flight): string {
  return addDays(getFlightDate(flight), -URBAN_NOTICE_DAYS);
}

export function isNoticeInPreparation(permit: Pick<PermitApplication, 'status'>): boolean {
  return permit.status === 'draft' || permit.status === 'ready';
}

function isNoticeFiled(permit: Pick<PermitApplication, 'status'>): boolean {
  return permit.status === 'submitted' || permit.status === 'granted';
}

export function hasFlightChangedSinceFiling(
  flight: Flight,
  { filedPlan }: Pick<PermitApplication, 'filedPlan'>,
): boolean {
  if (filedPlan === null) return false;
  // A notice that recorded no pilot is taken to be for the flight's present one.
  const pilotId = filedPlan.pilotId ?? flight.pilotId;
  return !isSameValue({ ...filedPlan, pilotId }, filedPlanSchema.parse(flight));
}

/** Null if one of `permits` was filed in time for the flight as it now is. */
export function checkNoticeFiling(
  flight: Flight,
  permits: readonly PermitApplication[],
  today: string,
): Finding | null {
  const date = getLastFilingDate(flight);
  const filedPermits = permits.filter(isNoticeFiled);
  const currentPermit = filedPermits.find(permit => !hasFlightChangedSinceFiling(flight, permit));
  if (currentPermit) {
    const wasFiledLate =
      currentPermit.submittedAt !== null &&
      getLocalDate(currentPermit.submittedAt, MADRID_TIME_ZONE) > date;
    return wasFiledLate ? { code: 'noticeLate', level: 'high', date } : null;
  }
  if (filedPermits.length > 0) return { code: 'noticeOutdated', level: 'high', date };
  if (permits.some(permit => permit.status === 'refused'))
    return { code: 'noticeRefused', level: 'high' };
  return today > date
    ? { code: 'noticeLate', level: 'high', date }
    : { code: 'noticeDue', level: 'caution', date };
}
