import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { diffFields, mergeChange, pickFields } from '../../src';
import type { Fields } from '../../src';
import { buildFlightFields } from '../support/records';

/** Merging compares values without reading them, so labels stand in for areas and results. */
function buildPlan(geometry: string, maxHeightM = 60) {
  const result = `${geometry}/${maxHeightM}`;
  return { geometry, maxHeightM, zoneHits: [result], airspaceSnapshot: result, site: geometry };
}

const BASE = { ...buildFlightFields({ droneId: randomUUID() }), ...buildPlan('field') };
const TAKE_OFF = { status: 'in_progress', actualStart: '2027-03-01T10:00:00.000Z' };

function mergeEdits(serverEdit: Fields, clientEdit: Fields, base: Fields = BASE) {
  const diff = diffFields('flight', base, { ...base, ...clientEdit }) ?? { fields: {}, base: {} };
  return mergeChange({ ...base, ...serverEdit }, { entity: 'flight', ...diff });
}

test.each<[string, Fields, Fields, Fields]>([
  ['different fields', { title: 'A' }, { notes: 'B' }, { title: 'A', notes: 'B' }],
  ['the same value', { title: 'A' }, { title: 'A' }, { title: 'A' }],
  ['a plan and a title', buildPlan('roof'), { title: 'B' }, { ...buildPlan('roof'), title: 'B' }],
  ['two refreshed checks', { zoneHits: ['A'] }, { airspaceSnapshot: 'B' }, { zoneHits: ['A'] }],
  ['a new plan and a refreshed check', buildPlan('roof'), { zoneHits: ['B'] }, buildPlan('roof')],
  ['a refreshed check and a new plan', { zoneHits: ['A'] }, buildPlan('roof'), buildPlan('roof')],
  ['two forecasts', { weatherSnapshot: 'A' }, { weatherSnapshot: 'B' }, { weatherSnapshot: 'A' }],
  [
    'two submissions',
    { status: 'approved' },
    { status: 'pending_approval' },
    { status: 'approved' },
  ],
  ['a cancellation and a take-off', { status: 'cancelled' }, TAKE_OFF, TAKE_OFF],
  ['a new plan and a take-off on the old one', buildPlan('roof'), TAKE_OFF, TAKE_OFF],
])('%s merge without a conflict', (_name, serverEdit, clientEdit, expected) => {
  expect(mergeEdits(serverEdit, clientEdit)).toEqual({
    fields: { ...BASE, ...expected },
    conflictFields: [],
  });
});

test.each<[string, Fields, Fields, string]>([
  ['two titles', { title: 'A' }, { title: 'B' }, 'title'],
  ['an area and a height', buildPlan('roof'), buildPlan('field', 90), 'maxHeightM'],
  ['a time and a duration', { plannedStart: 'A' }, { durationMin: 5 }, 'durationMin'],
  ['two drones', { droneId: 'A' }, { droneId: 'B', droneName: 'B' }, 'droneName'],
  ['a take-off and a later plan', TAKE_OFF, buildPlan('roof'), 'geometry'],
  ['a take-off and a later cancellation', TAKE_OFF, { status: 'cancelled' }, 'status'],
])('the server wins between %s', (_name, serverEdit, clientEdit, conflictField) => {
  const { fields, conflictFields } = mergeEdits(serverEdit, clientEdit);
  expect(fields).toEqual({ ...BASE, ...serverEdit });
  expect(conflictFields).toContain(conflictField);
});

test('a flight that the server sent for approval can be cancelled as a planned one', () => {
  const base = { ...BASE, status: 'planned' };
  expect(
    mergeEdits({ status: 'pending_approval' }, { status: 'cancelled' }, base).fields.status,
  ).toBe('cancelled');
});

describe('a change that states only part of the plan', () => {
  test.each<[string, Fields, Fields]>([
    ['an area', { geometry: 'roof' }, { zoneHits: [], site: null }],
    ['an area with its hits', { geometry: 'roof', zoneHits: ['roof'] }, { site: null }],
    ['a height', { maxHeightM: 90 }, {}],
    ['hits and a verdict', { zoneHits: ['B'], airspaceSnapshot: 'B' }, {}],
  ])('stores no verdict when it sends %s', (_name, fields, cleared) => {
    const base = pickFields(BASE, Object.keys(fields));
    expect(mergeChange(BASE, { entity: 'flight', fields, base }).fields).toEqual({
      ...BASE,
      ...fields,
      ...cleared,
      airspaceSnapshot: null,
    });
  });

  test('conflicts when its hits were computed for an area that has moved', () => {
    const current = { ...BASE, ...buildPlan('roof') };
    const fields = { maxHeightM: 90, zoneHits: ['field/90'] };
    const base = pickFields(BASE, Object.keys(fields));
    expect(mergeChange(current, { entity: 'flight', fields, base })).toEqual({
      fields: current,
      conflictFields: ['maxHeightM', 'zoneHits'],
    });
  });
});

describe('a repeated creation', () => {
  test('undoes nothing that was filled in since the first', () => {
    const current = { ...BASE, status: 'planned', notes: 'Windy', teamId: randomUUID() };
    expect(mergeChange(current, { entity: 'flight', fields: BASE })).toEqual({
      fields: current,
      conflictFields: [],
    });
  });

  test('reports the values that differ', () => {
    const fields = { ...BASE, title: 'B' };
    expect(mergeChange(BASE, { entity: 'flight', fields })).toEqual({
      fields: BASE,
      conflictFields: ['title'],
    });
  });
});

describe('for any two edits', () => {
  const text = fc.constantFrom('A', 'B', 'C');
  const edit = fc
    .tuple(
      fc.record({ title: text, notes: text, purpose: text }, { requiredKeys: [] }),
      fc.constantFrom('field', 'roof', 'beach'),
      fc.constantFrom(60, 90),
    )
    .map(([texts, geometry, maxHeightM]): Fields => ({
      ...texts,
      ...buildPlan(geometry, maxHeightM),
    }));
  const inputNames = ['title', 'notes', 'purpose', 'geometry', 'maxHeightM'] as const;

  function assertForAnyEdits(check: (serverEdit: Fields, clientEdit: Fields) => void) {
    fc.assert(fc.property(edit, edit, check), { seed: 1, numRuns: 1000 });
  }

  function pickEditedInputs(fields: Fields, excludedNames: string[] = []) {
    return pickFields(
      fields,
      inputNames.filter(name => fields[name] !== BASE[name] && !excludedNames.includes(name)),
    );
  }

  test("the server's edit is kept", () => {
    assertForAnyEdits((serverEdit, clientEdit) => {
      expect(mergeEdits(serverEdit, clientEdit).fields).toMatchObject(pickEditedInputs(serverEdit));
    });
  });

  test("each of the client's values is stored or reported", () => {
    assertForAnyEdits((serverEdit, clientEdit) => {
      const { fields, conflictFields } = mergeEdits(serverEdit, clientEdit);
      expect(fields).toMatchObject(pickEditedInputs(clientEdit, conflictFields));
    });
  });

  test('the stored hits belong to the stored area and height', () => {
    assertForAnyEdits((serverEdit, clientEdit) => {
      const { fields } = mergeEdits(serverEdit, clientEdit);
      expect(fields.zoneHits).toEqual([`${fields.geometry}/${fields.maxHeightM}`]);
    });
  });
});
