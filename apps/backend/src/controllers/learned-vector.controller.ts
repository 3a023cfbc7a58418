import type { WineSummary } from "@corkwell/schemas/common";
import { fitLearnedVector, type RatedWine } from "@corkwell/sommelier/taste/learned-vector";
import { identifyWine } from "@corkwell/sommelier/wine/identify-wine";
import { sql } from "kysely";
import type { Database } from "../database/connection";
import type { CoreServices } from "../services/core-services";

/** Bounds the cost of a refresh, and lets a palate change over the years. */
const MAX_LEARNED_RATING_COUNT = 300;

/** Tastings count only once ended: before that, a match score could disclose a blind wine. */
async function listRatedWines(database: Database, userId: string): Promise<RatedWine[]> {
  const wineColumns = sql`wine.name, producer, vintage, region, country, colour, grapes`;
  const { rows } = await sql<Omit<WineSummary, "labelImageKey"> & { score: number }>`
    select ratings.score, rated_wine.*
    from ratings
    cross join lateral (
      select ${wineColumns} from openings wine
      where wine.id = ratings.opening_id and not wine.undone
      union all
      select ${wineColumns} from tasting_wines wine
      join tastings on tastings.id = wine.tasting_id
      where wine.id = ratings.tasting_wine_id and tastings.status = 'ended'
    ) rated_wine
    where ratings.user_id = ${userId} and ratings.score is not null
    order by ratings.updated_at desc, ratings.id
    limit ${MAX_LEARNED_RATING_COUNT}
  `.execute(database);
  return rows.map((row) => ({ wine: identifyWine(row), score: row.score }));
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
