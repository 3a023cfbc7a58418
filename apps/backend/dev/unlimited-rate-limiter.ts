import type { RateLimiter } from "../src/services/rate-limiter";

/** Refuses nothing, so that benchmarks and evaluations can run from one address. */
export const unlimitedRateLimiter: RateLimiter = {
  countRequest: async () => {},
  resetCount: async () => {},
};
