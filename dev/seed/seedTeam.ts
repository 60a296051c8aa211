import { compareFlightStarts, flightSchema, MS_PER_DAY, MS_PER_HOUR } from '@vencejo/core';
import type { ActivityVerb, Flight, TaskRequest } from '@vencejo/core';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../server/src/context';
import { recordActivity } from '../../server/src/features/team/activity';
import { decideFlight } from '../../server/src/features/team/approvals';
import { recordMemberActivity } from '../../server/src/features/team/members';
import { sendInvite } from '../../server/src/features/team/sentInvites';
import { createTask, setTaskStatus } from '../../server/src/features/team/tasks';
import { findMemberFlights } from '../../server/src/features/team/teamFlights';
import { runInTeam } from '../../server/src/features/team/teamScope';
import type { TeamScope } from '../../server/src/features/team/teamScope';
import { getRelativeDate, HISTORY_DAYS } from './seedHistory';

const INVITED_EMAIL = 'invited@vencejo.test';

/** A team action and the past time at which it ran. */
interface PastAction {
  userId: string;
  atMs: number;
  run(scope: TeamScope): Promise<void>;
}

function getMsHoursAgo(hourCount: number): number {
  return Date.now() - hourCount * MS_PER_HOUR;
}

function listFlightEvents(
  { id, ownerId, title, status, actualEnd }: Flight,
  index: number,
): PastAction[] {
  if (!ownerId) return [];
  const submissionVerb = status === 'planned' ? 'flight_planned' : 'flight_submitted';
  const verb: ActivityVerb = actualEnd ? 'flight_completed' : submissionVerb;
  return [
    {
      userId: ownerId,
      atMs: actualEnd ? Date.parse(actualEnd) : getMsHoursAgo(24 + (index % 7) * 0.7),
      run: scope =>
        recordActivity(scope, { verb, targetId: id, targetName: title, targetUserId: ownerId }),
    },
  ];
}

function listTaskActions(ownerId: string, pilotId: string, flightId: string): PastAction[] {
  const doneTaskId = randomUUID();
  const tasks: (Partial<TaskRequest> & { title: string })[] = [
    { id: doneTaskId, title: 'Actualizar el firmware del mando' },
    { title: 'Avisar al propietario de la finca', dueDate: getRelativeDate(1), flightId },
    { title: 'Renew the liability insurance', assigneeId: ownerId, dueDate: getRelativeDate(12) },
  ];
  const defaults = { assigneeId: pilotId, dueDate: null, flightId: null };
  return [
    ...tasks.map((task, index) => ({
      userId: ownerId,
      atMs: getMsHoursAgo(52 - index * 22.6),
      run: (scope: TeamScope) => createTask(scope, { id: randomUUID(), ...defaults, ...task }),
    })),
    {
      userId: pilotId,
      atMs: getMsHoursAgo(4.2),
      run: scope => setTaskStatus(scope, doneTaskId, 'done'),
    },
  ];
}

/** Adds tasks, an approval, an invite and the activity behind the team's seeded flights. */
export async function seedTeam(
  context: AppContext,
  ownerId: string,
  pilotId: string,
): Promise<void> {
  const rows = await runInTeam(context, ownerId, findMemberFlights);
  const flights = rows
    .map(({ id, fields }) => ({ ...flightSchema.parse(fields), id }))
    .sort(compareFlightStarts);
  const nextFlight = flights.find(({ status }) => status === 'pending_approval');
  if (!nextFlight) throw new Error('The sample team has no flight with status pending_approval');
  const { id: flightId, planVersion } = nextFlight;
  const comment = 'Lleva un observador: hay una línea eléctrica al norte.';

  const actions: PastAction[] = [
    {
      userId: pilotId,
      atMs: Date.now() - (HISTORY_DAYS + 2) * MS_PER_DAY,
      run: scope => recordMemberActivity(scope, 'member_joined', scope.user),
    },
    ...flights.flatMap(listFlightEvents),
    ...listTaskActions(ownerId, pilotId, flightId),
    {
      userId: ownerId,
      atMs: getMsHoursAgo(1.5),
      run: scope => decideFlight(scope, { flightId, planVersion, decision: 'approved', comment }),
    },
  ];
  for (const { userId, atMs, run } of actions.sort((first, second) => first.atMs - second.atMs))
    await runInTeam({ ...context, getNow: () => new Date(atMs) }, userId, run);
  await sendInvite(context, ownerId, INVITED_EMAIL);
}
