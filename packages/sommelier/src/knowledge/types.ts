import type { QuizStyle, WineColour } from "@corkwell/domain/wine";

/** 1 is none or very low, 3 is medium and 5 is very high. */
export type Level = 1 | 2 | 3 | 4 | 5;

/** Both bounds are inclusive. */
export type NumberRange = readonly [minimum: number, maximum: number];

export const FLAVOUR_FAMILIES = [
  "citrus",
  "orchard-fruit",
  "stone-fruit",
  "tropical-fruit",
  "red-fruit",
  "black-fruit",
  "dried-fruit",
  "floral",
  "herbal",
  "spicy",
  "earthy",
  "smoky",
  "mineral",
  "saline",
  "nutty",
  "buttery",
  "toasty",
  "honeyed",
  "chocolate",
  "caramel",
] as const;
export type FlavourFamily = (typeof FLAVOUR_FAMILIES)[number];

/**
 * In ascending order. For Rioja they are Joven, Crianza, Reserva and Gran Reserva; for Burgundy,
 * "premium" is Premier Cru and "top" is Grand Cru.
 */
export const QUALITY_LEVELS = ["basic", "standard", "premium", "top"] as const;
export type QualityLevel = (typeof QUALITY_LEVELS)[number];

/** The drinking window in years after the vintage, and a one-line reason shown to the user. */
export type Ageing = readonly [fromYears: number, toYears: number, reason: string];

export interface WineStyle {
  id: string;
  name: string;
  colour: WineColour;
  quizStyle: QuizStyle;
  body: Level;
  acidity: Level;
  tannin: Level;
  /** 1 is dry, 2 off-dry, 3 medium-sweet, 4 sweet and 5 very sweet. */
  sweetness: Level;
  oak: Level;
  /** 1 is under 11%, 2 about 12%, 3 about 13%, 4 about 14.5% and 5 over 15.5%. */
  alcohol: Level;
  intensity: Level;
  /** Most prominent first. */
  flavours: readonly FlavourFamily[];
  /** Six to eight lower-case tasting words. */
  aromas: readonly string[];
  /** A missing level uses the next level toward "standard". */
  ageing: { standard: Ageing } & Partial<Record<QualityLevel, Ageing>>;
  /** Years that a bottle without a vintage keeps. Absent if the style normally has a vintage. */
  nonVintageYears?: number;
  servingCelsius: NumberRange;
  /** 0 if the style needs no decanting. */
  decantMinutes: number;
  priceBandEur: NumberRange;
  description: string;
}

export interface Grape {
  name: string;
  synonyms: readonly string[];
  /** The colour of the still wine that it normally makes. */
  colour: "red" | "white";
  styleId: string;
  description: string;
}

/** What a region makes in one colour. `grapes` are Grape names, the dominant one first. */
export interface RegionWine {
  styleId: string;
  grapes: readonly string[];
}

export interface Region {
  /** Unique; other entries refer to a region by this name. */
  name: string;
  aliases: readonly string[];
  /** English country name, such as "United States". */
  country: string;
  parentName: string | null;
  colours: readonly WineColour[];
  /** The colour of a bottle that states none, or null if no colour dominates. */
  defaultColour: WineColour | null;
  wines: Partial<Record<WineColour, RegionWine>>;
  /** The level that the appellation itself implies, such as "top" for a Burgundy Grand Cru. */
  qualityLevel: QualityLevel | null;
  description: string | null;
}

export interface Producer {
  name: string;
  aliases: readonly string[];
  country: string;
  /** A Region name or alias, or null for a brand that is not tied to one region. */
  region: string | null;
}

export interface WineIdentity {
  /** Null exactly when `colour` is null. */
  style: WineStyle | null;
  /** What determined `style`. "colour" means that only a generic style could be assigned. */
  styleSource: "term" | "region" | "grape" | "producer" | "colour" | null;
  /** Null if it was not given and cannot be inferred. */
  colour: WineColour | null;
  region: Region | null;
  country: string | null;
  /** Given grapes, else those named in the text, else the region's; known ones as Grape names. */
  grapes: readonly string[];
  producer: Producer | null;
  vintage: number | null;
  qualityLevel: QualityLevel;
  /** The style's sweetness, adjusted by label terms such as "trocken" or "demi-sec". */
  sweetness: Level | null;
}
