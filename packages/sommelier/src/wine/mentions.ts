import { createLazyGetter } from "@corkwell/domain/memoize";
import { tokenizeText } from "@corkwell/domain/text";
import { COUNTRIES } from "../knowledge/countries";
import { REGIONS } from "../knowledge/regions/index";
import { STYLES } from "../knowledge/styles/index";
import type { Country, Grape, Producer, Region, WineStyle } from "../knowledge/types";
import { getGrapeIndex, listNames } from "./lookup";
import { createPhraseIndex, findMentions, type Mention } from "./phrase-index";
import { getVocabularyIndex, listRegionPhrases } from "./vocabulary-index";

const getRegionIndex = createLazyGetter(() => createPhraseIndex(REGIONS, listRegionPhrases));
const getCountryIndex = createLazyGetter(() => createPhraseIndex(COUNTRIES, listNames));
const getStyleIndex = createLazyGetter(() => createPhraseIndex(STYLES, (style) => [style.name]));

export function findRegionMentions(text: string): Mention<Region>[] {
  return findMentions(getRegionIndex(), tokenizeText(text));
}

export function findGrapeMentions(text: string): Mention<Grape>[] {
  return findMentions(getGrapeIndex(), tokenizeText(text));
}

export function findCountryMentions(text: string): Mention<Country>[] {
  return findMentions(getCountryIndex(), tokenizeText(text));
}

export function findStyleMentions(text: string): Mention<WineStyle>[] {
  return findMentions(getStyleIndex(), tokenizeText(text));
}

/** Omits a phrase that is also a region, grape or term: "Margaux" alone is not the château. */
export function findProducerMentions(text: string): Mention<Producer>[] {
  return findMentions(getVocabularyIndex(), tokenizeText(text)).flatMap((mention) =>
    mention.value.producer ? [{ ...mention, value: mention.value.producer }] : [],
  );
}
