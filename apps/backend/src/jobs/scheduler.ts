import PgBoss from "pg-boss";
import type { Services } from "../services/services";
import { AUTH_JOBS } from "./auth.jobs";
import { MEDIA_JOBS } from "./media.jobs";
import { DAILY_PICK_JOBS } from "./daily-picks.jobs";
import { TASTE_JOBS } from "./taste.jobs";
import { TASTING_JOBS } from "./tastings.jobs";
import { MEMBERSHIP_JOBS } from "./membership.jobs";

const JOBS = [
  ...AUTH_JOBS,
  ...MEDIA_JOBS,
  ...DAILY_PICK_JOBS,
  ...TASTE_JOBS,
  ...TASTING_JOBS,
  ...MEMBERSHIP_JOBS,
];

/** Schedules every job. Each run is claimed by one of the processes that share the database. */
export async function startScheduler(services: Services): Promise<PgBoss> {
  const scheduler = new PgBoss({ connectionString: services.config.DATABASE_URL, max: 2 });
  scheduler.on("error", (error) => services.logger.withError(error).warn("Job scheduler failed"));
  await scheduler.start();
  for (const job of JOBS) {
    await scheduler.createQueue(job.name, { name: job.name, policy: "stately" });
    await scheduler.schedule(job.name, job.cron);
    await scheduler.work(job.name, { pollingIntervalSeconds: 10 }, async () => {
      try {
        await job.run(services);
      } catch (error) {
        services.logger.withError(error).withMetadata({ job: job.name }).error("Job failed");
        throw error;
      }
    });
  }
  return scheduler;
}
