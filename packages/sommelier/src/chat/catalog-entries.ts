import { getWineKey } from "@corkwell/domain/wine";
import { CATALOG_WINES } from "../knowledge/catalog";
import type { CatalogWine } from "../knowledge/catalog/types";
import type { StyledIdentity } from "../pairing/types";
import { identifyWine } from "../wine/identify-wine";
import { getStyle } from "../wine/lookup";
import { createSearchText } from "./cellar-wine";

export interface CatalogEntry {
  wine: CatalogWine;
  identity: StyledIdentity;
  wineKey: string;
  searchText: string;
  /** The middle of the price band. */
  priceEur: number;
}

export const CATALOG_ENTRIES: readonly CatalogEntry[] = CATALOG_WINES.map((wine) => {
  const style = getStyle(wine.styleId);
  return {
    wine,
    identity: { ...identifyWine(wine), style, sweetness: style.sweetness },
    wineKey: getWineKey(wine),
    searchText: createSearchText(wine),
    priceEur: (wine.priceBandEur.min + wine.priceBandEur.max) / 2,
  };
});
