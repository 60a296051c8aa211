import { METRES_PER_FOOT } from '@vencejo/core';
import type { HeightReference } from '@vencejo/core';
import { readNumber, readText } from './attributes';
import type { Attributes, ZoneContent } from './types';

/** A null height is unstated, unreadable or unlimited. */
interface Limit {
  heightM: number | null;
  reference: HeightReference;
}

type Band = Pick<ZoneContent, 'lowerM' | 'lowerReference' | 'upperM' | 'upperReference'>;

const SURFACE: Limit = { heightM: 0, reference: 'ground' };
const UNKNOWN_LIMIT: Limit = { heightM: null, reference: 'ground' };

/** ENAIRE encodes "unlimited" as about 30,450 m. */
const MIN_UNLIMITED_HEIGHT_M = 30_000;

const METRES_PER_UNIT: Record<string, number> = {
  M: 1,
  FT: METRES_PER_FOOT,
  FL: 100 * METRES_PER_FOOT,
};
const HEIGHT_REFERENCES: Record<string, HeightReference> = {
  AGL: 'ground',
  SFC: 'ground',
  GND: 'ground',
  AMSL: 'seaLevel',
  MSL: 'seaLevel',
};

function toLimit(height: number | null, unit: string, referenceCode: string): Limit {
  if (height === 0) return SURFACE;
  const metresPerUnit = METRES_PER_UNIT[unit.toUpperCase()];
  const reference = HEIGHT_REFERENCES[referenceCode.toUpperCase()];
  if (height === null || !metresPerUnit || !reference) return UNKNOWN_LIMIT;
  return { heightM: Math.round(height * metresPerUnit * 100) / 100, reference };
}

function toBand(lower: Limit, upper: Limit): Band {
  // Photography zones were published as 0–0, which means unstated.
  const hasCeiling = upper.heightM && upper.heightM < MIN_UNLIMITED_HEIGHT_M;
  return {
    lowerM: lower.heightM,
    lowerReference: lower.reference,
    upperM: hasCeiling ? upper.heightM : null,
    upperReference: upper.reference,
  };
}

export function readUasZoneBand(attributes: Attributes): Band {
  // The 2025 downloads leave the unit blank and give metres.
  const unit = readText(attributes, 'uom', 'UOM') || 'M';
  const readLimit = (field: string): Limit =>
    toLimit(readNumber(attributes, field), unit, readText(attributes, `${field}Reference`));
  return toBand(readLimit('lower'), readLimit('upper'));
}

/** The viewer gives no reference. Sea level is assumed because it gives the lower floor. */
export function readViewerBand(attributes: Attributes): Band {
  const readLimit = (field: string): Limit => toLimit(readNumber(attributes, field), 'M', 'AMSL');
  return toBand(readLimit('RESTRICCION_LOWER'), readLimit('RESTRICCION_UPPER'));
}

function parseNotamLimit(text: string): Limit {
  if (/^(SFC|GND)$/i.test(text)) return SURFACE;
  const flightLevel = /^FL\s*(\d+)$/i.exec(text)?.[1];
  if (flightLevel) return toLimit(Number(flightLevel), 'FL', 'AMSL');
  const [, height, unit = '', reference = ''] = /^(\d+)\s*(M|FT)\s*(\w*)$/i.exec(text) ?? [];
  return height ? toLimit(Number(height), unit, reference) : UNKNOWN_LIMIT;
}

/** Reads items F and G. `LOWER_VAL` and `UPPER_VAL` are rounded and have no reference. */
export function readNotamBand(attributes: Attributes): Band {
  return toBand(
    parseNotamLimit(readText(attributes, 'itemF')),
    parseNotamLimit(readText(attributes, 'itemG')),
  );
}
