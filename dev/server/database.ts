import { userInfo } from 'node:os';
import pg from 'pg';

/** The URL of `databaseName` on the server that `DATABASE_URL` names, or else on the local one. */
export function getDatabaseUrl(databaseName: string): string {
  const { PGUSER = userInfo().username, PGPORT = '5432', DATABASE_URL } = process.env;
  const url = new URL(
    DATABASE_URL || `postgres://${encodeURIComponent(PGUSER)}@127.0.0.1:${PGPORT}`,
  );
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceQuery(text: string): Promise<void> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    await client.query(text);
  } finally {
    await client.end();
  }
}

export function createDatabase(databaseName: string): Promise<void> {
  return runMaintenanceQuery(`create database ${pg.escapeIdentifier(databaseName)}`);
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runMaintenanceQuery(
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}
