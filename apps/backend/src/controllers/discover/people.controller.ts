import type { ConnectionQuery, Relation, UserPage, UserSummary } from "@corkwell/schemas/community";
import { sql, type Expression, type SelectQueryBuilder } from "kysely";
import type { Database } from "../../database/connection";
import type { Tables } from "../../database/schema/tables";
import { createNotFoundError } from "../../http/api-error";
import { createPage, decodeOffset } from "./offset-pages";
import { excludeBlocked } from "./visibility";

const MAX_SEARCH_RESULT_COUNT = 50;
const CONNECTION_PAGE_SIZE = 50;

/** SQL condition on a row of `users`. */
export const IS_PUBLISHED = sql<boolean>`exists (select from published_users where id = users.id)`;

/** Selects private users too. Deleted and blocked users are excluded. */
export function selectUserSummaries(
  database: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, "users", UserSummary> {
  const isFollowing = sql<boolean>`exists (select from user_follows where follower_id = ${viewerId} and target_id = users.id)`;
  const isFollower = sql<boolean>`exists (select from user_follows where follower_id = users.id and target_id = ${viewerId})`;
  return database
    .selectFrom("users")
    .select(["id", "displayName", isFollowing.as("isFollowing"), isFollower.as("isFollower")])
    .where("deletedAt", "is", null)
    .where(excludeBlocked(viewerId, "users.id"));
}

/** Each word of `query` must be a prefix of a word in the name. The shortest names come first. */
export function searchUsers(
  database: Database,
  viewerId: string,
  query: string,
): Promise<UserSummary[]> {
  const prefixQuery = sql`(
    select string_agg(quote_literal(token) || ':*', ' & ')::tsquery
    from unnest(tokenize_name(${query})) token
  )`;
  const nameLength = sql`length(display_name)`;
  const matchingIds = database
    .selectFrom("publishedUsers")
    .select("id")
    .where(sql`array_to_tsvector(tokenize_name(display_name))`, "@@", prefixQuery)
    .where("id", "!=", viewerId)
    .orderBy(nameLength)
    .limit(MAX_SEARCH_RESULT_COUNT);
  return selectUserSummaries(database, viewerId)
    .where("id", "in", matchingIds)
    .orderBy(nameLength)
    .orderBy("displayName")
    .execute();
}

export function selectConnectionIds(
  database: Database,
  userId: string,
  relation: Relation,
): Expression<{ id: string }> {
  const follows = database.selectFrom("userFollows");
  switch (relation) {
    case "friends":
      return database
        .selectFrom("friendships")
        .select("friendId as id")
        .where("userId", "=", userId);
    case "following":
      return follows.select("targetId as id").where("followerId", "=", userId);
    case "followers":
      return follows.select("followerId as id").where("targetId", "=", userId);
  }
}

/** The viewer's own lists are complete. Another user's lists contain published users only. */
export async function listConnections(
  database: Database,
  viewerId: string,
  userId: string,
  query: ConnectionQuery,
): Promise<UserPage> {
  const offset = decodeOffset(query.cursor);
  let visibleUsers = selectUserSummaries(database, viewerId);
  if (userId !== viewerId) {
    visibleUsers = visibleUsers.where(IS_PUBLISHED);
    await visibleUsers
      .where("id", "=", userId)
      .executeTakeFirstOrThrow(() => createNotFoundError("User", userId));
  }
  const users = await visibleUsers
    .where(sql<boolean>`id in ${selectConnectionIds(database, userId, query.relation)}`)
    .orderBy(sql`lower(display_name)`)
    .orderBy("id")
    .offset(offset)
    .limit(CONNECTION_PAGE_SIZE + 1)
    .execute();
  const { items, cursor } = createPage(users, offset, CONNECTION_PAGE_SIZE);
  return { users: items, cursor };
}
