import { memoizeByIdentity } from "@corkwell/domain/memoize";
import type { CatalogWine } from "../knowledge/catalog/types";
import type { WineIdentity } from "../knowledge/types";
import { identifyWine } from "../wine/identify-wine";
import { getStyle } from "../wine/lookup";

/** The catalog's `styleId` wins, because a name does not always state sweetness or oak. */
export const identifyCatalogWine = memoizeByIdentity((wine: CatalogWine): WineIdentity => {
  const identity = identifyWine(wine);
  if (identity.style?.id === wine.styleId) return identity;
  const style = getStyle(wine.styleId);
  return { ...identity, style, sweetness: style.sweetness };
});
