import type { Explanation } from "../knowledge/explanations/types";

const MAX_WORD_COUNT = 180;
const UNCERTAIN_MATCH_INTRODUCTION = "The closest I know:";
const SENTENCE_BOUNDARY = /(?<=[a-z\d)]\.)(?=\s+[A-Z])/;

function countWords(text: string): number {
  return text.split(/\s+/).length;
}

export function formatFullAnswer({ answer, detail }: Explanation): string {
  return detail ? `${answer}\n\n${detail}` : answer;
}

/** Returns the sentences of the full answer, each with its leading whitespace. */
export function splitSentences(explanation: Explanation): string[] {
  return formatFullAnswer(explanation).split(SENTENCE_BOUNDARY);
}

/**
 * Starts each answer with the question that it answers, so that the user can see a mismatch.
 * Trailing sentences are dropped to keep the total within MAX_WORD_COUNT.
 */
export function formatTitledAnswers(explanations: Explanation[]): string {
  const sections = [UNCERTAIN_MATCH_INTRODUCTION];
  for (const explanation of explanations) {
    const title = `**${explanation.questions[0]}**`;
    const availableWordCount = MAX_WORD_COUNT - countWords([...sections, title].join(" "));
    const sentences = splitSentences(explanation);
    while (sentences.length > 0 && countWords(sentences.join("")) > availableWordCount) {
      sentences.pop();
    }
    if (sentences.length > 0) sections.push(`${title} ${sentences.join("")}`);
  }
  return sections.join("\n\n");
}
