import { z } from 'zod';
import { LAYER_IDS, ZONE_TYPES } from '../airspace/zone';
import { createTextSchema, makeOptional } from './fields';

/** In display order. */
export const APPLICABILITIES = ['yes', 'maybe', 'above', 'inactive', 'nearby'] as const;
export type Applicability = (typeof APPLICABILITIES)[number];

export const zoneHitSchema = z.object({
  layer: z.enum(LAYER_IDS),
  zoneId: createTextSchema(200),
  name: createTextSchema(1000),
  lowerM: makeOptional(z.number()),
  upperM: makeOptional(z.number()),
  message: createTextSchema(10_000).default(''),
  identifier: createTextSchema(200).default(''),
  type: z.enum(ZONE_TYPES).default('unknown'),
  applies: z.enum(APPLICABILITIES).default('yes'),
});
export type ZoneHit = z.output<typeof zoneHitSchema>;
