import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.ts';
import { hashToken } from '../secrets.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counts in PostgreSQL, so a limit holds across server processes. */
export interface RateLimiter {
  /** Counts one use of `limit` by `subject`, and throws a 429 past the limit. */
  consume(limit: RateLimit, subject: string): Promise<void>;
  reset(limit: RateLimit, subject: string): Promise<void>;
}

export function createRateLimiter(pool: pg.Pool): RateLimiter {
  function createStore(limit: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxCount,
      duration: limit.windowSeconds,
    });
  }

  return {
    async consume(limit, subject) {
      try {
        await createStore(limit).consume(hashToken(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw rejection;
        }
        throw new ApiError(
          'rate_limited',
          `Limit "${limit.name}" allows ${limit.maxCount} requests in ${limit.windowSeconds} s; retry in ${Math.ceil(rejection.msBeforeNext / 1000)} s.`,
        );
      }
    },
    async reset(limit, subject) {
      await createStore(limit).delete(hashToken(subject));
    },
  };
}

/** Per client address. */
export const LINK_PAGE_LIMIT: RateLimit = { name: 'link_page', maxCount: 600, windowSeconds: 60 };

/** Per workspace. Consume it in the mail job, where a refusal delays the mail and loses nothing. */
export const OUTGOING_MAIL_LIMIT: RateLimit = {
  name: 'outgoing_mail',
  maxCount: 1000,
  windowSeconds: 3600,
};
