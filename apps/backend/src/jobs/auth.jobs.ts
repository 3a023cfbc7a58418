import { subDays } from "date-fns/subDays";
import { SESSION_LIFETIME_DAYS } from "../controllers/accounts/sessions.controller";
import type { Services } from "../services/services";
import type { Job } from "./job";

export async function purgeExpiredCredentials({ database, clock }: Services): Promise<void> {
  const now = clock.getNow();
  await database.deleteFrom("emailLinks").where("expiresAt", "<", now).execute();
  await database.deleteFrom("sessions").where("expiresAt", "<", now).execute();
  await database
    .deleteFrom("sessionTokens")
    .where("accessExpiresAt", "<", subDays(now, SESSION_LIFETIME_DAYS))
    .execute();
  await database.deleteFrom("rateLimits").where("expire", "<", now.getTime()).execute();
}

export const AUTH_JOBS: Job[] = [
  { name: "purge-expired-credentials", cron: "17 * * * *", run: purgeExpiredCredentials },
];
