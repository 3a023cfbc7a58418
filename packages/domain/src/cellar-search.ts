import Fuse from "fuse.js";
import { getCountryName } from "./countries";
import { memoizeByIdentity } from "./memoize";
import { normalizeText, tokenizeText } from "./text";
import { formatVintage, type WineDescription } from "./wine";

const MIN_CORRECTABLE_WORD_LENGTH = 4;
/** In a shorter word, one different letter usually makes another word: "rose" and "Mosel". */
const MIN_WRONG_LETTER_WORD_LENGTH = 5;
const MAX_CORRECTION_CANDIDATE_COUNT = 60;
/** Fuse scores are edits per letter. This admits one swap of adjacent letters in five. */
const MAX_CORRECTION_SCORE = 0.4;

export interface SearchableBottle extends WineDescription {
  bin: string;
}

interface VocabularyEntry {
  word: string;
  letterMask: number;
}

export interface SearchIndex<Row> {
  rows: readonly { bottle: Row; searchText: string }[];
  vocabulary: readonly VocabularyEntry[];
}

const getSearchText = memoizeByIdentity((bottle: SearchableBottle) =>
  normalizeText(
    [
      bottle.name,
      bottle.producer,
      formatVintage(bottle.vintage),
      bottle.region,
      getCountryName(bottle.country ?? ""),
      bottle.colour,
      bottle.grapes?.join(" "),
      bottle.bin,
    ].join(" "),
  ),
);

/** Returns a bit set of the letters in `word`. */
function getLetterMask(word: string): number {
  let letterMask = 0;
  for (let index = 0; index < word.length; index++) {
    letterMask |= 1 << (word.charCodeAt(index) % 32);
  }
  return letterMask;
}

/** Words with digits are never corrected: 2018 is not a misspelling of 2019. */
function isCorrectable(word: string): boolean {
  return word.length >= MIN_CORRECTABLE_WORD_LENGTH && !/\d/.test(word);
}

export function buildSearchIndex<Row extends SearchableBottle>(
  bottles: readonly Row[],
): SearchIndex<Row> {
  const rows = bottles.map((bottle) => ({ bottle, searchText: getSearchText(bottle) }));
  const words = new Set(
    rows
      .map((row) => row.searchText)
      .join(" ")
      .split(" "),
  );
  const vocabulary = [...words]
    .filter(isCorrectable)
    .map((word) => ({ word, letterMask: getLetterMask(word) }));
  return { rows, vocabulary };
}

/**
 * Returns the words that start like `typedWord` and lack at most one of its letters, those that
 * lack none first. Fuse is too slow without a JIT to score the whole vocabulary.
 */
function listCorrectionCandidates(
  vocabulary: readonly VocabularyEntry[],
  typedWord: string,
): string[] {
  const typedMask = getLetterMask(typedWord);
  const completeMatches: string[] = [];
  const partialMatches: string[] = [];
  for (const { word, letterMask } of vocabulary) {
    const missingMask = typedMask & ~letterMask;
    const lacksSeveralLetters = (missingMask & (missingMask - 1)) !== 0;
    if (lacksSeveralLetters || word.length < typedWord.length - 2) continue;
    if (word[0] !== typedWord[0] && !word.slice(0, 5).includes(typedWord.slice(2, 4))) continue;
    if (missingMask === 0) completeMatches.push(word);
    else if (typedWord.length >= MIN_WRONG_LETTER_WORD_LENGTH) partialMatches.push(word);
  }
  return completeMatches.concat(partialMatches).slice(0, MAX_CORRECTION_CANDIDATE_COUNT);
}

/** Returns the words of `vocabulary` that are the fewest edits away from `typedWord`. */
function findCorrections(vocabulary: readonly VocabularyEntry[], typedWord: string): string[] {
  if (!isCorrectable(typedWord)) return [];
  const results = new Fuse(listCorrectionCandidates(vocabulary, typedWord), {
    includeScore: true,
    ignoreLocation: true,
    threshold: MAX_CORRECTION_SCORE,
  }).search(typedWord);
  return results.filter(({ score }) => score === results[0]?.score).map(({ item }) => item);
}

/**
 * Returns the bottles that contain every word of `query`, in index order. Case and accents are
 * ignored, and a word that no bottle contains is treated as a typo.
 */
export function searchBottles<Row>(index: SearchIndex<Row>, query: string): Row[] {
  let matchingRows = index.rows;
  for (const word of tokenizeText(query)) {
    const containsWord = (row: { searchText: string }): boolean => row.searchText.includes(word);
    const exactRows = matchingRows.filter(containsWord);
    if (exactRows.length > 0 || index.rows.some(containsWord)) {
      matchingRows = exactRows;
      continue;
    }
    const corrections = findCorrections(index.vocabulary, word);
    if (corrections.length === 0) return [];
    matchingRows = matchingRows.filter(({ searchText }) =>
      corrections.some((correction) => searchText.includes(correction)),
    );
  }
  return matchingRows.map((row) => row.bottle);
}
