import { memoizeByIdentity } from "@corkwell/domain/memoize";
import type { ScoredWine } from "./types";

export const TRAITS = ["body", "tannin", "oak", "sweetness", "acidity"] as const;
export type Trait = (typeof TRAITS)[number];

export type FeatureKind = "quizStyle" | "style" | "grape" | "trait";

export interface WineFeature {
  key: string;
  value: number;
}

/** The level of a typical table wine, at which a trait's feature value is 0. */
export const TYPICAL_LEVELS: Readonly<Record<Trait, number>> = {
  body: 3,
  tannin: 2,
  oak: 2,
  sweetness: 1,
  acidity: 3,
};

export const FEATURE_VALUE_PER_LEVEL = 0.3;

export function getFeatureKey(kind: FeatureKind, name: string): string {
  return `${kind}:${name}`;
}

/** Returns the non-zero features of `wine`, or none if its style is unknown. */
export const listWineFeatures = memoizeByIdentity((wine: ScoredWine): WineFeature[] => {
  const { style } = wine;
  if (!style) return [];
  const levels = { ...style, sweetness: wine.sweetness ?? style.sweetness };
  const features = [
    { key: getFeatureKey("quizStyle", style.quizStyle), value: 1 },
    { key: getFeatureKey("style", style.id), value: 1 },
    ...wine.grapes.slice(0, 1).map((grape) => ({ key: getFeatureKey("grape", grape), value: 1 })),
    ...TRAITS.map((trait) => ({
      key: getFeatureKey("trait", trait),
      value: (levels[trait] - TYPICAL_LEVELS[trait]) * FEATURE_VALUE_PER_LEVEL,
    })),
  ];
  return features.filter(({ value }) => value !== 0);
});
