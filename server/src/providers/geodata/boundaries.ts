import { bbox as computeTurfBbox } from '@turf/bbox';
import type { Bbox } from '@vencejo/core';
import type { MultiPolygon, Polygon } from 'geojson';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { feature as convertTopology } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

export interface Division {
  /** The INE code. */
  code: string;
  /** Two official names are joined by a slash. */
  name: string;
  geometry: Polygon | MultiPolygon;
  bbox: Bbox;
}

export type Boundaries = Record<'municipalities' | 'provinces' | 'regions', Division[]>;

type DivisionCollection = GeometryCollection<{ name: string }>;
type Atlas = Topology<
  Record<'municipalities' | 'provinces' | 'autonomous_regions', DivisionCollection>
>;

function readDivisions(atlas: Atlas, collection: DivisionCollection): Division[] {
  const { features } = convertTopology(atlas, collection);
  return features
    .filter(({ properties }) => !/^Gibraltar\b/.test(properties.name))
    .map(({ id, properties, geometry }) => ({
      code: String(id),
      name: properties.name,
      geometry: geometry as Division['geometry'],
      bbox: computeTurfBbox(geometry) as Bbox,
    }));
}

export async function loadBoundaries(): Promise<Boundaries> {
  const path = createRequire(import.meta.url).resolve('es-atlas/es/municipalities.json');
  const atlas: Atlas = JSON.parse(await readFile(path, 'utf8'));
  return {
    municipalities: readDivisions(atlas, atlas.objects.municipalities),
    provinces: readDivisions(atlas, atlas.objects.provinces),
    regions: readDivisions(atlas, atlas.objects.autonomous_regions),
  };
}
