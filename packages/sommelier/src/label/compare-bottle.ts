import { tokenizeText } from "@corkwell/domain/text";
import type { WineColour, WineDescription } from "@corkwell/domain/wine";
import { distance } from "fastest-levenshtein";
import { NAME_PARTICLES } from "../knowledge/label-wording";
import type { Region, WineTerm } from "../knowledge/types";
import { isMethodColour } from "../wine/infer-colour";
import { findGrape, findProducer, findRegion, isWithinRegion } from "../wine/lookup";
import { removeProducerTitles } from "../wine/producer-names";
import { isNamingTerm } from "./compose-name";
import { compactText, overlapsSpan, type Span } from "./label-text";
import { parseTypedText } from "./parse-label";
import type { LabelReading } from "./read-label";
import { areRegionsRelated } from "./read-region";
import { CONFIDENCE, sumBy } from "./scoring";
import { hasKind, type LabelToken } from "./tokenize-label";

/** "unconfirmed": only one side states the attribute. "absent": neither side does. */
export type Agreement = "same" | "absent" | "unconfirmed" | "different";

export type BottleComparison = Record<
  "producer" | "cuvee" | "vintage" | "region" | "grapes" | "terms" | "colour",
  Agreement
>;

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

/** Returns the share of the characters of `words` that the label has. */
function measureCoverage(words: string[], { spansByWord }: LabelEvidence): number {
  return sumBy(words, (word) => (spansByWord.has(word) ? word.length : 0)) / words.join("").length;
}

function describeBottle({ producer, name, region }: WineDescription): string {
  return [producer, name, region].join(" ");
}

function isSpanExplained(span: Span, text: string, label: LabelEvidence): boolean {
  return listIdentifyingWords(text).some((word) =>
    label.spansByWord.get(word)?.some((wordSpan) => overlapsSpan(wordSpan, span)),
  );
}

/** Script is read too badly for word matching, but a doubtful line still resembles its text. */
function resemblesDoubtfulLine(text: string, { lines }: LabelEvidence): boolean {
  const key = compactText(text);
  return lines.some((line) => {
    const lineKey = compactText(line.text);
    const errorRate = distance(key, lineKey) / Math.max(key.length, lineKey.length);
    return (
      key.length >= MIN_RESEMBLANCE_LENGTH &&
      errorRate <= Math.min(ERRORS_PER_UNCERTAINTY * (1 - line.confidence), MAX_ERROR_RATE)
    );
  });
}

function compareProducer(bottle: WineDescription, label: LabelEvidence): Agreement {
  const { producer } = label;
  if (producer?.knownProducer && producer.knownProducer === findProducer(bottle.producer ?? ""))
    return "same";
  const coverage = measureCoverage(
    listIdentifyingWords(removeProducerTitles(bottle.producer ?? "")),
    label,
  );
  const printedWords = label.tokens.filter(
    (token) =>
      producer && token.kind === "word" && token.text.length > 3 && overlapsSpan(token, producer),
  );
  const explainedCount = printedWords.filter((token) =>
    isSpanExplained(token, describeBottle(bottle), label),
  ).length;
  const isClear = producer !== null && producer.confidence >= CONFIDENCE.likely;

  // "Château Latour" is contained in "Château Latour-Martillac" without being that producer.
  if (explainedCount > 0 && explainedCount < printedWords.length && isClear) return "unconfirmed";
  if (coverage >= 0.8 || resemblesDoubtfulLine(removeProducerTitles(bottle.producer ?? ""), label))
    return "same";
  const isInName =
    printedWords.length > 0 &&
    printedWords.every((token) => isSpanExplained(token, bottle.name, label));
  if (isInName && bottle.name !== bottle.producer) return "same";
  if (coverage >= 0.4) return "unconfirmed";
  return isClear && bottle.producer ? "different" : "absent";
}

function compareCuvee(
  bottle: WineDescription,
  nameTokens: LabelToken[],
  label: LabelEvidence,
): Agreement {
  const words = nameTokens
    .filter((token) => hasKind(token, "word", "number", "cuvee"))
    .flatMap(({ text }) => listIdentifyingWords(text));
  const hasOtherCuvee =
    label.cuvee !== null && !isSpanExplained(label.cuvee, describeBottle(bottle), label);
  if (words.length === 0) return hasOtherCuvee ? "unconfirmed" : "absent";
  if (
    measureCoverage(words, label) >= 0.8 &&
    words.every((word) => /\D/.test(word) || label.spansByWord.has(word))
  )
    return "same";
  if ([bottle.name, words.join("")].some((text) => resemblesDoubtfulLine(text, label)))
    return "same";
  return hasOtherCuvee ? "different" : "unconfirmed";
}

