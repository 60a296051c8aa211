import type { LonLat } from '@vencejo/core';
import { describe, expect, it } from 'vitest';
import { buildNotam } from '../../../dev/providers/enaire/features';
import { buildCircleRing, buildRectangleRing } from '../../../dev/providers/enaire/shapes';
import { SPANISH_AIRSPACE_BBOX } from '../../src/providers/enaire/geometry';
import { normalizeZone } from './normalizeZones';

const CENTER: LonLat = [-3, 40];

async function readContent(
  attributes: Record<string, unknown>,
  ring = buildCircleRing(CENTER, 1000),
) {
  return (await normalizeZone('notam', buildNotam({ notamId: 'V1/27', ...attributes }, ring)))
    .content;
}

describe('NOTAM normalisation', () => {
  it.each([
    ['RTCA', 'notamRestriction'],
    ['QRDCA', 'notamRestriction'],
    ['WULW', 'notamWarning'],
    ['XXXX', 'notamWarning'],
    [null, 'notamWarning'],
  ])('classifies Q-code %s as %s', async (qcode, expected) => {
    expect((await readContent({ qcode })).type).toBe(expected);
  });

  it.each([
    ['GND', 0, 'ground'],
    ['00100M AGL', 100, 'ground'],
    ['02500FT AMSL', 762, 'seaLevel'],
    ['FL260', 7924.8, 'seaLevel'],
    ['01000FT', null, 'ground'],
    ['', null, 'ground'],
  ])('reads item F %j and not LOWER_VAL', async (itemF, lowerM, lowerReference) => {
    expect(await readContent({ itemF, LOWER_VAL: 400 })).toMatchObject({ lowerM, lowerReference });
  });

  it.each([
    [{}, '2027-02-01T10:00:00.000Z'],
    [{ itemC: null }, null],
    [{ itemC: 0 }, null],
    [{ itemCstr: 'PERM' }, null],
    [{ icaoFormatText: 'A)LECM B)2701010000 C)2702011000 EST\nE) TEXT' }, null],
  ])('reads the end of %j', async (attributes, expected) => {
    const { validTo } = await readContent({ itemC: Date.UTC(2027, 1, 1, 10), ...attributes });
    expect(validTo).toBe(expected);
  });

  it.each([
    ['LED120', 'LED120'],
    ['DINV1/27', null],
  ])('reads the affected element %s', async (affectedElement, expected) => {
    expect((await readContent({ affectedElement })).affectedIdentifier).toBe(expected);
  });

  it('unwraps item E and keeps its paragraphs and angle brackets', async () => {
    const { message } = await readContent({
      itemE: 'UAS <25KG\r\n   PROHIBITED\r\n\r\nCALL TWR\r\nRMK: NIL',
    });
    expect(message).toBe('UAS <25KG PROHIBITED\n\nCALL TWR\nRMK: NIL');
  });

  it.each([19, 36])(
    'adds the margin by which a circle of %d sides falls short',
    async sideCount => {
      const { marginM } = await readContent({}, buildCircleRing(CENTER, 10_000, sideCount));
      const shortfallM = 10_000 * (1 - Math.cos(Math.PI / sideCount));
      expect(marginM - shortfallM).toBeGreaterThanOrEqual(0);
      expect(marginM - shortfallM).toBeLessThan(3);
    },
  );

  it('adds no margin to a square', async () => {
    expect((await readContent({}, buildRectangleRing(CENTER, 5000, 5000))).marginM).toBe(0);
  });

  it('bounds a shapeless notice by its Q-line without drawing it', async () => {
    const icaoFormatText = 'Q)GMMM/QRTCA/IV/BO/W/000/010/3517N00257W005';
    const { geometry, bbox } = await normalizeZone(
      'notam',
      buildNotam({ notamId: 'V1/27', icaoFormatText }),
    );
    expect(geometry).toBeNull();
    expect(bbox).toEqual([-3.07, 35.18, -2.83, 35.38].map(degrees => expect.closeTo(degrees, 2)));
  });

  it('lists a notice with no location everywhere', async () => {
    const { bbox } = await normalizeZone('notam', buildNotam({ notamId: 'V1/27' }));
    expect(bbox).toEqual(SPANISH_AIRSPACE_BBOX);
  });
});
