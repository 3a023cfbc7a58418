import { normalizeText } from "@corkwell/domain/text";
import type { Explanation } from "../knowledge/explanations/types";
import { getExplanationIndex } from "./explanation-index";
import { formatFullAnswer, formatTitledAnswers } from "./format-answer";
import { isOffTopic } from "./is-off-topic";
import { sumValues } from "./match-features";
import { parseQuery } from "./parse-query";
import { rankExplanations, type RankedExplanation } from "./rank-explanations";

export type GeneralAnswer =
  | { kind: "answer"; text: string; confidence: number; topic: string }
  | { kind: "unknown"; nearTopics: string[] };

/** Applies to the summed probability of the one or two explanations in the reply. */
const MIN_ANSWER_PROBABILITY = 0.25;
const MIN_UNTITLED_CONFIDENCE = 0.85;
const MIN_ALTERNATIVE_PROBABILITY = 0.1;
const MIN_NEAR_TOPIC_PROBABILITY = 0.01;
const NEAR_TOPIC_COUNT = 3;

/** Offered when no explanation is near the question. */
const DEFAULT_TOPICS = [
  "How long does wine last once opened?",
  "What temperature should wine be served at?",
  "How should I store wine at home?",
];

function listNearTopics(candidates: RankedExplanation[]): string[] {
  const topics = candidates
    .filter(({ probability }) => probability >= MIN_NEAR_TOPIC_PROBABILITY)
    .slice(0, NEAR_TOPIC_COUNT)
    .map(({ entry }) => entry.explanation.questions[0]);
  return topics.length > 0 ? topics : DEFAULT_TOPICS;
}

/** Is high only when the match is both probable and close to a stored phrasing. */
function calculateConfidence({ probability, features }: RankedExplanation): number {
  return Math.sqrt(probability * features.bestSimilarity);
}

function createAnswer(explanation: Explanation, text: string, confidence: number): GeneralAnswer {
  return { kind: "answer", text, confidence, topic: explanation.questions[0] };
}

/** Returns the markdown answer to `text`, or near topics when nothing matches well enough. */
export function answerGeneralQuestion(text: string): GeneralAnswer {
  const exactMatch = getExplanationIndex().explanationsByPhrasing.get(normalizeText(text));
  if (exactMatch) return createAnswer(exactMatch, formatFullAnswer(exactMatch), 1);

  const query = parseQuery(text);
  const candidates = rankExplanations(query);
  const [bestMatch, secondMatch] = candidates;
  if (!bestMatch || isOffTopic(query, bestMatch)) {
    return { kind: "unknown", nearTopics: listNearTopics(candidates) };
  }

  const shownMatches =
    secondMatch && secondMatch.probability >= MIN_ALTERNATIVE_PROBABILITY
      ? [bestMatch, secondMatch]
      : [bestMatch];
  if (sumValues(shownMatches.map(({ probability }) => probability)) < MIN_ANSWER_PROBABILITY) {
    return { kind: "unknown", nearTopics: listNearTopics(candidates) };
  }

  const { explanation } = bestMatch.entry;
  const confidence = calculateConfidence(bestMatch);
  const answerText =
    confidence >= MIN_UNTITLED_CONFIDENCE
      ? formatFullAnswer(explanation)
      : formatTitledAnswers(shownMatches.map(({ entry }) => entry.explanation));
  return createAnswer(explanation, answerText, confidence);
}
