import { createLazyGetter, memoizeByText } from "@corkwell/domain/memoize";
import { isCountryCode } from "@corkwell/domain/countries";
import { normalizeText } from "@corkwell/domain/text";
import { getWineKey } from "@corkwell/domain/wine";
import { createWishlistWine } from "@corkwell/domain/wishlist";
import { vintageSchema } from "@corkwell/schemas/common";
import { MAX_FEATURED_TITLE_LENGTH, MAX_FEATURED_WINE_COUNT } from "@corkwell/schemas/shops";
import type { WishlistWine } from "@corkwell/schemas/wishlist";
import { hash } from "node:crypto";
import { CATALOG_WINES } from "../knowledge/catalog/index";
import type { WineIdentity } from "../knowledge/types";
import { identifyCatalogWine } from "../taste/catalog-identity";
import { scoreTasteMatch } from "../taste/score-taste-match";
import type { CommunityRating, Palate } from "../taste/types";
import { identifyWine } from "../wine/identify-wine";
import { listNames } from "../wine/lookup";
import { getMatchKey, indexByMatchKey, listMatchKeys } from "./match-keys";

export interface ResolvedWine {
  /** A UUID derived from `matchKeys`. */
  id: string;
  title: string;
  matchKeys: string[];
  /** `getWineKey(wine)`. */
  wineKey: string;
  wine: WishlistWine;
  identity: WineIdentity;
}

export interface MatchedWine extends ResolvedWine {
  matchScore: number | null;
}

const getCatalogIndex = createLazyGetter(() => indexByMatchKey(CATALOG_WINES));

function createWineId(matchKeys: readonly string[]): string {
  return hash("sha256", matchKeys.join()).replace(
    /^(.{8})(.{4})(.{4})(.{4})(.{12}).*/,
    "$1-$2-$3-$4-$5",
  );
}

function startsWithName(text: string, name: string): boolean {
  return (
    text[name.length] === " " && normalizeText(text.slice(0, name.length)) === normalizeText(name)
  );
}

function describeUncataloguedWine(title: string, identity: WineIdentity): WishlistWine {
  const vintagePattern = new RegExp(`,?\\s*\\(?\\b${identity.vintage ?? "NV"}\\b\\)?`);
  const fullName = title.replace(vintagePattern, "").trim() || title;
  const producerNames = identity.producer ? listNames(identity.producer) : [];
  const producer = producerNames.find((name) => startsWithName(fullName, name)) ?? "";
  return createWishlistWine({
    name: fullName.slice(producer.length).trim(),
    producer,
    region: identity.region?.name,
    country: isCountryCode(identity.country ?? "") ? identity.country : "",
    colour: identity.colour,
    grapes: identity.grapes,
  });
}

/** A catalog wine takes the catalog's identity, so it scores as it does in the daily pick. */
const resolveFeaturedWine = memoizeByText((title): ResolvedWine => {
  const titleIdentity = identifyWine({ name: title });
  const catalogWine = getCatalogIndex().get(getMatchKey(title));
  const wine = catalogWine
    ? createWishlistWine(catalogWine)
    : describeUncataloguedWine(title, titleIdentity);
  const matchKeys = listMatchKeys(catalogWine ?? { name: title });
  return {
    id: createWineId(matchKeys),
    title,
    matchKeys,
    wineKey: getWineKey(wine),
    wine: { ...wine, vintage: vintageSchema.safeParse(titleIdentity.vintage).data ?? null },
    identity: catalogWine ? identifyCatalogWine(catalogWine) : titleIdentity,
  };
});

/** Staff edit `featured` by hand, so the limits apply here and blank entries are skipped. */
export function resolveFeaturedWines(featured: readonly string[]): ResolvedWine[] {
  const titles = new Set(
    featured.map((title) => title.slice(0, MAX_FEATURED_TITLE_LENGTH).trim()).filter(Boolean),
  );
  return [...titles].slice(0, MAX_FEATURED_WINE_COUNT).map(resolveFeaturedWine);
}

export function matchFeaturedWine(
  resolvedWine: ResolvedWine,
  palate: Palate | null,
  communityRating?: CommunityRating,
): MatchedWine {
  const { identity } = resolvedWine;
  const match = palate && identity.style && scoreTasteMatch(palate, identity, communityRating);
  return { ...resolvedWine, matchScore: match?.score ?? null };
}
