import { drizzle } from 'drizzle-orm/node-postgres';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { throwDatabaseUnavailable } from './availability';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

const CONNECTION_TIMEOUT_MS = 15_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/**
 * Drizzle's own `transaction` does not release its connection when `begin` fails, so each
 * connection lost at that moment would shrink the pool permanently.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databases = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (task, config) => {
    const client = await pool.connect().catch(throwDatabaseUnavailable);
    try {
      // One instance per connection, so that `defineStatement` builds each statement once for it.
      const db = databases.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
      databases.set(client, db);
      return await db.transaction(task, config);
    } finally {
      client.release();
    }
  };
}

export function connectDatabase(
  settings: Pick<Settings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>,
  logger: Logger,
): Database {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // Without listeners, a dropped connection (idle or checked out) would crash the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  const db = drizzle(pool, DRIZZLE_CONFIG);
  db.transaction = createTransactionRunner(pool);
  return db;
}
