import { resolveDish } from "../../pairing/resolve-dish";
import { findUnexplainedWords, type ParsedMessage } from "../parsing/parse-message";
import { createPattern } from "../parsing/patterns";
import type { Reply, Turn } from "../types";
import { recommendWines } from "./recommend-wines";
import {
  ALTERNATIVE_PATTERN,
  buildRequest,
  CHEAPER_PATTERN,
  FROM_CELLAR_PATTERN,
  INEXPENSIVE_PATTERN,
  PRICIER_PATTERN,
  SHOPPING_PATTERN,
} from "./request";

const CHOICE_VERB =
  "open|drink|serve|pour|have|pair\\w*|go|goes|works?|match\\w*|suits?|bring|take|buy|get|order|pick|choose|recommend|suggest";

/** Asks which wine to have with something. */
const PAIRING_REQUEST = createPattern(
  `(what|which|something|anything)( \\w+){0,7} (${CHOICE_VERB}|good|best|nice)( \\w+){0,2} (with|alongside)`,
  "(^|what |which |best |good |a )(wines?|WINE|bottle) (with|to go with|to (pair|drink|serve) with|to accompany)",
  "pairings? (for|with)|^(pair|match)|(what|which)( \\w+){0,3} (suits?|matches|complements?)",
);
const CHOICE_REQUEST = createPattern(
  `(what|which)( \\w+){0,3} (should|shall|can|could|do|would|to)( i| we| you)? (${CHOICE_VERB}|try)`,
  "recommend\\w*|suggest\\w*|surprise me|ideas?|(pick|choose|find|give|get) (me|us|a|one|something)|looking for|in the mood",
  "something|anything|what (does|would) then|what is (a |the )?(good|nice|best)|(what|how) about|^any|would work",
);
const REFINEMENTS = [
  ALTERNATIVE_PATTERN,
  CHEAPER_PATTERN,
  PRICIER_PATTERN,
  INEXPENSIVE_PATTERN,
  SHOPPING_PATTERN,
  FROM_CELLAR_PATTERN,
];

/** Wine as an ingredient. */
const COOKING_QUESTION = createPattern(
  "cook(ing)? with|(for|in) cooking|cooking (wine|WINE)|to (cook|make|braise|poach)|substitut\\w+|replace\\w*|deglaz\\w+",
  "(i|you|to) (use|add)|go(es)? in(to)?|put in|mulled|sangria|spritz|mimosas?",
);
/** Asks for a fact or reports a problem, even if it names a food. */
const FACT_QUESTION = createPattern(
  "why|how(?! about)|what (happens|makes|causes|does(?! then))|what( \\w+){1,2} do (with|about|if|when)|difference|mean|means",
  "(?<=^|, )(when|where|who|is|are|does|did|should|will|must|(can|could|do|would)(?! you (recommend|suggest|pick|find|help)| (i|we) have (any|a)))(?! there (a|any))",
  "what (is|are)(?! (a |an |the |some )?(good|nice|best|great|decent|right|ideal|perfect))",
  "(smells?|smelt|tastes?|tasted|looks?) (like|of)|spill\\w*|spilt|stains?|cork|corked|corkscrew|sediment|crystals|froze",
);
const MEAL_WORDS = createPattern(
  "(having|making|cooking|doing|eating|serving|ordered|made)|dinner|lunch|supper|meal|food|dish|homemade|open|drink|drinks",
);
const UNKNOWN_DISH = createPattern(
  "with(?! (it|that|this|those|friends|my|our|the (family|kids))\\b)|with (my|our) \\w+ s|(am|are) (having|making|cooking|eating)",
);

export type RecommendationIntent = "certain" | "possible" | "none";

/** A "possible" request yields to a confident general answer. A "certain" one does not. */
export function classifyRecommendationIntent({ message, state }: Turn): RecommendationIntent {
  const { template } = message;
  const hasFood = message.foodNames.length > 0;
  const isPairingRequest =
    PAIRING_REQUEST.test(template) && !/\b(cook(ing)?|do) with|^why\b/.test(template);
  if (isPairingRequest) return hasFood ? "certain" : "possible";
  if (COOKING_QUESTION.test(template) || FACT_QUESTION.test(template)) return "none";
  if (state.isAwaitingDish && hasFood) return "certain";

  const hasDetail =
    hasFood ||
    message.winePhrases.length > 0 ||
    Boolean(message.budget ?? message.occasionId ?? message.guestCount) ||
    REFINEMENTS.some((pattern) => pattern.test(template));
  const isChoiceRequest = CHOICE_REQUEST.test(template);
  if (!hasDetail && !isChoiceRequest)
    return /\b(am|are) (having|making|cooking|eating)\b/.test(template) ? "possible" : "none";
  const unexplainedWords = findUnexplainedWords(message, [
    CHOICE_REQUEST,
    MEAL_WORDS,
    ...REFINEMENTS,
  ]);
  if (unexplainedWords.length === 0) return "certain";
  const isFollowUp = state.request !== null && hasDetail;
  const isLikely =
    hasFood ||
    isFollowUp ||
    (isChoiceRequest && hasDetail) ||
    Boolean(message.budget ?? message.occasionId) ||
    message.exclusions.length > 0;
  return isLikely ? "possible" : "none";
}

function hasUnknownDish(message: ParsedMessage): boolean {
  return (
    UNKNOWN_DISH.test(message.template) &&
    !message.occasionId &&
    !message.budget &&
    !/\bwith (\w+ )?(oak|tannins?|acidity|WINE)\b/.test(message.template)
  );
}

/** Recommends wines, or asks what is in a dish that cannot be resolved. */
export function answerRecommendationRequest({ message, state, context }: Turn): Reply {
  const request = buildRequest(message, state, context);
  const isDishMissing =
    message.foodNames.length > 0 ? !resolveDish(request.foodNames) : hasUnknownDish(message);
  if (isDishMissing) {
    return {
      kind: "clarification",
      paragraphs: [
        {
          text: "What is in the dish? Tell me the main ingredient, the sauce and how it is cooked, and I will find the bottle.",
        },
      ],
      suggestions: [
        "Grilled red meat",
        "Chicken in a cream sauce",
        "Fish with lemon",
        "Spicy vegetables",
      ],
      stateChanges: { request: { ...request, foodNames: message.foodNames }, isAwaitingDish: true },
    };
  }
  if (!/\b(which|one) of (those|these|them)\b/.test(message.text))
    return recommendWines(request, context);
  const listedIds = state.listedWines.flatMap((reference) =>
    "bottleId" in reference ? reference.bottleId : [],
  );
  const cellar = context.cellar.filter(({ bottle }) => listedIds.includes(bottle.id));
  const reply = recommendWines(request, { ...context, cellar });
  return reply.paragraphs.some(({ bottles }) => bottles) ? reply : recommendWines(request, context);
}
