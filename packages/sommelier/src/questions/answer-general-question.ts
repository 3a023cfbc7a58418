import { normalizeText } from "@corkwell/domain/text";
import type { Explanation } from "../knowledge/explanations/types";
import { getExplanationIndex } from "./explanation-index";
import { isOffTopic } from "./is-off-topic";
import { parseQuery } from "./parse-query";
import { rankExplanations, type RankedExplanation } from "./rank-explanations";

export type GeneralAnswer =
  | { kind: "answer"; text: string; confidence: number; topic: string }
  | { kind: "unknown"; nearTopics: string[] };

/** Applies to the summed probability of the one or two explanations in the reply. */
const MIN_ANSWER_PROBABILITY = 0.3;
const MIN_UNTITLED_CONFIDENCE = 0.85;
const MIN_ALTERNATIVE_PROBABILITY = 0.1;
const MIN_NEAR_TOPIC_PROBABILITY = 0.01;
const MAX_WORD_COUNT = 180;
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

function formatFullAnswer({ answer, detail }: Explanation): string {
  return detail ? `${answer}\n\n${detail}` : answer;
}

/** Names the question that is being answered, so that the user can see a mismatch. */
function prependTitle({ questions }: Explanation, text: string): string {
  return `**${questions[0]}** ${text}`;
}

function formatAlternatives(candidates: RankedExplanation[]): string {
  return candidates
    .map(({ entry: { explanation } }) => prependTitle(explanation, explanation.answer))
    .join("\n\n");
}

/** Returns the reply's text, and the probability that it contains the right explanation. */
function composeReply(
  bestMatch: RankedExplanation,
  secondMatch?: RankedExplanation,
): { text: string; probability: number } {
  const { entry, probability } = bestMatch;
  const fullAnswer = formatFullAnswer(entry.explanation);
  if (calculateConfidence(bestMatch) >= MIN_UNTITLED_CONFIDENCE)
    return { text: fullAnswer, probability };

  if (secondMatch && secondMatch.probability >= MIN_ALTERNATIVE_PROBABILITY) {
    const text = formatAlternatives([bestMatch, secondMatch]);
    if (text.split(/\s+/).length <= MAX_WORD_COUNT) {
      return { text, probability: probability + secondMatch.probability };
    }
  }
  return { text: prependTitle(entry.explanation, fullAnswer), probability };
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

  const reply = composeReply(bestMatch, secondMatch);
  if (reply.probability < MIN_ANSWER_PROBABILITY) {
    return { kind: "unknown", nearTopics: listNearTopics(candidates) };
  }
  return createAnswer(bestMatch.entry.explanation, reply.text, calculateConfidence(bestMatch));
}
