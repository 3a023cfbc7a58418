import { GIVEN_NAMES } from "../knowledge/given-names";
import { PERSONAL_TITLES } from "../knowledge/label-wording";
import type { Producer } from "../knowledge/types";
import {
  findKnownProducers,
  spellKnownProducer,
  type Origin,
  type ProducerIndex,
  type ProducerMatch,
} from "./known-producers";
import { compactText, overlapsSpan, type Span } from "./label-text";
import { areNeighbours } from "./layout";
import type { NamePhrase } from "./name-phrases";
import type { ParsedLabel } from "./parse-label";
import { CONFIDENCE, rankBy, weighFeatures, type Reading } from "./scoring";
import { spellName } from "./spelling";
import { hasKind } from "./tokenize-label";

/** Titles that name a single vineyard as often as a producer. */
const VINEYARD_TITLES = new Set(["Clos", "Viña", "Finca", "Pago", "Vineyard", "Viñedos"]);
const GIVEN_NAME_KEYS = new Set([...GIVEN_NAMES, ...PERSONAL_TITLES].map(compactText));

const LAYOUT_WEIGHTS = {
  prominence: 2.5,
  hasTitle: 2.2,
  hasVineyardTitle: 0.5,
  isPersonName: 1.4,
  isBottler: 1,
  isRepeated: 1.3,
  isTopmostName: 0.9,
  followsWineType: -0.4,
  isBesideFoundingYear: 0.6,
  hasCuveeMarker: -2,
  startsWithArticle: -0.6,
  isFragment: -2,
  isSentence: -1.5,
  isPeripheral: -2.5,
  uncertainty: -4,
};
const KNOWN_PRODUCER_WEIGHTS = {
  baseline: 2.2,
  nameLength: 0.1,
  isOriginConfirmed: 0.8,
  isShortened: -0.8,
  isPartial: -3.2,
  editCost: -0.9,
};
const MIN_SCORE = 0.3;
const MIN_CLEAR_SCORE = 3.8;
const MIN_CLEAR_MARGIN = 1;

interface ProducerCandidate extends Span {
  name: string;
  score: number;
  knownProducer: Producer | null;
  isSpellingClear: boolean;
}

export interface ProducerReading extends Reading<string>, Span {
  knownProducer: Producer | null;
}

export function isPersonName({ tokens }: NamePhrase): boolean {
  const isInitial = tokens[0]?.text.length === 1 && tokens[1]?.separator.startsWith(".");
  return (
    tokens.length > 1 && (isInitial || GIVEN_NAME_KEYS.has(compactText(tokens[0]?.text ?? "")))
  );
}

export function hasProducerTitle({ tokens }: NamePhrase): boolean {
  return tokens.some(
    (token) => hasKind(token, "prefix", "suffix") && !VINEYARD_TITLES.has(token.text),
  );
}

function scoreLayout(phrase: NamePhrase, { tokens, phrases }: ParsedLabel): number {
  const { line, coreTokens } = phrase;
  const coreKeys = coreTokens.map(({ text }) => compactText(text));
  const previous = tokens.findLast(({ end }) => end <= phrase.start);
  const next = tokens.find(({ start }) => start >= phrase.end);
  const otherWords = tokens.filter(
    (token) => token.kind === "word" && !overlapsSpan(token, phrase) && !token.line.isPeripheral,
  );
  return weighFeatures(LAYOUT_WEIGHTS, {
    prominence: line.prominence,
    hasTitle: hasProducerTitle(phrase),
    hasVineyardTitle: phrase.tokens.some(({ text }) => VINEYARD_TITLES.has(text)),
    isPersonName: isPersonName(phrase),
    isBottler: [previous, next].some(
      (token) => token && hasKind(token, "bottling", "company") && areNeighbours(token.line, line),
    ),
    isRepeated: coreKeys.some(
      (key) => key.length >= 5 && otherWords.some(({ text }) => compactText(text).includes(key)),
    ),
    followsWineType: hasKind(previous, "grape", "region", "term") && previous?.text !== "Champagne",
    isTopmostName:
      phrase ===
      phrases.find(
        (other) =>
          other.line.confidence >= 0.8 &&
          other.line.prominence >= 0.3 &&
          other.end - other.start > 3,
      ),
    isBesideFoundingYear: tokens.some(
      (token) => token.kind === "founding" && areNeighbours(token.line, line),
    ),
    hasCuveeMarker: coreTokens.some(({ kind }) => kind === "cuvee"),
    startsWithArticle: phrase.tokens[0]?.kind === "particle",
    isFragment: coreKeys.join("").length <= 3,
    isSentence:
      coreTokens.length > 4 ||
      (line.prominence < 0.6 && coreTokens.every(({ text }) => /^\p{Ll}/u.test(text))),
    isPeripheral: line.isPeripheral,
    uncertainty: 1 - line.confidence,
  });
}

function createPrintedCandidate(phrase: NamePhrase, label: ParsedLabel): ProducerCandidate {
  const { start, end } = phrase;
  return {
    start,
    end,
    name: spellName(phrase.tokens),
    score: scoreLayout(phrase, label),
    knownProducer: null,
    isSpellingClear: label.characters
      .slice(start, end)
      .every(({ confidence }) => confidence >= 0.6),
  };
}

function createKnownCandidate(
  match: ProducerMatch,
  printedCandidates: ProducerCandidate[],
): ProducerCandidate {
  const { start, end, pattern, cost, isPartial, isOriginConfirmed } = match;
  const layoutScores = printedCandidates
    .filter((candidate) => overlapsSpan(candidate, match))
    .map(({ score }) => score);
  const layoutScore =
    layoutScores.length > 0
      ? Math.max(...layoutScores)
      : LAYOUT_WEIGHTS.prominence * (match.tokens[0]?.line.prominence ?? 0);
  const knowledgeScore = weighFeatures(KNOWN_PRODUCER_WEIGHTS, {
    baseline: 1,
    nameLength: Math.min(pattern.coreLength, 14),
    isOriginConfirmed,
    isShortened: pattern.isShortened,
    isPartial,
    editCost: cost,
  });
  return {
    start,
    end,
    name: spellKnownProducer(pattern),
    score: layoutScore + knowledgeScore,
    knownProducer: pattern.producer,
    isSpellingClear: !isPartial && cost < (isOriginConfirmed ? 1.5 : 0.6),
  };
}

/** Ranks the printed names by layout. A known producer adds to that score and gives the spelling. */
export function readProducer(
  label: ParsedLabel,
  origin: Origin,
  producerIndex: ProducerIndex,
): ProducerReading | null {
  const printedCandidates = label.phrases.map((phrase) => createPrintedCandidate(phrase, label));
  const knownCandidates = findKnownProducers(producerIndex, label, origin).map((match) =>
    createKnownCandidate(match, printedCandidates),
  );
  const [best, ...others] = rankBy(
    [...knownCandidates, ...printedCandidates],
    ({ score }) => score,
  );
  if (!best || best.score < MIN_SCORE) return null;

  const hasRival = others.some(
    (other) =>
      other.score > best.score - MIN_CLEAR_MARGIN &&
      other.name !== best.name &&
      !overlapsSpan(other, best),
  );
  const isClear = best.isSpellingClear && best.score >= MIN_CLEAR_SCORE && !hasRival;
  const clearConfidence = best.knownProducer ? CONFIDENCE.certain : CONFIDENCE.likely;
  const { name, start, end, knownProducer } = best;
  return {
    value: name,
    confidence: isClear ? clearConfidence : CONFIDENCE.doubtful,
    start,
    end,
    knownProducer,
  };
}
