import { randomUUID } from 'node:crypto';
import { buildFlightFields } from '../../../core/test/support/records';
import { createLocalReceipt } from '../../../dev/billing/localReceipt';
import { buildPdfContent } from '../support/fileRequests';
import { CALLERS, MEMBERS } from './fixture';
import type { AccessFixture, Caller } from './fixture';

interface RouteRequest {
  /** Replaces the route's path parameter. */
  parameter?: string | null;
  query?: Record<string, unknown>;
  body?: object;
  file?: Buffer;
}

export interface RouteCase {
  route: string;
  /** Distinguishes several cases of one route. */
  variant?: string;
  allowed: readonly Caller[];
  buildRequest?(fixture: AccessFixture): RouteRequest;
  /** A successful request alters the fixture, so it needs one of its own. */
  altersFixture?: boolean;
}

export const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/request',
  'POST /auth/verify',
  'GET /auth/link',
];

const MANAGERS = ['owner', 'admin'] as const;
export const FLIGHT_READERS = [...MANAGERS, 'pilot'] as const;

/** A route that serves public data or acts only on the caller's own account. */
function allowEveryUser(route: string, request: RouteRequest = {}): RouteCase {
  return { route, allowed: CALLERS, buildRequest: () => request };
}

function buildRemovalCase(target: Caller, allowed: readonly Caller[]): RouteCase {
  return {
    route: 'DELETE /team/members/:id',
    variant: target,
    allowed,
    buildRequest: ({ accounts }) => ({ parameter: accounts[target].user.id }),
    altersFixture: true,
  };
}

function buildRoleCase(target: Caller, role: string, allowed: readonly Caller[]): RouteCase {
  return {
    route: 'PATCH /team/members/:id',
    variant: `${target} to ${role}`,
    allowed,
    buildRequest: ({ accounts }) => ({ parameter: accounts[target].user.id, body: { role } }),
    altersFixture: true,
  };
}

function buildInviteCase(route: string, allowed: readonly Caller[]): RouteCase {
  return {
    route,
    allowed,
    buildRequest: ({ inviteId }) => ({ parameter: inviteId }),
    altersFixture: true,
  };
}

function buildTaskRequest(assigneeId: string, flightId?: string): RouteRequest {
  return { body: { id: randomUUID(), title: 'Pack the case', assigneeId, flightId } };
}

export const ROUTE_CASES: RouteCase[] = [
  allowEveryUser('GET /account'),
  { ...allowEveryUser('DELETE /account'), altersFixture: true },
  { ...allowEveryUser('DELETE /auth/session'), altersFixture: true },
  allowEveryUser('GET /sync'),
  allowEveryUser('POST /sync', { body: { changes: [] } }),
  allowEveryUser('POST /sync/missing-revisions', { body: { revisions: [] } }),
  allowEveryUser('GET /airspace', { query: { bbox: '-2.8,39.6,-2.7,39.7' } }),
  allowEveryUser('GET /weather', { query: { lat: 39.62, lon: -2.75 } }),
  allowEveryUser('GET /places', { query: { q: '39.62, -2.75' } }),
  allowEveryUser('POST /site', { body: { area: buildFlightFields().geometry } }),
  allowEveryUser('POST /files', { file: buildPdfContent() }),
  allowEveryUser('POST /reports', { body: { id: randomUUID(), kind: 'logbook' } }),
  allowEveryUser('POST /permits/summary-mail', {
    body: { flightTitle: 'Survey', summary: 'Area' },
  }),
  allowEveryUser('GET /assistant/history'),
  allowEveryUser('GET /invites'),
  allowEveryUser('GET /team/drone-minutes'),
  {
    route: 'POST /billing/verify',
    variant: "the pilot's purchase",
    allowed: ['pilot'],
    buildRequest: ({ accounts }) => ({ body: createLocalReceipt('pro', accounts.pilot.user.id) }),
  },
  {
    route: 'GET /files/:key',
    variant: 'credential',
    allowed: ['pilot'],
    buildRequest: ({ files }) => ({ parameter: files.credential.storageKey }),
  },
  {
    route: 'GET /files/:key',
    variant: 'incident',
    allowed: FLIGHT_READERS,
    buildRequest: ({ files }) => ({ parameter: files.incident.storageKey }),
  },
  {
    route: 'POST /assistant',
    variant: 'submitted flight',
    allowed: FLIGHT_READERS,
    buildRequest: ({ recordIds }) => ({ body: { text: 'Can I fly?', flightId: recordIds.flight } }),
  },
  {
    route: 'POST /assistant',
    variant: 'draft',
    allowed: ['pilot'],
    buildRequest: ({ draftId }) => ({ body: { text: 'Can I fly?', flightId: draftId } }),
  },

  // These name no team, so `otherOwner` succeeds on their own.
  { route: 'GET /team', allowed: [...MEMBERS, 'otherOwner'] },
  {
    route: 'GET /team/activity',
    allowed: [...MANAGERS, 'otherOwner'],
    buildRequest: ({ accounts }) => ({ query: { actorId: accounts.pilot.user.id } }),
  },
  {
    route: 'PATCH /team',
    allowed: ['owner', 'otherOwner'],
    buildRequest: () => ({ body: { name: randomUUID() } }),
  },
  {
    route: 'POST /team/invites',
    allowed: [...MANAGERS, 'otherOwner'],
    buildRequest: () => ({ body: { email: `${randomUUID()}@example.test` } }),
  },

  buildInviteCase('DELETE /team/invites/:id', MANAGERS),
  buildInviteCase('POST /invites/:id/accept', ['invitee']),
  buildInviteCase('POST /invites/:id/decline', ['invitee']),
  buildRoleCase('pilot', 'admin', ['owner']),
  buildRoleCase('admin', 'pilot', ['owner']),
  buildRoleCase('admin', 'owner', []),
  buildRoleCase('owner', 'pilot', []),
  buildRoleCase('formerMember', 'admin', []),
  buildRemovalCase('pilot', [...MANAGERS, 'pilot']),
  buildRemovalCase('admin', MANAGERS),
  buildRemovalCase('owner', []),
  {
    route: 'POST /team/approvals',
    allowed: MANAGERS,
    buildRequest: ({ recordIds }) => ({
      body: { flightId: recordIds.flight, planVersion: 1, decision: 'approved' },
    }),
    altersFixture: true,
  },
  {
    route: 'POST /team/tasks',
    allowed: MANAGERS,
    buildRequest: ({ accounts, recordIds }) =>
      buildTaskRequest(accounts.pilot.user.id, recordIds.flight),
  },
  {
    route: 'POST /team/tasks',
    variant: 'private flight',
    allowed: [],
    buildRequest: ({ accounts, draftId }) => buildTaskRequest(accounts.pilot.user.id, draftId),
  },
  {
    route: 'POST /team/tasks',
    variant: 'assignee and flight of different teams',
    allowed: [],
    buildRequest: ({ accounts, recordIds }) =>
      buildTaskRequest(accounts.otherOwner.user.id, recordIds.flight),
  },
  {
    route: 'PATCH /team/tasks/:id',
    allowed: [...MANAGERS, 'pilot'],
    buildRequest: ({ taskId }) => ({ parameter: taskId, body: { status: 'done' } }),
    altersFixture: true,
  },
  {
    route: 'DELETE /team/tasks/:id',
    allowed: MANAGERS,
    buildRequest: ({ taskId }) => ({ parameter: taskId }),
    altersFixture: true,
  },
];
