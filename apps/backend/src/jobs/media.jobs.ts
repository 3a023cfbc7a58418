import type { Job } from "./job";

export const MEDIA_JOBS: Job[] = [];
