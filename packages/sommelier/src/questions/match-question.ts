import { parseQuery } from "./parse-query";
import { rankExplanations, type RankedExplanation } from "./rank-explanations";

export interface QuestionMatch {
  /** Best first. */
  candidates: RankedExplanation[];
  /** The score of the first candidate minus that of the second. */
  margin: number;
  /** Evidence that the first candidate answers the question. */
  decisionScore: number;
}

// Calibrated on evaluation/questions.
export const MIN_ANSWER_SCORE = 0.55;
export const MIN_CERTAIN_SCORE = 0.7;
const MAX_MARGIN = 0.15;
const ALLOWANCE_PER_TERM = 0.008;
const MAX_ALLOWANCE_TERM_COUNT = 12;
const MIN_CLAUSE_SCORE = 0.65;
const MAX_CLAUSE_COUNT = 4;

const CLAUSE_SEPARATOR = /[.?!:;,]+\s|\s(?:and|but|so|-)\s/i;

/** Adds the margin to the best score, and an allowance for the extra words of a long message. */
function matchText(text: string): QuestionMatch {
  const query = parseQuery(text);
  const candidates = rankExplanations(query);
  const [bestScore = 0, secondScore = 0] = candidates.map(({ score }) => score);
  const margin = bestScore - secondScore;
  const lengthAllowance = ALLOWANCE_PER_TERM * Math.min(query.length, MAX_ALLOWANCE_TERM_COUNT);
  return {
    candidates,
    margin,
    decisionScore: bestScore + Math.min(margin, MAX_MARGIN) + lengthAllowance,
  };
}

/** Matches `text` as a whole. If that is inconclusive, one clause can confirm the best candidate. */
export function matchQuestion(text: string): QuestionMatch {
  const wholeMatch = matchText(text);
  const clauses = text.split(CLAUSE_SEPARATOR).slice(-MAX_CLAUSE_COUNT);
  if (wholeMatch.decisionScore >= MIN_ANSWER_SCORE || clauses.length === 1) return wholeMatch;

  const isConfirmed = clauses.some((clause) => {
    const { candidates, decisionScore } = matchText(clause);
    return (
      decisionScore >= MIN_CLAUSE_SCORE && candidates[0]?.entry === wholeMatch.candidates[0]?.entry
    );
  });
  return isConfirmed ? { ...wholeMatch, decisionScore: MIN_ANSWER_SCORE } : wholeMatch;
}
