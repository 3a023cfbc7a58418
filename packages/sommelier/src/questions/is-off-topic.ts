import {
  COLOUR_GROUPS,
  OTHER_DRINK_WORDS,
  WINE_CONTEXT_WORDS,
} from "../knowledge/explanations/search-vocabulary";
import type { IndexedExplanation } from "./explanation-index";
import { isGenericTerm, type QueryTerm } from "./parse-query";
import { measureCoverage } from "./rank-explanations";
import { extractTerms } from "./search-terms";

const MIN_COVERAGE_WITHOUT_WINE_CONTEXT = 0.65;

const wineContextTerms = new Set(
  [...WINE_CONTEXT_WORDS, ...COLOUR_GROUPS.flat()].flatMap(extractTerms),
);
const otherDrinkTerms = new Set(OTHER_DRINK_WORDS.flatMap(extractTerms));

/**
 * Detects a question with the form of `entry` but another subject: "calories in a banana".
 * A `query` that names nothing to do with wine must be mostly accounted for by `entry`.
 */
export function isOffTopic(query: QueryTerm[], entry: IndexedExplanation): boolean {
  if (query.some(({ term }) => wineContextTerms.has(term))) return false;
  if (query.some(({ term }) => otherDrinkTerms.has(term) && !entry.questionTerms.has(term)))
    return true;
  const specificTerms = query.filter(({ term }) => !isGenericTerm(term));
  return (
    specificTerms.length === 0 ||
    measureCoverage(specificTerms, entry.termCounts) < MIN_COVERAGE_WITHOUT_WINE_CONTEXT
  );
}
