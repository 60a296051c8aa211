import {
  isCountedStatus,
  isFlownStatus,
  requiresNewApproval,
  resolveRequestedStatus,
} from '@vencejo/core';
import type { EntityFields } from '@vencejo/core';
import { and, eq } from 'drizzle-orm';
import { users } from '../../db/schema/users';
import { HttpError } from '../../http/errors';
import { claimMonthlyUsage } from '../plans/limits';
import type { RecordHandler, RecordPut } from '../sync/recordHandler';

type FlightFields = EntityFields<'flight'>;

/** Only a team's owner and admins may name another member as the pilot. */
async function resolvePilotId({
  transaction,
  user,
  previous,
  fields,
}: RecordPut<FlightFields>): Promise<string> {
  const pilotId = fields.pilotId ?? user.id;
  if (pilotId === user.id || pilotId === previous?.pilotId) return pilotId;
  if (user.teamId && user.plan === 'business' && user.role !== 'pilot') {
    const memberCount = await transaction.$count(
      users,
      and(eq(users.id, pilotId), eq(users.teamId, user.teamId)),
    );
    if (memberCount > 0) return pilotId;
  }
  throw new HttpError(403, 'invalid_pilot', `The caller cannot assign pilotId ${pilotId}`);
}

/** A retired drone takes no new flights, but one that was really flown is still accepted. */
function assertDroneAvailable(
  { previous, fields, referencedRows }: RecordPut<FlightFields>,
  isSubmission: boolean,
): void {
  const isNewUse = isSubmission || fields.droneId !== previous?.droneId;
  const isRetired = referencedRows.some(drone => drone.fields.status === 'retired');
  if (isRetired && isNewUse && !isFlownStatus(fields.status)) {
    throw new HttpError(409, 'drone_retired', `Drone ${fields.droneId} is retired`);
  }
}

/** An approval covers only the plan that the approver saw. */
function isFlownOutsideApproval({ previous, fields }: RecordPut<FlightFields>): boolean {
  return (
    previous?.status === 'approved' &&
    isFlownStatus(fields.status) &&
    requiresNewApproval(previous, fields)
  );
}

export const flightHandler: RecordHandler<FlightFields> = {
  async preparePut(put) {
    const { id, user, previous, fields } = put;
    const { status = 'draft', flownWhile = null, teamId = null } = previous ?? {};
    const resolved = resolveRequestedStatus({ status, flownWhile }, fields, user);
    if (!resolved)
      throw new HttpError(
        409,
        'invalid_transition',
        `A flight cannot go from ${status} to ${fields.status}`,
      );

    const isSubmission = isCountedStatus(resolved.status) && !isCountedStatus(status);
    assertDroneAvailable(put, isSubmission);
    if (isSubmission) await claimMonthlyUsage(put, 'flights', id);
    return {
      ...fields,
      status: resolved.status,
      flownWhile: isFlownOutsideApproval(put) ? 'pending_approval' : resolved.flownWhile,
      pilotId: await resolvePilotId(put),
      teamId: isSubmission ? user.teamId : teamId,
    };
  },

  async prepareDelete({ previous }) {
    if (previous.status !== 'draft') {
      throw new HttpError(
        409,
        'flight_not_draft',
        `A flight with status ${previous.status} cannot be deleted`,
      );
    }
  },
};
