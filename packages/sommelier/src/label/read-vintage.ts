import { MIN_VINTAGE } from "@corkwell/schemas/common";
import { VINTAGE_WORDS } from "../knowledge/label-vocabulary";
import { areNeighbours, isSameRow, type LabelLine } from "./layout";
import { CONFIDENCE, rankBy, weighFeatures, type Reading } from "./scoring";
import type { LabelToken } from "./tokenize-label";

/** Four digits, possibly letter-spaced, that are not part of a longer number. */
const YEAR = /(?<!\d[.,]?)(?:1 ?9|2 ?0) ?\d ?\d(?![.,]?\d)/g;
const MISREAD_YEAR = /(?<!\p{L})(?:[1Il]9|[2Z][0Oo])[\dOoIlZ]{2}(?!\p{L})/gu;
const DIGITS_BY_LETTER: Record<string, string> = { O: "0", o: "0", I: "1", l: "1", Z: "2" };
/** Precedes a serial number or a bottling date. */
const OTHER_NUMBER_PREFIX =
  /(\bn[or°]|\blot|\bl|\bbin|\bbottled( in)?|\bengarrafado em|\bdisgorged|\bsboccatura|°|\/)\W*$/i;
const UNIT_SUFFIX =
  /^\s*(ml|cl|m|mts?|msnm|ft|feet|meters|metres|metros|bottles|bouteilles|bottiglie|botellas)\b|^\//i;
/** A year further back is far more often a founding year than a vintage. */
const MAX_USUAL_AGE = 40;

const WEIGHTS = {
  baseline: 1.5,
  prominence: 1,
  isAlone: 0.7,
  hasVintageWord: 2,
  hasFoundingWord: -6,
  isNearAward: -1.4,
  isOld: -2.6,
  isPeripheral: -1.2,
};

interface YearCandidate {
  year: number;
  score: number;
  isClear: boolean;
}

function restoreDigits(text: string): string {
  return text.replace(MISREAD_YEAR, (year) =>
    /\d/.test(year) ? year.replace(/\D/g, (letter) => DIGITS_BY_LETTER[letter] ?? letter) : year,
  );
}

function listYearCandidates(
  line: LabelLine,
  tokens: readonly LabelToken[],
  currentYear: number,
): YearCandidate[] {
  const text = restoreDigits(line.text);
  return [...text.matchAll(YEAR)].flatMap(({ 0: digits, index }) => {
    const year = Number(digits.replaceAll(" ", ""));
    const [textBefore, textAfter] = [text.slice(0, index), text.slice(index + digits.length)];
    if (year < MIN_VINTAGE || year > currentYear) return [];
    if (OTHER_NUMBER_PREFIX.test(textBefore) || UNIT_SUFFIX.test(textAfter)) return [];

    const tokenIndex = tokens.findLastIndex(
      (token) => token.line === line && token.offset <= index,
    );
    const previous = tokens[tokenIndex - 1];
    const isAlone = !/\p{L}{3}/u.test(textBefore + textAfter);
    const isNear = (token: LabelToken): boolean =>
      (isAlone ? areNeighbours : isSameRow)(token.line, line);
    const score = weighFeatures(WEIGHTS, {
      baseline: 1,
      prominence: line.prominence,
      isAlone,
      hasVintageWord: [previous, tokens[tokenIndex + 1]].some(
        (token) => token && VINTAGE_WORDS.includes(token.text) && isNear(token),
      ),
      hasFoundingWord: previous?.kind === "founding" && isNear(previous),
      isNearAward: tokens.some(
        (token) => token.kind === "award" && areNeighbours(token.line, line),
      ),
      isOld: currentYear - year > MAX_USUAL_AGE,
      isPeripheral: line.isPeripheral,
    });
    const lowestConfidence = Math.min(
      ...line.characterConfidences.slice(index, index + digits.length),
    );
    return score > 0
      ? [{ year, score, isClear: lowestConfidence >= 0.6 && score >= WEIGHTS.baseline }]
      : [];
  });
}

export function readVintage(
  lines: readonly LabelLine[],
  tokens: readonly LabelToken[],
  currentYear: number,
): Reading<number> | null {
  const candidates = lines.flatMap((line) => listYearCandidates(line, tokens, currentYear));
  const [best, ...others] = rankBy(candidates, ({ score }) => score);
  if (!best) return null;
  const hasRival = others.some(({ year, score }) => year !== best.year && score > best.score - 0.7);
  return {
    value: best.year,
    confidence: best.isClear && !hasRival ? CONFIDENCE.certain : CONFIDENCE.doubtful,
  };
}
