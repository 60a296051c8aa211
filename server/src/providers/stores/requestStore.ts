const STORE_TIMEOUT_MS = 10_000;

/** Its message omits the URL's path, which holds a purchase id. */
export class StoreStatusError extends Error {
  constructor(
    url: string,
    readonly status: number,
  ) {
    super(`${new URL(url).host} answered HTTP ${status}`);
  }
}

/** Resolves to the body of a successful response. Redirects are not followed. */
export async function requestStore(url: string, options: RequestInit): Promise<string> {
  const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
  const response = await fetch(url, { ...options, redirect: 'error', signal });
  const body = await response.text();
  if (!response.ok) throw new StoreStatusError(url, response.status);
  return body;
}
