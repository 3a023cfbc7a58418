import { memoizeByText } from "@corkwell/domain/memoize";
import { groupItems } from "@corkwell/domain/collections";
import type { WineDescription } from "@corkwell/domain/wine";
import { CONFIDENCE_THRESHOLD, type CellarMatch } from "@corkwell/schemas/scan";
import { identifyWine } from "../wine/identify-wine";
import { compareBottle, type Agreement, type BottleComparison } from "./compare-bottle";
import {
  createFuzzyIndex,
  findFuzzyMatches,
  getMaxCost,
  type FuzzyIndex,
  type FuzzyPattern,
} from "./fuzzy-search";
import { describeReading, inferColour } from "./infer-fields";
import { listIdentifyingWords } from "./label-evidence";
import type { LabelReading } from "./read-label";
import { rankBy, sumBy } from "./scoring";

export interface CellarBottle extends WineDescription {
  id: string;
  quantity: number;
}

interface CellarWord extends FuzzyPattern {
  bottles: CellarBottle[];
  /** Inverse document frequency. */
  weight: number;
}

export type CellarIndex = FuzzyIndex<CellarWord>;

const SCORES: Record<keyof BottleComparison, Record<Agreement, number>> = {
  producer: { same: 6, absent: 0, unconfirmed: 3.5, different: -3 },
  cuvee: { same: 3.5, absent: 0, unconfirmed: -0.5, different: -1 },
  vintage: { same: 1.5, absent: 0.5, unconfirmed: -0.3, different: -1 },
  region: { same: 1, absent: 0, unconfirmed: -0.3, different: -2 },
  grapes: { same: 1, absent: 0, unconfirmed: -0.3, different: -2 },
  terms: { same: 1, absent: 0, unconfirmed: -0.5, different: -1 },
  colour: { same: 0.3, absent: 0, unconfirmed: -0.5, different: -2 },
};
/** Only this many bottles, those that share the rarest words with the label, are compared in full. */
const SHORTLIST_SIZE = 40;
const MAX_CANDIDATE_COUNT = 5;
const MIN_CANDIDATE_SCORE = 2.5;
const MAX_CANDIDATE_SCORE_GAP = 4;
const MIN_CERTAIN_SCORE_GAP = 2;
/** The cellar has far fewer words than the vocabulary, so each tolerates more OCR errors. */
const EXTRA_EDIT_COST = 0.55;

export function createCellarIndex(bottles: readonly CellarBottle[]): CellarIndex {
  const listWords = memoizeByText(listIdentifyingWords);
  const occurrences = bottles.flatMap((bottle) => {
    const words = [bottle.producer, bottle.name, bottle.region].flatMap((text) =>
      listWords(text ?? ""),
    );
    return [...new Set(words)].map((word) => ({ word, bottle }));
  });
  return createFuzzyIndex(
    [...groupItems(occurrences, ({ word }) => word)].map(([key, group]) => ({
      key,
      maxCost: key.length < 4 ? 0 : getMaxCost(key.length) + EXTRA_EDIT_COST,
      bottles: group.map(({ bottle }) => bottle),
      weight: Math.log(1 + bottles.length / group.length),
    })),
  );
}

function shortlistBottles(
  words: Iterable<CellarWord>,
  vintage: number | undefined,
): CellarBottle[] {
  const weights = new Map<CellarBottle, number>();
  for (const { bottles, weight } of words) {
    for (const bottle of bottles) weights.set(bottle, (weights.get(bottle) ?? 0) + weight);
  }
  return rankBy([...weights], ([bottle, weight]) => weight + Number(bottle.vintage === vintage))
    .slice(0, SHORTLIST_SIZE)
    .map(([bottle]) => bottle);
}

function scoreComparison(comparison: BottleComparison): number {
  const attributes = Object.keys(SCORES) as (keyof BottleComparison)[];
  return sumBy(attributes, (attribute) => SCORES[attribute][comparison[attribute]]);
}

function isConfirmed(comparison: BottleComparison): boolean {
  return (
    comparison.producer === "same" &&
    Object.values(comparison).every((agreement) => agreement === "same" || agreement === "absent")
  );
}

/** A bottle is matched only if no attribute is in doubt and no other row in stock fits as well. */
export function matchCellar(reading: LabelReading, index: CellarIndex): CellarMatch {
  const matches = findFuzzyMatches(
    index,
    reading.characters.filter(({ line }) => !line.isPeripheral),
  );
  const colour = inferColour(reading, identifyWine(describeReading(reading)));
  const label = {
    ...reading,
    spansByWord: groupItems(matches, ({ pattern }) => pattern.key),
    colour: colour.confidence >= CONFIDENCE_THRESHOLD ? colour.value : null,
  };

  const results = shortlistBottles(
    new Set(matches.map(({ pattern }) => pattern)),
    reading.vintage?.value,
  ).map((bottle) => {
    const comparison = compareBottle(bottle, label);
    return { bottle, score: scoreComparison(comparison), isConfirmed: isConfirmed(comparison) };
  });
  const minScore = Math.max(
    MIN_CANDIDATE_SCORE,
    ...results.map(({ score }) => score - MAX_CANDIDATE_SCORE_GAP),
  );
  const candidates = results
    .filter(({ score }) => score >= minScore)
    .sort(
      (first, second) =>
        second.score - first.score || second.bottle.quantity - first.bottle.quantity,
    );

  const [best, ...others] = candidates;
  const isCertain =
    best?.isConfirmed &&
    !others.some(
      (other) =>
        other.isConfirmed &&
        other.bottle.quantity > 0 &&
        other.score > best.score - MIN_CERTAIN_SCORE_GAP,
    );
  return {
    matchedBottleId: isCertain ? best.bottle.id : null,
    candidateBottleIds: candidates.slice(0, MAX_CANDIDATE_COUNT).map(({ bottle }) => bottle.id),
  };
}
