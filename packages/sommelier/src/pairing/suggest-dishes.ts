import { createLazyGetter } from "@corkwell/domain/memoize";
import { DISHES } from "../knowledge/dishes";
import { CHEESES } from "../knowledge/dishes/components/cheeses";
import { isSeafood } from "./food-bases";
import { isFromWineRegion } from "./pairing-rules";
import { resolveDish } from "./resolve-dish";
import { isClassicMatch, MIN_SUITABLE_SCORE, scorePairing } from "./score-pairing";
import { takeDistinct } from "./take-distinct";
import type { Dish, StyledIdentity } from "./types";

const UNFAMILIAR_PENALTY = 22;

/** Foods that most readers know, which are preferred to equally good regional dishes. */
export const FAMILIAR_FOOD_NAMES = [
  "steak",
  "roast beef",
  "beef stew",
  "braised short ribs",
  "burgers",
  "roast lamb",
  "lamb chops",
  "lamb tagine",
  "moussaka",
  "venison",
  "duck breast",
  "duck confit",
  "Peking duck",
  "roast chicken",
  "chicken pie",
  "fried chicken",
  "pork belly",
  "roast pork",
  "barbecue ribs",
  "sausages",
  "schnitzel",
  "charcuterie",
  "jamón ibérico",
  "prosciutto",
  "foie gras",
  "grilled salmon",
  "seared tuna",
  "sea bass",
  "halibut",
  "fish and chips",
  "grilled sardines",
  "smoked salmon",
  "sushi",
  "ceviche",
  "oysters",
  "scallops",
  "lobster",
  "garlic prawns",
  "mussels",
  "paella",
  "salade niçoise",
  "Greek salad",
  "asparagus",
  "ratatouille",
  "mushroom risotto",
  "pumpkin risotto",
  "pizza",
  "lasagne",
  "pesto pasta",
  "quiche",
  "Thai green curry",
  "chicken korma",
  "pad thai",
  "dim sum",
  "tacos",
  "mezze",
  "goulash",
  "goat's cheese",
  "Comté",
  "Manchego",
  "Munster",
  "Stilton",
  "Roquefort",
  "cheese fondue",
  "almonds",
  "olives",
  "tarte Tatin",
  "crème brûlée",
  "lemon tart",
  "chocolate cake",
  "pecan pie",
  "pavlova",
  "biscotti",
  "sticky toffee pudding",
];

function resolveDishes(names: readonly string[]): Dish[] {
  return [...new Set(names)].flatMap((name) => resolveDish([[name]]) ?? []);
}

const getCandidateDishes = createLazyGetter(() =>
  resolveDishes([...FAMILIAR_FOOD_NAMES, ...DISHES.map(({ names }) => names[0])]),
);
const getCheeses = createLazyGetter(() =>
  resolveDishes(CHEESES.map(({ names }) => names[0]).filter((name) => name !== "cheese")),
);

const DISH_GETTERS_BY_CATEGORY = {
  cheese: getCheeses,
  dessert: () => getCandidateDishes().filter(({ base }) => base === "dessert"),
  seafood: () => getCandidateDishes().filter(isSeafood),
};

export type FoodCategory = keyof typeof DISH_GETTERS_BY_CATEGORY;

function isFamiliar({ name }: Dish): boolean {
  return FAMILIAR_FOOD_NAMES.includes(name);
}

/** Returns the suitable `dishes` for `wine`, best first. */
function rankDishes(wine: StyledIdentity, dishes: readonly Dish[]): Dish[] {
  return dishes
    .filter((dish) => isFamiliar(dish) || isClassicMatch(dish, wine))
    .map((dish) => ({
      dish,
      score:
        scorePairing(dish, wine).score -
        (isFamiliar(dish) || isFromWineRegion(dish, wine) ? 0 : UNFAMILIAR_PENALTY),
    }))
    .filter(({ score }) => score >= MIN_SUITABLE_SCORE)
    .sort((left, right) => right.score - left.score)
    .map(({ dish }) => dish);
}

/** Returns the names of up to `count` foods that suit `wine`, each of a different kind. */
export function suggestDishes(wine: StyledIdentity, count: number): string[] {
  return takeDistinct(
    rankDishes(wine, getCandidateDishes()),
    ({ base, traits }) => (base === "dessert" ? traits[0] : base),
    count,
  ).map(({ name }) => name);
}

/** Returns the names of up to `count` foods of `category` that suit `wine`. */
export function suggestDishesInCategory(
  wine: StyledIdentity,
  category: FoodCategory,
  count: number,
): string[] {
  const dishes = rankDishes(wine, DISH_GETTERS_BY_CATEGORY[category]());
  const classicDishes = dishes.filter((dish) => isClassicMatch(dish, wine));
  return (classicDishes.length > 0 ? classicDishes : dishes)
    .slice(0, count)
    .map(({ name }) => name);
}
