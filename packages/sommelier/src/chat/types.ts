import type { DrinkingWindow } from "@corkwell/domain/window-status";
import type { WineColour } from "@corkwell/domain/wine";
import type { Bottle } from "@corkwell/schemas/bottles";
import type { MessageKind } from "@corkwell/schemas/chat";
import type { CatalogWine } from "../knowledge/catalog/types";
import type { WineIdentity } from "../knowledge/types";
import type { OccasionId } from "./parsing/occasions";
import type { ParsedMessage } from "./parsing/parse-message";
import type { WineTraitId } from "./parsing/wine-traits";

/** A bottle in stock with the values derived from it, which are worth caching. */
export interface CellarWine {
  bottle: Bottle;
  identity: WineIdentity;
  wineKey: string;
  /** Equal for bottles whose identities get the same pairing and taste scores. */
  identityKey: string;
  /** Normalized words of the label, with a space before and after each. */
  searchText: string;
  /** The price paid, else an estimate from the style. */
  priceEur: number;
  /** The bottle's own window, else an estimate from the style and vintage. */
  window: DrinkingWindow;
}

export interface WineRating {
  score: number;
  ratedAt: Date;
}

export interface ChatContext {
  /** The household's bottles with a quantity above 0. */
  cellar: readonly CellarWine[];
  /** The focused bottle, if it is out of stock. It is discussed but never cited. */
  emptyBottle?: CellarWine;
  placeNamesById: ReadonlyMap<string, string>;
  /** The user's latest rating of each wine. */
  ratingsByWineKey: ReadonlyMap<string, WineRating>;
  currency: string;
  /** ISO 3166 alpha-2 code, which selects the temperature unit. */
  country: string;
  /** The usual limit for one bottle, from the taste profile. */
  budgetMaxEur: number | null;
  currentYear: number;
  /** Returns the user's taste match from 0 to 100. With `wineKey` it includes the community rating. */
  scoreTaste(identity: WineIdentity, wineKey?: string): number;
}

export type WineCriterion =
  | { kind: "colour"; value: WineColour }
  | { kind: "trait"; value: WineTraitId }
  | { kind: "grape" | "region" | "country" | "style"; value: string };

/** A null bound is open-ended. */
export interface Budget {
  minEur: number | null;
  maxEur: number | null;
}

export interface WineFilter {
  /** A wine must satisfy at least one criterion of every group: "a light red or rosé". */
  wishes: WineCriterion[][];
  /** A wine is excluded if it satisfies every criterion of any group: "no oaky Chardonnay". */
  exclusions: WineCriterion[][];
}

export interface RecommendationRequest extends WineFilter {
  /** Names from the food knowledge. Each group holds adjacent ones, as in "prawn korma". */
  foodNames: string[][];
  /** `foodNames` by course. Empty unless the request is for several dishes. */
  courses: string[][][];
  occasionId: OccasionId | null;
  guestCount: number | null;
  budget: Budget | null;
  rejectedWineKeys: string[];
  isShopping: boolean;
}

export type WineReference =
  { bottleId: string } | { catalogId: string } | { subject: WineCriterion[] };

/** What a conversation carries between turns. It is stored as JSON. */
export interface ChatState {
  request: RecommendationRequest | null;
  /** The wines last listed, in order. "The second" refers to these. */
  listedWines: WineReference[];
  /** The wine that "it" refers to. */
  focusedWine: WineReference | null;
  /** True after the sommelier has asked what is being served. */
  isAwaitingDish: boolean;
  /** The question that the previous turn answered, which completes "and whites?". */
  previousQuestion: string | null;
  /** The topic of the previous reply if that was a general answer. */
  generalTopic: string | null;
}

export const INITIAL_CHAT_STATE: ChatState = {
  request: null,
  listedWines: [],
  focusedWine: null,
  isAwaitingDish: false,
  previousQuestion: null,
  generalTopic: null,
};

/** A markdown paragraph and the cards that follow it. */
export interface Paragraph {
  text: string;
  bottles?: { wine: CellarWine; matchScore?: number }[];
  winesToBuy?: { wine: CatalogWine; reason: string }[];
}

export interface Reply {
  kind: MessageKind;
  paragraphs: Paragraph[];
  suggestions: string[];
  stateChanges?: Partial<ChatState>;
  /** True for safety wording, which a language model must not rewrite. */
  isFixedWording?: boolean;
}

export interface Turn {
  /** From 0 to 1: how well the best general answer fits the message. */
  generalConfidence: number;
  message: ParsedMessage;
  state: ChatState;
  context: ChatContext;
}
