import type { FlightStatus } from '../records/flight';
import type { User } from '../records/user';

const NEXT_STATUSES: Record<FlightStatus, readonly FlightStatus[]> = {
  draft: ['planned', 'pending_approval', 'cancelled'],
  planned: ['in_progress', 'cancelled'],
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
