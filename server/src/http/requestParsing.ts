import { json } from 'express';
import type { RequestHandler } from 'express';
import { isUtf8 } from 'node:buffer';
import { HttpError } from './errors';

/** No schema allows more. Zod validates every item of an array before it checks the length. */
const MAX_ITEM_COUNT = 10_000;

function isValidUrlText(url: string): boolean {
  try {
    return !decodeURIComponent(url).includes('\0');
  } catch {
    return false;
  }
}

/** Express's query parser would replace invalid bytes with U+FFFD instead of failing. */
export const rejectMalformedUrl: RequestHandler = (request, _response, next) => {
  if (!isValidUrlText(request.url))
    throw new HttpError(
      400,
      'invalid_request',
      'The URL must be percent-encoded UTF-8 without U+0000',
    );
  next();
};

function verifyEncoding(
  _request: unknown,
  _response: unknown,
  body: Buffer,
  charset: string,
): void {
  if (charset !== 'utf-8' || !isUtf8(body))
    throw new HttpError(400, 'invalid_request', 'The body must be UTF-8');
}

/** Iterates, because a body can be nested deeply enough to overflow the stack. */
const rejectLargeCollections: RequestHandler = (request, _response, next) => {
  const pendingValues: unknown[] = [request.body];
  while (pendingValues.length > 0) {
    const value = pendingValues.pop();
    if (typeof value !== 'object' || value === null) continue;
    const items: unknown[] = Array.isArray(value) ? value : Object.values(value);
    if (items.length > MAX_ITEM_COUNT)
      throw new HttpError(
        413,
        'body_too_large',
        `An array or object has over ${MAX_ITEM_COUNT} items`,
      );
    pendingValues.push(...items);
  }
  next();
};

/** `maxSize` applies after decompression. */
export function createJsonParser(maxSize: string): RequestHandler[] {
  return [json({ limit: maxSize, verify: verifyEncoding }), rejectLargeCollections];
}
