import { createLazyGetter } from "@corkwell/domain/memoize";
import { COUNTRIES } from "../knowledge/countries";
import { GRAPES } from "../knowledge/grapes/index";
import {
  APPELLATION_PHRASES,
  BOTTLING_PHRASES,
  FOUNDING_YEAR_WORDS,
  LEGAL_PHRASES,
  PRODUCER_PREFIXES,
  PRODUCER_SUFFIXES,
  VINTAGE_WORDS,
  WINE_TERMS,
} from "../knowledge/label-vocabulary";
import {
  AWARD_WORDS,
  COMPANY_FORMS,
  CUVEE_MARKERS,
  DESCRIPTIVE_PHRASES,
  NAME_PARTICLES,
  OTHER_PRODUCT_WORDS,
  PRODUCER_ROLES,
} from "../knowledge/label-wording";
import { REGIONS } from "../knowledge/regions/index";
import type { Country, Grape, Region, WineTerm } from "../knowledge/types";
import { listNames } from "../wine/lookup";
import {
  createFuzzyIndex,
  findFuzzyMatches,
  getMaxCost,
  selectDisjointMatches,
  type FuzzyMatch,
  type FuzzyPattern,
} from "./fuzzy-search";
import { compactText, listSearchKeys, type LabelCharacter, type Span } from "./label-text";
import type { LabelLine } from "./layout";
import { rankBy } from "./scoring";

const PHRASES_BY_KIND = {
  prefix: PRODUCER_PREFIXES,
  // "&" is not matched, so its spelling goes first, before the abbreviation of "et" claims the key.
  suffix: rankBy(PRODUCER_SUFFIXES, (suffix) => Number(suffix.includes("&"))),
  bottling: [...BOTTLING_PHRASES, ...PRODUCER_ROLES],
  appellation: APPELLATION_PHRASES,
  founding: FOUNDING_YEAR_WORDS,
  harvest: VINTAGE_WORDS,
  legal: LEGAL_PHRASES,
  company: COMPANY_FORMS,
  cuvee: CUVEE_MARKERS,
  description: DESCRIPTIVE_PHRASES,
  award: AWARD_WORDS,
  otherProduct: OTHER_PRODUCT_WORDS,
};

export type TokenKind =
  | keyof typeof PHRASES_BY_KIND
  | "term"
  | "grape"
  | "region"
  | "country"
  | "particle"
  | "number"
  | "word";

interface Meaning {
  kind: TokenKind;
  /** The vocabulary's spelling, or the printed text of a particle, number or word. */
  text: string;
  term?: WineTerm;
  grape?: Grape;
  region?: Region;
  country?: Country;
}

/** A vocabulary phrase, or a single word outside the vocabulary. */
export interface LabelToken extends Meaning, Span {
  /** The line of the first character. */
  line: LabelLine;
  /** Index of the first character in `line.text`. */
  offset: number;
  /** The printed spaces and punctuation between the previous token of the line and this one. */
  separator: string;
  /** Edit cost of the vocabulary match; 0 for any other token. */
  cost: number;
}

interface VocabularyPattern extends FuzzyPattern {
  meaning: Meaning;
}

/** For an identical phrase, the meaning that is listed first has priority. */
export const getVocabulary = createLazyGetter((): Meaning[] => [
  ...WINE_TERMS.flatMap((term) =>
    listNames(term).map((text): Meaning => ({ kind: "term", text, term })),
  ),
  ...GRAPES.flatMap((grape) =>
    listNames(grape).map((text): Meaning => ({ kind: "grape", text, grape })),
  ),
  ...REGIONS.flatMap((region) =>
    listNames(region).map((text): Meaning => ({ kind: "region", text, region })),
  ),
  ...COUNTRIES.flatMap((country) =>
    listNames(country).map((text): Meaning => ({ kind: "country", text, country })),
  ),
  ...Object.entries(PHRASES_BY_KIND).flatMap(([kind, phrases]) =>
    phrases.map((text) => ({ kind: kind as TokenKind, text })),
  ),
]);

const getVocabularyIndex = createLazyGetter(() =>
  createFuzzyIndex(
    getVocabulary().flatMap((meaning) =>
      listSearchKeys(meaning.text).map((key): VocabularyPattern => ({
        key,
        maxCost: getMaxCost(key.length),
        meaning,
      })),
    ),
  ),
);

/** OCR drops the accent that tells "Rosé" from the flower in "La Rose". */
function isFlowerName(
  { pattern, start }: FuzzyMatch<VocabularyPattern>,
  characters: readonly LabelCharacter[],
): boolean {
  const character = characters[start];
  return (
    pattern.key === "rose" &&
    /\b(la|the) $/i.test(character?.line.text.slice(0, character.offset) ?? "")
  );
}

function classifyWord(text: string): Meaning {
  if (/\d/.test(text)) return { kind: "number", text };
  return { kind: NAME_PARTICLES.includes(compactText(text)) ? "particle" : "word", text };
}

export function tokenizeLabel(characters: readonly LabelCharacter[]): LabelToken[] {
  const matches = selectDisjointMatches(findFuzzyMatches(getVocabularyIndex(), characters)).filter(
    (match) => !isFlowerName(match, characters),
  );
  const matchesByStart = new Map(matches.map((match) => [match.start, match]));
  const tokens: LabelToken[] = [];

  characters.forEach(({ line, offset }, start) => {
    if (start < (tokens.at(-1)?.end ?? 0)) return;
    const match = matchesByStart.get(start);
    let end = match?.end ?? start + 1;
    while (!match && characters[end]?.boundary === "none" && !matchesByStart.has(end)) end++;
    const printedText = line.text.slice(offset, (characters[end - 1]?.offset ?? offset) + 1);
    tokens.push({
      ...(match?.pattern.meaning ?? classifyWord(printedText)),
      start,
      end,
      line,
      offset,
      separator: /[^\p{L}\d]*$/u.exec(line.text.slice(0, offset))?.[0] ?? "",
      cost: match?.cost ?? 0,
    });
  });
  return tokens;
}

export function hasKind(token: LabelToken | undefined, ...kinds: TokenKind[]): boolean {
  return token !== undefined && kinds.includes(token.kind);
}
