import type { FoodEntry } from "../types";

export const OCEANIAN_DISHES: readonly FoodEntry[] = [
  {
    names: ["Moreton Bay bugs", "yabbies", "marron"],
    base: "shellfish",
    weight: 2,
    traits: ["butter"],
    classics: ["oaked-chardonnay", "semillon", "dry-riesling"],
  },
  {
    names: ["whitebait fritters", "whitebait"],
    base: "white-fish",
    weight: 2,
    traits: ["fried"],
    classics: ["sauvignon-blanc", "dry-sparkling", "fino-sherry"],
  },
  {
    names: ["hāngī"],
    base: "pork",
    weight: 4,
    traits: ["smoke", "earth"],
    classics: ["pinot-noir", "syrah", "oaked-chardonnay"],
  },
  {
    names: ["kangaroo", "emu", "ostrich"],
    base: "game",
    weight: 4,
    traits: ["char"],
    classics: ["shiraz", "cabernet-sauvignon", "pinotage"],
  },
  {
    names: ["kalua pork", "luau pork"],
    base: "pork",
    weight: 4,
    traits: ["smoke", "salt"],
    classics: ["pinot-noir", "off-dry-riesling", "full-rose"],
  },
  {
    names: ["kokoda", "poisson cru"],
    base: "white-fish",
    weight: 2,
    traits: ["raw", "coconut", "citrus"],
    classics: ["dry-riesling", "sauvignon-blanc"],
  },
  {
    names: ["pavlova", "meringue"],
    base: "dessert",
    weight: 2,
    traits: ["berry", "cream"],
    classics: ["moscato", "sweet-riesling", "demi-sec", "brachetto"],
  },
  {
    names: ["lamingtons"],
    base: "dessert",
    weight: 3,
    traits: ["chocolate", "coconut"],
    classics: ["rutherglen-muscat", "tawny-port"],
  },
  {
    names: ["Anzac biscuits", "flapjacks", "shortbread"],
    base: "dessert",
    weight: 2,
    traits: ["butter", "caramel"],
    classics: ["rutherglen-muscat", "sweet-muscat", "vin-santo"],
  },
];
