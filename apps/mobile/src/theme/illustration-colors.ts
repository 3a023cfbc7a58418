import type { QuizStyle } from "@corkwell/domain/wine";
import { HERO_GRADIENT, PALETTES, WINE_COLOUR_SWATCHES } from "./tokens";

/** Illustrations keep their colors in both color schemes. */
export const ILLUSTRATION_COLORS = {
  white: PALETTES.hero.foreground,
  gold: PALETTES.hero.gold,
  burgundy: HERO_GRADIENT[0],
  shadow: HERO_GRADIENT[1],
  blush: PALETTES.dark.primary,
  cream: "#F4EBD7",
  straw: "#E9D9B2",
  brown: "#8A5233",
  leaf: "#6F9A5E",
  darkLeaf: "#3F6B4A",
  bottleGlass: "#1B2A20",
};

export const QUIZ_STYLE_COLORS: Record<QuizStyle, string> = {
  "light-red": "#C93F55",
  "bold-red": "#861B38",
  "crisp-white": "#DAD98A",
  "rich-white": WINE_COLOUR_SWATCHES.white,
  "aromatic-white": "#EBD585",
  rose: WINE_COLOUR_SWATCHES.rose,
  sparkling: "#E6CE8C",
  sweet: WINE_COLOUR_SWATCHES.dessert,
  fortified: WINE_COLOUR_SWATCHES.fortified,
};
