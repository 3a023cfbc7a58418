import { resolveDish } from "../../pairing/resolve-dish";
import type { ParsedMessage } from "../parsing/parse-message";
import { createPattern } from "../parsing/patterns";
import type { Reply, Turn } from "../types";
import { recommendWines } from "./recommend-wines";
import { buildRequest } from "./request";

const DISH_INTRODUCTION = createPattern(
  "with(?! (it|that|this|those|friends|my|our|the (family|kids)|(\\w+ )?(oak|tannins?|acidity|WINE))\\b)",
  "with (my|our) \\w+ s|(am|are) (having(?! (people|friends|guests|a drink|a glass))|making|cooking|eating)",
);

function hasUnknownDish({ template, occasionId, budget }: ParsedMessage): boolean {
  return DISH_INTRODUCTION.test(template) && !occasionId && !budget;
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
