import type { CatalogWine } from "./types";

export const ASIA_WINES: readonly CatalogWine[] = [
  {
    id: "chateau-ksara-reserve-du-couvent",
    producer: "Château Ksara",
    name: "Réserve du Couvent",
    region: "Bekaa Valley",
    country: "LB",
    colour: "red",
    grapes: ["Syrah", "Cabernet Franc", "Cabernet Sauvignon"],
    styleId: "mediterranean-red",
    priceBandEur: { min: 10, max: 14 },
    description:
      "Jesuits founded the winery in 1857, and this peppery red is a natural with lamb kofta.",
  },
  {
    id: "chateau-musar-musar-jeune-red",
    producer: "Château Musar",
    name: "Musar Jeune Red",
    region: "Bekaa Valley",
    country: "LB",
    colour: "red",
    grapes: ["Cinsault", "Syrah", "Cabernet Sauvignon"],
    styleId: "mediterranean-red",
    priceBandEur: { min: 13, max: 18 },
    description:
      "Younger vines and no oak show the fruity, carefree side of Lebanon's most famous estate.",
  },
  {
    id: "chateau-musar-red",
    producer: "Château Musar",
    name: "Red",
    region: "Bekaa Valley",
    country: "LB",
    colour: "red",
    grapes: ["Cabernet Sauvignon", "Cinsault", "Carignan"],
    styleId: "mediterranean-red",
    priceBandEur: { min: 42, max: 60 },
    description:
      "The Hochars kept making it through a civil war, and its wild, spicy, mature taste is like nothing else.",
  },
  {
    id: "grace-wine-koshu",
    producer: "Grace Wine",
    name: "Koshu",
    region: "Yamanashi",
    country: "JP",
    colour: "white",
    grapes: ["Koshu"],
    styleId: "crisp-white",
    priceBandEur: { min: 24, max: 34 },
    description:
      "Japan's own pink-skinned grape makes a whisper of a wine, with yuzu and pear, that suits sashimi.",
  },
  {
    id: "sula-chenin-blanc",
    producer: "Sula",
    name: "Chenin Blanc",
    region: "Nashik",
    country: "IN",
    colour: "white",
    grapes: ["Chenin Blanc"],
    styleId: "off-dry-chenin",
    priceBandEur: { min: 9, max: 13 },
    description:
      "India's best-known winery leaves a little sweetness in this white so that it gets on with chilli.",
  },
  {
    id: "yarden-cabernet-sauvignon",
    producer: "Yarden",
    name: "Cabernet Sauvignon",
    region: "Galilee",
    country: "IL",
    colour: "red",
    grapes: ["Cabernet Sauvignon"],
    styleId: "cabernet-sauvignon",
    priceBandEur: { min: 32, max: 46 },
    description:
      "High, cool volcanic vineyards give this kosher Cabernet its deep cassis and long life.",
  },
];
