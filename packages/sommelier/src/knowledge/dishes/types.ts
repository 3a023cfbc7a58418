import type { Level } from "../types";
import type { ClassicWineId } from "./classic-wines";
import type { FoodTraitId } from "./food-traits";

/** The main ingredient, at the level of detail that changes the choice of wine. */
export type FoodBase =
  | "beef"
  | "lamb"
  | "game"
  | "game-bird"
  | "pork"
  | "veal"
  | "poultry"
  | "offal"
  | "cured-meat"
  | "white-fish"
  | "meaty-fish"
  | "oily-fish"
  | "shellfish"
  | "vegetable"
  | "pulse"
  | "starch"
  | "egg"
  | "cheese"
  | "blue-cheese"
  | "nuts"
  | "fruit"
  | "dessert";

export type FoodRole = "dish" | "ingredient" | "sauce" | "seasoning" | "method" | "cuisine";

export interface FoodEntry {
  /** Spellings, transliterations and close variants that take the same wines. */
  names: readonly [string, ...string[]];
  /** Present on dishes and ingredients. */
  base?: FoodBase;
  /** On the scale of `WineStyle.body`. Present on dishes, ingredients and cuisines. */
  weight?: Level;
  /** What a sauce, seasoning or method adds to the weight of a dish. */
  weightChange?: -1 | 1;
  /** Most prominent first. */
  traits: readonly FoodTraitId[];
  /** The established matches, best first. */
  classics: readonly ClassicWineId[];
  /** The name of the wine region that the dish comes from. */
  region?: string;
  /** ISO 3166 alpha-2 code of the wine-producing country that the dish comes from. */
  country?: string;
}

export interface Food extends FoodEntry {
  role: FoodRole;
}
