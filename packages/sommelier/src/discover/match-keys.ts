import { memoizeByText } from "@corkwell/domain/memoize";
import { tokenizeText } from "@corkwell/domain/text";
import type { WineDescription } from "@corkwell/domain/wine";

/** Producer titles and appellation abbreviations, which shops and drinkers omit at will. */
const OPTIONAL_WORDS = new Set(
  tokenizeText(
    "chateau domaine bodega bodegas weingut tenuta maison winery vineyards estate " +
      "aoc aop doc docg doca igt igp nv magnum 75cl 750ml and the",
  ),
);
const VINTAGE_TOKEN = /^(19|20)\d\d$/;

/** Identifies the wine in a free string, whatever its vintage, word order and optional words. */
export const getMatchKey = memoizeByText((text) => {
  const tokens = tokenizeText(text).filter(
    (token) => !OPTIONAL_WORDS.has(token) && !VINTAGE_TOKEN.test(token),
  );
  return [...new Set(tokens)].sort().join(" ");
});

/** Returns the keys under which a shop may list `wine`: with or without its region and grape. */
export function listMatchKeys({ name, producer, region, grapes }: WineDescription): string[] {
  const regionName = region ?? "";
  const grapeName = grapes?.length === 1 ? grapes.join() : "";
  const suffixes = ["", regionName, grapeName, `${regionName} ${grapeName}`];
  return [...new Set(suffixes.map((suffix) => getMatchKey(`${producer ?? ""} ${name} ${suffix}`)))];
}

/** Indexes each wine under all its match keys. A wine's own name takes precedence. */
export function indexByMatchKey<Wine extends WineDescription>(
  wines: readonly Wine[],
): Map<string, Wine> {
  const winesByKey = new Map<string, Wine>();
  for (const wine of wines) {
    listMatchKeys(wine).forEach((key, index) => {
      if (index === 0 || !winesByKey.has(key)) winesByKey.set(key, wine);
    });
  }
  return winesByKey;
}
