/** Follows no redirect. Resolves to null for an empty body. Errors omit the query of `url`. */
export async function fetchJson(
  url: string,
  options: Pick<RequestInit, 'method' | 'headers' | 'body'> & { signal: AbortSignal },
): Promise<unknown> {
  const response = await fetch(url, { ...options, redirect: 'error' });
  const text = await response.text();
  if (!response.ok) throw new Error(`HTTP ${response.status} from ${new URL(url).pathname}`);
  return text ? JSON.parse(text) : null;
}
