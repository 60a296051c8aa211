import { AIRSPACE_LAYERS_HEADER, encodeLayerStatesHeader } from '@vencejo/core';
import type { Router } from 'express';
import { LRUCache } from 'lru-cache';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { AppContext } from '../../context';
import { GZIP_LEVEL } from '../../http/compression';
import { HttpError } from '../../http/errors';
import { parseZoneQuery } from './parseZoneQuery';
import { createZoneSelector } from './queryZones';
import type { ZoneQuery, ZoneSelection } from './queryZones';

interface ZoneResponse extends Pick<ZoneSelection, 'layers' | 'digest'> {
  /** Absent when the client's copy is current. */
  gzippedBody?: Buffer;
}

type ResponseLoader = (query: ZoneQuery, ifNoneMatch: string | undefined) => Promise<ZoneResponse>;

/** A box this small is served whatever it holds. The excess over 1° allows for rounding. */
const GUARANTEED_SPAN_DEGREES = 1.001;
const MAX_RESPONSE_BYTES = 32 * 2 ** 20;
const RESPONSE_CACHE_BYTES = 64 * 2 ** 20;

function isSizeLimited({ bbox: [west, south, east, north] }: ZoneQuery): boolean {
  return Math.max(east - west, north - south) > GUARANTEED_SPAN_DEGREES;
}

function getVersion({ digest, layers }: ZoneResponse): string {
  return [digest, ...Object.values(layers).map(state => state.updatedAt)].join();
}

async function compressSelection({
  digest,
  layers,
  featuresJson,
}: ZoneSelection): Promise<Required<ZoneResponse>> {
  const body = `{"type":"FeatureCollection","layers":${JSON.stringify(layers)},"features":[${featuresJson}]}`;
  return { digest, layers, gzippedBody: await promisify(gzip)(body, { level: GZIP_LEVEL }) };
}

/** Checks each cached response against the database, which other processes also refresh. */
function createResponseLoader(context: AppContext): ResponseLoader {
  const selectSummary = createZoneSelector(context, { includesFeatures: false });
  const selectFeatures = createZoneSelector(context, { includesFeatures: true });
  const cache = new LRUCache<string, Required<ZoneResponse>>({
    maxSize: RESPONSE_CACHE_BYTES,
    sizeCalculation: ({ gzippedBody }) => gzippedBody.buffer.byteLength,
  });

  return async (query, ifNoneMatch) => {
    const cacheKey = JSON.stringify(query);
    const cached = cache.get(cacheKey);
    if (ifNoneMatch || cached || isSizeLimited(query)) {
      const summary = await selectSummary(query);
      // Express's own `fresh` is false for `fetch` clients, which add `Cache-Control: no-cache`.
      if (ifNoneMatch?.includes(`"${summary.digest}"`)) return summary;
      if (cached && getVersion(cached) === getVersion(summary)) return cached;
      if (isSizeLimited(query) && summary.byteCount > MAX_RESPONSE_BYTES) {
        const message = `bbox holds ${summary.byteCount} bytes of zones; request at most 1° × 1°, or pass a lower zoom`;
        throw new HttpError(400, 'response_too_large', message);
      }
    }
    const compressed = await compressSelection(await selectFeatures(query));
    cache.set(cacheKey, compressed);
    return compressed;
  };
}

export function addAirspaceRoute(router: Router, context: AppContext): void {
  const loadResponse = createResponseLoader(context);
  router.get('/airspace', async (request, response) => {
    const query = parseZoneQuery(request);
    const { digest, layers, gzippedBody } = await loadResponse(query, request.get('If-None-Match'));
    response.vary('Accept-Encoding').set({
      ETag: `W/"${digest}"`,
      // The app has its own cache. An HTTP cache would answer a 304 with an outdated `updatedAt`.
      'Cache-Control': 'no-store',
      [AIRSPACE_LAYERS_HEADER]: encodeLayerStatesHeader(layers),
    });
    if (!gzippedBody) {
      response.status(304).end();
    } else if (request.acceptsEncodings('gzip')) {
      response.type('json').set('Content-Encoding', 'gzip').send(gzippedBody);
    } else {
      response.type('json').send(await promisify(gunzip)(gzippedBody));
    }
  });
}
