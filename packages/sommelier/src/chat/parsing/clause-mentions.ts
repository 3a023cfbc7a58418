import { findFoodMentions, getFood } from "../../pairing/food-lookup";
import { findProducerMentions } from "../../wine/mentions";
import type { Mention } from "../../wine/phrase-index";
import type { WineCriterion } from "../types";
import { findCriterionMentions } from "./criterion-mentions";
import { createPattern, createWordSet } from "./patterns";

interface Span {
  start: number;
  end: number;
}
export type ClauseMention = Span &
  ({ type: "food"; name: string } | { type: "wine"; criterion: WineCriterion });

export const NEGATION_PATTERN = createPattern(
  "no|(?<!why )not|non|never|nothing|without|neither|except|avoid\\w*|skip|minus|less|too|hates?|dislikes?|loathes?",
  "(anything|everything) but|instead of|(other|rather) than|apart from|allergic|(bored|sick|tired) of|gone off",
);
const NEGATION_AT_END = new RegExp(`${NEGATION_PATTERN.source}$`);
/** Words that may stand between a negation and what it negates: "does not really like". */
const NEGATION_SCOPE_WORDS = createWordSet(
  "or nor and a an any the very so that really much more overly anything something wine wines",
  "like want fancy drink do eat having have stand keen on into fan of to in mood for huge",
);
const WINE_NOUNS = createWordSet("wine wines bottle bottles one ones");
/** After these words a nationality describes the wine: "something French", "no Italian". */
const QUANTIFIERS = createWordSet("something anything nothing any no not");
const RECIPE_NOUNS = createWordSet(
  "sauce jus reduction glaze dressing marinade gravy vinegar braised poached",
);

function getLength({ start, end }: Span): number {
  return end - start;
}

function selectLongestSpans<Item extends Span>(candidates: readonly Item[]): Item[] {
  const selected: Item[] = [];
  for (const candidate of candidates.toSorted(
    (left, right) => getLength(right) - getLength(left),
  )) {
    const isOverlapping = selected.some(
      ({ start, end }) => start < candidate.end && candidate.start < end,
    );
    if (!isOverlapping) selected.push(candidate);
  }
  return selected.sort((left, right) => left.start - right.start);
}

/** "Oyster" in "Oyster Bay" is not a food. */
function findFoodsOutsideProducers(tokens: readonly string[]): Mention<string>[] {
  const producers = findProducerMentions(tokens.join(" "));
  const isInsideProducer = (food: Span): boolean =>
    producers.some(
      (producer) =>
        producer.start <= food.start &&
        food.end <= producer.end &&
        getLength(producer) > getLength(food),
    );
  return findFoodMentions(tokens).filter((food) => !isInsideProducer(food));
}

/** Leaves out the adjectives that describe a wine here, as in "a spicy red" or "Italian wine". */
function findFoods(tokens: readonly string[], wines: readonly Span[]): ClauseMention[] {
  const foods = findFoodsOutsideProducers(tokens);
  const isWineNounAt = (index: number): boolean =>
    WINE_NOUNS.has(tokens[index] ?? "") ||
    wines.some(
      (wine) =>
        wine.start === index &&
        !foods.some(({ start }) => start === wine.start || start === wine.end),
    );
  const isFoodNounAt = (index: number): boolean =>
    tokens[index] === "food" || foods.some(({ start }) => start === index);
  const isWineAdjective = ({ start, end, value }: Mention<string>): boolean => {
    const { base, role } = getFood(value);
    if (role === "cuisine" && QUANTIFIERS.has(tokens[start - 1] ?? "") && !isFoodNounAt(end)) {
      return wines.some((wine) => wine.start === start);
    }
    return base === undefined && isWineNounAt(end);
  };
  return foods
    .filter((food) => !isWineAdjective(food))
    .map(({ start, end, value }) => ({ type: "food", start, end, name: value }));
}

/**
 * Finds the foods and wine criteria of one clause. A wine word that belongs to the recipe, as in
 * "red cabbage" or "pears in port", is not a criterion.
 */
export function findClauseMentions(tokens: readonly string[]): ClauseMention[] {
  const wines = findCriterionMentions(tokens).map(
    ({ start, end, value }) => ({ type: "wine", start, end, criterion: value }) as const,
  );
  const foods = findFoods(tokens, wines);

  const mentions = selectLongestSpans<ClauseMention>([...foods, ...wines]);
  const foodStarts = mentions.filter(({ type }) => type === "food").map(({ start }) => start);
  const dishStart = tokens.lastIndexOf("with", foodStarts[0] ?? 0);
  const isPartOfRecipe = ({ start, end }: Span): boolean =>
    foodStarts.length > 0 &&
    (foodStarts.includes(end) ||
      RECIPE_NOUNS.has(tokens[end] ?? "") ||
      tokens[start - 1] === "in" ||
      (dishStart >= 0 && dishStart < start && start < (foodStarts[0] ?? 0)));
  return mentions.filter((mention) => mention.type === "food" || !isPartOfRecipe(mention));
}

/** A negation reaches across a list of the same type: "no reds or rosés". */
export function isNegated(
  tokens: readonly string[],
  mentions: readonly ClauseMention[],
  mention: ClauseMention,
): boolean {
  for (let end = mention.start; end > 0; end -= 1) {
    if (NEGATION_AT_END.test(tokens.slice(Math.max(0, end - 2), end).join(" "))) return true;
    const isListItem = mentions.some(
      (other) => other.type === mention.type && other.start < end && end <= other.end,
    );
    if (!isListItem && !NEGATION_SCOPE_WORDS.has(tokens[end - 1] ?? "")) return false;
  }
  return false;
}
