import { createRecapSummary } from "@corkwell/domain/tastings/recap-summary";
import { getAverageScore, getScores } from "@corkwell/domain/tastings/scores";
import { disambiguateWineNames } from "@corkwell/domain/tastings/wine-names";
import { findFavouriteWine, findWineOfNight } from "@corkwell/domain/tastings/wine-of-night";
import type { RecapWine, TastingRecap } from "@corkwell/schemas/tasting-recaps";
import type { Database } from "../../database/connection";
import { ApiError } from "../../http/api-error";
import { pickWineSummary } from "../cellar/bottles.controller";
import type { Actor } from "../accounts/sessions.controller";
import { updateTastingRow, type RoomWrite } from "./room-writes.controller";
import {
  getMemberTastingRow,
  listMembers,
  listRatingRows,
  listWineRows,
  type MemberTastingRow,
} from "./views.controller";

/** Ends the tasting, makes its scores final and returns `wineOfNightId`. */
export async function storeResults(write: RoomWrite): Promise<string | null> {
  const { transaction, tasting, now } = write;
  const wines = await listWineRows(transaction, tasting.id);
  const ratings = await listRatingRows(transaction, wines);

  const results = [];
  for (const { id } of wines) {
    const scores = getScores(ratings.filter((rating) => rating.tastingWineId === id));
    const finalScores = scores.toSorted((first, second) => first - second);
    await transaction
      .updateTable("tastingWines")
      .set({ finalScores })
      .where("id", "=", id)
      .execute();
    results.push({ id, groupAverage: getAverageScore(finalScores) });
  }

  const wineOfNightId = findWineOfNight(results)?.wine.id ?? null;
  const tasterCount = (await listMembers(transaction, tasting.id)).length;
  await updateTastingRow(write, { status: "ended", endedAt: now, wineOfNightId, tasterCount });
  await transaction.deleteFrom("tastingInvitations").where("tastingId", "=", tasting.id).execute();
  return wineOfNightId;
}

export async function getEndedTastingRow(
  database: Database,
  actor: Actor,
  tastingId: string,
): Promise<MemberTastingRow> {
  const tasting = await getMemberTastingRow(database, actor.userId, tastingId);
  if (tasting.status !== "ended") {
    const message = `Tasting ${tastingId} has status "${tasting.status}"`;
    throw new ApiError(409, "tasting_not_ended", message);
  }
  return tasting;
}

async function listRecapWines(
  database: Database,
  actor: Actor,
  tasting: MemberTastingRow,
): Promise<RecapWine[]> {
  const rows = await database
    .selectFrom("tastingWines as wines")
    .leftJoin("ratings", (join) =>
      join.onRef("ratings.tastingWineId", "=", "wines.id").on("ratings.userId", "=", actor.userId),
    )
    .leftJoin("bottles", "bottles.id", "wines.bottleId")
    .selectAll("wines")
    .select(["ratings.score", "ratings.note", "bottles.householdId"])
    .where("wines.tastingId", "=", tasting.id)
    .orderBy("wines.flightOrder")
    .execute();
  return rows.map((row) => ({
    ...pickWineSummary(row),
    id: row.id,
    bottleId: row.householdId === actor.householdId ? row.bottleId : null,
    myScore: row.score,
    myNote: row.note ?? "",
    groupAverage: getAverageScore(row.finalScores),
    scoreCount: row.finalScores.length,
    missed: row.flightOrder < (tasting.firstWineOrder ?? 0),
    poured: row.flightOrder <= tasting.currentWineOrder || row.finalScores.length > 0,
  }));
}

export async function getRecap(
  database: Database,
  actor: Actor,
  tastingId: string,
): Promise<TastingRecap> {
  const tasting = await getEndedTastingRow(database, actor, tastingId);
  const wines = await listRecapWines(database, actor, tasting);
  return {
    tastingId,
    name: tasting.name,
    placeId: tasting.placeId,
    placeName: tasting.placeName,
    startsAt: tasting.startsAt.toISOString(),
    tasterCount: tasting.tasterCount ?? 0,
    wineOfNightId: tasting.wineOfNightId,
    tiedWineIds: findWineOfNight(wines)?.tiedWines.map(({ id }) => id) ?? [],
    favouriteWineId: findFavouriteWine(wines)?.id ?? null,
    summary: createRecapSummary(disambiguateWineNames(wines)),
    wines,
  };
}
