import { hash } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@shiftlark/domain/time/units';
import pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../core/errors';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Inside a transaction, uses count only if it commits. */
export interface RateLimiter {
  /** Counts `count` uses by `key`, and throws a 429 past the limit. */
  consumeQuota(limit: RateLimit, key: string, count?: number): Promise<void>;
  /** Takes back one use. */
  refundQuota(limit: RateLimit, key: string): Promise<void>;
  resetQuota(limit: RateLimit, key: string): Promise<void>;
}

/** Counts in PostgreSQL, so that all servers share the limits. */
export function createRateLimiter(client: pg.Pool | pg.PoolClient): RateLimiter {
  const isPool = client instanceof pg.Pool;
  const limitersByName = new Map<string, RateLimiterPostgres>();

  function getLimiter({ name, maxCount, windowMs }: RateLimit): RateLimiterPostgres {
    let limiter = limitersByName.get(name);
    if (!limiter) {
      limiter = new RateLimiterPostgres({
        storeClient: client,
        storeType: isPool ? 'pool' : 'client',
        clearExpiredByTimeout: isPool,
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: maxCount,
        duration: windowMs / SECOND_MS,
      });
      limitersByName.set(name, limiter);
    }
    return limiter;
  }

  // Keys are hashed to fit their column and to keep e-mail addresses out of it.
  return {
    async consumeQuota(limit, key, count = 1) {
      try {
        await getLimiter(limit).consume(hash('sha256', key), count);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new ApiError(429, 'rate_limited', {
          minutes: Math.ceil(error.msBeforeNext / MINUTE_MS),
        });
      }
    },
    async refundQuota(limit, key) {
      await getLimiter(limit).reward(hash('sha256', key));
    },
    async resetQuota(limit, key) {
      await getLimiter(limit).delete(hash('sha256', key));
    },
  };
}
