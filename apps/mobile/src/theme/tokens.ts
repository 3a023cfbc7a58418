import type { WineColour } from "@corkwell/domain/wine";

const LIGHT_PALETTE = {
  primary: "#6B1F35",
  onPrimary: "#FFFFFF",
  primaryContainer: "#F6E4E8",
  onPrimaryContainer: "#43101F",
  background: "#FAF6F3",
  surface: "#FFFFFF",
  surfaceVariant: "#F3ECE8",
  foreground: "#211A1B",
  muted: "#65565A",
  divider: "#E2D5D3",
  outline: "#94858A",
  gold: "#85600F",
  goldContainer: "#FAEFD2",
  ready: "#25703F",
  tooYoung: "#2F6190",
  past: "#AE3A1E",
  error: "#AE3A1E",
  errorContainer: "#FBE9E3",
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  primary: "#E9A3B4",
  onPrimary: "#43101F",
  primaryContainer: "#55192B",
  onPrimaryContainer: "#F6E4E8",
  background: "#181314",
  surface: "#241D1F",
  surfaceVariant: "#31282A",
  foreground: "#F0E7E6",
  muted: "#BDAEB0",
  divider: "#43373A",
  outline: "#94858A",
  gold: "#E6C26E",
  goldContainer: "#3D3012",
  ready: "#7FD09A",
  tooYoung: "#93BFE8",
  past: "#F4A088",
  error: "#F4A088",
  errorContainer: "#44211A",
};

export const HERO_GRADIENT = ["#7E2740", "#37101D"] as const;

/** Colors of content on HERO_GRADIENT, in both color schemes. */
const HERO_PALETTE: Palette = {
  ...DARK_PALETTE,
  primary: "#FFFFFF",
  onPrimary: LIGHT_PALETTE.primary,
  primaryContainer: "#74404F",
  onPrimaryContainer: "#FFFFFF",
  background: HERO_GRADIENT[1],
  surface: "#55192B",
  surfaceVariant: "#74404F",
  foreground: "#FFFFFF",
  muted: "#EBD9DD",
  divider: "#8C5A68",
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE, hero: HERO_PALETTE };
export type PaletteName = keyof typeof PALETTES;

export const SCRIM_COLOR = "rgba(8, 3, 4, 0.6)";
export const CARD_SHADOW = "0 1px 3px rgba(33, 16, 20, 0.1)";

export const WINE_COLOUR_SWATCHES: Record<WineColour, string> = {
  red: "#9B2339",
  white: "#E0C055",
  rose: "#E996A2",
  sparkling: "#A3C4B9",
  dessert: "#D38B2C",
  fortified: "#8A5233",
};

export interface LabelColors {
  paper: string;
  ink: string;
}

const CREAM_LABEL = { paper: "#F4EBD7", ink: "#5E1A22" };
const STRAW_LABEL = { paper: "#E9D9B2", ink: "#3A2A14" };
const NAVY_LABEL = { paper: "#22364F", ink: "#EFE3C2" };
const IVORY_LABEL = { paper: "#F7F7EF", ink: "#24483A" };
const BLACK_LABEL = { paper: "#1C1A1A", ink: "#E6C26E" };
const BLUSH_LABEL = { paper: "#F9E2E0", ink: "#8E2F3C" };

/** The color pairs that a typeset label can have. */
export const LABEL_COLORS: Record<WineColour, [LabelColors, ...LabelColors[]]> = {
  red: [CREAM_LABEL, STRAW_LABEL, NAVY_LABEL],
  white: [IVORY_LABEL, STRAW_LABEL],
  rose: [BLUSH_LABEL],
  sparkling: [BLACK_LABEL],
  dessert: [STRAW_LABEL],
  fortified: [BLACK_LABEL, NAVY_LABEL],
};

export const FONT_FAMILIES = {
  sans: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  serif: "Fraunces_600SemiBold",
};

export const FONT_SIZES: Record<string, [fontSize: string, lineHeight: string]> = {
  xs: ["12px", "16px"],
  sm: ["13px", "18px"],
  base: ["15px", "22px"],
  lg: ["17px", "23px"],
  xl: ["22px", "28px"],
  "2xl": ["28px", "34px"],
  "3xl": ["40px", "48px"],
};

export const CORNER_RADII = { lg: "8px", xl: "12px", hero: "20px" };
