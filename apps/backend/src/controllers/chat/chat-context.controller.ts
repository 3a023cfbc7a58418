import { convertCurrency } from "@corkwell/domain/money";
import { createCellarWine } from "@corkwell/sommelier/chat/cellar-wine";
import type { CellarWine, ChatContext, WineRating } from "@corkwell/sommelier/chat/types";
import { scoreTasteMatch } from "@corkwell/sommelier/taste/score-taste-match";
import { LRUCache } from "lru-cache";
import { setImmediate } from "node:timers/promises";
import type { Database } from "../../database/connection";
import type { CoreServices } from "../../services/core-services";
import { serializeBottle } from "../cellar/bottles.controller";
import { getCommunityRatings } from "../taste/community-ratings.controller";
import { listPlaces } from "../cellar/places.controller";
import type { Actor } from "../accounts/sessions.controller";
import { getTasteProfile } from "../taste/taste.controller";

const MAX_CACHED_WINE_COUNT = 100_000;
const MAX_RATING_COUNT = 1000;
/** Identifying a large cellar yields to other requests after each batch of this many rows. */
const IDENTIFICATION_BATCH_SIZE = 200;

interface CellarSnapshot {
  version: number;
  wines: readonly CellarWine[];
}

/** Identified cellars by household id. An entry is checked against the household's version. */
export type CellarCache = LRUCache<string, CellarSnapshot>;

export function createCellarCache(): CellarCache {
  return new LRUCache({
    maxSize: MAX_CACHED_WINE_COUNT,
    sizeCalculation: ({ wines }) => wines.length + 1,
  });
}

/** Returns the bottles in stock. Only rows changed since the cached version are read. */
async function loadCellar(
  database: Database,
  cellarCache: CellarCache,
  householdId: string,
  version: number,
): Promise<readonly CellarWine[]> {
  const cachedSnapshot = cellarCache.get(householdId);
  if (cachedSnapshot?.version === version) return cachedSnapshot.wines;
  const snapshot =
    cachedSnapshot && cachedSnapshot.version < version
      ? cachedSnapshot
      : { version: -1, wines: [] };

  const changedRows = await database
    .selectFrom("bottles")
    .selectAll()
    .where("householdId", "=", householdId)
    .where("version", ">", snapshot.version)
    .orderBy("version")
    .orderBy("id")
    .execute();
  const departedRows = await database
    .selectFrom("departedBottles")
    .select("id")
    .where("householdId", "=", householdId)
    .where("version", ">", snapshot.version)
    .execute();
  const changedIds = new Set([...changedRows, ...departedRows].map(({ id }) => id));
  const wines = snapshot.wines.filter(({ bottle }) => !changedIds.has(bottle.id));
  for (const [index, row] of changedRows.entries()) {
    if (row.quantity > 0) wines.push(createCellarWine(serializeBottle(row)));
    if ((index + 1) % IDENTIFICATION_BATCH_SIZE === 0) await setImmediate();
  }
  cellarCache.set(householdId, { version, wines });
  return wines;
}

async function loadRatings(database: Database, userId: string): Promise<Map<string, WineRating>> {
  const rows = await database
    .selectFrom("ratings")
    .innerJoin("openings", "openings.id", "ratings.openingId")
    .select(["wineKey", "score", "openedAt as ratedAt"])
    .where("ratings.userId", "=", userId)
    .where("undone", "=", false)
    .where("score", "is not", null)
    .$narrowType<{ score: number }>()
    .orderBy("openedAt", "desc")
    .limit(MAX_RATING_COUNT)
    .execute();
  // Oldest first, so that the latest rating of a wine replaces the earlier ones.
  return new Map(rows.reverse().map(({ wineKey, ...rating }) => [wineKey, rating]));
}

export async function loadChatContext(
  { database, clock }: CoreServices,
  cellarCache: CellarCache,
  { userId, householdId, currency }: Actor,
): Promise<ChatContext> {
  const { version, country } = await database
    .selectFrom(["users", "households"])
    .select(["households.version", "users.country"])
    .where("users.id", "=", userId)
    .where("households.id", "=", householdId)
    .executeTakeFirstOrThrow();
  const [cellar, places, ratingsByWineKey, profile] = await Promise.all([
    loadCellar(database, cellarCache, householdId, version),
    listPlaces(database, householdId),
    loadRatings(database, userId),
    getTasteProfile(database, userId),
  ]);
  const wineKeys = new Set(cellar.map(({ wineKey }) => wineKey));
  const communityRatings = await getCommunityRatings(database, [...wineKeys]);
  return {
    cellar,
    placeNamesById: new Map(places.map(({ id, name }) => [id, name])),
    ratingsByWineKey,
    currency,
    country,
    budgetMaxEur: profile?.budgetMax
      ? convertCurrency(profile.budgetMax, profile.currency, "EUR")
      : null,
    currentYear: clock.getNow().getUTCFullYear(),
    scoreTaste: (identity, wineKey = "") =>
      scoreTasteMatch(profile, identity, communityRatings.get(wineKey)).score,
  };
}
