/** A value read from a label, with the estimated probability that it is right. */
export interface Reading<Value> {
  value: Value;
  confidence: number;
}

/** `likely` and above are not highlighted in the bottle form. */
export const CONFIDENCE = { certain: 0.97, likely: 0.85, doubtful: 0.6, guessed: 0.35 } as const;

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns `items` from the highest score to the lowest. Ties keep their order. */
export function rankBy<Item>(items: readonly Item[], getScore: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, score: getScore(item) }))
    .sort((first, second) => second.score - first.score)
    .map(({ item }) => item);
}

export function findMaxBy<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  return rankBy(items, getScore)[0];
}

/** Returns the sum of each feature's value times its weight. True counts as 1. */
export function weighFeatures<Feature extends string>(
  weights: Record<Feature, number>,
  features: Record<NoInfer<Feature>, number | boolean>,
): number {
  return sumBy(Object.keys(weights) as Feature[], (name) => weights[name] * Number(features[name]));
}
