import { AIRSPACE_LAYERS_HEADER, encodeLayerStatesHeader, LAYER_IDS } from '@vencejo/core';
import { Router } from 'express';
import type { Request, Response } from 'express';
import { LRUCache } from 'lru-cache';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { HttpError, parseInput } from '../../http/errors';
import { selectZones } from './queryZones';
import type { ZoneQuery, ZoneSelection } from './queryZones';

interface CompressedResponse extends Pick<ZoneSelection, 'layers' | 'digest'> {
  gzippedBody: Buffer;
}

/** A box this small is served whatever it holds. The excess over 1° allows for rounding. */
const GUARANTEED_SPAN_DEGREES = 1.001;
const MAX_RESPONSE_BYTES = 32 * 2 ** 20;
const RESPONSE_CACHE_BYTES = 64 * 2 ** 20;
/** On coordinates, the default level takes several times as long and saves only a few per cent. */
const GZIP_LEVEL = 4;

const listSchema = z.string().transform(text => text.split(',').map(item => item.trim()));
const numberSchema = z.string().min(1).transform(Number);
const longitudeSchema = numberSchema.pipe(z.number().min(-180).max(180));
const latitudeSchema = numberSchema.pipe(z.number().min(-90).max(90));

const querySchema = z.object({
  bbox: listSchema
    .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
    .refine(
      ([west, south, east, north]) => west <= east && south <= north,
      'Expected west,south,east,north',
    ),
  layer: z
    .preprocess(text => text || undefined, listSchema.pipe(z.array(z.enum(LAYER_IDS))).optional())
    .optional(),
  zoom: numberSchema.pipe(z.number().min(0).max(24)).optional(),
});

function parseZoneQuery(request: Request): ZoneQuery {
  const { bbox, layer, zoom } = parseInput(querySchema, request.query);
  return { bbox, zoom, layers: LAYER_IDS.filter(id => layer?.includes(id) ?? true) };
}

function assertServable({ bbox: [west, south, east, north] }: ZoneQuery, byteCount: number): void {
  const spanDegrees = Math.max(east - west, north - south);
  if (spanDegrees > GUARANTEED_SPAN_DEGREES && byteCount > MAX_RESPONSE_BYTES) {
    const message = `bbox holds ${byteCount} bytes of zones; request at most 1° × 1°, or pass a lower zoom`;
    throw new HttpError(400, 'response_too_large', message);
  }
}

function setZoneHeaders(
  response: Response,
  { digest, layers }: Omit<CompressedResponse, 'gzippedBody'>,
): void {
  response.vary('Accept-Encoding').set({
    ETag: `W/"${digest}"`,
    // The app has its own cache. An HTTP cache would answer a 304 with an outdated `updatedAt`.
    'Cache-Control': 'no-store',
    [AIRSPACE_LAYERS_HEADER]: encodeLayerStatesHeader(layers),
  });
}

function getCacheKey({ digest, layers }: ZoneSelection): string {
  return [digest, ...Object.values(layers).map(state => state.updatedAt)].join();
}

export function createAirspaceRouter(context: AppContext): Router {
  // Keyed by content, so a refresh by another process needs no invalidation.
  const cache = new LRUCache<string, CompressedResponse>({
    maxSize: RESPONSE_CACHE_BYTES,
    sizeCalculation: ({ gzippedBody }) => gzippedBody.buffer.byteLength,
  });

  async function buildResponse(query: ZoneQuery): Promise<CompressedResponse> {
    const selection = await selectZones(context, query, { includesFeatures: true });
    const { digest, layers, featuresJson } = selection;
    const body = `{"type":"FeatureCollection","layers":${JSON.stringify(layers)},"features":[${featuresJson}]}`;
    const built = {
      digest,
      layers,
      gzippedBody: await promisify(gzip)(body, { level: GZIP_LEVEL }),
    };
    cache.set(getCacheKey(selection), built);
    return built;
  }

  return Router().get('/airspace', async (request, response) => {
    const query = parseZoneQuery(request);
    const summary = await selectZones(context, query, { includesFeatures: false });
    // `request.fresh` is false for `fetch` clients, which add `Cache-Control: no-cache`.
    if (request.get('If-None-Match')?.includes(`"${summary.digest}"`)) {
      setZoneHeaders(response, summary);
      response.status(304).end();
      return;
    }
    assertServable(query, summary.byteCount);
    const compressed = cache.get(getCacheKey(summary)) ?? (await buildResponse(query));
    setZoneHeaders(response.type('json'), compressed);
    if (request.acceptsEncodings('gzip')) {
      response.set('Content-Encoding', 'gzip').send(compressed.gzippedBody);
    } else {
      response.send(await promisify(gunzip)(compressed.gzippedBody));
    }
  });
}
