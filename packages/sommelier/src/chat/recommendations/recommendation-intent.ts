import { resolveDish } from "../../pairing/resolve-dish";
import { NEGATION_PATTERN } from "../parsing/clause-mentions";
import { findUnexplainedWords } from "../parsing/parse-message";
import { createPattern } from "../parsing/patterns";
import type { Turn } from "../types";
import {
  ALTERNATIVE_PATTERN,
  CHEAPER_PATTERN,
  FROM_CELLAR_PATTERN,
  INEXPENSIVE_PATTERN,
  PRICIER_PATTERN,
  SHOPPING_PATTERN,
} from "./request";

const CHOICE_VERB =
  "open|drink|serve|pour|have|pair\\w*|go|goes|works?|match\\w*|suits?|bring|take|buy|get|order|pick|choose|recommend|suggest";
/** "Which red", but not "which decanter". */
const WHICH_WINE =
  "(what|which)( (kind|sort|type) of| else| of (my|our|those|these))?(( \\w+)? (wines?|WINE|bottles?|one))?";

const PAIRING_REQUEST = createPattern(
  `(what|which|something|anything)( \\w+){0,7} (${CHOICE_VERB}|good|best|nice)( \\w+){0,2} (with|alongside)`,
  "(^|what |which |best |good |a )(wines?|WINE) (with|to go with|to (pair|drink|serve) with|to accompany)",
  "WINE or (a )?WINE( \\w+)? with|pairings? (for|with)|^(pair|match)|(what|which)( \\w+){0,3} (suits?|matches|complements?)",
);
/** Unmistakable even if the dish is unknown. */
const DIRECT_PAIRING_REQUEST = createPattern(
  `(?<=^|, )(${WHICH_WINE}( should| shall| can| could| do| would| to)?( i| we| you)? (${CHOICE_VERB})( well| best)?|wine( to go)?) with`,
);
const CHOICE_REQUEST = createPattern(
  `${WHICH_WINE} (should|shall|can|could|do|would|to)( i| we| you)? (${CHOICE_VERB}|try)`,
  `${WHICH_WINE} (goes|pairs|works|for)|(wine|WINE|bottle) for`,
  "recommend\\w*|suggest\\w*|surprise me|(pick|choose|find|give|get) (me|us|a|one|something)|looking for|in the mood",
  "what (does|would) then|what is (a|the) (good|nice|best|safe (bet|choice))|would work|that works",
);
const VAGUE_REQUEST = createPattern(
  "something|anything|ideas?|what if|(what|how) about|why not|^any",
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
  "cook(ing)? with|(for|in) cooking|cooking (wine|WINE)|(to|i) (cook|make|braise|poach)|substitut\\w+|replace\\w*|deglaz\\w+",
  "(i|you|to) (use|add)|go(es)? in(to)?|put in|mulled|sangria|spritz|mimosas?|marinade|for baking",
  "recipe (calls|asks|says|needs)|((day|week)s? old|leftover|corked) (wine|WINE)",
);
/** Asks for a fact or reports a problem, even if it names a food. */
const FACT_QUESTION = createPattern(
  "why(?! not (a )?WINE$)|how(?! about)|^if|wine is too|what (happens|happened|makes|causes|was|went|does(?! then))|what(?! if)( \\w+){1,2} do|difference|mean|means|way to",
  "(?<=^|, )(when|where|who|is|are|does|did|should|will|must|(can|could|do|would)(?! not| you (recommend|suggest|pick|find|help)| (i|we) have (any|anything|something|a)))(?! there (a|any)(thing| wine| WINE| bottle))",
  "what (actually |exactly |even )?(is|are)(?! (a |an |the |some )?(good|nice|best|great|decent|right|ideal|perfect|safe|being))|which( \\w+){1,2} (is|are)(?! (the )?(good|best|better))",
  "(tastes?|looks?) (like|of)|tasted|smell\\w*|smelt|stinks?|reeks?|whiff|opened|spill\\w*|spilt|stains?|cork\\w*|sediment|crystals|froze",
  "am i (tasting|getting)|reminds? me of|(notes?|hints?|aromas?) of|(idea|reason|logic|science) behind",
);
const MEAL_STATEMENT = createPattern(
  "having|making|cooking|doing|eating|serving|grilling|roasting|ordered|ordering",
);
const MEAL_ANNOUNCEMENT = createPattern(
  "(having|eating|serving|doing|ordered|ordering)( \\w+){0,2} FOOD|^FOOD(?= ,)",
);
const MEAL_WORDS = createPattern(
  "made|dinner|lunch|supper|meal|food|dish|homemade|open|drinks?|likes|loves|prefers?|starter|main|(no idea|not sure|not know) what( \\w+){1,4}",
  "wife|husband|partner|(boy|girl)?friends?|mum|mom|mother|dad|father|brother|sister|guests?|boss|family|parents|nan|gran|grand(ma|pa|mother|father)|mates",
);

