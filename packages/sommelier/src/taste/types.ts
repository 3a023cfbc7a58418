import type { TasteProfile } from "@corkwell/schemas/taste";
import type { WineIdentity } from "../knowledge/types";

/** The fields of a TasteProfile that affect a score. */
export type Palate = Pick<TasteProfile, "styles" | "sweetness" | "body" | "learnedVector">;

/** The fields of a WineIdentity that affect a score. */
export type ScoredWine = Pick<WineIdentity, "style" | "grapes" | "sweetness" | "qualityLevel">;

/** Both fields are coarse, so that no single rating can be derived from them. */
export interface CommunityRating {
  /** Rounded to half a star. */
  averageScore: number;
  /** A lower bound of the number of households that rated the wine. */
  householdCount: number;
}
