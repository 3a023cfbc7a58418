import { normalizeText } from "@corkwell/domain/text";
import { areNeighbours, type LabelLine } from "./layout";

/** A letter or digit of the label. OCR drops spaces and accents, so matching ignores both. */
export interface LabelCharacter {
  /** Lower case, without accent. */
  value: string;
  confidence: number;
  line: LabelLine;
  /** Index into `line.text`. */
  offset: number;
  /** The strongest boundary before this character. No phrase continues across a "block". */
  boundary: "none" | "word" | "line" | "block";
}

/** Indexes into the label's characters; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export function compactText(text: string): string {
  return normalizeText(text).replaceAll(" ", "");
}

/** Returns the compact forms of `phrase`: in full, and as labels abbreviate it. */
export function listSearchKeys(phrase: string): string[] {
  const abbreviation = phrase
    .replace(/\bSaint/g, "St")
    .replace(/\bPremier\b/, "1er")
    .replace(/ (et|and) /, " ");
  return [...new Set([phrase, abbreviation].map(compactText))];
}

export function overlapsSpan(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Punctuation, a change between letters and digits, or a capital after two lower-case letters. */
const WORD_START = /([^\p{L}\d].|\p{L}\d|\d\p{L}|\p{Ll}{2}\p{Lu})$/u;

function findBoundary(
  line: LabelLine,
  offset: number,
  previous: LabelCharacter | undefined,
): LabelCharacter["boundary"] {
  if (previous?.line === line)
    return WORD_START.test(line.text.slice(0, offset + 1)) ? "word" : "none";
  const isContinuation =
    previous?.line.isPeripheral === line.isPeripheral && areNeighbours(previous.line, line);
  return isContinuation ? "line" : "block";
}

export function listCharacters(lines: readonly LabelLine[]): LabelCharacter[] {
  const characters: LabelCharacter[] = [];
  for (const line of lines) {
    line.characterConfidences.forEach((confidence, offset) => {
      for (const value of compactText(line.text.charAt(offset))) {
        characters.push({
          value,
          confidence,
          line,
          offset,
          boundary: findBoundary(line, offset, characters.at(-1)),
        });
      }
    });
  }
  return characters;
}
