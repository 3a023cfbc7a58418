import { getPalateLevel } from "./palate-levels";
import { QUIZ_STYLE_DETAILS } from "./quiz-styles";
import type { Palate } from "./types";
import { getFeatureKey, type Trait } from "./wine-features";

export interface PalateDescription {
  /** Such as "Full and dry". */
  title: string;
  summary: string;
  /** Grapes that the user rates above their average, strongest effect first. */
  likedGrapes: string[];
  dislikedGrapes: string[];
}

/** Indexed by level minus 1. */
const BODY_WORDS = ["Delicate", "Light", "Balanced", "Full", "Powerful"];
const SWEETNESS_WORDS = ["dry", "fruity", "gently sweet", "sweet", "luscious"];

const TRAIT_PHRASES: { trait: Trait; minLevel: number; phrase: string }[] = [
  { trait: "acidity", minLevel: 3.6, phrase: "mouthwatering freshness" },
  { trait: "tannin", minLevel: 2.8, phrase: "the grip of tannin" },
  { trait: "oak", minLevel: 3.2, phrase: "toasty oak" },
];

const MIN_GRAPE_WEIGHT = 0.035;
const MAX_GRAPE_COUNT = 3;

/** The phone imports this module, and Hermes has no Intl.ListFormat. */
function joinPhrases(phrases: string[]): string {
  if (phrases.length <= 1) return phrases.join("");
  return `${phrases.slice(0, -1).join(", ")} and ${phrases.at(-1)}`;
}

function listGrapes({ learnedVector }: Palate, sign: 1 | -1): string[] {
  const keyPrefix = getFeatureKey("grape", "");
  return Object.entries(learnedVector.weights)
    .filter(([key, weight]) => key.startsWith(keyPrefix) && weight * sign >= MIN_GRAPE_WEIGHT)
    .sort(([, leftWeight], [, rightWeight]) => (rightWeight - leftWeight) * sign)
    .slice(0, MAX_GRAPE_COUNT)
    .map(([key]) => key.slice(keyPrefix.length));
}

function summarizePalate(palate: Palate): string {
  const styleNames = palate.styles.map((quizStyle) => QUIZ_STYLE_DETAILS[quizStyle].pluralName);
  if (styleNames.length === 0) return "A first sketch. Pick your favourite styles to sharpen it.";
  const traitPhrases = TRAIT_PHRASES.filter(
    ({ trait, minLevel }) => getPalateLevel(palate, trait) >= minLevel,
  ).map(({ phrase }) => phrase);
  const styleSentence = `You reach for ${joinPhrases(styleNames)}.`;
  if (traitPhrases.length === 0) return styleSentence;
  return `${styleSentence} You enjoy ${joinPhrases(traitPhrases)}.`;
}

export function describePalate(palate: Palate): PalateDescription {
  const bodyWord = BODY_WORDS[Math.round(getPalateLevel(palate, "body")) - 1];
  const sweetnessWord = SWEETNESS_WORDS[Math.round(getPalateLevel(palate, "sweetness")) - 1];
  return {
    title: `${bodyWord} and ${sweetnessWord}`,
    summary: summarizePalate(palate),
    likedGrapes: listGrapes(palate, 1),
    dislikedGrapes: listGrapes(palate, -1),
  };
}
