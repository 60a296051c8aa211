import { MS_PER_HOUR } from '@vencejo/core';
import { LRUCache } from 'lru-cache';
import { setTimeout as sleep } from 'node:timers/promises';
import type { z } from 'zod';
import type { AppContext } from '../../context';
import { HttpError } from '../../http/errors';
import { getRetryAfterMs } from '../../providers/weather/fetchCacheable';
import type { ProviderResponse } from '../../providers/weather/fetchCacheable';
import { findCopy, getObsolescenceCutoff, saveCopy } from './copyRepository';
import type { ProviderCopy } from './copyRepository';

const MAX_ENTRY_COUNT = 1000;
/** How long callers wait for a refresh when there is a last copy to give them. */
const STALE_FALLBACK_TIMEOUT_MS = 1500;
const DEFAULT_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = MS_PER_HOUR;

interface ProviderCacheOptions<Value> {
  /** Names the resource in logs, which must not hold a pilot's coordinates. */
  name: string;
  valueSchema: z.ZodType<Value>;
  /** How long a copy is fresh, unless the provider allows less. */
  maxAgeMs: number;
  /** How long callers wait for the provider when there is no copy. */
  missTimeoutMs: number;
}

type RefreshOutcome = 'refreshed' | 'failed' | 'timedOut';

interface CacheEntry<Value> {
  copy: ProviderCopy<Value> | null;
  /** Set while a refresh runs. It resolves when the refresh ends or its callers time out. */
  pendingRefresh: Promise<RefreshOutcome> | null;
  /** The interval after a failure in which the provider is not called. */
  backoff: { start: Date; end: Date } | null;
}

type FetchValue<Value> = () => Promise<ProviderResponse<Value>>;

interface CachedValue<Value> {
  value: Value;
  updatedAt: string;
  stale: boolean;
}

function addMs(date: Date, durationMs: number): Date {
  return new Date(date.getTime() + durationMs);
}

/** Testing `start` too prevents a backward clock correction from prolonging the interval. */
function isBetween(now: Date, start: Date, end: Date): boolean {
  return start <= now && now < end;
}

function isFresh(copy: ProviderCopy<unknown> | null, now: Date): boolean {
  return copy !== null && isBetween(now, copy.fetchedAt, copy.expiresAt);
}

function getRetryDelayMs(error: unknown): number {
  return Math.min(getRetryAfterMs(error) ?? DEFAULT_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
}

/**
 * Caches provider responses in memory and in PostgreSQL. Simultaneous callers share one refresh.
 * When it fails or is slow they get the last copy, and a slow refresh still completes for later ones.
 */
export class ProviderCache<Value> {
  private readonly entries = new LRUCache<string, CacheEntry<Value>>({
    max: MAX_ENTRY_COUNT,
    memoMethod: () => ({ copy: null, pendingRefresh: null, backoff: null }),
  });

  constructor(
    private readonly context: AppContext,
    private readonly options: ProviderCacheOptions<Value>,
  ) {}

  /** Never rejects. Resolves to null if the provider fails and there is no usable copy. */
  async getValue(key: string, fetchValue: FetchValue<Value>): Promise<CachedValue<Value> | null> {
    const entry = this.entries.memo(key);
    const now = this.context.getNow();
    if (entry.copy && entry.copy.fetchedAt < getObsolescenceCutoff(now)) entry.copy = null;
    let stale = !isFresh(entry.copy, now);
    if (stale && !(entry.backoff && isBetween(now, entry.backoff.start, entry.backoff.end))) {
      entry.pendingRefresh ??= Promise.race([
        this.refreshEntry(entry, `${this.options.name}:${key}`, fetchValue),
        this.waitForTimeout(entry),
      ]);
      stale = (await entry.pendingRefresh) !== 'refreshed';
    }
    const { copy } = entry;
    return copy && { value: copy.value, updatedAt: copy.fetchedAt.toISOString(), stale };
  }

  private async waitForTimeout(entry: CacheEntry<Value>): Promise<RefreshOutcome> {
    await sleep(STALE_FALLBACK_TIMEOUT_MS, undefined, { ref: false });
    if (!entry.copy)
      await sleep(this.options.missTimeoutMs - STALE_FALLBACK_TIMEOUT_MS, undefined, {
        ref: false,
      });
    return 'timedOut';
  }

  private async refreshEntry(
    entry: CacheEntry<Value>,
    storageKey: string,
    fetchValue: FetchValue<Value>,
  ): Promise<RefreshOutcome> {
    const { db, getNow, logger } = this.context;
    try {
      // Another process, or this one before a restart, may have stored a newer copy.
      entry.copy =
        (await findCopy(this.context, storageKey, this.options.valueSchema)) ?? entry.copy;
      if (isFresh(entry.copy, getNow())) return 'refreshed';
      const { value, maxAgeMs } = await fetchValue();
      const fetchedAt = getNow();
      const expiresAt = addMs(fetchedAt, Math.min(maxAgeMs, this.options.maxAgeMs));
      entry.copy = { value, fetchedAt, expiresAt };
      await saveCopy(db, storageKey, entry.copy);
      return 'refreshed';
    } catch (error) {
      // One caller's rate limit must not back the entry off for the others.
      if (error instanceof HttpError) return 'failed';
      logger.warn({ err: error, resource: this.options.name }, 'Weather refresh failed');
      const failedAt = getNow();
      entry.backoff = { start: failedAt, end: addMs(failedAt, getRetryDelayMs(error)) };
      return 'failed';
    } finally {
      entry.pendingRefresh = null;
    }
  }
}
