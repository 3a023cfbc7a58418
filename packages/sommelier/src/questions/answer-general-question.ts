import { normalizeText } from "@corkwell/domain/text";
import { EXPLANATIONS } from "../knowledge/explanations";

export type GeneralAnswer =
  | { kind: "answer"; text: string; confidence: number; topic: string }
  | { kind: "unknown"; nearTopics: string[] };

/** Returns the explanation that has `text` among its phrasings. */
export function answerGeneralQuestion(text: string): GeneralAnswer {
  const explanation = EXPLANATIONS.find(({ questions }) =>
    questions.some((question) => normalizeText(question) === normalizeText(text)),
  );
  if (!explanation) return { kind: "unknown", nearTopics: [] };
  return {
    kind: "answer",
    text: explanation.answer,
    confidence: 1,
    topic: explanation.questions[0],
  };
}
