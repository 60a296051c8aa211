import { readDatasetFiles } from '../../providers/enaire/files';
import { ENAIRE_ATTRIBUTION } from '../../providers/enaire/types';
import type { AirspaceSource } from '../../providers/enaire/types';
import { replaceSource } from './replaceSource';
import type { AirspaceContext, DatasetSummary, ReplacementReport } from './replaceSource';

/** A copy is as old as its oldest file. A file without dates counts from `now`. */
function getEditionDate(summaries: DatasetSummary[], now: Date): Date {
  const editionsMs = summaries.flatMap(({ editedAt }) => (editedAt ? Date.parse(editedAt) : []));
  return new Date(Math.min(now.getTime(), ...editionsMs));
}

/** Replaces `source` with the zones in `paths`. The files may cover a smaller area than before. */
export function importAirspaceFiles(
  context: AirspaceContext,
  source: AirspaceSource,
  paths: string[],
): Promise<ReplacementReport> {
  return replaceSource(context, {
    source,
    datasets: readDatasetFiles(paths),
    describeCopy({ zoneCount }, summaries) {
      if (zoneCount === 0) {
        throw new Error(
          `The files hold no zones of source "${source}". ENAIRE's urban polygons are never imported`,
        );
      }
      return {
        updatedAt: getEditionDate(summaries, context.getNow()),
        attribution: ENAIRE_ATTRIBUTION,
        extents: summaries.map(({ extent }) => extent).filter(extent => extent !== null),
      };
    },
  });
}
