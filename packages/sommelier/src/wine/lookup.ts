import { createLazyGetter, memoizeByText } from "@corkwell/domain/memoize";
import { normalizeText, tokenizeText } from "@corkwell/domain/text";
import { COUNTRIES } from "../knowledge/countries";
import { GRAPES } from "../knowledge/grapes/index";
import { PRODUCERS } from "../knowledge/producers/index";
import { REGIONS } from "../knowledge/regions/index";
import { STYLES } from "../knowledge/styles/index";
import type { Grape, Producer, Region, WineStyle } from "../knowledge/types";
import { createPhraseIndex, findExactMatch } from "./phrase-index";
import { listProducerPhrases, removeProducerTitles } from "./producer-names";

/** Returns the name of a knowledge entry, followed by its aliases or synonyms. */
export function listNames(entry: Grape | { name: string; aliases: readonly string[] }): string[] {
  return [entry.name, ...("synonyms" in entry ? entry.synonyms : entry.aliases)];
}

const getStylesById = createLazyGetter(() => new Map(STYLES.map((style) => [style.id, style])));
const getRegionIndex = createLazyGetter(() => createPhraseIndex(REGIONS, listNames));
const getCountryIndex = createLazyGetter(() =>
  createPhraseIndex(COUNTRIES, (country) => [
    ...listNames(country),
    country.code,
    ...(country.fieldAliases ?? []),
  ]),
);
export const getGrapeIndex = createLazyGetter(() => createPhraseIndex(GRAPES, listNames));
const getProducerIndex = createLazyGetter(() => createPhraseIndex(PRODUCERS, listProducerPhrases));

const getRegionPathsByName = createLazyGetter(() => {
  const paths = new Map<string | null, readonly Region[]>();
  for (const region of REGIONS) {
    paths.set(region.name, [region, ...(paths.get(region.parentName) ?? [])]);
  }
  return paths;
});

export function findStyle(styleId: string): WineStyle | null {
  return getStylesById().get(styleId) ?? null;
}

export function getStyle(styleId: string): WineStyle {
  const style = findStyle(styleId);
  if (!style) throw new Error(`styleId "${styleId}" is not in STYLES`);
  return style;
}

// Each finder matches a whole name or alias and ignores case, accents and punctuation.

export const findRegion = memoizeByText((name): Region | null =>
  findExactMatch(getRegionIndex(), tokenizeText(name)),
);

export const findGrape = memoizeByText((name): Grape | null =>
  findExactMatch(getGrapeIndex(), tokenizeText(name)),
);

/** Returns the ISO 3166 alpha-2 code of the country. */
export const findCountry = memoizeByText(
  (name): string | null => findExactMatch(getCountryIndex(), tokenizeText(name))?.code ?? null,
);

/** A title may be omitted or added, but not exchanged: "Domaine Latour" is not "Château Latour". */
export const findProducer = memoizeByText((name): Producer | null => {
  const exactMatch = findExactMatch(getProducerIndex(), tokenizeText(name));
  if (exactMatch) return exactMatch;
  const shortName = removeProducerTitles(name);
  const producer = findExactMatch(getProducerIndex(), shortName.split(" "));
  return producer && listNames(producer).map(normalizeText).includes(shortName) ? producer : null;
});

/** Returns `region`, followed by its ancestors from the parent upward. */
export function getRegionPath(region: Region): readonly Region[] {
  return getRegionPathsByName().get(region.name) ?? [region];
}

/** True if `region` is the region named `ancestorName` or one of its descendants. */
export function isWithinRegion(region: Region, ancestorName: string): boolean {
  return getRegionPath(region).some(({ name }) => name === ancestorName);
}
