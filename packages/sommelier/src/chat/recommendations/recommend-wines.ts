import { scorePairing } from "../../pairing/score-pairing";
import { CATALOG_ENTRIES } from "../catalog-entries";
import type { ChatContext, Paragraph, RecommendationRequest, Reply } from "../types";
import { matchesFilter } from "../wine-criteria";
import { getListingChanges } from "../wine-topics";
import { joinSentences } from "../wording";
import { rankBottles, type BottleRanking } from "./rank-bottles";
import { rankCatalog, type CatalogMatch } from "./rank-catalog";
import {
  createPurchaseCards,
  describeBottles,
  describeClassics,
  describePurchases,
  formatPurchase,
  formatRequest,
} from "./recommendation-wording";
import { resolveRequest, type ResolvedRequest, type WineMatch } from "./score-request";

/** A wine to buy is called a better match if it pairs this much better than the best bottle. */
const BETTER_MATCH_MARGIN = 15;

function suggestFollowUps({ identity }: WineMatch, { dish }: ResolvedRequest): string[] {
  const otherColour = identity.colour === "red" ? "A white instead" : "A red instead";
  return [
    "Why that one?",
    "Something cheaper",
    dish?.base === "dessert" ? "Something else" : otherColour,
  ];
}

/** The classic matches are noise once the user has narrowed the choice. */
function describeUnfilteredClassics({
  dish,
  wishes,
  exclusions,
  budget,
  rejectedWineKeys,
}: ResolvedRequest): string | null {
  const isNarrowed =
    budget !== null || wishes.length + exclusions.length + rejectedWineKeys.length > 0;
  return dish && !isNarrowed ? describeClassics(dish) : null;
}

function describeCellarChoice(
  { matches }: BottleRanking,
  request: ResolvedRequest,
  context: ChatContext,
): Paragraph[] {
  const paragraphs = describeBottles(matches, request, context);
  const rejectedWineKeys = [...request.rejectedWineKeys, ...matches.map(({ wineKey }) => wineKey)];
  const [purchase] = rankCatalog({ ...request, rejectedWineKeys }, context);
  if (!purchase) return paragraphs;

  const winesToBuy = createPurchaseCards(purchase);
  const advantage = (purchase.pairing?.score ?? 0) - (matches[0]?.pairing?.score ?? 0);
  const isBetterMatch = advantage >= BETTER_MATCH_MARGIN;
  const opening = isBetterMatch ? "For a closer match, buy" : "If you would rather buy, look for";
  const text = joinSentences(
    describeUnfilteredClassics(request),
    (isBetterMatch || request.budget) && `${opening} the ${formatPurchase(purchase, context)}.`,
  );
  if (text) return [...paragraphs, { text, winesToBuy }];
  return paragraphs.map((paragraph) =>
    paragraph === paragraphs.at(-1) ? { ...paragraph, winesToBuy } : paragraph,
  );
}

function describeCellarGap(
  { hasReservedBottle }: BottleRanking,
  request: ResolvedRequest,
  context: ChatContext,
): string {
  if (context.cellar.length === 0) return "Your cellar is empty, so here is what to look for.";
  if (hasReservedBottle) {
    return "The bottles in your cellar that would suit are too special or too young for this, so I would save them.";
  }
  const other = request.rejectedWineKeys.length > 0 ? "other " : "";
  return `Your cellar has no ${other}${formatRequest(request, context)}.`;
}

/** Relaxes the budget and then the wishes until the catalog has something to offer. */
export function findPurchases(
  request: ResolvedRequest,
  context: ChatContext,
): { matches: CatalogMatch[]; caveat: string | null } {
  const matches = rankCatalog(request, context);
  if (matches.length > 0) return { matches, caveat: null };
  const wishedEntry = CATALOG_ENTRIES.find(({ identity }) => matchesFilter(identity, request));
  const pairing = request.dish && wishedEntry && scorePairing(request.dish, wishedEntry.identity);
  const objection = !request.budget && pairing?.drawback ? `: ${pairing.drawback}` : "";
  const caveat = `I know of no ${formatRequest(request, context)}${objection}.`;
  const overBudgetMatches = rankCatalog({ ...request, budget: null, formality: "casual" }, context);
  if (overBudgetMatches.length > 0)
    return { matches: overBudgetMatches, caveat: `${caveat} These cost more.` };
  return { matches: rankCatalog({ ...request, wishes: [] }, context), caveat };
}

export function createRecommendation(
  paragraphs: Paragraph[],
  suggestions: string[],
  request: RecommendationRequest,
): Reply {
  return {
    kind: "recommendation",
    paragraphs,
    suggestions,
    stateChanges: { request, ...getListingChanges(paragraphs) },
  };
}

/** Recommends from the cellar, or from the catalog if the user is shopping or nothing suits. */
export function recommendWines(storedRequest: RecommendationRequest, context: ChatContext): Reply {
  const request = resolveRequest(storedRequest);
  const ranking = request.isShopping ? null : rankBottles(request, context);
  if (ranking?.matches[0]) {
    const paragraphs = describeCellarChoice(ranking, request, context);
    return createRecommendation(
      paragraphs,
      suggestFollowUps(ranking.matches[0], request),
      storedRequest,
    );
  }

  const { matches, caveat } = findPurchases(request, context);
  if (!matches[0]) {
    return {
      kind: "clarification",
      paragraphs: [
        {
          text: `${caveat} Tell me the dish again with fewer conditions, and I will have another look.`,
        },
      ],
      suggestions: [],
      stateChanges: { request: null },
    };
  }

  const introduction = joinSentences(
    caveat ?? (ranking && describeCellarGap(ranking, request, context)),
    describeUnfilteredClassics(request),
  );
  const paragraphs = [
    ...(introduction ? [{ text: introduction }] : []),
    ...describePurchases(matches, request, context),
  ];
  return createRecommendation(paragraphs, suggestFollowUps(matches[0], request), storedRequest);
}