/** How many words may go unrecognized in a statement that is still taken as a request. */
const MAX_UNEXPLAINED_WITH_DISH = 4;
const MAX_UNEXPLAINED_WITHOUT_DISH = 2;

/**
 * - explicit: the message asks for a wine.
 * - implied: it only states a dish, an occasion or a wish, and every word is understood.
 * - possible: it may be a request, but a confident general answer is preferred.
 */
export type RecommendationIntent = "explicit" | "implied" | "possible" | "none";

export function classifyRecommendationIntent({
  message,
  state,
  generalConfidence,
}: Turn): RecommendationIntent {
  const { template, foodNames, winePhrases, budget, occasionId, guestCount } = message;
  const hasDish = resolveDish(foodNames) !== null;
  const isChoiceRequest = CHOICE_REQUEST.test(template);
  const isPairingRequest =
    PAIRING_REQUEST.test(template) && !/\b(cook(ing)?|do) with|^why\b|\bbehind\b/.test(template);
  if (hasDish && isPairingRequest) return "explicit";
  const isUnknownDish = winePhrases.length === 0 && generalConfidence < 1;
  if (isUnknownDish && DIRECT_PAIRING_REQUEST.test(template)) return "explicit";
  if (COOKING_QUESTION.test(template)) return "none";
  if (MEAL_STATEMENT.test(template) && /\b(what|which) wine$/.test(template)) return "explicit";
  const hasChoiceClause = template
    .split(" , ")
    .some((clause) => CHOICE_REQUEST.test(clause) && !FACT_QUESTION.test(clause));
  if (hasDish && (hasChoiceClause || state.isAwaitingDish)) return "explicit";
  if (FACT_QUESTION.test(template)) return "none";

  if (message.courses.length > 0) return "explicit";

  const hasConstraint =
    Boolean(budget ?? occasionId ?? guestCount) || message.exclusions.length > 0;
  const isRefinement = [...REFINEMENTS, VAGUE_REQUEST].some((pattern) => pattern.test(template));
  const hasDetail = hasConstraint || isRefinement || foodNames.length + winePhrases.length > 0;
  const isMeal = MEAL_STATEMENT.test(template);
  if (!hasDetail && !isChoiceRequest)
    return isMeal && /^(i am|we are) \w+ing( \w+){1,3}$/.test(template) ? "possible" : "none";

  const { length: unexplainedCount } = findUnexplainedWords(message, [
    CHOICE_REQUEST,
    VAGUE_REQUEST,
    MEAL_STATEMENT,
    MEAL_WORDS,
    ...REFINEMENTS,
    ...(message.exclusions.length > 0 ? [NEGATION_PATTERN] : []),
  ]);
  const isFollowUp = state.request !== null;
  if (unexplainedCount === 0)
    return isChoiceRequest || (isFollowUp && isRefinement) ? "explicit" : "implied";
  if (hasDish) {
    if (MEAL_ANNOUNCEMENT.test(template)) return "implied";
    return isMeal || unexplainedCount <= MAX_UNEXPLAINED_WITH_DISH ? "possible" : "none";
  }
  const isRequest = isChoiceRequest || VAGUE_REQUEST.test(template);
  if (hasConstraint && isRequest) return "possible";
  const isShort = unexplainedCount <= MAX_UNEXPLAINED_WITHOUT_DISH;
  return isShort && (hasConstraint || (winePhrases.length > 0 && isRequest)) ? "possible" : "none";
}
