import type { ClassicWineId } from "../knowledge/dishes/classic-wines";
import { FOOD_TRAITS, type FoodTastes } from "../knowledge/dishes/food-traits";
import type { Food, FoodBase, FoodRole } from "../knowledge/dishes/types";
import { FOOD_BASES } from "./food-bases";
import { getFood, isFoodName } from "./food-lookup";
import type { Dish } from "./types";

/** How much a food that is not the main one counts, relative to the main one. */
const INFLUENCE_BY_ROLE: Record<FoodRole, number> = {
  sauce: 0.9,
  cuisine: 0.6,
  dish: 0.4,
  method: 0.4,
  ingredient: 0.3,
  seasoning: 0.3,
};
const PROTEIN_PRIORITY = FOOD_BASES.beef.priority;
const CLASSIC_RANK_DECAY = 0.88;
const MAX_TASTE_LEVEL = 2;
const CUT_NAMES = new Set(["steak", "ribs", "wings"]);
const FOOD_ADJECTIVE = /(spicy|creamy|cheesy|fiery|hot|vegan|vegetarian|veggie)$/;

interface WeightedFood {
  food: Food;
  influence: number;
}

function getPriority({ base, role }: Food): number {
  if (role === "cuisine") return -1;
  if (role === "sauce") return -2;
  if (base === undefined) return -Infinity;
  const { priority } = FOOD_BASES[base];
  return role === "dish" ? Math.max(priority, PROTEIN_PRIORITY - 0.5) : priority;
}

/**
 * Returns the earliest food of the highest priority. In a compound such as "prawn korma" the dish
 * that follows takes over, because it describes the plate better than the ingredient does.
 */
function findMainName(compounds: readonly string[][]): string | undefined {
  const getNamePriority = (name: string): number => getPriority(getFood(name));
  const names = compounds.flat();
  const highestPriority = Math.max(...names.map(getNamePriority));
  if (highestPriority === -Infinity) return undefined;
  const mainName = names.find((name) => getNamePriority(name) === highestPriority) ?? "";
  const compound = compounds.find((group) => group.includes(mainName)) ?? [];
  const nextName = compound[compound.indexOf(mainName) + 1];
  return nextName && getFood(nextName).role === "dish" ? nextName : mainName;
}

/** After another main ingredient, as in "swordfish steak", these words only name a cut. */
function removeCutNames(compound: readonly string[]): string[] {
  return compound.filter((name, index) => {
    const previousName = compound[index - 1];
    return !(CUT_NAMES.has(name) && previousName && getFood(previousName).base);
  });
}

function combineTastes(foods: readonly WeightedFood[]): FoodTastes {
  const getLevel = (taste: keyof FoodTastes): number => {
    const levels = foods.map(({ food, influence }) => {
      const level = food.traits.reduce((sum, id) => sum + (FOOD_TRAITS[id][taste] ?? 0), 0);
      const isSideDish = food.base !== undefined && influence < 1;
      return isSideDish ? level / 2 : level;
    });
    return Math.min(MAX_TASTE_LEVEL, Math.max(...levels));
  };
  return {
    richness: getLevel("richness"),
    acidity: getLevel("acidity"),
    salt: getLevel("salt"),
    sweetness: getLevel("sweetness"),
    heat: getLevel("heat"),
    umami: getLevel("umami"),
  };
}

/** Each food votes for its classic matches in proportion to its influence. */
function rankClassics(foods: readonly WeightedFood[]): Dish["classics"] {
  const votes = new Map<ClassicWineId, number>();
  for (const { food, influence } of foods) {
    food.classics.forEach((id, rank) => {
      votes.set(id, (votes.get(id) ?? 0) + influence * CLASSIC_RANK_DECAY ** rank);
    });
  }
  const highestVote = Math.max(...votes.values());
  return [...votes]
    .map(([id, vote]) => ({ id, strength: vote / highestVote }))
    .sort((left, right) => right.strength - left.strength);
}

function getBase(food: Food, foods: readonly Food[]): FoodBase | null {
  const isInPastry = foods.some(({ traits }) => traits.includes("pastry"));
  if (food.base === "fruit" || (food.base === "nuts" && isInPastry)) return "dessert";
  return food.base ?? null;
}

function getWeight(mainFood: Food, baseFood: Food, foods: readonly Food[]): number {
  const weightChange = foods.reduce((sum, food) => sum + (food.weightChange ?? 0), 0);
  const weight = ((mainFood.weight ?? 3) + (baseFood.weight ?? 3)) / 2;
  return Math.min(5, Math.max(1, weight + Math.sign(weightChange)));
}

function formatDishName(compound: readonly string[]): string {
  const name = compound.join(" ");
  const isCuisine =
    compound.every((part) => getFood(part).base === undefined) &&
    compound.some((part) => getFood(part).role === "cuisine");
  return isCuisine || FOOD_ADJECTIVE.test(name) ? `${name} food` : name;
}

/**
 * Combines foods into one dish. Each group of `foodNames` holds names that were adjacent in the
 * text. Returns null if there are only seasonings and cooking methods.
 */
export function resolveDish(foodNames: readonly string[][]): Dish | null {
  const compounds = foodNames.map((names) => removeCutNames(names.filter(isFoodName)));
  const mainName = findMainName(compounds);
  if (!mainName) return null;
  const mainFood = getFood(mainName);
  const compound = compounds.find((names) => names.includes(mainName)) ?? [];
  const compoundFoods = compound.map(getFood);
  const baseFood = compoundFoods.find((food) => getPriority(food) === PROTEIN_PRIORITY) ?? mainFood;

  const getInfluence = (food: Food): number => {
    if (food === mainFood) return 1;
    const influence =
      food.base && compoundFoods.includes(food) ? 0.7 : INFLUENCE_BY_ROLE[food.role];
    // A listed dish already accounts for its usual sauce and garnish.
    return mainFood.role === "dish" ? influence * 0.7 : influence;
  };
  const foods = [...new Set(compounds.flat().map(getFood))];
  const weightedFoods = foods
    .map((food) => ({ food, influence: getInfluence(food) }))
    .sort((left, right) => right.influence - left.influence);

  return {
    name: formatDishName(compound),
    base: getBase(baseFood, foods),
    weight: getWeight(mainFood, baseFood, foods),
    traits: [...new Set(weightedFoods.flatMap(({ food }) => food.traits))],
    tastes: combineTastes(weightedFoods),
    classics: rankClassics(weightedFoods),
    region: mainFood.region ?? null,
    country: foods.find(({ role }) => role === "cuisine")?.country ?? mainFood.country ?? null,
  };
}
