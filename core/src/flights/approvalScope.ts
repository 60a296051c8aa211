import type { EntityFields, FlightStatus } from '../records';
import { isSameValue } from '../sync';

/** The fields that an approval covers. */
export const APPROVED_FIELDS = [
  'geometry',
  'plannedStart',
  'durationMin',
  'maxHeightM',
  'category',
  'pilotId',
  'droneId',
] as const;

const SUBMITTED_STATUSES: readonly FlightStatus[] = ['planned', 'pending_approval', 'approved'];

export function hasApprovedFieldChanged(
  previous: EntityFields<'flight'>,
  next: EntityFields<'flight'>,
): boolean {
  return APPROVED_FIELDS.some(name => !isSameValue(previous[name], next[name]));
}

/** Whether a team pilot's edit from `previous` to `next` must be submitted for approval again. */
export function requiresNewApproval(
  previous: EntityFields<'flight'>,
  next: EntityFields<'flight'>,
): boolean {
  return SUBMITTED_STATUSES.includes(previous.status) && hasApprovedFieldChanged(previous, next);
}
