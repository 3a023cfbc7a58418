import { isNearby, type Position } from "@corkwell/domain/geo";
import type { NearbyShop, Shop } from "@corkwell/schemas/shops";
import type { Suggestions } from "@corkwell/schemas/suggestions";
import { rankShops } from "@corkwell/sommelier/discover/rank-shops";
import { rankUsers } from "@corkwell/sommelier/discover/rank-users";
import { rankWines } from "@corkwell/sommelier/discover/rank-wines";
import { takeDistinct } from "@corkwell/sommelier/pairing/take-distinct";
import type { CoreServices } from "../../services/core-services";
import { getCurrentPick } from "../daily-picks/picks.controller";
import type { Actor } from "../accounts/sessions.controller";
import { getTasteProfile } from "../taste/taste.controller";
import { listWishlistItems } from "../taste/wishlist.controller";
import { getDismissedIds } from "./dismissals.controller";
import {
  listFriendRatings,
  listFriendShopFollows,
  listPublishedFriendIds,
} from "./friend-signals.controller";
import { addDistance, CANDIDATE_SHOP_COUNT, listNearestShops } from "./nearby-shops.controller";
import { listFollowedShops, matchShopWines } from "./shops.controller";
import { listUserCandidates } from "./user-candidates.controller";

function takeNearest(shops: readonly Shop[], origin: Position): NearbyShop[] {
  return shops
    .map((shop) => addDistance(shop, origin))
    .sort((left, right) => left.distanceMeters - right.distanceMeters)
    .slice(0, CANDIDATE_SHOP_COUNT);
}

/** `origin` is used for this request only. */
export async function getSuggestions(
  services: CoreServices,
  actor: Actor,
  origin: Position,
): Promise<Suggestions> {
  const { database } = services;
  const { userId } = actor;
  const [nearestShops, followedShops, palate, friendIds, dismissedIds, wishlistItems, dailyPick] =
    await Promise.all([
      listNearestShops(database, userId, origin, CANDIDATE_SHOP_COUNT),
      listFollowedShops(database, userId),
      getTasteProfile(database, userId),
      listPublishedFriendIds(database, userId),
      getDismissedIds(database, userId),
      listWishlistItems(database, userId),
      getCurrentPick(services, userId),
    ]);

  const shops = takeDistinct(
    [...nearestShops, ...takeNearest(followedShops, origin)],
    ({ id }) => id,
  );
  const [shopCandidates, friendRatings, friendFollows, userCandidates] = await Promise.all([
    matchShopWines(database, shops, palate),
    listFriendRatings(services, friendIds),
    listFriendShopFollows(
      database,
      friendIds,
      nearestShops.map(({ id }) => id),
    ),
    listUserCandidates(database, actor, origin, palate, friendIds),
  ]);

  const hasNearbyShops = nearestShops.some(({ distanceMeters }) => isNearby(distanceMeters));
  const wineSources = shopCandidates.filter(
    ({ shop }) => shop.isFollowing || isNearby(shop.distanceMeters),
  );
  const unfollowedShops = shopCandidates
    .filter(({ shop }) => !shop.isFollowing && !dismissedIds.has(shop.id))
    .filter(({ shop }) => !hasNearbyShops || isNearby(shop.distanceMeters))
    .map((candidate) => ({
      ...candidate,
      friendNames: friendFollows
        .filter(({ shopId }) => shopId === candidate.shop.id)
        .map(({ friendName }) => friendName),
    }));

  return {
    wines: rankWines(wineSources, {
      palate,
      wishlist: wishlistItems.map(({ wine }) => wine),
      dailyPick: dailyPick.wine,
      friendRatings,
      dismissedIds,
    }),
    shops: rankShops(unfollowedShops),
    users: rankUsers(userCandidates, palate),
    hasNearbyShops,
    hasTasteProfile: palate !== null,
  };
}
