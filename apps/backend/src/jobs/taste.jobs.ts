import { refreshCommunityRatings } from "../controllers/taste/community-ratings.controller";
import type { Job } from "./job";

export const TASTE_JOBS: Job[] = [
  { name: "refresh-community-ratings", cron: "41 2 * * *", run: refreshCommunityRatings },
];
