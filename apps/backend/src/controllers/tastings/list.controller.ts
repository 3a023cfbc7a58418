import { groupItems } from "@corkwell/domain/collections";
import { getAverageScore } from "@corkwell/domain/tastings/scores";
import { isWineConcealed, isWineVisible } from "@corkwell/domain/tastings/visibility";
import type { TastingList, TastingListItem } from "@corkwell/schemas/tastings";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import type { TastingWineRow } from "../../database/schema/tastings";
import { pickWineSummary } from "../cellar/bottles.controller";
import { createPage, decodeOffset } from "../discover/offset-pages";
import { excludeBlocked } from "../discover/visibility";
import type { MemberTastingRow } from "./views.controller";

const PAGE_SIZE = 30;
const PREVIEW_WINE_COUNT = 3;

interface ListRow extends MemberTastingRow {
  currentPlaceName: string | null;
  hostName: string | null;
  invited: boolean;
  memberCount: number | null;
}

/** Sorts live tastings first, then upcoming ones soonest first, then past ones latest first. */
function listPageRows(database: Database, userId: string, offset: number): Promise<ListRow[]> {
  const invitations = database
    .selectFrom("tastingInvitations")
    .select(["tastingId", sql<number | null>`null`.as("firstWineOrder")])
    .select(sql<boolean>`true`.as("invited"))
    .where("userId", "=", userId);
  const entries = database
    .selectFrom("tastingMembers")
    .select(["tastingId", "firstWineOrder", sql<boolean>`false`.as("invited")])
    .where("userId", "=", userId)
    .unionAll(invitations);

  return database
    .selectFrom(entries.as("entries"))
    .innerJoin("tastings", "tastings.id", "entries.tastingId")
    .leftJoin("places", "places.id", "tastings.placeId")
    .leftJoin("users as hosts", (join) =>
      join.onRef("hosts.id", "=", "tastings.hostId").on("hosts.deletedAt", "is", null),
    )
    .selectAll("tastings")
    .select(["entries.firstWineOrder", "entries.invited"])
    .select(["places.name as currentPlaceName", "hosts.displayName as hostName"])
    .select(({ selectFrom, fn }) =>
      selectFrom("tastingMembers")
        .select(fn.countAll<number>().as("count"))
        .whereRef("tastingMembers.tastingId", "=", "tastings.id")
        .as("memberCount"),
    )
    .where(sql<boolean>`(not invited or ${excludeBlocked(userId, "tastings.hostId")})`)
    .orderBy(sql`array_position(array['live', 'draft', 'ended'], tastings.status)`)
    .orderBy("tastings.endedAt", "desc")
    .orderBy("tastings.startsAt")
    .orderBy("tastings.id")
    .offset(offset)
    .limit(PAGE_SIZE + 1)
    .$narrowType<{ code: string }>()
    .execute();
}

/** Returns the first wines and the wine of the night of each tasting. */
async function listFeaturedWines(database: Database, rows: ListRow[]): Promise<TastingWineRow[]> {
  if (rows.length === 0) return [];
  const tastingIds = rows.map(({ id }) => id);
  return database
    .selectFrom("tastingWines as wines")
    .innerJoin("tastings", "tastings.id", "wines.tastingId")
    .selectAll("wines")
    .where("tastings.id", "in", tastingIds)
    .where(sql<boolean>`(flight_order < ${PREVIEW_WINE_COUNT} or wines.id = wine_of_night_id)`)
    .orderBy("wines.flightOrder")
    .execute();
}

function serializeListItem(row: ListRow, wines: TastingWineRow[]): TastingListItem {
  const previewWines = wines.filter(
    (wine) =>
      !row.invited &&
      !isWineConcealed(row, wine) &&
      isWineVisible({ ...row, wineOrder: wine.flightOrder }),
  );
  const winner = wines.find(({ id }) => id === row.wineOfNightId);
  const groupAverage = getAverageScore(winner?.finalScores ?? []);
  return {
    id: row.id,
    hostId: row.hostId,
    hostName: row.hostName,
    name: row.name,
    placeName: row.currentPlaceName ?? row.placeName,
    code: row.code,
    status: row.status,
    startsAt: row.startsAt.toISOString(),
    blind: row.blind,
    invited: row.invited,
    memberCount: row.tasterCount ?? row.memberCount ?? 0,
    wineCount: row.wineCount,
    currentWineOrder: row.currentWineOrder,
    previewWines: previewWines.slice(0, PREVIEW_WINE_COUNT).map(pickWineSummary),
    wineOfNight:
      winner && groupAverage !== null ? { ...pickWineSummary(winner), groupAverage } : null,
  };
}

export async function listTastings(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<TastingList> {
  const offset = decodeOffset(cursor);
  const rows = await listPageRows(database, userId, offset);
  const page = createPage(rows, offset, PAGE_SIZE);
  const winesByTastingId = groupItems(
    await listFeaturedWines(database, page.items),
    (wine) => wine.tastingId,
  );
  return {
    tastings: page.items.map((row) => serializeListItem(row, winesByTastingId.get(row.id) ?? [])),
    cursor: page.cursor,
  };
}
