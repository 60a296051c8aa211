import { getAreaBbox, MS_PER_DAY, MS_PER_HOUR } from '@vencejo/core';
import type { LonLat } from '@vencejo/core';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { buildFlightFields } from '../../core/test/support/records';
import { buildCircle } from '../../core/test/support/zones';
import { startProviderStandIns } from '../../dev/providers';
import type { ProviderStandIns } from '../../dev/providers';
import {
  buildCircleRing,
  buildNotam,
  buildSampleNotams,
  SAMPLE_SITES,
} from '../../dev/providers/enaire';
import { prefetchFlights } from '../../mobile/src/features/airspace/cache/flightPrefetch';
import { listTileFeatures } from '../../mobile/src/features/airspace/cache/tileContent';
import { listAreaTiles, listViewportTiles } from '../../mobile/src/features/airspace/cache/tiles';
import { startTestServer } from '../../server/test/support/testServer';
import type { TestServer } from '../../server/test/support/testServer';
import { openAirspaceClient } from '../support/airspaceClient';
import type { AirspaceClientOptions } from '../support/airspaceClient';

const CLEAR_AREA = buildCircle(SAMPLE_SITES.clear.position);
const RESTRICTED_AREA = buildCircle(SAMPLE_SITES.restricted.position);
const PROHIBITED_AREA = buildCircle(SAMPLE_SITES.prohibited.position);

let standIns: ProviderStandIns;
let server: TestServer;
let token: string;

beforeAll(async () => {
  standIns = await startProviderStandIns();
  server = await startTestServer({ environment: standIns.environment });
  for (const name of server.jobNames) await server.runJob(name);
  ({ token } = await server.createAccount());
});

afterAll(async () => {
  await server.stop();
  await standIns.stop();
});

function openClient(options?: AirspaceClientOptions) {
  return openAirspaceClient(server.url, token, options);
}

async function refreshNotams(...additionalNotams: ReturnType<typeof buildNotam>[]) {
  standIns.enaire.overrides = {
    layers: { notams: [...buildSampleNotams(Date.now()), ...additionalNotams] },
  };
  await server.runJob('airspace-notam');
  onTestFinished(async () => {
    standIns.enaire.overrides = {};
    server.clock.reset();
    await server.runJob('airspace-notam');
  });
}

function listPathsContaining(disk: Map<string, string>, text: string) {
  return [...disk].filter(([, content]) => content.includes(text)).map(([path]) => path);
}

describe('online', () => {
  test('loadZones downloads the cells that are not stored', async () => {
    const zones = await openClient().cache.loadZones(RESTRICTED_AREA);
    expect(zones.map(zone => zone.properties.name)).toContain(SAMPLE_SITES.restricted.name);
  });

  test('zones loaded for a second area are used without a restart', async () => {
    const client = openClient();
    expect((await client.checkArea(CLEAR_AREA)).verdict).toBe('no_published_restriction');
    expect((await client.checkArea(PROHIBITED_AREA)).verdict).toBe('prohibited');
  });

  test('a zone in several cells is held once on disk and in memory', async () => {
    const client = openClient();
    const contents = await client.loadTiles(listAreaTiles({ ...RESTRICTED_AREA, radiusM: 2000 }));
    const copies = contents
      .flatMap(content => listTileFeatures([content]))
      .filter(zone => zone.properties.name === SAMPLE_SITES.restricted.name);

    expect(copies.length).toBeGreaterThan(1);
    expect(new Set(copies).size).toBe(1);
    expect(listPathsContaining(client.disk, SAMPLE_SITES.restricted.name)).toHaveLength(1);
  });

  test('a 304 renews the timestamp of unchanged cells', async () => {
    const first = openClient();
    await first.checkArea(CLEAR_AREA);
    server.clock.advanceBy(3 * MS_PER_HOUR);
    await refreshNotams();

    const second = openClient({ disk: first.disk });
    const result = await second.checkArea(CLEAR_AREA, server.clock.getNow().getTime());
    expect(new Set(second.responseStatuses)).toEqual(new Set([304]));
    expect(result).toMatchObject({ verdict: 'no_published_restriction', isStale: false });
  });

  test.each<[string, LonLat[] | undefined]>([
    ['with a shape', buildCircleRing(CLEAR_AREA.coordinates, 1000)],
    ['without a shape', undefined],
  ])('a new NOTAM %s reaches a cached cell', async (_description, ring) => {
    const client = openClient();
    await client.checkArea(CLEAR_AREA);
    await refreshNotams(buildNotam({ notamId: 'X1/27' }, ring));
    expect((await client.checkArea(CLEAR_AREA)).verdict).toBe('permission_needed');
  });

  test('a full disk does not prevent a check', async () => {
    const client = openClient();
    client.files.writeText = () => Promise.reject(new Error('ENOSPC'));
    expect((await client.checkArea(PROHIBITED_AREA)).verdict).toBe('prohibited');
  });

  test.each([
    ["a captive portal's page", () => '<html>Sign in</html>'],
    ['a malformed zone', (body: object) => ({ ...body, features: [{ type: 'Feature' }] })],
  ])('%s under HTTP 200 gives an incomplete check', async (_description, replaceBody) => {
    const client = openClient();
    client.api.http.interceptors.response.use(response => ({
      ...response,
      data: replaceBody(response.data),
    }));
    expect((await client.checkArea(CLEAR_AREA)).verdict).toBe('check_incomplete');
  });

  test.each([5, 7, 8, 9, 11, 14])('the tiles of a view at zoom %i hold its zones', async zoom => {
    const contents = await openClient().loadTiles(
      listViewportTiles(getAreaBbox(RESTRICTED_AREA), zoom),
    );
    expect(listTileFeatures(contents).map(zone => zone.properties.name)).toContain(
      SAMPLE_SITES.restricted.name,
    );
  });
});

