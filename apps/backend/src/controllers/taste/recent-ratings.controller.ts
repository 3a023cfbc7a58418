import { groupItems } from "@corkwell/domain/collections";
import type { WineSummary } from "@corkwell/schemas/common";
import { sql } from "kysely";
import type { Database } from "../../database/connection";

type RecentRating = Omit<WineSummary, "labelImageKey"> & { raterId: string; score: number };

/**
 * Returns each user's latest `maxCount` scores with their wines, newest first. A tasting counts
 * only once it has ended: before that, a match score or explanation could disclose a blind wine.
 */
export async function getRecentRatings(
  database: Database,
  userIds: string[],
  maxCount: number,
): Promise<Map<string, RecentRating[]>> {
  const wineColumns = sql`wine.name, producer, vintage, region, country, colour, grapes`;
  const { rows } = await sql<RecentRating>`
    select rater_id, score, ${wineColumns}
    from unnest(${userIds}::uuid[]) rater_id
    cross join lateral (
      select ratings.id, score, updated_at, rated_wine.*
      from ratings
      cross join lateral (
        select ${wineColumns} from openings wine where wine.id = opening_id and not undone
        union all
        select ${wineColumns} from tasting_wines wine join tastings on tastings.id = tasting_id
        where wine.id = tasting_wine_id and status = 'ended'
      ) rated_wine
      where user_id = rater_id and score is not null
      order by updated_at desc, ratings.id
      limit ${maxCount}
    ) wine
    order by updated_at desc, id
  `.execute(database);
  return groupItems(rows, ({ raterId }) => raterId);
}
