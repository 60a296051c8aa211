import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  deriveNoticeDetails,
  filedPlanSchema,
  hasFlightChangedSinceFiling,
  profileSchema,
} from '../src';
import type { NoticeSources } from '../src';
import {
  addId,
  buildCredentialFields,
  buildDroneFields,
  buildFlightFields,
} from './support/records';
import { buildCircle, buildSquareRing, SITE } from './support/zones';

const OPERATOR_NUMBER = 'ESP87astrdge12k8';
const flight = addId(buildFlightFields({ plannedStart: '2027-01-12T10:00:00Z' }));

function deriveDetails(overrides: Partial<NoticeSources>) {
  const profile = addId(profileSchema.parse({ name: 'Ana Ruiz' }));
  return deriveNoticeDetails({
    flight,
    drone: undefined,
    profile,
    email: '',
    credentials: [],
    ...overrides,
  });
}

describe('deriveNoticeDetails', () => {
  test.each([
    [OPERATOR_NUMBER, { operatorNumber: OPERATOR_NUMBER, registrationMark: null }],
    ['EC-ABC', { operatorNumber: null, registrationMark: 'EC-ABC' }],
  ])('classifies the drone registration %s', (regNo, expected) => {
    expect(deriveDetails({ drone: addId(buildDroneFields({ regNo })) })).toMatchObject(expected);
  });

  test('lists only the competence certificates valid on the flight date', () => {
    const valid = addId(buildCredentialFields({ expiresOn: '2027-01-12' }));
    const expired = addId(buildCredentialFields({ type: 'A2', expiresOn: '2027-01-11' }));
    const radio = addId(buildCredentialFields({ type: 'radio' }));
    expect(deriveDetails({ credentials: [valid, expired, radio] }).certificates).toEqual([valid]);
  });

  test("does not attribute the account's certificates to another pilot", () => {
    const details = deriveDetails({
      flight: { ...flight, pilotId: randomUUID(), pilotName: 'Luis' },
      credentials: [addId(buildCredentialFields())],
    });
    expect(details).toMatchObject({ pilotName: 'Luis', certificates: [] });
  });

  test("the circle reaches a polygon's corners", () => {
    const { circle } = deriveDetails({
      flight: {
        ...flight,
        geometry: { type: 'Polygon', coordinates: [buildSquareRing(SITE, 100)] },
      },
    });
    expect(circle.radiusM).toBeGreaterThan(100 * Math.SQRT2);
    expect(circle.radiusM).toBeLessThan(170);
  });
});

test.each([
  [{ title: 'Renamed' }, false],
  [{ plannedStart: '2027-01-12T11:00:00.000Z' }, true],
  [{ geometry: buildCircle(SITE, 150) }, true],
  [{ droneId: '00000000-0000-4000-8000-000000000001' }, true],
])('hasFlightChangedSinceFiling after %j is %s', (patch, expected) => {
  const permit = { filedPlan: filedPlanSchema.parse(flight) };
  expect(hasFlightChangedSinceFiling({ ...flight, ...patch }, permit)).toBe(expected);
});

test.each([
  ['another pilot', '00000000-0000-4000-8000-000000000002', true],
  ['no pilot', undefined, false],
])('a notice that names %s (%s) is outdated: %s', (_name, pilotId, expected) => {
  const filedPlan = { ...filedPlanSchema.parse(flight), pilotId };
  const currentFlight = { ...flight, pilotId: '00000000-0000-4000-8000-000000000003' };
  expect(hasFlightChangedSinceFiling(currentFlight, { filedPlan })).toBe(expected);
});
