import { FOOD_TRAITS, type FoodTastes } from "../knowledge/dishes/food-traits";
import type { FlavourFamily } from "../knowledge/types";
import { isWithinRegion } from "../wine/lookup";
import { FOOD_BASES, isRedMeat, isSeafood } from "./food-bases";
import type { Dish, StyledIdentity } from "./types";

export interface RuleResult {
  points: number;
  /** A lower-case clause about the wine: a merit if `points` is positive, else a drawback. */
  clause?: string;
}

type PairingRule = (dish: Dish, wine: StyledIdentity) => RuleResult | null;

const FLAVOUR_CLAUSES: Record<FlavourFamily, string> = {
  citrus: "its lemony edge picks up",
  "orchard-fruit": "its apple and pear notes echo",
  "stone-fruit": "its peachy side echoes",
  "tropical-fruit": "its tropical fruit suits",
  "red-fruit": "its bright red fruit suits",
  "black-fruit": "its dark fruit stands up to",
  "dried-fruit": "its fig and raisin notes echo",
  floral: "its perfume plays off",
  herbal: "its leafy side picks up",
  spicy: "its peppery side answers",
  earthy: "its earthy side meets",
  smoky: "its smoky note echoes",
  mineral: "its stony, mineral side suits",
  saline: "its saline edge echoes",
  nutty: "its nutty depth matches",
  buttery: "its round texture mirrors",
  toasty: "its toasty side meets",
  honeyed: "its honeyed note suits",
  chocolate: "its cocoa depth matches",
  caramel: "its toffee note meets",
};

/** Returns the noun of the most prominent trait of `dish` that contributes `taste`. */
function getTasteNoun(dish: Dish, taste: keyof FoodTastes): string {
  return dish.traits.map((id) => FOOD_TRAITS[id]).find((trait) => trait[taste])?.noun ?? "the dish";
}

const scoreBase: PairingRule = ({ base }, { style }) =>
  base && {
    points: FOOD_BASES[base].points[style.quizStyle] ?? 0,
    clause: FOOD_BASES[base].clauses?.[style.quizStyle],
  };

const scoreWeight: PairingRule = (dish, { style }) => {
  // Sugar gives nearly every sweet wine a full body, so weight matters less with dessert.
  const difference = (style.body - dish.weight) / (dish.base === "dessert" ? 2 : 1);
  // Chilli and frying call for refreshment, so a lighter wine is no drawback.
  const needsRefreshment = dish.tastes.heat >= 1 || dish.traits[0] === "fried";
  if (difference < 0 && needsRefreshment) return { points: 2 };
  const points = 5 - 3.5 * difference ** 2;
  if (points < 0 && difference > 0)
    return { points, clause: "it is a bigger wine than the dish needs" };
  if (points < 0) return { points, clause: "it is rather light for the dish" };
  if (dish.weight >= 4 && style.body >= 4) {
    return { points, clause: "it has the body for such a full-flavoured dish" };
  }
  if (dish.weight <= 2 && style.body <= 2) {
    const noun = isSeafood(dish) ? "the seafood" : "the food";
    return { points, clause: `it is light enough to let ${noun} speak` };
  }
  return { points };
};

const scoreRichness: PairingRule = (dish, { style }) => {
  const { richness } = dish.tastes;
  if (richness === 0 || style.acidity < 4) return null;
  const noun = getTasteNoun(dish, "richness");
  return style.colour === "sparkling"
    ? { points: 2 + richness * 2, clause: `its bubbles cut through ${noun}` }
    : { points: 2 + richness, clause: `its freshness cuts through ${noun}` };
};

const scoreAcidity: PairingRule = (dish, { style }) => {
  const { acidity } = dish.tastes;
  if (acidity === 0) return null;
  const noun = getTasteNoun(dish, "acidity");
  return style.acidity >= 4
    ? { points: 2.5 + acidity * 1.5, clause: `it has the acidity to keep up with ${noun}` }
    : { points: (style.acidity - 4) * acidity * 2, clause: `it may taste flat beside ${noun}` };
};