describe('offline after a restart', () => {
  async function loadAndRestart(area = CLEAR_AREA) {
    const online = openClient();
    const onlineResult = await online.checkArea(area);
    return { onlineResult, ...openClient({ disk: online.disk, isOffline: true }) };
  }

  test.each([CLEAR_AREA, RESTRICTED_AREA])('the result is the same, marked stale', async area => {
    const { onlineResult, checkArea } = await loadAndRestart(area);
    const { verdict, hits, updatedAt } = onlineResult;
    expect(await checkArea(area)).toMatchObject({ verdict, hits, updatedAt, isStale: true });
  });

  test('NOTAMs over two hours old give an incomplete check with the last result', async () => {
    const { onlineResult, checkArea } = await loadAndRestart();
    expect(await checkArea(CLEAR_AREA, Date.now() + 3 * MS_PER_HOUR)).toMatchObject({
      verdict: 'check_incomplete',
      lastResult: {
        verdict: 'no_published_restriction',
        checkedAt: onlineResult.layers.notams!.updatedAt,
      },
    });
  });

  test('an area that reaches into a cell never loaded is incomplete', async () => {
    const { checkArea } = await loadAndRestart();
    const overlappingArea = buildCircle([CLEAR_AREA.coordinates[0], 39.605], 1000);
    expect(await checkArea(overlappingArea)).toMatchObject({
      verdict: 'check_incomplete',
      lastResult: null,
    });
  });

  test('a corrupt zone file gives an incomplete check, and is repaired once online', async () => {
    const { checkArea, disk } = await loadAndRestart(RESTRICTED_AREA);
    disk.set(listPathsContaining(disk, SAMPLE_SITES.restricted.name)[0]!, '[{"type":');
    expect((await checkArea(RESTRICTED_AREA)).verdict).toBe('check_incomplete');

    await openClient({ disk }).checkArea(RESTRICTED_AREA);
    expect((await checkArea(RESTRICTED_AREA)).verdict).toBe('permission_needed');
  });

  test('stored cells can be drawn in a wider view', async () => {
    const { cache } = await loadAndRestart(RESTRICTED_AREA);
    const zones = await cache.readSubstituteZones(getAreaBbox(RESTRICTED_AREA, 50_000));
    expect(zones.map(zone => zone.properties.name)).toContain(SAMPLE_SITES.restricted.name);
  });
});

describe("a planned flight's cells", () => {
  const tiles = listAreaTiles(PROHIBITED_AREA);

  async function prefetchTiles({ cache }: ReturnType<typeof openClient>, maxAgeMs: number) {
    for (const tile of tiles) await cache.prefetchTile(tile, maxAgeMs);
  }

  test('stay usable offline after a download and a revalidation', async () => {
    const client = openClient();
    await prefetchTiles(client, 0);
    await prefetchTiles(client, 0);

    expect(client.responseStatuses.at(-1)).toBe(304);
    const offline = openClient({ disk: client.disk, isOffline: true });
    expect((await offline.checkArea(PROHIBITED_AREA)).verdict).toBe('prohibited');
  });

  test('are not requested again within maxAgeMs', async () => {
    const client = openClient();
    await prefetchTiles(client, MS_PER_DAY);
    await prefetchTiles(client, MS_PER_DAY);
    expect(client.responseStatuses).toHaveLength(tiles.length);
  });

  test('survive the eviction that removes other cells', async () => {
    const client = openClient({ maxSizeBytes: 100 });
    client.cache.pinTiles(tiles);
    for (const area of [PROHIBITED_AREA, RESTRICTED_AREA, CLEAR_AREA]) await client.checkArea(area);

    const offline = openClient({ disk: client.disk, isOffline: true });
    expect((await offline.checkArea(PROHIBITED_AREA)).verdict).toBe('prohibited');
    expect((await offline.checkArea(RESTRICTED_AREA)).verdict).toBe('check_incomplete');
    expect(listPathsContaining(client.disk, SAMPLE_SITES.restricted.name)).toEqual([]);
  });
});

describe('a flight that was saved without its ground and never opened', () => {
  async function prefetchAndRestart() {
    const { cache, disk } = openClient();
    await prefetchFlights(
      cache,
      [buildFlightFields({ geometry: RESTRICTED_AREA })],
      new AbortController().signal,
    );
    return openClient({ disk, isOffline: true });
  }

  test('has its zones offline', async () => {
    const { checkArea } = await prefetchAndRestart();
    expect((await checkArea(RESTRICTED_AREA)).verdict).toBe('permission_needed');
  });

  test('has its ground offline, for exactly its area', async () => {
    const { sites } = (await prefetchAndRestart()).cache;
    expect(await sites.readSite(RESTRICTED_AREA)).toMatchObject({
      ground: { maxM: expect.any(Number) },
    });
    expect(await sites.readSite({ ...RESTRICTED_AREA, radiusM: 101 })).toBeUndefined();
  });
});
