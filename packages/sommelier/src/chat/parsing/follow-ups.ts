import { findCriterionMentions } from "./criterion-mentions";
import { getNamingPhrases, parseMessage, type ParsedMessage } from "./parse-message";
import { createPattern } from "./patterns";

const MAX_DEPENDENT_WORD_COUNT = 8;
const NEW_SUBJECT_PATTERN =
  /^(?:(?:ok )?(?:and |what about |how about |same ))+(?:for |with )?(?<subject>(?:the |my |an? )?(?<name>[\w ]+))$/;
const GENERIC_SUBJECT_PATTERN = createPattern("wines?|bottles?|it");
const DEPENDENT_PATTERN = createPattern(
  "it|that|they|them|those|the (most|least)$|^(and |but )?(for )?(how (long|much|many|often|so)( for)?|why( not)?)$",
  "^(tell me more|go on|more)$",
);

function isWinePhrase(text: string): boolean {
  const tokens = text.split(" ");
  const mentions = findCriterionMentions(tokens);
  return tokens.every(
    (token, index) =>
      /^(wines?|ones)$/.test(token) ||
      mentions.some(({ start, end }) => start <= index && index < end),
  );
}

/**
 * Rewrites "and Champagne?" as `previousQuestion` with Champagne for its subject. Returns null if
 * `message` is anything but a new subject.
 */
export function replaceSubject(
  previousQuestion: string,
  message: ParsedMessage,
  currency: string,
): string | null {
  const { subject, name } = NEW_SUBJECT_PATTERN.exec(message.text)?.groups ?? {};
  if (!subject || !name || message.budget || !isWinePhrase(name)) return null;
  const question = parseMessage(previousQuestion, currency);
  const phrase = getNamingPhrases(question).at(-1);
  const pattern = phrase ? createPattern(phrase.text) : GENERIC_SUBJECT_PATTERN;
  if (!pattern.test(question.text)) return `${question.text} ${name}`;
  return question.text.replace(pattern, (word) => (word === "it" ? subject : name));
}

/** True for a short question without a subject of its own, such as "can I take it back?". */
export function isDependentQuestion({ text, template }: ParsedMessage): boolean {
  return (
    DEPENDENT_PATTERN.test(text) &&
    !/WINE|FOOD|\bwine\b/.test(template) &&
    text.split(" ").length <= MAX_DEPENDENT_WORD_COUNT
  );
}
