import { compactText, overlapsSpan } from "./label-text";
import { areNeighbours } from "./layout";
import { LOCATIVE, type NamePhrase } from "./name-phrases";
import type { ParsedLabel } from "./parse-label";
import { hasProducerTitle, isPersonName, type ProducerReading } from "./read-producer";
import type { RegionReading } from "./read-region";
import { findMaxBy } from "./scoring";
import { hasKind } from "./tokenize-label";

const MIN_PROMINENCE = 0.36;
/** Above this prominence a line is not small print, whatever stands next to it. */
const HEADLINE_PROMINENCE = 0.7;
const MIN_LINE_CONFIDENCE = 0.88;
const MAX_WORD_COUNT = 4;
const MIN_CHARACTER_COUNT = 4;

function isSmallPrint(phrase: NamePhrase, { tokens, phrases }: ParsedLabel): boolean {
  const { line } = phrase;
  if (line.prominence >= HEADLINE_PROMINENCE) return false;
  return (
    line.prominence < MIN_PROMINENCE ||
    isPersonName(phrase) ||
    LOCATIVE.test(phrase.tokens[0]?.text ?? "") ||
    phrases.some((other) => other !== phrase && other.line === line) ||
    tokens.some(
      (token) =>
        token.line === line &&
        hasKind(
          token,
          "bottling",
          "company",
          "legal",
          "country",
          "founding",
          "description",
          "award",
          "appellation",
        ),
    ) ||
    tokens.some(
      (token) =>
        token.kind === "bottling" && token.start < phrase.start && areNeighbours(token.line, line),
    )
  );
}

/** True for a second occurrence or a clipped copy of the producer or of a vocabulary phrase. */
function isRepetition(phrase: NamePhrase, { tokens }: ParsedLabel, producerName: string): boolean {
  const otherTexts = tokens
    .filter((token) => token.kind !== "word" && !overlapsSpan(token, phrase))
    .map(({ text }) => text);
  const knownKeys = [producerName, ...otherTexts].map(compactText);
  const words = phrase.coreTokens.filter(({ text }) => text.length >= MIN_CHARACTER_COUNT);
  const repeatedCount = words.filter(({ text }) =>
    knownKeys.some((key) => key.includes(compactText(text))),
  ).length;
  // A prominent second wine often borrows a word from its estate.
  return repeatedCount > 0 && (repeatedCount === words.length || phrase.line.prominence < 0.6);
}

/** Returns the most prominent legible name that is neither the producer nor small print. */
export function readCuvee(
  label: ParsedLabel,
  producer: ProducerReading | null,
  region: RegionReading | null,
): NamePhrase | null {
  const candidates = label.phrases.filter((phrase) => {
    const { line, coreTokens } = phrase;
    const isLegible = line.confidence >= MIN_LINE_CONFIDENCE && !line.isPeripheral;
    const isName =
      coreTokens.length <= MAX_WORD_COUNT &&
      phrase.end - phrase.start >= MIN_CHARACTER_COUNT &&
      coreTokens.some((token) => hasKind(token, "word", "cuvee") && token.text.length > 2);
    const isTaken = [producer, region?.token].some((span) => span && overlapsSpan(phrase, span));
    return (
      isLegible &&
      isName &&
      !isTaken &&
      !hasProducerTitle(phrase) &&
      !isRepetition(phrase, label, producer?.value ?? "") &&
      !isSmallPrint(phrase, label)
    );
  });
  return (
    findMaxBy(
      candidates,
      ({ line, tokens }) => line.prominence + (tokens[0]?.kind === "cuvee" ? 0.3 : 0),
    ) ?? null
  );
}
