import { CATALOG_ENTRIES } from "@corkwell/sommelier/chat/catalog-entries";
import { createPick } from "@corkwell/sommelier/daily-pick/create-pick";
import { NO_REPEAT_DAY_COUNT } from "@corkwell/sommelier/daily-pick/select-wine";
import type { PickRequest } from "@corkwell/sommelier/daily-pick/types";
import { sql } from "kysely";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import type { Database } from "../../database/connection";
import type { DailyPickRow } from "../../database/schema/daily-picks";
import type { CoreServices } from "../../services/core-services";
import { getCommunityRatings } from "../taste/community-ratings.controller";
import { getRecentRatings } from "../taste/recent-ratings.controller";
import { getTasteProfiles } from "../taste/taste.controller";
import { getPickDate, getReleaseTime, shiftDate } from "./pick-dates";

const BATCH_SIZE = 250;
const MAX_RATING_COUNT = 40;
const CATALOG_WINE_KEYS = CATALOG_ENTRIES.map(({ wineKey }) => wineKey);

async function loadPickRequests(
  database: Database,
  userIds: string[],
  date: string,
): Promise<PickRequest[]> {
  // The history has no upper bound, because a flight west can leave a pick with a later date.
  const recentCatalogIds = sql<string[]>`to_json(array(
    select catalog_id from daily_picks
    where user_id = users.id and date >= ${shiftDate(date, -NO_REPEAT_DAY_COUNT)}
    order by date desc
  ))`;
  const [users, profiles, ratings, communityRatings] = await Promise.all([
    database
      .selectFrom("users")
      .select(["id as userId", "country", "currency", recentCatalogIds.as("recentCatalogIds")])
      .where("id", "in", userIds)
      // Concurrent batches insert in the same order, which prevents a deadlock.
      .orderBy("id")
      .execute(),
    getTasteProfiles(database, userIds),
    getRecentRatings(database, userIds, MAX_RATING_COUNT),
    getCommunityRatings(database, CATALOG_WINE_KEYS),
  ]);
  return users.map((user) => ({
    ...user,
    date,
    profile: profiles.get(user.userId) ?? null,
    ratings: ratings.get(user.userId) ?? [],
    communityRatings,
  }));
}

/** Stores a pick of `date` for each user. The primary key keeps the first of concurrent inserts. */
export async function generatePicks(
  database: Database,
  userIds: string[],
  date: string,
): Promise<void> {
  const rows: DailyPickRow[] = [];
  for (const request of await loadPickRequests(database, userIds, date)) {
    rows.push({ userId: request.userId, date, ...createPick(request) });
    await yieldToEventLoop();
  }
  if (rows.length === 0) return;
  await database
    .insertInto("dailyPicks")
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Omits users who signed up after the release time, so that their quiz can precede their first pick. */
async function listDueUserIds(
  database: Database,
  timeZone: string,
  date: string,
): Promise<string[]> {
  const users = await database
    .selectFrom("users")
    .leftJoin("dailyPicks", (join) => join.onRef("userId", "=", "users.id").on("date", "=", date))
    .select("users.id")
    .where("timeZone", "=", timeZone)
    .where("deletedAt", "is", null)
    .where("createdAt", "<", getReleaseTime(date, timeZone))
    .where("dailyPicks.userId", "is", null)
    .execute();
  return users.map(({ id }) => id);
}

/** Generates the current pick of every user who has none. */
export async function generateDuePicks({
  database,
  clock,
}: Pick<CoreServices, "database" | "clock">): Promise<void> {
  const zones = await database.selectFrom("users").select("timeZone").distinct().execute();
  for (const { timeZone } of zones) {
    const date = getPickDate(clock.getNow(), timeZone);
    const userIds = await listDueUserIds(database, timeZone, date);
    for (let startIndex = 0; startIndex < userIds.length; startIndex += BATCH_SIZE) {
      await generatePicks(database, userIds.slice(startIndex, startIndex + BATCH_SIZE), date);
    }
  }
}
