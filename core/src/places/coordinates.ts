import type { LonLat } from '../records/area';

export type CoordinatesResult =
  /** `isSwapped`: the pair has no hemispheres and is near Spain only with longitude first. */
  | { status: 'valid'; position: LonLat; isSwapped: boolean }
  | { status: 'ambiguous' | 'outOfRange' };

interface Angle {
  degrees: number;
  axis: 'latitude' | 'longitude' | undefined;
}

const AXIS_BY_HEMISPHERE: Record<string, Angle['axis']> = {
  N: 'latitude',
  S: 'latitude',
  E: 'longitude',
  W: 'longitude',
  // Spanish "oeste".
  O: 'longitude',
};

/** In order of preference: a map link's pin, then its query or centre, or a `geo:` URI. */
const LINK_PATTERNS = [
  /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/,
  /(?:geo:|\/@|[?&](?:q|ll|query|coordinate)=)(-?\d+\.\d+)(?:,|%2C)(-?\d+\.\d+)/i,
];
const AXIS_LABEL = /\b(LAT|LON|LNG)[A-Z]*\.?\s*[:=]?/g;
/** The AIP's `DDMMSS` and `DDDMMSS`, with optional seconds. */
const COMPACT_PAIR =
  /^(\d{2})(\d{2})(\d{2}(?:\.\d+)?)?([NS])[\s,;/]*(\d{3})(\d{2})(\d{2}(?:\.\d+)?)?([EWO])$/;
const COORDINATE_CHARACTERS = /^[\d\s.,;/:+\-°'"NSEWO]+$/;
const NUMBER = /\d+(?:\.\d+)?/g;
const HEMISPHERE = /[NSEWO]/;

/** The ways to split a pair into its two angles, most explicit first. */
const PAIR_PATTERNS = [
  /^([^NSEWO]+[NSEWO])([^NSEWO]+[NSEWO])$/,
  /^([NSEWO][^NSEWO]+)([NSEWO][^NSEWO]+)$/,
  /^([^,;/]+)[,;/]([^,;/]+)$/,
  /^([^°]+°[^°]*?)([+-]?[\d.]+\s*°[^°]*)$/,
  /^(\S+)\s+(\S+)$/,
  /^(\S+\s+\S+)\s+(\S+\s+\S+)$/,
  /^(\S+\s+\S+\s+\S+)\s+(\S+\s+\S+\s+\S+)$/,
];

function normalizeNotation(text: string): string {
  const link = LINK_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  if (link) return `${link[1]};${link[2]}`;
  const symbols = text
    .replace(/[º˚]/g, '°')
    .toUpperCase()
    .replace(/[-−–—]\s*/g, '-')
    .replace(/[′’´]/g, "'")
    .replace(/[″”]/g, '"')
    .replace(/[()[\]\u200b-\u200f\u202a-\u202e]/g, '');
  // A label fixes the axis, as a positive hemisphere would.
  const unlabelled = symbols.replace(AXIS_LABEL, ' ');
  const notation = HEMISPHERE.test(unlabelled)
    ? unlabelled
    : symbols.replace(AXIS_LABEL, (_label, axis) => (axis === 'LAT' ? 'N' : 'E'));
  const trimmed = notation.replace(/^\s+|[\s.,;]+$/g, '');
  const decimal = trimmed.includes('.') ? trimmed : trimmed.replace(/(\d+),(\d+)/g, '$1.$2');
  return decimal.replace(COMPACT_PAIR, '$1 $2 $3$4 $5 $6 $7$8');
}

/** Null when `text` is not one angle. `degrees` is NaN when minutes or seconds reach 60. */
function parseAngle(text: string): Angle | null {
  const parts = (text.match(NUMBER) ?? []).map(Number);
  const [degrees, minutes = 0, seconds = 0] = parts;
  if (degrees === undefined || parts.length > 3 || /\d.*-/.test(text)) return null;
  if (!parts.slice(0, -1).every(Number.isInteger)) return null;
  const magnitude = minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : NaN;
  return {
    degrees: /[-SWO]/.test(text) ? -magnitude : magnitude,
    axis: AXIS_BY_HEMISPHERE[HEMISPHERE.exec(text)?.[0] ?? ''],
  };
}

function isNearSpain(latitude: number, longitude: number): boolean {
  return latitude >= 27 && latitude <= 44.5 && longitude >= -19 && longitude <= 5;
}

function combineAngles(first: Angle, second: Angle): CoordinatesResult {
  if (first.axis && first.axis === second.axis) return { status: 'ambiguous' };
  const isSwapped = !first.axis && !second.axis && isNearSpain(second.degrees, first.degrees);
  const isLongitudeFirst = isSwapped || first.axis === 'longitude' || second.axis === 'latitude';
  const position: LonLat = isLongitudeFirst
    ? [first.degrees, second.degrees]
    : [second.degrees, first.degrees];
  const isInRange = Math.abs(position[0]) <= 180 && Math.abs(position[1]) <= 90;
  return isInRange ? { status: 'valid', position, isSwapped } : { status: 'outOfRange' };
}

/**
 * Reads a typed or pasted position: decimal degrees with a point or comma, degrees with minutes and
 * seconds, the AIP's compact form, or a map link. Null when `text` is not a pair of coordinates.
 */
export function parseCoordinates(text: string): CoordinatesResult | null {
  // In `40,5,3` either comma can be the separator.
  if (/^\s*-?\d+,\d+,\d+\s*$/.test(text)) return { status: 'ambiguous' };
  const notation = normalizeNotation(text);
  if (!COORDINATE_CHARACTERS.test(notation) || (notation.match(NUMBER) ?? []).length < 2) {
    return null;
  }
  const pair = PAIR_PATTERNS.map(pattern => pattern.exec(notation)).find(Boolean);
  const [first, second] = (pair?.slice(1) ?? []).map(parseAngle);
  // A single degree sign before minutes, as in `40° 25'`, marks one angle and not a pair.
  const isSingleAngle = /^[^°]*°[^°]*'[^°]*$/.test(notation);
  return first && second && !isSingleAngle ? combineAngles(first, second) : { status: 'ambiguous' };
}

/** Latitude first, to about one metre. */
export function formatCoordinates([longitude, latitude]: LonLat): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}
