import { getFood } from "../../pairing/food-lookup";
import { resolveDish } from "../../pairing/resolve-dish";
import { MIN_SUITABLE_SCORE, scorePairing } from "../../pairing/score-pairing";
import { hasStyle, type Dish, type Pairing, type StyledIdentity } from "../../pairing/types";
import type { WineIdentity } from "../../knowledge/types";
import { OCCASIONS, type Occasion } from "../parsing/occasions";
import type { ChatContext, RecommendationRequest } from "../types";
import { matchesFilter } from "../wine-criteria";

const CASUAL_DISH =
  /pizza|burger|hot dog|kebab|taco|burrito|nachos|sandwich|toast\b|wings|macaroni|bolognese/i;
const TASTE_WEIGHT_WITH_DISH = 0.15;
const TASTE_WEIGHT_WITHOUT_DISH = 0.35;
const NEUTRAL_TASTE_SCORE = 60;
const SCORE_WITHOUT_DISH = 70;
const OCCASION_POINTS = [16, 12, 10];
/** Someone who asks for a white with steak accepts a weaker match than the best one. */
const WISH_TOLERANCE = 12;

export interface ResolvedRequest extends RecommendationRequest {
  dish: Dish | null;
  occasion: Occasion | null;
  formality: Occasion["formality"];
}

export interface WineMatch {
  identity: StyledIdentity;
  score: number;
  pairing: Pairing | null;
}

export function resolveRequest(request: RecommendationRequest): ResolvedRequest {
  const dish = resolveDish(request.foodNames);
  const occasion = request.occasionId && OCCASIONS[request.occasionId];
  const isCasualDish =
    dish !== null &&
    request.foodNames
      .flat()
      .some((name) => getFood(name).names.some((alias) => CASUAL_DISH.test(alias)));
  const isCasual = isCasualDish && occasion?.formality !== "special";
  return {
    ...request,
    dish,
    occasion,
    formality: isCasual ? "casual" : (occasion?.formality ?? "neutral"),
  };
}

function scoreWithoutDish(
  { style }: StyledIdentity,
  { occasion, wishes }: ResolvedRequest,
): number | null {
  const occasionPoints = OCCASION_POINTS[occasion?.styles.indexOf(style.quizStyle) ?? -1] ?? 0;
  const isAfterDinnerWine = style.quizStyle === "sweet" || style.quizStyle === "fortified";
  const isUnwanted = isAfterDinnerWine && occasionPoints === 0 && wishes.length === 0;
  return isUnwanted
    ? null
    : SCORE_WITHOUT_DISH +
        occasionPoints -
        (isAfterDinnerWine && !wishes.flat().some(({ value }) => value === "sweet") ? 8 : 0);
}

/** Scores a kind of wine, whether owned or for sale. Returns null if it does not suit. */
export function matchWine(
  identity: WineIdentity,
  request: ResolvedRequest,
  context: ChatContext,
): WineMatch | null {
  if (!hasStyle(identity) || !matchesFilter(identity, request)) return null;
  const pairing = request.dish && scorePairing(request.dish, identity);
  const baseScore = pairing ? pairing.score : scoreWithoutDish(identity, request);
  const hasFilter = request.wishes.length + request.exclusions.length > 0;
  if (baseScore === null || baseScore < MIN_SUITABLE_SCORE - (hasFilter ? WISH_TOLERANCE : 0))
    return null;
  const tasteWeight = pairing ? TASTE_WEIGHT_WITH_DISH : TASTE_WEIGHT_WITHOUT_DISH;
  const score = baseScore + tasteWeight * (context.scoreTaste(identity) - NEUTRAL_TASTE_SCORE);
  return { identity, score, pairing };
}

const SAME_STYLE_PENALTY = 10;
const SAME_GRAPE_PENALTY = 4;
export const RECOMMENDATION_COUNT = 3;

/** Returns the best matches, best first. It skips a repeated wine and prefers a varied choice. */
export function selectBestMatches<Match extends WineMatch & { wineKey: string }>(
  matches: readonly Match[],
): Match[] {
  const selected: Match[] = [];
  const getPenalty = ({ wineKey, identity }: Match, other: Match): number => {
    if (wineKey === other.wineKey) return Infinity;
    if (identity.style === other.identity.style) return SAME_STYLE_PENALTY;
    return identity.grapes[0] === other.identity.grapes[0] ? SAME_GRAPE_PENALTY : 0;
  };
  while (selected.length < RECOMMENDATION_COUNT) {
    let bestMatch: Match | null = null;
    let bestScore = -Infinity;
    for (const match of matches) {
      const score = selected.reduce(
        (total, other) => total - getPenalty(match, other),
        match.score,
      );
      if (score > bestScore) [bestMatch, bestScore] = [match, score];
    }
    if (!bestMatch) break;
    selected.push(bestMatch);
  }
  return selected.sort((left, right) => right.score - left.score);
}
