import { expect, test } from 'vitest';
import { BYTES_PER_MB, computeAllowance, listUpgradePlans, rollOverUsage } from '../src';

test.each([
  ['free', 'flights', 6, 4, 'available'],
  ['free', 'flights', 9, 1, 'low'],
  ['free', 'flights', 10, 0, 'exhausted'],
  ['free', 'drones', 5, 0, 'exhausted'],
  ['free', 'storage', 45 * BYTES_PER_MB, 5 * BYTES_PER_MB, 'low'],
  ['pro', 'flights', 5000, Infinity, 'available'],
  ['pro', 'seats', 0, 0, 'exhausted'],
  ['business', 'questions', 300, 0, 'exhausted'],
] as const)('%s with %s at %i leaves %d (%s)', (plan, limit, used, remaining, level) => {
  expect(computeAllowance(plan, limit, used)).toMatchObject({ remaining, level });
});

test.each([
  ['free', ['pro', 'business']],
  ['pro', ['business']],
  ['business', []],
] as const)('the upgrades from %s are %j', (plan, expectedPlans) => {
  expect(listUpgradePlans(plan)).toEqual(expectedPlans);
});

test('a new month resets only the monthly counts', () => {
  const used = { drones: 2, flights: 10, reports: 1, questions: 20, storage: 99, seats: 3 };
  const resetsAt = '2027-09-30T22:00:00.000Z';
  expect(rollOverUsage({ used, resetsAt }, Date.parse(resetsAt))).toEqual({
    used: { ...used, flights: 0, reports: 0, questions: 0 },
    resetsAt: '2027-10-31T23:00:00.000Z',
  });
});
