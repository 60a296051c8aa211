import type { Bbox, ZoneFeature, ZoneProperties } from '@vencejo/core';

/** A source is replaced as one unit. `danger` holds the danger areas that `aero` lacks. */
export const AIRSPACE_SOURCES = ['notam', 'aero', 'danger', 'infrastructure', 'nature'] as const;
export type AirspaceSource = (typeof AIRSPACE_SOURCES)[number];

/** ENAIRE's terms of reuse require naming it as the holder of the rights. */
export const ENAIRE_ATTRIBUTION =
  '© ENAIRE, titular de los derechos de propiedad intelectual e industrial';

/** The features of one file or service layer, as published. */
export interface Dataset {
  name: string;
  features: AsyncIterable<unknown> | Iterable<unknown>;
}

export type Attributes = Record<string, unknown>;
export type ZoneContent = Omit<ZoneProperties, 'id' | 'revision'>;

export interface ZoneShape {
  geometry: ZoneFeature['geometry'];
  bbox: Bbox;
}

export interface NormalizedZone extends ZoneShape {
  /** The publisher's stable key. Empty when it gives none. */
  key: string;
  content: ZoneContent;
  /** As published. Empty when absent. */
  updateDateTime: string;
}

/** The elevation of the airfield with `icaoCode`, if it is known and lies near `bbox`. */
export type AirfieldElevationLookup = (icaoCode: string, bbox: Bbox) => number | null;

/** Reads the attributes of one source. */
export interface SourceReader {
  /** Whether the attributes have this source's fields. Detects a wrong file or layer. */
  isRecognized(attributes: Attributes): boolean;
  /** Whether the feature is deliberately left out. */
  isExcluded?(attributes: Attributes): boolean;
  /** Where a feature without usable geometry may apply. If absent, such a feature is rejected. */
  readShapelessBbox?(attributes: Attributes): Bbox;
  readContent(
    attributes: Attributes,
    shape: ZoneShape,
    findAirfieldElevation: AirfieldElevationLookup,
  ): Pick<ZoneContent, 'layer' | 'type' | 'identifier' | 'name'> & Partial<ZoneContent>;
}

/** One feature is unusable; the rest of its dataset is unaffected. */
export class InvalidFeatureError extends Error {}

/** The geometry is absent or damaged, as opposed to being in another coordinate system. */
export class MalformedGeometryError extends InvalidFeatureError {}
