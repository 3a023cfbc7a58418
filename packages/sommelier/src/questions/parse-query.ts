import { createLazyGetter } from "@corkwell/domain/memoize";
import {
  BACKGROUND_WORDS,
  COLOUR_GROUPS,
  GENERIC_WORDS,
  RELATED_WORD_GROUPS,
} from "../knowledge/explanations/search-vocabulary";
import { correctSpelling } from "./correct-spelling";
import { ENGLISH_WORDS } from "./english-words";
import { getExplanationIndex } from "./explanation-index";
import { convertWordsToTerms, extractTerms, extractWords } from "./search-terms";

export interface QueryTerm {
  term: string;
  weight: number;
  relatedTerms: string[];
}

/** Bounds the search time. The last terms are kept, since a question follows its background. */
const MAX_TERM_COUNT = 40;
const SHORT_QUERY_TERM_COUNT = 7;
const BACKGROUND_TERM_FACTOR = 0.45;
const WINE_NAME_FACTOR = 0.7;
const GENERIC_TERM_FACTOR = 0.7;
/** Keeps one rare word from outweighing the rest of a question. */
const DOCUMENT_COUNT_SMOOTHING = 2;

const genericTerms = new Set(GENERIC_WORDS.flatMap(extractTerms));
const relatedTermGroups = RELATED_WORD_GROUPS.map((group) => group.flatMap(extractTerms));
const colourTermGroups = COLOUR_GROUPS.map((group) => group.flatMap(extractTerms));
const wineNameTerms = new Set(colourTermGroups.flatMap((group) => group.slice(1)));
const backgroundTerms = new Set(BACKGROUND_WORDS.flatMap(extractTerms));

export function isSpecificTerm(term: string): boolean {
  return !genericTerms.has(term) && !backgroundTerms.has(term);
}

/** Returns the smoothed inverse document frequency of `term`, reduced for generic words. */
function calculateTermWeight(term: string): number {
  const { entries, documentCounts } = getExplanationIndex();
  const documentCount = (documentCounts.get(term) ?? 0) + DOCUMENT_COUNT_SMOOTHING;
  const weight = Math.log(1 + entries.length / documentCount);
  return genericTerms.has(term) ? weight * GENERIC_TERM_FACTOR : weight;
}

const getIndexedTermWeights = createLazyGetter(() => {
  const terms = [...getExplanationIndex().documentCounts.keys()];
  return new Map(terms.map((term) => [term, calculateTermWeight(term)]));
});

export function getTermWeight(term: string): number {
  return getIndexedTermWeights().get(term) ?? calculateTermWeight(term);
}

function findRelatedTerms(term: string): string[] {
  const siblingTerms = relatedTermGroups.filter((group) => group.includes(term)).flat();
  const colourTerms = colourTermGroups
    .filter((group) => group.includes(term))
    .flatMap((group) => ["wine", ...group.slice(0, 1)]);
  return [...siblingTerms, ...colourTerms].filter((relatedTerm) => relatedTerm !== term);
}

function correctUnknownWord(word: string): string {
  if (ENGLISH_WORDS.has(word)) return word;
  const { documentCounts, dictionary } = getExplanationIndex();
  const isKnown = convertWordsToTerms([word]).every(
    (term) => documentCounts.has(term) || backgroundTerms.has(term),
  );
  return isKnown ? word : correctSpelling(word, dictionary);
}

/** Returns a factor from 0 to 1 that is low when `term` is unlikely to be the query's subject. */
function getSubjectFactor(term: string, termCount: number): number {
  // In a long message, a word that no phrasing uses is more likely background than subject.
  const lengthFactor = getExplanationIndex().questionTerms.has(term)
    ? 1
    : Math.min(1, SHORT_QUERY_TERM_COUNT / termCount) ** 2;
  if (backgroundTerms.has(term)) return lengthFactor * BACKGROUND_TERM_FACTOR;
  return wineNameTerms.has(term) ? lengthFactor * WINE_NAME_FACTOR : lengthFactor;
}

/** Returns the distinct weighted search terms of `text`, with typos corrected. */
export function parseQuery(text: string): QueryTerm[] {
  const terms = convertWordsToTerms(extractWords(text).map(correctUnknownWord));
  return [...new Set(terms.slice(-MAX_TERM_COUNT))].map((term) => ({
    term,
    weight: getTermWeight(term) * getSubjectFactor(term, terms.length),
    relatedTerms: findRelatedTerms(term),
  }));
}
