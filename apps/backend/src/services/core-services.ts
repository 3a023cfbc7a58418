import type pg from "pg";
import type { Config } from "../config";
import type { Database } from "../database/connection";
import type { Clock } from "./clock";
import type { Logger } from "./logger";
import type { RateLimiter } from "./rate-limiter";

/** The infrastructure that controllers and the other services build on. */
export interface CoreServices {
  clock: Clock;
  config: Config;
  database: Database;
  logger: Logger;
  pool: pg.Pool;
  rateLimiter: RateLimiter;
}
