import type { ClassicWineId } from "../knowledge/dishes/classic-wines";
import type { FoodTastes, FoodTraitId } from "../knowledge/dishes/food-traits";
import type { FoodBase } from "../knowledge/dishes/types";
import type { Level, WineIdentity, WineStyle } from "../knowledge/types";

/** A listed dish, or one composed from its ingredients, sauce and cooking method. */
export interface Dish {
  name: string;
  /** Null if only a cuisine or a sauce is known. */
  base: FoodBase | null;
  weight: number;
  traits: readonly FoodTraitId[];
  tastes: FoodTastes;
  /** Strongest first. The strongest has a strength of 1. */
  classics: readonly { id: ClassicWineId; strength: number }[];
  region: string | null;
  country: string | null;
}

export interface StyledIdentity extends WineIdentity {
  style: WineStyle;
  sweetness: Level;
}

export function hasStyle(identity: WineIdentity): identity is StyledIdentity {
  return identity.style !== null && identity.sweetness !== null;
}

export interface Pairing {
  /** From 0 to 100, and 0 if an exclusion rule applies. */
  score: number;
  /** Lower-case clauses from the rules that fired, most important first. */
  reasons: string[];
  /** The clause of the exclusion rule that applies, else of the largest penalty. */
  drawback: string | null;
  isClassic: boolean;
}
