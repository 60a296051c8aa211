import type { Feature, FeatureCollection } from 'geojson';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { TileLayerName } from '../shared/tilePacks';

export const BOUNDARIES_PATH = createRequire(import.meta.url).resolve(
  'es-atlas/es/municipalities.json',
);

/** The first screen zoom that shows each kind. Other kinds are always shown. */
const MIN_ZOOM_BY_KIND: Record<string, number> = {
  motorway: 6,
  river: 7,
  provinces: 7,
  large_airport: 8,
  lake: 8,
  main: 8,
  town: 8,
  medium_airport: 9,
  rail: 9,
  minor: 10,
  runway: 10,
  municipalities: 11,
  small_airport: 11,
  heliport: 12,
  street: 13,
};

const MIN_ZOOM_BY_POPULATION = [
  { population: 350_000, minZoom: 5 },
  { population: 140_000, minZoom: 6 },
  { population: 50_000, minZoom: 7 },
  { population: 20_000, minZoom: 8 },
  { population: 5000, minZoom: 9 },
  { population: 1000, minZoom: 10 },
  { population: 200, minZoom: 11 },
  { population: 20, minZoom: 12 },
];
const DISTRICT_MIN_ZOOM = 12;
const HAMLET_MIN_ZOOM = 13;
const ICAO_CODE = /^[A-Z]{4}$/;

function readGzippedText(path: string): string {
  return gunzipSync(readFileSync(path)).toString();
}

/** Keeps only the properties that the style reads. */
function readFeatures(directory: string, name: string): Feature[] {
  const text = readGzippedText(join(directory, `${name}.geojson.gz`));
  return (JSON.parse(text) as FeatureCollection).features.map(feature => {
    const { kind, ident } = feature.properties ?? {};
    const label = ICAO_CODE.test(ident) ? { name: ident } : {};
    return { ...feature, properties: { kind, minZoom: MIN_ZOOM_BY_KIND[kind] ?? 0, ...label } };
  });
}

function getPlaceMinZoom(population: number): number {
  const rank = MIN_ZOOM_BY_POPULATION.find(threshold => population >= threshold.population);
  return rank?.minZoom ?? HAMLET_MIN_ZOOM;
}

function readPlaces(directory: string): Feature[] {
  const [columns = [], ...rows] = readGzippedText(join(directory, 'places.tsv.gz'))
    .trimEnd()
    .split('\n')
    .map(line => line.split('\t'));
  return rows.map(row => {
    const place = Object.fromEntries(columns.map((column, index) => [column, row[index]]));
    const population = Number(place.population);
    const isDistrict = place.feature === 'PPLX';
    return {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [Number(place.lon), Number(place.lat)] },
      properties: {
        kind: isDistrict ? 'district' : 'settlement',
        name: place.name,
        population,
        minZoom: isDistrict ? DISTRICT_MIN_ZOOM : getPlaceMinZoom(population),
      },
    };
  });
}

function readBoundaries(): Feature[] {
  const topology = JSON.parse(readFileSync(BOUNDARIES_PATH, 'utf8')) as Topology;
  return ['municipalities', 'provinces', 'autonomous_regions'].map(kind => ({
    type: 'Feature',
    geometry: mesh(topology, topology.objects[kind] as GeometryCollection, (a, b) => a !== b),
    properties: { kind, minZoom: MIN_ZOOM_BY_KIND[kind] ?? 0 },
  }));
}

export function readSources(directory: string): Record<TileLayerName, Feature[]> {
  const roads = readFeatures(directory, 'roads');
  // A data set that has streets also has its roads, railways and lakes at street precision.
  const isPrecise = roads.some(road => road.properties?.kind === 'street');
  const markPrecision = (features: Feature[]): Feature[] =>
    features.map(feature => ({ ...feature, properties: { ...feature.properties, isPrecise } }));
  return {
    land: readFeatures(directory, 'land'),
    towns: readFeatures(directory, 'built-up'),
    lakes: markPrecision(readFeatures(directory, 'lakes')),
    rivers: readFeatures(directory, 'rivers'),
    railways: markPrecision(readFeatures(directory, 'railways')),
    roads: markPrecision(roads),
    boundaries: readBoundaries(),
    airfields: readFeatures(directory, 'airfields'),
    places: readPlaces(directory),
  };
}
