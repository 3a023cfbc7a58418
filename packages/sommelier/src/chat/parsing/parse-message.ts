import { getFood } from "../../pairing/food-lookup";
import type { Budget, WineCriterion, WineFilter } from "../types";
import { extractBudget } from "./budget";
import { findClauseMentions, isNegated, type ClauseMention } from "./clause-mentions";
import { splitCourses } from "./courses";
import { expandAbbreviations, tokenizeClauses } from "./message-tokens";
import {
  findGuestCount,
  findOccasionId,
  GUEST_COUNT_PATTERN,
  OCCASIONS,
  type OccasionId,
} from "./occasions";
import { FILLER_WORDS } from "./patterns";

/** Adjacent criteria that name one kind of wine, such as "dry Mosel Riesling". */
export interface WinePhrase {
  criteria: WineCriterion[];
  text: string;
  previousWord: string;
  isNegated: boolean;
}

export interface ParsedMessage extends WineFilter {
  rawText: string;
  /** Normalized and spelling-corrected, with " , " between clauses. */
  text: string;
  /** `text` with each food replaced by FOOD and each wine name or colour by WINE. */
  template: string;
  foodNames: string[][];
  /** `foodNames` by course. Empty unless the message describes several dishes. */
  courses: string[][][];
  winePhrases: WinePhrase[];
  budget: Budget | null;
  occasionId: OccasionId | null;
  guestCount: number | null;
}

interface ParsedClause {
  template: string;
  foodNames: string[][];
  winePhrases: WinePhrase[];
}

/** True for "sausage" in "chicken and sausage gumbo", where both ingredients belong to the dish. */
function isSecondIngredient(
  tokens: readonly string[],
  mentions: readonly ClauseMention[],
  index: number,
): boolean {
  const [first, second, dish] = [mentions[index - 1], mentions[index], mentions[index + 1]];
  return (
    first?.type === "food" &&
    second?.type === "food" &&
    dish?.type === "food" &&
    tokens.slice(first.end, second.start).join() === "and" &&
    second.end === dish.start &&
    getFood(first.name).role === "ingredient" &&
    ["ingredient", "seasoning"].includes(getFood(second.name).role) &&
    ["dish", "method"].includes(getFood(dish.name).role)
  );
}

function parseClause(tokens: readonly string[]): ParsedClause {
  const mentions = findClauseMentions(tokens);
  const templateTokens = [...tokens];
  const foodNames: string[][] = [];
  const winePhrases: WinePhrase[] = [];

  for (const [index, mention] of mentions.entries()) {
    const { type, start, end } = mention;
    const isContinuation = mentions[index - 1]?.type === type && mentions[index - 1]?.end === start;
    const isMentionNegated = isNegated(tokens, mentions, mention);
    if (type === "food") {
      templateTokens.fill("FOOD", start, end);
      if (isMentionNegated) continue;
      if (!isContinuation && !isSecondIngredient(tokens, mentions, index)) foodNames.push([]);
      foodNames.at(-1)?.push(mention.name);
      continue;
    }
    if (mention.criterion.kind !== "trait") templateTokens.fill("WINE", start, end);
    const text = tokens.slice(start, end).join(" ");
    const openPhrase = isContinuation ? winePhrases.at(-1) : undefined;
    if (openPhrase) {
      openPhrase.criteria.push(mention.criterion);
      openPhrase.text += ` ${text}`;
    } else {
      const previousWord = tokens.slice(0, start).findLast((word) => word !== "a") ?? "";
      winePhrases.push({
        criteria: [mention.criterion],
        text,
        previousWord,
        isNegated: isMentionNegated,
      });
    }
  }
  const template = templateTokens.join(" ").replace(/\b(FOOD|WINE)( \1)+/g, "$1");
  return { template, foodNames, winePhrases };
}

/** Criteria of one kind, and any two joined by "or", are alternatives. All others must all hold. */
function groupWishes(phrases: readonly WinePhrase[]): WineCriterion[][] {
  const groups: WineCriterion[][] = [];
  for (const { criteria, previousWord } of phrases) {
    for (const criterion of criteria) {
      const isAlternative = previousWord === "or" && criterion === criteria.at(-1);
      const group = isAlternative
        ? groups.at(-1)
        : groups.find(([first]) => first?.kind === criterion.kind && criterion.kind !== "trait");
      if (group) group.push(criterion);
      else groups.push([criterion]);
    }
  }
  return groups;
}

function findFoodNames(normalizedText: string): string[][] {
  return normalizedText
    .split(",")
    .flatMap((clause) => parseClause(clause.trim().split(" ")).foodNames);
}

export function parseMessage(rawText: string, userCurrency: string): ParsedMessage {
  const { budget, remainingText } = extractBudget(expandAbbreviations(rawText), userCurrency);
  const clauseTokens = tokenizeClauses(remainingText);
  const clauses = clauseTokens.map(parseClause);
  const text = clauseTokens.map((tokens) => tokens.join(" ")).join(" , ");
  const winePhrases = clauses.flatMap((clause) => clause.winePhrases);
  return {
    rawText,
    text,
    template: clauses.map(({ template }) => template).join(" , "),
    foodNames: clauses.flatMap((clause) => clause.foodNames),
    courses: splitCourses(text, findFoodNames),
    winePhrases,
    wishes: groupWishes(winePhrases.filter((phrase) => !phrase.isNegated)),
    exclusions: winePhrases.filter((phrase) => phrase.isNegated).map(({ criteria }) => criteria),
    budget,
    occasionId: findOccasionId(text),
    guestCount: findGuestCount(text),
  };
}

/** Returns the phrases that name a kind of wine, as opposed to only describing one. */
export function getNamingPhrases({ winePhrases }: ParsedMessage): WinePhrase[] {
  return winePhrases.filter(({ criteria }) => criteria.some(({ kind }) => kind !== "trait"));
}

/**
 * Returns the words that neither the parser nor `patterns` account for. A handler that finds such
 * words is probably looking at a different question from the one that it answers.
 */
export function findUnexplainedWords(
  message: ParsedMessage,
  patterns: readonly RegExp[],
): string[] {
  const occasionPatterns = message.occasionId ? [OCCASIONS[message.occasionId].pattern] : [];
  const characters = message.template.split("");
  for (const pattern of [...patterns, ...occasionPatterns, GUEST_COUNT_PATTERN]) {
    for (const match of message.template.matchAll(new RegExp(pattern, "g"))) {
      characters.fill(" ", match.index, match.index + match[0].length);
    }
  }
  const phraseWords = new Set(message.winePhrases.flatMap(({ text }) => text.split(" ")));
  const words =
    characters
      .join("")
      .replace(/FOOD|WINE|,/g, " ")
      .match(/\S+/g) ?? [];
  return words.filter((word) => !FILLER_WORDS.has(word) && !phraseWords.has(word));
}
