import { tokenizeText } from "@corkwell/domain/text";
import type { WineColour } from "@corkwell/domain/wine";
import { distance } from "fastest-levenshtein";
import { NAME_PARTICLES } from "../knowledge/label-wording";
import { compactText, overlapsSpan, type Span } from "./label-text";
import type { LabelReading } from "./read-label";
import { sumBy } from "./scoring";
import { hasKind, type LabelToken } from "./tokenize-label";

/** A label, prepared for comparison with the bottles of one cellar. */
export interface LabelEvidence extends LabelReading {
  /** Where the label has each of the cellar's words. */
  spansByWord: ReadonlyMap<string, readonly Span[]>;
  /** Null unless the label leaves no doubt. */
  colour: WineColour | null;
}

const MIN_RESEMBLANCE_LENGTH = 6;
const ERRORS_PER_UNCERTAINTY = 4;
const MAX_ERROR_RATE = 0.45;

/** Returns the words by which a bottle is recognized, without particles, initials or a vintage. */
export function listIdentifyingWords(text: string): string[] {
  return tokenizeText(text).filter(
    (word) => !/^(\D|(19|20)\d\d|nv)$/.test(word) && !NAME_PARTICLES.includes(word),
  );
}

/** Returns the share of the characters of `words` that are in words for which `isFound` holds. */
export function measureCoverage(words: string[], isFound: (word: string) => boolean): number {
  return sumBy(words.filter(isFound), ({ length }) => length) / Math.max(words.join("").length, 1);
}

/** False for "Margaux" where it is only the appellation, true where it is the château. */
export function isPrintedAsName(
  word: string,
  { spansByWord, tokens, phrases, producer }: LabelEvidence,
): boolean {
  const isName = (span: Span): boolean =>
    [producer, ...phrases].some((name) => name && overlapsSpan(name, span)) ||
    !tokens.some((token) => hasKind(token, "region", "grape", "term") && overlapsSpan(token, span));
  return spansByWord.get(word)?.some(isName) ?? false;
}

/** Returns the words within `span` that are outside the vocabulary and too long to be noise. */
export function listPrintedWords(span: Span | null, { tokens }: LabelEvidence): LabelToken[] {
  return tokens.filter(
    (token) => span && token.kind === "word" && token.text.length > 3 && overlapsSpan(token, span),
  );
}

export function isSpanExplained(span: Span, text: string, { spansByWord }: LabelEvidence): boolean {
  return listIdentifyingWords(text).some((word) =>
    spansByWord.get(word)?.some((wordSpan) => overlapsSpan(wordSpan, span)),
  );
}

/** Script is read too badly for word matching, but a doubtful line still resembles its text. */
export function resemblesDoubtfulLine(text: string, { tokens }: LabelEvidence): boolean {
  const key = compactText(text);
  if (key.length < MIN_RESEMBLANCE_LENGTH) return false;
  return tokens.some(({ kind, line }) => {
    if (kind !== "word") return false;
    const lineKey = compactText(line.text);
    const errorRate = distance(key, lineKey) / Math.max(key.length, lineKey.length);
    return errorRate <= Math.min(ERRORS_PER_UNCERTAINTY * (1 - line.confidence), MAX_ERROR_RATE);
  });
}
