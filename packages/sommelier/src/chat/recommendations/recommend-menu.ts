import { getWineKey } from "@corkwell/domain/wine";
import type { ChatContext, Paragraph, RecommendationRequest, Reply } from "../types";
import {
  describeLocation,
  describeServing,
  describeWindowCaveat,
  formatBoldName,
  joinSentences,
} from "../wording";
import { rankBottles } from "./rank-bottles";
import { createRecommendation, findPurchases } from "./recommend-wines";
import {
  createBottleCards,
  createPurchaseCards,
  describeDrawback,
  describeReasons,
  formatPurchase,
  formatPurpose,
} from "./recommendation-wording";
import { resolveRequest, type ResolvedRequest } from "./score-request";

function describeCourse(course: ResolvedRequest, context: ChatContext): Paragraph {
  const opening = formatPurpose(course);
  const [match] = course.isShopping ? [] : rankBottles(course, context).matches;
  if (match) {
    const { wine, identity, pairing } = match;
    const text = joinSentences(
      `${opening}open the ${formatBoldName(wine.bottle)}.`,
      describeReasons(match),
      describeDrawback(pairing),
      describeWindowCaveat(wine, context),
      describeLocation(wine, context),
      describeServing(identity.style, wine.bottle.vintage, context),
    );
    return { text, bottles: createBottleCards(match, context) };
  }

  const {
    matches: [purchase],
    caveat,
  } = findPurchases(course, context);
  if (!purchase) return { text: caveat ?? "" };
  const hasSearchedCellar = !course.isShopping && context.cellar.length > 0;
  const text = joinSentences(
    caveat,
    `${opening}${hasSearchedCellar ? "nothing in your cellar fits, so " : ""}buy the ${formatPurchase(purchase, context)}.`,
    describeReasons(purchase),
  );
  return { text, winesToBuy: createPurchaseCards(purchase) };
}

/** Names the bottle whose weakest pairing across `courses` is the strongest, if one suits them all. */
function describeSingleBottle(
  [firstCourse, ...otherCourses]: readonly ResolvedRequest[],
  citedWineKeys: readonly string[],
  context: ChatContext,
): Paragraph[] {
  if (!firstCourse || firstCourse.isShopping) return [];
  const otherDishes = otherCourses.flatMap(({ dish }) => dish ?? []);
  const [match] = rankBottles({ ...firstCourse, otherDishes }, context).matches;
  if (!match) return [];
  const text = `If you want just one bottle, the ${formatBoldName(match.wine.bottle)} is the best compromise.`;
  return [
    citedWineKeys.includes(match.wineKey)
      ? { text }
      : { text, bottles: createBottleCards(match, context) },
  ];
}

function listCitedWineKeys(paragraphs: readonly Paragraph[]): string[] {
  return paragraphs.flatMap(({ bottles = [], winesToBuy = [] }) => [
    ...bottles.map(({ wine }) => wine.wineKey),
    ...winesToBuy.map(({ wine }) => getWineKey(wine)),
  ]);
}

/** Recommends a different wine for each of `request.courses`. */
export function recommendMenu(request: RecommendationRequest, context: ChatContext): Reply {
  const courses = request.courses.map((foodNames) => resolveRequest({ ...request, foodNames }));
  const paragraphs: Paragraph[] = [];
  for (const course of courses) {
    const rejectedWineKeys = [...request.rejectedWineKeys, ...listCitedWineKeys(paragraphs)];
    paragraphs.push(describeCourse({ ...course, rejectedWineKeys }, context));
  }
  paragraphs.push(...describeSingleBottle(courses, listCitedWineKeys(paragraphs), context));
  return createRecommendation(paragraphs, ["Why the second?", "Something else"], request);
}
