import { CLASSIC_WINES, type ClassicWineId } from "../knowledge/dishes/classic-wines";
import { FOOD_TRAITS, type FoodTastes } from "../knowledge/dishes/food-traits";
import type { Food, FoodBase, FoodRole } from "../knowledge/dishes/types";
import { getStyle } from "../wine/lookup";
import { FOOD_BASES, isSeafood } from "./food-bases";
import { getFood, isFoodName, SHAPE_NAMES } from "./food-lookup";
import { takeDistinct } from "./take-distinct";
import type { Dish } from "./types";

/** How much a food that is not the main one counts, relative to the main one. */
const INFLUENCE_BY_ROLE: Record<FoodRole, number> = {
  sauce: 0.9,
  cuisine: 0.6,
  dish: 0.5,
  method: 0.4,
  ingredient: 0.3,
  seasoning: 0.45,
};
const CENTRAL_INFLUENCE = 0.7;
const LISTED_DISH_DISCOUNT = 0.7;
const PROTEIN_PRIORITY = FOOD_BASES.beef.priority;
const CLASSIC_RANK_DECAY = 0.88;
const MAX_TASTE_LEVEL = 2;
const MAX_NAME_PART_COUNT = 3;
/** These stand for a dish only if no other dish or ingredient is named. */
const CATEGORY_NAMES = new Set(["vegan", "vegetarian", "veggie", "plant based"]);
const BAKING_BASES = new Set<FoodBase | undefined>([
  "dessert",
  "fruit",
  "nuts",
  "cheese",
  undefined,
]);
/** These replace the meat of the dish that they precede, as in "lentil bolognese". */
const MEAT_SUBSTITUTE =
  /^(veg|plant based|tofu|tempeh|seitan|jackfruit|lentils|paneer|halloumi|chickpeas|cauliflower|pumpkin|butternut|squash|spinach|aubergine|eggplant|mushrooms)/;
/** What these components mean when they are the only food mentioned. */
const STANDALONE_MEANINGS = new Map([
  ["chili", ["chili con carne"]],
  ["chilli", ["chilli con carne"]],
  ["roast", ["Sunday roast"]],
  ["stew", ["beef stew"]],
  ["stir-fry", ["vegetables", "stir-fry"]],
]);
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
  return role === "dish" ? PROTEIN_PRIORITY : priority;
}

function isProtein({ base }: Food): boolean {
  return base !== undefined && FOOD_BASES[base].priority === PROTEIN_PRIORITY;
}

/** Returns the food that determines the base: in "prawn korma", the prawns. */
function findBaseFood(mainFood: Food, compound: readonly string[], foods: readonly Food[]): Food {
  if (mainFood.base === "dessert") return mainFood;
  const hasMeat = compound
    .map(getFood)
    .some((food) => food.role === "ingredient" && isProtein(food));
  const substituteName = compound.find(
    (name) => MEAT_SUBSTITUTE.test(name) && (!hasMeat || CATEGORY_NAMES.has(name)),
  );
  if (substituteName) return getFood(substituteName);
  return [...compound.map(getFood), ...foods].find(isProtein) ?? mainFood;
}

/**
 * Returns the earliest food of the highest priority. In a compound such as "prawn korma" or
 * "feta salad" the second food takes over, because it describes the plate better.
 */
function findMainName(compounds: readonly string[][]): string | undefined {
  const getNamePriority = (name: string): number => getPriority(getFood(name));
  const names = compounds.flat();
  const highestPriority = Math.max(...names.map(getNamePriority));
  if (highestPriority === -Infinity) return undefined;
  const mainName = names.find((name) => getNamePriority(name) === highestPriority) ?? "";
  const compound = compounds.find((group) => group.includes(mainName)) ?? [];
  if (getFood(mainName).role === "dish") return mainName;
  return compound.findLast((name) => getNamePriority(name) === highestPriority);
}

/** Drops "vegan" from "vegan friends, lentil pie". It stays in "vegan lasagne". */
function removeCategoryNames(compounds: readonly string[][]): readonly string[][] {
  const specificCompounds = compounds
    .map((names) => (names.length > 1 ? names.filter((name) => name !== "dessert") : names))
    .filter((names) => !names.every((name) => CATEGORY_NAMES.has(name)));
  return specificCompounds.flat().some((name) => getFood(name).base)
    ? specificCompounds
    : compounds;
}

