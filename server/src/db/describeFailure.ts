import { DrizzleQueryError } from 'drizzle-orm';

/** A message for the operator. Drizzle's own message quotes every parameter of the query. */
export function describeFailure(error: unknown): string {
  if (error instanceof DrizzleQueryError) return describeFailure(error.cause);
  if (error instanceof AggregateError) return error.errors.map(describeFailure).join('; ');
  return error instanceof Error ? error.message : String(error);
}
