import { isWithinUndoPeriod } from "@corkwell/domain/openings";
import { getWineKey } from "@corkwell/domain/wine";
import type { Bottle } from "@corkwell/schemas/bottles";
import type { Opening, Rating } from "@corkwell/schemas/openings";

export function findRating(opening: Opening, userId: string): Rating | undefined {
  return opening.ratings.find((rating) => rating.userId === userId);
}

export function isAwaitingRating(opening: Opening, userId: string): boolean {
  return opening.participantIds.includes(userId) && !findRating(opening, userId);
}

export function canUndoOpening(opening: Opening): boolean {
  return !opening.undone && isWithinUndoPeriod(new Date(opening.openedAt), new Date());
}

/** Includes other rows of the same wine and vintage, so that a move does not split the history. */
export function filterWineOpenings(openings: readonly Opening[], bottle: Bottle): Opening[] {
  const wineKey = getWineKey(bottle);
  return openings.filter(
    ({ bottleId, wine }) =>
      bottleId === bottle.id || (wine.vintage === bottle.vintage && getWineKey(wine) === wineKey),
  );
}
