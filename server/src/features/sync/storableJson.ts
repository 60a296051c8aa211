import { isStorableText } from '@vencejo/core';
import { HttpError } from '../../http/errors';

const MAX_DEPTH = 16;

/**
 * Refuses JSON that `jsonb` cannot hold or that is nested deeply enough to overflow the stack.
 * The entity schemas do not cover this for free-form fields such as `weatherSnapshot`.
 */
export function assertStorableJson(value: unknown, name: string, depth = 0): void {
  if (typeof value === 'string' && !isStorableText(value))
    throw new HttpError(400, 'invalid_request', `${name}: contains U+0000 or a lone surrogate`);
  if (typeof value !== 'object' || value === null) return;
  if (depth === MAX_DEPTH)
    throw new HttpError(400, 'invalid_request', `${name}: nested deeper than ${MAX_DEPTH} levels`);
  for (const [key, child] of Object.entries(value)) {
    assertStorableJson(key, name);
    assertStorableJson(child, name, depth + 1);
  }
}
