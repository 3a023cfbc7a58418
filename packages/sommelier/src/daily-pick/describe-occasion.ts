import { memoizeByIdentity } from "@corkwell/domain/memoize";
import { tokenizeText } from "@corkwell/domain/text";
import type { CatalogEntry } from "../chat/catalog-entries";
import { findFoodMentions } from "../pairing/food-lookup";
import { FAMILIAR_FOOD_NAMES, suggestDishes } from "../pairing/suggest-dishes";
import { sampleItem } from "./random";
import { getSeason, isInSeason, type Season } from "./season";
import type { PickRequest } from "./types";

const SEASON_OCCASIONS: Record<Season, string> = {
  winter: "a winter evening",
  spring: "a spring day",
  summer: "a warm summer evening",
  autumn: "a cool autumn night",
};

const DISH_COUNT = 3;
const PAIRING_PHRASE =
  /\b(?:for|loves|beside|alongside|(?:lovely|perfect|good|best|go|goes|pour|drink)\b.* with) (.*)/;

/** True for "made for roast lamb", and false for a flavour such as "rich with chocolate". */
function hasPairingAdvice(description: string): boolean {
  const pairingText = PAIRING_PHRASE.exec(description)?.[1] ?? "";
  return findFoodMentions(tokenizeText(pairingText)).length > 0;
}

/** Omits regional dishes, each of which would need an explanation of its own. */
const listDishes = memoizeByIdentity(({ wine, identity }: CatalogEntry): string[] => {
  if (hasPairingAdvice(wine.description)) return [];
  return suggestDishes(identity, 4 * DISH_COUNT)
    .filter((name) => FAMILIAR_FOOD_NAMES.includes(name))
    .slice(0, DISH_COUNT);
});

/** Returns a phrase such as "a winter evening", or null if the wine does not suit the season. */
export function findSeasonOccasion(request: PickRequest, entry: CatalogEntry): string | null {
  const season = getSeason(request.date, request.country);
  return isInSeason(season, entry.identity.style) ? SEASON_OCCASIONS[season] : null;
}

export function describeOccasion(request: PickRequest, entry: CatalogEntry): string | undefined {
  const dish = sampleItem(request, "dish", listDishes(entry));
  if (!dish) return undefined;
  const occasion = findSeasonOccasion(request, entry);
  const phrasings = occasion
    ? [`Open it on ${occasion}, with ${dish}.`, `With ${dish}, it is just right for ${occasion}.`]
    : [`It would be lovely with ${dish}.`, `Pour it alongside ${dish}.`];
  return sampleItem(request, "occasion", [`Try it with ${dish}.`, ...phrasings]);
}
