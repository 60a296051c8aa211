import moment from 'moment';
import type { Attributes } from './types';

/** PostgreSQL text cannot hold U+0000 or an unpaired surrogate. */
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\u0000\ud800-\udfff]/gu;

export function toObject(value: unknown): Attributes {
  return typeof value === 'object' && value !== null ? (value as Attributes) : {};
}

export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(UNSTORABLE_CHARACTERS, '').trim();
}

/** The first of `fields` that is not blank. ENAIRE writes blank as "", null or "None". */
export function readText(attributes: Attributes, ...fields: string[]): string {
  const texts = fields
    .map(field => attributes[field])
    .filter(value => typeof value === 'string' || typeof value === 'number')
    .map(value => String(value).normalize().trim());
  return texts.find(text => text !== '' && text !== 'None') ?? '';
}

export function readNumber(attributes: Attributes, field: string): number | null {
  const text = readText(attributes, field);
  return text !== '' && Number.isFinite(Number(text)) ? Number(text) : null;
}

/** Reads epoch milliseconds or ISO 8601, in UTC unless it names a zone, as an ISO instant. */
export function parseInstant(text: string): string | null {
  const instant = moment.utc(text, /^\d{12,}$/.test(text) ? 'x' : moment.ISO_8601, true);
  return instant.isValid() ? instant.toISOString() : null;
}

export function readInstant(attributes: Attributes, field: string): string | null {
  return parseInstant(readText(attributes, field));
}

function flattenEd318Properties(properties: Attributes): Attributes {
  const authorities = [properties.zoneAuthority].flat().map(toObject);
  const joinAuthorityField = (field: string): string =>
    authorities.map(authority => readText(authority, field)).join(' ');
  const periods = [properties.limitedApplicability].flat().map(toObject);
  return {
    ...toObject(properties.datasetMetadata),
    ...toObject(properties.dataSource),
    // A zone has one validity interval, so one with several periods counts as always valid.
    ...(periods.length === 1 ? periods[0] : {}),
    name_authority: authorities[0]?.name,
    intervalBefore: authorities[0]?.intervalBefore,
    email: joinAuthorityField('email'),
    phone: joinAuthorityField('phone'),
    siteURL: joinAuthorityField('siteURL'),
    ...toObject(properties.verticalLayer),
    ...toObject(properties.UASZone),
  };
}

/** The attributes of an Esri, GeoJSON or ED-318 feature, under the service's flat field names. */
export function readAttributes(feature: unknown): Attributes {
  const { attributes, properties } = toObject(feature);
  const fields = toObject(attributes ?? properties);
  return 'UASZone' in fields ? flattenEd318Properties(fields) : fields;
}
