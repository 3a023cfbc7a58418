import { isDrinkSoon } from "@corkwell/domain/cellar-filter";
import { getWindowStatus, type WindowStatus } from "@corkwell/domain/window-status";
import { hasOwnWindow } from "../cellar-wine";
import type { CellarWine, ChatContext } from "../types";
import { matchWine, type ResolvedRequest, type WineMatch } from "./score-request";
import { selectBestMatches } from "./select-matches";

const PRIZED_PRICE_EUR = 40;
const EVERYDAY_PRICE_EUR = 20;
const WINDOW_POINTS: Record<WindowStatus, number> = {
  ready: 0,
  unknown: 0,
  past: -12,
  too_young: -14,
};
/** A window estimated from the style is less certain than one that the user saved. */
const ESTIMATED_WINDOW_WEIGHT = 0.4;
const DRINK_SOON_POINTS = 1.5;
const POINTS_PER_RATING_STAR = 4;
const NEUTRAL_RATING = 3.5;
/** Points for each doubling of the price above an everyday bottle's. */
const POINTS_PER_PRICE_DOUBLING = { casual: -3, neutral: -0.75, special: 5 };
const BELOW_BUDGET_POINTS = -15;
const TOO_FEW_BOTTLES_POINTS = -5;

export interface BottleMatch extends WineMatch {
  wine: CellarWine;
  wineKey: string;
}

export interface BottleRanking {
  matches: BottleMatch[];
  /** True if a suitable bottle was left out for being too prized or too young for the occasion. */
  hasReservedBottle: boolean;
}

function isTooYoung({ window }: CellarWine, currentYear: number): boolean {
  return getWindowStatus(window, currentYear) === "too_young";
}

function isReserved(wine: CellarWine, request: ResolvedRequest, currentYear: number): boolean {
  if (request.formality !== "casual") return false;
  const isPrized = wine.priceEur >= PRIZED_PRICE_EUR && !request.budget?.minEur;
  return isPrized || isTooYoung(wine, currentYear);
}

function scoreBottle(wine: CellarWine, request: ResolvedRequest, context: ChatContext): number {
  const { formality, budget } = request;
  const { window, priceEur } = wine;
  const windowPoints = isDrinkSoon(window, context.currentYear)
    ? DRINK_SOON_POINTS
    : WINDOW_POINTS[getWindowStatus(window, context.currentYear)];
  const rating = context.ratingsByWineKey.get(wine.wineKey)?.score ?? NEUTRAL_RATING;
  const priceDoublings = Math.min(3, Math.max(-1, Math.log2(priceEur / EVERYDAY_PRICE_EUR)));
  return (
    windowPoints * (hasOwnWindow(wine.bottle) ? 1 : ESTIMATED_WINDOW_WEIGHT) +
    (rating - NEUTRAL_RATING) * POINTS_PER_RATING_STAR +
    priceDoublings * POINTS_PER_PRICE_DOUBLING[formality] +
    (priceEur < (budget?.minEur ?? 0) ? BELOW_BUDGET_POINTS : 0) +
    (wine.bottle.quantity < request.neededBottleCount ? TOO_FEW_BOTTLES_POINTS : 0)
  );
}

/**
 * A bottle that is too young by its saved window is offered only if nothing else suits. One that is
 * too young by an estimate may be offered, after the ready ones.
 */
function selectReadyMatches(matches: readonly BottleMatch[], currentYear: number): BottleMatch[] {
  const readyMatches = matches.filter(
    ({ wine }) => !(hasOwnWindow(wine.bottle) && isTooYoung(wine, currentYear)),
  );
  const getRank = ({ wine }: BottleMatch): number => Number(isTooYoung(wine, currentYear));
  return selectBestMatches(readyMatches.length > 0 ? readyMatches : matches).sort(
    (left, right) => getRank(left) - getRank(right),
  );
}

/** Considers every bottle in stock. Bottles with the same identity share one pairing score. */
export function rankBottles(request: ResolvedRequest, context: ChatContext): BottleRanking {
  const matchesByIdentity = new Map<string, WineMatch | null>();
  const rejectedWineKeys = new Set(request.rejectedWineKeys);
  const maxEur = request.budget?.maxEur ?? Infinity;
  // The lower end of a range is a preference, but "something fancier" is a requirement.
  const minEur = maxEur === Infinity ? (request.budget?.minEur ?? 0) : 0;
  const matches: BottleMatch[] = [];
  let hasReservedBottle = false;

  for (const wine of context.cellar) {
    const { wineKey, identityKey } = wine;
    if (wine.priceEur < minEur || wine.priceEur > maxEur || rejectedWineKeys.has(wineKey)) continue;
    if (!matchesByIdentity.has(identityKey)) {
      matchesByIdentity.set(identityKey, matchWine(wine.identity, request, context));
    }
    const match = matchesByIdentity.get(identityKey);
    if (!match) continue;
    if (isReserved(wine, request, context.currentYear)) {
      hasReservedBottle = true;
      continue;
    }
    const score = match.score + scoreBottle(wine, request, context);
    matches.push({ identity: match.identity, pairing: match.pairing, score, wine, wineKey });
  }
  return { matches: selectReadyMatches(matches, context.currentYear), hasReservedBottle };
}
