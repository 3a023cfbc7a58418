import type { IndexedExplanation } from "./explanation-index";
import { getTermWeight, type QueryTerm } from "./parse-query";
import { listTermPairs } from "./search-terms";

/** Measures of how well one explanation fits a query. Each is from 0 to 1. */
export interface MatchFeatures {
  /** The share of the query that occurs in the phrasings and cue words. */
  questionCoverage: number;
  /** The largest share of the query that occurs in one sentence of the answer. */
  sentenceCoverage: number;
  /** The weight of the query terms, each scaled by how often the explanation repeats it. */
  frequencyWeight: number;
  /** The same as a share of the query. */
  frequencyCoverage: number;
  matchedWeight: number;
  unmatchedWeight: number;
  /** The weight of adjacent query terms that are also adjacent in a phrasing. */
  pairWeight: number;
  /** The similarity of the query to the closest phrasing. */
  bestSimilarity: number;
  meanSimilarity: number;
  /** Grows with the number of phrasings, of which frequently asked topics have more. */
  popularity: number;
}

const RELATED_TERM_CREDIT = 0.6;
export const RELATED_TERM_BOOST = 0.25;

/** The amounts at which `saturateAmount` returns 0.5. */
const MIDPOINTS = { termCount: 1, pairWeight: 4, queryWeight: 10, phrasingCount: 6 };

export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function saturateAmount(amount: number, midpoint: number): number {
  return amount / (amount + midpoint);
}

/** Returns the weight of the terms of `query` that occur in `terms`, directly or by relation. */
function sumMatchedWeight(query: QueryTerm[], terms: Pick<Set<string>, "has">): number {
  return sumValues(
    query.map(({ term, weight, relatedTerms }) => {
      if (terms.has(term)) return weight;
      return relatedTerms.some((related) => terms.has(related)) ? weight * RELATED_TERM_CREDIT : 0;
    }),
  );
}

/** Returns the weighted share of `query` that occurs in `terms`. */
export function measureCoverage(query: QueryTerm[], terms: Pick<Set<string>, "has">): number {
  return sumMatchedWeight(query, terms) / sumValues(query.map(({ weight }) => weight));
}

/** Is high when `entry` repeats the terms of `query`, which marks them as its subject. */
function sumFrequencyWeight(query: QueryTerm[], { termCounts }: IndexedExplanation): number {
  const weightedFrequencies = query.map(({ term, weight, relatedTerms }) => {
    const relatedCount = Math.max(
      0,
      ...relatedTerms.map((related) => termCounts.get(related) ?? 0),
    );
    const termCount = termCounts.get(term) ?? relatedCount * RELATED_TERM_BOOST;
    return weight * saturateAmount(termCount, MIDPOINTS.termCount);
  });
  return sumValues(weightedFrequencies);
}

/** Returns 1 for each term of `query` and RELATED_TERM_CREDIT for each related term. */
export function createTermCredits(query: QueryTerm[]): Map<string, number> {
  return new Map([
    ...query
      .flatMap(({ relatedTerms }) => relatedTerms)
      .map((term): [string, number] => [term, RELATED_TERM_CREDIT]),
    ...query.map(({ term }): [string, number] => [term, 1]),
  ]);
}

/** Returns the similarity of `query` to each phrasing of `entry`. */
function measureSimilarities(query: QueryTerm[], { phrasings }: IndexedExplanation): number[] {
  const termCredits = createTermCredits(query);
  return phrasings.map((phrasing) => {
    const matchedWeight = sumValues(
      phrasing.map((term) => getTermWeight(term) * (termCredits.get(term) ?? 0)),
    );
    if (matchedWeight === 0) return 0;
    const phrasingCoverage = matchedWeight / sumValues(phrasing.map(getTermWeight));
    // A geometric mean that favours phrasingCoverage, since real questions carry extra words.
    return phrasingCoverage ** 0.75 * measureCoverage(query, new Set(phrasing)) ** 0.25;
  });
}

function sumPairWeight(query: QueryTerm[], { termPairs }: IndexedExplanation): number {
  return sumValues(
    listTermPairs(query.map(({ term }) => term)).map((pair, index) =>
      termPairs.has(pair)
        ? Math.min(...query.slice(index, index + 2).map(({ weight }) => weight))
        : 0,
    ),
  );
}

export function measureFeatures(query: QueryTerm[], entry: IndexedExplanation): MatchFeatures {
  const queryWeight = sumValues(query.map(({ weight }) => weight));
  const matchedWeight = sumMatchedWeight(query, entry.termCounts);
  const similarities = measureSimilarities(query, entry);
  const frequencyWeight = sumFrequencyWeight(query, entry);
  return {
    questionCoverage: measureCoverage(query, entry.questionTerms),
    sentenceCoverage: Math.max(...entry.sentences.map((terms) => measureCoverage(query, terms))),
    frequencyWeight: saturateAmount(frequencyWeight, MIDPOINTS.queryWeight),
    frequencyCoverage: frequencyWeight / queryWeight,
    matchedWeight: saturateAmount(matchedWeight, MIDPOINTS.queryWeight),
    unmatchedWeight: saturateAmount(queryWeight - matchedWeight, MIDPOINTS.queryWeight),
    pairWeight: saturateAmount(sumPairWeight(query, entry), MIDPOINTS.pairWeight),
    bestSimilarity: Math.max(...similarities),
    meanSimilarity: sumValues(similarities) / similarities.length,
    popularity: saturateAmount(similarities.length, MIDPOINTS.phrasingCount),
  };
}
