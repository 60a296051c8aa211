import { MS_PER_HOUR } from '@vencejo/core';
import type { LonLat } from '@vencejo/core';
import { eq } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import { describe, expect, it } from 'vitest';
import { buildCircleRing, buildNotam, buildUasZone } from '../../../dev/providers/enaire';
import { airspaceFailures, airspaceSources } from '../../src/db/schema/airspace';
import { refreshSource } from '../../src/features/airspace/mirror';
import { createEnaireClient } from '../../src/providers/enaire/service';
import { startAirspaceHarness } from './support';

const { enaire, server, getAirspace, checkSite, refreshAllSources } = await startAirspaceHarness();

const CENTER: LonLat = [-2.75, 39.62];
const RING = buildCircleRing(CENTER, 1000);
const MERCATOR_RING = RING.map(([longitude, latitude]): LonLat => [
  longitude * 1e5,
  latitude * 1e5,
]);

function buildZones(count: number, name = 'old') {
  return Array.from({ length: count }, (_, index) =>
    buildUasZone({ GFID: `{${index}}`, name }, RING),
  );
}

function mirrorZones(aero: unknown[], intercept?: RequestHandler) {
  enaire.overrides = { layers: { aero }, maxRecordCount: 4, intercept };
  return server.runJob('airspace-aero');
}

function interceptSecondPage(handler: RequestHandler): RequestHandler {
  return (request, response, next) =>
    request.query.resultOffset === '4' ? handler(request, response, next) : next();
}

function sendJson(body: object): RequestHandler {
  return (_request, response) => response.json(body);
}

const FAILURES: [description: string, RequestHandler, expectedMessage: string][] = [
  ['403', (_request, response) => response.sendStatus(403), 'HTTP 403'],
  ['HTML under 200', (_request, response) => response.send('<html>Rejected</html>'), 'text/html'],
  ['an error under 200', sendJson({ error: { code: 500, message: 'Not found' } }), '500 Not found'],
  ['a redirect', (_request, response) => response.redirect('/moved'), 'HTTP 302'],
  [
    'a renamed layer',
    sendJson({ layers: [{ id: 2, name: 'ZGUAS_Urbano' }] }),
    'named "ZGUAS_Urbano"',
  ],
  ['a removed layer', sendJson({ layers: [] }), 'has no layer 2'],
  [
    '500 on page 2',
    interceptSecondPage((_request, response) => response.sendStatus(500)),
    'HTTP 500',
  ],
  ['a reset on page 2', interceptSecondPage(request => request.socket.destroy()), 'did not answer'],
  ['a page without features', interceptSecondPage(sendJson({})), 'without "features"'],
  [
    'a repeated page',
    interceptSecondPage(sendJson({ features: buildZones(4, 'new') })),
    'repeated a page',
  ],
  [
    'a Web Mercator reference',
    interceptSecondPage(sendJson({ features: [], spatialReference: { wkid: 102100 } })),
    'projection 102100',
  ],
  [
    'undeclared Web Mercator coordinates',
    interceptSecondPage(sendJson({ features: Array(6).fill(buildUasZone({}, MERCATOR_RING)) })),
    'Web Mercator',
  ],
];

describe('a failing provider', () => {
  it.each(FAILURES)(
    'keeps the zones and their timestamp after %s',
    async (_name, intercept, message) => {
      await mirrorZones(buildZones(10));
      const expected = await getAirspace();
      server.clock.advanceBy(MS_PER_HOUR);
      await expect(mirrorZones(buildZones(10, 'new'), intercept)).rejects.toThrow(message);
      expect(await getAirspace()).toEqual(expected);
    },
  );

  it('leaves the check incomplete when one source has no copy', async () => {
    for (const source of ['notam', 'infrastructure', 'nature'])
      await server.runJob(`airspace-${source}`);
    await expect(
      mirrorZones([], (_request, response) => response.sendStatus(403)),
    ).rejects.toThrow();
    expect((await checkSite(CENTER)).verdict).toBe('check_incomplete');
  });

  it('is retried', async () => {
    let attemptCount = 0;
    const failTwice: RequestHandler = (_request, response, next) =>
      ++attemptCount <= 2 ? response.sendStatus(503) : next();
    await mirrorZones(buildZones(10), interceptSecondPage(failTwice));
    expect((await getAirspace()).features).toHaveLength(10);
  });

  it('times out', async () => {
    enaire.overrides = { intercept: (_request, response) => response.write('{') };
    const client = createEnaireClient({ ...server.context.settings, AIRSPACE_TIMEOUT_MS: 50 })!;
    const refresh = refreshSource(server.context, client, 'aero', new AbortController());
    await expect(refresh).rejects.toThrow('TimeoutError');
  });

  it('is recorded until the next success', async () => {
    await expect(mirrorZones([])).rejects.toThrow();
    expect(await server.db.select().from(airspaceFailures)).toMatchObject([
      { source: 'aero', reason: expect.stringContaining('0 zones') },
    ]);
    await mirrorZones(buildZones(1));
    expect(await server.db.select().from(airspaceFailures)).toEqual([]);
  });

  it('is refused when a layer without a known name holds other data', async () => {
    enaire.overrides = { layers: { notams: buildZones(3) } };
    await expect(server.runJob('airspace-notam')).rejects.toThrow('fields of another layer');
  });
});

