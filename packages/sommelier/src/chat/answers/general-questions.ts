import { answerGeneralQuestion, type GeneralAnswer } from "../../questions/answer-general-question";
import { isDependentQuestion } from "../parsing/follow-ups";
import { getNamingPhrases } from "../parsing/parse-message";
import type { Reply, Turn } from "../types";
import { createSubjectTopic } from "../wine-topics";
import { OVERVIEW_ASPECT } from "./wine-aspects";

const WINE_REFERENCE = /\b(th(at|is) one|the (first|second|third)( one)?)$/;

/** Admits not knowing. If the question names one kind of wine, it adds what is known of that. */
function createUnknownReply({ message, state, context }: Turn, nearTopics: string[]): Reply {
  if (!state.focusedWine && WINE_REFERENCE.test(message.text)) {
    const text = "Which wine do you mean? Give me its name, or tell me what you are eating.";
    return {
      kind: "clarification",
      paragraphs: [{ text }],
      suggestions: ["What should I open tonight?"],
    };
  }
  const [topic, otherTopic] = getNamingPhrases(message).flatMap(
    ({ criteria }) => createSubjectTopic(criteria) ?? [],
  );
  const texts =
    topic && !otherTopic
      ? [
          "I don't know the answer to that, but here is what I do know.",
          OVERVIEW_ASPECT.describe(topic, context) ?? "",
        ]
      : ["I don't know the answer to that, and I would rather not guess. I can help with these:"];
  return {
    kind: "unknown",
    paragraphs: texts.map((text) => ({ text })),
    suggestions: nearTopics,
    stateChanges: topic && { focusedWine: topic.reference },
  };
}

export function createGeneralReply(turn: Turn, answer: GeneralAnswer): Reply {
  if (answer.kind === "unknown") return createUnknownReply(turn, answer.nearTopics);
  return {
    kind: "answer",
    paragraphs: [{ text: answer.text }],
    suggestions: [],
    stateChanges: { previousQuestion: turn.message.text, generalTopic: answer.topic },
  };
}

/** Answers "for how long?" together with the general question that came before it. */
export function answerDependentQuestion({ message, state }: Turn): Reply | null {
  const { previousQuestion, generalTopic } = state;
  if (!generalTopic || !isDependentQuestion(message)) return null;
  const answer = answerGeneralQuestion(`${previousQuestion}, ${message.text}`);
  if (answer.kind === "unknown") return null;
  const isRepeat = answer.topic === generalTopic;
  return {
    // A repeated answer costs no turn.
    kind: isRepeat ? "clarification" : "answer",
    paragraphs: [
      ...(isRepeat ? [{ text: "This is all I have on that:" }] : []),
      { text: answer.text },
    ],
    suggestions: [],
    stateChanges: { previousQuestion, generalTopic: answer.topic },
  };
}
