import { answerGeneralQuestion, type GeneralAnswer } from "../questions/answer-general-question";
import { findSafetyAnswer } from "../questions/find-safety-answer";
import { answerCellarQuestion } from "./answers/cellar-questions";
import { answerComparison } from "./answers/comparisons";
import { answerDependentQuestion, createGeneralReply } from "./answers/general-questions";
import {
  checkPairing,
  explainRecommendation,
  suggestFoodInCategory,
} from "./answers/pairing-questions";
import { answerBottleCount, confirmChoice } from "./answers/serving-questions";
import { answerSimilarWines, answerWineQuestion } from "./answers/wine-questions";
import { replaceSubject } from "./parsing/follow-ups";
import { parseMessage } from "./parsing/parse-message";
import { answerRecommendationRequest } from "./recommendations/answer-request";
import { classifyRecommendationIntent } from "./recommendations/recommendation-intent";
import { renderReply, type MessageContent } from "./render-reply";
import { answerSmallTalk } from "./small-talk";
import type { ChatContext, ChatState, Reply, Turn } from "./types";

/** A general answer this confident is preferred to a request that is only possibly one. */
const CLOSE_MATCH_CONFIDENCE = 0.7;
/** A general answer this confident was written for the question, so it beats a composed one. */
const EXACT_MATCH_CONFIDENCE = 0.9;

/** Without a close general answer, a question about a bottle may have this many unknown words. */
const MAX_UNEXPLAINED_ABOUT_BOTTLE = 1;

/** In priority order. Each returns null unless it accounts for every word of the message. */
const QUESTION_HANDLERS: readonly ((turn: Turn) => Reply | null)[] = [
  answerSmallTalk,
  explainRecommendation,
  confirmChoice,
  answerBottleCount,
  suggestFoodInCategory,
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

function findSpecificReply(turn: Turn): Reply | null {
  for (const handleQuestion of QUESTION_HANDLERS) {
    const reply = handleQuestion(turn);
    if (reply) return reply;
  }
  return null;
}

function isAboutKindOfWine({ stateChanges }: Reply): boolean {
  return Boolean(stateChanges?.focusedWine && "subject" in stateChanges.focusedWine);
}

/** Chooses between a specific answer, a recommendation and `generalAnswer`. */
function routeMessage(turn: Turn, generalAnswer: GeneralAnswer): Reply {
  const { message, state, generalConfidence } = turn;
  const isSuggestedTopic =
    generalAnswer.kind === "answer" && generalAnswer.topic === message.rawText;
  if (isSuggestedTopic) return createGeneralReply(turn, generalAnswer);

  const specificReply = findSpecificReply(turn);
  if (specificReply && !isAboutKindOfWine(specificReply)) return specificReply;

  const intent = classifyRecommendationIntent(turn);
  const isFoodForWine = specificReply !== null && /\bwith (WINE|it$|that$)/.test(message.template);
  if (intent === "explicit" && !isFoodForWine) return answerRecommendationRequest(turn);

  const isExactMatch = generalConfidence >= EXACT_MATCH_CONFIDENCE;
  if (specificReply) {
    const { stateChanges } = specificReply;
    return isExactMatch
      ? { ...createGeneralReply(turn, generalAnswer), stateChanges }
      : specificReply;
  }

  const hasFood = message.foodNames.length > 0;
  const isRequest =
    (intent === "implied" && (hasFood || state.request !== null || !isExactMatch)) ||
    (intent === "possible" &&
      (generalAnswer.kind === "unknown" ||
        (hasFood && generalConfidence < CLOSE_MATCH_CONFIDENCE)));
  if (isRequest) return answerRecommendationRequest(turn);

  const dependentReply = isExactMatch ? null : answerDependentQuestion(turn);
  if (dependentReply) return dependentReply;

  const bottleReply =
    generalConfidence < CLOSE_MATCH_CONFIDENCE
      ? answerWineQuestion(turn, MAX_UNEXPLAINED_ABOUT_BOTTLE)
      : null;
  return bottleReply ?? createGeneralReply(turn, generalAnswer);
}

function createReply(text: string, state: ChatState, context: ChatContext): Reply {
  const safetyAnswer = findSafetyAnswer(text);
  if (safetyAnswer) {
    return {
      kind: "answer",
      paragraphs: [{ text: safetyAnswer.text }],
      suggestions: [],
      isFixedWording: true,
    };
  }
  const message = parseMessage(text, context.currency);
  const completedQuestion =
    state.previousQuestion && replaceSubject(state.previousQuestion, message, context.currency);
  if (completedQuestion)
    return createReply(completedQuestion, { ...state, previousQuestion: null }, context);

  const generalAnswer = answerGeneralQuestion(text);
  const generalConfidence = generalAnswer.kind === "answer" ? generalAnswer.confidence : 0;
  return routeMessage({ message, state, context, generalConfidence }, generalAnswer);
}

/** Builds the lazily created indexes, which would otherwise delay the first message. */
export function buildChatIndexes(): void {
  const text = "Which Rioja goes with lamb?";
  answerGeneralQuestion(text);
  parseMessage(text, "EUR");
}

/** Returns the built-in reply to `text`, and the state for the next turn. */
export function replyToMessage(
  text: string,
  state: ChatState,
  context: ChatContext,
): SommelierReply {
  const reply = createReply(text, state, context);
  return {
    content: renderReply(reply, context.currency),
    state: {
      ...state,
      isAwaitingDish: false,
      previousQuestion: null,
      generalTopic: null,
      ...reply.stateChanges,
    },
    isFixedWording: reply.isFixedWording ?? false,
  };
}
