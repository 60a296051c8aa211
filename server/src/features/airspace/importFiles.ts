import { parseInstant } from '../../providers/enaire/attributes';
import { readDatasetFiles } from '../../providers/enaire/files';
import { ENAIRE_ATTRIBUTION } from '../../providers/enaire/types';
import type { AirspaceSource } from '../../providers/enaire/types';
import { replaceSource } from './replaceSource';
import type { AirspaceContext, DatasetSummary, ReplacementReport } from './replaceSource';

/** The latest edit in a file, or Infinity if it has no dates. Unreadable dates are not "none". */
function getFileEditionMs({ updateDateTimes }: DatasetSummary): number {
  const texts = [...updateDateTimes];
  if (texts.length === 0) return Infinity;
  const latestInstant = texts
    .flatMap(text => parseInstant(text) ?? [])
    .sort()
    .at(-1);
  if (!latestInstant) {
    throw new Error(`updateDateTime "${texts[0]}" is not ISO 8601, such as 2026-06-08T10:30:46`);
  }
  return Date.parse(latestInstant);
}

/** A copy is as old as its oldest file. A file without dates counts from `now`. */
function getEditionDate(summaries: DatasetSummary[], now: Date): Date {
  return new Date(Math.min(now.getTime(), ...summaries.map(getFileEditionMs)));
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
