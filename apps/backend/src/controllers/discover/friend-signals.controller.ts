import type { FriendRating } from "@corkwell/sommelier/discover/rank-wines";
import { differenceInDays } from "date-fns/differenceInDays";
import type { Database } from "../../database/connection";
import type { CoreServices } from "../../services/core-services";
import { OPENER_SCORE } from "./feed.controller";

const MAX_FRIEND_COUNT = 100;
const MAX_OPENINGS_PER_FRIEND = 20;
const MAX_RATING_COUNT = 200;

/** Returns the newest discoverable friends. Only their activity may influence a suggestion. */
export async function listPublishedFriendIds(
  database: Database,
  userId: string,
): Promise<string[]> {
  const friends = await database
    .selectFrom("friendships")
    .innerJoin("publishedUsers", "id", "friendId")
    .select("id")
    .where("userId", "=", userId)
    .orderBy("createdAt", "desc")
    .limit(MAX_FRIEND_COUNT)
    .execute();
  return friends.map(({ id }) => id);
}

/** Returns the scores that the feed also shows: each friend's own openings, newest first. */
export async function listFriendRatings(
  { database, clock }: CoreServices,
  friendIds: readonly string[],
): Promise<FriendRating[]> {
  if (friendIds.length === 0) return [];
  const rows = await database
    .selectFrom("users")
    .innerJoinLateral(
      ({ selectFrom }) =>
        selectFrom("publishedOpenings as opening")
          .select(["name", "producer", "region", "grapes", "openedAt"])
          .select(OPENER_SCORE.$notNull().as("score"))
          .whereRef("openedBy", "=", "users.id")
          .orderBy("openedAt", "desc")
          .limit(MAX_OPENINGS_PER_FRIEND)
          .as("recent"),
      (join) => join.on("score", "is not", null),
    )
    .selectAll("recent")
    .select(["users.id as friendId", "displayName as friendName"])
    .where("users.id", "in", friendIds)
    .orderBy("openedAt", "desc")
    .limit(MAX_RATING_COUNT)
    .execute();
  const now = clock.getNow();
  return rows.map(({ friendId, friendName, score, openedAt, ...wine }) => {
    return { friendId, friendName, score, wine, ageInDays: differenceInDays(now, openedAt) };
  });
}

export async function listFriendShopFollows(
  database: Database,
  friendIds: readonly string[],
  shopIds: readonly string[],
): Promise<{ shopId: string; friendName: string }[]> {
  if (friendIds.length === 0 || shopIds.length === 0) return [];
  return database
    .selectFrom("shopFollows")
    .innerJoin("users", "users.id", "followerId")
    .select(["targetId as shopId", "displayName as friendName"])
    .where("followerId", "in", friendIds)
    .where("targetId", "in", shopIds)
    .orderBy("displayName")
    .execute();
}
