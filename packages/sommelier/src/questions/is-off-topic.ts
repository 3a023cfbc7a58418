import {
  COLOUR_GROUPS,
  OTHER_DRINK_WORDS,
  WINE_CONTEXT_WORDS,
} from "../knowledge/explanations/search-vocabulary";
import type { IndexedExplanation } from "./explanation-index";
import { isSpecificTerm, type QueryTerm } from "./parse-query";
import { measureCoverage } from "./match-features";
import type { RankedExplanation } from "./rank-explanations";
import { extractTerms } from "./search-terms";

const MIN_COVERAGE_WITHOUT_WINE_CONTEXT = 0.65;
const MIN_PROBABILITY_WITHOUT_WINE_CONTEXT = 0.78;

const wineContextTerms = new Set(
  [...WINE_CONTEXT_WORDS, ...COLOUR_GROUPS.flat()].flatMap(extractTerms),
);
const otherDrinkTerms = new Set(OTHER_DRINK_WORDS.flatMap(extractTerms));

function isSubjectTerm(term: string, { questionTerms, termCounts }: IndexedExplanation): boolean {
  return questionTerms.has(term) && (termCounts.get(term) ?? 0) > 1;
}

/** True when `query` contains wine jargon that `entry` defines: "what is a solera". */
function containsDefinedTerm(query: QueryTerm[], { phrasings }: IndexedExplanation): boolean {
  const availableTerms = new Set(["what", "mean", ...query.map(({ term }) => term)]);
  return phrasings.some(
    (phrasing) =>
      phrasing[0] === "what" &&
      phrasing.some(isSpecificTerm) &&
      phrasing.every((term) => availableTerms.has(term)),
  );
}

/**
 * Detects a question with the form of `entry` but another subject: "calories in a banana".
 * A `query` that names nothing to do with wine must be a probable, near-complete match.
 */
export function isOffTopic(query: QueryTerm[], { entry, probability }: RankedExplanation): boolean {
  if (query.some(({ term }) => wineContextTerms.has(term))) return false;
  if (query.some(({ term }) => otherDrinkTerms.has(term) && !entry.questionTerms.has(term)))
    return true;
  if (containsDefinedTerm(query, entry)) return false;
  const specificTerms = query.filter(({ term }) => isSpecificTerm(term));
  return (
    probability < MIN_PROBABILITY_WITHOUT_WINE_CONTEXT ||
    !specificTerms.some(({ term }) => isSubjectTerm(term, entry)) ||
    measureCoverage(specificTerms, entry.termCounts) < MIN_COVERAGE_WITHOUT_WINE_CONTEXT
  );
}