function compareVintage({ vintage }: WineDescription, label: LabelEvidence): Agreement {
  if (!vintage && !label.vintage) return "absent";
  if (!vintage || !label.vintage) return "unconfirmed";
  return vintage === label.vintage.value ? "same" : "different";
}

function compareRegion(
  bottle: WineDescription,
  nameTokens: LabelToken[],
  label: LabelEvidence,
): Agreement {
  const namedRegions = nameTokens.flatMap(({ region }) =>
    region && !region.isAmbiguousName ? region : [],
  );
  const fieldRegion = findRegion(bottle.region ?? "");
  const region = namedRegions[0] ?? fieldRegion;
  if (!region || !label.region) return namedRegions.length > 0 ? "unconfirmed" : "absent";
  const isPrinted = ({ name }: Region): boolean =>
    label.tokens.some((token) => token.region && isWithinRegion(token.region, name));
  if (!isPrinted(region) && !areRegionsRelated(region, label.region.value)) return "different";
  // A producer's "Bourgogne" is not its "Meursault", although one region contains the other.
  const { value, siteToken } = label.region;
  const namesPrintedPlace = [...namedRegions, fieldRegion].includes(siteToken?.region ?? value);
  const isExact =
    namedRegions.every(isPrinted) &&
    (namesPrintedPlace || (namedRegions.length === 0 && !siteToken));
  return isExact ? "same" : "unconfirmed";
}

function compareGrapes(
  bottle: WineDescription,
  nameTokens: LabelToken[],
  { grapeTokens }: LabelEvidence,
): Agreement {
  const namedGrapes = nameTokens.flatMap(({ grape }) => grape ?? []);
  const grapes = [
    ...namedGrapes,
    ...(bottle.grapes ?? []).flatMap((name) => findGrape(name) ?? []),
  ];
  if (grapeTokens.length === 0) return namedGrapes.length > 0 ? "unconfirmed" : "absent";
  if (grapes.length === 0) return "absent";
  const sharedCount = grapeTokens.filter(({ grape }) => grape && grapes.includes(grape)).length;
  if (sharedCount === 0) return "different";
  return sharedCount >= Math.max(grapeTokens.length, namedGrapes.length) ? "same" : "unconfirmed";
}

function compareTerms(
  bottle: WineDescription,
  nameTokens: LabelToken[],
  label: LabelEvidence,
): Agreement {
  const listTerms = (tokens: LabelToken[]): WineTerm[] =>
    tokens.flatMap(({ term }) => (term && isNamingTerm(term) ? term : []));
  const bottleTerms = listTerms(nameTokens);
  const impliedTerms = listTerms(parseTypedText(bottle.region ?? ""));
  // People omit "Brut", omit "Old Vines" after a cuvée name, and state "Rosé" as the colour.
  const isImplied = (term: WineTerm): boolean =>
    term.name === "Brut" ||
    (term.name === "Old Vines" && nameTokens.some(({ kind }) => kind === "word")) ||
    (term.colour === "rose" && bottle.colour === "rose") ||
    impliedTerms.includes(term);
  const lacksPrintedTerm = listTerms(label.termTokens).some(
    (term) => !bottleTerms.includes(term) && !isImplied(term),
  );
  const hasUnprintedTerm = nameTokens.some(
    ({ term, text }) =>
      term &&
      isNamingTerm(term) &&
      !isImplied(term) &&
      !label.tokens.some((token) => token.term === term) &&
      (lacksPrintedTerm || measureCoverage(listIdentifyingWords(text), label) < 1),
  );
  if (lacksPrintedTerm && hasUnprintedTerm) return "different";
  if (lacksPrintedTerm || (hasUnprintedTerm && !resemblesDoubtfulLine(bottle.name, label)))
    return "unconfirmed";
  return bottleTerms.length > 0 ? "same" : "absent";
}

/** People file Sauternes as white and Port as red, so only sparkling differs from a still colour. */
function compareColour({ colour }: WineDescription, label: LabelEvidence): Agreement {
  if (!colour || !label.colour) return "absent";
  if (colour === label.colour) return "same";
  const colours = [colour, label.colour];
  if (colours.includes("sparkling")) return "unconfirmed";
  return colours.some(isMethodColour) ? "absent" : "different";
}

export function compareBottle(bottle: WineDescription, label: LabelEvidence): BottleComparison {
  const producerWords = tokenizeText(bottle.producer ?? "");
  const nameTokens = parseTypedText(bottle.name).filter(
    ({ text }) => !tokenizeText(text).every((word) => producerWords.includes(word)),
  );
  return {
    producer: compareProducer(bottle, label),
    cuvee: compareCuvee(bottle, nameTokens, label),
    vintage: compareVintage(bottle, label),
    region: compareRegion(bottle, nameTokens, label),
    grapes: compareGrapes(bottle, nameTokens, label),
    terms: compareTerms(bottle, nameTokens, label),
    colour: compareColour(bottle, label),
  };
}
