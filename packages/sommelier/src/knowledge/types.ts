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
  /** Synonyms that signal another style than `styleId`, such as "Pinot Grigio". */
  synonymStyleIds?: Readonly<Record<string, string>>;
  description: string;
}

/** Style ids by Grape name, for grapes whose local style differs from their default style. */
export type GrapeStyleIds = Readonly<Record<string, string>>;

export interface Country {
  /** ISO 3166 alpha-2. Every `country` field holds this code. */
  code: string;
  name: string;
  aliases: readonly string[];
  /** Names that, like `code`, match a whole field only, because they are ambiguous in text. */
  fieldAliases?: readonly string[];
  grapeStyleIds?: GrapeStyleIds;
}

/** What a region makes in one colour. `grapes` are Grape names, the dominant one first. */
export interface RegionWine {
  styleId: string;
  grapes: readonly string[];
  /** True if `grapes` is the usual composition, false if it lists alternative varietal wines. */
  areGrapesImplied: boolean;
}

export interface Region {
  /** Unique; other entries refer to a region by this name. */
  name: string;
  aliases: readonly string[];
  /** True if `name` is also a common word or a grape, so it does not match within free text. */
  isAmbiguousName: boolean;
  /** ISO 3166 alpha-2 code. */
  country: string;
  parentName: string | null;
  colours: readonly WineColour[];
  /** The colour of a bottle that states none, or null if no colour dominates. */
  defaultColour: WineColour | null;
  wines: Partial<Record<WineColour, RegionWine>>;
  grapeStyleIds: GrapeStyleIds;
  /** The level that the appellation itself implies, such as "top" for a Burgundy Grand Cru. */
  qualityLevel: QualityLevel | null;
  description: string | null;
}

export interface Producer {
  name: string;
  aliases: readonly string[];
  /** Empty for a brand that bottles wine from several countries. */
  country: string;
  /** A Region name or alias, or null for a brand that is not tied to one region. */
  region: string | null;
}

/** A wine that is known by a proprietary name that states neither its region nor its grapes. */
export interface NamedWine {
  name: string;
  producer: string;
  region: string;
  styleId: string;
  grapes: readonly string[];
  qualityLevel: QualityLevel;
}

/** A label term and what it says about the wine. */
export interface WineTerm {
  name: string;
  aliases: readonly string[];
  colour?: WineColour;
  /** The colour of a wine about which nothing else is known. */
  defaultColour?: WineColour;
  sweetness?: Level;
  /** Replaces `sweetness` on a sparkling wine, where "sec" is not dry. */
  sparklingSweetness?: Level;
  qualityLevel?: QualityLevel;
  /** Region names and country codes in which the term does not imply `qualityLevel`. */
  unrankedIn?: readonly string[];
  /** Applies only to a wine of that style's colour. */
  styleId?: string;
  /** The grape that is part of the term, as in "White Zinfandel". */
  grapeName?: string;
}

/** Replaces one of `baseStyleIds` with `styleId` if every stated condition holds. */
export interface StyleRule {
  styleId: string;
  baseStyleIds: readonly string[];
  termName?: string;
  grapeName?: string;
  sweetnessRange?: NumberRange;
  qualityLevel?: QualityLevel;
  requiresVintage?: boolean;
}

/** What determined a style. "colour" means that only a generic style could be assigned. */
export type StyleSource = "term" | "region" | "grape" | "producer" | "colour";

export interface WineIdentity {
  /** Null exactly when `colour` is null. A Sauternes given as "white" keeps its dessert style. */
  style: WineStyle | null;
  styleSource: StyleSource | null;
  /** Null if it was not given and cannot be inferred. */
  colour: WineColour | null;
  region: Region | null;
  /** ISO 3166 alpha-2 code. */
  country: string | null;
  /** Given grapes, else those named in the text, else the region's; known ones as Grape names. */
  grapes: readonly string[];
  producer: Producer | null;
  vintage: number | null;
  qualityLevel: QualityLevel;
  /** The style's sweetness, adjusted by label terms such as "trocken" or "demi-sec". */
  sweetness: Level | null;
}
