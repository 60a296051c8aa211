import { sql } from 'drizzle-orm';
import type { Database } from '../../src/db/client';

/** The tables with a row that contains one of `values` in any column. */
export async function listTablesContaining(db: Database, ...values: string[]) {
  const { rows: tables } = await db.execute<{ name: string }>(
    sql`select table_name as name from information_schema.tables where table_schema = 'public'`,
  );
  const patterns = sql.param(values.map(value => `%${value}%`));
  const names: string[] = [];
  for (const { name } of tables) {
    const { rowCount } = await db.execute(
      sql`select from ${sql.identifier(name)} as candidate where candidate::text ilike any(${patterns})`,
    );
    if (rowCount) names.push(name);
  }
  return names;
}
