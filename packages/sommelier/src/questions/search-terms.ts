import { memoizeByText } from "@corkwell/domain/memoize";
import { tokenizeText } from "@corkwell/domain/text";
import { stemmer } from "stemmer";
import {
  FRAMING_PHRASES,
  STOP_WORDS,
  SYNONYM_GROUPS,
  UNSTEMMED_WORDS,
} from "../knowledge/explanations/search-vocabulary";

const MAX_PHRASE_WORD_COUNT = 4;
const stopWords = new Set(STOP_WORDS);
const unstemmedWords = new Set(UNSTEMMED_WORDS);

const stemWord = memoizeByText((word) => (unstemmedWords.has(word) ? word : stemmer(word)));

function stemPhrase(phrase: string): string {
  return tokenizeText(phrase).map(stemWord).join(" ");
}

/** A framing phrase maps to the empty string, which is dropped. */
const canonicalTermsByPhrase = new Map([
  ...FRAMING_PHRASES.map((phrase) => [stemPhrase(phrase), ""] as const),
  ...SYNONYM_GROUPS.flatMap((group) =>
    group.map((phrase) => [stemPhrase(phrase), stemPhrase(group[0] ?? phrase)] as const),
  ),
]);
const phraseStartStems = new Set(
  [...canonicalTermsByPhrase.keys()].map((phrase) => phrase.split(" ")[0]),
);

/** Returns the longest synonym that starts at `startIndex` of `stems`. */
function findSynonym(
  stems: string[],
  startIndex: number,
): { term: string; wordCount: number } | null {
  if (!phraseStartStems.has(stems[startIndex])) return null;
  const maxWordCount = Math.min(MAX_PHRASE_WORD_COUNT, stems.length - startIndex);
  for (let wordCount = maxWordCount; wordCount > 0; wordCount--) {
    const term = canonicalTermsByPhrase.get(
      stems.slice(startIndex, startIndex + wordCount).join(" "),
    );
    if (term !== undefined) return { term, wordCount };
  }
  return null;
}

/** Numbers are dropped, except that a year before 2010 stands for "old". */
function convertWordToTerm(word: string): string | null {
  if (/^(19\d\d|200\d)s?$/.test(word)) return "old";
  if (stopWords.has(word) || /^\d/.test(word)) return null;
  return stemWord(word);
}

/** Converts normalized `words` to stems, with synonyms merged and stop words removed. */
export function convertWordsToTerms(words: string[]): string[] {
  const stems = words.map(stemWord);
  const terms: string[] = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const synonym = findSynonym(stems, wordIndex);
    const term = synonym?.term ?? convertWordToTerm(words[wordIndex] ?? "");
    if (term) terms.push(term);
    wordIndex += synonym?.wordCount ?? 1;
  }
  return terms;
}

/** Returns the normalized words of `text`, with currency, percent and degree signs as words. */
export function extractWords(text: string): string[] {
  return tokenizeText(
    text
      .replace(/[$£€]/g, " price ")
      .replace(/%/g, " percent ")
      .replace(/°|\d ?[fc]\b/gi, " degrees "),
  );
}

export function extractTerms(text: string): string[] {
  return convertWordsToTerms(extractWords(text));
}

/** Returns a key for each two adjacent `terms`, regardless of their order. */
export function listTermPairs(terms: string[]): string[] {
  return terms.slice(1).map((term, index) => [term, terms[index]].sort().join(" "));
}
