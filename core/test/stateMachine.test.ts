import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FLIGHT_STATUSES, isFlownStatus, resolveRequestedStatus } from '../src';
import type { FlightStatus } from '../src';

const USERS = {
  solo: { plan: 'free', role: null },
  teamPilot: { plan: 'business', role: 'pilot' },
  admin: { plan: 'business', role: 'admin' },
  lapsedTeamPilot: { plan: 'free', role: 'pilot' },
} as const;
type UserKind = keyof typeof USERS;

function requestStatus(
  from: FlightStatus,
  status: FlightStatus,
  userKind: UserKind,
  hasTimes = false,
) {
  const instant = hasTimes ? '2027-03-01T10:00:00.000Z' : null;
  return resolveRequestedStatus(
    { status: from, flownWhile: null },
    { status, actualStart: instant, actualEnd: instant },
    USERS[userKind],
  );
}

test.each<[UserKind, FlightStatus, FlightStatus, FlightStatus | undefined]>([
  ['solo', 'draft', 'planned', 'planned'],
  ['solo', 'draft', 'pending_approval', 'planned'],
  ['admin', 'draft', 'planned', 'planned'],
  ['teamPilot', 'draft', 'planned', 'pending_approval'],
  ['teamPilot', 'rejected', 'pending_approval', 'pending_approval'],
  ['teamPilot', 'pending_approval', 'planned', 'pending_approval'],
  ['teamPilot', 'approved', 'pending_approval', 'pending_approval'],
  ['teamPilot', 'planned', 'pending_approval', 'pending_approval'],
  ['lapsedTeamPilot', 'pending_approval', 'planned', 'planned'],
  ['solo', 'planned', 'cancelled', 'cancelled'],
  ['admin', 'pending_approval', 'approved', undefined],
  ['teamPilot', 'pending_approval', 'in_progress', undefined],
  ['solo', 'draft', 'completed', undefined],
  ['solo', 'planned', 'draft', undefined],
  ['solo', 'cancelled', 'planned', undefined],
  ['solo', 'in_progress', 'cancelled', undefined],
])(
  '%s: from %s, a request for %s without actual times gives %s',
  (userKind, from, to, expected) => {
    expect(requestStatus(from, to, userKind)?.status).toBe(expected);
  },
);

test.each<[UserKind, FlightStatus, FlightStatus | null]>([
  ['solo', 'draft', null],
  ['solo', 'planned', null],
  ['solo', 'cancelled', 'cancelled'],
  ['teamPilot', 'approved', null],
  ['teamPilot', 'draft', 'pending_approval'],
  ['teamPilot', 'pending_approval', 'pending_approval'],
  ['teamPilot', 'rejected', 'rejected'],
])('%s: a flight flown while %s completes with the flag %s', (userKind, from, flownWhile) => {
  expect(requestStatus(from, 'completed', userKind, true)).toEqual({
    status: 'completed',
    flownWhile,
  });
});

function assertForAnyRequest(predicate: (from: FlightStatus, to: FlightStatus) => boolean) {
  const status = fc.constantFrom(...FLIGHT_STATUSES);
  const userKind = fc.constantFrom(...(Object.keys(USERS) as UserKind[]));
  fc.assert(
    fc.property(status, status, userKind, fc.boolean(), (from, ...request) =>
      predicate(from, requestStatus(from, ...request)?.status ?? from),
    ),
    { seed: 1, numRuns: 3000 },
  );
}

test('no request approves or rejects a flight', () => {
  assertForAnyRequest((from, to) => to === from || !['approved', 'rejected'].includes(to));
});

test('no request makes a flown flight unflown', () => {
  assertForAnyRequest((from, to) => !isFlownStatus(from) || isFlownStatus(to));
});

test('no request returns a flight to draft', () => {
  assertForAnyRequest((from, to) => to !== 'draft' || from === 'draft');
});
