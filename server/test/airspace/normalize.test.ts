import { zoneHitSchema } from '@vencejo/core';
import type { LonLat } from '@vencejo/core';
import { describe, expect, it } from 'vitest';
import { HAS_SAMPLES, readSampleJson } from '../../../core/test/support/samples';
import { buildUasZone } from '../../../dev/providers/enaire/features';
import { buildCircleRing } from '../../../dev/providers/enaire/shapes';
import { normalizeZone, normalizeZones } from './normalizeZones';

const CUATRO_VIENTOS: LonLat = [-3.785, 40.371];
const RING = buildCircleRing(CUATRO_VIENTOS, 1000);

async function readContent(attributes: Record<string, unknown>, ring = RING) {
  return (await normalizeZone('aero', buildUasZone(attributes, ring))).content;
}

describe('zone classes', () => {
  it.each([
    ['P-Prohibida', 'geozones', 'prohibited'],
    ['R-Restringida', 'geozones', 'restricted'],
    ['TSA-Temporalmente Segregada', 'geozones', 'segregated'],
    ['Clase nueva', 'geozones', 'unknown'],
    ['None', 'geozones', 'unknown'],
    ['TMA', 'controlled', 'controlled'],
    [' Aeródromo '.normalize('NFD'), 'airfields', 'aerodrome'],
    ['Helipuerto', 'airfields', 'heliport'],
    ['ENR_5_5', 'airfields', 'modelField'],
    ['RVF', 'photography', 'photography'],
  ])('classifies %j as %s, %s', async (extendedProperties, layer, type) => {
    expect(await readContent({ extendedProperties })).toMatchObject({ layer, type });
  });

  it('raises any class to prohibited when its type says so', async () => {
    expect((await readContent({ extendedProperties: 'CTR', type: 'PROHIBITED' })).type).toBe(
      'prohibited',
    );
  });

  it('drops the urban polygons but no other population zone', async () => {
    const features = ['NPDRID', 'CITY1'].map(identifier =>
      buildUasZone({ identifier, reasons: 'POPULATION' }, RING),
    );
    expect(await normalizeZones('aero', features)).toMatchObject([
      { content: { identifier: 'CITY1' } },
    ]);
  });
});

describe('zone limits', () => {
  it.each([
    [
      { lower: 1000, upper: 3000, uom: 'FT' },
      { lowerM: 304.8, upperM: 914.4 },
    ],
    [
      { lower: '60', uom: '' },
      { lowerM: 60, lowerReference: 'ground' },
    ],
    [
      { lower: 2896, lowerReference: 'AMSL' },
      { lowerM: 2896, lowerReference: 'seaLevel' },
    ],
    [
      { lower: 0, lowerReference: 'AMSL' },
      { lowerM: 0, lowerReference: 'ground' },
    ],
    [{ upper: 0 }, { upperM: null }],
    [{ upper: 30450 }, { upperM: null }],
    [{ lower: null }, { lowerM: null }],
    [{ lower: 500, uom: 'YD' }, { lowerM: null }],
    [{ lower: 500, lowerReference: 'WGS84' }, { lowerM: null }],
    [{ extendedProperties: 'CTR', lower: 60, message: 'Nivel inferior: SFC' }, { lowerM: 60 }],
    [{ message: '<p>Nivel superior: 3000ft AGL.</p>Notas' }, { upperText: '3000ft AGL' }],
  ])('reads %j as %j', async (attributes, expected) => {
    expect(await readContent(attributes)).toMatchObject(expected);
  });
});

