import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MIGRATIONS_DIRECTORY } from '../paths';
import type { Database } from './client';
import { describeFailure } from './describeFailure';

/** Applies pending migrations. Processes that start together take turns on an advisory lock. */
export async function migrateDatabase(db: Database): Promise<void> {
  const client = await db.$client.connect().catch((cause: unknown) => {
    throw new Error(`Cannot connect to DATABASE_URL: ${describeFailure(cause)}`, { cause });
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
