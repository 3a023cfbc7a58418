import { purgeDeletedAccounts } from "../controllers/membership/account-deletion.controller";
import { refreshExpiredPlans } from "../controllers/membership/plans.controller";
import type { Job } from "./job";

export const MEMBERSHIP_JOBS: Job[] = [
  { name: "refresh-expired-plans", cron: "* * * * *", run: refreshExpiredPlans },
  // Precedes purge-unattached-media, which deletes the photos of the purged households.
  { name: "purge-deleted-accounts", cron: "11 3 * * *", run: purgeDeletedAccounts },
];
