import { createLazyGetter, memoizeByIdentity } from "@corkwell/domain/memoize";
import { QUIZ_STYLES, type QuizStyle } from "@corkwell/domain/wine";
import { getStyle } from "../wine/lookup";
import { QUIZ_STYLE_DETAILS } from "./quiz-styles";
import { scoreTasteMatch } from "./score-taste-match";
import type { Palate, ScoredWine } from "./types";

export interface StyleScore {
  quizStyle: QuizStyle;
  score: number;
}

/** Added to each sum of squares, so that a palate without clear preferences resembles no other. */
const VARIANCE_REGULARIZATION = 100;

const getReferenceWines = createLazyGetter(() =>
  QUIZ_STYLES.map((quizStyle) => {
    const style = getStyle(QUIZ_STYLE_DETAILS[quizStyle].referenceStyleId);
    const wine: ScoredWine = { style, grapes: [], sweetness: null, qualityLevel: "standard" };
    return { quizStyle, wine };
  }),
);

/** Returns the match of a typical wine of each quiz style, in the order of QUIZ_STYLES. */
export function scoreQuizStyles(palate: Palate): StyleScore[] {
  return getReferenceWines().map(({ quizStyle, wine }) => ({
    quizStyle,
    score: scoreTasteMatch(palate, wine).score,
  }));
}

const getNormalizedScores = memoizeByIdentity((palate: Palate): number[] => {
  const scores = scoreQuizStyles(palate).map(({ score }) => score);
  const meanScore = scores.reduce((sum, score) => sum + score) / scores.length;
  const deviations = scores.map((score) => score - meanScore);
  const norm = Math.sqrt(Math.hypot(...deviations) ** 2 + VARIANCE_REGULARIZATION);
  return deviations.map((deviation) => deviation / norm);
});

/** Returns the correlation of two palates' style scores, from 0 (unrelated or opposite) to 1. */
export function getPalateSimilarity(first: Palate | null, second: Palate | null): number {
  if (!first || !second) return 0;
  const secondScores = getNormalizedScores(second);
  const correlation = getNormalizedScores(first).reduce(
    (sum, score, index) => sum + score * (secondScores[index] ?? 0),
    0,
  );
  return Math.max(0, correlation);
}
