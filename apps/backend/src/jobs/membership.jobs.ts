import type { Job } from "./job";

export const MEMBERSHIP_JOBS: Job[] = [];
