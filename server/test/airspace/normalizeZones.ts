import { loadAirfieldElevationLookup } from '../../src/features/airspace/airfieldElevations';
import { STARTER_GEODATA_DIRECTORY } from '../../src/paths';
import { normalizeDataset } from '../../src/providers/enaire/normalize';
import type { AirspaceSource, NormalizedZone } from '../../src/providers/enaire/types';

const findAirfieldElevation = await loadAirfieldElevationLookup(STARTER_GEODATA_DIRECTORY);

export async function normalizeZones(source: AirspaceSource, features: unknown[]) {
  const zones: NormalizedZone[] = [];
  const dataset = { name: 'test', features };
  for await (const result of normalizeDataset(source, dataset, findAirfieldElevation)) {
    if (result.status === 'valid') zones.push(result.zone);
  }
  return zones;
}

export async function normalizeZone(source: AirspaceSource, feature: unknown) {
  return (await normalizeZones(source, [feature]))[0]!;
}
