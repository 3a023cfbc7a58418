import type { CommunityRating } from "@corkwell/sommelier/taste/types";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import type { CoreServices } from "../../services/core-services";

/** Households enter an average only in complete groups of this size. */
export const HOUSEHOLD_GROUP_SIZE = 5;

/** Returns ratings by `getWineKey`. A wine that too few households have rated is absent. */
export async function getCommunityRatings(
  database: Database,
  wineKeys: readonly string[],
): Promise<Map<string, CommunityRating>> {
  const rows = await database
    .selectFrom("communityRatings")
    .selectAll()
    .where("wineKey", "=", sql<string>`any(${wineKeys})`)
    .execute();
  return new Map(rows.map(({ wineKey, ...rating }) => [wineKey, rating]));
}

/**
 * Rebuilds `community_ratings` with one vote per household. Votes are added in complete groups,
 * oldest first, so comparing the average before and after one new vote discloses nothing about it.
 */
export async function refreshCommunityRatings({
  database,
}: Pick<CoreServices, "database">): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // Serializes concurrent rebuilds. Readers are not blocked.
    await sql`lock table community_ratings in exclusive mode`.execute(transaction);
    await transaction.deleteFrom("communityRatings").execute();
    await sql`
      with counted_ratings as (
        select wine_key, user_id, score, opened_at as poured_at
        from ratings join openings on openings.id = opening_id
        where not undone
        union all
        select wine_key, user_id, score, ended_at
        from ratings
        join tasting_wines on tasting_wines.id = tasting_wine_id
        join tastings on tastings.id = tasting_id
        where status = 'ended'
      ), votes as (
        select
          wine_key,
          avg(score) as score,
          row_number() over (partition by wine_key order by min(poured_at), household_id) as vote_number,
          count(*) over (partition by wine_key) as vote_count
        from counted_ratings join users on users.id = user_id
        where score is not null and users.deleted_at is null and wine_key <> ''
        group by wine_key, household_id
      )
      insert into community_ratings (wine_key, average_score, household_count)
      select wine_key, round(avg(score) * 2) / 2, count(*)
      from votes
      where vote_number <= vote_count - vote_count % ${HOUSEHOLD_GROUP_SIZE}
      group by wine_key
    `.execute(transaction);
  });
}
