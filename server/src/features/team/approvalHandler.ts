import {
  hasApprovedFieldChanged,
  isFlownStatus,
  isSubmissionStatus,
  requiresNewApproval,
} from '@vencejo/core';
import type { ActivityVerb, EntityFields, FlightStatus } from '@vencejo/core';
import { HttpError } from '../../http/errors';
import type { RecordHandler, RecordPut } from '../sync/recordHandler';
import { recordActivity } from './activity';
import { loadTeam } from './teamScope';

type FlightFields = EntityFields<'flight'>;
type FlightPut = RecordPut<FlightFields>;

const STATUS_VERBS: Partial<Record<FlightStatus, ActivityVerb>> = {
  planned: 'flight_planned',
  pending_approval: 'flight_submitted',
  in_progress: 'flight_started',
  completed: 'flight_completed',
  cancelled: 'flight_cancelled',
};

function hasPlanChanged({ previous, fields }: FlightPut): boolean {
  return previous !== null && hasApprovedFieldChanged(previous, fields);
}

/** Naming another pilot would take the flight out of the logbook of the one who flew it. */
function assertFlownPilotKept({ previous, fields }: FlightPut): void {
  if (previous && isFlownStatus(previous.status) && fields.pilotId !== previous.pilotId)
    throw new HttpError(403, 'invalid_pilot', 'pilotId cannot change after take-off');
}

/** An edit to a submitted plan is a new submission, whatever status the client sent with it. */
function resolveStatus({ previous, fields }: FlightPut, needsApproval: boolean): FlightStatus {
  const { status } = fields;
  const isClearedPlanEdited =
    (status === 'planned' || status === 'approved') &&
    previous !== null &&
    requiresNewApproval(previous, fields);
  const isNewRequest = status === 'pending_approval' && previous?.status !== status;
  if (!isClearedPlanEdited && !isNewRequest) return status;
  return needsApproval ? 'pending_approval' : 'planned';
}

function applyApprovalRules(put: FlightPut, needsApproval: boolean): FlightFields {
  const { user, previous, fields } = put;
  const status = resolveStatus(put, needsApproval);
  const hasStatusChanged = status !== previous?.status;
  const isNewVersion = status === 'pending_approval' && (hasStatusChanged || hasPlanChanged(put));
  const isSubmittedToTeam =
    isSubmissionStatus(status) && (hasStatusChanged || fields.pilotId !== previous?.pilotId);
  const isFlownPlanEdited =
    needsApproval && fields.teamId !== null && isFlownStatus(status) && hasPlanChanged(put);
  const isDecisionObsolete = isSubmissionStatus(status) || isFlownPlanEdited;
  return {
    ...fields,
    status,
    teamId: isSubmittedToTeam ? user.teamId : fields.teamId,
    planVersion: (previous?.planVersion ?? 0) + (isNewVersion ? 1 : 0),
    approval: isDecisionObsolete ? null : (previous?.approval ?? null),
    flownWhile: fields.flownWhile ?? (isFlownPlanEdited ? 'pending_approval' : null),
  };
}

function findActivityVerb(
  previous: FlightFields | null,
  { status, planVersion }: FlightFields,
): ActivityVerb | undefined {
  const isUnchanged = status === previous?.status && planVersion === previous.planVersion;
  return isUnchanged ? undefined : STATUS_VERBS[status];
}

/** Runs after `flightHandler`, which has validated the transition and the pilot. */
export const approvalHandler: RecordHandler<FlightFields> = {
  async preparePut(put) {
    const { transaction, user, id, previous } = put;
    assertFlownPilotKept(put);
    if (user.teamId === null) return applyApprovalRules(put, false);

    const team = await loadTeam(transaction, user.teamId);
    const fields = applyApprovalRules(put, team.isActive && user.role === 'pilot');
    const verb = findActivityVerb(previous, fields);
    if (verb && fields.teamId === team.id) {
      await recordActivity(
        { ...put, team },
        { verb, targetId: id, targetName: fields.title, targetUserId: fields.ownerId },
      );
    }
    return fields;
  },
};
