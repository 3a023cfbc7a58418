import { groupItems } from "@corkwell/domain/collections";
import type { Opening } from "@corkwell/schemas/openings";
import type { Database } from "../../database/connection";
import type { OpeningRow } from "../../database/schema/cellar";
import { createNotFoundError } from "../../http/api-error";
import { pickWineSummary } from "./bottles.controller";
import { excludeBlocked } from "../discover/visibility";
import type { Actor } from "../accounts/sessions.controller";

/** Adds participants and ratings to `rows`. Omits deleted accounts and blocked users' ratings. */
export async function serializeOpenings(
  database: Database,
  viewerId: string,
  rows: OpeningRow[],
): Promise<Opening[]> {
  if (rows.length === 0) return [];
  const participantRows = await database
    .selectFrom("openingParticipants as participants")
    .innerJoin("users", "users.id", "participants.userId")
    .leftJoin("ratings", (join) =>
      join
        .onRef("ratings.openingId", "=", "participants.openingId")
        .onRef("ratings.userId", "=", "participants.userId")
        .on(excludeBlocked(viewerId, "ratings.userId")),
    )
    .select([
      "participants.openingId",
      "participants.userId",
      "displayName",
      "ratings.id as ratingId",
      "score",
      "note",
    ])
    .where(
      "participants.openingId",
      "in",
      rows.map((row) => row.id),
    )
    .where("users.deletedAt", "is", null)
    .orderBy("displayName")
    .orderBy("users.id")
    .execute();
  const participantsByOpeningId = groupItems(
    participantRows,
    (participant) => participant.openingId,
  );

  return rows.map((row) => {
    const participants = participantsByOpeningId.get(row.id) ?? [];
    const ratings = participants.flatMap(({ ratingId, openingId, userId, score, note }) =>
      ratingId ? [{ id: ratingId, openingId, userId, score, note: note ?? "" }] : [],
    );
    return {
      id: row.id,
      bottleId: row.bottleId,
      wine: pickWineSummary(row),
      openedBy: row.openedBy,
      participantIds: participants.map(({ userId }) => userId),
      participants: participants.map(({ userId, displayName }) => ({ id: userId, displayName })),
      placeId: row.placeId,
      placeName: row.placeName,
      openedAt: row.openedAt.toISOString(),
      undone: row.undone,
      ratings: row.undone ? [] : ratings,
    };
  });
}

export function findOpeningRow(database: Database, id: string): Promise<OpeningRow | undefined> {
  return database.selectFrom("openings").selectAll().where("id", "=", id).executeTakeFirst();
}

/** An opening is visible to its household and to its participants. */
export async function getOpening(database: Database, actor: Actor, id: string): Promise<Opening> {
  const row = await findOpeningRow(database, id);
  const [opening] = await serializeOpenings(database, actor.userId, row ? [row] : []);
  const isVisible =
    row?.householdId === actor.householdId || opening?.participantIds.includes(actor.userId);
  if (!opening || !isVisible) throw createNotFoundError("Opening", id);
  return opening;
}
