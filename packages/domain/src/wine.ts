import { normalizeText } from "./text";

export const WINE_COLOURS = ["red", "white", "rose", "sparkling", "dessert", "fortified"] as const;
export type WineColour = (typeof WINE_COLOURS)[number];

export const QUIZ_STYLES = [
  "light-red",
  "bold-red",
  "crisp-white",
  "rich-white",
  "aromatic-white",
  "rose",
  "sparkling",
  "sweet",
  "fortified",
] as const;
export type QuizStyle = (typeof QUIZ_STYLES)[number];

/** What is known about a wine. A bottle, a flight wine and `{ name }` alone all satisfy it. */
export interface WineDescription {
  name: string;
  producer?: string | null;
  vintage?: number | null;
  region?: string | null;
  country?: string | null;
  colour?: WineColour | null;
  grapes?: readonly string[] | null;
}

export function formatVintage(vintage: number | null | undefined): string {
  return vintage ? String(vintage) : "NV";
}

/** Returns the name followed by the vintage, such as "Brut Réserve NV". */
export function formatWineTitle(wine: WineDescription): string {
  const vintageText = formatVintage(wine.vintage);
  return wine.name.split(" ").includes(vintageText) ? wine.name : `${wine.name} ${vintageText}`;
}

/** Identifies a wine across vintages and households. Word order and repeated words are ignored. */
export function getWineKey(wine: WineDescription): string {
  const words = normalizeText(`${wine.producer ?? ""} ${wine.name}`).split(" ");
  return [...new Set(words)].sort().join(" ");
}
