import { readText, toObject } from './attributes';
import type { Attributes } from './types';

/** WGS 84, and the Spanish datums ETRS89 and REGCAN95, which are within a metre of it. */
const GEOGRAPHIC_REFERENCE = /(^|\D)(4326|4258|4081)$|CRS84$/;

/** ArcGIS reports a failure in the body, under HTTP 200. */
export function assertNoServiceError(document: Attributes, name: string): void {
  if (!document.error) return;
  const error = toObject(document.error);
  throw new Error(
    `${name} holds a service error: ${readText(error, 'code')} ${readText(error, 'message')}`,
  );
}

export function assertGeographicReference(document: Attributes, name: string): void {
  const reference =
    readText(toObject(document.spatialReference), 'latestWkid', 'wkid') ||
    readText(toObject(toObject(document.crs).properties), 'name');
  if (reference && !GEOGRAPHIC_REFERENCE.test(reference)) {
    throw new Error(
      `${name} uses projection ${reference}; expected WGS 84 degrees (4326), not Web Mercator or UTM`,
    );
  }
}

/** Whether the service holds more features than this response. */
export function isTruncated(document: Attributes): boolean {
  return Boolean(
    document.exceededTransferLimit || toObject(document.properties).exceededTransferLimit,
  );
}
