import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Connection exception, insufficient resources, object not ready and operator intervention. */
const OUTAGE_SQLSTATE = /^(08|53|55|57)/;

class DatabaseUnavailableError extends Error {
  override name = 'DatabaseUnavailableError';
}

/** Marks a failure of a direct call to the pool, which Drizzle has not wrapped. */
export function throwDatabaseUnavailable(cause: unknown): never {
  throw new DatabaseUnavailableError('The database does not answer', { cause });
}

/** Whether `error` is an outage, which the same request can outlast, and not a faulty query. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return error instanceof DatabaseUnavailableError;
  const { cause } = error;
  return !(cause instanceof pg.DatabaseError) || OUTAGE_SQLSTATE.test(cause.code ?? '');
}
