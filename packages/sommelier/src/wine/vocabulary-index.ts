import { createLazyGetter } from "@corkwell/domain/memoize";
import { COUNTRIES } from "../knowledge/countries";
import { GRAPES } from "../knowledge/grapes/index";
import { WINE_TERMS } from "../knowledge/label-vocabulary";
import { NAMED_WINES } from "../knowledge/named-wines";
import { PRODUCERS } from "../knowledge/producers/index";
import { REGIONS } from "../knowledge/regions/index";
import type { Country, Grape, NamedWine, Producer, Region, WineTerm } from "../knowledge/types";
import { listNames } from "./lookup";
import { createPhraseIndex } from "./phrase-index";
import { listProducerPhrases } from "./producer-names";

/** Exactly one of the optional fields is set. */
export interface VocabularyEntry {
  phrases: readonly string[];
  term?: WineTerm;
  grape?: Grape;
  region?: Region;
  country?: Country;
  namedWine?: NamedWine;
  producer?: Producer;
}

/** Returns the names of `region` that can be matched within free text. */
export function listRegionPhrases(region: Region): readonly string[] {
  return region.isAmbiguousName ? region.aliases : listNames(region);
}

/**
 * One index over every kind of entry, so that a longer phrase masks the shorter ones within it:
 * "Château Cheval Blanc" has no colour term, and "Vino Nobile di Montepulciano" has no grape.
 * For an identical phrase, the kind that is listed first has priority.
 */
export const getVocabularyIndex = createLazyGetter(() =>
  createPhraseIndex<VocabularyEntry>(
    [
      ...WINE_TERMS.map((term) => ({ term, phrases: listNames(term) })),
      ...GRAPES.map((grape) => ({ grape, phrases: listNames(grape) })),
      ...REGIONS.map((region) => ({ region, phrases: listRegionPhrases(region) })),
      ...COUNTRIES.map((country) => ({ country, phrases: listNames(country) })),
      ...NAMED_WINES.map((namedWine) => ({ namedWine, phrases: [namedWine.name] })),
      ...PRODUCERS.map((producer) => ({ producer, phrases: listProducerPhrases(producer) })),
    ],
    (entry) => entry.phrases,
  ),
);
