import {
  AIRSPACE_LAYERS_HEADER,
  MS_PER_DAY,
  MS_PER_HOUR,
  parseLayerStatesHeader,
} from '@vencejo/core';
import type { Bbox } from '@vencejo/core';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildCircleRing,
  buildNotam,
  buildSampleNotams,
  SAMPLE_SITES,
} from '../../../dev/providers/enaire';
import { offsetPosition } from '../../../dev/providers/enaire/shapes';
import { startAirspaceHarness } from './support';

const { api, enaire, server, getAirspace } = await startAirspaceHarness();

const NATURE_CELL: Bbox = [-2.9, 39.45, -2.85, 39.5];
const { position } = SAMPLE_SITES.nature;

function requestCell(layer: string, etag = '') {
  return api.get('/airspace').query({ bbox: NATURE_CELL.join(), layer }).set('If-None-Match', etag);
}

function publishNotam(ring = buildCircleRing(position, 1000)) {
  const notams = [...buildSampleNotams(Date.now()), buildNotam({ notamId: 'V1/27' }, ring)];
  enaire.overrides = { layers: { notams } };
  return server.runJob('airspace-notam');
}

beforeEach(async () => {
  await server.runJob('airspace-nature');
  await server.runJob('airspace-notam');
});

describe('GET /airspace', () => {
  it('requires a session', async () => {
    await server.anonymous.get('/airspace?bbox=-3,39,-2,40').expect(401);
  });

  it.each([
    '',
    'bbox=-3,39,-2',
    'bbox=-3,,-2,40',
    'bbox=-2,39,-3,40',
    'bbox=-3,39,-2,north',
    'bbox=-3,39,-2,91',
    'bbox=-3,39,-2,40&layer=urban',
    'bbox=-3,39,-2,40&zoom=-1',
  ])('rejects the query %j', async query => {
    const { body } = await api.get(`/airspace?${query}`).expect(400);
    expect(body.error.code).toBe('invalid_request');
  });

  it('sends only the requested layers in the box', async () => {
    await publishNotam();
    const { features, layers } = await getAirspace(NATURE_CELL, { layer: 'nature,airfields' });
    expect(features).toMatchObject([{ properties: { name: SAMPLE_SITES.nature.name } }]);
    expect(layers).toEqual({
      nature: expect.objectContaining({ status: 'fresh' }),
      airfields: { status: 'unavailable', updatedAt: null, attribution: null },
    });
  });

  it('sends a NOTAM whose margin alone reaches the box', async () => {
    await publishNotam(buildCircleRing(position, 10_000, 19));
    const southernPoint = offsetPosition(position, 0, -9990);
    expect((await getAirspace([...southernPoint, ...southernPoint])).features).toHaveLength(1);
  });

  it.each([
    [1.9 * MS_PER_HOUR, 'fresh', 'fresh'],
    [2.1 * MS_PER_HOUR, 'stale', 'fresh'],
    [7.1 * MS_PER_DAY, 'stale', 'stale'],
  ])('after %d ms reports NOTAMs as %s and zones as %s', async (ageMs, notams, nature) => {
    await getAirspace(NATURE_CELL);
    server.clock.advanceBy(ageMs);
    const { layers } = await getAirspace(NATURE_CELL);
    expect(layers).toMatchObject({ notams: { status: notams }, nature: { status: nature } });
  });

  it('sends plain JSON to a client that does not accept gzip', async () => {
    const { headers, body } = await requestCell('nature').set('Accept-Encoding', 'identity');
    expect(headers['content-encoding']).toBeUndefined();
    expect(body.features).toHaveLength(1);
  });
});

describe('GET /airspace with zoom', () => {
  async function countVertices(zoom?: number) {
    const { features } = await getAirspace(NATURE_CELL, { zoom });
    return features[0]?.geometry?.coordinates[0]?.length ?? 0;
  }

  it('omits a dense layer below its minimum zoom', async () => {
    expect(await countVertices(8)).toBe(0);
  });

  it('simplifies outlines more at a lower zoom', async () => {
    expect(await countVertices(9)).toBeLessThan(await countVertices(12));
  });

  it.each([14, undefined])('sends every vertex at zoom %s', async zoom => {
    expect(await countVertices(zoom)).toBe(161);
  });
});

describe('revalidation', () => {
  it('answers 304 to a client that also sends no-cache', async () => {
    const { headers } = await requestCell('nature');
    await requestCell('nature', headers.etag).set('Cache-Control', 'no-cache').expect(304);
  });

  it('answers 304 with the new timestamp after a refresh that changed nothing', async () => {
    const first = await requestCell('nature');
    server.clock.advanceBy(MS_PER_DAY);
    await server.runJob('airspace-nature');
    const { headers } = await requestCell('nature', first.headers.etag).expect(304);
    const { layers } = (await requestCell('nature')).body;
    expect(layers).not.toEqual(first.body.layers);
    expect(parseLayerStatesHeader(headers[AIRSPACE_LAYERS_HEADER])).toEqual(layers);
  });

  it.each([
    ['notams', 200],
    ['nature', 304],
  ])('after a new NOTAM answers layer %s with %d', async (layer, expectedStatus) => {
    const { headers } = await requestCell(layer);
    await publishNotam();
    await requestCell(layer, headers.etag).expect(expectedStatus);
  });

  it('answers 200 once a layer has become stale', async () => {
    const { headers } = await requestCell('notams');
    server.clock.advanceBy(3 * MS_PER_HOUR);
    await requestCell('notams', headers.etag).expect(200);
  });
});
