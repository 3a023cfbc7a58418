import { convertPriceBand, formatMoney, formatPriceBand } from "@corkwell/domain/money";
import type { WineColour } from "@corkwell/domain/wine";
import { CLASSIC_WINES, type ClassicWine } from "../../knowledge/dishes/classic-wines";
import { getClauseObject } from "../../pairing/score-pairing";
import type { Dish, Pairing } from "../../pairing/types";
import type { ChatContext, Paragraph } from "../types";
import { formatWishes } from "../wine-criteria";
import {
  describeRating,
  describeServing,
  describeWindowCaveat,
  formatBoldName,
  formatCount,
  formatList,
  describeLocation,
  joinSentences,
} from "../wording";
import type { BottleMatch } from "./rank-bottles";
import type { CatalogMatch } from "./rank-catalog";
import type { ResolvedRequest, WineMatch } from "./score-request";

const LISTED_CLASSIC_COUNT = 3;
const COLOUR_NOUNS: Record<WineColour, string> = {
  red: "a red",
  white: "a white",
  rose: "a rosé",
  sparkling: "bubbles",
  dessert: "a dessert wine",
  fortified: "something fortified",
};

export function joinClauses(clauses: readonly string[]): string | null {
  return clauses.length === 0 ? null : `${clauses.slice(0, 2).join(", and ")}.`;
}

/** Leaves out a match that overlaps an earlier one, as red Burgundy does Pinot Noir. */
export function describeClassics({ classics }: Dish): string | null {
  const wines = classics.map(({ id }): ClassicWine => CLASSIC_WINES[id]);
  const names = wines
    .filter(
      (wine) =>
        wine === wines.find(({ styleIds }) => styleIds.some((id) => wine.styleIds.includes(id))),
    )
    .slice(0, LISTED_CLASSIC_COUNT)
    .map(({ name }) => name);
  return names.length < 2 ? null : `The classic matches are ${formatList(names)}.`;
}

export function describeDrawback(pairing: Pairing | null): string | null {
  return pairing?.drawback && !pairing.isClassic ? `The catch: ${pairing.drawback}.` : null;
}

function formatAromas({ identity }: WineMatch): string {
  return formatList(identity.style.aromas.slice(0, 2));
}

export function describeReasons(match: WineMatch): string {
  if (!match.pairing) return match.identity.style.description;
  const { reasons, isClassic } = match.pairing;
  const clauses = isClassic ? [...reasons, "it is a classic match"] : reasons;
  return joinClauses(clauses) ?? `It brings ${formatAromas(match)} flavours to the dish.`;
}

/** Says what an alternative adds, without a reason that was given for `earlierMatches`. */
function describeAlternative(match: WineMatch, earlierMatches: readonly WineMatch[]): string {
  const { pairing, identity } = match;
  const sameStyleCount = earlierMatches.filter(
    (other) => other.identity.style === identity.style,
  ).length;
  if (sameStyleCount > 0)
    return sameStyleCount === 1 ? "It is another take on the same style." : "";
  const givenText = earlierMatches
    .map((other, index) =>
      index === 0
        ? describeReasons(other)
        : describeAlternative(other, earlierMatches.slice(0, index)),
    )
    .join(" ");
  const reason = pairing?.reasons.find((clause) => !givenText.includes(getClauseObject(clause)));
  if (!reason) return identity.style.description;
  return earlierMatches.length === 1 && !reason.startsWith("it ")
    ? `It tastes of ${formatAromas(match)}, and ${reason}.`
    : `${reason}.`;
}

/** Returns an opening such as "with the roast lamb, ", or "". */
export function formatPurpose({ dish, occasion }: ResolvedRequest): string {
  if (dish) return `with ${dish.name.endsWith(" food") ? "" : "the "}${dish.name}, `;
  return occasion ? `for ${occasion.label}, ` : "";
}

export function describeBottleCount(
  { guestCount, neededBottleCount: bottleCount }: ResolvedRequest,
  quantity = Infinity,
): string | null {
  if (bottleCount < 2) return null;
  const shortfall = quantity < bottleCount ? `; you have ${quantity} of this one` : "";
  return `For ${guestCount} people, allow ${formatCount(bottleCount, "bottle")}${shortfall}.`;
}

