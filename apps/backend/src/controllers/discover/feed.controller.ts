import { idSchema, timestampSchema } from "@corkwell/schemas/common";
import type { FeedOpening, FeedPage, FeedQuery } from "@corkwell/schemas/community";
import { sql, type RawBuilder } from "kysely";
import { z } from "zod";
import type { Database } from "../../database/connection";
import { decodeCursor, encodeCursor } from "../../http/cursor";
import { excludeBlocked } from "./visibility";

const PAGE_SIZE = 20;
const cursorSchema = z.tuple([timestampSchema, idSchema]);

/** SQL expression on a row aliased `opening`. The other participants' scores are private. */
export const OPENER_SCORE = sql<
  number | null
>`(select score from ratings where opening_id = opening.id and user_id = opened_by)`;

function excludeEarlierPages(cursor: string | undefined): RawBuilder<boolean> {
  if (!cursor) return sql`true`;
  const [openedAt, id] = decodeCursor(cursor, cursorSchema);
  return sql`(opened_at, id) < (${new Date(openedAt)}, ${id})`;
}

/** Selects one id more than a page holds. */
function selectOpeningIds(
  viewerId: string,
  { scope, userId, cursor }: FeedQuery,
): RawBuilder<string> {
  const pageClause = sql`order by opened_at desc, id desc limit ${PAGE_SIZE + 1}`;
  const selectNewest = (openerCondition: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
    select id, opened_at from published_openings
    where ${openerCondition}
      and ${excludeEarlierPages(cursor)}
      and id not in (
        select opening_id from reports where reporter_id = ${viewerId} and opening_id is not null
      )
    ${pageClause}
  )`;
  const openers = sql`select id from published_users where ${excludeBlocked(viewerId, "id")}`;

  if (!userId && scope === "everyone") {
    return sql`(select id from ${selectNewest(sql`opened_by in (${openers})`)} openings)`;
  }
  // One page is read for each opener, so the cost does not depend on other users' openings.
  const openerIds =
    userId ?? sql`select target_id from user_follows where follower_id = ${viewerId}`;
  return sql`(
    select id
    from (${openers} and id in (${openerIds})) openers (opener_id),
      lateral ${selectNewest(sql`opened_by = opener_id`)} openings
    ${pageClause}
  )`;
}

/** Returns the newest opening first. An opening that the viewer has reported is omitted. */
export async function getFeedPage(
  database: Database,
  viewerId: string,
  query: FeedQuery,
): Promise<FeedPage> {
  const rows = await database
    .selectFrom("publishedOpenings as opening")
    .selectAll()
    .select([
      sql<string>`(select display_name from users where id = opened_by)`.as("openerName"),
      OPENER_SCORE.as("score"),
    ])
    .where("id", "in", selectOpeningIds(viewerId, query))
    .orderBy("openedAt", "desc")
    .orderBy("id", "desc")
    .execute();
  const openings = rows
    .slice(0, PAGE_SIZE)
    .map(({ id, openedBy, openerName, openedAt, score, ...wine }): FeedOpening => {
      return { id, openedBy, openerName, openedAt: openedAt.toISOString(), score, wine };
    });
  const lastOpening = rows.length > PAGE_SIZE ? openings.at(-1) : undefined;
  return {
    openings,
    cursor: lastOpening ? encodeCursor([lastOpening.openedAt, lastOpening.id]) : null,
  };
}
