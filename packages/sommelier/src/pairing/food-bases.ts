import type { QuizStyle } from "@corkwell/domain/wine";
import type { FoodBase } from "../knowledge/dishes/types";
import type { Dish } from "./types";

interface FoodBaseProfile {
  /** The food with the highest priority on a plate is its main ingredient. */
  priority: number;
  /** Points for a family of wines. An absent family scores 0. */
  points: Partial<Record<QuizStyle, number>>;
  /** Why a family of wines suits the base, as a lower-case clause about the wine. */
  clauses?: Partial<Record<QuizStyle, string>>;
}

const RED_MEAT: FoodBaseProfile = {
  priority: 4,
  points: {
    "bold-red": 8,
    "light-red": 6,
    "crisp-white": -8,
    "aromatic-white": -6,
    "rich-white": -6,
    sparkling: -8,
  },
  clauses: {
    "bold-red": "its deep fruit stands up to the meat",
    "light-red": "it is savoury enough for the meat",
  },
};
const WHITE_MEAT: FoodBaseProfile = {
  priority: 4,
  points: { "rich-white": 5, "light-red": 5, rose: 2, "bold-red": -2 },
  clauses: {
    "rich-white": "it has the weight for tender, pale meat",
    "light-red": "its juicy fruit lifts the meat without burying it",
    rose: "it has a red's fruit with a white's lightness",
  },
};
const LEAN_SEAFOOD: FoodBaseProfile = {
  priority: 4,
  points: { "crisp-white": 8, sparkling: 6, "rich-white": 4, rose: 2, "light-red": -14 },
  clauses: {
    "crisp-white": "it works like a squeeze of lemon",
    sparkling: "its crispness brings out the sweetness of the seafood",
    "rich-white": "its creamy texture suits the sweet flesh",
  },
};
const NEUTRAL: FoodBaseProfile = { priority: 0, points: {} };

export const FOOD_BASES: Record<FoodBase, FoodBaseProfile> = {
  beef: RED_MEAT,
  lamb: RED_MEAT,
  game: RED_MEAT,
  "game-bird": {
    priority: 4,
    points: { "light-red": 8, "bold-red": 3, "crisp-white": -6 },
    clauses: { "light-red": "its red fruit sets off the dark, rich meat" },
  },
  pork: WHITE_MEAT,
  veal: WHITE_MEAT,
  poultry: WHITE_MEAT,
  offal: { priority: 3, points: { "light-red": 5 } },
  "cured-meat": { priority: 2, points: { "light-red": 5, rose: 4, sparkling: 3, "bold-red": -2 } },
  "white-fish": LEAN_SEAFOOD,
  "oily-fish": LEAN_SEAFOOD,
  shellfish: LEAN_SEAFOOD,
  "meaty-fish": {
    priority: 4,
    points: { rose: 6, "rich-white": 5, "crisp-white": 4, sparkling: 3, "bold-red": -14 },
    clauses: {
      "light-red": "it is one of the few reds gentle enough for fish",
      "rich-white": "it has the texture for a meaty fish",
      rose: "its red-berry fruit suits a meaty fish",
    },
  },
  vegetable: { priority: 2, points: { "crisp-white": 3, rose: 3, "bold-red": -5 } },
  pulse: { priority: 2, points: { "light-red": 3, rose: 3 } },
  starch: { priority: 1, points: {} },
  egg: {
    priority: 2,
    points: { sparkling: 6, "crisp-white": 4, "bold-red": -12 },
    clauses: { sparkling: "its bubbles clear the palate after egg" },
  },
  cheese: { priority: 2, points: { "rich-white": 3, sparkling: 2, "bold-red": -3 } },
  "blue-cheese": { priority: 2, points: { sweet: 8, fortified: 6, "bold-red": -8 } },
  nuts: NEUTRAL,
  fruit: NEUTRAL,
  dessert: { priority: 3, points: { sweet: 6, fortified: 4 } },
};

export function isRedMeat({ base }: Pick<Dish, "base">): boolean {
  return base !== null && FOOD_BASES[base] === RED_MEAT;
}

export function isLeanSeafood({ base }: Pick<Dish, "base">): boolean {
  return base !== null && FOOD_BASES[base] === LEAN_SEAFOOD;
}

export function isSeafood(dish: Pick<Dish, "base">): boolean {
  return isLeanSeafood(dish) || dish.base === "meaty-fish";
}
