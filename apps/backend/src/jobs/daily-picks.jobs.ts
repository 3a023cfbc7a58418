import type { Job } from "./job";

export const DAILY_PICK_JOBS: Job[] = [];
