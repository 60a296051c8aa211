import { Router } from 'express';
import type { Request, RequestHandler } from 'express';
import { z } from 'zod';
import { enaireSettingsShape } from '../../../server/src/providers/enaire/settings';
import { buildSampleNotams } from './sampleNotams';
import { SAMPLE_ATTRIBUTION } from './sampleSites';
import {
  SAMPLE_AERO_ZONES,
  SAMPLE_BIRD_AREAS,
  SAMPLE_DANGER_AREAS,
  SAMPLE_INFRASTRUCTURE_ZONES,
  SAMPLE_PROTECTED_AREAS,
} from './sampleZones';

export { buildNotam, buildUasZone } from './features';
export { buildSampleNotams } from './sampleNotams';
export { getSampleNotamEndMs, SAMPLE_ATTRIBUTION, SAMPLE_SITES } from './sampleSites';
export { buildCircleRing } from './shapes';

/** An array, or an object that generates each page on demand. */
export interface FeatureList {
  length: number;
  slice(start: number, end: number): unknown[];
}

const PATHS = z.object(enaireSettingsShape).parse({});
const MAX_RECORD_COUNT = 2000;

const LAYERS = [
  { key: 'infrastructure', path: PATHS.AIRSPACE_ZONES_PATH, id: 0, name: 'ZGUAS_Infraestructuras' },
  { key: 'aero', path: PATHS.AIRSPACE_ZONES_PATH, id: 2, name: 'ZGUAS_Aero' },
  { key: 'notams', path: PATHS.AIRSPACE_NOTAM_PATH, id: 1, name: 'NOTAM' },
  { key: 'protectedAreas', path: PATHS.AIRSPACE_NATURE_PATH, id: 0, name: 'ENP' },
  { key: 'birdAreas', path: PATHS.AIRSPACE_NATURE_PATH, id: 1, name: 'ZEPA' },
  { key: 'viewerWarnings', path: PATHS.AIRSPACE_VIEWER_PATH, id: 2, name: 'Avisos' },
  { key: 'viewerRestrictions', path: PATHS.AIRSPACE_VIEWER_PATH, id: 10, name: 'Restringidas' },
] as const;
type LayerKey = (typeof LAYERS)[number]['key'];

/** What tests and benchmarks substitute. Assigning `{}` restores the sample airspace. */
export interface EnaireOverrides {
  layers?: Partial<Record<LayerKey, FeatureList>>;
  maxRecordCount?: number;
  /** Runs before each request is answered, and can answer it instead. */
  intercept?: RequestHandler;
}

interface EnaireStandIn {
  router: Router;
  overrides: EnaireOverrides;
}

function buildSampleLayers(): Record<LayerKey, FeatureList> {
  return {
    infrastructure: SAMPLE_INFRASTRUCTURE_ZONES,
    aero: SAMPLE_AERO_ZONES,
    notams: buildSampleNotams(Date.now()),
    protectedAreas: SAMPLE_PROTECTED_AREAS,
    birdAreas: SAMPLE_BIRD_AREAS,
    viewerWarnings: SAMPLE_DANGER_AREAS,
    viewerRestrictions: [],
  };
}

function buildPage(key: LayerKey, query: Request['query'], overrides: EnaireOverrides): object {
  const features = overrides.layers?.[key] ?? buildSampleLayers()[key];
  const start = Number(query.resultOffset ?? 0);
  const requestedCount = Number(query.resultRecordCount ?? Infinity);
  const end = start + Math.min(requestedCount, overrides.maxRecordCount ?? MAX_RECORD_COUNT);
  return {
    geometryType: 'esriGeometryPolygon',
    spatialReference: { wkid: 4326, latestWkid: 4326 },
    features: features.slice(start, end),
    ...(end < features.length && { exceededTransferLimit: true }),
  };
}

/** Answers ArcGIS service metadata requests and paged Esri JSON queries for whole layers. */
export function createEnaireStandIn(): EnaireStandIn {
  const router = Router();
  const standIn: EnaireStandIn = { router, overrides: {} };
  for (const path of new Set(LAYERS.map(layer => layer.path))) {
    const layers = LAYERS.filter(layer => layer.path === path);
    router.use(path, (request, response, next) =>
      standIn.overrides.intercept ? standIn.overrides.intercept(request, response, next) : next(),
    );
    router.get(path, (_request, response) => {
      response.json({
        copyrightText: SAMPLE_ATTRIBUTION,
        layers: layers.map(({ id, name }) => ({ id, name })),
      });
    });
    router.get(`${path}/:layerId/query`, ({ params, query }, response) => {
      const layer = layers.find(({ id }) => String(id) === params.layerId);
      const isSupported = query.f === 'json' && query.where === '1=1' && query.outSR === '4326';
      response.json(
        layer && isSupported
          ? buildPage(layer.key, query, standIn.overrides)
          : { error: { code: 400, message: 'Invalid or missing input parameters.', details: [] } },
      );
    });
  }
  return standIn;
}
