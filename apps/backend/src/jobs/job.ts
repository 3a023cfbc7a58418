import type { Services } from "../services/services";

/** A recurring task. `run` is idempotent, because a failed run is retried. */
export interface Job {
  name: string;
  /** Cron expression, in UTC. */
  cron: string;
  run(services: Services): Promise<unknown>;
}
