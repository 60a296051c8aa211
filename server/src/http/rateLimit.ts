import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { AppContext } from '../context';
import { throwDatabaseUnavailable } from '../db/availability';
import { rateLimits } from '../db/schema/auth';
import { HttpError } from './errors';
import { hashSecret } from './secrets';

interface RateLimitOptions {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/**
 * Counts one request for `key`, and throws a 429 once the window's allowance is used. It takes its
 * own connection, so it must not be called inside a transaction.
 */
export type RateLimit = (key: string) => Promise<{ refund(): Promise<unknown> }>;

export function createRateLimit(context: AppContext, options: RateLimitOptions): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: context.db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: options.name,
    points: options.maxCount,
    duration: options.windowSeconds,
  });
  return async key => {
    const keyHash = hashSecret(context.settings, key);
    try {
      await limiter.consume(keyHash);
      return { refund: () => limiter.reward(keyHash) };
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throwDatabaseUnavailable(rejection);
      throw new HttpError(429, 'rate_limited', 'Too many requests', {
        retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
      });
    }
  };
}

/** Counts a user's uncached lookups, so that no one user can use up a provider's shared quota. */
export function createProviderLimit(
  context: AppContext,
  provider: string,
): (userId: string) => Promise<void> {
  const limits = [
    createRateLimit(context, { name: provider, maxCount: 120, windowSeconds: 60 }),
    createRateLimit(context, {
      name: `${provider}-daily`,
      maxCount: 1000,
      windowSeconds: 24 * 60 * 60,
    }),
  ];
  return async userId => {
    for (const countLookup of limits) await countLookup(userId);
  };
}
