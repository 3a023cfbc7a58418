import { isNearby } from "@corkwell/domain/geo";
import type { ShopSuggestion } from "@corkwell/schemas/suggestions";
import {
  formatNames,
  getDistancePenalty,
  MIN_SUITABLE_SCORE,
  NEUTRAL_SCORE,
  sortByPoints,
  type ShopCandidate,
} from "./ranking";

export interface ShopSignals extends ShopCandidate {
  /** The user's discoverable friends who follow the shop. */
  friendNames: readonly string[];
}

const MAX_SUGGESTION_COUNT = 8;
const MAX_DISTANT_SUGGESTION_COUNT = 3;
/** Only the best wines count, so a long list of other styles neither helps nor harms a shop. */
const SCORED_WINE_COUNT = 3;
const TASTE_WEIGHT = 0.6;
const POINTS_PER_FRIEND = 6;
const MAX_SCORED_FRIEND_COUNT = 3;

function scoreShop({ shop, wines, friendNames }: ShopSignals): number {
  const tastePoints = wines
    .map(({ matchScore }) => (matchScore ?? NEUTRAL_SCORE) - NEUTRAL_SCORE)
    .sort((left, right) => right - left)
    .slice(0, SCORED_WINE_COUNT)
    .reduce((sum, points) => sum + points / SCORED_WINE_COUNT, 0);
  return (
    TASTE_WEIGHT * tastePoints +
    POINTS_PER_FRIEND * Math.min(friendNames.length, MAX_SCORED_FRIEND_COUNT) -
    getDistancePenalty(shop.distanceMeters)
  );
}

function describeShop({ shop, wines, friendNames }: ShopSignals): string {
  const suitableCount = wines.filter((wine) => (wine.matchScore ?? 0) >= MIN_SUITABLE_SCORE).length;
  if (friendNames.length > 0) return `Followed by ${formatNames(friendNames)}`;
  if (suitableCount > 1) return `${suitableCount} wines suit you`;
  if (suitableCount === 1) return "1 wine suits you";
  return isNearby(shop.distanceMeters) ? "In your area" : "Among the nearest";
}

/** `candidates` are nearest first. Distant shops keep that order, because distance dominates. */
export function rankShops(candidates: readonly ShopSignals[]): ShopSuggestion[] {
  const scoredShops = candidates.map((candidate) => ({ candidate, points: scoreShop(candidate) }));
  const rankedShops = candidates.some(({ shop }) => isNearby(shop.distanceMeters))
    ? sortByPoints(scoredShops).slice(0, MAX_SUGGESTION_COUNT)
    : scoredShops.slice(0, MAX_DISTANT_SUGGESTION_COUNT);
  return rankedShops.map(({ candidate }) => ({
    ...candidate.shop,
    reason: describeShop(candidate),
  }));
}
