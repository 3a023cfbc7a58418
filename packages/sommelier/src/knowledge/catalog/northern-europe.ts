import type { CatalogWine } from "./types";

export const NORTHERN_EUROPE_WINES: readonly CatalogWine[] = [
  {
    id: "chapel-down-bacchus",
    producer: "Chapel Down",
    name: "Bacchus",
    region: "England",
    country: "GB",
    colour: "white",
    grapes: ["Bacchus"],
    styleId: "aromatic-white",
    priceBandEur: { min: 15, max: 20 },
    description: "It smells like an English hedgerow in June, all elderflower and nettles.",
  },
  {
    id: "chapel-down-brut",
    producer: "Chapel Down",
    name: "Brut",
    region: "England",
    country: "GB",
    colour: "sparkling",
    grapes: ["Chardonnay", "Pinot Noir", "Pinot Meunier"],
    styleId: "english-sparkling",
    priceBandEur: { min: 29, max: 38 },
    description:
      "England's biggest winery, based in Kent, makes this crisp sparkler with red apple and fresh bread.",
  },
  {
    id: "gusbourne-blanc-de-blancs",
    producer: "Gusbourne",
    name: "Blanc de Blancs",
    region: "England",
    country: "GB",
    colour: "sparkling",
    grapes: ["Chardonnay"],
    styleId: "english-sparkling",
    priceBandEur: { min: 62, max: 80 },
    description:
      "Estate-grown Chardonnay from a single year gives lemon, chalk and buttered toast.",
  },
  {
    id: "nyetimber-classic-cuvee",
    producer: "Nyetimber",
    name: "Classic Cuvee",
    region: "England",
    country: "GB",
    colour: "sparkling",
    grapes: ["Chardonnay", "Pinot Noir", "Pinot Meunier"],
    styleId: "english-sparkling",
    priceBandEur: { min: 40, max: 52 },
    description:
      "The estate that bet on Champagne's grapes in Sussex in 1988 makes a toasty, baked-apple fizz.",
  },
  {
    id: "ridgeview-bloomsbury",
    producer: "Ridgeview",
    name: "Bloomsbury",
    region: "England",
    country: "GB",
    colour: "sparkling",
    grapes: ["Chardonnay", "Pinot Noir", "Pinot Meunier"],
    styleId: "english-sparkling",
    priceBandEur: { min: 34, max: 44 },
    description:
      "A family at the foot of the South Downs makes this bright, Chardonnay-led fizz with a touch of honey.",
  },
];
