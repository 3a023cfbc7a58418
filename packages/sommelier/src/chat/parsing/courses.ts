import type { FoodBase } from "../../knowledge/dishes/types";
import { getFood } from "../../pairing/food-lookup";
import { createPattern } from "./patterns";

const MAX_COURSE_COUNT = 7;
const SIDE_DISH_BASES = new Set<FoodBase | undefined>(["vegetable", "starch", "pulse", undefined]);
const MENU_PATTERN = createPattern("menu|courses");
/** Has no capturing groups, because `split` would return them. */
const COURSE_SEPARATOR = createPattern(
  "then(?! (?:add|serve|top|stir|finish|pour|toss))|followed by|to (?:start|follow|finish)",
  "course|starters?|appeti[sz]ers?|mains?|dessert(?! wine)|for (?:pudding|afters)",
  "for (?:me|him|her)|(?:am|is|are) having|(?<=both(?: \\w+){1,3} )and",
);

/**
 * Returns the food names of each separately served dish in normalized `text`, or [] if there is
 * only one. A comma separates the courses of a menu, unless the list includes side dishes.
 */
export function splitCourses(
  text: string,
  findFoodNames: (text: string) => string[][],
): string[][][] {
  const splitDishes = (separator: RegExp): string[][][] =>
    text
      .split(separator)
      .map(findFoodNames)
      .filter((foodNames) => foodNames.flat().some((name) => getFood(name).base));
  const isSideDish = (foodNames: string[][]): boolean =>
    foodNames
      .flat()
      .map(getFood)
      .every(({ role, base }) => role !== "dish" && SIDE_DISH_BASES.has(base));

  let courses = COURSE_SEPARATOR.test(text) ? splitDishes(COURSE_SEPARATOR) : [];
  if (courses.length < 2 && MENU_PATTERN.test(text)) {
    courses = splitDishes(/,/);
    if (courses.slice(1).some(isSideDish)) return [];
  }
  return courses.length < 2 ? [] : courses.slice(0, MAX_COURSE_COUNT);
}
