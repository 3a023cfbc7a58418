import type { Job } from "./job";

export const TASTING_JOBS: Job[] = [];
