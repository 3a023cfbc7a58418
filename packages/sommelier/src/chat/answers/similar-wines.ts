import { takeDistinct } from "../../pairing/take-distinct";
import { hasStyle } from "../../pairing/types";
import { hasSameGrape, measureWineDistance } from "../../pairing/wine-distance";
import { CATALOG_ENTRIES } from "../catalog-entries";
import { estimatePriceEur } from "../cellar-wine";
import { formatPurchase } from "../recommendations/recommendation-wording";
import { CHEAPER_PATTERN, INEXPENSIVE_PATTERN } from "../recommendations/request";
import type { CellarWine, Paragraph, Turn } from "../types";
import { matchesCriteria } from "../wine-criteria";
import type { WineTopic } from "../wine-topics";
import { formatBoldName, joinSentences } from "../wording";

const MAX_CELLAR_DISTANCE = 4;
const PURCHASE_COUNT = 3;

type Candidate = Pick<CellarWine, "identity" | "wineKey" | "priceEur">;

/** The same wine is often typed differently, so its producer and style also identify it. */
function isSameCuvee({ wineKey, identity }: Candidate, topic: WineTopic): boolean {
  const { producer, style } = topic.identity;
  return (
    wineKey === topic.wineKey ||
    (producer !== null && producer === identity.producer && style === identity.style)
  );
}

/** Names the closest wines in the catalog, and the closest in the cellar if one is near. */
export function describeSimilarWines(topic: WineTopic, { message, context }: Turn): Paragraph[] {
  const { identity, reference, label } = topic;
  if (!hasStyle(identity)) return [];
  const priceEur = topic.priceEur ?? estimatePriceEur(identity);
  const rankCandidates = <Wine extends Candidate>(
    wines: readonly Wine[],
  ): { wine: Wine; distance: number }[] =>
    wines
      .flatMap((wine) => {
        const isTopic =
          "subject" in reference
            ? matchesCriteria(wine.identity, reference.subject)
            : isSameCuvee(wine, topic);
        if (isTopic || !hasStyle(wine.identity) || wine.identity.colour !== identity.colour)
          return [];
        const priceDistance = Math.abs(Math.log2(wine.priceEur / priceEur));
        return { wine, distance: measureWineDistance(identity, wine.identity) + priceDistance };
      })
      .sort((left, right) => left.distance - right.distance);

  const isCheaper = CHEAPER_PATTERN.test(message.text) || INEXPENSIVE_PATTERN.test(message.text);
  const maxEur = message.budget?.maxEur ?? (isCheaper ? priceEur : Infinity);
  const entries = rankCandidates(
    CATALOG_ENTRIES.filter(({ wine }) => wine.priceBandEur.max <= maxEur),
  ).map(({ wine }) => wine);
  const paragraphs: Paragraph[] = takeDistinct(
    entries,
    (entry) => entry.identity.style,
    PURCHASE_COUNT,
  ).map((entry, index) => ({
    text: joinSentences(
      `${index === 0 ? `If you like ${label}, try` : "Or"} the ${formatPurchase(entry, context)}.`,
      entry.wine.description,
    ),
    winesToBuy: [
      {
        wine: entry.wine,
        reason: hasSameGrape(identity, entry.identity) ? "Same grape" : "Similar style",
      },
    ],
  }));

  const [closest] = rankCandidates(context.cellar);
  if (closest && closest.distance <= MAX_CELLAR_DISTANCE) {
    const { wine } = closest;
    paragraphs.push({
      text: `The closest in your own cellar is the ${formatBoldName(wine.bottle)}.`,
      bottles: [{ wine }],
    });
  }
  return paragraphs;
}