describe('a smaller result', () => {
  it.each([0, 5])('of %d zones does not replace 10', async zoneCount => {
    await mirrorZones(buildZones(10));
    await expect(mirrorZones(buildZones(zoneCount))).rejects.toThrow('--accept-smaller');
    expect((await getAirspace()).features).toHaveLength(10);
  });

  it('is stored when the operator accepts it', async () => {
    await mirrorZones(buildZones(10));
    enaire.overrides = { layers: { aero: buildZones(2) } };
    const options = { signal: new AbortController().signal, acceptsSmaller: true };
    await refreshSource(
      server.context,
      createEnaireClient(server.context.settings)!,
      'aero',
      options,
    );
    expect((await getAirspace()).features).toHaveLength(2);
  });
});

describe('a refresh', () => {
  it('reports bad features and stores the rest', async () => {
    await mirrorZones([buildUasZone({ identifier: 'BAD' }), null, ...buildZones(3)]);
    expect(await server.db.select().from(airspaceSources)).toMatchObject([
      {
        zoneCount: 3,
        rejections: [expect.stringContaining('(BAD)'), expect.stringContaining('feature 2')],
      },
    ]);
  });

  it('does not clear the site of a new zone with a damaged vertex', async () => {
    await refreshAllSources();
    await server.db.delete(airspaceSources).where(eq(airspaceSources.source, 'aero'));
    const damagedRing = RING.with(3, [NaN, NaN]);
    await mirrorZones([
      buildUasZone({ identifier: 'DAMAGED' }, damagedRing),
      buildUasZone({ identifier: 'DISTANT' }, buildCircleRing([-6, 38], 1000)),
    ]);
    expect(await checkSite(CENTER)).toMatchObject({
      verdict: 'permission_needed',
      applies: { DAMAGED: 'maybe' },
    });
  });

  it('keeps the stored version of a zone that has become unreadable', async () => {
    await mirrorZones(buildZones(3));
    await mirrorZones([...buildZones(2, 'new'), buildUasZone({ GFID: '{2}' })]);
    const { features } = await getAirspace();
    expect(features.map(zone => zone.properties.name).sort()).toEqual(['new', 'new', 'old']);
  });

  it('keeps zones that have no identifier or share one', async () => {
    const attributeSets = [{}, { identifier: 'A', upper: 50 }, { identifier: 'A', upper: 60 }];
    await mirrorZones(attributeSets.map(attributes => buildUasZone(attributes, RING)));
    expect((await checkSite(CENTER)).hits).toHaveLength(3);
  });

  it('keeps the id and changes the revision of an edited zone', async () => {
    await mirrorZones(buildZones(1));
    const { id, revision } = (await getAirspace()).features[0]!.properties;
    await mirrorZones(buildZones(1, 'new'));
    expect((await getAirspace()).features).toMatchObject([
      { properties: { id, name: 'new', revision: expect.not.stringContaining(revision) } },
    ]);
  });

  it('removes a cancelled NOTAM', async () => {
    for (const notamIds of [['V1/27', 'V2/27'], ['V2/27']]) {
      enaire.overrides = {
        layers: { notams: notamIds.map(notamId => buildNotam({ notamId }, RING)) },
      };
      await server.runJob('airspace-notam');
    }
    expect((await checkSite(CENTER)).applies).toEqual({ 'V2/27': 'yes' });
  });

  it('serves the old copy until its last page is stored', async () => {
    await mirrorZones(buildZones(1));
    const zoneCounts: number[] = [];
    enaire.overrides = {
      layers: { aero: buildZones(300, 'new') },
      maxRecordCount: 250,
      async intercept(request, _response, next) {
        if (request.query.resultOffset) zoneCounts.push((await getAirspace()).features.length);
        next();
      },
    };
    await server.runJob('airspace-aero');
    expect(zoneCounts).toEqual([1, 1]);
  });

  it('sends one request at a time across all sources', async () => {
    const openCounts: number[] = [];
    let openCount = 0;
    enaire.overrides = {
      layers: { aero: buildZones(1) },
      intercept(_request, _response, next) {
        openCounts.push(++openCount);
        setTimeout(() => {
          openCount--;
          next();
        }, 10);
      },
    };
    await refreshAllSources();
    expect(Math.max(...openCounts)).toBe(1);
  });
});
