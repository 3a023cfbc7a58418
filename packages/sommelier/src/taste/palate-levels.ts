import { getStyle } from "../wine/lookup";
import { QUIZ_STYLE_DETAILS } from "./quiz-styles";
import type { Palate } from "./types";
import { getFeatureKey, TYPICAL_LEVELS, type Trait } from "./wine-features";

const MAX_LEARNED_SHIFT = 1.5;
const SHIFT_PER_WEIGHT = 2.5;

/** The quiz asks for body and sweetness. The other traits follow from the selected styles. */
export function getQuizLevel(palate: Palate, trait: Trait): number {
  const answer = trait === "body" || trait === "sweetness" ? palate[trait] : null;
  if (answer !== null) return answer;
  if (palate.styles.length === 0) return TYPICAL_LEVELS[trait];
  const levels = palate.styles.map(
    (quizStyle) => getStyle(QUIZ_STYLE_DETAILS[quizStyle].referenceStyleId)[trait],
  );
  const meanLevel = levels.reduce((sum, level) => sum + level, 0) / levels.length;
  // A plain mean would hide a taste for tannin in someone who also drinks white wine.
  return (meanLevel + Math.max(...levels)) / 2;
}

/** Returns the preferred level of `trait`, from 1 to 5: the quiz level, shifted by ratings. */
export function getPalateLevel(palate: Palate, trait: Trait): number {
  const weight = palate.learnedVector.weights[getFeatureKey("trait", trait)] ?? 0;
  const shift = MAX_LEARNED_SHIFT * Math.tanh(weight * SHIFT_PER_WEIGHT);
  return Math.max(1, Math.min(5, getQuizLevel(palate, trait) + shift));
}
