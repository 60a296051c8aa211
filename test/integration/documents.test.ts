import { BYTES_PER_MB, fileRefSchema, profileSchema } from '@vencejo/core';
import type { Flight, ZoneFeature } from '@vencejo/core';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  addId,
  buildDroneFields,
  buildFlightFields,
  buildFlownFlightFields,
} from '../../core/test/support/records';
import { buildCircle, buildSquare, buildZone, findHits, SITE } from '../../core/test/support/zones';
import { buildFormSections } from '../../mobile/src/features/permits/formSections';
import { renderFlightMap } from '../../mobile/src/features/reports/documents/flightMap';
import { html } from '../../mobile/src/features/reports/documents/html';
import { createLogbookReport } from '../../mobile/src/features/reports/documents/logbookReport';
import { loadPhotoUris } from '../../mobile/src/features/reports/loadPhotoUris';
import { i18n } from '../../mobile/src/i18n/i18n';
import { buildDocumentContext } from '../support/documentContext';

const TENERIFE_PLAN = {
  geometry: buildCircle([-16.25, 28.47]),
  plannedStart: '2027-01-12T17:30:00Z',
};

beforeAll(async () => {
  await i18n.changeLanguage('en');
});

test('html escapes text, attribute values and list items, but not nested markup', () => {
  const text = '"<b>&';
  const escaped = '&quot;&lt;b&gt;&amp;';
  expect(html`<p title="${text}">${[text, null, false, 0, html`<i>${text}</i>`]}</p>`.source).toBe(
    `<p title="${escaped}">${escaped}0<i>${escaped}</i></p>`,
  );
});

describe('the logbook', () => {
  function renderLogbook(flights: Flight[]) {
    const report = createLogbookReport(buildDocumentContext(flights), {
      fromDate: null,
      toDate: null,
    });
    return report.html.replace(/\s/g, ' ');
  }

  test('99 h 50 min plus 25 min is 100 h 15 min', () => {
    const flights = [99 * 60 + 50, 25].map(minutes => addId(buildFlownFlightFields(minutes)));
    expect(renderLogbook(flights)).toContain('100 h 15 min');
  });

  test('shows a Tenerife flight in Canary time, and says so', () => {
    expect(renderLogbook([addId(buildFlownFlightFields(20, TENERIFE_PLAN))])).toMatch(
      /17:30–17:50.*Canary Islands time/,
    );
  });
});

describe('the flight map', () => {
  function renderMap(cachedZones: ZoneFeature[]) {
    const flight = { geometry: buildCircle(SITE, 100), zoneHits: findHits([buildZone()]) };
    return html`${renderFlightMap(flight, cachedZones, buildDocumentContext([]).formatter)}`.source;
  }

  test('draws the area to the scale of its bar', () => {
    const map = renderMap([]);
    const readNumber = (pattern: RegExp) => Number(pattern.exec(map)![1]);
    const metresPerUnit = readNumber(/>(\d+)\sm</) / readNumber(/v6h([\d.]+)/);
    expect(readNumber(/\sr="([\d.]+)"/) * metresPerUnit).toBeCloseTo(100);
  });

  test('has no warning when the cached zone is the one checked', () => {
    expect(renderMap([buildZone()])).not.toContain(i18n.t('reports.map.warning'));
  });

  test.each([
    ['is not cached', [], '1 listed zone is not drawn'],
    ['has no geometry', [buildZone({}, null)], '1 listed zone is not drawn'],
    [
      'has another revision',
      [buildZone({ revision: 'revision-2' })],
      '1 zone, with a dashed outline',
    ],
  ])('warns of a zone that %s', (_description, cachedZones, expected) => {
    expect(renderMap(cachedZones)).toContain(expected);
  });

  test('omits a zone that the stored check does not list', () => {
    expect(renderMap([buildZone(), buildZone({ id: 'later', layer: 'notams' })])).toBe(
      renderMap([buildZone()]),
    );
  });

  test('clips a zone to the frame', () => {
    expect(renderMap([buildZone({}, buildSquare(SITE, 50_000))])).toBe(renderMap([buildZone()]));
  });
});

describe('loadPhotoUris', () => {
  function buildPhoto(name: string, sizeMb: number, mime = 'image/jpeg') {
    return fileRefSchema.parse({
      id: randomUUID(),
      name,
      mime,
      sizeBytes: sizeMb * BYTES_PER_MB,
      uploadState: 'done',
    });
  }

  test.each([
    ['exceeds the size budget', buildPhoto('large', 10)],
    ['is HEIC', buildPhoto('heic', 1, 'image/heic')],
    ['cannot be read', buildPhoto('missing', 1)],
  ])('skips only the photo that %s', async (_description, skippedPhoto) => {
    const photoUris = await loadPhotoUris(
      [buildPhoto('first', 10), skippedPhoto, buildPhoto('last', 5)],
      async ({ name }) => {
        if (name === 'missing') throw new Error('Download failed');
        return name;
      },
    );
    expect([...photoUris.values()]).toEqual([
      'data:image/jpeg;base64,first',
      'data:image/jpeg;base64,last',
    ]);
  });
});

describe('the permit form', () => {
  function getFormValues(flightOverrides: Parameters<typeof buildFlightFields>[0]) {
    const sections = buildFormSections({
      flight: addId(buildFlightFields(flightOverrides)),
      drone: addId(buildDroneFields()),
      profile: addId(profileSchema.parse({ name: 'Ana Ruiz', language: 'en', heightUnit: 'feet' })),
      email: 'ana@example.test',
      credentials: [],
    });
    return Object.fromEntries(
      sections.flatMap(section => section.fields).map(({ id, value }) => [id, value]),
    );
  }

  test('is Spanish and metric for a pilot who uses English and feet', () => {
    expect(getFormValues(TENERIFE_PLAN)).toMatchObject({
      date: '12/01/2027',
      height: '60',
      mass: '0,249',
    });
  });

  test('gives the end date of a flight that crosses midnight', () => {
    expect(getFormValues({ plannedStart: '2027-01-12T22:50:00Z' })).toMatchObject({
      startTime: '23:50',
      endDate: '13/01/2027',
      endTime: '00:20',
    });
  });

  test('marks the values that the records lack', () => {
    expect(getFormValues({})).toMatchObject({
      operatorNumber: null,
      certificate: null,
      municipality: null,
    });
  });
});
