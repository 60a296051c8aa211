import { createLogger } from '../logger';
import { parseSettings, settingsSchema } from '../settings';
import { connectDatabase } from './client';
import type { Database } from './client';
import { describeFailure } from './describeFailure';
import { migrateDatabase } from './migrate';

const databaseSettingsSchema = settingsSchema.pick({
  DATABASE_URL: true,
  DATABASE_POOL_SIZE: true,
});

async function runOnMigratedDatabase(command: (db: Database) => Promise<void>): Promise<void> {
  const settings = parseSettings(databaseSettingsSchema, process.env);
  const db = connectDatabase(settings, createLogger('warn'));
  try {
    await migrateDatabase(db);
    await command(db);
  } finally {
    await db.$client.end();
  }
}

/** Runs an operator's command on `DATABASE_URL`. A failure prints its message and exits with 1. */
export async function runDatabaseCommand(command: (db: Database) => Promise<void>): Promise<void> {
  try {
    await runOnMigratedDatabase(command);
  } catch (error) {
    console.error(describeFailure(error));
    process.exitCode = 1;
  }
}
