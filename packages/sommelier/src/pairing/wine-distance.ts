import type { StyledIdentity } from "./types";

const STRUCTURE_LEVELS = ["body", "acidity", "tannin", "oak", "intensity"] as const;

export function hasSameGrape(left: StyledIdentity, right: StyledIdentity): boolean {
  return left.grapes.length > 0 && left.grapes[0] === right.grapes[0];
}

/** Returns 0 for the same style and grape, and about 1 more for each level or flavour that differs. */
export function measureWineDistance(left: StyledIdentity, right: StyledIdentity): number {
  const structureDistance = STRUCTURE_LEVELS.reduce(
    (sum, level) => sum + Math.abs(left.style[level] - right.style[level]),
    0,
  );
  const missingFlavourCount = left.style.flavours.filter(
    (flavour) => !right.style.flavours.includes(flavour),
  ).length;
  return (
    structureDistance +
    2 * Math.abs(left.sweetness - right.sweetness) +
    missingFlavourCount +
    (hasSameGrape(left, right) ? 0 : 2)
  );
}
