import { subDays } from "date-fns/subDays";
import { sql } from "kysely";
import type { CoreServices } from "../services/core-services";
import type { Job } from "./job";

/** Events hold copies of names and notes, so they must expire before an account purge is due. */
const EVENT_RETENTION_DAYS = 7;

/** Deletes old events, then the tastings that were cancelled or whose members are all purged. */
export async function purgeTastingData({ database, clock }: CoreServices): Promise<void> {
  await database
    .deleteFrom("tastingEvents")
    .where("createdAt", "<", subDays(clock.getNow(), EVENT_RETENTION_DAYS))
    .execute();
  await sql`
    delete from tastings
    where not exists (select from tasting_members where tasting_id = tastings.id)
      and not exists (select from tasting_events where tasting_id = tastings.id)
  `.execute(database);
}

export const TASTING_JOBS: Job[] = [
  { name: "purge-tasting-data", cron: "41 4 * * *", run: purgeTastingData },
];
