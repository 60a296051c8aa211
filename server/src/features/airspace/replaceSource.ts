import type { Bbox } from '@vencejo/core';
import { eq, sql } from 'drizzle-orm';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Database } from '../../db/client';
import { airspaceFailures, airspaceSources } from '../../db/schema/airspace';
import type { AirspaceSourceRow } from '../../db/schema/airspace';
import { runTransaction } from '../../db/transaction';
import { normalizeDataset } from '../../providers/enaire/normalize';
import type { FeatureResult } from '../../providers/enaire/normalize';
import type { AirspaceSource, Dataset } from '../../providers/enaire/types';
import type { Settings } from '../../settings';
import { loadAirfieldElevationLookup } from './airfieldElevations';
import { createZoneWriter } from './zoneWriter';
import type { ZoneWriter } from './zoneWriter';

/** The part of `AppContext` that an operator's command can also supply. */
export interface AirspaceContext {
  db: Database;
  settings: Pick<Settings, 'GEODATA_DIR'>;
  getNow(): Date;
}

export interface DatasetSummary {
  /** Null when no zone has a shape. */
  extent: Bbox | null;
  updateDateTimes: Set<string>;
  rejections: string[];
}

export interface ReplacementReport extends AirspaceSourceRow {
  previousZoneCount: number | null;
}

interface Replacement {
  source: AirspaceSource;
  datasets: AsyncIterable<Dataset> | Iterable<Dataset>;
  /** Runs after the last zone is written. Throwing refuses the replacement. */
  describeCopy(
    counts: Pick<ReplacementReport, 'zoneCount' | 'previousZoneCount'>,
    summaries: DatasetSummary[],
  ): Pick<AirspaceSourceRow, 'updatedAt' | 'attribution' | 'extents'>;
}

function mergeBboxes(first: Bbox, second: Bbox): Bbox {
  return [
    Math.min(first[0], second[0]),
    Math.min(first[1], second[1]),
    Math.max(first[2], second[2]),
    Math.max(first[3], second[3]),
  ];
}

async function writeDataset(
  writer: ZoneWriter,
  results: AsyncIterable<FeatureResult>,
): Promise<DatasetSummary> {
  const summary: DatasetSummary = { extent: null, updateDateTimes: new Set(), rejections: [] };
  for await (const result of results) {
    if (result.status === 'rejected') {
      summary.rejections.push(result.reason);
      writer.retainZone(result.key);
    }
    if (result.status === 'excluded' || !result.zone) continue;
    const { geometry, bbox, updateDateTime } = result.zone;
    if (geometry) summary.extent = mergeBboxes(summary.extent ?? bbox, bbox);
    if (updateDateTime) summary.updateDateTimes.add(updateDateTime);
    await writer.writeZone(result.zone);
    // The mirror shares its process with pilots' requests.
    await yieldToEventLoop();
  }
  return summary;
}

/** Replaces a source in one transaction: readers see the old copy or the new one, never a part. */
export async function replaceSource(
  { db, settings }: AirspaceContext,
  { source, datasets, describeCopy }: Replacement,
): Promise<ReplacementReport> {
  const findAirfieldElevation = await loadAirfieldElevationLookup(settings.GEODATA_DIR);
  return runTransaction(db, async transaction => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${`airspace:${source}`}))`);
    const [previous] = await transaction
      .delete(airspaceSources)
      .where(eq(airspaceSources.source, source))
      .returning();
    const writer = await createZoneWriter(transaction, source);
    const summaries: DatasetSummary[] = [];
    for await (const dataset of datasets) {
      const results = normalizeDataset(source, dataset, findAirfieldElevation);
      summaries.push(await writeDataset(writer, results));
    }
    const counts = {
      zoneCount: await writer.finish(),
      previousZoneCount: previous?.zoneCount ?? null,
    };
    const row: AirspaceSourceRow = {
      source,
      zoneCount: counts.zoneCount,
      rejections: summaries.flatMap(summary => summary.rejections),
      ...describeCopy(counts, summaries),
    };
    await transaction.insert(airspaceSources).values(row);
    await transaction.delete(airspaceFailures).where(eq(airspaceFailures.source, source));
    return { ...row, ...counts };
  });
}
