import { createHmac, randomBytes } from 'node:crypto';
import type { Settings } from '../settings';

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A keyed hash: without `AUTH_SECRET`, a copy of the database cannot be searched for a code. */
export function hashSecret(settings: Pick<Settings, 'AUTH_SECRET'>, value: string): string {
  return createHmac('sha256', settings.AUTH_SECRET).update(value).digest('base64url');
}
