import { tokenizeText } from "@corkwell/domain/text";
import type { WineDescription } from "@corkwell/domain/wine";
import type { Region, WineTerm } from "../knowledge/types";
import { isMethodColour } from "../wine/infer-colour";
import { findGrape, findProducer, findRegion, isWithinRegion } from "../wine/lookup";
import { removeProducerTitles } from "../wine/producer-names";
import { isNamingTerm } from "./compose-name";
import {
  isPrintedAsName,
  isSpanExplained,
  listIdentifyingWords,
  listPrintedWords,
  measureCoverage,
  resemblesDoubtfulLine,
  type LabelEvidence,
} from "./label-evidence";
import { parseTypedText } from "./parse-label";
import { areRegionsRelated } from "./read-region";
import { CONFIDENCE } from "./scoring";
import { hasKind, type LabelToken } from "./tokenize-label";

/** "unconfirmed": only one side states the attribute. "absent": neither side does. */
export type Agreement = "same" | "absent" | "unconfirmed" | "different";

export type BottleComparison = Record<
  "producer" | "cuvee" | "vintage" | "region" | "grapes" | "terms" | "colour",
  Agreement
>;

const MIN_FULL_COVERAGE = 0.8;
const MIN_PARTIAL_COVERAGE = 0.4;

function listUnexplainedWords(
  words: LabelToken[],
  bottle: WineDescription,
  label: LabelEvidence,
): LabelToken[] {
  const bottleText = [bottle.producer, bottle.name, bottle.region].join(" ");
  return words.filter((word) => !isSpanExplained(word, bottleText, label));
}

function compareProducer(bottle: WineDescription, label: LabelEvidence): Agreement {
  const { producer } = label;
  if (producer?.knownProducer && producer.knownProducer === findProducer(bottle.producer ?? ""))
    return "same";

  const shortName = removeProducerTitles(bottle.producer ?? "");
  const coverage = measureCoverage(listIdentifyingWords(shortName), (word) =>
    isPrintedAsName(word, label),
  );
  const printedWords = listPrintedWords(producer, label);
  const unexplainedCount = listUnexplainedWords(printedWords, bottle, label).length;
  const isClear = producer !== null && producer.confidence >= CONFIDENCE.likely;
  // "Château Latour" is contained in "Château Latour-Martillac" without being that producer.
  if (isClear && unexplainedCount > 0 && unexplainedCount < printedWords.length)
    return "unconfirmed";
  if (coverage >= MIN_FULL_COVERAGE || resemblesDoubtfulLine(shortName, label)) return "same";

  // An import or a brand may put the printed producer in the name field.
  const isInName =
    printedWords.length > 0 &&
    printedWords.every((word) => isSpanExplained(word, bottle.name, label));
  if (isInName && bottle.name !== bottle.producer) return "same";
  if (coverage >= MIN_PARTIAL_COVERAGE) return "unconfirmed";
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
  const printedWords = listPrintedWords(label.cuvee, label);
  const unexplainedCount = listUnexplainedWords(printedWords, bottle, label).length;
  if (words.length === 0) {
    const isNumbered = label.cuvee !== null && printedWords.length === 0;
    return unexplainedCount > 0 || isNumbered ? "unconfirmed" : "absent";
  }

  const isFound = (word: string): boolean => label.spansByWord.has(word);
  const numbers = words.filter((word) => /^\d+$/.test(word));
  if (!numbers.every(isFound)) return "unconfirmed";
  if ([bottle.name, words.join("")].some((text) => resemblesDoubtfulLine(text, label)))
    return "same";
  if (measureCoverage(words, isFound) < MIN_FULL_COVERAGE) {
    return unexplainedCount > 0 ? "different" : "unconfirmed";
  }
  // "Impérial" is only a part of "Nectar Impérial".
  return unexplainedCount > 0 && unexplainedCount < printedWords.length ? "unconfirmed" : "same";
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
  const namedRegions = nameTokens.flatMap(({ region, cost }) =>
    region && cost === 0 && !region.isAmbiguousName ? region : [],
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

/** People omit "Brut", shorten a named cuvée, and state "Rosé" as the colour. */
function isOmittedByCustom(
  term: WineTerm | undefined,
  bottle: WineDescription,
  nameTokens: LabelToken[],
): boolean {
  if (term?.name === "Old Vines" || term?.name === "Classico")
    return nameTokens.some(({ kind }) => kind === "word");
  return term?.name === "Brut" || (term?.colour === "rose" && bottle.colour === "rose");
}

function compareTerms(
  bottle: WineDescription,
  nameTokens: LabelToken[],
  label: LabelEvidence,
): Agreement {
  const storedTokens = [...nameTokens, ...parseTypedText(bottle.region ?? "")];
  const lacksPrintedTerm = label.termTokens
    .filter(isNamingTerm)
    .some(
      (token) =>
        !storedTokens.some(({ term }) => term === token.term) &&
        !isOmittedByCustom(token.term, bottle, nameTokens),
    );
  const hasUnprintedTerm = nameTokens
    .filter(isNamingTerm)
    .some(
      ({ term }) => term?.name !== "Brut" && !label.tokens.some((token) => token.term === term),
    );
  if (lacksPrintedTerm && hasUnprintedTerm) return "different";
  if (lacksPrintedTerm) return "unconfirmed";

  // A term may be printed inside a longer phrase, as "Grand Cru" is in "Saint-Émilion Grand Cru".
  const isNamePrinted =
    listIdentifyingWords(bottle.name).every((word) => label.spansByWord.has(word)) ||
    resemblesDoubtfulLine(bottle.name, label);
  if (hasUnprintedTerm && !isNamePrinted) return "unconfirmed";
  return nameTokens.some(isNamingTerm) ? "same" : "absent";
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
