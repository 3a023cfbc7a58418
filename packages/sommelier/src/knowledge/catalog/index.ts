import type { CatalogWine } from "./types";

export const CATALOG_WINES: readonly CatalogWine[] = [];
