import { createLazyGetter } from "@corkwell/domain/memoize";
import { isCountryCode } from "@corkwell/domain/countries";
import { normalizeText } from "@corkwell/domain/text";
import { getWineKey } from "@corkwell/domain/wine";
import { createWishlistWine } from "@corkwell/domain/wishlist";
import { vintageSchema } from "@corkwell/schemas/common";
import { MAX_FEATURED_TITLE_LENGTH, MAX_FEATURED_WINE_COUNT } from "@corkwell/schemas/shops";
import type { WishlistWine } from "@corkwell/schemas/wishlist";
import { LRUCache } from "lru-cache";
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

const MAX_CACHED_NAME_COUNT = 50_000;
const VINTAGE_PATTERN = /,?\s*\(?\b(?:(?<year>(?:19[3-9]|20\d)\d)|NV)\b\)?/;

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

function describeUncataloguedWine(fullName: string, identity: WineIdentity): WishlistWine {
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
function resolveWineName(name: string): ResolvedWine {
  const matchKey = getMatchKey(name);
  const catalogWine = getCatalogIndex().get(matchKey);
  const identity = catalogWine ? identifyCatalogWine(catalogWine) : identifyWine({ name });
  const wine = catalogWine
    ? createWishlistWine(catalogWine)
    : describeUncataloguedWine(name, identity);
  const matchKeys = catalogWine ? listMatchKeys(catalogWine) : [matchKey];
  return {
    id: createWineId(matchKeys),
    title: name,
    matchKeys,
    wineKey: getWineKey(wine),
    wine,
    identity,
  };
}

/** Keyed by name without the vintage, so all vintages of a wine share one entry. */
const resolvedNames = new LRUCache<string, ResolvedWine>({
  max: MAX_CACHED_NAME_COUNT,
  memoMethod: resolveWineName,
});

function resolveFeaturedWine(title: string): ResolvedWine {
  const resolvedName = resolvedNames.memo(title.replace(VINTAGE_PATTERN, "").trim() || title);
  const year = VINTAGE_PATTERN.exec(title)?.groups?.year;
  const vintage = vintageSchema.safeParse(year ? Number(year) : null).data ?? null;
  return { ...resolvedName, title, wine: { ...resolvedName.wine, vintage } };
}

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
