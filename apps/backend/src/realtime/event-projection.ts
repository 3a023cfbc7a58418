import { isWineVisible } from "@corkwell/domain/tastings/visibility";
import type { RoomEvent } from "@corkwell/schemas/tasting-events";
import type { TastingEventRow } from "../database/schema/tastings";

/** Returns what `member` may receive of a stored event, or null if they may receive nothing. */
export function projectEvent(
  row: TastingEventRow,
  member: { userId: string; firstWineOrder: number | null },
): RoomEvent | null {
  const { payload, wineOrder, currentWineOrder } = row;
  const { firstWineOrder } = member;
  if (wineOrder !== null && !isWineVisible({ wineOrder, currentWineOrder, firstWineOrder })) {
    return null;
  }
  if (!row.isPrivate || row.userId === member.userId) return payload;
  if (payload.type !== "score") return null;
  return { type: "score", tastingWineId: payload.tastingWineId, userId: payload.userId };
}
