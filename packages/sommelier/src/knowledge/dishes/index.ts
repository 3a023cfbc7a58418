import { CHEESES } from "./components/cheeses";
import { CUISINES } from "./components/cuisines";
import { MEATS } from "./components/meats";
import { METHODS } from "./components/methods";
import { PRODUCE } from "./components/produce";
import { SAUCES } from "./components/sauces";
import { SEAFOOD } from "./components/seafood";
import { SEASONINGS } from "./components/seasonings";
import { AFRICAN_DISHES } from "./cuisines/african";
import { BRITISH_DISHES } from "./cuisines/british";
import { CENTRAL_EUROPEAN_DISHES } from "./cuisines/central-european";
import { CHINESE_DISHES } from "./cuisines/chinese";
import { FRENCH_DISHES } from "./cuisines/french";
import { GREEK_DISHES } from "./cuisines/greek";
import { ITALIAN_DISHES } from "./cuisines/italian";
import { JAPANESE_DISHES } from "./cuisines/japanese";
import { KOREAN_DISHES } from "./cuisines/korean";
import { LATIN_AMERICAN_DISHES } from "./cuisines/latin-american";
import { MIDDLE_EASTERN_DISHES } from "./cuisines/middle-eastern";
import { NORTH_AMERICAN_DISHES } from "./cuisines/north-american";
import { OCEANIAN_DISHES } from "./cuisines/oceanian";
import { PORTUGUESE_DISHES } from "./cuisines/portuguese";
import { SOUTH_ASIAN_DISHES } from "./cuisines/south-asian";
import { SOUTHEAST_ASIAN_DISHES } from "./cuisines/southeast-asian";
import { SPANISH_DISHES } from "./cuisines/spanish";
import type { Food, FoodEntry, FoodRole } from "./types";

function createFoods(role: FoodRole, entries: readonly FoodEntry[], country?: string): Food[] {
  return entries.map((entry) => ({ role, country, ...entry }));
}

export const DISHES: readonly Food[] = [
  ...createFoods("dish", FRENCH_DISHES, "FR"),
  ...createFoods("dish", ITALIAN_DISHES, "IT"),
  ...createFoods("dish", SPANISH_DISHES, "ES"),
  ...createFoods("dish", PORTUGUESE_DISHES, "PT"),
  ...createFoods("dish", BRITISH_DISHES, "GB"),
  ...createFoods("dish", CENTRAL_EUROPEAN_DISHES),
  ...createFoods("dish", GREEK_DISHES, "GR"),
  ...createFoods("dish", MIDDLE_EASTERN_DISHES),
  ...createFoods("dish", AFRICAN_DISHES),
  ...createFoods("dish", SOUTH_ASIAN_DISHES),
  ...createFoods("dish", CHINESE_DISHES),
  ...createFoods("dish", JAPANESE_DISHES),
  ...createFoods("dish", KOREAN_DISHES),
  ...createFoods("dish", SOUTHEAST_ASIAN_DISHES),
  ...createFoods("dish", NORTH_AMERICAN_DISHES, "US"),
  ...createFoods("dish", LATIN_AMERICAN_DISHES),
  ...createFoods("dish", OCEANIAN_DISHES, "AU"),
];

/** The parts from which an unlisted dish is resolved, and which modify a listed one. */
export const FOOD_COMPONENTS: readonly Food[] = [
  ...createFoods("ingredient", MEATS),
  ...createFoods("ingredient", SEAFOOD),
  ...createFoods("ingredient", PRODUCE),
  ...createFoods("ingredient", CHEESES),
  ...createFoods("sauce", SAUCES),
  ...createFoods("seasoning", SEASONINGS),
  ...createFoods("method", METHODS),
  ...createFoods("cuisine", CUISINES),
];
