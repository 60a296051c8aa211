import { expect, test } from 'vitest';
import { canRemoveMember, TEAM_ROLES } from '../src';

test.each([
  ['owner', ['admin', 'pilot']],
  ['admin', ['pilot']],
  ['pilot', []],
] as const)('%s removes other members with the roles %j', (actorRole, expectedRoles) => {
  const actor = { id: 'actor', role: actorRole };
  expect(TEAM_ROLES.filter(role => canRemoveMember(actor, { id: 'target', role }))).toEqual(
    expectedRoles,
  );
});

test('every member but the owner can leave', () => {
  const members = TEAM_ROLES.map(role => ({ id: role, role }));
  expect(members.filter(member => canRemoveMember(member, member))).toEqual(members.slice(1));
});
