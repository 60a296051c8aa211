import { idSchema } from '@vencejo/core';
import type { User } from '@vencejo/core';
import { z } from 'zod';
import { HttpError } from '../../http/errors';

const cursorSchema = z.object({
  membership: z.string(),
  positions: z.array(z.object({ ownerId: idSchema, revision: idSchema, version: z.int().min(0) })),
});
export type Cursor = z.output<typeof cursorSchema>;

export function getMembershipKey({ teamId, role }: User): string {
  return `${teamId}:${role}`;
}

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(since: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(since, 'base64url').toString()));
  } catch {
    throw new HttpError(400, 'invalid_request', 'since: not a cursor returned by GET /sync');
  }
}
