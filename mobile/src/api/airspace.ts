import {
  AIRSPACE_LAYERS_HEADER,
  layerStatesSchema,
  parseLayerStatesHeader,
  zonePropertiesSchema,
} from '@vencejo/core';
import type { Bbox, LayerId, LayerStates, ZoneFeature } from '@vencejo/core';
import { z } from 'zod';
import type { ApiClient } from './client';
import { ApiError } from './errors';

/** A cell inside a large nature site holds megabytes. */
const AIRSPACE_TIMEOUT_MS = 60_000;

/** Vertices are not validated: that would cost more than parsing them, and indexing skips bad ones. */
const geometryShellSchema = z
  .object({
    type: z.enum(['Polygon', 'MultiPolygon']),
    coordinates: z.array(z.custom(Array.isArray)),
  })
  .nullable();

const airspaceBodySchema = z.object({
  layers: layerStatesSchema,
  features: z.array(
    z.object({
      type: z.literal('Feature'),
      bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]).optional(),
      geometry: z.custom<ZoneFeature['geometry']>(
        value => geometryShellSchema.safeParse(value).success,
      ),
      properties: zonePropertiesSchema,
    }),
  ),
});

export interface AirspaceRequest {
  bbox: Bbox;
  layers: readonly LayerId[];
  /** Asks for outlines simplified for this map zoom. Null asks for full precision. */
  zoom: number | null;
}

export type AirspaceReply =
  | { isModified: false; layers: LayerStates }
  | { isModified: true; layers: LayerStates; features: ZoneFeature[]; etag: string | null };

export async function fetchAirspace(
  api: ApiClient,
  { bbox, layers, zoom }: AirspaceRequest,
  knownEtag: string | null,
  signal?: AbortSignal,
): Promise<AirspaceReply> {
  const { status, headers, data } = await api.http.get<unknown>('/airspace', {
    params: { bbox: bbox.join(','), layer: layers.join(','), zoom },
    headers: knownEtag ? { 'If-None-Match': knownEtag } : {},
    validateStatus: statusCode => statusCode === 200 || statusCode === 304,
    timeout: AIRSPACE_TIMEOUT_MS,
    signal,
  });
  const headerLayers = parseLayerStatesHeader(headers[AIRSPACE_LAYERS_HEADER]);
  if (status === 304 && knownEtag && headerLayers)
    return { isModified: false, layers: headerLayers };

  const body = airspaceBodySchema.safeParse(data);
  if (!body.success)
    throw new ApiError(
      'invalid_response',
      `Invalid body from /airspace: ${body.error.message}`,
      status,
    );
  return {
    isModified: true,
    // The platform's HTTP cache can turn a 304 into a 200 with the old body and the new headers.
    layers: headerLayers ?? body.data.layers,
    features: body.data.features,
    etag: typeof headers.etag === 'string' ? headers.etag : null,
  };
}
