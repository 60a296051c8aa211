import { sql } from 'drizzle-orm';
import type { Column, Placeholder, SQL } from 'drizzle-orm';
import type { Queryable } from './client';

type PlaceholderValues = Record<string, unknown>;

interface Statement<Result> {
  execute(values: PlaceholderValues): Promise<Result>;
}

/**
 * Returns a function that runs a prepared statement on the pool or on a connection. Building and
 * planning a simple query cost more than running it, so the frequent routes use this. `name` must
 * be unique in the server.
 */
export function defineStatement<Result>(
  name: string,
  buildQuery: (db: Queryable) => { prepare(name: string): Statement<Result> },
): (db: Queryable, values: PlaceholderValues) => Promise<Result> {
  // Drizzle binds a statement to the instance that prepared it.
  const statements = new WeakMap<Queryable, Statement<Result>>();
  return (db, values) => {
    const statement = statements.get(db) ?? buildQuery(db).prepare(name);
    statements.set(db, statement);
    return statement.execute(values);
  };
}

/** The values of a prepared insert: for each column, a placeholder of the same name. */
export function createPlaceholders<Name extends string>(names: Name[]): Record<Name, Placeholder> {
  const entries = names.map(name => [name, sql.placeholder(name)]);
  return Object.fromEntries(entries);
}

/** Whether `column` is in the placeholder `ids`. */
export function matchIds(column: Column): SQL {
  return sql`${column} = any(${sql.placeholder('ids')})`;
}
