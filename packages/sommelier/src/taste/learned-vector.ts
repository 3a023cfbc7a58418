import { groupItems } from "@corkwell/domain/collections";
import { memoizeByIdentity } from "@corkwell/domain/memoize";
import type { LearnedVector } from "@corkwell/schemas/taste";
import type { ScoredWine } from "./types";
import { listWineFeatures } from "./wine-features";

export interface RatedWine {
  wine: ScoredWine;
  score: number;
}

export const EMPTY_LEARNED_VECTOR: LearnedVector = { ratingCount: 0, weights: {} };

/** The score that is neither praise nor complaint, before a user's own scale is known. */
export const NEUTRAL_RATING = 3.5;

/** The ridge penalty: a feature needs this many ratings to reach half of its observed effect. */
const REGULARIZATION = 10;
const MAX_USER_BIAS = 0.5;
const ITERATION_COUNT = 20;

/** The bias is bounded, so a user who has rated only wines they disliked still teaches something. */
function getUsualScore(ratings: readonly RatedWine[]): number {
  const deviationSum = ratings.reduce((sum, { score }) => sum + score - NEUTRAL_RATING, 0);
  const userBias = deviationSum / (ratings.length + REGULARIZATION);
  return NEUTRAL_RATING + Math.max(-MAX_USER_BIAS, Math.min(MAX_USER_BIAS, userBias));
}

/** Fits a ridge regression of score on wine features by coordinate descent. */
export function fitLearnedVector(ratings: readonly RatedWine[]): LearnedVector {
  const usualScore = getUsualScore(ratings);
  const entries = ratings.flatMap(({ wine, score }) => {
    const sample = { residual: score - usualScore };
    return listWineFeatures(wine).map(({ key, value }) => ({ key, value, sample }));
  });
  const columns = [...groupItems(entries, ({ key }) => key)].map(([key, cells]) => ({
    key,
    cells,
    weight: 0,
  }));

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (const column of columns) {
      let gradient = -REGULARIZATION * column.weight;
      let curvature = REGULARIZATION;
      for (const { value, sample } of column.cells) {
        gradient += value * sample.residual;
        curvature += value * value;
      }
      const step = gradient / curvature;
      column.weight += step;
      for (const { value, sample } of column.cells) sample.residual -= step * value;
    }
  }

  const weights = columns.map(({ key, weight }) => [key, Number(weight.toFixed(3))]);
  return { ratingCount: ratings.length, weights: Object.fromEntries(weights) };
}

/** Most lookups miss, and a miss is faster in a Map than in an object. */
const getWeightMap = memoizeByIdentity(
  ({ weights }: LearnedVector) => new Map(Object.entries(weights)),
);

/** Returns how many stars above their usual score the user is predicted to rate `wine`. */
export function predictRatingOffset(learnedVector: LearnedVector, wine: ScoredWine): number {
  const weights = getWeightMap(learnedVector);
  let offset = 0;
  for (const { key, value } of listWineFeatures(wine)) offset += (weights.get(key) ?? 0) * value;
  return offset;
}