/** The card shows the taste match, which is the same number wherever the wine appears. */
export function createBottleCards(
  { wine }: BottleMatch,
  context: ChatContext,
): Paragraph["bottles"] {
  return [{ wine, matchScore: context.scoreTaste(wine.identity, wine.wineKey) }];
}

function describeFirstBottle(
  match: BottleMatch,
  request: ResolvedRequest,
  context: ChatContext,
): Paragraph[] {
  const { wine, identity, pairing } = match;

  const choiceText = joinSentences(
    `${formatPurpose(request)}open the ${formatBoldName(wine.bottle)}.`,
    describeReasons(match),
    describeDrawback(pairing),
    describeRating(wine, context),
    describeWindowCaveat(wine, context),
  );
  const servingText = joinSentences(
    describeLocation(wine, context),
    describeServing(identity.style, wine.bottle.vintage, context),
    describeBottleCount(request, wine.bottle.quantity),
  );
  return [{ text: choiceText }, { text: servingText, bottles: createBottleCards(match, context) }];
}

function introduceAlternative(
  { identity }: WineMatch,
  earlierMatches: readonly WineMatch[],
): string {
  const { colour } = identity.style;
  const colours = new Set(earlierMatches.map((match) => match.identity.style.colour));
  if (colours.has(colour)) return earlierMatches.length === 1 ? "Next best is the" : "Or try the";
  return colours.size === 1
    ? `If you would rather have ${COLOUR_NOUNS[colour]}, try the`
    : `For ${COLOUR_NOUNS[colour]}, there is the`;
}

export function describeBottles(
  matches: readonly BottleMatch[],
  request: ResolvedRequest,
  context: ChatContext,
): Paragraph[] {
  return matches.flatMap((match, index) => {
    if (index === 0) return describeFirstBottle(match, request, context);
    const earlierMatches = matches.slice(0, index);
    const text = joinSentences(
      `${introduceAlternative(match, earlierMatches)} ${formatBoldName(match.wine.bottle)}.`,
      describeAlternative(match, earlierMatches),
      describeWindowCaveat(match.wine, context),
    );
    return { text, bottles: createBottleCards(match, context) };
  });
}

export function createPurchaseCards({
  wine,
  identity,
  pairing,
}: CatalogMatch): Paragraph["winesToBuy"] {
  return [{ wine, reason: pairing?.isClassic ? "A classic match" : identity.style.name }];
}

export function formatPurchase(
  { wine }: Pick<CatalogMatch, "wine">,
  { currency }: ChatContext,
): string {
  return `${formatBoldName(wine)}, usually ${formatPriceBand(wine.priceBandEur, currency)}`;
}

export function describePurchases(
  matches: readonly CatalogMatch[],
  request: ResolvedRequest,
  context: ChatContext,
): Paragraph[] {
  return matches.map((match, index) => {
    const purchase = formatPurchase(match, context);
    const text =
      index === 0
        ? joinSentences(
            `${formatPurpose(request)}buy the ${purchase}.`,
            match.wine.description,
            joinClauses(match.pairing?.reasons ?? []),
            describeDrawback(match.pairing),
            request.occasionId !== "gift" && describeServing(match.identity.style, null, context),
            describeBottleCount(request),
          )
        : joinSentences(
            `${introduceAlternative(match, matches.slice(0, index))} ${purchase}.`,
            match.wine.description,
          );
    return { text, winesToBuy: createPurchaseCards(match) };
  });
}

/** Returns a noun phrase such as "red wine under €20 that suits oysters". */
export function formatRequest(
  { wishes, exclusions, budget, dish }: ResolvedRequest,
  context: ChatContext,
): string {
  const limit =
    budget?.maxEur && convertPriceBand({ min: 0, max: budget.maxEur }, context.currency);
  return [
    budget && !budget.maxEur && "grander",
    formatWishes(wishes),
    limit && `under ${formatMoney(limit.max, limit.currency)}`,
    dish
      ? `that suits ${dish.name}`
      : (wishes.length === 0 || exclusions.length > 0) && "that fits",
  ]
    .filter(Boolean)
    .join(" ");
}
