import type { CoreServices } from "../../services/core-services";
import { getAccount } from "../accounts/account.controller";
import { listBottleRows } from "../cellar/bottle-batches.controller";
import { serializeBottle } from "../cellar/bottles.controller";
import { getUserCity } from "../discover/cities.controller";
import { listPlaces } from "../cellar/places.controller";
import type { Actor } from "../accounts/sessions.controller";

/** Collects the user's own records and their household's cellar. Other people's notes are omitted. */
export async function exportPersonalData(
  services: CoreServices,
  actor: Actor,
): Promise<Record<string, unknown>> {
  const { database } = services;
  const { userId, householdId } = actor;
  const queries = {
    photos: database
      .selectFrom("media")
      .select(["key", "createdAt"])
      .where("householdId", "=", householdId),
    openings: database
      .selectFrom("openings")
      .innerJoin("openingParticipants", "openingId", "openings.id")
      .select(["id", "bottleId", "name", "producer", "vintage", "placeName", "openedAt", "undone"])
      .where("userId", "=", userId),
    ratings: database.selectFrom("ratings").selectAll().where("userId", "=", userId),
    tastings: database
      .selectFrom("tastings")
      .innerJoin("tastingMembers", "tastingId", "tastings.id")
      .select(["id", "name", "placeName", "status", "startsAt", "joinedAt"])
      .where("userId", "=", userId),
    tastingWines: database
      .selectFrom("tastingWines")
      .innerJoin("tastings", "tastings.id", "tastingId")
      .innerJoin("ratings", "tastingWineId", "tastingWines.id")
      .select(["tastingWines.id", "tastingId", "tastingWines.name", "producer", "vintage"])
      .where("userId", "=", userId)
      // A tasting in progress may be blind.
      .where("status", "=", "ended"),
    tasteProfiles: database.selectFrom("tasteProfiles").selectAll().where("userId", "=", userId),
    conversations: database
      .selectFrom("conversations")
      .select(["id", "title", "createdAt"])
      .where("userId", "=", userId),
    messages: database
      .selectFrom("messages")
      .innerJoin("conversations", "conversations.id", "conversationId")
      .selectAll("messages")
      .where("userId", "=", userId)
      .orderBy("conversationId")
      .orderBy("messageIndex"),
    dailyPicks: database
      .selectFrom("dailyPicks")
      .select(["date", "content"])
      .where("userId", "=", userId),
    wishlist: database
      .selectFrom("wishlistItems")
      .select(["wine", "source", "sourceName", "savedAt"])
      .where("userId", "=", userId),
    usageByMonth: database
      .selectFrom("usageCounters")
      .select(["month", "aiTurns", "scans"])
      .where("userId", "=", userId),
    subscriptions: database.selectFrom("subscriptions").selectAll().where("payerId", "=", userId),
    followedUsers: database
      .selectFrom("userFollows")
      .select(["targetId", "createdAt"])
      .where("followerId", "=", userId),
    followedShops: database
      .selectFrom("shopFollows")
      .select(["targetId", "createdAt"])
      .where("followerId", "=", userId),
    blockedUsers: database
      .selectFrom("userBlocks")
      .select(["targetId", "createdAt"])
      .where("blockerId", "=", userId),
    dismissedWines: database
      .selectFrom("dismissedWines")
      .select("targetId")
      .where("userId", "=", userId),
    dismissedShops: database
      .selectFrom("dismissedShops")
      .select("targetId")
      .where("userId", "=", userId),
    dismissedUsers: database
      .selectFrom("dismissedUsers")
      .select("targetId")
      .where("userId", "=", userId),
    reports: database.selectFrom("reports").selectAll().where("reporterId", "=", userId),
  };
  const data: Record<string, unknown> = {
    ...(await getAccount(services, actor)),
    city: await getUserCity(database, userId),
    places: await listPlaces(database, householdId),
    bottles: (await listBottleRows(database, householdId)).map(serializeBottle),
  };
  for (const [name, query] of Object.entries(queries)) data[name] = await query.execute();
  return data;
}
