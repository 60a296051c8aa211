import { ProviderStatusError, requestProvider } from '../request';

export interface ProviderResponse<Value> {
  value: Value;
  /** From `Cache-Control`. Infinite if the provider sets no `max-age`. */
  maxAgeMs: number;
}

function parseSecondsAsMs(header: string | null, pattern: RegExp): number | null {
  const seconds = header?.match(pattern)?.[1];
  return seconds ? Number(seconds) * 1000 : null;
}

/** Null unless `error` is a response whose `Retry-After` is given in seconds. */
export function getRetryAfterMs(error: unknown): number | null {
  if (!(error instanceof ProviderStatusError)) return null;
  return parseSecondsAsMs(error.headers.get('Retry-After'), /^(\d+)$/);
}

export async function fetchCacheable<Value>(
  url: string,
  parseBody: (text: string) => Value,
  headers: Record<string, string> = {},
): Promise<ProviderResponse<Value>> {
  const response = await requestProvider(url, { headers });
  const maxAgeMs = parseSecondsAsMs(response.headers.get('Cache-Control'), /\bmax-age=(\d+)/);
  return { value: parseBody(response.text), maxAgeMs: maxAgeMs ?? Infinity };
}
