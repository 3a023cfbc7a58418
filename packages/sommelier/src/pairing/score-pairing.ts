import { memoizeByIdentity } from "@corkwell/domain/memoize";
import { CLASSIC_WINES } from "../knowledge/dishes/classic-wines";
import { findExclusionReason } from "./exclusion-rules";
import { scoreWeight, TASTE_RULES } from "./pairing-rules";
import type { Dish, Pairing, StyledIdentity } from "./types";

/** A wine that scores less is not recommended with the dish. */
export const MIN_SUITABLE_SCORE = 56;

const NEUTRAL_SCORE = 52;
const RULE_WEIGHT = 0.65;
const CLASSIC_POINTS = 28;
const SIMILAR_STYLE_CREDIT = 0.55;
const MIN_CLASSIC_STRENGTH = 0.58;

/** Maps a style id to its strength, from 0 to 1, as an established match for the dish. */
const getClassicStrengths = memoizeByIdentity((dish: Dish) => {
  const strengths = new Map<string, number>();
  const raiseStrengths = (styleIds: readonly string[], strength: number): void => {
    for (const id of styleIds) strengths.set(id, Math.max(strength, strengths.get(id) ?? 0));
  };
  for (const { id, strength } of dish.classics) {
    raiseStrengths(CLASSIC_WINES[id].styleIds, strength);
    raiseStrengths(CLASSIC_WINES[id].similarStyleIds, strength * SIMILAR_STYLE_CREDIT);
  }
  return strengths;
});

/** Scores `wine` with `dish` by the structural rules and the dish's established matches. */
export function scorePairing(dish: Dish, wine: StyledIdentity): Pairing {
  const classicStrength = getClassicStrengths(dish).get(wine.style.id) ?? 0;
  const isClassic = classicStrength >= MIN_CLASSIC_STRENGTH;
  const exclusionReason = findExclusionReason(dish, wine, isClassic);
  if (exclusionReason) {
    return { score: 0, reasons: [], drawback: exclusionReason, isClassic: false };
  }

  // Weight is the least specific explanation, so it comes last whatever it scores.
  const results = TASTE_RULES.flatMap((applyRule) => applyRule(dish, wine) ?? [])
    .sort((left, right) => right.points - left.points)
    .concat(scoreWeight(dish, wine) ?? []);
  const rulePoints = results.reduce((sum, { points }) => sum + points, 0);
  const [largestPenalty] = results
    .filter(({ points, clause }) => points < 0 && clause)
    .sort((left, right) => left.points - right.points);
  const score = NEUTRAL_SCORE + RULE_WEIGHT * rulePoints + CLASSIC_POINTS * classicStrength;

  return {
    score: Math.min(100, Math.max(1, score)),
    reasons: results.flatMap(({ points, clause }) => (points > 0 && clause ? clause : [])),
    drawback: largestPenalty?.clause ?? null,
    isClassic,
  };
}
