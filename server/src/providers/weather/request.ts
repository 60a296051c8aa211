const REQUEST_TIMEOUT_MS = 10_000;
const MAX_LOGGED_BODY_LENGTH = 200;

export interface ProviderResponse<Value> {
  value: Value;
  /** From `Cache-Control`. Infinite if the provider sets no `max-age`. */
  maxAgeMs: number;
}

export class ProviderStatusError extends Error {
  constructor(
    message: string,
    /** From `Retry-After`, when it is given in seconds. */
    readonly retryAfterMs: number | null,
  ) {
    super(message);
  }
}

function parseSecondsAsMs(header: string | null, pattern: RegExp): number | null {
  const seconds = header?.match(pattern)?.[1];
  return seconds ? Number(seconds) * 1000 : null;
}

/** Fetches `url` without following redirects, and parses its body with `parseBody`. */
export async function requestProvider<Value>(
  url: string,
  parseBody: (text: string) => Value,
  headers: Record<string, string> = {},
): Promise<ProviderResponse<Value>> {
  const response = await fetch(url, {
    headers,
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new ProviderStatusError(
      `HTTP ${response.status} from ${new URL(url).pathname}: ${text.slice(0, MAX_LOGGED_BODY_LENGTH)}`,
      parseSecondsAsMs(response.headers.get('Retry-After'), /^(\d+)$/),
    );
  }
  const maxAgeMs = parseSecondsAsMs(response.headers.get('Cache-Control'), /\bmax-age=(\d+)/);
  return { value: parseBody(text), maxAgeMs: maxAgeMs ?? Infinity };
}
