import { pickDateSchema, type DailyPick, type DailyPickPage } from "@corkwell/schemas/daily-picks";
import { findSimilarBottle } from "@corkwell/sommelier/daily-pick/find-similar-bottle";
import type { Database } from "../../database/connection";
import type { DailyPickRow } from "../../database/schema/daily-picks";
import { createNotFoundError } from "../../http/api-error";
import { decodeCursor, encodeCursor } from "../../http/cursor";
import type { CoreServices } from "../../services/core-services";
import type { RateLimit } from "../../services/rate-limiter";
import type { Actor } from "../accounts/sessions.controller";
import { generatePicks } from "./generation.controller";
import { getPickDate, getReleaseTime, shiftDate } from "./pick-dates";

const PAGE_SIZE = 30;
const MAX_COMPARED_BOTTLE_COUNT = 1000;
/** Applies to generating a pick and to comparing bottles. Reading a stored pick is not limited. */
const COMPUTATION_RATE_LIMIT: RateLimit = { name: "daily-pick", maxCount: 60, periodSeconds: 60 };

function serializePick(
  { userId, date, content }: Omit<DailyPickRow, "catalogId">,
  timeZone: string,
): DailyPick {
  const expiresAt = getReleaseTime(shiftDate(date, 1), timeZone).toISOString();
  return { userId, date, ...content, expiresAt };
}

function getPickRow(database: Database, userId: string, date: string): Promise<DailyPickRow> {
  return database
    .selectFrom("dailyPicks")
    .selectAll()
    .where("userId", "=", userId)
    .where("date", "=", date)
    .executeTakeFirstOrThrow(() => createNotFoundError("Daily pick", date));
}

interface LatestPick {
  timeZone: string;
  latestDate: string | null;
  content: DailyPickRow["content"] | null;
}

/** Every app launch runs this query, so it is a prepared statement. */
async function getLatestPick(pool: CoreServices["pool"], userId: string): Promise<LatestPick> {
  const { rows } = await pool.query<LatestPick>({
    name: "get-latest-pick",
    text: `
      select time_zone as "timeZone", date as "latestDate", content
      from users left join (
        select date, content from daily_picks where user_id = $1 order by date desc limit 1
      ) latest_pick on true
      where id = $1`,
    values: [userId],
  });
  if (!rows[0]) throw createNotFoundError("User", userId);
  return rows[0];
}

/** Generates the pick if the job has not. */
export async function getCurrentPick(
  { database, pool, clock, rateLimiter }: CoreServices,
  userId: string,
): Promise<DailyPick> {
  const { timeZone, latestDate, content } = await getLatestPick(pool, userId);
  const date = getPickDate(clock.getNow(), timeZone);
  if (content && latestDate === date) return serializePick({ userId, date, content }, timeZone);

  await rateLimiter.countRequest(COMPUTATION_RATE_LIMIT, userId);
  await generatePicks(database, [userId], date);
  return serializePick(await getPickRow(database, userId, date), timeZone);
}

/** Returns the newest pick first. */
export async function listPicks(
  { database, clock }: CoreServices,
  userId: string,
  cursor: string | undefined,
): Promise<DailyPickPage> {
  const { timeZone } = await database
    .selectFrom("users")
    .select("timeZone")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  const maxDate = cursor
    ? decodeCursor(cursor, pickDateSchema)
    : getPickDate(clock.getNow(), timeZone);
  const rows = await database
    .selectFrom("dailyPicks")
    .selectAll()
    .where("userId", "=", userId)
    .where("date", "<=", maxDate)
    .orderBy("date", "desc")
    .limit(PAGE_SIZE + 1)
    .execute();
  const nextRow = rows[PAGE_SIZE];
  return {
    picks: rows.slice(0, PAGE_SIZE).map((row) => serializePick(row, timeZone)),
    cursor: nextRow ? encodeCursor(nextRow.date) : null,
  };
}

/** Computed on request, because the stock changes after the pick is generated. */
export async function findSimilarBottleId(
  { database, clock, rateLimiter }: CoreServices,
  actor: Actor,
  date: string,
): Promise<string | null> {
  await rateLimiter.countRequest(COMPUTATION_RATE_LIMIT, actor.userId);
  const { catalogId, content } = await getPickRow(database, actor.userId, date);
  const bottles = await database
    .selectFrom("bottles")
    .select(["id", "name", "producer", "vintage", "region", "country", "colour", "grapes"])
    .select(["windowFrom", "windowTo"])
    .where("householdId", "=", actor.householdId)
    .where("colour", "=", content.wine.colour)
    .where("quantity", ">", 0)
    .where("deletedAt", "is", null)
    .orderBy("version", "desc")
    .orderBy("id", "desc")
    .limit(MAX_COMPARED_BOTTLE_COUNT)
    .execute();
  return findSimilarBottle(catalogId, bottles, clock.getNow().getUTCFullYear())?.id ?? null;
}
