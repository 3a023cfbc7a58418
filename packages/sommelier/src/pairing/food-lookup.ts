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
        .replace(/y$/, "ie")
        .replace(/(?<=\w\wo|ch|sh)e$/, "");
}

/** Dishes that are only a shape after an ingredient, as in "swordfish steak" or "skate wing". */
export const SHAPE_NAMES = new Set(["steak", "ribs", "wings", "cake", "pudding"]);
/** In the singular these words describe a wine or a colour. */
const PLURAL_ONLY_NAMES = new Set(["crisps", "greens", "chips", "spices", "sprouts"]);
/** Shorter joins produce false foods, such as "meat" from "me at". */
const MIN_JOINED_LENGTH = 7;
const MAX_INFIX_CANDIDATE_COUNT = 10;

const FOOD_INDEX = createPhraseIndex(FOOD_NAMES, (name) => {
  const words = tokenizeText(name);
  return [words.map(removePluralSuffix).join(" "), removePluralSuffix(words.join(""))];
});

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
  return findMentions(FOOD_INDEX, tokens.map(removePluralSuffix)).filter(
    ({ value, start }) => !PLURAL_ONLY_NAMES.has(value) || tokens[start] === value,
  );
}

/** Joins a food name that was typed as two words, such as "bibim bap". */
export function joinSplitFoodNames(tokens: readonly string[]): string[] {
  const joinedTokens: string[] = [];
  for (const token of tokens) {
    const pair = [joinedTokens.at(-1) ?? "", token];
    const word = pair.join("");
    const isSplitName =
      pair[0] !== "" &&
      word.length >= MIN_JOINED_LENGTH &&
      findFoodMentions([word]).length > 0 &&
      !findFoodMentions(pair).some(({ start, end }) => end - start === 2);
    if (isSplitName) joinedTokens.pop();
    joinedTokens.push(isSplitName ? word : token);
  }
  return joinedTokens;
}

/** Moves an ingredient out of the middle of a dish's name, as in "Thai green chicken curry". */
export function moveInfixIngredient(tokens: readonly string[]): readonly string[] {
  for (const { start, end } of findFoodMentions(tokens).slice(0, MAX_INFIX_CANDIDATE_COUNT)) {
    const [infix] = findFoodMentions(tokens.slice(start, start + 1));
    if (!infix || !getFood(infix.value).base || SHAPE_NAMES.has(infix.value)) continue;
    const otherTokens = tokens.toSpliced(start, 1);
    const dish = findFoodMentions(otherTokens).find(
      (mention) =>
        mention.start < start &&
        mention.end >= Math.max(end - 1, start + 1) &&
        getFood(mention.value).role === "dish",
    );
    if (dish) return otherTokens.toSpliced(dish.start, 0, ...tokens.slice(start, start + 1));
  }
  return tokens;
}
