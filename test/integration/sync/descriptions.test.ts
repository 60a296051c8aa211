import { ENTITIES, ENTITY_SCHEMAS, isDerivedField, profileSchema, userSchema } from '@vencejo/core';
import type { Entity, EntityInput, Fields } from '@vencejo/core';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { buildDroneFields, buildFlightFields } from '../../../core/test/support/records';
import { describeConflict } from '../../../mobile/src/features/sync/describeConflict';
import { sync } from '../../../mobile/src/i18n/en/sync';
import { Formatter } from '../../../mobile/src/i18n/format';
import { i18n } from '../../../mobile/src/i18n/i18n';
import { RecordStore } from '../../../mobile/src/store/RecordStore';
import { createMemoryStorage } from '../../support/memoryStorage';
import { buildChecklistRun, buildIncident } from '../../support/syncScenarios';

const DRONE_ID = randomUUID();
const FLIGHT = buildFlightFields({ plannedStart: '2027-03-01T10:00:00Z' });
const RUN = buildChecklistRun(randomUUID());
const INCIDENT = buildIncident(randomUUID());
const formatter = new Formatter('en', profileSchema.parse({}));

let store: RecordStore;
beforeAll(async () => {
  await i18n.changeLanguage('en');
  const user = userSchema.parse({
    id: randomUUID(),
    email: 'ana@example.test',
    plan: 'free',
    teamId: null,
    role: null,
    createdAt: FLIGHT.plannedStart,
  });
  store = await RecordStore.open({ storage: createMemoryStorage(), createId: randomUUID }, user);
  await store.createRecord('drone', buildDroneFields(), DRONE_ID);
});

test('every field that the user enters has a label', () => {
  const names = ENTITIES.flatMap(entity =>
    Object.keys(ENTITY_SCHEMAS[entity].shape).filter(name => !isDerivedField(entity, name)),
  );
  expect(names.filter(name => !(name in sync.fields))).toEqual([]);
});

test.each<[RegExp, Entity, EntityInput<Entity>, Fields]>([
  [/^Drone: DJI Mini 4 Pro, not Not set$/, 'flight', FLIGHT, { droneId: DRONE_ID }],
  [/^Category: Open A3, not Open A1$/, 'flight', FLIGHT, { category: 'open-A3' }],
  [
    /^Date and time: 1 Mar 2027, 13:00/,
    'flight',
    FLIGHT,
    { plannedStart: '2027-03-01T12:00:00.000Z' },
  ],
  [
    /^Flight area: 250\sm around 39.6200, -2.7500, not 100\sm/,
    'flight',
    FLIGHT,
    { geometry: { ...FLIGHT.geometry, radiusM: 250 } },
  ],
  [/^Type: Lost link, not Collision$/, 'incident', INCIDENT, { type: 'lost_link' }],
  [/^Date: 2 Mar 2027, not 1 Mar 2027$/, 'incident', INCIDENT, { date: '2027-03-02' }],
  [
    /^Check the site: Ticked · Cranes, not Not ticked$/,
    'checklistRun',
    RUN,
    { items: [{ ...RUN.items[0], checked: true, note: 'Cranes' }] },
  ],
])('a conflict reads %s', async (expected, entity, input, fields) => {
  const entry = store.getEntry(await store.createRecord(entity, input))!;
  const comparisons = describeConflict({ store, formatter }, entry, {
    fields,
    base: {},
    deletedCopy: null,
  });
  expect(
    comparisons.map(
      ({ label, lostValue, currentValue }) => `${label}: ${lostValue}, not ${currentValue}`,
    ),
  ).toEqual([expect.stringMatching(expected)]);
});
