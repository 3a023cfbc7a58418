import { findUnexplainedWords } from "../parsing/parse-message";
import { createPattern } from "../parsing/patterns";
import { describeBottleCount } from "../recommendations/recommendation-wording";
import { resolveRequest } from "../recommendations/score-request";
import type { Reply, Turn } from "../types";
import { createTopicCards } from "../wine-topics";
import { describeLocation, joinSentences } from "../wording";
import { findFocusedTopic, findOnlyTopic } from "./find-topics";
import { describeService } from "./wine-descriptions";

const ACCEPTANCE_PATTERN = createPattern(
  "((i|we) will|lets|let s) (go (with|for)|take|have|open|try|do)|(am|are|^) ?going (with|for)|(?<=(WINE|one) )it is$",
);
const BOTTLE_COUNT_PATTERN = createPattern("how (many|much)(?=.* need)|(is|be) (that |it )?enough");

/** Answers "I'll go with the second" with where the bottle is and how to serve it. */
export function confirmChoice(turn: Turn): Reply | null {
  const { message, state, context } = turn;
  if (!state.request || message.foodNames.length > 0 || !ACCEPTANCE_PATTERN.test(message.template))
    return null;
  const topic = findOnlyTopic(turn, [ACCEPTANCE_PATTERN]);
  if (!topic?.wineKey) return null;
  const text = joinSentences(
    describeService(topic, context),
    topic.cellarWine && describeLocation(topic.cellarWine, context),
    "Enjoy.",
  );
  return {
    kind: "answer",
    paragraphs: [{ text, ...createTopicCards([topic]) }],
    suggestions: ["What does it taste like?"],
    stateChanges: { focusedWine: topic.reference },
  };
}

/** Answers "how many bottles do I need?" once the number of guests is known. */
export function answerBottleCount(turn: Turn): Reply | null {
  const { message, state } = turn;
  if (!state.request || !BOTTLE_COUNT_PATTERN.test(message.text)) return null;
  if (findUnexplainedWords(message, [BOTTLE_COUNT_PATTERN]).length > 0) return null;
  const request = { ...state.request, guestCount: message.guestCount ?? state.request.guestCount };
  const text = describeBottleCount(
    resolveRequest(request),
    findFocusedTopic(turn)?.cellarWine?.bottle.quantity,
  );
  return text
    ? { kind: "answer", paragraphs: [{ text }], suggestions: [], stateChanges: { request } }
    : null;
}
