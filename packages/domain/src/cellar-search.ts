import Fuse from "fuse.js";
import { getCountryName } from "./countries";
import { tokenizeText } from "./text";
import { formatVintage, type WineDescription } from "./wine";

const MIN_CORRECTABLE_WORD_LENGTH = 4;
/** In a shorter word, one different letter usually makes another word: "rose" and "Mosel". */
const MIN_WRONG_LETTER_WORD_LENGTH = 5;
const MAX_CORRECTION_CANDIDATE_COUNT = 25;
/** Fuse scores are edits per letter. This admits one edit in three letters. */
const MAX_CORRECTION_SCORE = 0.34;

export interface SearchableBottle extends WineDescription {
  bin: string;
}

interface Term {
  /** A normalized word. Spellings that differ before normalization are separate terms. */
  word: string;
  letterMask: number;
  rowIndexes: readonly number[];
}

/** An inverted index: a keystroke scans the distinct words instead of the rows. */
export interface SearchIndex<Row> {
  rows: readonly Row[];
  terms: readonly Term[];
  /** The terms that each word of the previous query matched. A keystroke changes only one word. */
  previousMatches: Map<string, readonly Term[]>;
}

function listSearchWords(bottle: SearchableBottle): string[] {
  const { name, producer, vintage, region, country, colour, grapes, bin } = bottle;
  return [
    name,
    producer,
    formatVintage(vintage),
    region,
    getCountryName(country ?? ""),
    colour,
    grapes?.join(" "),
    bin,
  ]
    .join(" ")
    .split(" ");
}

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
  rows: readonly Row[],
): SearchIndex<Row> {
  const rowIndexesBySpelling = new Map<string, number[]>();
  rows.forEach((row, rowIndex) => {
    for (const spelling of listSearchWords(row)) {
      const rowIndexes = rowIndexesBySpelling.get(spelling);
      if (rowIndexes) rowIndexes.push(rowIndex);
      else rowIndexesBySpelling.set(spelling, [rowIndex]);
    }
  });
  const terms = [...rowIndexesBySpelling].flatMap(([spelling, rowIndexes]) =>
    tokenizeText(spelling).map((word) => ({ word, letterMask: getLetterMask(word), rowIndexes })),
  );
  return { rows, terms, previousMatches: new Map() };
}

/**
 * Returns the terms that start like `typedWord` and lack at most one of its letters, those that
 * lack none first. Fuse is too slow without a JIT to score every term.
 */
function listCorrectionCandidates(terms: readonly Term[], typedWord: string): Term[] {
  const typedMask = getLetterMask(typedWord);
  const completeMatches: Term[] = [];
  const partialMatches: Term[] = [];
  for (const term of terms) {
    const { word, letterMask } = term;
    const missingMask = typedMask & ~letterMask;
    const lacksSeveralLetters = (missingMask & (missingMask - 1)) !== 0;
    if (lacksSeveralLetters || word.length < typedWord.length - 2) continue;
    if (word[0] !== typedWord[0] && !word.slice(0, 5).includes(typedWord.slice(2, 4))) continue;
    if (missingMask === 0) completeMatches.push(term);
    else if (typedWord.length >= MIN_WRONG_LETTER_WORD_LENGTH) partialMatches.push(term);
  }
  return completeMatches.concat(partialMatches);
}

/** Returns the terms that are the fewest edits away from `typedWord`. */
function findCorrections(terms: readonly Term[], typedWord: string): Term[] {
  const candidates = listCorrectionCandidates(terms, typedWord);

  // Fuse counts a swap of adjacent letters, the most common typo, as two edits.
  const swappedWords = [...typedWord]
    .slice(1)
    .map(
      (letter, index) =>
        typedWord.slice(0, index) + letter + typedWord.charAt(index) + typedWord.slice(index + 2),
    );
  const swapMatches = candidates.filter(({ word }) =>
    swappedWords.some((swapped) => word.startsWith(swapped)),
  );
  if (swapMatches.length > 0) return swapMatches;

  const words = candidates.slice(0, MAX_CORRECTION_CANDIDATE_COUNT).map(({ word }) => word);
  const results = new Fuse(words, {
    includeScore: true,
    ignoreLocation: true,
    threshold: MAX_CORRECTION_SCORE,
  }).search(typedWord);
  const closestTerms = results
    .filter(({ score }) => score === results[0]?.score)
    .flatMap(({ refIndex }) => candidates[refIndex] ?? []);

  // Fuse also matches the start of a longer word, which is a fallback for a half-typed query.
  const wholeWordTerms = closestTerms.filter(({ word }) => word.length <= typedWord.length + 1);
  return wholeWordTerms.length > 0 ? wholeWordTerms : closestTerms;
}

function findMatchingTerms(terms: readonly Term[], typedWord: string): Term[] {
  const exactMatches = terms.filter(({ word }) => word.includes(typedWord));
  return exactMatches.length === 0 && isCorrectable(typedWord)
    ? findCorrections(terms, typedWord)
    : exactMatches;
}

/**
 * Returns the bottles that contain every word of `query`, in index order. Case and accents are
 * ignored, and a word that no bottle contains is treated as a typo.
 */
export function searchBottles<Row>(index: SearchIndex<Row>, query: string): Row[] {
  const matches = new Map(
    tokenizeText(query).map((word) => [
      word,
      index.previousMatches.get(word) ?? findMatchingTerms(index.terms, word),
    ]),
  );
  index.previousMatches = matches;

  const matchedWordCounts = new Uint16Array(index.rows.length);
  [...matches.values()].forEach((terms, wordIndex) => {
    for (const { rowIndexes } of terms) {
      // One letter matches tens of thousands of entries, and `for...of` is slow without a JIT.
      for (let offset = 0; offset < rowIndexes.length; offset++) {
        const rowIndex = rowIndexes[offset] as number;
        if (matchedWordCounts[rowIndex] === wordIndex) matchedWordCounts[rowIndex] = wordIndex + 1;
      }
    }
  });
  return index.rows.filter((_, rowIndex) => matchedWordCounts[rowIndex] === matches.size);
}
