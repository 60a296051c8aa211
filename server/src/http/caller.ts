import type { Response } from 'express';

export function setCallerId(response: Response, userId: string): void {
  response.locals.callerId = userId;
}

/** The authenticated user's id. Available in every handler of a feature's `router`. */
export function getCallerId(response: Response): string {
  const callerId: unknown = response.locals.callerId;
  if (typeof callerId !== 'string') throw new Error('getCallerId was called on a public route');
  return callerId;
}
