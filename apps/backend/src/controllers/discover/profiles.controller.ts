import type {
  ProfileDetails,
  PublishedCellar,
  Relation,
  UserProfile,
} from "@corkwell/schemas/community";
import { QUIZ_STYLE_DETAILS } from "@corkwell/sommelier/taste/quiz-styles";
import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../database/connection";
import { createNotFoundError } from "../../http/api-error";
import { getTasteProfile } from "../taste/taste.controller";
import { getUserCity } from "./cities.controller";
import { createPage, decodeOffset } from "./offset-pages";
import { IS_PUBLISHED, selectConnectionIds, selectUserSummaries } from "./people.controller";
import { excludeBlocked, isCellarPublished, isConnectedTo } from "./visibility";

const CELLAR_PAGE_SIZE = 120;

async function getProfileDetails(
  database: Database,
  viewerId: string,
  userId: string,
): Promise<ProfileDetails> {
  const countConnections = (relation: Relation): RawBuilder<number> => sql`(
    select count(*) from published_users
    where id in ${selectConnectionIds(database, userId, relation)}
      and ${excludeBlocked(viewerId, "publishedUsers.id")}
  )`;
  const openingCount = sql<number>`(select count(*) from published_openings where opened_by = ${userId})`;
  const [statistics, city, tasteProfile] = await Promise.all([
    database
      .selectFrom("users")
      .select(({ ref }) => [
        countConnections("followers").as("followerCount"),
        countConnections("following").as("followingCount"),
        openingCount.as("openingCount"),
        isCellarPublished(viewerId, ref("users.householdId")).as("isCellarPublished"),
      ])
      .where("id", "=", userId)
      .executeTakeFirstOrThrow(),
    getUserCity(database, userId),
    getTasteProfile(database, userId),
  ]);
  const styleLabels = tasteProfile?.styles.map((style) => QUIZ_STYLE_DETAILS[style].label) ?? [];
  return { ...statistics, cityName: city?.name ?? null, styleLabels };
}

/** A private user is a 404 to a stranger, and only a name to a connected user. */
export async function getUserProfile(
  database: Database,
  viewerId: string,
  userId: string,
): Promise<UserProfile> {
  const { isPublished, ...user } = await selectUserSummaries(database, viewerId)
    .select(IS_PUBLISHED.as("isPublished"))
    .where("id", "=", userId)
    .where(({ or }) => or([IS_PUBLISHED, isConnectedTo(viewerId)]))
    .executeTakeFirstOrThrow(() => createNotFoundError("User", userId));
  const details = isPublished ? await getProfileDetails(database, viewerId, userId) : null;
  return { ...user, details };
}

/** A wine that is stored in several places or sizes appears once. */
export async function getPublishedCellar(
  database: Database,
  viewerId: string,
  userId: string,
  pageCursor: string | undefined,
): Promise<PublishedCellar> {
  const offset = decodeOffset(pageCursor);
  const { householdId } = await database
    .selectFrom("users")
    .select("householdId")
    .where("id", "=", userId)
    .where(IS_PUBLISHED)
    .where(({ ref }) => isCellarPublished(viewerId, ref("users.householdId")))
    .executeTakeFirstOrThrow(() => createNotFoundError("Cellar of user", userId));
  const bottles = await database
    .selectFrom("bottles")
    .distinctOn(["producer", "name", "vintage"])
    .select(["id", "name", "producer", "vintage", "region", "country", "colour", "grapes"])
    .select("labelImageKey")
    .where("householdId", "=", householdId)
    .where("quantity", ">", 0)
    .orderBy(sql`producer, name, vintage, label_image_key, id`)
    .offset(offset)
    .limit(CELLAR_PAGE_SIZE + 1)
    .execute();
  const { items, cursor } = createPage(bottles, offset, CELLAR_PAGE_SIZE);
  return { bottles: items, cursor };
}
