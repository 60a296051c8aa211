import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isDatabaseUnavailable } from '../db/availability';
import { MailDeliveryError } from '../providers/mailer';

/** Sent as `{error: {code, message, ...details}}`. Clients branch on `code`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: object = {},
  ) {
    super(message);
  }
}

const MAX_MESSAGE_LENGTH = 500;

/** The errors that Express and its body parser raise for malformed requests. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof MailDeliveryError) {
    return new HttpError(503, 'mail_unavailable', 'The mail server did not accept the message');
  }
  if (isDatabaseUnavailable(error))
    return new HttpError(503, 'database_unavailable', 'The database does not answer');
  const status = clientErrorSchema.safeParse(error).data?.status;
  if (status === 413) return new HttpError(413, 'body_too_large', 'The request body is too large');
  if (status) return new HttpError(status, 'invalid_request', 'The request is malformed');
  return new HttpError(500, 'internal', 'Internal server error');
}

/** Validates a request's body, query or parameters. Throws a 400 that names the invalid fields. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const message = result.error.issues
    .slice(0, 5)
    .map(issue => `${issue.path.join('.') || 'request'}: ${issue.message}`)
    .join('; ');
  throw new HttpError(400, 'invalid_request', message.slice(0, MAX_MESSAGE_LENGTH));
}

export const rejectUnknownRoute: RequestHandler = () => {
  throw new HttpError(404, 'not_found', 'No such route');
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, details } = toHttpError(error);
    if (status >= 500) logger.error({ err: error }, 'Request failed');
    if (response.headersSent) response.destroy();
    else response.status(status).json({ error: { code, message, ...details } });
  };
}
