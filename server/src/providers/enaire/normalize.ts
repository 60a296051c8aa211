import { readAttributes, readText, toObject, truncateText } from './attributes';
import { locateDamagedShape, readShape } from './geometry';
import { notamReader } from './notams';
import { InvalidFeatureError, MalformedGeometryError } from './types';
import type {
  AirfieldElevationLookup,
  AirspaceSource,
  Attributes,
  Dataset,
  NormalizedZone,
  SourceReader,
  ZoneContent,
  ZoneShape,
} from './types';
import { aeroReader, infrastructureReader } from './uasZones';
import { dangerReader, natureReader } from './viewerZones';

export type FeatureResult =
  | { status: 'valid'; zone: NormalizedZone }
  | { status: 'excluded' }
  /** `zone` has no shape, and is present if the damaged geometry still shows roughly where it is. */
  | { status: 'rejected'; key: string; reason: string; zone: NormalizedZone | null };

const READERS: Record<AirspaceSource, SourceReader> = {
  notam: notamReader,
  aero: aeroReader,
  danger: dangerReader,
  infrastructure: infrastructureReader,
  nature: natureReader,
};

const DEFAULT_CONTENT: Omit<ZoneContent, 'layer' | 'type' | 'identifier' | 'name'> = {
  message: '',
  lowerM: null,
  lowerReference: 'ground',
  upperM: null,
  upperReference: 'ground',
  upperText: null,
  referenceElevationM: null,
  isReferenceEstimated: false,
  contacts: [],
  leadTimeHours: null,
  marginM: 0,
  validFrom: null,
  validTo: null,
  schedule: null,
  affectedIdentifier: null,
};

// A flight stores these texts in its zone hits, whose schema limits their length.
const MAX_KEY_LENGTH = 100;
const MAX_NAME_LENGTH = 1000;
const MAX_MESSAGE_LENGTH = 10_000;

/** A dataset is refused when its rejected features exceed both of these. */
const MAX_REJECTED_COUNT = 5;
const MAX_REJECTED_SHARE = 0.05;

function readKey(attributes: Attributes): string {
  // GUIDs are published with and without braces. OBJECTID changes between editions.
  return truncateText(readText(attributes, 'notamId', 'GFID').replace(/[{}]/g, ''), MAX_KEY_LENGTH);
}

function readFeatureShape(
  feature: unknown,
  attributes: Attributes,
  reader: SourceReader,
): ZoneShape {
  try {
    return readShape(toObject(feature).geometry);
  } catch (error) {
    if (!reader.readShapelessBbox || !(error instanceof MalformedGeometryError)) throw error;
    return { geometry: null, bbox: reader.readShapelessBbox(attributes) };
  }
}

function buildZone(
  shape: ZoneShape,
  attributes: Attributes,
  reader: SourceReader,
  findAirfieldElevation: AirfieldElevationLookup,
): NormalizedZone {
  const fields = {
    ...DEFAULT_CONTENT,
    ...reader.readContent(attributes, shape, findAirfieldElevation),
  };
  return {
    ...shape,
    key: readKey(attributes),
    content: {
      ...fields,
      identifier: truncateText(fields.identifier, MAX_KEY_LENGTH),
      name: truncateText(fields.name || fields.identifier, MAX_NAME_LENGTH),
      message: truncateText(fields.message, MAX_MESSAGE_LENGTH),
    },
    updateDateTime: readText(attributes, 'updateDateTime'),
  };
}

function normalizeFeature(
  feature: unknown,
  attributes: Attributes,
  reader: SourceReader,
  findAirfieldElevation: AirfieldElevationLookup,
): FeatureResult {
  if (reader.isExcluded?.(attributes)) return { status: 'excluded' };
  const shape = readFeatureShape(feature, attributes, reader);
  const zone = buildZone(shape, attributes, reader, findAirfieldElevation);
  if (!shape.geometry && !zone.content.identifier && !zone.content.message) {
    throw new InvalidFeatureError('the feature has no polygon, identifier or text');
  }
  return { status: 'valid', zone };
}

function assertFewRejections(dataset: Dataset, reasons: string[], featureCount: number): void {
  const maxCount = Math.max(MAX_REJECTED_COUNT, featureCount * MAX_REJECTED_SHARE);
  if (reasons.length > 0 && (reasons.length > maxCount || reasons.length === featureCount)) {
    throw new Error(
      `${reasons.length} of ${featureCount} features in ${dataset.name} are unreadable. The first: ${reasons[0]}`,
    );
  }
}

/** Yields one result per feature, and then throws if the dataset as a whole is unusable. */
export async function* normalizeDataset(
  source: AirspaceSource,
  dataset: Dataset,
  findAirfieldElevation: AirfieldElevationLookup,
): AsyncGenerator<FeatureResult> {
  const reader = READERS[source];
  const reasons: string[] = [];
  let featureCount = 0;
  let unrecognizedCount = 0;
  for await (const feature of dataset.features) {
    featureCount++;
    const attributes = readAttributes(feature);
    try {
      yield normalizeFeature(feature, attributes, reader, findAirfieldElevation);
      if (!reader.isRecognized(attributes)) unrecognizedCount++;
    } catch (error) {
      if (!(error instanceof InvalidFeatureError)) throw error;
      const label = readText(attributes, 'identifier', 'notamId', 'OBJECTID') || 'no identifier';
      const reason = `${dataset.name}, feature ${featureCount} (${truncateText(label, MAX_KEY_LENGTH)}): ${error.message}`;
      reasons.push(reason);
      const bbox = locateDamagedShape(toObject(feature).geometry);
      const zone =
        bbox && buildZone({ geometry: null, bbox }, attributes, reader, findAirfieldElevation);
      yield { status: 'rejected', key: readKey(attributes), reason, zone };
    }
  }
  assertFewRejections(dataset, reasons, featureCount);
  if (unrecognizedCount > (featureCount - reasons.length) / 2) {
    throw new Error(
      `${dataset.name} does not hold source "${source}": ${unrecognizedCount} of ${featureCount} features have the fields of another layer`,
    );
  }
}
