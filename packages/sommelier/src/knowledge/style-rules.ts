import type { StyleRule } from "./types";

const CHAMPAGNES = ["champagne", "vintage-champagne"];
const OTHER_SPARKLING_WINES = [
  "sparkling",
  "cremant",
  "cava",
  "prosecco",
  "franciacorta",
  "english-sparkling",
  "traditional-sparkling",
  "sekt",
];
const RIESLINGS = ["dry-riesling", "off-dry-riesling", "australian-riesling", "alsace-riesling"];
const MUSCAT = "Muscat Blanc à Petits Grains";

/** Refines the style that a region or grape implies. The first matching rule applies. */
export const STYLE_RULES: readonly StyleRule[] = [
  { styleId: "rose-champagne", baseStyleIds: CHAMPAGNES, termName: "Rosé" },
  { styleId: "sparkling-rose", baseStyleIds: OTHER_SPARKLING_WINES, termName: "Rosé" },
  { styleId: "sparkling-shiraz", baseStyleIds: OTHER_SPARKLING_WINES, grapeName: "Syrah" },
  { styleId: "moscato-d-asti", baseStyleIds: OTHER_SPARKLING_WINES, grapeName: MUSCAT },
  {
    styleId: "demi-sec-sparkling",
    baseStyleIds: [...CHAMPAGNES, ...OTHER_SPARKLING_WINES],
    sweetnessRange: [3, 5],
  },
  { styleId: "blanc-de-blancs", baseStyleIds: CHAMPAGNES, termName: "Blanc de Blancs" },
  { styleId: "blanc-de-noirs", baseStyleIds: CHAMPAGNES, termName: "Blanc de Noirs" },
  { styleId: "vintage-champagne", baseStyleIds: CHAMPAGNES, requiresVintage: true },
  { styleId: "vintage-champagne", baseStyleIds: CHAMPAGNES, termName: "Vintage" },
  { styleId: "traditional-sparkling", baseStyleIds: ["sparkling"], termName: "Traditional Method" },
  { styleId: "traditional-sparkling", baseStyleIds: ["sparkling"], termName: "Blanc de Blancs" },

  { styleId: "white-port", baseStyleIds: ["ruby-port"], termName: "White" },
  { styleId: "ruby-port", baseStyleIds: ["ruby-port"], termName: "Ruby" },
  { styleId: "tawny-port", baseStyleIds: ["ruby-port"], termName: "Colheita" },
  { styleId: "tawny-port", baseStyleIds: ["ruby-port"], termName: "Years Old" },
  { styleId: "vintage-port", baseStyleIds: ["ruby-port"], requiresVintage: true },
  { styleId: "vintage-port", baseStyleIds: ["ruby-port"], termName: "Vintage" },
  {
    styleId: "cream-sherry",
    baseStyleIds: ["sherry", "amontillado", "oloroso"],
    sweetnessRange: [3, 5],
  },
  { styleId: "pedro-ximenez", baseStyleIds: ["sherry"], grapeName: "Pedro Ximénez" },
  { styleId: "dry-madeira", baseStyleIds: ["sweet-madeira"], grapeName: "Verdelho" },
  { styleId: "dry-madeira", baseStyleIds: ["sweet-madeira"], sweetnessRange: [1, 2] },
  { styleId: "fortified-muscat", baseStyleIds: ["fortified"], grapeName: MUSCAT },

  { styleId: "dry-riesling", baseStyleIds: ["off-dry-riesling"], sweetnessRange: [1, 1] },
  { styleId: "off-dry-riesling", baseStyleIds: RIESLINGS, sweetnessRange: [2, 2] },
  { styleId: "riesling-spatlese", baseStyleIds: RIESLINGS, sweetnessRange: [3, 5] },
  {
    styleId: "riesling-auslese",
    baseStyleIds: ["dessert", "late-harvest"],
    termName: "Auslese",
    grapeName: "Riesling",
  },
  { styleId: "late-harvest", baseStyleIds: ["dessert", "beerenauslese"], termName: "Auslese" },
  { styleId: "loire-chenin", baseStyleIds: ["off-dry-chenin"], sweetnessRange: [1, 1] },
  {
    styleId: "off-dry-chenin",
    baseStyleIds: ["loire-chenin", "chenin-blanc"],
    sweetnessRange: [2, 3],
  },
  {
    styleId: "off-dry-white",
    baseStyleIds: ["white", "crisp-white", "aromatic-white", "italian-white", "iberian-white"],
    sweetnessRange: [2, 3],
  },
  { styleId: "rich-gruner-veltliner", baseStyleIds: ["gruner-veltliner"], termName: "Smaragd" },
  { styleId: "rich-gruner-veltliner", baseStyleIds: ["gruner-veltliner"], termName: "Reserve" },
  {
    styleId: "unoaked-chardonnay",
    baseStyleIds: ["chardonnay", "oaked-chardonnay", "cool-climate-chardonnay"],
    termName: "Unoaked",
  },
  { styleId: "oaked-chardonnay", baseStyleIds: ["chardonnay"], termName: "Barrel Aged" },

  { styleId: "off-dry-rose", baseStyleIds: ["rose", "rosado"], sweetnessRange: [2, 5] },
  { styleId: "off-dry-rose", baseStyleIds: ["rose"], grapeName: MUSCAT },
  {
    styleId: "sweet-red",
    baseStyleIds: ["red", "red-blend", "light-red", "zweigelt", "saperavi"],
    sweetnessRange: [3, 5],
  },
  { styleId: "red-blend", baseStyleIds: ["red"], termName: "Red Blend" },
  { styleId: "rioja-reserva", baseStyleIds: ["rioja"], qualityLevel: "premium" },
  { styleId: "rioja-gran-reserva", baseStyleIds: ["rioja"], qualityLevel: "top" },
  { styleId: "bordeaux-blend", baseStyleIds: ["cabernet-sauvignon"], grapeName: "Merlot" },
  { styleId: "bordeaux-blend", baseStyleIds: ["merlot"], grapeName: "Cabernet Sauvignon" },
  { styleId: "gsm-blend", baseStyleIds: ["grenache"], grapeName: "Syrah" },
  { styleId: "gsm-blend", baseStyleIds: ["syrah"], grapeName: "Grenache" },
];
