import { resolveDish } from "../../pairing/resolve-dish";
import { findStock } from "../answers/bottle-descriptions";
import type { ParsedMessage } from "../parsing/parse-message";
import { createPattern } from "../parsing/patterns";
import type { RecommendationRequest, Reply, Turn } from "../types";
import { resolveReference } from "../wine-topics";
import { recommendMenu } from "./recommend-menu";
import { recommendWines } from "./recommend-wines";
import { buildRequest } from "./request";

const DISH_INTRODUCTION = createPattern(
  "with(?! (it|that|this|those|friends|my|our|the (family|kids)|(\\w+ )?(oak|tannins?|acidity|WINE))\\b)",
  "with (my|our) \\w+ s|(^|am |are )(having(?! (people|friends|guests|a drink|a glass))|making|cooking|eating)",
);

const LISTED_CHOICE_PATTERN = createPattern("(which|one) of (those|these|them|the two)|which one");

function hasUnknownDish({ template, occasionId, budget }: ParsedMessage): boolean {
  return DISH_INTRODUCTION.test(template) && !occasionId && !budget;
}

/** Answers "which of those with oysters?". Returns null if no listed wine in stock suits. */
function recommendListedWine(
  request: RecommendationRequest,
  { message, state, context }: Turn,
): Reply | null {
  if (!LISTED_CHOICE_PATTERN.test(message.text) || state.listedWines.length < 2) return null;
  const topics = state.listedWines.flatMap(
    (reference) => resolveReference(reference, context) ?? [],
  );
  const cellar = topics.flatMap((topic) => findStock(topic, context));
  const reply = recommendWines(request, { ...context, cellar });
  return reply.paragraphs.some(({ bottles }) => bottles) ? reply : null;
}

/** Recommends wines, or asks what is in a dish that cannot be resolved. */
export function answerRecommendationRequest(turn: Turn): Reply {
  const { message, state, context } = turn;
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
  if (request.courses.length > 0) return recommendMenu(request, context);
  return recommendListedWine(request, turn) ?? recommendWines(request, context);
}
