import { MS_PER_DAY, MS_PER_MINUTE } from '@vencejo/core';
import pLimit from 'p-limit';
import type { AppContext } from '../../context';
import { describeFailure } from '../../db/describeFailure';
import { airspaceFailures } from '../../db/schema/airspace';
import type { Job } from '../../jobs/scheduler';
import { createEnaireClient } from '../../providers/enaire/service';
import type { EnaireClient } from '../../providers/enaire/service';
import { AIRSPACE_SOURCES } from '../../providers/enaire/types';
import type { AirspaceSource } from '../../providers/enaire/types';
import { replaceSource } from './replaceSource';
import type { AirspaceContext, ReplacementReport } from './replaceSource';

const NOTAM_POLICY = { intervalMs: 15 * MS_PER_MINUTE, maxLostShare: 0.5 };
const ZONE_POLICY = { intervalMs: MS_PER_DAY, maxLostShare: 0.2 };
/** In a small source, losing this many zones is ordinary whatever their share. */
const ORDINARY_LOST_COUNT = 3;

function getPolicy(source: AirspaceSource): typeof ZONE_POLICY {
  return source === 'notam' ? NOTAM_POLICY : ZONE_POLICY;
}

function assertPlausibleSize(
  source: AirspaceSource,
  zoneCount: number,
  previousZoneCount: number | null,
): void {
  const storedCount = previousZoneCount ?? 0;
  const maxLostCount = Math.max(ORDINARY_LOST_COUNT, storedCount * getPolicy(source).maxLostShare);
  // A stored copy can only be empty if the operator accepted it.
  const isNewlyEmpty = zoneCount === 0 && previousZoneCount !== 0;
  if (isNewlyEmpty || storedCount - zoneCount > maxLostCount) {
    throw new Error(
      `Source "${source}" came back with ${zoneCount} zones; the stored copy has ${storedCount}. ` +
        `If that is correct, run: npm run airspace:refresh -- --source ${source} --accept-smaller`,
    );
  }
}

/** Replaces `source` from ENAIRE. A failure keeps the stored copy, is recorded and is rethrown. */
export async function refreshSource(
  context: AirspaceContext,
  client: EnaireClient,
  source: AirspaceSource,
  { signal, acceptsSmaller }: { signal: AbortSignal; acceptsSmaller?: boolean },
): Promise<ReplacementReport> {
  const updatedAt = context.getNow();
  try {
    const { attribution, datasets } = await client.openSource(source, signal);
    return await replaceSource(context, {
      source,
      datasets,
      describeCopy({ zoneCount, previousZoneCount }) {
        if (!acceptsSmaller) assertPlausibleSize(source, zoneCount, previousZoneCount);
        return { updatedAt, attribution, extents: null };
      },
    });
  } catch (error) {
    signal.throwIfAborted();
    const failure = { source, failedAt: context.getNow(), reason: describeFailure(error) };
    await context.db
      .insert(airspaceFailures)
      .values(failure)
      .onConflictDoUpdate({ target: airspaceFailures.source, set: failure });
    throw error;
  }
}

export function getMirrorJobName(source: AirspaceSource): string {
  return `airspace-${source}`;
}

export function createMirrorJobs(context: AppContext): Job[] {
  const client = createEnaireClient(context.settings);
  if (!client) return [];
  // The large sources refresh one at a time to bound memory. NOTAMs do not wait for them.
  const runSerially = pLimit(1);
  return AIRSPACE_SOURCES.map(source => ({
    name: getMirrorJobName(source),
    intervalMs: getPolicy(source).intervalMs,
    async run(signal) {
      const runRefresh = (): Promise<ReplacementReport> =>
        refreshSource(context, client, source, { signal });
      const { zoneCount, rejections } = await (source === 'notam'
        ? runRefresh()
        : runSerially(runRefresh));
      const level = rejections.length > 0 ? 'warn' : 'info';
      context.logger[level]({ source, zoneCount, rejections }, 'Airspace source refreshed');
    },
  }));
}
