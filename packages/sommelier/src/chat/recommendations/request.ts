import { resolveDish } from "../../pairing/resolve-dish";
import { getFood } from "../../pairing/food-lookup";
import type { ParsedMessage } from "../parsing/parse-message";
import { createPattern } from "../parsing/patterns";
import type {
  Budget,
  ChatContext,
  ChatState,
  RecommendationRequest,
  WineCriterion,
  WineFilter,
  WineReference,
} from "../types";
import { isWineName } from "../wine-criteria";
import { resolveReference } from "../wine-topics";

export const SHOPPING_PATTERN = createPattern(
  "buy|buying|purchase|shop|shopping|supermarket|(the|wine|liquor|grocery) store|pick up|stock up|off licence",
  "look for|(to|i|we) order",
);
export const FROM_CELLAR_PATTERN = createPattern(
  "(my|our|the) (cellar|rack|collection)|(i|we) (already )?(have|own)$",
);
export const CHEAPER_PATTERN = createPattern(
  "cheaper|(less|too|not so|not as) (expensive|pricey|dear|fancy)|too good for",
);
export const PRICIER_PATTERN = createPattern(
  "pricier|fancier|nicer|posher|more (expensive|special)|something better",
);
export const INEXPENSIVE_PATTERN = createPattern(
  "(?<!(not|nothing|look|too) )cheap(est)?|inexpensive|affordable|bargain|on a budget|good value",
);
export const ALTERNATIVE_PATTERN = createPattern(
  "(something|anything|what) else|(any )?other (ideas?|options?|suggestions?)|(any )?others|another( one)?",
  "alternatives?|something different|more (options|ideas)|not (that|those|these)( one)?$|none of (those|these|them)",
);

const CHEAPER_RATIO = 0.8;
const PRICIER_RATIO = 1.3;
const INEXPENSIVE_MAX_EUR = 15;

const EMPTY_REQUEST: RecommendationRequest = {
  foodNames: [],
  courses: [],
  occasionId: null,
  guestCount: null,
  budget: null,
  wishes: [],
  exclusions: [],
  rejectedWineKeys: [],
  isShopping: false,
};

function hasSharedCriterion(group: WineCriterion[], others: WineCriterion[][]): boolean {
  return others.flat().some((other) => group.some(({ value }) => value === other.value));
}

/** A new colour or name replaces the earlier wishes. A trait or country refines them. */
function mergeFilters(previous: WineFilter, next: WineFilter): WineFilter {
  const nextWishes = next.wishes.flat();
  const isReplacement = nextWishes.some((wish) => wish.kind === "colour" || isWineName(wish));
  const keptWishes = previous.wishes.filter(
    (group) =>
      !isReplacement &&
      !nextWishes.some(({ kind }) => kind === group[0]?.kind) &&
      !hasSharedCriterion(
        group,
        next.exclusions.filter(({ length }) => length === 1),
      ),
  );
  const keptExclusions = previous.exclusions.filter(
    (group) => group.length > 1 || !hasSharedCriterion(group, next.wishes),
  );
  return {
    wishes: [...next.wishes, ...keptWishes],
    exclusions: [...keptExclusions, ...next.exclusions],
  };
}

/** A sauce or method given on its own qualifies the earlier dish: "salmon", then "teriyaki". */
function mergeFoodNames(previous: string[][], next: string[][]): string[][] {
  const [mainNames, ...otherNames] = previous;
  const isQualifier = next.flat().every((name) => getFood(name).base === undefined);
  return mainNames && isQualifier
    ? [[...next.flat(), ...mainNames], ...otherNames]
    : [...previous, ...next];
}

function getRelativeBudget(text: string, priceEur: number | undefined): Budget | null {
  if (priceEur && CHEAPER_PATTERN.test(text))
    return { minEur: null, maxEur: priceEur * CHEAPER_RATIO };
  if (priceEur && PRICIER_PATTERN.test(text))
    return { minEur: priceEur * PRICIER_RATIO, maxEur: null };
  const isInexpensive = INEXPENSIVE_PATTERN.test(text) || CHEAPER_PATTERN.test(text);
  return isInexpensive ? { minEur: null, maxEur: INEXPENSIVE_MAX_EUR } : null;
}

/** Returns the part of the previous request that `message` builds on. */
function getCarriedRequest(message: ParsedMessage, state: ChatState): RecommendationRequest {
  const { focusedWine } = state;
  const isShoppingForSubject =
    focusedWine &&
    "subject" in focusedWine &&
    SHOPPING_PATTERN.test(message.text) &&
    message.foodNames.length === 0;
  if (isShoppingForSubject)
    return { ...EMPTY_REQUEST, wishes: focusedWine.subject.map((criterion) => [criterion]) };
  const previous = state.request ?? EMPTY_REQUEST;
  if (state.isAwaitingDish || /^(it is )?(with|in) /.test(message.text)) return previous;
  const foods = message.foodNames.flat().map(getFood);
  if (foods.some(({ base, role }) => base !== undefined || role === "cuisine")) {
    if (!resolveDish(previous.foodNames)) return previous;
    const { occasionId, guestCount, exclusions, isShopping } = previous;
    return { ...EMPTY_REQUEST, occasionId, guestCount, exclusions, isShopping };
  }
  const isNewOccasion = message.occasionId !== null && /\b(what|which)\b/.test(message.text);
  const isFreshStart =
    /^what (should|shall|do|can) (i|we) (open|drink)( tonight| today| now)?$/.test(message.text);
  return isNewOccasion || isFreshStart || message.occasionId === "gift" ? EMPTY_REQUEST : previous;
}

/** "Something else" rejects every listed wine, and "something lighter" the focused one. */
function listRejectedWines(
  { text, foodNames, winePhrases }: ParsedMessage,
  state: ChatState,
): WineReference[] {
  if (ALTERNATIVE_PATTERN.test(text)) return state.listedWines;
  const isComparative = winePhrases.some(
    (phrase) =>
      phrase.criteria[0]?.kind === "trait" &&
      (/^\w+er\b/.test(phrase.text) || ["less", "more"].includes(phrase.previousWord)),
  );
  return isComparative && foodNames.length === 0 && state.focusedWine ? [state.focusedWine] : [];
}

/** Combines `message` with what the conversation has already established. */
export function buildRequest(
  message: ParsedMessage,
  state: ChatState,
  context: ChatContext,
): RecommendationRequest {
  const { text } = message;
  const previous = getCarriedRequest(message, state);
  const focusedTopic = state.focusedWine && resolveReference(state.focusedWine, context);
  const rejectedWineKeys = listRejectedWines(message, state).flatMap(
    (reference) => resolveReference(reference, context)?.wineKey ?? [],
  );
  const isShopping =
    SHOPPING_PATTERN.test(text) || message.occasionId === "gift" || previous.isShopping;
  return {
    ...mergeFilters(previous, message),
    foodNames: mergeFoodNames(previous.foodNames, message.foodNames),
    courses: message.foodNames.length > 0 ? message.courses : previous.courses,
    occasionId: message.occasionId ?? previous.occasionId,
    guestCount: message.guestCount ?? previous.guestCount,
    budget: message.budget ?? getRelativeBudget(text, focusedTopic?.priceEur) ?? previous.budget,
    rejectedWineKeys: [...previous.rejectedWineKeys, ...rejectedWineKeys],
    isShopping: isShopping && !FROM_CELLAR_PATTERN.test(text),
  };
}
