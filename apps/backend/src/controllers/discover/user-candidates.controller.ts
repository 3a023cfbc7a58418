import { listNearbyCities } from "@corkwell/domain/cities";
import { groupItems } from "@corkwell/domain/collections";
import type { Position } from "@corkwell/domain/geo";
import type { UserCandidate } from "@corkwell/sommelier/discover/rank-users";
import type { Palate } from "@corkwell/sommelier/taste/types";
import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../database/connection";
import type { Actor } from "../accounts/sessions.controller";
import { IS_PUBLISHED, selectUserSummaries } from "./people.controller";

interface CandidateLink {
  userId: string;
  source: "household" | "tasting" | "friend" | "follower" | "city" | "palate";
  /** The names of the shared tastings or of the friends in common. */
  names: string[];
}

type LinkQuery = RawBuilder<CandidateLink>;

// Each source reads a bounded number of rows, so the cost does not grow with the user count.
const MAX_CANDIDATES_PER_SOURCE = 10;
const MAX_TASTING_COUNT = 20;
const MAX_LINKING_FRIEND_COUNT = 20;
const MAX_FRIENDS_PER_FRIEND = 30;
const MAX_CITY_COUNT = 4;
const PALATE_SAMPLE_SIZE = 200;

/** SQL condition on `user_id`. `excluded_users` is defined in `listCandidateLinks`. */
const IS_ELIGIBLE = sql`user_id not in (select id from excluded_users)`;

// Subqueries on a row of `users`. With joins, the planner scans these tables.
const CITY_ID = sql<number | null>`(select city_id from user_cities where user_id = users.id)`;
const PALATE = sql<Palate | null>`(
  select json_build_object(
    'styles', styles, 'sweetness', sweetness, 'body', body, 'learnedVector', learned_vector
  )
  from taste_profiles where user_id = users.id
)`;

function selectHouseholdMembers(householdId: string): LinkQuery {
  return sql`
    select id as user_id, 'household' as source, '{}'::text[] as names
    from users where household_id = ${householdId}`;
}

function selectTastingMembers(viewerId: string): LinkQuery {
  return sql`
    select user_id, 'tasting', array_agg(name order by starts_at desc)
    from (
      select tasting_id, name, starts_at
      from tasting_members join tastings on tastings.id = tasting_id
      where user_id = ${viewerId} and status <> 'draft'
      order by starts_at desc limit ${MAX_TASTING_COUNT}
    ) recent_tastings
    join tasting_members using (tasting_id)
    where ${IS_ELIGIBLE}
    group by user_id order by max(starts_at) desc limit ${MAX_CANDIDATES_PER_SOURCE}`;
}

function selectFriendsOfFriends(friendIds: readonly string[]): LinkQuery {
  return sql`
    select user_id, 'friend', array_agg(friend.display_name order by friend.display_name)
    from users friend, lateral (
      select friend_id as user_id from friendships join published_users on id = friend_id
      where friendships.user_id = friend.id limit ${MAX_FRIENDS_PER_FRIEND}
    ) candidates
    where friend.id = any(${friendIds.slice(0, MAX_LINKING_FRIEND_COUNT)}) and ${IS_ELIGIBLE}
    group by user_id order by count(*) desc, user_id limit ${MAX_CANDIDATES_PER_SOURCE}`;
}

function selectFollowers(viewerId: string): LinkQuery {
  return sql`
    select user_id, 'follower', '{}'::text[]
    from user_follows join published_users published (user_id) on user_id = follower_id
    where target_id = ${viewerId} and ${IS_ELIGIBLE}
    limit ${MAX_CANDIDATES_PER_SOURCE}`;
}

function selectCityResidents(cityIds: readonly number[]): LinkQuery {
  return sql`
    select user_id, 'city', '{}'::text[]
    from unnest(${cityIds}::integer[]) nearby_city_id, lateral (
      select user_id from user_cities join published_users on id = user_id
      where city_id = nearby_city_id and ${IS_ELIGIBLE}
      order by selected_at desc limit ${MAX_CANDIDATES_PER_SOURCE}
    ) residents`;
}

/** User ids are random, so the ids adjacent to the viewer's are a stable random sample. */
function selectSimilarPalates(viewerId: string, { styles }: Palate): LinkQuery {
  const sampleLimit = sql`limit ${PALATE_SAMPLE_SIZE / 2}`;
  return sql`
    select user_id, 'palate', '{}'::text[]
    from (
      (select id from published_users where id > ${viewerId} order by id ${sampleLimit})
      union all
      (select id from published_users where id < ${viewerId} order by id desc ${sampleLimit})
    ) sample (user_id)
    where ${IS_ELIGIBLE}
    order by (
      select avg((style = any(${styles}))::integer)
      from taste_profiles, unnest(styles) style where user_id = sample.user_id
    ) desc nulls last
    limit ${MAX_CANDIDATES_PER_SOURCE}`;
}

async function listCandidateLinks(
  database: Database,
  viewerId: string,
  sources: LinkQuery[],
): Promise<CandidateLink[]> {
  const links = sql.join(
    sources.map((source) => sql`(${source})`),
    sql` union all `,
  );
  const { rows } = await sql<CandidateLink>`
    with excluded_users as (
      select ${viewerId}::uuid as id
      union all select target_id from user_follows where follower_id = ${viewerId}
      union all select target_id from dismissed_users where user_id = ${viewerId}
    )
    select * from (${links}) links where ${IS_ELIGIBLE}
  `.execute(database);
  return rows;
}

/** `friendIds` are the viewer's discoverable friends. */
export async function listUserCandidates(
  database: Database,
  { userId: viewerId, householdId }: Actor,
  origin: Position,
  viewerPalate: Palate | null,
  friendIds: readonly string[],
): Promise<UserCandidate[]> {
  const cities = listNearbyCities(origin);
  const links = await listCandidateLinks(database, viewerId, [
    selectHouseholdMembers(householdId),
    selectTastingMembers(viewerId),
    selectFriendsOfFriends(friendIds),
    selectFollowers(viewerId),
    selectCityResidents(cities.slice(0, MAX_CITY_COUNT).map(({ id }) => id)),
    ...(viewerPalate ? [selectSimilarPalates(viewerId, viewerPalate)] : []),
  ]);
  const linksByUser = groupItems(links, ({ userId }) => userId);
  const userIds = [...linksByUser.keys()];
  if (userIds.length === 0) return [];

  const users = await selectUserSummaries(database, viewerId)
    .select([IS_PUBLISHED.as("isDiscoverable"), CITY_ID.as("cityId"), PALATE.as("palate")])
    .where("id", "=", sql<string>`any(${userIds})`)
    .orderBy("id")
    .execute();
  return users.map(({ cityId, isDiscoverable, palate, ...user }) => {
    const findLink = (source: CandidateLink["source"]): CandidateLink | undefined =>
      linksByUser.get(user.id)?.find((link) => link.source === source);
    return {
      user,
      isDiscoverable,
      isHouseholdMember: findLink("household") !== undefined,
      tastingNames: findLink("tasting")?.names ?? [],
      friendNames: findLink("friend")?.names ?? [],
      cityName: cities.find(({ id }) => id === cityId)?.name ?? null,
      palate,
    };
  });
}
