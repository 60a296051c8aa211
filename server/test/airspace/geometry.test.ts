import type { LonLat } from '@vencejo/core';
import { describe, expect, it } from 'vitest';
import { createOutline } from '../../src/features/airspace/outlines';
import {
  doesBboxContain,
  locateDamagedShape,
  readShape,
} from '../../src/providers/enaire/geometry';

function buildClockwiseSquare(west: number, south: number, size: number): LonLat[] {
  const [east, north] = [west + size, south + size];
  return [
    [west, south],
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

const SHELL = buildClockwiseSquare(-4, 40, 2);
const HOLE = buildClockwiseSquare(-3.5, 40.5, 1).toReversed();
const ISLAND = buildClockwiseSquare(-3.25, 40.75, 0.5);
const SEPARATE_SHELL = buildClockwiseSquare(0, 40, 1);

describe('readShape', () => {
  it('nests Esri rings given in any order', () => {
    const { geometry } = readShape({ rings: [ISLAND, HOLE, SHELL] });
    expect(geometry?.coordinates).toEqual([[SHELL, HOLE], [ISLAND]]);
  });

  it('keeps an anticlockwise ring outside every shell as an area', () => {
    const reversedShell = SEPARATE_SHELL.toReversed();
    const { geometry } = readShape({ rings: [SHELL, reversedShell] });
    expect(geometry?.coordinates).toEqual([[SHELL], [reversedShell]]);
  });

  it('turns an oppositely wound MultiPolygon part into a hole', () => {
    const { geometry } = readShape({ type: 'MultiPolygon', coordinates: [[SHELL], [HOLE]] });
    expect(geometry).toEqual({ type: 'Polygon', coordinates: [SHELL, HOLE] });
  });

  it('keeps a nested part with the same winding as an area', () => {
    const multiPolygon = { type: 'MultiPolygon', coordinates: [[SHELL], [ISLAND]] };
    expect(readShape(multiPolygon).geometry).toEqual(multiPolygon);
  });

  it('closes an open ring and drops altitudes', () => {
    const ring = SHELL.slice(0, -1).map(position => [...position, 650]);
    expect(readShape({ type: 'Polygon', coordinates: [ring] }).geometry?.coordinates).toEqual([
      SHELL,
    ]);
  });

  it('drops a degenerate part and keeps the rest', () => {
    expect(readShape({ rings: [SHELL, SEPARATE_SHELL.slice(0, 2)] }).geometry?.coordinates).toEqual(
      [SHELL],
    );
  });

  it.each([
    [{ type: 'Point', coordinates: [-3, 40] }, 'no polygon'],
    [{ rings: [[[-3, null]]] }, 'not a number'],
    [{ rings: [buildClockwiseSquare(-412_000, 4_926_000, 1000)] }, 'Web Mercator'],
    [{ rings: [SHELL.map(position => position.toReversed())] }, 'longitude must come first'],
  ])('rejects invalid geometry %#', (geometry, expectedMessage) => {
    expect(() => readShape(geometry)).toThrow(expectedMessage);
  });
});

describe('createOutline', () => {
  const SUBPIXEL_SHELL = buildClockwiseSquare(0, 40, 0.0001);

  it('drops a part smaller than a pixel', () => {
    const outline = createOutline(
      { type: 'MultiPolygon', coordinates: [[SHELL], [SUBPIXEL_SHELL]] },
      'coarse',
    );
    expect(outline).toEqual({ type: 'Polygon', coordinates: [SHELL] });
  });

  it('keeps a valid ring for a zone smaller than a pixel', () => {
    const outline = createOutline({ type: 'Polygon', coordinates: [SUBPIXEL_SHELL] }, 'coarse');
    expect(outline?.coordinates[0]).toHaveLength(4);
  });
});

describe('locateDamagedShape', () => {
  const rings = [
    [
      [-3, 40],
      [null, 40],
      [-2.9, 40.1],
      [-3, 40],
    ],
  ];
  const polygon = { type: 'Polygon', coordinates: rings };

  it.each([
    ['Esri rings', { rings }],
    ['a Polygon', polygon],
    ['a GeometryCollection', { type: 'GeometryCollection', geometries: [polygon] }],
  ])('encloses the readable vertices of %s', (_name, geometry) => {
    expect(doesBboxContain(locateDamagedShape(geometry)!, [-3, 40, -2.9, 40.1])).toBe(true);
  });

  it('cannot place an absent geometry', () => {
    expect(locateDamagedShape(null)).toBeNull();
  });
});
