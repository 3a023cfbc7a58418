import { findHighestScored, getAverageScore } from "./scores";

/** Two scores of one wine agree if they differ by at most this much. */
export const AGREEMENT_TOLERANCE = 0.5;

/** Minimum range between the lowest and highest score of a divisive wine. */
const MIN_DIVISIVE_RANGE = 1;

export interface PalateComparison {
  /** Number of wines that both people scored. */
  sharedWineCount: number;
  /** Mean absolute difference between their scores. */
  meanDifference: number;
}

export interface ScoreTrend {
  name: string;
  averageScore: number;
  wineCount: number;
}

/** Returns the wine with the highest score variance, or null if the tasters agreed on all. */
export function findMostDivisiveWine<Wine extends { scores: readonly number[] }>(
  flight: readonly Wine[],
): Wine | null {
  const divisiveWines = flight.filter(
    ({ scores }) => Math.max(...scores) - Math.min(...scores) >= MIN_DIVISIVE_RANGE,
  );
  return findHighestScored(divisiveWines, ({ scores }) => getVariance(scores))[0] ?? null;
}

function getVariance(scores: readonly number[]): number | null {
  const averageScore = getAverageScore(scores);
  if (averageScore === null) return null;
  return getAverageScore(scores.map((score) => (score - averageScore) ** 2));
}

/** Sorts by closeness of palate, closest first. */
export function rankPalates<Comparison extends PalateComparison>(
  comparisons: readonly Comparison[],
): Comparison[] {
  return [...comparisons].sort(
    (first, second) => getSmoothedDifference(first) - getSmoothedDifference(second),
  );
}

/** Adds one pseudo-observation of a 1-point difference, so one equal score does not rank first. */
function getSmoothedDifference({ sharedWineCount, meanDifference }: PalateComparison): number {
  return (meanDifference * sharedWineCount + 1) / (sharedWineCount + 1);
}

/** Groups scores by name (a grape or a region). Keeps the `limit` most tasted, best first. */
export function getScoreTrends(
  scoredNames: readonly { name: string; score: number }[],
  limit: number,
): ScoreTrend[] {
  const totalsByName = new Map<string, { scoreSum: number; wineCount: number }>();
  for (const { name, score } of scoredNames) {
    const { scoreSum, wineCount } = totalsByName.get(name) ?? { scoreSum: 0, wineCount: 0 };
    totalsByName.set(name, { scoreSum: scoreSum + score, wineCount: wineCount + 1 });
  }
  return [...totalsByName]
    .map(([name, { scoreSum, wineCount }]) => ({
      name,
      wineCount,
      averageScore: scoreSum / wineCount,
    }))
    .sort((first, second) => second.wineCount - first.wineCount)
    .slice(0, limit)
    .sort((first, second) => second.averageScore - first.averageScore);
}
