import { randomUUID } from 'node:crypto';
import {
  credentialSchema,
  droneSchema,
  flightSchema,
  incidentSchema,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '../../src';
import type { EntityInput } from '../../src';

export function buildDroneFields(overrides: Partial<EntityInput<'drone'>> = {}) {
  return droneSchema.parse({
    manufacturer: 'DJI',
    model: 'Mini 4 Pro',
    serial: randomUUID().slice(0, 13),
    classMark: 'C0',
    massGrams: 249,
    hasCamera: true,
    ...overrides,
  });
}

/** A draft at 11:00 UTC tomorrow, over open country in La Mancha. */
export function buildFlightFields(overrides: Partial<EntityInput<'flight'>> = {}) {
  const tomorrow = new Date(Date.now() + MS_PER_DAY).toISOString().slice(0, 10);
  return flightSchema.parse({
    title: 'Field survey',
    plannedStart: `${tomorrow}T11:00:00Z`,
    durationMin: 30,
    maxHeightM: 60,
    category: 'open-A1',
    geometry: { type: 'Point', coordinates: [-2.75, 39.62], radiusM: 100 },
    ...overrides,
  });
}

export function buildCredentialFields(overrides: Partial<EntityInput<'credential'>> = {}) {
  return credentialSchema.parse({
    type: 'A1/A3',
    number: 'ESP-RP-000000123456',
    issuer: 'AESA',
    issuedOn: '2024-03-01',
    ...overrides,
  });
}

/** A completed flight that took `flownMinutes`. */
export function buildFlownFlightFields(
  flownMinutes: number,
  overrides: Partial<EntityInput<'flight'>> = {},
) {
  const start = overrides.plannedStart ?? '2026-01-15T10:00:00Z';
  return buildFlightFields({
    status: 'completed',
    droneId: randomUUID(),
    droneName: 'DJI Mini 4 Pro',
    pilotName: 'Ana Ruiz',
    plannedStart: start,
    actualStart: start,
    actualEnd: new Date(Date.parse(start) + flownMinutes * MS_PER_MINUTE).toISOString(),
    ...overrides,
  });
}

export function buildIncidentFields(overrides: Partial<EntityInput<'incident'>> = {}) {
  return incidentSchema.parse({
    date: '2026-01-15',
    type: 'lost_link',
    severity: 'low',
    description: 'Link lost behind a ridge.',
    ...overrides,
  });
}

/** Turns a record's fields into a record. */
export function addId<RecordFields extends object>(fields: RecordFields) {
  return { ...fields, id: randomUUID() as string };
}
