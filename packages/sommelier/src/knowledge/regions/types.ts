import type { WineColour } from "@corkwell/domain/wine";
import type { GrapeStyleIds, QualityLevel } from "../types";

/**
 * `grapes` is the usual composition, which a bottle need not state. `oneOf` lists alternative
 * varietal wines, and `styleId` then describes the first of them.
 */
export type RegionWineDefinition =
  { styleId: string; grapes: readonly string[] } | { styleId: string; oneOf: readonly string[] };

/** Inherits `colours`, `defaultColour`, `wines`, `grapeStyleIds` and `qualityLevel`. */
export interface RegionDefinition {
  name: string;
  /** Other spellings. Variants in case, accents, punctuation or "St" for "Saint" need none. */
  aliases?: readonly string[];
  isAmbiguousName?: boolean;
  /** Defaults to the keys of `wines`. A colour that is absent from `wines` uses the ancestor's. */
  colours?: readonly WineColour[];
  /** Not inherited by a definition that states `colours` or `wines`. */
  defaultColour?: WineColour;
  wines?: Partial<Record<WineColour, RegionWineDefinition>>;
  grapeStyleIds?: GrapeStyleIds;
  qualityLevel?: QualityLevel;
  description?: string;
  subregions?: readonly RegionEntry[];
}

/** A string is the name of a region that inherits everything. */
export type RegionEntry = RegionDefinition | string;

export interface RegionGroup {
  country: string;
  regions: readonly RegionEntry[];
}
