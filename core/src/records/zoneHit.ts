import { z } from 'zod';
import { heightReferenceSchema, LAYER_IDS, ZONE_TYPES, zoneContactSchema } from '../airspace/zone';
import { createTextSchema, makeOptional } from './fields';

/** In display order. */
export const APPLICABILITIES = ['yes', 'maybe', 'above', 'inactive', 'nearby'] as const;
export type Applicability = (typeof APPLICABILITIES)[number];

/** The reasons why a hit is `maybe`. */
const hitUncertaintySchema = z.enum([
  'noShape',
  'nearBoundary',
  'floorUnknown',
  'groundUnknown',
  'referenceUnknown',
  'nearFloor',
  'scheduleUnreadable',
  'nearSunEvent',
]);
export type HitUncertainty = z.output<typeof hitUncertaintySchema>;

export const MAX_STORED_HIT_COUNT = 2000;
export const MAX_HIT_ID_LENGTH = 200;
export const MAX_HIT_TEXT_LENGTH = 1000;
export const MAX_HIT_LIST_LENGTH = 10;

const hitIdSchema = createTextSchema(MAX_HIT_ID_LENGTH);
const hitTextSchema = createTextSchema(MAX_HIT_TEXT_LENGTH);

/** A stored hit omits the details that are null, false or empty. */
export const hitDetailsSchema = z
  .object({
    /** As in `ZoneProperties`. */
    revision: hitIdSchema,
    lowerReference: heightReferenceSchema,
    upperReference: heightReferenceSchema,
    upperText: hitTextSchema.nullable(),
    isReferenceEstimated: z.boolean(),
    contacts: z.array(zoneContactSchema.extend({ value: hitTextSchema })).max(MAX_HIT_LIST_LENGTH),
    leadTimeHours: z.number().nullable(),
    validFrom: hitIdSchema.nullable(),
    validTo: hitIdSchema.nullable(),
    schedule: hitTextSchema.nullable(),
    /** The best estimate of the floor's height over the area's highest ground. */
    floorHeightM: z.number().nullable(),
    /** The greatest flight height that is certain to stay under the floor. */
    clearHeightM: z.number().nullable(),
    isUpperLimitBelowFlight: z.boolean(),
    uncertainties: z.array(hitUncertaintySchema).max(MAX_HIT_LIST_LENGTH),
    /** The distance to a `nearby` zone. */
    distanceM: z.number().nullable(),
    /** The numbers of the NOTAMs that activate this zone during the flight. */
    activatedBy: z.array(hitIdSchema).max(MAX_HIT_LIST_LENGTH),
  })
  .partial();

export const zoneHitSchema = z.object({
  layer: z.enum(LAYER_IDS),
  zoneId: hitIdSchema,
  name: hitTextSchema,
  lowerM: makeOptional(z.number()),
  upperM: makeOptional(z.number()),
  message: createTextSchema(10_000).default(''),
  identifier: hitIdSchema.default(''),
  type: z.enum(ZONE_TYPES).default('unknown'),
  applies: z.enum(APPLICABILITIES).default('yes'),
  ...hitDetailsSchema.shape,
});
export type ZoneHit = z.output<typeof zoneHitSchema>;
