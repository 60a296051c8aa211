import { isTeamManager } from '@vencejo/core';
import type { ApprovalRequest, FlightApproval } from '@vencejo/core';
import { randomUUID } from 'node:crypto';
import { approvals } from '../../db/schema/team';
import { HttpError } from '../../http/errors';
import { recordActivity } from './activity';
import { loadTeamFlight, patchRecord } from './teamFlights';
import { assertPermitted, enforceTeamPlan } from './teamScope';
import type { TeamScope } from './teamScope';

export async function decideFlight(scope: TeamScope, request: ApprovalRequest): Promise<void> {
  const { transaction, user, now } = scope;
  const { flightId, planVersion, decision, comment } = request;
  assertPermitted(isTeamManager(user));
  await enforceTeamPlan(scope);
  const { row, flight } = await loadTeamFlight(scope, flightId);
  if (flight.status !== 'pending_approval')
    throw new HttpError(409, 'flight_not_pending', `The flight has status ${flight.status}`);
  if (flight.planVersion !== planVersion) {
    const message = `planVersion ${planVersion} is not the current version, ${flight.planVersion}`;
    throw new HttpError(409, 'flight_plan_changed', message);
  }

  const approvalId = randomUUID();
  await transaction
    .insert(approvals)
    .values({ ...request, id: approvalId, approverId: user.id, at: now });
  const approval: FlightApproval = {
    decision,
    comment,
    approverName: user.name,
    at: now.toISOString(),
  };
  await patchRecord(scope, row, { status: decision, approval });
  await recordActivity(scope, {
    verb: `flight_${decision}`,
    targetId: flightId,
    targetName: flight.title,
    approvalId,
  });
}
