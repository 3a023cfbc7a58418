import { createLazyGetter } from "@corkwell/domain/memoize";
import { GIVEN_NAMES } from "../knowledge/given-names";
import { compactText } from "./label-text";
import { getVocabulary, type LabelToken } from "./tokenize-label";

const ROMAN_NUMERAL_OR_INITIALS = /^([IVX]+|[^AEIOUY]{1,3})$/;

/** Maps a word without accents to its accented spelling, if the knowledge has only that one. */
const getAccentedWords = createLazyGetter(() => {
  const words = [
    ...GIVEN_NAMES,
    ...getVocabulary().flatMap(({ text }) => text.match(/\p{L}{4,}/gu) ?? []),
  ];
  const spellings = new Set(words.map((word) => word.toLowerCase()));
  return new Map(
    [...spellings]
      .map((word) => [compactText(word), word] as const)
      .filter(([key]) => !spellings.has(key)),
  );
});

function spellToken({ kind, text }: LabelToken, isFirst: boolean): string {
  if (kind === "particle" && !isFirst && !/^l(a|e|es)?$/i.test(text)) return text.toLowerCase();
  if ((kind !== "word" && kind !== "particle") || ROMAN_NUMERAL_OR_INITIALS.test(text)) return text;
  const word = getAccentedWords().get(compactText(text)) ?? text.toLowerCase();
  return word.charAt(0).toUpperCase() + word.slice(1);
}

function spellSeparator(
  { separator, kind }: LabelToken,
  previous: LabelToken,
  isSameLine: boolean,
): string {
  if (separator.includes("&")) return " & ";
  if (!isSameLine) return " ";
  if (separator === "") return previous.kind === "word" && kind === "word" ? "" : " ";
  if (separator.startsWith(".")) return previous.text.length <= 2 ? ". " : " ";
  return ["-", "'", "’"].includes(separator) ? separator : " ";
}

/** Writes a name in proper case, and restores the accents that OCR drops. */
export function spellName(tokens: readonly LabelToken[]): string {
  const parts = tokens.map((token, index) => {
    const previous = tokens[index - 1];
    const separator = previous ? spellSeparator(token, previous, previous.line === token.line) : "";
    return separator + spellToken(token, !previous);
  });
  return parts
    .join("")
    .replace(/(['’])S\b/g, "$1s")
    .replace(/\bde L(?=a |')/g, "de l");
}
