import { tokenizeText } from "@corkwell/domain/text";
import { DISHES, FOOD_COMPONENTS } from "../knowledge/dishes";
import type { Food } from "../knowledge/dishes/types";
import { createPhraseIndex, findMentions, type Mention } from "../wine/phrase-index";

const FOODS_BY_NAME = new Map(
  [...DISHES, ...FOOD_COMPONENTS].flatMap((food) =>
    food.names.map((name) => [name, food] as const),
  ),
);

export const FOOD_NAMES: readonly string[] = [...FOODS_BY_NAME.keys()];

/** Maps the singular and the plural of a word to one key, which need not be a word itself. */
export function removePluralSuffix(word: string): string {
  return word.length < 4
    ? word
    : word
        .replace(/(?<=[^s])s$/, "")
        .replace(/(?<=\w\w)(ie|y)$/, "i")
        .replace(/(?<=\w\wo|ch|sh)e$/, "");
}

const FOOD_INDEX = createPhraseIndex(FOOD_NAMES, (name) => [
  tokenizeText(name).map(removePluralSuffix).join(" "),
]);

export function isFoodName(name: string): boolean {
  return FOODS_BY_NAME.has(name);
}

export function getFood(name: string): Food {
  const food = FOODS_BY_NAME.get(name);
  if (!food) throw new Error(`Food name "${name}" is not in the knowledge`);
  return food;
}

/** The value of each mention is a food name. */
export function findFoodMentions(tokens: readonly string[]): Mention<string>[] {
  return findMentions(FOOD_INDEX, tokens.map(removePluralSuffix));
}
