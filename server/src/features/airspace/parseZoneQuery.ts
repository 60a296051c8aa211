import { LAYER_IDS } from '@vencejo/core';
import type { Request } from 'express';
import { z } from 'zod';
import { parseInput } from '../../http/errors';
import type { ZoneQuery } from './queryZones';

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

export function parseZoneQuery(request: Request): ZoneQuery {
  const { bbox, layer, zoom } = parseInput(querySchema, request.query);
  return { bbox, zoom, layers: LAYER_IDS.filter(id => layer?.includes(id) ?? true) };
}
