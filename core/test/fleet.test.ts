import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  canClassFlyCategory,
  findDroneBySerial,
  FLIGHT_CATEGORIES,
  getCredentialExpiryState,
  getDroneName,
  getDroneRequirements,
  getMaintenanceDueState,
  isMassPlausibleForClass,
} from '../src';
import { buildDroneFields } from './support/records';

const TODAY = '2027-03-10';

describe('getDroneRequirements', () => {
  test.each([
    ['C0', 249, false, false, []],
    ['C0', 249, true, true, []],
    ['C0', 249, true, false, ['operatorRegistration']],
    ['C0', 600, false, true, ['operatorRegistration', 'trainingA1A3']],
    ['none', 249, false, false, []],
    ['none', 249, true, true, ['operatorRegistration']],
    ['none', 250, false, false, ['operatorRegistration', 'trainingA1A3']],
    ['C1', 240, false, false, ['trainingA1A3']],
    ['C2', 958, true, false, ['operatorRegistration', 'trainingA1A3', 'certificateA2']],
    ['C3', 19_999, true, false, ['operatorRegistration', 'trainingA1A3']],
    ['C3', 20_000, true, false, ['operatorRegistration', 'trainingA1A3', 'insurance']],
  ] as const)(
    '%s, %d g, camera %s, toy %s requires %j',
    (classMark, massGrams, hasCamera, isToy, expected) => {
      const requirements = getDroneRequirements({ classMark, massGrams, hasCamera, isToy });
      expect(requirements.map(({ code }) => code)).toEqual(expected);
    },
  );

  test('lists every reason that applies', () => {
    expect(getDroneRequirements(buildDroneFields({ classMark: 'C1', massGrams: 720 }))).toEqual([
      { code: 'operatorRegistration', reasons: ['massFrom250g', 'camera'] },
      { code: 'trainingA1A3', reasons: ['massFrom250g', 'classC1OrHigher'] },
    ]);
  });
});

test.each([
  ['C0', 249, true],
  ['C0', 250, false],
  ['C1', 899, true],
  ['C1', 900, false],
  ['C2', 4000, false],
  ['C3', 25_000, false],
  ['none', 90_000, true],
] as const)('isMassPlausibleForClass: %s at %d g is %s', (classMark, massGrams, expected) => {
  expect(isMassPlausibleForClass({ classMark, massGrams })).toBe(expected);
});

test.each([
  ['C0', 249, ['open-A1', 'open-A3', 'specific']],
  ['C0', 600, ['open-A3', 'specific']],
  ['C1', 720, ['open-A1', 'open-A3', 'specific']],
  ['C2', 958, ['open-A2', 'open-A3', 'specific']],
  ['C4', 3000, ['open-A3', 'specific']],
  ['C5', 9000, ['specific']],
  ['none', 249, ['open-A1', 'open-A3', 'specific']],
  ['none', 250, ['open-A3', 'specific']],
  ['none', 25_000, ['specific']],
] as const)('canClassFlyCategory: %s at %d g flies %j', (classMark, massGrams, expected) => {
  const categories = FLIGHT_CATEGORIES.filter(category =>
    canClassFlyCategory({ classMark, massGrams }, category),
  );
  expect(categories).toEqual(expected);
});

test.each([
  ['DJI', 'Mini 4 Pro', 'DJI Mini 4 Pro'],
  ['Dji', 'DJI Mini 4 Pro', 'DJI Mini 4 Pro'],
])('getDroneName: %s and %s give %s', (manufacturer, model, expected) => {
  expect(getDroneName({ manufacturer, model })).toBe(expected);
});

describe('findDroneBySerial', () => {
  const drone = { ...buildDroneFields({ serial: 'ABCD3XYZ' }), id: randomUUID() };

  test.each(['abcd3xyz ', 'ABCD 3XYZ'])('matches %j', serial => {
    expect(findDroneBySerial([drone], serial)).toBe(drone);
  });

  test.each(['', 'ABCD3XY'])('does not match %j', serial => {
    expect(findDroneBySerial([drone], serial)).toBeUndefined();
  });
});

describe('getMaintenanceDueState', () => {
  test.each([
    ['2027-03-09', null, 0, 'overdue'],
    [TODAY, null, 0, 'dueSoon'],
    ['2027-03-24', null, 0, 'dueSoon'],
    ['2027-03-25', null, 0, 'scheduled'],
    [null, 50, 47 * 60, 'scheduled'],
    [null, 50, 49 * 60 + 50, 'dueSoon'],
    [null, 50, 50 * 60, 'overdue'],
    ['2028-01-01', 50, 49 * 60 + 50 + 15, 'overdue'],
    [null, null, 6000, 'scheduled'],
  ])(
    'due on %s or at %s h, after %d min, is %s',
    (dueDate, dueFlightHours, flownMinutes, expected) => {
      const action = { status: 'open', dueDate, dueFlightHours } as const;
      expect(getMaintenanceDueState(action, { today: TODAY, flownMinutes })).toBe(expected);
    },
  );

  test('a finished action is never overdue', () => {
    const action = { status: 'done', dueDate: '2026-01-01', dueFlightHours: 1 } as const;
    expect(getMaintenanceDueState(action, { today: TODAY, flownMinutes: 600 })).toBe('done');
  });
});

test.each([
  [null, 'valid'],
  ['2027-03-09', 'expired'],
  [TODAY, 'expiringSoon'],
  ['2027-05-09', 'expiringSoon'],
  ['2027-05-10', 'valid'],
])('getCredentialExpiryState: expiry %s is %s', (expiresOn, expected) => {
  expect(getCredentialExpiryState({ expiresOn }, TODAY)).toBe(expected);
});
