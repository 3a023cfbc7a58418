import { convertPriceBand } from "@corkwell/domain/money";
import type { ChatMessage, MessageKind } from "@corkwell/schemas/chat";
import type { WineSummary } from "@corkwell/schemas/common";
import type { CatalogWine } from "../knowledge/catalog/types";
import type { Reply } from "./types";

export const PARAGRAPH_SEPARATOR = "\n\n";

export interface MessageContent extends Pick<
  ChatMessage,
  "text" | "citedBottles" | "winesToBuy" | "suggestions"
> {
  kind: MessageKind;
}

function summarizeWine(wine: WineSummary | CatalogWine): WineSummary {
  const { name, producer, region, country, colour } = wine;
  const { vintage, labelImageKey } =
    "vintage" in wine ? wine : { vintage: null, labelImageKey: null };
  return {
    name,
    producer,
    vintage,
    region,
    country,
    colour,
    grapes: [...wine.grapes],
    labelImageKey,
  };
}

/** Converts `reply` to its API form. A bottle that is out of stock never gets a card. */
export function renderReply(
  { kind, paragraphs, suggestions }: Reply,
  currency: string,
): MessageContent {
  return {
    kind,
    suggestions,
    text: paragraphs.map(({ text }) => text).join(PARAGRAPH_SEPARATOR),
    citedBottles: paragraphs.flatMap(({ bottles = [] }, paragraphIndex) =>
      bottles
        .filter(({ wine }) => wine.bottle.quantity > 0)
        .map(({ wine: { bottle }, matchScore }) => ({
          bottleId: bottle.id,
          wine: summarizeWine(bottle),
          matchScore: matchScore ?? null,
          paragraphIndex,
        })),
    ),
    winesToBuy: paragraphs.flatMap(({ winesToBuy = [] }, paragraphIndex) =>
      winesToBuy.map(({ wine, reason }) => ({
        catalogId: wine.id,
        wine: summarizeWine(wine),
        reason,
        priceBand: convertPriceBand(wine.priceBandEur, currency),
        paragraphIndex,
      })),
    ),
  };
}
