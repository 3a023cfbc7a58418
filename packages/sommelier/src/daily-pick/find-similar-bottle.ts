import { getWindowStatus, type DrinkingWindow } from "@corkwell/domain/window-status";
import type { WineDescription } from "@corkwell/domain/wine";
import { CATALOG_ENTRIES } from "../chat/catalog-entries";
import { findSimilarWines } from "./similar-wines";

/** Returns the bottle closest to the catalog wine. One that is ready to drink takes precedence. */
export function findSimilarBottle<Bottle extends WineDescription & DrinkingWindow>(
  catalogId: string,
  bottles: readonly Bottle[],
  currentYear: number,
): Bottle | undefined {
  const entry = CATALOG_ENTRIES.find(({ wine }) => wine.id === catalogId);
  if (!entry) return undefined;
  const similarBottles = findSimilarWines(entry.identity, bottles).map(({ wine }) => wine);
  return (
    similarBottles.find((bottle) => getWindowStatus(bottle, currentYear) === "ready") ??
    similarBottles[0]
  );
}
