import {
  activityQuerySchema,
  approvalRequestSchema,
  idSchema,
  inviteRequestSchema,
  roleChangeSchema,
  taskRequestSchema,
  taskUpdateSchema,
  teamRenameSchema,
} from '@vencejo/core';
import type { User } from '@vencejo/core';
import type { Request, RequestHandler, Router } from 'express';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { getCaller, getCallerId } from '../../http/caller';
import { parseInput } from '../../http/errors';
import { createRateLimit } from '../../http/rateLimit';
import { loadActivityPage } from './activity';
import { decideFlight } from './approvals';
import { loadUnreadableDroneMinutes } from './droneMinutes';
import { changeMemberRole, removeMember } from './members';
import { loadTeamOverview, renameTeam } from './overview';
import { answerInvite, listReceivedInvites } from './receivedInvites';
import { revokeInvite, sendInvite } from './sentInvites';
import { createTask, deleteTask, setTaskStatus } from './tasks';
import { runInTeam } from './teamScope';
import type { TeamScope } from './teamScope';

const pathSchema = z.object({ id: idSchema });

function parsePathId(request: Request): string {
  return parseInput(pathSchema, request.params).id;
}

function createInviteHandler(context: AppContext): RequestHandler {
  const limitRecipient = createRateLimit(context, {
    name: 'invite-recipient',
    maxCount: 3,
    windowSeconds: 15 * 60,
  });
  const limitSender = createRateLimit(context, {
    name: 'invite-sender',
    maxCount: 50,
    windowSeconds: 24 * 60 * 60,
  });
  return async (request, response) => {
    const { email } = parseInput(inviteRequestSchema, request.body);
    const userId = getCallerId(response);
    await limitRecipient(`${userId}:${email}`);
    await limitSender(userId);
    await sendInvite(context, userId, email);
    response.status(204).end();
  };
}

function createAnswerHandler(context: AppContext, status: 'accepted' | 'declined'): RequestHandler {
  return async (request, response) => {
    await answerInvite(context, getCallerId(response), parsePathId(request), status);
    response.status(204).end();
  };
}

export function addTeamRoutes(router: Router, context: AppContext): void {
  function addQuery(
    path: string,
    loadBody: (user: User, request: Request) => Promise<object>,
  ): void {
    router.get(path, async (request, response) => {
      response.set('Cache-Control', 'no-store').json(await loadBody(getCaller(response), request));
    });
  }

  function addCommand(
    method: 'post' | 'patch' | 'delete',
    path: string,
    runCommand: (scope: TeamScope, request: Request) => Promise<void>,
  ): void {
    router[method](path, async (request, response) => {
      await runInTeam(context, getCallerId(response), scope => runCommand(scope, request));
      response.status(204).end();
    });
  }

  addQuery('/team', user => loadTeamOverview(context, user));
  addQuery('/team/drone-minutes', user => loadUnreadableDroneMinutes(context.db, user));
  addQuery('/team/activity', (user, { query }) =>
    loadActivityPage(context.db, user, parseInput(activityQuerySchema, query)),
  );
  addCommand('patch', '/team', (scope, { body }) =>
    renameTeam(scope, parseInput(teamRenameSchema, body).name),
  );
  addCommand('patch', '/team/members/:id', (scope, request) =>
    changeMemberRole(scope, parsePathId(request), parseInput(roleChangeSchema, request.body).role),
  );
  addCommand('delete', '/team/members/:id', (scope, request) =>
    removeMember(scope, parsePathId(request)),
  );
  addCommand('post', '/team/approvals', (scope, { body }) =>
    decideFlight(scope, parseInput(approvalRequestSchema, body)),
  );

  addCommand('post', '/team/tasks', (scope, { body }) =>
    createTask(scope, parseInput(taskRequestSchema, body)),
  );
  addCommand('patch', '/team/tasks/:id', (scope, request) =>
    setTaskStatus(scope, parsePathId(request), parseInput(taskUpdateSchema, request.body).status),
  );
  addCommand('delete', '/team/tasks/:id', (scope, request) =>
    deleteTask(scope, parsePathId(request)),
  );

  router.post('/team/invites', createInviteHandler(context));
  addCommand('delete', '/team/invites/:id', (scope, request) =>
    revokeInvite(scope, parsePathId(request)),
  );
  addQuery('/invites', async user => ({ invites: await listReceivedInvites(context, user) }));
  router.post('/invites/:id/accept', createAnswerHandler(context, 'accepted'));
  router.post('/invites/:id/decline', createAnswerHandler(context, 'declined'));
}
