import type { User } from '@vencejo/core';
import type { Response } from 'express';

export function setCaller(response: Response, user: User): void {
  response.locals.caller = user;
}

/**
 * The authenticated user as of the request's start, in any handler of a feature's `addRoutes`.
 * A write must use the user that `lockAccount` returns instead.
 */
export function getCaller(response: Response): User {
  const caller: User | undefined = response.locals.caller;
  if (!caller) throw new Error('getCaller was called on a public route');
  return caller;
}

export function getCallerId(response: Response): string {
  return getCaller(response).id;
}
