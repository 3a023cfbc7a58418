/** Returns the unrounded arithmetic mean, or null if `scores` is empty. */
export function getAverageScore(scores: readonly number[]): number | null {
  if (scores.length === 0) return null;
  return scores.reduce((sum, score) => sum + score, 0) / scores.length;
}

/** Returns the non-null scores of `ratings`. Zero is a score. */
export function getScores(ratings: readonly { score: number | null }[]): number[] {
  return ratings.flatMap(({ score }) => (score === null ? [] : [score]));
}

export function formatScore(score: number): string {
  return score.toFixed(1);
}

/** Returns, in input order, every item with the maximum score. Null scores are ignored. */
export function findHighestScored<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number | null,
): Item[] {
  const maxScore = Math.max(...items.map((item) => getScore(item) ?? -Infinity));
  return items.filter((item) => getScore(item) === maxScore);
}
