import { runDatabaseCommand } from '../db/runCommand';
import { airspaceFailures, airspaceSources } from '../db/schema/airspace';
import { formatStoredCopy } from '../features/airspace/commands';
import { AIRSPACE_SOURCES } from '../providers/enaire/types';

await runDatabaseCommand(async db => {
  const copies = await db.select().from(airspaceSources);
  const failures = await db.select().from(airspaceFailures);
  for (const source of AIRSPACE_SOURCES) {
    const copy = copies.find(row => row.source === source);
    const failure = failures.find(row => row.source === source);
    console.log(copy ? formatStoredCopy(copy, new Date()) : `${source}: no stored copy`);
    if (failure)
      console.log(`  refresh failed at ${failure.failedAt.toISOString()}: ${failure.reason}`);
  }
  if (failures.length > 0) process.exitCode = 1;
});
