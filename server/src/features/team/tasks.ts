import { isTeamManager } from '@vencejo/core';
import type { TaskRequest, TaskStatus, TeamTask, User } from '@vencejo/core';
import { and, desc, eq, getTableColumns, or, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { tasks } from '../../db/schema/team';
import { defineStatement } from '../../db/statement';
import { HttpError } from '../../http/errors';
import { recordActivity } from './activity';
import { loadMember } from './members';
import { loadTeamFlight } from './teamFlights';
import { assertPermitted, enforceTeamPlan } from './teamScope';
import type { TeamScope } from './teamScope';

const MAX_LISTED_DONE_TASKS = 20;

const { updatedAt, ...taskColumns } = getTableColumns(tasks);

/** A manager reads all of the team's tasks, and a pilot their own. */
const isReadable = and(
  eq(tasks.teamId, sql.placeholder('teamId')),
  or(sql`${sql.placeholder('isManager')}`, eq(tasks.assigneeId, sql.placeholder('userId'))),
);

const selectOpenTasks = defineStatement('select_open_tasks', db =>
  db
    .select(taskColumns)
    .from(tasks)
    .where(and(isReadable, eq(tasks.status, 'open')))
    .orderBy(tasks.dueDate, updatedAt),
);

const selectDoneTasks = defineStatement('select_done_tasks', db =>
  db
    .select(taskColumns)
    .from(tasks)
    .where(and(isReadable, eq(tasks.status, 'done')))
    .orderBy(desc(updatedAt))
    .limit(MAX_LISTED_DONE_TASKS),
);

const selectTask = defineStatement('select_task', db =>
  db
    .select(taskColumns)
    .from(tasks)
    .where(and(isReadable, eq(tasks.id, sql.placeholder('taskId')))),
);

function describeReader(teamId: string, user: User): Record<string, unknown> {
  return { teamId, userId: user.id, isManager: isTeamManager(user) };
}

/** Every open task by due date, then the most recently completed ones. */
export async function listTasks(db: Queryable, teamId: string, user: User): Promise<TeamTask[]> {
  const reader = describeReader(teamId, user);
  return (await Promise.all([selectOpenTasks(db, reader), selectDoneTasks(db, reader)])).flat();
}

async function loadTask({ transaction, team, user }: TeamScope, taskId: string): Promise<TeamTask> {
  const [task] = await selectTask(transaction, { ...describeReader(team.id, user), taskId });
  if (!task) throw new HttpError(404, 'task_not_found', `The caller has no task ${taskId}`);
  return task;
}

export async function createTask(scope: TeamScope, task: TaskRequest): Promise<void> {
  const { transaction, user, team, now } = scope;
  assertPermitted(isTeamManager(user));
  await enforceTeamPlan(scope);
  const assignee = await loadMember(scope, task.assigneeId);
  const linked = task.flightId ? await loadTeamFlight(scope, task.flightId) : null;
  const { rowCount } = await transaction
    .insert(tasks)
    .values({
      ...task,
      teamId: team.id,
      assigneeId: assignee.id,
      flightTitle: linked?.flight.title,
      status: 'open',
      updatedAt: now,
    })
    .onConflictDoNothing();
  if (rowCount)
    await recordActivity(scope, {
      verb: 'task_assigned',
      targetId: task.id,
      targetName: task.title,
    });
}

export async function setTaskStatus(
  scope: TeamScope,
  taskId: string,
  status: TaskStatus,
): Promise<void> {
  const { transaction, now } = scope;
  const task = await loadTask(scope, taskId);
  await enforceTeamPlan(scope);
  if (task.status === status) return;
  await transaction.update(tasks).set({ status, updatedAt: now }).where(eq(tasks.id, taskId));
  if (status === 'done')
    await recordActivity(scope, {
      verb: 'task_completed',
      targetId: taskId,
      targetName: task.title,
    });
}

export async function deleteTask(scope: TeamScope, taskId: string): Promise<void> {
  assertPermitted(isTeamManager(scope.user));
  await enforceTeamPlan(scope);
  const task = await loadTask(scope, taskId);
  await scope.transaction.delete(tasks).where(eq(tasks.id, task.id));
}
