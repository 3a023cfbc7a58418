import { answerGeneralQuestion, type GeneralAnswer } from "../questions/answer-general-question";
import { findSafetyAnswer } from "../questions/find-safety-answer";
import { answerCellarQuestion } from "./answers/cellar-questions";
import { answerComparison } from "./answers/comparisons";
import { checkPairing, explainRecommendation } from "./answers/pairing-questions";
import { answerSimilarWines, answerWineQuestion } from "./answers/wine-questions";
import { parseMessage } from "./parsing/parse-message";
import {
  answerRecommendationRequest,
  classifyRecommendationIntent,
} from "./recommendations/recommendation-intent";
import { renderReply, type MessageContent } from "./render-reply";
import { answerSmallTalk, STARTER_PROMPTS } from "./small-talk";
import type { ChatContext, ChatState, Reply, Turn } from "./types";

/** A general answer this confident is preferred to a request that is only possibly one. */
const CLOSE_MATCH_CONFIDENCE = 0.7;
/** A general answer this confident was written for the question, so it beats a composed one. */
const EXACT_MATCH_CONFIDENCE = 0.9;

/** In priority order. Each returns null unless it accounts for every word of the message. */
const QUESTION_HANDLERS: readonly ((turn: Turn) => Reply | null)[] = [
  answerSmallTalk,
  explainRecommendation,
  checkPairing,
  answerComparison,
  answerSimilarWines,
  answerWineQuestion,
  answerCellarQuestion,
];

export interface SommelierReply {
  content: MessageContent;
  state: ChatState;
  /** True for safety wording, which a language model must not rewrite. */
  isFixedWording: boolean;
}

function createGeneralReply(answer: GeneralAnswer): Reply {
  if (answer.kind === "answer")
    return { kind: "answer", paragraphs: [{ text: answer.text }], suggestions: [] };
  const hasNearTopics = answer.nearTopics.length > 0;
  const offer = hasNearTopics ? "Is one of these close?" : "Here is what I can help with.";
  return {
    kind: "unknown",
    paragraphs: [
      { text: `I don't know the answer to that, and I would rather not guess. ${offer}` },
    ],
    suggestions: hasNearTopics ? answer.nearTopics : STARTER_PROMPTS,
  };
}

function findSpecificReply(turn: Turn): Reply | null {
  for (const handleQuestion of QUESTION_HANDLERS) {
    const reply = handleQuestion(turn);
    if (reply) return reply;
  }
  return null;
}

function routeMessage(turn: Turn): Reply {
  const { rawText } = turn.message;
  const safetyAnswer = findSafetyAnswer(rawText);
  if (safetyAnswer) {
    return {
      kind: "answer",
      paragraphs: [{ text: safetyAnswer.text }],
      suggestions: [],
      isFixedWording: true,
    };
  }

  const generalAnswer = answerGeneralQuestion(rawText);
  const confidence = generalAnswer.kind === "answer" ? generalAnswer.confidence : 0;
  const intent = classifyRecommendationIntent(turn);
  const specificReply = findSpecificReply(turn);
  const focusedWine = specificReply?.stateChanges?.focusedWine;
  const isAboutKindOfWine = focusedWine && "subject" in focusedWine;

  if (specificReply && !isAboutKindOfWine) return specificReply;
  const isBareName = /^WINE( or WINE)?$/.test(turn.message.template);
  if (intent === "certain" && !(specificReply && isBareName))
    return answerRecommendationRequest(turn);
  if (specificReply && confidence < EXACT_MATCH_CONFIDENCE) return specificReply;
  if (intent === "possible" && confidence < CLOSE_MATCH_CONFIDENCE)
    return answerRecommendationRequest(turn);
  return { ...createGeneralReply(generalAnswer), stateChanges: specificReply?.stateChanges };
}

/** Returns the built-in reply to `text`, and the state for the next turn. */
export function replyToMessage(
  text: string,
  state: ChatState,
  context: ChatContext,
): SommelierReply {
  const reply = routeMessage({ message: parseMessage(text, context.currency), state, context });
  return {
    content: renderReply(reply, context.currency),
    state: { ...state, isAwaitingDish: false, cellarQuestion: null, ...reply.stateChanges },
    isFixedWording: reply.isFixedWording ?? false,
  };
}
