import { randomUUID } from 'node:crypto';
import { credentialSchema, droneSchema, flightSchema, MS_PER_DAY } from '../../src';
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
