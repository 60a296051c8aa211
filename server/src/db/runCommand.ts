import { DrizzleQueryError } from 'drizzle-orm';
import { createLogger } from '../logger';
import { parseSettings, settingsSchema } from '../settings';
import { connectDatabase } from './client';
import type { Database } from './client';
import { migrateDatabase } from './migrate';

async function runOnMigratedDatabase(command: (db: Database) => Promise<void>): Promise<void> {
  const { DATABASE_URL } = parseSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  const db = connectDatabase(DATABASE_URL, createLogger('warn'));
  try {
    await migrateDatabase(db);
    await command(db);
  } finally {
    await db.$client.end();
  }
}

function describeError(error: unknown): string {
  // Drizzle's own message quotes every parameter of the query.
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : String(error);
}

/** Runs an operator's command on `DATABASE_URL`. A failure prints its message and exits with 1. */
export async function runDatabaseCommand(command: (db: Database) => Promise<void>): Promise<void> {
  try {
    await runOnMigratedDatabase(command);
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  }
}
