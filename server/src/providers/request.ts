const DEFAULT_TIMEOUT_MS = 10_000;

type RequestOptions = Pick<RequestInit, 'method' | 'headers' | 'body' | 'signal'>;

/** Names only the host: the path, query and body can hold a position, a search or a purchase id. */
export class ProviderStatusError extends Error {
  readonly status: number;
  readonly headers: Headers;

  constructor({ url, status, headers }: Response) {
    super(`${new URL(url).host} answered HTTP ${status}`);
    this.status = status;
    this.headers = headers;
  }
}

/** Rejects unless the status is 2xx. A redirect could lead to a host that no setting names. */
export async function requestProvider(
  url: string,
  { signal = AbortSignal.timeout(DEFAULT_TIMEOUT_MS), ...options }: RequestOptions = {},
): Promise<{ text: string; headers: Headers }> {
  const response = await fetch(url, { ...options, signal, redirect: 'error' });
  const text = await response.text();
  if (!response.ok) throw new ProviderStatusError(response);
  return { text, headers: response.headers };
}

/** Resolves to null for an empty body. */
export async function fetchJson(url: string, options?: RequestOptions): Promise<unknown> {
  const { text } = await requestProvider(url, options);
  return text ? JSON.parse(text) : null;
}
