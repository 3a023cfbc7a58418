import { distance } from "fastest-levenshtein";

/** Shorter words have too many valid neighbours at an edit distance of 1. */
const MIN_CORRECTABLE_LENGTH = 5;
const MIN_LENGTH_FOR_SUBSTITUTION = 7;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

function sortLetters(word: string): string {
  return [...word].sort().join("");
}

function isSubstitution(word: string, candidate: string): boolean {
  return word.length === candidate.length && sortLetters(word) !== sortLetters(candidate);
}

/** Levenshtein distance, except that one transposition counts as 1. */
function countEdits(word: string, candidate: string): number {
  const editCount = distance(word, candidate);
  return editCount === 2 && sortLetters(word) === sortLetters(candidate) ? 1 : editCount;
}

/**
 * Returns the nearest word of `dictionary` with the same first letter, or `word` if none is near.
 * Of equally near words, the earliest in `dictionary` wins.
 */
export function correctSpelling(word: string, dictionary: string[]): string {
  if (word.length < MIN_CORRECTABLE_LENGTH) return word;
  let nearestWord = word;
  let maxEditCount = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  for (const candidate of dictionary) {
    if (candidate[0] !== word[0]) continue;
    if (word.length < MIN_LENGTH_FOR_SUBSTITUTION && isSubstitution(word, candidate)) continue;
    const editCount = countEdits(word, candidate);
    if (editCount <= maxEditCount) {
      nearestWord = candidate;
      maxEditCount = editCount - 1;
    }
  }
  return nearestWord;
}
