import { getExplanationIndex, type IndexedExplanation } from "./explanation-index";
import { getTermWeight, type QueryTerm } from "./parse-query";

export interface RankedExplanation {
  entry: IndexedExplanation;
  score: number;
}

const CANDIDATE_COUNT = 25;
const RELATED_TERM_CREDIT = 0.6;
const RELATED_TERM_BOOST = 0.25;

/** The amounts at which `saturateAmount` returns 0.5. */
const MIDPOINTS = { termCount: 1, phrasingWeight: 4, matchedWeight: 10 };

/** Based on a logistic fit to evaluation/questions. They add up to 1. */
const FEATURE_WEIGHTS = {
  fullTextScore: 0.08,
  questionCoverage: 0.15,
  termFrequency: 0.16,
  matchedWeight: 0.19,
  bestPhrasing: 0.18,
  meanPhrasing: 0.24,
};

/**
 * Rewards a query that nearly repeats one phrasing. A short one ("what is a tannin") matches too
 * little weight to stand out by the other features.
 */
const REPEATED_PHRASING_BONUS = 0.14;
const REPEATED_PHRASING_EXPONENT = 2;

function sumValues(values: number[]): number {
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
function measureTermFrequency(query: QueryTerm[], { termCounts }: IndexedExplanation): number {
  const weightedFrequencies = query.map(({ term, weight, relatedTerms }) => {
    const relatedCount = Math.max(
      0,
      ...relatedTerms.map((related) => termCounts.get(related) ?? 0),
    );
    const termCount = termCounts.get(term) ?? relatedCount * RELATED_TERM_BOOST;
    return weight * saturateAmount(termCount, MIDPOINTS.termCount);
  });
  return sumValues(weightedFrequencies) / sumValues(query.map(({ weight }) => weight));
}

function comparePhrasing(
  query: QueryTerm[],
  termCredits: Map<string, number>,
  phrasing: string[],
): { similarity: number; evidence: number; overlap: number } {
  const matchedWeight = sumValues(
    phrasing.map((term) => getTermWeight(term) * (termCredits.get(term) ?? 0)),
  );
  if (matchedWeight === 0) return { similarity: 0, evidence: 0, overlap: 0 };
  const phrasingCoverage = matchedWeight / sumValues(phrasing.map(getTermWeight));
  const queryCoverage = measureCoverage(query, new Set(phrasing));
  return {
    // A geometric mean that favours phrasingCoverage, since real questions carry extra words.
    similarity: phrasingCoverage ** 0.75 * queryCoverage ** 0.25,
    overlap: phrasingCoverage * queryCoverage,
    evidence: phrasingCoverage * saturateAmount(matchedWeight, MIDPOINTS.phrasingWeight),
  };
}

/** Returns the best BM25 matches, with scores relative to the first. */
function findCandidates(termCredits: Map<string, number>): RankedExplanation[] {
  const { entries, fullTextIndex } = getExplanationIndex();
  const results = fullTextIndex
    .search([...termCredits.keys()].join(" "), {
      boostTerm: (term) =>
        Math.sqrt(getTermWeight(term)) * (termCredits.get(term) === 1 ? 1 : RELATED_TERM_BOOST),
    })
    // MiniSearch multiplies BM25 by the matched term count, which favours many weak matches.
    .map(({ id, score, queryTerms }) => ({ id: Number(id), score: score / queryTerms.length }))
    .sort((first, second) => second.score - first.score)
    .slice(0, CANDIDATE_COUNT);
  const topScore = results[0]?.score ?? 1;
  return results.flatMap(({ id, score }) => {
    const entry = entries[id];
    return entry ? [{ entry, score: score / topScore }] : [];
  });
}

/** Returns the candidate explanations for `query`, best first. */
export function rankExplanations(query: QueryTerm[]): RankedExplanation[] {
  const termCredits = new Map<string, number>([
    ...query
      .flatMap(({ relatedTerms }) => relatedTerms)
      .map((term) => [term, RELATED_TERM_CREDIT] as const),
    ...query.map(({ term }) => [term, 1] as const),
  ]);
  return findCandidates(termCredits)
    .map(({ entry, score: fullTextScore }) => {
      const matches = entry.phrasings.map((phrasing) =>
        comparePhrasing(query, termCredits, phrasing),
      );
      const meanSimilarity =
        sumValues(matches.map(({ similarity }) => similarity)) / matches.length;
      const matchedWeight = sumMatchedWeight(query, entry.termCounts);
      const bestOverlap = Math.max(...matches.map(({ overlap }) => overlap));
      const score =
        FEATURE_WEIGHTS.fullTextScore * fullTextScore +
        FEATURE_WEIGHTS.questionCoverage * measureCoverage(query, entry.questionTerms) +
        FEATURE_WEIGHTS.termFrequency * measureTermFrequency(query, entry) +
        FEATURE_WEIGHTS.matchedWeight * saturateAmount(matchedWeight, MIDPOINTS.matchedWeight) +
        FEATURE_WEIGHTS.bestPhrasing * Math.max(...matches.map(({ evidence }) => evidence)) +
        FEATURE_WEIGHTS.meanPhrasing * meanSimilarity +
        REPEATED_PHRASING_BONUS * bestOverlap ** REPEATED_PHRASING_EXPONENT;
      return { entry, score };
    })
    .sort((first, second) => second.score - first.score);
}
