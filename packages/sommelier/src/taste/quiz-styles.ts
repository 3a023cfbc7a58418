import type { QuizStyle } from "@corkwell/domain/wine";

export interface QuizStyleDetails {
  label: string;
  /** For use inside a sentence. */
  pluralName: string;
  examples: string;
  /** The WineStyle that represents the whole group. */
  referenceStyleId: string;
  /** From 0 to 1: how far a preference for this group carries over to another. Absent is 0. */
  affinities: Partial<Record<QuizStyle, number>>;
}

export const QUIZ_STYLE_DETAILS: Readonly<Record<QuizStyle, QuizStyleDetails>> = {
  "light-red": {
    label: "Light red",
    pluralName: "light reds",
    examples: "Pinot Noir, Beaujolais",
    referenceStyleId: "light-red",
    affinities: { "bold-red": 0.45, rose: 0.5, "rich-white": 0.25, "crisp-white": 0.2 },
  },
  "bold-red": {
    label: "Bold red",
    pluralName: "bold reds",
    examples: "Cabernet, Malbec",
    referenceStyleId: "bordeaux-blend",
    affinities: { "light-red": 0.45, fortified: 0.3, "rich-white": 0.25 },
  },
  "crisp-white": {
    label: "Crisp white",
    pluralName: "crisp whites",
    examples: "Sancerre, Albariño",
    referenceStyleId: "crisp-white",
    affinities: { sparkling: 0.5, "aromatic-white": 0.5, rose: 0.45, "rich-white": 0.35 },
  },
  "rich-white": {
    label: "Rich white",
    pluralName: "rich whites",
    examples: "Chardonnay, Viognier",
    referenceStyleId: "rich-white",
    affinities: { "aromatic-white": 0.4, "crisp-white": 0.4, sparkling: 0.35, "light-red": 0.25 },
  },
  "aromatic-white": {
    label: "Aromatic white",
    pluralName: "aromatic whites",
    examples: "Riesling, Torrontés",
    referenceStyleId: "aromatic-white",
    affinities: { "crisp-white": 0.5, "rich-white": 0.4, sweet: 0.35, rose: 0.3, sparkling: 0.3 },
  },
  rose: {
    label: "Rosé",
    pluralName: "rosés",
    examples: "Provence, Rosado",
    referenceStyleId: "rose",
    affinities: { "crisp-white": 0.5, "light-red": 0.45, sparkling: 0.4, "aromatic-white": 0.3 },
  },
  sparkling: {
    label: "Sparkling",
    pluralName: "sparkling wines",
    examples: "Champagne, Prosecco",
    referenceStyleId: "sparkling",
    affinities: { "crisp-white": 0.5, rose: 0.4, "aromatic-white": 0.3, "rich-white": 0.3 },
  },
  sweet: {
    label: "Sweet",
    pluralName: "sweet wines",
    examples: "Sauternes, Moscato",
    referenceStyleId: "dessert",
    affinities: { fortified: 0.5, "aromatic-white": 0.5, sparkling: 0.2 },
  },
  fortified: {
    label: "Fortified",
    pluralName: "fortified wines",
    examples: "Port, Sherry",
    referenceStyleId: "fortified",
    affinities: { sweet: 0.5, "bold-red": 0.35, "rich-white": 0.2 },
  },
};

/** Returns 1 for a selected style, otherwise its highest affinity to any of `selectedStyles`. */
export function getStyleAffinity(selectedStyles: readonly QuizStyle[], style: QuizStyle): number {
  let affinity = 0;
  for (const selectedStyle of selectedStyles) {
    if (selectedStyle === style) return 1;
    affinity = Math.max(affinity, QUIZ_STYLE_DETAILS[selectedStyle].affinities[style] ?? 0);
  }
  return affinity;
}
