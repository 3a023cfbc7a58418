import { answerGeneralQuestion, type GeneralAnswer } from "../../questions/answer-general-question";
import { getNamingPhrases } from "../parsing/parse-message";
import type { Reply, Turn } from "../types";
import { formatColour } from "../wine-criteria";
import { createSubjectTopic } from "../wine-topics";
import { findFocusedTopic } from "./find-topics";
import { OVERVIEW_ASPECT } from "./wine-aspects";

const WINE_PRONOUN = /\b(it|(this|that)( one| wine| bottle)?)\b/i;
const WINE_REFERENCE = /\b(th(at|is) one|the (first|second|third)( one)?)$/;

/** Retries "how do I open it?" as "how do I open sparkling wine?". */
function answerAboutFocusedWine(turn: Turn): GeneralAnswer | null {
  const { rawText } = turn.message;
  const colour = WINE_PRONOUN.test(rawText) && findFocusedTopic(turn)?.identity.colour;
  return colour
    ? answerGeneralQuestion(rawText.replace(WINE_PRONOUN, `${formatColour(colour)} wine`))
    : null;
}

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

export function createGeneralReply(turn: Turn, generalAnswer: GeneralAnswer): Reply {
  const answer =
    generalAnswer.kind === "answer"
      ? generalAnswer
      : (answerAboutFocusedWine(turn) ?? generalAnswer);
  return answer.kind === "answer"
    ? { kind: "answer", paragraphs: [{ text: answer.text }], suggestions: [] }
    : createUnknownReply(turn, answer.nearTopics);
}
