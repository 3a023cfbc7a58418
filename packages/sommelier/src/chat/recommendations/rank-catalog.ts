import { CATALOG_ENTRIES, type CatalogEntry } from "../catalog-entries";
import type { ChatContext } from "../types";
import { matchWine, type ResolvedRequest, type WineMatch } from "./score-request";
import { selectBestMatches } from "./select-matches";

const TARGET_PRICE_EUR = { casual: 12, neutral: 18, special: 45 };
/** A stated limit is usually an amount to come close to. */
const TARGET_SHARE_OF_LIMIT = 0.75;
const POINTS_PER_PRICE_DOUBLING = -5;
const OUTSIDE_PREFERENCE_POINTS = -15;

export type CatalogMatch = CatalogEntry & WineMatch;

/** Returns wines to buy whose whole price band is within a stated budget. */
export function rankCatalog(request: ResolvedRequest, context: ChatContext): CatalogMatch[] {
  const { budget, formality } = request;
  const usualMaxEur = budget || formality === "special" ? null : context.budgetMaxEur;
  const minEur = budget?.minEur ?? 0;
  const targetPriceEur = Math.max(
    minEur,
    budget?.maxEur
      ? budget.maxEur * TARGET_SHARE_OF_LIMIT
      : Math.min(TARGET_PRICE_EUR[formality], usualMaxEur ?? Infinity),
  );

  const matches = CATALOG_ENTRIES.flatMap((entry) => {
    const { wine, wineKey, priceEur } = entry;
    if (wine.priceBandEur.max > (budget?.maxEur ?? Infinity)) return [];
    if (request.rejectedWineKeys.includes(wineKey)) return [];
    const match = matchWine(entry.identity, request, context);
    if (!match) return [];
    const isOutsidePreference =
      priceEur < minEur || wine.priceBandEur.max > (usualMaxEur ?? Infinity);
    const pricePoints =
      POINTS_PER_PRICE_DOUBLING * Math.abs(Math.log2(priceEur / targetPriceEur)) +
      (isOutsidePreference ? OUTSIDE_PREFERENCE_POINTS : 0);
    return { ...entry, ...match, score: match.score + pricePoints };
  });
  return selectBestMatches(matches);
}
