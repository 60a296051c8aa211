import { inArray, isNotNull } from 'drizzle-orm';
import type { Database } from '../../server/src/db/client';
import { airspaceSources, airspaceZones } from '../../server/src/db/schema/airspace';
import { jobSchedule } from '../../server/src/db/schema/jobs';
import { getMirrorJobName } from '../../server/src/features/airspace/mirror';
import type { Job } from '../../server/src/jobs/scheduler';
import type { AirspaceSource } from '../../server/src/providers/enaire/types';
import type { RunningServer } from '../../server/src/server';
import { SAMPLE_ATTRIBUTION } from '../providers/enaire';

interface AirspaceOptions {
  isLive: boolean;
  discardsImports: boolean;
}

async function deleteCopies(db: Database, sources: AirspaceSource[]): Promise<void> {
  await db.delete(airspaceSources).where(inArray(airspaceSources.source, sources));
  await db.delete(airspaceZones).where(inArray(airspaceZones.source, sources));
  await db.delete(jobSchedule).where(inArray(jobSchedule.name, sources.map(getMirrorJobName)));
}

async function listImportedSources(db: Database): Promise<AirspaceSource[]> {
  const copies = await db.select().from(airspaceSources).where(isNotNull(airspaceSources.extents));
  return copies.map(copy => copy.source);
}

function skipJobForImports(db: Database, job: Job): Job {
  return {
    ...job,
    async run(signal) {
      const skippedJobNames = (await listImportedSources(db)).map(getMirrorJobName);
      if (!skippedJobNames.includes(job.name)) await job.run(signal);
    },
  };
}

/**
 * Deletes what the other mode mirrored, so that sample and live zones never mix, and returns the
 * server's jobs, changed to leave imported files in place.
 */
export async function prepareAirspaceCopies(
  { context: { db }, jobs }: Pick<RunningServer, 'context' | 'jobs'>,
  { isLive, discardsImports }: AirspaceOptions,
): Promise<Job[]> {
  const copies = await db.select().from(airspaceSources);
  const obsoleteCopies = copies.filter(({ extents, attribution }) => {
    const isLiveCopy = attribution !== SAMPLE_ATTRIBUTION;
    return extents ? discardsImports : isLiveCopy !== isLive;
  });
  await deleteCopies(
    db,
    obsoleteCopies.map(copy => copy.source),
  );
  const importedSources = await listImportedSources(db);
  if (importedSources.length > 0) {
    console.log(
      `Keeping imported airspace (${importedSources.join(', ')}). To discard it: npm run dev -- --reset-airspace`,
    );
  }
  return jobs.map(job => skipJobForImports(db, job));
}
