import { normalizeText } from "@corkwell/domain/text";
import type { Explanation } from "../knowledge/explanations/types";
import { getExplanationIndex } from "./explanation-index";
import { isOffTopic } from "./is-off-topic";
import { parseQuery } from "./parse-query";
import { rankExplanations, type RankedExplanation } from "./rank-explanations";

export type GeneralAnswer =
  | { kind: "answer"; text: string; confidence: number; topic: string }
  | { kind: "unknown"; nearTopics: string[] };

/** Applies to the best score plus its margin. Calibrated on evaluation/questions. */
const MIN_ANSWER_SCORE = 0.485;
const MARGIN_WEIGHT = 0.7;
const MAX_MARGIN = 0.15;
const MIN_NEAR_TOPIC_SCORE = 0.33;
const CONFIDENCE_SLOPE = 6;
const NEAR_TOPIC_COUNT = 3;

/** Offered when no explanation is near the question. */
const DEFAULT_TOPICS = [
  "How long does wine last once opened?",
  "What temperature should wine be served at?",
  "How should I store wine at home?",
];

function createAnswer({ questions, answer }: Explanation, confidence: number): GeneralAnswer {
  return { kind: "answer", text: answer, confidence, topic: questions[0] };
}

/** Adds the margin over the second candidate, since a near tie is often the wrong answer. */
function calculateDecisionScore(candidates: RankedExplanation[]): number {
  const [bestScore = 0, secondScore = 0] = candidates.map(({ score }) => score);
  return bestScore + MARGIN_WEIGHT * Math.min(MAX_MARGIN, bestScore - secondScore);
}

/** A logistic curve that is 0.5 at MIN_ANSWER_SCORE. */
function convertScoreToConfidence(score: number): number {
  return 1 / (1 + Math.exp(-CONFIDENCE_SLOPE * (score - MIN_ANSWER_SCORE)));
}

function listNearTopics(candidates: RankedExplanation[]): string[] {
  const topics = candidates
    .filter(({ score }) => score >= MIN_NEAR_TOPIC_SCORE)
    .slice(0, NEAR_TOPIC_COUNT)
    .map(({ entry }) => entry.explanation.questions[0]);
  return topics.length > 0 ? topics : DEFAULT_TOPICS;
}

/** Returns the explanation that answers `text`, or near topics when none matches well enough. */
export function answerGeneralQuestion(text: string): GeneralAnswer {
  const exactMatch = getExplanationIndex().explanationsByPhrasing.get(normalizeText(text));
  if (exactMatch) return createAnswer(exactMatch, 1);

  const query = parseQuery(text);
  const candidates = rankExplanations(query);
  const [bestMatch] = candidates;
  const score = calculateDecisionScore(candidates);
  if (!bestMatch || score < MIN_ANSWER_SCORE || isOffTopic(query, bestMatch.entry)) {
    return { kind: "unknown", nearTopics: listNearTopics(candidates) };
  }
  return createAnswer(bestMatch.entry.explanation, convertScoreToConfidence(score));
}
