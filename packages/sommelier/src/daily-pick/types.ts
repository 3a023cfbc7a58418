import type { WineDescription } from "@corkwell/domain/wine";
import type { TasteProfile } from "@corkwell/schemas/taste";
import type { CatalogEntry } from "../chat/catalog-entries";
import type { CommunityRating } from "../taste/types";

export interface WineRating extends WineDescription {
  score: number;
}

export interface PickRequest {
  userId: string;
  /** The user's local date, as YYYY-MM-DD. */
  date: string;
  country: string;
  currency: string;
  profile: TasteProfile | null;
  /** The catalog ids of the picks within NO_REPEAT_DAY_COUNT, newest first. */
  recentCatalogIds: readonly string[];
  /** Newest first. */
  ratings: readonly WineRating[];
  communityRatings: ReadonlyMap<string, CommunityRating>;
}

export interface Candidate {
  entry: CatalogEntry;
  /** The taste match, from 0 to 100. */
  score: number;
  isStretch: boolean;
  /** True if the top of the price band exceeds the budget. */
  isOverBudget: boolean;
}