describe('aerodrome floors', () => {
  const AERODROME_RING = { extendedProperties: 'Aeródromo', identifier: 'LECU/LEVS45', lower: 45 };

  it.each([
    ['(770m)', 770, false],
    ['( 32,85 m)', 32.85, false],
    ['(ARP)', 692, true],
    ['()', 692, true],
    ['(1.008m)', 692, true],
  ])(
    'reads the reference elevation %s as %d',
    async (text, referenceElevationM, isReferenceEstimated) => {
      const message = `Por debajo de 45m medidos desde el punto de referencia del aeródromo ${text}`;
      expect(await readContent({ ...AERODROME_RING, message })).toMatchObject({
        lowerReference: 'aerodrome',
        referenceElevationM,
        isReferenceEstimated,
      });
    },
  );

  it('takes no elevation from a distant airfield with the same code', async () => {
    expect(await readContent(AERODROME_RING, buildCircleRing([2, 41.5], 1000))).toMatchObject({
      lowerReference: 'aerodrome',
      referenceElevationM: null,
    });
  });
});

describe('zone text', () => {
  it('reduces ill-formed HTML to text', async () => {
    const message =
      '<elem>CTR </elem>.<p>Uno&nbsp;&amp; dos<script>run()</script><p><b>Tres <a href="https://exam';
    expect(await readContent({ message })).toMatchObject({
      message: 'CTR.\n\nUno & dos\n\nTres',
      contacts: [],
    });
  });

  it('lists each contact once, and only web links', async () => {
    const { contacts } = await readContent({
      email: 'E-mail: Torre@example.org;torre@example.org',
      phone: '+34-913 000 111',
      message: `TEL: 913000111/600 11 22 33. 0005200W <a href='\nhttps://example.org/?a=1&amp;b=2'>AIP</a> <a href="javascript:run()">x</a>`,
    });
    expect(contacts.map(contact => contact.value)).toEqual([
      'torre@example.org',
      '+34 913 000 111',
      '+34 600 112 233',
      'https://example.org/?a=1&b=2',
    ]);
  });

  it.each([
    [{ intervalBefore: 'P20D' }, 480],
    [{ intervalBefore: 'PT48H' }, 48],
    [{ intervalBefore: 0 }, null],
    [{ message: 'al menos 20 días hábiles antes' }, 672],
  ])('reads the lead time of %j', async (attributes, expected) => {
    expect((await readContent(attributes)).leadTimeHours).toBe(expected);
  });

  it('limits texts to what a flight can store', async () => {
    const text = 'a\u0000😀'.repeat(5000);
    const content = await readContent({ identifier: text, name: text, message: text });
    expect(zoneHitSchema.safeParse({ ...content, zoneId: 'a' }).error).toBeUndefined();
  });
});

describe('the viewer layers', () => {
  it('contribute only danger areas', async () => {
    const features = ['LED47', 'GCD3', 'LER30', 'LEDA'].map(IDENT_TXT => ({
      attributes: { IDENT_TXT, RESTRICCION_LOWER: 0 },
      geometry: { rings: [RING] },
    }));
    expect(await normalizeZones('danger', features)).toMatchObject([
      { content: { identifier: 'LED47', type: 'danger', lowerM: 0 } },
      { content: { identifier: 'GCD3' } },
    ]);
  });
});

describe.skipIf(!HAS_SAMPLES)('recorded attributes', () => {
  it.each([
    [
      'getafe',
      'LECU/LEVS45',
      { lowerM: 45, referenceElevationM: 692, isReferenceEstimated: false },
    ],
    ['getafe', '0582-1', { name: 'Getafe', upperM: 914.4 }],
    ['getafe', 'LECM_TMA', { lowerM: 305, lowerReference: 'ground', upperText: 'FL245' }],
    ['murcia', 'LELC AT', { upperText: expect.stringContaining('3000ft') }],
    ['murcia', 'LETS64', { type: 'segregated', lowerReference: 'seaLevel', upperM: null }],
  ])('reads %s zone %s', async (site, identifier, expected) => {
    const features: { attributes: Record<string, unknown> }[] = readSampleJson(
      `airspace/v2-aero-${site}-point.esri.json`,
    ).features;
    const { attributes } = features.find(feature => feature.attributes.identifier === identifier)!;
    expect(await readContent(attributes)).toMatchObject(expected);
  });
});
