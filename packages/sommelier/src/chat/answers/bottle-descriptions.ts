import { countBottles } from "@corkwell/domain/cellar-stock";
import { formatMoney, formatPriceBand } from "@corkwell/domain/money";
import { getWindowStatus } from "@corkwell/domain/window-status";
import { hasOwnWindow } from "../cellar-wine";
import type { CellarWine, ChatContext } from "../types";
import { matchesCriteria } from "../wine-criteria";
import type { WineTopic } from "../wine-topics";
import { describeRating, formatCount, formatLocation, joinSentences } from "../wording";

const MAX_LOCATION_COUNT = 5;

/** Returns the cellar rows of `topic`: one wine in each of its places, or all wines of a kind. */
export function findStock(
  { reference, wineKey, cellarWine }: WineTopic,
  { cellar }: ChatContext,
): CellarWine[] {
  if ("subject" in reference)
    return cellar.filter(({ identity }) => matchesCriteria(identity, reference.subject));
  return cellar.filter(
    (wine) =>
      wine.wineKey === wineKey &&
      (!cellarWine || wine.bottle.vintage === cellarWine.bottle.vintage),
  );
}

export function formatBottleCount(wines: readonly CellarWine[]): string {
  return formatCount(countBottles(wines.map(({ bottle }) => bottle)), "bottle");
}

export function describeStock(topic: WineTopic, context: ChatContext): string {
  const stock = findStock(topic, context);
  if (stock.length === 0) return `You have none of ${topic.label} in the cellar.`;
  const total = `You have ${formatBottleCount(stock)} of ${topic.label}`;
  const locations = stock.slice(0, MAX_LOCATION_COUNT).flatMap((wine) => {
    const location = formatLocation(wine, context);
    return location ? `${stock.length > 1 ? `${wine.bottle.quantity} ` : ""}${location}` : [];
  });
  if (locations.length === 0) return `${total}, with no place recorded.`;
  return `${total}${stock.length > 1 ? ":" : ","} ${locations.join("; ")}.`;
}

function describeAgeing({ label, identity: { style, qualityLevel } }: WineTopic): string | null {
  if (!style) return null;
  if (style.nonVintageYears) {
    return `${label} is ready when it is sold, and keeps for about ${formatCount(style.nonVintageYears, "year")} unopened.`;
  }
  const [fromYears, toYears, reason] = style.ageing[qualityLevel] ?? style.ageing.standard;
  const period =
    fromYears === 0
      ? `within ${formatCount(toYears, "year")} of`
      : `${fromYears} to ${toYears} years after`;
  return `${label} is usually at its best ${period} the vintage. ${reason}`;
}

export function describeReadiness(topic: WineTopic, { currentYear }: ChatContext): string | null {
  const { label, cellarWine } = topic;
  if (!cellarWine) return describeAgeing(topic);
  const { windowFrom, windowTo } = cellarWine.window;
  const status = getWindowStatus(cellarWine.window, currentYear);
  if (status === "unknown") return describeAgeing(topic);
  const deadline =
    windowTo === currentYear ? ", and best drunk this year" : `, and should keep until ${windowTo}`;
  const verdicts = {
    ready: `${label} is ready now${windowTo ? deadline : ""}.`,
    too_young: `${label} is still young. Wait until ${windowFrom} if you can; if you open it now, give it plenty of air.`,
    past: `${label} is past its window, which closed in ${windowTo}. It may still be good, so open it soon and have a spare to hand.`,
  };
  return joinSentences(
    verdicts[status],
    !hasOwnWindow(cellarWine.bottle) && "That is my estimate from its style and vintage.",
  );
}

export function describeAge(
  { label, cellarWine }: WineTopic,
  { currentYear }: ChatContext,
): string | null {
  if (!cellarWine) return null;
  const { vintage } = cellarWine.bottle;
  return vintage
    ? `${label} is ${formatCount(currentYear - vintage, "year")} old.`
    : `${label} has no vintage recorded.`;
}

export function describePrice(
  { label, identity, cellarWine, catalogEntry }: WineTopic,
  { currency }: ChatContext,
): string | null {
  const bottle = cellarWine?.bottle;
  if (bottle && bottle.pricePaid !== null) {
    return `You paid ${formatMoney(bottle.pricePaid, bottle.currency)} for ${label}. I do not have current market prices.`;
  }
  if (catalogEntry)
    return `${label} usually costs ${formatPriceBand(catalogEntry.wine.priceBandEur, currency)}.`;
  if (!identity.style) return null;
  const [min, max] = identity.style.priceBandEur;
  const band = formatPriceBand({ min, max }, currency);
  return bottle
    ? `No price is recorded for ${label}. Wines of its style usually cost ${band}.`
    : `${label} usually costs ${band} a bottle, and famous names cost more.`;
}

export function describeOwnRating({ label, cellarWine }: WineTopic, context: ChatContext): string {
  return (cellarWine && describeRating(cellarWine, context)) ?? `You have not rated ${label} yet.`;
}
