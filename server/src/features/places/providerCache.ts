import { MS_PER_DAY } from '@vencejo/core';
import { LRUCache } from 'lru-cache';
import { hash } from 'node:crypto';
import type { AppContext } from '../../context';
import { createProviderLimit } from '../../http/rateLimit';

/** Resolves to null when the provider fails or the caller exceeds the rate limit. */
type CachedLookup<Value> = (
  callerId: string,
  key: unknown,
  load: () => Promise<Value>,
) => Promise<Value | null>;

const MAX_ENTRY_COUNT = 20_000;

/** Failures are not cached. */
export function createProviderCache<Value extends object>(
  context: AppContext,
  provider: string,
): CachedLookup<Value> {
  const countMiss = createProviderLimit(context, provider);
  const cache = new LRUCache<string, Value, () => Promise<Value>>({
    max: MAX_ENTRY_COUNT,
    ttl: MS_PER_DAY,
    fetchMethod: (_key, _staleValue, options) => options.context(),
  });
  return async (callerId, key, load) => {
    try {
      return await cache.forceFetch(hash('sha256', JSON.stringify(key)), {
        context: () => countMiss(callerId).then(load),
      });
    } catch (error) {
      context.logger.warn({ err: error, provider }, 'Provider lookup failed');
      return null;
    }
  };
}
