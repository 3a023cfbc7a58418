import type { FlavourFamily } from "../types";

/** The tastes of a dish that interact with wine, each from 0 (absent) to 2 (dominant). */
export interface FoodTastes {
  richness: number;
  acidity: number;
  salt: number;
  sweetness: number;
  heat: number;
  umami: number;
}

export interface FoodTrait extends Partial<FoodTastes> {
  /** How an explanation refers to the trait. */
  noun: string;
  /** Wine flavours that echo the trait. */
  flavours?: readonly FlavourFamily[];
}

const TRAIT_DEFINITIONS = {
  fat: { noun: "the richness", richness: 2 },
  cream: { noun: "the creaminess", richness: 2, flavours: ["buttery"] },
  butter: { noun: "the butter", richness: 1, flavours: ["buttery"] },
  cheese: { noun: "the cheese", richness: 1, salt: 1 },
  fried: { noun: "the fried crust", richness: 2 },
  pastry: { noun: "the pastry", richness: 1, flavours: ["toasty"] },
  coconut: { noun: "the coconut", richness: 1, sweetness: 1, flavours: ["tropical-fruit"] },
  liver: { noun: "the liver", richness: 2, flavours: ["honeyed"] },
  tomato: { noun: "the tomato", acidity: 1, flavours: ["red-fruit"] },
  citrus: { noun: "the citrus", acidity: 2, flavours: ["citrus"] },
  vinegar: { noun: "the vinegar", acidity: 2 },
  sour: { noun: "the tang", acidity: 1 },
  salt: { noun: "the salt", salt: 2, flavours: ["saline"] },
  soy: { noun: "the savoury sauce", salt: 1, umami: 2 },
  brine: { noun: "the taste of the sea", salt: 1, flavours: ["saline", "mineral"] },
  raw: { noun: "the clean, raw flavours", flavours: ["mineral"] },
  mushroom: { noun: "the mushrooms", umami: 1, flavours: ["earthy"] },
  truffle: { noun: "the truffle", umami: 1, flavours: ["earthy"] },
  earth: { noun: "the deep, savoury flavours", flavours: ["earthy"] },
  smoke: { noun: "the smoke", flavours: ["smoky", "toasty", "spicy"] },
  char: { noun: "the char", flavours: ["smoky", "toasty", "black-fruit"] },
  roast: { noun: "the roasted flavours", flavours: ["toasty"] },
  braise: { noun: "the slow-cooked sauce", richness: 1, flavours: ["earthy", "spicy"] },
  "red-wine": { noun: "the wine sauce", flavours: ["red-fruit", "black-fruit"] },
  herb: { noun: "the herbs", flavours: ["herbal"] },
  green: { noun: "the fresh, green flavours", flavours: ["herbal"] },
  bitter: { noun: "the bitter edge", umami: 2 },
  garlic: { noun: "the garlic" },
  pepper: { noun: "the pepper", flavours: ["spicy"] },
  spice: { noun: "the spices", flavours: ["spicy", "floral"] },
  ginger: { noun: "the ginger", flavours: ["floral", "citrus"] },
  chilli: { noun: "the chilli", heat: 1 },
  "hot-chilli": { noun: "the chilli heat", heat: 2 },
  glaze: { noun: "the sweetness in the dish", sweetness: 2, flavours: ["honeyed"] },
  fruit: { noun: "the fruit", sweetness: 1, flavours: ["orchard-fruit", "stone-fruit"] },
  berry: { noun: "the berries", sweetness: 1, flavours: ["red-fruit"] },
  "dried-fruit": { noun: "the dried fruit", sweetness: 1, flavours: ["dried-fruit"] },
  nut: { noun: "the nuttiness", flavours: ["nutty"] },
  honey: { noun: "the syrup", sweetness: 2, flavours: ["honeyed"] },
  caramel: { noun: "the caramel", sweetness: 2, flavours: ["caramel", "honeyed"] },
  chocolate: { noun: "the chocolate", flavours: ["chocolate", "black-fruit"] },
  coffee: { noun: "the coffee", flavours: ["caramel", "chocolate"] },
} satisfies Record<string, FoodTrait>;

export type FoodTraitId = keyof typeof TRAIT_DEFINITIONS;

export const FOOD_TRAITS: Record<FoodTraitId, FoodTrait> = TRAIT_DEFINITIONS;
