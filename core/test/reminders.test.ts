import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { maintenanceActionSchema, planReminders } from '../src';
import type { Drone, MaintenanceAction } from '../src';
import { buildCredentialFields, buildDroneFields } from './support/records';

const TODAY = '2027-03-25';

function planForCredentials(...expiryDates: (string | null)[]) {
  const credentials = expiryDates.map(expiresOn => ({
    ...buildCredentialFields({ expiresOn }),
    id: randomUUID(),
  }));
  return planReminders({ credentials, actions: [], drones: [] }, TODAY).map(
    ({ fireDate }) => fireDate,
  );
}

function planForAction(
  overrides: Partial<MaintenanceAction>,
  droneStatus: Drone['status'] = 'active',
) {
  const drone = { ...buildDroneFields({ status: droneStatus }), id: randomUUID() };
  const fields = { droneId: drone.id, title: 'Propellers', dueDate: '2027-04-10', ...overrides };
  const action = { ...maintenanceActionSchema.parse(fields), id: randomUUID() };
  return planReminders({ credentials: [], actions: [action], drones: [drone] }, TODAY).map(
    ({ fireDate }) => fireDate,
  );
}

test.each([
  ['2027-04-01', [TODAY, '2027-03-31']],
  ['2027-03-31', ['2027-03-30']],
  ['2027-03-26', [TODAY]],
  [TODAY, []],
  [null, []],
])('a credential that expires on %s has reminders on %j', (expiresOn, expected) => {
  expect(planForCredentials(expiresOn)).toEqual(expected);
});

test('reminders are ordered by date across records', () => {
  expect(planForCredentials('2027-05-12', '2027-05-10')).toEqual([
    '2027-05-03',
    '2027-05-05',
    '2027-05-09',
    '2027-05-11',
  ]);
});

test('an open action has reminders 7 days and 1 day before its due date', () => {
  expect(planForAction({})).toEqual(['2027-04-03', '2027-04-09']);
});

test('a finished action has no reminders', () => {
  expect(planForAction({ status: 'done' })).toEqual([]);
});

test('an action of a retired drone has no reminders', () => {
  expect(planForAction({}, 'retired')).toEqual([]);
});
