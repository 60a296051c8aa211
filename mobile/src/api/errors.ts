import { isAxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({
  error: z.looseObject({ code: z.string(), message: z.string() }),
});

/**
 * A failed API call. `code` is the server's error code, `network` when no response arrived, or
 * `invalid_response` when the body is not what the route promises.
 */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null = null,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<unknown>(error) || !error.response)
    return new ApiError('network', String(error));
  const { status, data } = error.response;
  const body = errorBodySchema.safeParse(data);
  if (!body.success)
    return new ApiError('invalid_response', `HTTP ${status} without an error body`, status);
  const { code, message, ...details } = body.data.error;
  return new ApiError(code, message, status, details);
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
