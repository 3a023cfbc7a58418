import type { CatalogEntry } from "../chat/catalog-entries";

interface VarietyRule {
  getValue(entry: CatalogEntry): string | undefined;
  /** The penalty for sharing the value with the previous pick. It falls to 0 over `pickCount` picks. */
  penalty: number;
  pickCount: number;
}

const VARIETY_RULES: readonly VarietyRule[] = [
  { getValue: ({ wine }) => wine.styleId, penalty: 24, pickCount: 14 },
  { getValue: ({ wine }) => wine.producer, penalty: 12, pickCount: 30 },
  { getValue: ({ wine }) => wine.grapes[0], penalty: 8, pickCount: 4 },
  { getValue: ({ wine }) => wine.country, penalty: 4, pickCount: 3 },
  { getValue: ({ identity }) => identity.style.quizStyle, penalty: 8, pickCount: 6 },
];

/** Returns a function that penalizes resemblance to `recentEntries`, which are newest first. */
export function createRepetitionPenalty(
  recentEntries: readonly CatalogEntry[],
): (entry: CatalogEntry) => number {
  const penaltyTables = VARIETY_RULES.map(({ getValue, penalty, pickCount }) => {
    const penalties = new Map<string | undefined, number>();
    recentEntries.slice(0, pickCount).forEach((entry, index) => {
      const value = getValue(entry);
      penalties.set(value, (penalties.get(value) ?? 0) + penalty * (1 - index / pickCount));
    });
    return { getValue, penalties };
  });
  return (entry) =>
    penaltyTables.reduce(
      (sum, { getValue, penalties }) => sum + (penalties.get(getValue(entry)) ?? 0),
      0,
    );
}
