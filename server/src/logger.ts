import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino } from 'pino';
import type { DestinationStream, Logger } from 'pino';

const EMAIL_ADDRESS = /[^\s<>"(),;:/@]{1,64}@[^\s<>"'(),;:/@]+/g;
/** The SQLSTATE class whose messages quote the offending value. */
const DATA_EXCEPTION_CLASS = '22';

/** Omits query parameters, the values that PostgreSQL quotes, and e-mail addresses. */
function serializeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError)
    return { ...serializeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { type: typeof error };
  if (error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS))
    return { type: 'DataException', code: error.code, routine: error.routine };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(EMAIL_ADDRESS, '[address]'),
    cause: error.cause && serializeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
