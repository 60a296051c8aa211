import type { Feature, MultiPolygon, Polygon } from 'geojson';
import { z } from 'zod';

export const LAYER_IDS = [
  'geozones',
  'controlled',
  'airfields',
  'notams',
  'infrastructure',
  'nature',
  'photography',
] as const;
export type LayerId = (typeof LAYER_IDS)[number];

export const ZONE_TYPES = [
  'prohibited',
  'restricted',
  'danger',
  'segregated',
  'unknown',
  'controlled',
  'aerodrome',
  'heliport',
  'modelField',
  'notamRestriction',
  'notamWarning',
  'infrastructure',
  'nature',
  'photography',
] as const;
export type ZoneType = (typeof ZONE_TYPES)[number];

/** In order of precedence. */
export const VERDICTS = [
  'prohibited',
  'permission_needed',
  'not_covered',
  'check_incomplete',
  'conditions_apply',
  'no_published_restriction',
] as const;
export type Verdict = (typeof VERDICTS)[number];

/** The datum of a height: the terrain, mean sea level or an aerodrome's reference point. */
export const heightReferenceSchema = z.enum(['ground', 'seaLevel', 'aerodrome']);
export type HeightReference = z.output<typeof heightReferenceSchema>;

export const zoneContactSchema = z.object({
  kind: z.enum(['email', 'phone', 'link']),
  value: z.string(),
});
export type ZoneContact = z.output<typeof zoneContactSchema>;

export const zonePropertiesSchema = z.object({
  /** Unique across layers and stable across refreshes. */
  id: z.string(),
  /** A digest of the zone's content: it changes when the geometry or any property does. */
  revision: z.string(),
  layer: z.enum(LAYER_IDS),
  type: z.enum(ZONE_TYPES),
  /** ENAIRE's identifier or the NOTAM number. It can be empty and is not unique. */
  identifier: z.string(),
  name: z.string(),
  /** The official text, without markup. */
  message: z.string(),
  /** Null when unstated or unreadable. */
  lowerM: z.number().nullable(),
  lowerReference: heightReferenceSchema,
  /** Null when unstated or unlimited. */
  upperM: z.number().nullable(),
  upperReference: heightReferenceSchema,
  /** The ceiling as the official text gives it. Displayed in preference to `upperM`. */
  upperText: z.string().nullable(),
  /** The elevation of the aerodrome's reference point. */
  referenceElevationM: z.number().nullable(),
  isReferenceEstimated: z.boolean(),
  contacts: z.array(zoneContactSchema),
  leadTimeHours: z.number().nullable(),
  /** How far the real boundary may lie outside the published polygon (a circle's chords). */
  marginM: z.number(),
  /** ISO instants. Null is open-ended. */
  validFrom: z.string().nullable(),
  validTo: z.string().nullable(),
  /** A NOTAM's item D, in UTC. */
  schedule: z.string().nullable(),
  /** The identifier of the fixed area that a NOTAM activates. */
  affectedIdentifier: z.string().nullable(),
});
export type ZoneProperties = z.output<typeof zonePropertiesSchema>;

/** A null geometry is a notice published without a shape; `bbox` then bounds where it may apply. */
export type ZoneFeature = Feature<Polygon | MultiPolygon | null, ZoneProperties>;

const layerStateSchema = z.object({
  status: z.enum(['fresh', 'stale', 'unavailable']),
  updatedAt: z.string().nullable(),
  attribution: z.string().nullable(),
});
export type LayerState = z.output<typeof layerStateSchema>;

/** An absent layer is unavailable. */
export const layerStatesSchema = z.partialRecord(z.enum(LAYER_IDS), layerStateSchema);
export type LayerStates = z.output<typeof layerStatesSchema>;

/** The body of `GET /airspace`. */
export interface AirspaceResponse {
  type: 'FeatureCollection';
  features: ZoneFeature[];
  layers: LayerStates;
}
