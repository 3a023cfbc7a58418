import { getExplanationIndex, type IndexedExplanation } from "./explanation-index";
import {
  createTermCredits,
  measureFeatures,
  RELATED_TERM_BOOST,
  sumValues,
  type MatchFeatures,
} from "./match-features";
import { getTermWeight, type QueryTerm } from "./parse-query";

export interface RankedExplanation {
  entry: IndexedExplanation;
  features: MatchFeatures;
  /** The estimated probability that `entry` answers the query. */
  probability: number;
}

const CANDIDATE_COUNT = 25;

// The coefficients of a multinomial logistic regression on the tuning sets in evaluation/questions.
const FEATURE_WEIGHTS: [keyof MatchFeatures, number][] = [
  ["questionCoverage", 4.3],
  ["sentenceCoverage", 1.5],
  ["frequencyWeight", 7.9],
  ["frequencyCoverage", 3.0],
  ["matchedWeight", 7.6],
  ["unmatchedWeight", -0.2],
  ["pairWeight", 2.3],
  ["bestSimilarity", 2.9],
  ["meanSimilarity", 7.5],
  ["popularity", 3.8],
];
/** The score of the alternative that no candidate answers the query. */
const NO_ANSWER_SCORE = 14.7;

/** Returns the best BM25 matches. */
function findCandidates(query: QueryTerm[]): IndexedExplanation[] {
  const { entries, fullTextIndex } = getExplanationIndex();
  const termCredits = createTermCredits(query);
  return (
    fullTextIndex
      .search([...termCredits.keys()].join(" "), {
        boostTerm: (term) =>
          Math.sqrt(getTermWeight(term)) * (termCredits.get(term) === 1 ? 1 : RELATED_TERM_BOOST),
      })
      // MiniSearch multiplies BM25 by the matched term count, which favours many weak matches.
      .map(({ id, score, queryTerms }) => ({ id: Number(id), score: score / queryTerms.length }))
      .sort((first, second) => second.score - first.score)
      .slice(0, CANDIDATE_COUNT)
      .flatMap(({ id }) => entries[id] ?? [])
  );
}

/** Returns the odds of a candidate with `features` against there being no answer. */
function calculateOdds(features: MatchFeatures): number {
  const score = sumValues(FEATURE_WEIGHTS.map(([name, weight]) => weight * features[name]));
  return Math.exp(score - NO_ANSWER_SCORE);
}

/** Returns the candidate explanations for `query`, best first. */
export function rankExplanations(query: QueryTerm[]): RankedExplanation[] {
  const candidates = findCandidates(query).map((entry) => {
    const features = measureFeatures(query, entry);
    return { entry, features, odds: calculateOdds(features) };
  });
  const totalOdds = 1 + sumValues(candidates.map(({ odds }) => odds));
  return candidates
    .map(({ entry, features, odds }) => ({ entry, features, probability: odds / totalOdds }))
    .sort((first, second) => second.probability - first.probability);
}
