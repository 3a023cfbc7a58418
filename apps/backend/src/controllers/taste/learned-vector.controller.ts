import { fitLearnedVector, type RatedWine } from "@corkwell/sommelier/taste/learned-vector";
import { identifyWine } from "@corkwell/sommelier/wine/identify-wine";
import type { Database } from "../../database/connection";
import type { CoreServices } from "../../services/core-services";
import { getRecentRatings } from "./recent-ratings.controller";

/** Bounds the cost of a refresh, and lets a palate change over the years. */
const MAX_LEARNED_RATING_COUNT = 300;

async function listRatedWines(database: Database, userId: string): Promise<RatedWine[]> {
  const ratingsByUserId = await getRecentRatings(database, [userId], MAX_LEARNED_RATING_COUNT);
  const ratings = ratingsByUserId.get(userId) ?? [];
  return ratings.map((rating) => ({ wine: identifyWine(rating), score: rating.score }));
}

/** Recomputes `learnedVector` of each user. Call it after the change to the ratings is committed. */
export async function refreshLearnedVector(
  { database }: CoreServices,
  userIds: string[],
): Promise<void> {
  for (const userId of userIds) {
    await database.transaction().execute(async (transaction) => {
      // The upsert locks the row, so the last of concurrent refreshes reads every rating.
      await transaction
        .insertInto("tasteProfiles")
        .values({ userId })
        .onConflict((conflict) => conflict.column("userId").doUpdateSet({ userId }))
        .execute();
      const learnedVector = fitLearnedVector(await listRatedWines(transaction, userId));
      await transaction
        .updateTable("tasteProfiles")
        .set({ learnedVector })
        .where("userId", "=", userId)
        .execute();
    });
  }
}
