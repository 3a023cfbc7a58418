import type { WineDescription } from "@corkwell/domain/wine";
import { hasStyle, type StyledIdentity } from "../pairing/types";
import { measureWineDistance } from "../pairing/wine-distance";
import { identifyWine } from "../wine/identify-wine";

const MAX_SIMILAR_DISTANCE = 4;

export interface SimilarWine<Wine> {
  wine: Wine;
  identity: StyledIdentity;
  distance: number;
}

/** Returns the `wines` that resemble `target`, closest first. A shared colour alone is not enough. */
export function findSimilarWines<Wine extends WineDescription>(
  target: StyledIdentity,
  wines: readonly Wine[],
): SimilarWine<Wine>[] {
  return wines
    .flatMap((wine) => {
      const identity = identifyWine(wine);
      if (!hasStyle(identity) || identity.styleSource === "colour") return [];
      if (identity.style.colour !== target.style.colour) return [];
      return { wine, identity, distance: measureWineDistance(target, identity) };
    })
    .filter(({ distance }) => distance <= MAX_SIMILAR_DISTANCE)
    .sort((left, right) => left.distance - right.distance);
}
