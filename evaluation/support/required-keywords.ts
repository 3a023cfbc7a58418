import { normalizeText } from "@corkwell/domain/text";

const MAX_ANSWER_WORD_COUNT = 180;

export interface KeywordQuestionRow {
  question: string;
  requiredKeywordGroups: string[][];
}

/** True when `text` is within the word limit and contains a keyword of every group. */
export function isPassingAnswer(text: string, requiredKeywordGroups: string[][]): boolean {
  const normalizedText = normalizeText(text);
  return (
    text.split(/\s+/).length <= MAX_ANSWER_WORD_COUNT &&
    requiredKeywordGroups.every((group) =>
      group.some((keyword) => normalizedText.includes(normalizeText(keyword))),
    )
  );
}
