import { isLeanSeafood, isRedMeat, isSeafood } from "./food-bases";
import type { Dish, StyledIdentity } from "./types";

interface ExclusionRule {
  reason: string;
  isViolated: (dish: Dish, wine: StyledIdentity) => boolean;
  /** True if an established match overrides the rule, as Sauternes does with foie gras. */
  allowsClassics?: boolean;
}

const SWEET_WINE_BASES = new Set<Dish["base"]>([
  "dessert",
  "blue-cheese",
  "cheese",
  "offal",
  "nuts",
]);

const EXCLUSION_RULES: readonly ExclusionRule[] = [
  {
    reason: "a dessert makes any wine that is less sweet taste thin and sour",
    isViolated: (dish, wine) => dish.base === "dessert" && wine.sweetness < 3,
  },
  {
    reason: "its tannin turns metallic with seafood",
    isViolated: (dish, { style }) =>
      isSeafood(dish) &&
      (style.quizStyle === "bold-red" || (isLeanSeafood(dish) && style.tannin >= 3)),
    allowsClassics: true,
  },
  {
    reason: "red wine tastes metallic with raw, briny or oily seafood",
    isViolated: (dish, { style }) =>
      style.colour === "red" &&
      (dish.base === "oily-fish" || (isLeanSeafood(dish) && dish.traits.includes("raw"))),
  },
  {
    reason: "tannin and alcohol make chilli burn more",
    isViolated: ({ tastes }, { style }) =>
      tastes.heat >= 1 && (style.tannin + tastes.heat >= 5 || style.alcohol === 5),
    allowsClassics: true,
  },
  {
    reason: "it is too sweet for a savoury dish",
    isViolated: ({ base }, wine) =>
      wine.sweetness >= 4 && base !== "dessert" && base !== "blue-cheese",
    allowsClassics: true,
  },
  {
    reason: "it is too sweet for a main course",
    isViolated: ({ base, tastes }, wine) =>
      wine.sweetness >= 4 && tastes.heat === 0 && !SWEET_WINE_BASES.has(base),
  },
  {
    reason: "it would flatten such a delicate dish",
    isViolated: (dish, { style }) => dish.base !== "dessert" && style.body - dish.weight >= 3,
    allowsClassics: true,
  },
  {
    reason: "it is too light and would vanish beside the dish",
    isViolated: (dish, { style }) =>
      dish.tastes.heat === 0 &&
      (dish.weight - style.body >= 3 ||
        (isRedMeat(dish) && dish.weight >= 4 && style.quizStyle === "crisp-white")),
    allowsClassics: true,
  },
  {
    reason: "bitter green vegetables make tannin and oak taste harsh",
    isViolated: (dish, { style }) =>
      dish.base === "vegetable" &&
      dish.traits.includes("bitter") &&
      (style.tannin >= 3 || style.oak >= 4),
  },
  {
    reason: "the sharpness of the dish would leave it tasting flat",
    isViolated: (dish, { style }) =>
      dish.base !== "dessert" && dish.tastes.acidity >= 2 && dish.weight <= 2 && style.acidity <= 2,
    allowsClassics: true,
  },
];

/** Returns why `wine` must not be served with `dish`, or null if no rule excludes it. */
export function findExclusionReason(
  dish: Dish,
  wine: StyledIdentity,
  isClassic: boolean,
): string | null {
  const rule = EXCLUSION_RULES.find(
    ({ isViolated, allowsClassics }) => !(allowsClassics && isClassic) && isViolated(dish, wine),
  );
  return rule?.reason ?? null;
}