const scoreTannin: PairingRule = (dish, { style }) => {
  if (style.colour !== "red") return null;
  if (isRedMeat(dish) && dish.weight >= 4) {
    return style.tannin >= 3 ? { points: 6, clause: "its tannins soften against the meat" } : null;
  }
  if (style.tannin <= 2) {
    const clause = `its tannins are too gentle to clash with ${getTasteNoun(dish, "umami")}`;
    return dish.tastes.umami > 0 ? { points: 1, clause } : { points: 1 };
  }
  const harshness = (style.tannin - 3) * 2 + dish.tastes.umami * 2 - dish.tastes.richness * 2;
  return harshness > 0 ? { points: -harshness, clause: "its tannins may taste hard here" } : null;
};

const scoreHeat: PairingRule = ({ tastes: { heat } }, { style, sweetness }) => {
  if (heat === 0) return null;
  if (sweetness === 2 || sweetness === 3) {
    return { points: 4 + heat * 4, clause: "its touch of sweetness calms the chilli" };
  }
  const harshness = [style.tannin - 2, style.alcohol - 3, style.oak - 2]
    .filter((excess) => excess > 0)
    .reduce((sum, excess) => sum + excess, 0);
  return harshness === 0
    ? { points: 2, clause: "it has no heavy oak or tannin to fan the chilli" }
    : { points: -3 * heat * harshness, clause: "the chilli may make it taste hot and bitter" };
};

const scoreSweetness: PairingRule = (dish, { style, sweetness }) => {
  if (dish.base === "dessert") {
    return sweetness >= 4 ? { points: 6, clause: "it is sweet enough to match the dessert" } : null;
  }
  const { sweetness: dishSweetness, heat, salt } = dish.tastes;
  if (sweetness === 1) {
    const isAustere = dishSweetness >= 2 && (style.tannin >= 4 || style.acidity === 5);
    return isAustere ? { points: -5, clause: "the sweet sauce will make it taste austere" } : null;
  }
  if (dishSweetness >= 1) {
    const noun = getTasteNoun(dish, "sweetness");
    return { points: 3 * dishSweetness, clause: `its ripe, rounded fruit balances ${noun}` };
  }
  if (salt >= 2) return { points: 4, clause: "its sweetness plays against the salt" };
  return heat > 0 ? null : { points: -4, clause: "it is sweeter than the dish needs" };
};

const scoreChocolate: PairingRule = ({ traits }, { style }) =>
  traits[0] === "chocolate" && style.tannin === 1 && !style.flavours.includes("caramel")
    ? { points: -16, clause: "chocolate overwhelms a pale sweet wine" }
    : null;

const scoreSalt: PairingRule = ({ tastes }, { style, sweetness }) =>
  tastes.salt >= 2 && sweetness === 1 && style.acidity >= 4 && style.tannin <= 2
    ? { points: 2, clause: "its acidity is refreshing against the salt" }
    : null;

/** Three rules reward the same acidity, so only a penalty or else the largest reward counts. */
const scoreFreshness: PairingRule = (dish, wine) => {
  const results = [scoreRichness, scoreAcidity, scoreSalt]
    .flatMap((applyRule) => applyRule(dish, wine) ?? [])
    .sort((left, right) => right.points - left.points);
  return results.find(({ points }) => points < 0) ?? results[0] ?? null;
};

const scoreFlavours: PairingRule = (dish, { style }) => {
  for (const [traitIndex, traitId] of dish.traits.entries()) {
    const { flavours, noun } = FOOD_TRAITS[traitId];
    const flavour = style.flavours.find((family) => flavours?.includes(family));
    if (flavour) {
      return { points: traitIndex === 0 ? 5 : 3, clause: `${FLAVOUR_CLAUSES[flavour]} ${noun}` };
    }
  }
  return null;
};

export function isFromWineRegion(dish: Dish, { region }: StyledIdentity): boolean {
  return dish.region !== null && region !== null && isWithinRegion(region, dish.region);
}

const scoreOrigin: PairingRule = (dish, wine) => {
  if (isFromWineRegion(dish, wine)) {
    return { points: 5, clause: `it shares its home, ${dish.region}, with the dish` };
  }
  return dish.country && dish.country === wine.country ? { points: 5 } : null;
};

/** Rules that hold for many dishes, so their clauses explain less. */
export const GENERAL_RULES: readonly PairingRule[] = [scoreOrigin, scoreBase, scoreWeight];

/** Rules about the particular tastes and flavours of a dish. */
export const TASTE_RULES: readonly PairingRule[] = [
  scoreHeat,
  scoreFlavours,
  scoreTannin,
  scoreFreshness,
  scoreSweetness,
  scoreChocolate,
];
