import type { GeneralAnswer } from "../../questions/answer-general-question";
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
  return { kind: "unknown", paragraphs: texts.map((text) => ({ text })), suggestions: nearTopics };
}

export function createGeneralReply(turn: Turn, answer: GeneralAnswer): Reply {
  return answer.kind === "answer"
    ? { kind: "answer", paragraphs: [{ text: answer.text }], suggestions: [] }
    : createUnknownReply(turn, answer.nearTopics);
}
