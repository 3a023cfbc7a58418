import type { Shop, ShopProfile } from "@corkwell/schemas/shops";
import {
  matchFeaturedWine,
  resolveFeaturedWines,
  type MatchedWine,
} from "@corkwell/sommelier/discover/featured-wines";
import { indexByMatchKey } from "@corkwell/sommelier/discover/match-keys";
import type { Palate } from "@corkwell/sommelier/taste/types";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Database } from "../../database/connection";
import { OPEN_STREET_MAP_ID_PREFIX } from "../../database/schema/discover";
import type { Tables } from "../../database/schema/tables";
import { createNotFoundError } from "../../http/api-error";
import { getCommunityRatings } from "../taste/community-ratings.controller";
import { getTasteProfile } from "../taste/taste.controller";
import { listWishlistItems } from "../taste/wishlist.controller";

export function selectShops(
  database: Database,
  userId: string,
): SelectQueryBuilder<Tables, "shops", Shop> {
  const isFollowing = sql<boolean>`shops.id in (select target_id from shop_follows where follower_id = ${userId})`;
  return database
    .selectFrom("shops")
    .select(["id", "name", "lat", "lng", "address", "hoursText", "featured"])
    .select(isFollowing.as("isFollowing"));
}

export function listFollowedShops(database: Database, userId: string): Promise<Shop[]> {
  return selectShops(database, userId)
    .innerJoin("shopFollows", "targetId", "shops.id")
    .where("followerId", "=", userId)
    .orderBy("name")
    .execute();
}

/** Scores the featured wines of each shop against `palate`. */
export async function matchShopWines<MatchedShop extends Shop>(
  database: Database,
  shops: readonly MatchedShop[],
  palate: Palate | null,
): Promise<{ shop: MatchedShop; wines: MatchedWine[] }[]> {
  const listings = shops.map((shop) => ({ shop, wines: resolveFeaturedWines(shop.featured) }));
  const wineKeys = new Set(listings.flatMap(({ wines }) => wines.map(({ wineKey }) => wineKey)));
  const ratings = await getCommunityRatings(database, [...wineKeys]);
  return listings.map(({ shop, wines }) => ({
    shop,
    wines: wines.map((wine) => matchFeaturedWine(wine, palate, ratings.get(wine.wineKey))),
  }));
}

export async function getShopProfile(
  database: Database,
  userId: string,
  shopId: string,
): Promise<ShopProfile> {
  const [{ externalId, ...shop }, palate, wishlistItems] = await Promise.all([
    selectShops(database, userId)
      .select("externalId")
      .where("id", "=", shopId)
      .executeTakeFirstOrThrow(() => createNotFoundError("Shop", shopId)),
    getTasteProfile(database, userId),
    listWishlistItems(database, userId),
  ]);
  const wishlistWines = indexByMatchKey(wishlistItems.map(({ wine }) => wine));
  const featuredWines = (await matchShopWines(database, [shop], palate))
    .flatMap(({ wines }) => wines)
    .map(({ title, wine, matchKeys, matchScore }) => {
      // The wishlist's spelling of a saved wine lets the client show it as saved.
      const savedWine = matchKeys.map((key) => wishlistWines.get(key)).find(Boolean);
      return { title, wine: { ...(savedWine ?? wine), vintage: wine.vintage }, matchScore };
    })
    .sort((left, right) => (right.matchScore ?? 0) - (left.matchScore ?? 0));
  const isFromOpenStreetMap = externalId?.startsWith(OPEN_STREET_MAP_ID_PREFIX) ?? false;
  return { ...shop, featuredWines, isFromOpenStreetMap };
}
