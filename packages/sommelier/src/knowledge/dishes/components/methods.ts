import type { FoodEntry } from "../types";

export const METHODS: readonly FoodEntry[] = [
  {
    names: [
      "grilled",
      "chargrilled",
      "charred",
      "griddled",
      "broiled",
      "blackened",
      "a la plancha",
      "skewers",
      "on the grill",
    ],
    traits: ["char"],
    classics: [],
  },
  {
    names: ["barbecued", "barbequed", "BBQ'd"],
    weightChange: 1,
    traits: ["char", "smoke"],
    classics: ["shiraz", "zinfandel", "malbec", "full-rose"],
  },
  {
    names: ["roasted", "roast", "baked", "traybake", "tray bake", "sheet pan"],
    traits: ["roast"],
    classics: [],
  },
  {
    names: [
      "fried",
      "deep-fried",
      "battered",
      "breaded",
      "crumbed",
      "crispy",
      "fritters",
      "goujons",
    ],
    traits: ["fried"],
    classics: ["dry-sparkling", "champagne"],
  },
  {
    names: ["pan-fried", "seared", "sautéed", "pan-seared", "pan-roasted"],
    traits: [],
    classics: [],
  },
  {
    names: ["stir-fry", "stir-fried", "stirfry", "wok"],
    traits: ["soy", "ginger"],
    classics: ["dry-riesling", "off-dry-riesling", "pinot-gris", "pinot-noir"],
  },
  {
    names: [
      "braised",
      "slow-cooked",
      "stewed",
      "stew",
      "casserole",
      "slow cooker",
      "hotpot",
      "confit",
      "slow-roasted",
    ],
    weightChange: 1,
    traits: ["braise"],
    classics: ["cotes-du-rhone"],
  },
  { names: ["smoked", "smoky"], traits: ["smoke"], classics: [] },
  {
    names: ["steamed", "poached", "boiled", "en papillote"],
    weightChange: -1,
    traits: [],
    classics: [],
  },
  { names: ["raw", "tartare", "crudo"], weightChange: -1, traits: ["raw"], classics: [] },
  {
    names: ["pie", "tart", "en croûte", "pastry", "galette", "filo", "puff pastry", "turnover"],
    traits: ["pastry"],
    classics: [],
  },
  { names: ["soup", "broth", "consommé"], weightChange: -1, traits: [], classics: [] },
];
