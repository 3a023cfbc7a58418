import { formatMoney, formatPriceBand } from "@corkwell/domain/money";
import { createWishlistWine } from "@corkwell/domain/wishlist";
import type { PickContent } from "@corkwell/schemas/daily-picks";
import { formatWineName, joinSentences } from "../chat/wording";
import { explainTasteMatch } from "../taste/explain-taste-match";
import { describeOccasion, findSeasonOccasion } from "./describe-occasion";
import { describeTasteLink } from "./describe-taste-link";
import { getBudgetEur, selectWine } from "./select-wine";
import type { Candidate, PickRequest } from "./types";

export interface GeneratedPick {
  catalogId: string;
  content: PickContent;
}

function describePrice(request: PickRequest, { entry, isOverBudget }: Candidate): string {
  const { profile, currency } = request;
  const { priceBandEur } = entry.wine;
  const budgetEur = getBudgetEur(request);
  const band = formatPriceBand(priceBandEur, currency);
  if (!profile?.budgetMax || budgetEur === Infinity) return `Usually ${band}.`;

  const budget = `your ${formatMoney(profile.budgetMax, profile.currency)} budget`;
  if (!isOverBudget) return `Usually ${band}, within ${budget}.`;
  return priceBandEur.min < budgetEur
    ? `At ${band} it can run over ${budget}, so shop around.`
    : `At ${band} it goes over ${budget}, as we had no new match for less.`;
}

/** Selects and explains one catalog wine. Equal requests give equal results. */
export function createPick(request: PickRequest): GeneratedPick {
  const candidate = selectWine(request);
  const { entry, score, isStretch, isOverBudget } = candidate;
  const { wine, identity, wineKey } = entry;
  const priceNote = describePrice(request, candidate);
  const seasonOccasion = findSeasonOccasion(request, entry);
  const reason = joinSentences(
    wine.description,
    describeTasteLink(request, candidate),
    isOverBudget ? priceNote : describeOccasion(request, entry),
  );
  return {
    catalogId: wine.id,
    content: {
      wineName: formatWineName(wine),
      region: wine.region,
      score,
      reason,
      description: wine.description,
      wine: createWishlistWine(wine),
      parts: explainTasteMatch(request.profile, identity, request.communityRatings.get(wineKey)),
      priceNote,
      seasonNote: seasonOccasion && `A good wine for ${seasonOccasion}.`,
      isStretch,
    },
  };
}
