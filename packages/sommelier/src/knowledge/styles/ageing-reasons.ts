/** Reasons that several styles share. */
export const REASONS = {
  brightFruit: "It is at its best while the fruit is young and bright.",
  highAcidity: "Fresh acidity lets it develop for some years.",
  firmTannin: "Firm tannin softens with a few years in the bottle.",
  ripeFruit: "Ripe fruit and supple tannin make it ready early.",
  freshness: "Freshness is the point, so drink it young.",
  roundTexture: "It is ready early and gains a little richness with time.",
  perfume: "Its perfume is strongest while it is young.",
  rose: "Rosé is best within a couple of summers of the harvest.",
  sparkling: "It is released ready and is best while lively.",
  highSugar: "Sugar preserves it, and it deepens for many years.",
  caskAged: "It is aged before bottling, so it is ready now and keeps well.",
  premium: "Extra concentration at this level lets it keep longer.",
  top: "The top wines of this style are built for long ageing.",
} as const;
