import { groupItems } from "@corkwell/domain/collections";
import { formatScore, getAverageScore, getScores } from "@corkwell/domain/tastings/scores";
import type { WineDescription } from "@corkwell/domain/wine";
import type { NearbyShop } from "@corkwell/schemas/shops";
import type { WineSuggestion } from "@corkwell/schemas/suggestions";
import { takeDistinct } from "../pairing/take-distinct";
import { QUIZ_STYLE_DETAILS } from "../taste/quiz-styles";
import type { Palate } from "../taste/types";
import type { MatchedWine } from "./featured-wines";
import { listMatchKeys } from "./match-keys";
import {
  getDistancePenalty,
  MIN_SUITABLE_SCORE,
  NEUTRAL_SCORE,
  sortByPoints,
  type ShopCandidate,
} from "./ranking";

export interface FriendRating {
  friendId: string;
  friendName: string;
  wine: WineDescription;
  score: number;
  ageInDays: number;
}

export interface WineSignals {
  palate: Palate | null;
  wishlist: readonly WineDescription[];
  dailyPick: WineDescription;
  /** Ratings by discoverable friends, newest first. */
  friendRatings: readonly FriendRating[];
  dismissedIds: ReadonlySet<string>;
}

interface Offer {
  shop: NearbyShop;
  featuredWine: MatchedWine;
  isOnWishlist: boolean;
  isDailyPick: boolean;
  /** The latest rating by each friend. */
  ratings: readonly FriendRating[];
}

type Reason = Pick<WineSuggestion, "reason" | "reasonKind">;

const MAX_SUGGESTION_COUNT = 10;
const POINTS = { wishlist: 35, dailyPick: 25, perFriendStar: 12, followedShop: 5 };
const NEUTRAL_FRIEND_SCORE = 3;
const MIN_RECOMMENDING_SCORE = 4;

function formatAge(ageInDays: number): string {
  if (ageInDays < 7) return " recently";
  if (ageInDays < 14) return " a week ago";
  return ageInDays < 56 ? ` ${Math.floor(ageInDays / 7)} weeks ago` : "";
}

function scoreOffer({ shop, featuredWine, isOnWishlist, isDailyPick, ratings }: Offer): number {
  const friendScore = getAverageScore(getScores(ratings)) ?? NEUTRAL_FRIEND_SCORE;
  return (
    (featuredWine.matchScore ?? NEUTRAL_SCORE) +
    (isOnWishlist ? POINTS.wishlist : 0) +
    (isDailyPick ? POINTS.dailyPick : 0) +
    (shop.isFollowing ? POINTS.followedShop : 0) +
    (friendScore - NEUTRAL_FRIEND_SCORE) * POINTS.perFriendStar -
    getDistancePenalty(shop.distanceMeters)
  );
}

function describeTasteMatch({ identity: { style } }: MatchedWine, palate: Palate): string {
  return style && palate.styles.includes(style.quizStyle)
    ? `Because you like ${QUIZ_STYLE_DETAILS[style.quizStyle].pluralName}`
    : "A good match for your taste";
}

/** Returns the strongest reason, or null for a poor match that no other signal supports. */
function findReason(offer: Offer, palate: Palate | null): Reason | null {
  if (offer.isOnWishlist) return { reasonKind: "wishlist", reason: "On your wishlist" };
  if (offer.isDailyPick) return { reasonKind: "daily_pick", reason: "Your Wine of the Day" };

  const rating = offer.ratings.find(({ score }) => score >= MIN_RECOMMENDING_SCORE);
  if (rating) {
    const { friendName, score, ageInDays } = rating;
    const reason = `${friendName} rated it ${formatScore(score)}${formatAge(ageInDays)}`;
    return { reasonKind: "friend_rating", reason };
  }

  const matchScore = offer.featuredWine.matchScore ?? NEUTRAL_SCORE;
  if (matchScore < NEUTRAL_SCORE) return null;
  if (palate && matchScore >= MIN_SUITABLE_SCORE) {
    return { reasonKind: "taste", reason: describeTasteMatch(offer.featuredWine, palate) };
  }
  return offer.shop.isFollowing
    ? { reasonKind: "followed_shop", reason: "Featured at a shop you follow" }
    : { reasonKind: "nearby", reason: "Featured nearby" };
}

/** Returns each wine once, at its best shop. */
export function rankWines(
  candidates: readonly ShopCandidate[],
  { palate, wishlist, dailyPick, friendRatings, dismissedIds }: WineSignals,
): WineSuggestion[] {
  const wishlistKeys = new Set(wishlist.flatMap(listMatchKeys));
  const dailyPickKeys = new Set(listMatchKeys(dailyPick));
  const ratingsByKey = groupItems(
    friendRatings.flatMap((rating) => listMatchKeys(rating.wine).map((key) => ({ key, rating }))),
    ({ key }) => key,
  );

  const offers = candidates.flatMap(({ shop, wines }) =>
    wines.flatMap((featuredWine) => {
      const { id, matchKeys } = featuredWine;
      const ratings = matchKeys
        .flatMap((key) => ratingsByKey.get(key) ?? [])
        .map(({ rating }) => rating)
        .sort((left, right) => left.ageInDays - right.ageInDays);
      const offer: Offer = {
        shop,
        featuredWine,
        isOnWishlist: matchKeys.some((key) => wishlistKeys.has(key)),
        isDailyPick: matchKeys.some((key) => dailyPickKeys.has(key)),
        ratings: takeDistinct(ratings, ({ friendId }) => friendId),
      };
      const reason = dismissedIds.has(id) ? null : findReason(offer, palate);
      return reason ? [{ shop, featuredWine, reason, points: scoreOffer(offer) }] : [];
    }),
  );

  return takeDistinct(
    sortByPoints(offers),
    ({ featuredWine }) => featuredWine.id,
    MAX_SUGGESTION_COUNT,
  ).map(({ shop, featuredWine: { id, title, wine, matchScore }, reason }) => ({
    id,
    title,
    wine,
    matchScore,
    shop: { id: shop.id, name: shop.name, distanceMeters: shop.distanceMeters },
    ...reason,
  }));
}
