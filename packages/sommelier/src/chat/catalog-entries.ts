import { getWineKey } from "@corkwell/domain/wine";
import { CATALOG_WINES } from "../knowledge/catalog";
import type { CatalogWine } from "../knowledge/catalog/types";
import { hasStyle, type StyledIdentity } from "../pairing/types";
import { identifyCatalogWine } from "../taste/catalog-identity";
import { createSearchText } from "./cellar-wine";

export interface CatalogEntry {
  wine: CatalogWine;
  identity: StyledIdentity;
  wineKey: string;
  searchText: string;
  /** The middle of the price band. */
  priceEur: number;
}

export const CATALOG_ENTRIES: readonly CatalogEntry[] = CATALOG_WINES.flatMap((wine) => {
  const identity = identifyCatalogWine(wine);
  if (!hasStyle(identity)) return [];
  return {
    wine,
    identity,
    wineKey: getWineKey(wine),
    searchText: createSearchText(wine),
    priceEur: (wine.priceBandEur.min + wine.priceBandEur.max) / 2,
  };
});
