import { isDeepStrictEqual } from "node:util";
import { resolveDish } from "../../pairing/resolve-dish";
import { MIN_SUITABLE_SCORE, scorePairing } from "../../pairing/score-pairing";
import { suggestDishesInCategory, type FoodCategory } from "../../pairing/suggest-dishes";
import { hasStyle, type Dish, type Pairing } from "../../pairing/types";
import { createPattern } from "../parsing/patterns";
import {
  describeClassics,
  describeDrawback,
  joinClauses,
} from "../recommendations/recommendation-wording";
import { buildRequest } from "../recommendations/request";
import { resolveRequest } from "../recommendations/score-request";
import type { Reply, Turn } from "../types";
import { createTopicCards, type WineTopic } from "../wine-topics";
import { describeRating, describeWindowCaveat, formatList, joinSentences } from "../wording";
import { findOnlyTopic } from "./find-topics";
import { describeTaste } from "./wine-descriptions";

const MIN_GOOD_SCORE = 68;
const MIN_FAVOURITE_TASTE_SCORE = 75;
const REASON_PATTERN = createPattern(
  "why( did you| do you)?( (pick|choose|recommend|suggest))?|how come|(what|how) about (?=(the|my) WINE$)|explain (that|the choice)|(?<=why .*)(work|match|choice)",
);
const PAIRING_CHECK_PATTERN = createPattern(
  "(?<=^|, |and |but )(does|do|would|will|is|are|can|could|should)(?= .* with )",
);
const PAIRING_VERB_PATTERN = createPattern(
  "go|goes|works?|pairs?|match|matches|good|ok|okay|fine|alright|drink|serve|open|have",
);

const CATEGORY_QUESTION_PATTERN = createPattern(
  "^(what|which) ((kind|sort|type) of )?FOOD(?=( \\w+){0,5} with)",
);
const CATEGORIES_BY_FOOD_NAME = new Map<string, FoodCategory>([
  ["cheese", "cheese"],
  ["dessert", "dessert"],
  ["pudding", "dessert"],
  ["fish", "seafood"],
  ["seafood", "seafood"],
]);
const CATEGORY_DISH_COUNT = 4;

function describeVerdict({ label }: WineTopic, dish: Dish, pairing: Pairing): string {
  if (pairing.score < MIN_SUITABLE_SCORE) {
    return joinSentences(
      `I would not serve ${label} with ${dish.name}: ${pairing.drawback ?? "neither does much for the other"}.`,
      describeClassics(dish),
    );
  }
  const isGood = pairing.score >= MIN_GOOD_SCORE;
  const quality = pairing.isClassic ? "classic" : "good";
  return joinSentences(
    isGood
      ? `${label} is a ${quality} match for ${dish.name}.`
      : `${label} works with ${dish.name}, though it is not the ideal match.`,
    joinClauses(pairing.reasons),
    joinClauses(pairing.reasons.slice(2)),
    describeDrawback(pairing),
    !isGood && describeClassics(dish),
  );
}

/** Answers "why that one?" and "why not the Barolo?" from the rules that fired. */
export function explainRecommendation(turn: Turn): Reply | null {
  const { message, state, context } = turn;
  const hasTrait = message.winePhrases.some(({ criteria }) =>
    criteria.some(({ kind }) => kind === "trait"),
  );
  if (!state.request || hasTrait || !REASON_PATTERN.test(message.template)) return null;
  const topic = findOnlyTopic(turn, [REASON_PATTERN]);
  if (!topic || !hasStyle(topic.identity)) return null;

  const { identity, cellarWine } = topic;
  const { courses, foodNames } = state.request;
  // A menu lists one wine for each course, in the order of the courses.
  const courseIndex = state.listedWines.findIndex((reference) =>
    isDeepStrictEqual(reference, topic.reference),
  );
  const { dish, occasion, formality } = resolveRequest({
    ...state.request,
    foodNames: courses[courseIndex] ?? foodNames,
  });
  const text = joinSentences(
    dish ? describeVerdict(topic, dish, scorePairing(dish, identity)) : describeTaste(topic),
    !dish &&
      occasion?.styles.includes(identity.style.quizStyle) &&
      `That style suits ${occasion.label}.`,
    context.scoreTaste(identity, topic.wineKey) >= MIN_FAVOURITE_TASTE_SCORE &&
      "It is also close to your taste.",
    cellarWine && describeRating(cellarWine, context),
    cellarWine && describeWindowCaveat(cellarWine, context),
    cellarWine &&
      formality === "casual" &&
      "For an everyday meal I leave prized and too-young bottles aside.",
  );
  return {
    kind: "answer",
    paragraphs: [{ text, ...createTopicCards([topic]) }],
    suggestions: ["How do I serve it?", "What does it taste like?", "Something else"],
    stateChanges: { focusedWine: topic.reference },
  };
}

/** Answers "does Malbec go with oysters?". */
export function checkPairing(turn: Turn): Reply | null {
  const { message, state, context } = turn;
  if (
    ![PAIRING_CHECK_PATTERN, PAIRING_VERB_PATTERN].every((pattern) =>
      pattern.test(message.template),
    )
  )
    return null;
  if (/\b(anything|something|what|which)\b/.test(message.text)) return null;
  const dish = resolveDish(message.foodNames);
  if (!dish) return null;
  const topic = findOnlyTopic(turn, [PAIRING_VERB_PATTERN]);
  if (!topic || !hasStyle(topic.identity)) return null;
  return {
    kind: "answer",
    paragraphs: [
      {
        text: describeVerdict(topic, dish, scorePairing(dish, topic.identity)),
        ...createTopicCards([topic]),
      },
    ],
    suggestions: [`What should I open with ${dish.name}?`, "How do I serve it?"],
    stateChanges: {
      focusedWine: topic.reference,
      request: { ...buildRequest(message, state, context), wishes: [] },
    },
  };
}

/** Answers "what cheese goes with Sauternes?". */
export function suggestFoodInCategory(turn: Turn): Reply | null {
  const { template, foodNames } = turn.message;
  const category = CATEGORIES_BY_FOOD_NAME.get(foodNames.join());
  if (!category || !CATEGORY_QUESTION_PATTERN.test(template)) return null;
  const topic = findOnlyTopic(turn, [CATEGORY_QUESTION_PATTERN, PAIRING_VERB_PATTERN]);
  if (!topic || !hasStyle(topic.identity)) return null;
  const names = suggestDishesInCategory(topic.identity, category, CATEGORY_DISH_COUNT);
  const text =
    names.length > 0
      ? `Try ${topic.label} with ${formatList(names, "or")}.`
      : `I would not serve ${category} with ${topic.label}.`;
  return {
    kind: "answer",
    paragraphs: [{ text, ...createTopicCards([topic]) }],
    suggestions: ["What food goes with it?", "How do I serve it?"],
    stateChanges: { focusedWine: topic.reference },
  };
}
