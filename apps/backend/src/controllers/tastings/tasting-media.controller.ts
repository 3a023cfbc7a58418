import { isWineConcealed, isWineVisible } from "@corkwell/domain/tastings/visibility";
import type { Database } from "../../database/connection";
import type { Actor } from "../accounts/sessions.controller";

/** True if the image is the label of a flight wine whose identity `actor` may see right now. */
export async function canViewTastingMedia(
  database: Database,
  actor: Actor,
  labelImageKey: string,
): Promise<boolean> {
  const rows = await database
    .selectFrom("tastingWines as wines")
    .innerJoin("tastings", "tastings.id", "wines.tastingId")
    .innerJoin("tastingMembers as members", "members.tastingId", "tastings.id")
    .select(["status", "blind", "authorId", "currentWineOrder", "firstWineOrder"])
    .select(["revealed", "flightOrder as wineOrder"])
    .where("wines.labelImageKey", "=", labelImageKey)
    .where("members.userId", "=", actor.userId)
    .execute();
  return rows.some(
    (row) =>
      row.status === "ended" ||
      row.authorId === actor.userId ||
      (isWineVisible(row) && !isWineConcealed(row, row)),
  );
}
