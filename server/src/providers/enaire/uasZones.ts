import type { Bbox } from '@vencejo/core';
import moment from 'moment';
import { readInstant, readText } from './attributes';
import { convertHtmlToText, findContacts } from './text';
import type { AirfieldElevationLookup, Attributes, SourceReader, ZoneContent } from './types';
import { readUasZoneBand } from './zoneLimits';

type Classification = Pick<ZoneContent, 'layer' | 'type'>;
type UasZoneContent = ReturnType<SourceReader['readContent']> & Pick<ZoneContent, 'message'>;

const CONTROLLED: Classification = { layer: 'controlled', type: 'controlled' };
const AERODROME: Classification = { layer: 'airfields', type: 'aerodrome' };
const SEGREGATED: Classification = { layer: 'geozones', type: 'segregated' };
const UNKNOWN: Classification = { layer: 'geozones', type: 'unknown' };
const INFRASTRUCTURE: Classification = { layer: 'infrastructure', type: 'infrastructure' };

/** Keyed by `extendedProperties` up to its hyphen, in upper case. */
const CLASSIFICATIONS: Record<string, Classification> = {
  P: { layer: 'geozones', type: 'prohibited' },
  R: { layer: 'geozones', type: 'restricted' },
  TSA: SEGREGATED,
  TRA: SEGREGATED,
  CTR: CONTROLLED,
  ATZ: CONTROLLED,
  FIZ: CONTROLLED,
  CTA: CONTROLLED,
  TMA: CONTROLLED,
  AERÓDROMO: AERODROME,
  SUPERFICIE: AERODROME,
  'BASE MILITAR DE HIDROAVIONES': AERODROME,
  HELIPUERTO: { layer: 'airfields', type: 'heliport' },
  ENR_5_5: { layer: 'airfields', type: 'modelField' },
  RVF: { layer: 'photography', type: 'photography' },
};

/** The "urban" polygons cover the whole country and only tell pilots to check for themselves. */
const URBAN_IDENTIFIERS = ['NPDRID', 'NPLONA', 'NPRIAS', 'NPILLA'];
const URBAN_NOTICE = /compruebe si la zona de vuelo se encuentra en entorno urbano/i;

/** Three decimals are not read: `1.008m` may use a thousands separator. */
const REFERENCE_ELEVATION = /punto de referencia[^().]{0,40}\(\s*(-?\d+(?:[.,]\d{1,2})?)\s*m\s*\)/i;
const NOTICE_PERIOD = /(?:al menos|antelación mínima de) (\d+) días( hábiles| laborables)?/i;
const CALENDAR_DAYS_PER_WORKING_DAY = 7 / 5;

function findClassification(attributes: Attributes): Classification | undefined {
  const code = readText(attributes, 'extendedProperties').replace(/\s*-.*/, '');
  return CLASSIFICATIONS[code.toUpperCase()];
}

/** The longer of the `intervalBefore` field and the notice period that the text demands. */
function readLeadTimeHours(attributes: Attributes, message: string): number | null {
  const [, dayCount = 0, workingDays] = NOTICE_PERIOD.exec(message) ?? [];
  const days = Math.ceil(Number(dayCount) * (workingDays ? CALENDAR_DAYS_PER_WORKING_DAY : 1));
  const interval = readText(attributes, 'intervalBefore');
  return Math.max(moment.duration({ days }).asHours(), moment.duration(interval).asHours()) || null;
}

function readName(attributes: Attributes, message: string): string {
  // Further lines of a name are notes on its origin. A photography zone is named in its text.
  const [name] = convertHtmlToText(readText(attributes, 'name')).split('\n');
  const sheetName = /Nombre: (.+?), Hoja/.exec(message)?.[1];
  return name || sheetName || convertHtmlToText(readText(attributes, 'otherReasonInfo'));
}

function readUasZone(attributes: Attributes, { layer, type }: Classification): UasZoneContent {
  const messageHtml = readText(attributes, 'message', 'description');
  const message = convertHtmlToText(messageHtml);
  const contactHtml = ['email', 'phone', 'siteURL']
    .map(field => readText(attributes, field))
    .join('; ');
  return {
    layer,
    // Prohibited areas are normally published as REQ_AUTHORIZATION, so `type` only raises severity.
    type: readText(attributes, 'type') === 'PROHIBITED' ? 'prohibited' : type,
    identifier: readText(attributes, 'identifier'),
    name: readName(attributes, message),
    message,
    ...readUasZoneBand(attributes),
    upperText: /Nivel superior: ?(.+?)\.?$/im.exec(message)?.[1] ?? null,
    contacts: findContacts(
      `${convertHtmlToText(contactHtml)}\n${message}`,
      `${contactHtml}\n${messageHtml}`,
    ),
    leadTimeHours: readLeadTimeHours(attributes, message),
    validFrom: readInstant(attributes, 'startDateTime'),
    validTo: readInstant(attributes, 'endDateTime'),
  };
}

/** These floors are published as "AGL" but are measured from the aerodrome's reference point. */
function hasAerodromeFloor({ type, lowerM, lowerReference, message }: UasZoneContent): boolean {
  if (!lowerM || lowerReference !== 'ground') return false;
  if (type === 'aerodrome' || type === 'heliport') return true;
  return type === 'unknown' && /desde el punto de referencia/i.test(message);
}

function applyAerodromeReference(
  zone: UasZoneContent,
  bbox: Bbox,
  findAirfieldElevation: AirfieldElevationLookup,
): UasZoneContent {
  const statedElevation = REFERENCE_ELEVATION.exec(zone.message)?.[1];
  const referenceElevationM = statedElevation
    ? Number(statedElevation.replace(',', '.'))
    : findAirfieldElevation(zone.identifier.slice(0, 4), bbox);
  return {
    ...zone,
    lowerReference: 'aerodrome',
    upperReference: zone.upperReference === 'seaLevel' ? 'seaLevel' : 'aerodrome',
    referenceElevationM,
    isReferenceEstimated: !statedElevation && referenceElevationM !== null,
  };
}

function hasUasZoneFields(attributes: Attributes): boolean {
  return ['identifier', 'extendedProperties', 'lowerReference'].some(field => field in attributes);
}

function isUrbanPolygon(attributes: Attributes): boolean {
  return (
    URBAN_IDENTIFIERS.includes(readText(attributes, 'identifier')) ||
    (readText(attributes, 'reasons') === 'POPULATION' &&
      URBAN_NOTICE.test(readText(attributes, 'description')))
  );
}

export const aeroReader: SourceReader = {
  isRecognized: attributes =>
    hasUasZoneFields(attributes) && !/^INF\d/.test(readText(attributes, 'identifier')),
  isExcluded: isUrbanPolygon,
  readContent(attributes, { bbox }, findAirfieldElevation) {
    const zone = readUasZone(attributes, findClassification(attributes) ?? UNKNOWN);
    return hasAerodromeFloor(zone)
      ? applyAerodromeReference(zone, bbox, findAirfieldElevation)
      : zone;
  },
};

export const infrastructureReader: SourceReader = {
  ...aeroReader,
  isRecognized: attributes => hasUasZoneFields(attributes) && !findClassification(attributes),
  readContent: attributes => readUasZone(attributes, INFRASTRUCTURE),
};
