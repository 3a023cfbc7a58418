import { generateDuePicks } from "../controllers/daily-picks/generation.controller";
import type { Job } from "./job";

/** Every UTC offset is a multiple of 15 minutes, so one run starts at 06:00 in each time zone. */
export const DAILY_PICK_JOBS: Job[] = [
  { name: "generate-daily-picks", cron: "*/15 * * * *", run: generateDuePicks },
];
