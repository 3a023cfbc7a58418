import { convertCurrency } from "@corkwell/domain/money";
import { normalizeText } from "@corkwell/domain/text";
import type { DrinkingWindow } from "@corkwell/domain/window-status";
import { getWineKey, type WineDescription } from "@corkwell/domain/wine";
import type { Bottle } from "@corkwell/schemas/bottles";
import type { QualityLevel, WineIdentity } from "../knowledge/types";
import { suggestDrinkingWindow } from "../wine/drinking-window";
import { identifyWine } from "../wine/identify-wine";
import type { CellarWine } from "./types";

/** Where a wine of each quality level lies in its style's price band. */
const PRICE_BAND_POSITIONS: Record<QualityLevel, number> = {
  basic: 0,
  standard: 0.25,
  premium: 0.6,
  top: 1,
};

export function estimatePriceEur({ style, qualityLevel }: WineIdentity): number {
  const [minimumEur, maximumEur] = style?.priceBandEur ?? [0, 0];
  return minimumEur + (maximumEur - minimumEur) * PRICE_BAND_POSITIONS[qualityLevel];
}

export function createCellarWine(bottle: Bottle): CellarWine {
  const identity = identifyWine(bottle);
  const { style, sweetness, region, country, grapes, qualityLevel } = identity;
  const pricePaidEur =
    bottle.pricePaid === null ? null : convertCurrency(bottle.pricePaid, bottle.currency, "EUR");
  return {
    bottle,
    identity,
    wineKey: getWineKey(bottle),
    identityKey: [style?.id, sweetness, region?.name, country, grapes, qualityLevel].join("|"),
    searchText: createSearchText(bottle),
    priceEur: pricePaidEur || estimatePriceEur(identity),
    window: getDrinkingWindow(bottle),
  };
}

export function hasOwnWindow({ windowFrom, windowTo }: Bottle): boolean {
  return windowFrom !== null || windowTo !== null;
}

function getDrinkingWindow(bottle: Bottle): DrinkingWindow {
  if (hasOwnWindow(bottle) || bottle.vintage === null) return bottle;
  return suggestDrinkingWindow(bottle, new Date(bottle.createdAt).getUTCFullYear()) ?? bottle;
}

export function createSearchText({ producer, name, vintage, region }: WineDescription): string {
  return ` ${normalizeText([producer, name, vintage, region].join(" "))} `;
}
