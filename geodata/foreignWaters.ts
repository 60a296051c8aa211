import * as turf from '@turf/turf';
import Flatbush from 'flatbush';
import type { Feature, Polygon } from 'geojson';
import type { LonLat } from '../core/src/records/area';

/** Coasts farther apart than twice the territorial sea do not compete for it. */
const MAX_COAST_SEPARATION_DEGREES = 0.6;
const MIN_SAMPLE_SPACING_M = 50;
/** A median line far from both coasts needs fewer samples for the same accuracy. */
const SPACING_PER_SEPARATION = 0.05;

function measureDistanceM(first: LonLat, second: LonLat): number {
  return turf.distance(first, second, { units: 'meters' });
}

function listRings(land: Feature<Polygon>[]): LonLat[][] {
  return land.flatMap(feature => feature.geometry.coordinates) as LonLat[][];
}

/** Dense points along the outline of `land`, except the borders that it shares with `otherLand`. */
function sampleCoast(land: Feature<Polygon>[], otherLand: Feature<Polygon>[]): LonLat[] {
  const borderVertices = new Set(listRings(otherLand).flat().map(String));
  return listRings(land).flatMap(ring =>
    ring.flatMap((start, index) => {
      const end = ring[index + 1];
      if (!end || (borderVertices.has(String(start)) && borderVertices.has(String(end)))) return [];
      const sampleCount = Math.ceil(measureDistanceM(start, end) / MIN_SAMPLE_SPACING_M);
      return Array.from({ length: sampleCount }, (_, sampleIndex): LonLat => {
        const fraction = (sampleIndex + 0.5) / sampleCount;
        return [
          start[0] + fraction * (end[0] - start[0]),
          start[1] + fraction * (end[1] - start[1]),
        ];
      });
    }),
  );
}

function selectCompetingSamples(coast: LonLat[], otherCoast: LonLat[]): LonLat[] {
  const otherIndex = new Flatbush(otherCoast.length);
  for (const [longitude, latitude] of otherCoast) otherIndex.add(longitude, latitude);
  otherIndex.finish();

  const samples: LonLat[] = [];
  for (const point of coast) {
    const [nearestIndex] = otherIndex.neighbors(...point, 1, MAX_COAST_SEPARATION_DEGREES);
    if (nearestIndex === undefined) continue;
    const separationM = measureDistanceM(point, otherCoast[nearestIndex] as LonLat);
    const previous = samples.at(-1);
    const spacingM = previous ? measureDistanceM(point, previous) : Infinity;
    if (spacingM > separationM * SPACING_PER_SEPARATION) samples.push(point);
  }
  return samples;
}

/** The Voronoi cells in which the nearest coast is foreign. Only meaningful near Spain. */
export function computeForeignWaters(
  spanishLand: Feature<Polygon>[],
  foreignLand: Feature<Polygon>[],
): Feature<Polygon>[] {
  const spanishCoast = sampleCoast(spanishLand, foreignLand);
  const foreignCoast = sampleCoast(foreignLand, spanishLand);
  const foreignSites = selectCompetingSamples(foreignCoast, spanishCoast);
  // Sparse sites along the rest of Spain's coast keep the foreign cells away from it.
  const spanishSites = new Set([
    ...selectCompetingSamples(spanishCoast, foreignCoast),
    ...spanishCoast.filter((_, index) => index % 100 === 0),
  ]);
  // Mercator is conformal, so its bisectors are equidistant on the ground at this range.
  const sites = turf.toMercator(turf.points([...foreignSites, ...spanishSites]));
  const cells = turf.voronoi(sites, { bbox: [-5e6, 0, 5e6, 1e7] });
  // A repeated site has no cell.
  return cells.features
    .slice(0, foreignSites.length)
    .filter(Boolean)
    .map(cell => turf.truncate(turf.toWgs84(cell)));
}
