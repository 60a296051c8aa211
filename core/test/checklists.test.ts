import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildChecklistItems,
  CHECKLIST_PHASES,
  isChecklistItemDone,
  selectChecklistCodes,
  zoneHitSchema,
} from '../src';
import type { ChecklistPhase, Operation } from '../src';
import { buildDroneFields } from './support/records';

const buildDrone = (overrides = {}) => ({ ...buildDroneFields(overrides), id: 'drone' });
const buildHit = (layer: string, applies: string) =>
  zoneHitSchema.parse({ layer, applies, zoneId: 'zone', name: 'Zone' });
const getText = (code: string) => `Text of ${code}`;

const SIMPLE_OPERATION: Operation = {
  category: 'open-A1',
  isUrban: false,
  drone: buildDrone(),
  isNight: false,
  hits: [],
  warnings: [],
};

test('a simple A1 flight gets short lists', () => {
  expect(
    CHECKLIST_PHASES.map(phase => selectChecklistCodes(phase, SIMPLE_OPERATION).length),
  ).toEqual([4, 5, 3]);
});

test.each<[string, ChecklistPhase, Partial<Operation>, string[]]>([
  ['A2', 'planning', { category: 'open-A2' }, ['a2Eligibility', 'insurance']],
  [
    'Specific',
    'preflight',
    { category: 'specific' },
    ['remoteId', 'groundSecured', 'crewBriefed', 'containment'],
  ],
  ['a C1 drone', 'preflight', { drone: buildDrone({ classMark: 'C1' }) }, ['remoteId']],
  ['night', 'preflight', { isNight: true }, ['nightLight']],
  ['an urban site', 'planning', { isUrban: true }, ['urbanNotice', 'buildingWaivers']],
  [
    'controlled airspace that may apply',
    'postflight',
    { hits: [buildHit('controlled', 'maybe')] },
    ['coordinationClosed'],
  ],
  [
    'controlled airspace above the flight',
    'planning',
    { hits: [buildHit('controlled', 'above')] },
    [],
  ],
  ['a Kp caution', 'preflight', { warnings: [{ kind: 'kp', level: 'caution' }] }, ['satelliteFix']],
])('%s adds its items to the %s list', (_description, phase, overrides, expectedCodes) => {
  const simpleCodes = selectChecklistCodes(phase, SIMPLE_OPERATION);
  const codes = selectChecklistCodes(phase, { ...SIMPLE_OPERATION, ...overrides });
  expect(codes.filter(code => !simpleCodes.includes(code))).toEqual(expectedCodes);
});

test('after any change of items, exactly the ticks that still apply remain', () => {
  const codes = fc.subarray(
    selectChecklistCodes('planning', { ...SIMPLE_OPERATION, category: 'specific', isUrban: true }),
  );
  const property = fc.property(codes, codes, (tickedCodes, nextCodes) => {
    const items = buildChecklistItems(tickedCodes, undefined, getText).map(item => ({
      ...item,
      checked: true,
    }));
    const nextItems = buildChecklistItems(nextCodes, { items, completedAt: null }, getText);
    expect(nextItems.map(item => [item.code, item.checked])).toEqual(
      nextCodes.map(code => [code, tickedCodes.includes(code)]),
    );
  });
  fc.assert(property, { seed: 1 });
});

const NOTED_ITEM = { code: 'nightLight', text: 'Light', checked: false, note: 'Borrowed a strobe' };

test('a note outlives the need for its item', () => {
  expect(buildChecklistItems([], { items: [NOTED_ITEM], completedAt: null }, getText)).toEqual([
    NOTED_ITEM,
  ]);
});

test('a note counts as done', () => expect(isChecklistItemDone(NOTED_ITEM)).toBe(true));

test('a completed run gains no items', () => {
  const run = { items: [NOTED_ITEM], completedAt: '2027-01-08T10:00:00.000Z' };
  expect(buildChecklistItems(['fitness'], run, getText)).toEqual([NOTED_ITEM]);
});
