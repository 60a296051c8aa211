import { expect, test } from 'vitest';
import { getLayerState } from '../../src/features/airspace/layerStates';
import type { StoredCopy } from '../../src/features/airspace/layerStates';

const NOW = new Date('2027-01-20T10:00:00Z');
const COPIES: StoredCopy[] = [
  { source: 'aero', updatedAt: NOW, attribution: 'ENAIRE', extents: null },
  {
    source: 'danger',
    updatedAt: new Date('2027-01-10T10:00:00Z'),
    attribution: 'ENAIRE',
    extents: null,
  },
];

test.each([
  ['geozones', 'stale'],
  ['controlled', 'fresh'],
] as const)('with danger areas that are too old, %s is %s', (layer, expectedStatus) => {
  expect(getLayerState(layer, COPIES, [-4, 40, -3, 41], NOW).status).toBe(expectedStatus);
});
