import { doBboxesIntersect } from '@vencejo/core';
import type { LonLat } from '@vencejo/core';
import type { FeatureCollection, Geometry } from 'geojson';
import { SPANISH_AIRSPACE_BBOX } from '../enaire/geometry';
import { readGeodataFile } from './readGeodataFile';

export interface Airfield {
  kind: 'large_airport' | 'medium_airport' | 'small_airport' | 'heliport';
  /** The ICAO code, or else an OurAirports id such as `ES-0001`. */
  ident: string;
  name: string;
  /** 0 may mean unknown. */
  elevationM: number;
  position: LonLat;
}

export async function loadAirfields(geodataDirectory: string): Promise<Airfield[]> {
  const {
    features,
  }: FeatureCollection<Geometry, Omit<Airfield, 'position'>> = JSON.parse(
    await readGeodataFile(geodataDirectory, 'airfields.geojson.gz'),
  );
  const airfields = features.flatMap(({ geometry, properties }) =>
    geometry.type === 'Point' ? { ...properties, position: geometry.coordinates as LonLat } : [],
  );
  // The source data places one Spanish airfield in West Africa.
  return airfields.filter(({ position }) =>
    doBboxesIntersect([...position, ...position], SPANISH_AIRSPACE_BBOX),
  );
}
