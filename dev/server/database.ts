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

export async function runQuery(
  text: string,
  databaseUrl = getDatabaseUrl('postgres'),
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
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
  return runQuery(`create database ${pg.escapeIdentifier(databaseName)}`);
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runQuery(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}

const DUPLICATE_DATABASE = '42P04';

/** Returns the URL of a reachable database: `DATABASE_URL`, or else a local `vencejo_dev`. */
export async function prepareDevDatabase(): Promise<string> {
  const databaseUrl = process.env.DATABASE_URL || getDatabaseUrl('vencejo_dev');
  if (!process.env.DATABASE_URL) {
    await createDatabase('vencejo_dev').catch((error: pg.DatabaseError) => {
      if (error.code !== DUPLICATE_DATABASE) throw error;
    });
  }
  await runQuery('select 1', databaseUrl);
  return databaseUrl;
}
