import { describe, expect, test } from 'vitest';
import {
  findDroneFindings,
  findPaperworkFindings,
  maintenanceActionSchema,
  permitApplicationSchema,
} from '../src';
import { buildCredentialFields, buildDroneFields, buildFlightFields } from './support/records';

const ID = '00000000-0000-4000-8000-000000000001';
const buildFlight = (overrides = {}) => ({
  ...buildFlightFields({ plannedStart: '2027-01-12T10:00:00Z', isUrban: false, ...overrides }),
  id: ID,
});
const buildDrone = (overrides = {}) => ({ ...buildDroneFields(overrides), id: ID });
const buildCredential = (overrides = {}) => ({ ...buildCredentialFields(overrides), id: ID });
const buildAction = (overrides = {}) => ({
  ...maintenanceActionSchema.parse({ droneId: ID, title: 'Propellers', ...overrides }),
  id: ID,
});
const buildPermit = (overrides = {}) => ({
  ...permitApplicationSchema.parse({ flightId: ID, status: 'submitted', ...overrides }),
  id: ID,
});
const C2 = { classMark: 'C2', massGrams: 958 };

describe('drone findings', () => {
  const defaults = {
    flight: buildFlight(),
    drone: buildDrone(),
    actions: [],
    flownMinutes: 49 * 60 + 50,
  };

  test.each([
    ['a C0 drone in A1', {}, []],
    ['no drone', { drone: undefined }, ['droneMissing']],
    ['a retired drone', { drone: buildDrone({ status: 'retired' }) }, ['droneRetired']],
    ['a C2 drone in A1', { drone: buildDrone(C2) }, ['classCannotFlyCategory']],
    [
      'a 600 g C0 drone',
      { drone: buildDrone({ massGrams: 600 }) },
      ['classCannotFlyCategory', 'massExceedsClass'],
    ],
    [
      '121 m in Specific',
      { flight: buildFlight({ category: 'specific', maxHeightM: 121 }) },
      ['heightNeedsAuthorisation'],
    ],
    [
      'an action due the day before',
      { actions: [buildAction({ dueDate: '2027-01-11' })] },
      ['maintenanceOverdue'],
    ],
    ['an action due on the day', { actions: [buildAction({ dueDate: '2027-01-12' })] }, []],
    [
      'an action whose hours run out in flight',
      { actions: [buildAction({ dueFlightHours: 50 })] },
      ['maintenanceDueInFlight'],
    ],
  ])('%s', (_description, overrides, expectedCodes) => {
    expect(findDroneFindings({ ...defaults, ...overrides }).map(({ code }) => code)).toEqual(
      expectedCodes,
    );
  });
});

describe('paperwork findings', () => {
  const defaults = {
    flight: buildFlight(),
    drone: buildDrone(),
    operatorRegNo: 'ESP87astrdge12k8',
    credentials: [buildCredential()],
    permits: [],
    today: '2027-01-07',
  };
  const a3Flight = buildFlight({ category: 'open-A3' });
  const urbanFlight = buildFlight({ isUrban: true });

  test.each([
    ['a registered pilot with a C0 drone', {}, []],
    ['no drone', { drone: undefined }, ['requirementsUnknown']],
    [
      'a camera drone without an operator number',
      { operatorRegNo: null },
      ['operatorNumberMissing'],
    ],
    [
      'a toy without an operator number',
      { operatorRegNo: null, drone: buildDrone({ isToy: true }) },
      [],
    ],
    ['A3 without training', { flight: a3Flight, credentials: [] }, ['certificateMissing']],
    [
      'a certificate that expires before the flight',
      { flight: a3Flight, credentials: [buildCredential({ expiresOn: '2027-01-11' })] },
      ['certificateExpired'],
    ],
    [
      'a certificate that expires on the day',
      { flight: a3Flight, credentials: [buildCredential({ expiresOn: '2027-01-12' })] },
      [],
    ],
    [
      'a renewed certificate',
      {
        flight: a3Flight,
        credentials: [buildCredential({ expiresOn: '2026-01-01' }), buildCredential()],
      },
      [],
    ],
    [
      "another pilot's certificates",
      { flight: a3Flight, credentials: null },
      ['certificatesUnknown'],
    ],
    [
      'A2 without certificate or insurance',
      { flight: buildFlight({ category: 'open-A2' }), drone: buildDrone(C2) },
      ['certificateMissing', 'insuranceMissing'],
    ],
    [
      'a light drone in Specific',
      { flight: buildFlight({ category: 'specific' }) },
      ['insuranceMissing', 'specificCompetence'],
    ],
    [
      'insurance that ends before the flight',
      { drone: buildDrone({ insuranceExpiry: '2027-01-11' }) },
      ['insuranceExpired'],
    ],
    [
      'an unanswered urban question',
      { flight: buildFlight({ isUrban: null }) },
      ['urbanUnanswered'],
    ],
    ['an urban flight on the last filing day', { flight: urbanFlight }, ['noticeDue']],
    ['an urban flight a day later', { flight: urbanFlight, today: '2027-01-08' }, ['noticeLate']],
    ['an urban flight with a toy', { flight: urbanFlight, drone: buildDrone({ isToy: true }) }, []],
    [
      'a filed notice',
      { flight: urbanFlight, permits: [buildPermit({ filedPlan: urbanFlight })] },
      [],
    ],
    [
      'a notice filed late',
      { flight: urbanFlight, permits: [buildPermit({ submittedAt: '2027-01-08T09:00:00Z' })] },
      ['noticeLate'],
    ],
    [
      'a notice for another height',
      {
        flight: urbanFlight,
        permits: [buildPermit({ filedPlan: buildFlight({ maxHeightM: 30 }) })],
      },
      ['noticeOutdated'],
    ],
    [
      'a refused notice',
      { flight: urbanFlight, permits: [buildPermit({ status: 'refused' })] },
      ['noticeRefused'],
    ],
  ])('%s', (_description, overrides, expectedCodes) => {
    expect(findPaperworkFindings({ ...defaults, ...overrides }).map(({ code }) => code)).toEqual(
      expectedCodes,
    );
  });

  test('the last filing day is five calendar days before the local date', () => {
    const flight = buildFlight({ isUrban: true, plannedStart: '2027-01-12T23:30:00Z' });
    expect(findPaperworkFindings({ ...defaults, flight })[0]?.date).toBe('2027-01-08');
  });
});
