import { BYTES_PER_MB, lonLatSchema } from '../records';
import type { LonLat } from '../records';

/** Applies to the file and to the unpacked KML of a KMZ. */
export const MAX_AREA_FILE_BYTES = 10 * BYTES_PER_MB;

export type AreaFileErrorCode =
  'fileTooLarge' | 'unsupportedFormat' | 'malformedFile' | 'invalidCoordinates' | 'noGeometry';

export class AreaFileError extends Error {
  constructor(readonly code: AreaFileErrorCode) {
    super(`Cannot read the area file: ${code}`);
  }
}

/** A geometry from any of the formats. A polygon's `positions` are its outer ring. */
export interface FileShape {
  kind: 'polygon' | 'line' | 'points';
  name: string;
  positions: LonLat[];
  hasHoles?: boolean;
}

/** Drops the altitude. Throws unless `values` starts with a longitude and a latitude in degrees. */
export function parsePosition(values: readonly number[]): LonLat {
  const position = lonLatSchema.safeParse(values.slice(0, 2));
  if (!position.success) throw new AreaFileError('invalidCoordinates');
  return position.data;
}
