import type { LonLat } from '@vencejo/core';
import type { FeatureCollection, Geometry } from 'geojson';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { STARTER_GEODATA_DIRECTORY } from '../../../server/src/paths';

interface ElevationPoint {
  lon: number;
  lat: number;
  elevationM: number;
}

interface Neighbour {
  elevationM: number;
  distanceKm: number;
}

const KM_PER_DEGREE = 111.2;
const SEARCH_RADIUS_KM = 40;
/** The terrain is level with an airfield within this distance, and independent of it at twice it. */
const AIRFIELD_RADIUS_KM = 4;

function readGeodata(fileName: string): string {
  return gunzipSync(readFileSync(join(STARTER_GEODATA_DIRECTORY, fileName))).toString('utf8');
}

function loadAirfields(): ElevationPoint[] {
  const { features }: FeatureCollection<Geometry, { elevationM?: number }> = JSON.parse(
    readGeodata('airfields.geojson.gz'),
  );
  return features.flatMap(({ geometry, properties: { elevationM } }) => {
    // An elevation of 0 may mean unknown.
    if (geometry.type !== 'Point' || !elevationM) return [];
    const [lon = 0, lat = 0] = geometry.coordinates;
    return { lon, lat, elevationM };
  });
}

function loadPlaces(): ElevationPoint[] {
  const [header = [], ...rows] = readGeodata('places.tsv.gz')
    .split('\n')
    .map(line => line.split('\t'));
  const readColumn = (row: string[], name: string): number => Number(row[header.indexOf(name)]);
  return rows
    .map(row => ({
      lon: readColumn(row, 'lon'),
      lat: readColumn(row, 'lat'),
      elevationM: readColumn(row, 'elevationM'),
    }))
    .filter(place => place.elevationM > 0);
}

function findNeighbours(points: ElevationPoint[], [lon, lat]: LonLat): Neighbour[] {
  const lonScale = Math.cos((lat * Math.PI) / 180);
  return points
    .filter(point => Math.abs(point.lat - lat) * KM_PER_DEGREE < SEARCH_RADIUS_KM)
    .map(point => ({
      elevationM: point.elevationM,
      distanceKm: Math.hypot((point.lon - lon) * lonScale, point.lat - lat) * KM_PER_DEGREE,
    }))
    .filter(({ distanceKm }) => distanceKm < SEARCH_RADIUS_KM);
}

/** Inverse-distance weighting. A point with no neighbours is at sea. */
function interpolateElevationM(neighbours: Neighbour[]): number {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const { elevationM, distanceKm } of neighbours) {
    const weight = 1 / (distanceKm ** 2 + 0.01) ** 2;
    weightedSum += elevationM * weight;
    totalWeight += weight;
  }
  return totalWeight > 0 ? weightedSum / totalWeight : 0;
}

/** Smooth terrain through the elevations of the starter set's airfields and places. */
export function createTerrain(): (point: LonLat) => number {
  const airfields = loadAirfields();
  const places = loadPlaces();
  return point => {
    const nearAirfields = findNeighbours(airfields, point);
    const nearestKm = Math.min(...nearAirfields.map(({ distanceKm }) => distanceKm));
    const airfieldWeight = Math.max(0, Math.min(1, 2 - nearestKm / AIRFIELD_RADIUS_KM));
    const regionalM = interpolateElevationM([...nearAirfields, ...findNeighbours(places, point)]);
    return Math.round(
      airfieldWeight * interpolateElevationM(nearAirfields) + (1 - airfieldWeight) * regionalM,
    );
  };
}
