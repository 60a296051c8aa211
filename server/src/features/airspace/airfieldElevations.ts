import { doBboxesIntersect, padBbox } from '@vencejo/core';
import type { AirfieldElevationLookup } from '../../providers/enaire/types';
import { loadAirfields } from '../../providers/geodata/airfields';

/** Different airfields share codes, so a match must also lie this close to the zone. */
const MAX_AIRFIELD_DISTANCE_M = 10_000;

export async function loadAirfieldElevationLookup(
  geodataDirectory: string,
): Promise<AirfieldElevationLookup> {
  const airfields = await loadAirfields(geodataDirectory);
  const airfieldsByCode = new Map(airfields.map(airfield => [airfield.ident, airfield]));
  return (icaoCode, bbox) => {
    const airfield = airfieldsByCode.get(icaoCode);
    if (!airfield?.elevationM) return null;
    const vicinity = padBbox([...airfield.position, ...airfield.position], MAX_AIRFIELD_DISTANCE_M);
    return doBboxesIntersect(vicinity, bbox) ? airfield.elevationM : null;
  };
}
