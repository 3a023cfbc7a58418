import { normalizeText } from "@corkwell/domain/text";
import type { Explanation } from "../knowledge/explanations/types";
import { getExplanationIndex } from "./explanation-index";
import { isOffTopic } from "./is-off-topic";
import { matchQuestion, MIN_ANSWER_SCORE, MIN_CERTAIN_SCORE } from "./match-question";
import { parseQuery } from "./parse-query";
import type { RankedExplanation } from "./rank-explanations";

export type GeneralAnswer =
  | { kind: "answer"; text: string; confidence: number; topic: string }
  | { kind: "unknown"; nearTopics: string[] };

const CONFIDENCE_SLOPE = 6;
const MAX_TIE_MARGIN = 0.05;
const MAX_WORD_COUNT = 180;
const MIN_NEAR_TOPIC_SCORE = 0.3;
const NEAR_TOPIC_COUNT = 3;

/** Offered when no explanation is near the question. */
const DEFAULT_TOPICS = [
  "How long does wine last once opened?",
  "What temperature should wine be served at?",
  "How should I store wine at home?",
];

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

/** Names the question that is being answered, so that the user can see a mismatch. */
function formatTitledAnswer({ questions, answer }: Explanation): string {
  return `**${questions[0]}** ${answer}`;
}

function formatUncertainAnswer(explanation: Explanation, tiedExplanation?: Explanation): string {
  const firstText = formatTitledAnswer(explanation);
  if (!tiedExplanation) return firstText;
  const combinedText = `${firstText}\n\n${formatTitledAnswer(tiedExplanation)}`;
  return combinedText.split(/\s+/).length <= MAX_WORD_COUNT ? combinedText : firstText;
}

function createAnswer(explanation: Explanation, text: string, confidence: number): GeneralAnswer {
  return { kind: "answer", text, confidence, topic: explanation.questions[0] };
}

/** Returns the markdown answer to `text`, or near topics when nothing matches well enough. */
export function answerGeneralQuestion(text: string): GeneralAnswer {
  const exactMatch = getExplanationIndex().explanationsByPhrasing.get(normalizeText(text));
  if (exactMatch) return createAnswer(exactMatch, exactMatch.answer, 1);

  const { candidates, margin, decisionScore } = matchQuestion(text);
  const [bestMatch, secondMatch] = candidates;
  if (
    !bestMatch ||
    decisionScore < MIN_ANSWER_SCORE ||
    isOffTopic(parseQuery(text), bestMatch.entry)
  ) {
    return { kind: "unknown", nearTopics: listNearTopics(candidates) };
  }

  const { explanation } = bestMatch.entry;
  const tiedExplanation = margin < MAX_TIE_MARGIN ? secondMatch?.entry.explanation : undefined;
  const answerText =
    tiedExplanation || decisionScore < MIN_CERTAIN_SCORE
      ? formatUncertainAnswer(explanation, tiedExplanation)
      : explanation.answer;
  return createAnswer(explanation, answerText, convertScoreToConfidence(decisionScore));
}