/** After a savoury ingredient, as in "swordfish steak" or "potato cake", a name is only a shape. */
function removeShapeNames(compound: readonly string[]): string[] {
  return compound.filter((name, index) => {
    const previousName = compound[index - 1];
    return !(
      SHAPE_NAMES.has(name) &&
      previousName &&
      !BAKING_BASES.has(getFood(previousName).base)
    );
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

function isRedWine(id: ClassicWineId): boolean {
  return CLASSIC_WINES[id].styleIds.every((styleId) => getStyle(styleId).colour === "red");
}

/**
 * Each food votes for its classic matches in proportion to its influence. Seafood cancels the
 * other foods' votes for red wine, as in "seafood pizza".
 */
function rankClassics(foods: readonly WeightedFood[], baseFood: Food): Dish["classics"] {
  const votes = new Map<ClassicWineId, number>();
  for (const { food, influence } of foods) {
    const isRedCancelled = food !== baseFood && isSeafood({ base: baseFood.base ?? null });
    food.classics.forEach((id, rank) => {
      if (isRedCancelled && isRedWine(id)) return;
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

/** The name ends at `mainName`, and its modifiers are singular: "prawn korma". */
function formatDishName(compound: readonly string[], mainName: string): string {
  const mainIndex = compound.indexOf(mainName);
  const nextName = compound[mainIndex + 1];
  const isContinued =
    nextName &&
    !nextName.endsWith("ed") &&
    (getFood(nextName).role === "method" || getFood(mainName).role === "ingredient");
  const names = takeDistinct(compound.slice(0, mainIndex + (isContinued ? 2 : 1)), getFood).slice(
    -MAX_NAME_PART_COUNT,
  );
  const modifiers = names.slice(0, -1);
  const isIngredientList =
    modifiers.every(
      (part) =>
        ["ingredient", "seasoning"].includes(getFood(part).role) && !FOOD_ADJECTIVE.test(part),
    ) && getFood(modifiers[0] ?? mainName).role === "ingredient";
  const name =
    `${modifiers.map(formatSingular).join(isIngredientList ? " and " : " ")} ${names.at(-1)}`.trim();
  return (getFood(mainName).role === "cuisine" && !isContinued) || FOOD_ADJECTIVE.test(name)
    ? `${name} food`
    : name;
}

function formatSingular(name: string): string {
  return name.replace(/(?<!chill?)ies$/, "y").replace(/(?<=o|ch|sh|chill?i)es$|(?<![su])s$/, "");
}

/**
 * Combines foods into one dish. Each group of `foodNames` holds names that were adjacent in the
 * text. Returns null if there are only seasonings and cooking methods.
 */
export function resolveDish(foodNames: readonly string[][]): Dish | null {
  const meaning = STANDALONE_MEANINGS.get(
    takeDistinct(foodNames.flat().filter(isFoodName), getFood).join(),
  );
  if (meaning) return resolveDish([meaning]);
  const compounds = removeCategoryNames(
    foodNames.map((names) => removeShapeNames(names.filter(isFoodName))),
  );
  const mainName = findMainName(compounds);
  if (!mainName) return null;
  const mainFood = getFood(mainName);
  const compound = compounds.find((names) => names.includes(mainName)) ?? [];
  const compoundFoods = compound.map(getFood);
  const foods = [...new Set(compounds.flat().map(getFood))];
  const baseFood = findBaseFood(mainFood, compound, foods);

  const getInfluence = (food: Food): number => {
    if (food === mainFood) return 1;
    const isCentral = food === baseFood || (food.base && compoundFoods.includes(food));
    const influence = isCentral ? CENTRAL_INFLUENCE : INFLUENCE_BY_ROLE[food.role];
    // A listed dish already accounts for its usual sauce and garnish.
    return mainFood.role === "dish" ? influence * LISTED_DISH_DISCOUNT : influence;
  };
  const weightedFoods = foods
    .map((food) => ({ food, influence: getInfluence(food) }))
    .sort((left, right) => right.influence - left.influence);

  return {
    name: formatDishName(compound, mainName),
    base: getBase(baseFood, foods),
    weight: getWeight(mainFood, baseFood, foods),
    traits: [...new Set(weightedFoods.flatMap(({ food }) => food.traits))],
    tastes: combineTastes(weightedFoods),
    classics: rankClassics(weightedFoods, baseFood),
    region: mainFood.region ?? null,
    country: foods.find(({ role }) => role === "cuisine")?.country ?? mainFood.country ?? null,
  };
}
