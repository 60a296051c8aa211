import type { FlightArea, Ground, LonLat } from '@vencejo/core';
import { ELEVATION_RESOLUTION_M } from '../../providers/elevation';
import { sampleGrid } from './areaSamples';
import type { AreaSamples } from './areaSamples';

/** Four grids of 5 × 5 points fit in one elevation request. */
const PEAK_CANDIDATE_COUNT = 4;
const REFINEMENT_RADIUS_STEPS = 2;
const REFINEMENT_FACTOR = 4;

/**
 * The highest ground decides whether a flight reaches a zone's floor. So where the samples are
 * coarser than the elevation model, a second request looks for a summit near the highest ones.
 */
export async function measureGround(
  area: FlightArea,
  { positions, spacingM }: AreaSamples,
  getElevations: (positions: LonLat[]) => Promise<number[]>,
): Promise<Ground> {
  const elevationsM = await getElevations(positions);
  const refinedPositions = positions
    .map((position, index) => ({ position, elevationM: elevationsM[index] ?? 0 }))
    .sort((first, second) => second.elevationM - first.elevationM)
    .slice(0, spacingM > ELEVATION_RESOLUTION_M ? PEAK_CANDIDATE_COUNT : 0)
    .flatMap(({ position }) =>
      sampleGrid(area, position, spacingM / REFINEMENT_FACTOR, REFINEMENT_RADIUS_STEPS),
    );
  if (refinedPositions.length > 0) elevationsM.push(...(await getElevations(refinedPositions)));
  return { minM: Math.min(...elevationsM), maxM: Math.max(...elevationsM) };
}
