import type { Bottle } from "@corkwell/schemas/bottles";
import { subMinutes } from "date-fns/subMinutes";

const MAX_AGE_MINUTES = 15;

/** Returns the place of the bottle that was just added, so that a series needs one choice of place. */
export function findRecentPlaceId(bottles: readonly Bottle[]): string | null {
  const minCreatedAt = subMinutes(new Date(), MAX_AGE_MINUTES).toISOString();
  const [newestBottle] = bottles
    .filter(({ createdAt }) => createdAt > minCreatedAt)
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
  return newestBottle?.placeId ?? null;
}
