import type pg from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "../http/api-error";
import { hashToken } from "./tokens";

export interface RateLimit {
  name: string;
  maxCount: number;
  periodSeconds: number;
}

export interface RateLimiter {
  /** Counts one request by `subject`, and throws a 429 once `limit.maxCount` is exceeded. */
  countRequest(limit: RateLimit, subject: string): Promise<void>;
  resetCount(limit: RateLimit, subject: string): Promise<void>;
}

/** Subjects are stored hashed, because they are email and network addresses. */
export function createRateLimiter(pool: pg.Pool): RateLimiter {
  const createStore = (limit: RateLimit): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxCount,
      duration: limit.periodSeconds,
    });

  return {
    async countRequest(limit, subject) {
      try {
        await createStore(limit).consume(hashToken(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const message = `${limit.name} exceeds ${limit.maxCount} requests in ${limit.periodSeconds} s`;
        throw new ApiError(429, "rate_limited", message, {
          retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
        });
      }
    },
    async resetCount(limit, subject) {
      await createStore(limit).delete(hashToken(subject));
    },
  };
}
