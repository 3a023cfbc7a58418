import type { Database } from "../../database/connection";
import { excludeBlocked, isCellarPublished } from "./visibility";
import type { Actor } from "../accounts/sessions.controller";

/** True if the image is on an opening or a cellar that is published to `actor` at this moment. */
export async function canViewPublishedMedia(
  database: Database,
  { userId }: Actor,
  labelImageKey: string,
): Promise<boolean> {
  const bottles = database
    .selectFrom("bottles")
    .select("id")
    .where("labelImageKey", "=", labelImageKey)
    .where("quantity", ">", 0)
    .where(({ ref }) => isCellarPublished(userId, ref("bottles.householdId")));
  const row = await database
    .selectFrom("publishedOpenings")
    .innerJoin("publishedUsers", "publishedUsers.id", "openedBy")
    .select("publishedOpenings.id")
    .where("labelImageKey", "=", labelImageKey)
    .where(excludeBlocked(userId, "openedBy"))
    .unionAll(bottles)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
