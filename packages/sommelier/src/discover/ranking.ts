import { NEARBY_RADIUS_METERS } from "@corkwell/domain/geo";
import type { NearbyShop } from "@corkwell/schemas/shops";
import type { MatchedWine } from "./featured-wines";

export interface ShopCandidate {
  shop: NearbyShop;
  wines: readonly MatchedWine[];
}

/** The lowest match score at which a wine is said to suit the user. */
export const MIN_SUITABLE_SCORE = 70;
/** Ranks a wine that has no match score. */
export const NEUTRAL_SCORE = 55;

const POINTS_PER_DISTANCE_DOUBLING = 4;
const REFERENCE_DISTANCE_METERS = 500;

/** Returns 0 at the origin, 4 at 500 m, 8 at 1.5 km and at most 27. */
export function getDistancePenalty(distanceMeters: number): number {
  const cappedDistance = Math.min(distanceMeters, 2 * NEARBY_RADIUS_METERS);
  return POINTS_PER_DISTANCE_DOUBLING * Math.log2(1 + cappedDistance / REFERENCE_DISTANCE_METERS);
}

/** Returns the highest points first. Ties keep their input order. */
export function sortByPoints<Item extends { points: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => right.points - left.points);
}

/** Returns "Priya", "Priya and Tom" or "Priya and 2 others". */
export function formatNames(names: readonly string[]): string {
  return names.length > 2 ? `${names[0]} and ${names.length - 1} others` : names.join(" and ");
}
