import { memoizeByIdentity } from "@corkwell/domain/memoize";
import { CLASSIC_WINES } from "../knowledge/dishes/classic-wines";
import { findExclusionReason } from "./exclusion-rules";
import { GENERAL_RULES, TASTE_RULES } from "./pairing-rules";
import { takeDistinct } from "./take-distinct";
import type { Dish, Pairing, StyledIdentity } from "./types";

/** A wine that scores less is not recommended with the dish. */
export const MIN_SUITABLE_SCORE = 53;

const NEUTRAL_SCORE = 52;
const RULE_WEIGHT = 0.65;
const CLASSIC_POINTS = 28;
const CLOSEST_STYLE_CREDIT = 0.8;
const SIMILAR_STYLE_CREDIT = 0.55;
const MIN_CLASSIC_STRENGTH = 0.5;

/** Maps a style id to its strength, from 0 to 1, as an established match for the dish. */
const getClassicStrengths = memoizeByIdentity((dish: Dish) => {
  const strengths = new Map<string, number>();
  const raiseStrengths = (styleIds: readonly string[], strength: number): void => {
    for (const id of styleIds) strengths.set(id, Math.max(strength, strengths.get(id) ?? 0));
  };
  for (const { id, strength } of dish.classics) {
    const { styleIds, similarStyleIds } = CLASSIC_WINES[id];
    raiseStrengths(styleIds, strength);
    raiseStrengths(similarStyleIds.slice(0, 1), strength * CLOSEST_STYLE_CREDIT);
    raiseStrengths(similarStyleIds, strength * SIMILAR_STYLE_CREDIT);
  }
  return strengths;
});

export function isClassicMatch({ classics }: Dish, { style }: StyledIdentity): boolean {
  return classics.some(
    ({ id, strength }) =>
      strength >= MIN_CLASSIC_STRENGTH && CLASSIC_WINES[id].styleIds.includes(style.id),
  );
}

/** Returns the last word of `clause`, so that two reasons do not both end in "the tomato". */
export function getClauseObject(clause: string): string {
  return clause.slice(clause.lastIndexOf(" "));
}

/** Scores `wine` with `dish` by the structural rules and the dish's established matches. */
export function scorePairing(dish: Dish, wine: StyledIdentity): Pairing {
  const classicStrength = getClassicStrengths(dish).get(wine.style.id) ?? 0;
  const isClassic = isClassicMatch(dish, wine);
  const exclusionReason = findExclusionReason(dish, wine, isClassic);
  if (exclusionReason) {
    return { score: 0, reasons: [], drawback: exclusionReason, isClassic: false };
  }

  const results = TASTE_RULES.flatMap((applyRule) => applyRule(dish, wine) ?? [])
    .sort((left, right) => right.points - left.points)
    .concat(GENERAL_RULES.flatMap((applyRule) => applyRule(dish, wine) ?? []));
  // Experience outweighs theory: an established match is forgiven part of each penalty.
  const penaltyWeight = 1 - classicStrength / 2;
  const rulePoints = results.reduce(
    (sum, { points }) => sum + (points < 0 ? points * penaltyWeight : points),
    0,
  );
  const [largestPenalty] = results
    .filter(({ points, clause }) => points < 0 && clause)
    .sort((left, right) => left.points - right.points);
  const drawback = largestPenalty?.clause ?? null;
  const merits = results
    .flatMap(({ points, clause }) => (points >= 0 && clause ? clause : []))
    .filter((clause) => !drawback || getClauseObject(clause) !== getClauseObject(drawback));
  const score = NEUTRAL_SCORE + RULE_WEIGHT * rulePoints + CLASSIC_POINTS * classicStrength;

  return {
    score: Math.min(100, Math.max(1, score)),
    reasons: takeDistinct(merits, getClauseObject),
    drawback,
    isClassic,
  };
}
