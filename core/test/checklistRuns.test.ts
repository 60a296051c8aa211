import { expect, test } from 'vitest';
import { findLatestChecklistRun, isPreflightRunValid, MS_PER_HOUR } from '../src';
import type { ChecklistSubject } from '../src';

const SUBJECT: ChecklistSubject = { droneId: 'first', center: [-2.75, 39.62] };
const RUN = {
  phase: 'preflight',
  completedAt: '2027-03-01T10:00:00.000Z',
  subject: SUBJECT,
} as const;

test.each<[string, Partial<ChecklistSubject>, number, boolean]>([
  ['the same drone and site an hour later', {}, 1, true],
  ['another drone', { droneId: 'second' }, 1, false],
  ['another site', { center: [-3.7, 40.4] }, 1, false],
  ['the same drone and site 12 hours later', {}, 12, false],
])('the validity of a pre-flight run for %s', (_name, overrides, elapsedHours, expected) => {
  const nowMs = Date.parse(RUN.completedAt) + elapsedHours * MS_PER_HOUR;
  expect(isPreflightRunValid(RUN, { ...SUBJECT, ...overrides }, nowMs)).toBe(expected);
});

test('the run that was completed last represents its phase', () => {
  const laterRun = { ...RUN, completedAt: '2027-03-02T10:00:00.000Z' };
  expect(findLatestChecklistRun([laterRun, RUN], 'preflight')).toBe(laterRun);
});
