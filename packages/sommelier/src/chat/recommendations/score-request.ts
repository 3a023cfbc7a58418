import { resolveDish } from "../../pairing/resolve-dish";
import { MIN_SUITABLE_SCORE, scorePairing } from "../../pairing/score-pairing";
import { hasStyle, type Dish, type Pairing, type StyledIdentity } from "../../pairing/types";
import type { WineIdentity } from "../../knowledge/types";
import { OCCASIONS, type Occasion } from "../parsing/occasions";
import type { ChatContext, RecommendationRequest } from "../types";
import { matchesFilter } from "../wine-criteria";

const CASUAL_DISH =
  /pizza|burger|hot dog|doner|nachos|sandwich|toastie|beans on toast|spag bol|KFC|Big Mac/i;
const GUESTS_PER_BOTTLE = 2;
const GUESTS_PER_SWEET_BOTTLE = 10;
const TASTE_WEIGHT_WITH_DISH = 0.15;
const TASTE_WEIGHT_WITHOUT_DISH = 0.35;
const NEUTRAL_TASTE_SCORE = 65;
const SCORE_WITHOUT_DISH = 76;
const UNEXPECTED_KIND_POINTS = -12;
const OCCASION_POINTS = [16, 12, 10];
/** Someone who asks for a white with steak accepts a weaker match than the best one. */
const WISH_TOLERANCE = 12;

export interface ResolvedRequest extends RecommendationRequest {
  dish: Dish | null;
  /** Dishes that the same wine must also suit. */
  otherDishes: readonly Dish[];
  occasion: Occasion | null;
  formality: Occasion["formality"];
  /** 0 if the number of guests is unknown. */
  neededBottleCount: number;
}

export interface WineMatch {
  identity: StyledIdentity;
  score: number;
  pairing: Pairing | null;
}

export function resolveRequest(request: RecommendationRequest): ResolvedRequest {
  const dish = resolveDish(request.foodNames);
  const occasion = request.occasionId && OCCASIONS[request.occasionId];
  const isCasualDish = CASUAL_DISH.test(dish?.name ?? "");
  const guestsPerBottle = dish?.base === "dessert" ? GUESTS_PER_SWEET_BOTTLE : GUESTS_PER_BOTTLE;
  const isCasual = isCasualDish && occasion?.formality !== "special";
  return {
    ...request,
    dish,
    otherDishes: [],
    occasion,
    neededBottleCount: Math.ceil((request.guestCount ?? 0) / guestsPerBottle),
    formality: isCasual ? "casual" : (occasion?.formality ?? "neutral"),
  };
}

function scoreWithoutDish(
  { style, sweetness }: StyledIdentity,
  { occasion, wishes }: ResolvedRequest,
): number | null {
  const occasionPoints = OCCASION_POINTS[occasion?.styles.indexOf(style.quizStyle) ?? -1] ?? 0;
  const isAfterDinnerWine = style.quizStyle === "sweet" || style.quizStyle === "fortified";
  const isRequested =
    occasionPoints > 0 ||
    wishes
      .flat()
      .some(({ kind, value }) => value === "sweet" || !["trait", "country"].includes(kind));
  if (isAfterDinnerWine && !isRequested) return null;
  // "Something sweet" means a dessert wine, whereas "bubbles" means a dry white or rosé one.
  const isExpectedKind = wishes.flat().some(({ value }) => value === "sweet")
    ? sweetness >= 4
    : style.colour !== "sparkling" || (sweetness <= 2 && style.tannin === 1);
  return SCORE_WITHOUT_DISH + occasionPoints + (isExpectedKind ? 0 : UNEXPECTED_KIND_POINTS);
}

/** Scores a kind of wine, whether owned or for sale. Returns null if it does not suit. */
export function matchWine(
  identity: WineIdentity,
  request: ResolvedRequest,
  context: ChatContext,
): WineMatch | null {
  if (!hasStyle(identity) || !matchesFilter(identity, request)) return null;
  const pairing = request.dish && scorePairing(request.dish, identity);
  const baseScore = pairing
    ? Math.min(
        pairing.score,
        ...request.otherDishes.map((dish) => scorePairing(dish, identity).score),
      )
    : scoreWithoutDish(identity, request);
  const isRestricted =
    request.wishes.length + request.otherDishes.length > 0 ||
    request.exclusions.flat().some(({ kind }) => kind === "colour");
  const minScore = MIN_SUITABLE_SCORE - (isRestricted ? WISH_TOLERANCE : 0);
  if (baseScore === null || baseScore < minScore) return null;
  const tasteWeight = pairing ? TASTE_WEIGHT_WITH_DISH : TASTE_WEIGHT_WITHOUT_DISH;
  const score = baseScore + tasteWeight * (context.scoreTaste(identity) - NEUTRAL_TASTE_SCORE);
  return { identity, score, pairing };
}
