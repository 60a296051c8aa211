import { DrizzleQueryError } from 'drizzle-orm';
import { pino } from 'pino';
import type { DestinationStream, Logger } from 'pino';

const EMAIL_ADDRESS = /[^\s<>"'(),;:/@]+@[^\s<>"'(),;:/@]+/g;

/** Drizzle errors quote the query's parameters and SMTP errors quote recipients: omit both. */
function serializeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError)
    return { ...serializeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { type: typeof error };
  return { type: error.name, stack: error.stack?.replace(EMAIL_ADDRESS, '[address]') };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
