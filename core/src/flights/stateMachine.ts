import type { Flight } from '../records/entities';
import type { FlightStatus } from '../records/flight';
import type { User } from '../records/user';

const NEXT_STATUSES: Record<FlightStatus, readonly FlightStatus[]> = {
  draft: ['planned', 'pending_approval', 'cancelled'],
  planned: ['in_progress', 'pending_approval', 'cancelled'],
  pending_approval: ['approved', 'rejected', 'cancelled'],
  approved: ['in_progress', 'pending_approval', 'cancelled'],
  rejected: ['pending_approval', 'planned', 'cancelled'],
  in_progress: ['completed'],
  completed: [],
  cancelled: [],
};

export function canTransition(from: FlightStatus, to: FlightStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

/** Only the pilots of a team with an active Business plan need approval. */
export function getSubmittedStatus(user: Pick<User, 'plan' | 'role'>): FlightStatus {
  return user.plan === 'business' && user.role === 'pilot' ? 'pending_approval' : 'planned';
}

export function isFlownStatus(status: unknown): boolean {
  return status === 'in_progress' || status === 'completed';
}

export function isFinishedStatus(status: FlightStatus): boolean {
  return status === 'completed' || status === 'cancelled';
}

export function isTakeOff(fromStatus: unknown, toStatus: unknown): boolean {
  return !isFlownStatus(fromStatus) && isFlownStatus(toStatus);
}

/** Whether `status` is one that `getSubmittedStatus` returns. */
export function isSubmissionStatus(status: unknown): boolean {
  return status === 'planned' || status === 'pending_approval';
}

/** Whether a flight in `status` has been submitted, and so counts against the plan. */
export function isCountedStatus(status: unknown): boolean {
  return status !== undefined && status !== 'draft' && status !== 'cancelled';
}

type StatusFields = Pick<Flight, 'status' | 'flownWhile'>;

function resolveFlownStatus(
  previous: StatusFields,
  status: FlightStatus,
  submittedStatus: FlightStatus,
): StatusFields {
  if (previous.status === 'completed') return previous;
  const statusAtTakeOff = previous.status === 'draft' ? submittedStatus : previous.status;
  const wasCleared =
    statusAtTakeOff === 'in_progress' || canTransition(statusAtTakeOff, 'in_progress');
  return { status, flownWhile: wasCleared ? previous.flownWhile : statusAtTakeOff };
}

/**
 * The status that the server stores when a client asks for `requested.status`, or null if the
 * request is illegal. A flight with actual times is always accepted, and is flagged in
 * `flownWhile` if it was not cleared to start. Approval decisions never come from a client.
 */
export function resolveRequestedStatus(
  previous: StatusFields,
  requested: Pick<Flight, 'status' | 'actualStart' | 'actualEnd'>,
  user: Pick<User, 'plan' | 'role'>,
): StatusFields | null {
  const { status, actualStart, actualEnd } = requested;
  if (status === previous.status) return previous;
  if (status === 'approved' || status === 'rejected') return null;

  const submittedStatus = getSubmittedStatus(user);
  const hasActualTimes = actualStart !== null && (status === 'in_progress' || actualEnd !== null);
  if (isFlownStatus(status) && hasActualTimes)
    return resolveFlownStatus(previous, status, submittedStatus);

  const nextStatus = isSubmissionStatus(status) ? submittedStatus : status;
  // A pilot who has left the team, or whose team's plan lapsed, no longer has an approver.
  const isApprovalWaived =
    nextStatus === 'planned' && ['pending_approval', 'approved'].includes(previous.status);
  const isLegal =
    isApprovalWaived ||
    nextStatus === previous.status ||
    canTransition(previous.status, nextStatus);
  return isLegal ? { status: nextStatus, flownWhile: previous.flownWhile } : null;
}
