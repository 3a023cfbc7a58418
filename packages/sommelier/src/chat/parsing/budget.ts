import { convertCurrency, getCurrencySymbol, parsePrice } from "@corkwell/domain/money";
import type { Budget } from "../types";

const CURRENCY_WORDS: Record<string, string> = {
  EUR: "€|euros?|eur",
  GBP: "£|quid|pounds(?! of)|gbp",
  USD: "\\$|dollars?|bucks|usd",
  CHF: "chf|francs",
  JPY: "¥|yen",
  INR: "₹|rupees",
  ZAR: "rand",
};
const CURRENCY = `(?:${Object.values(CURRENCY_WORDS).join("|")}|kr|kron[eo]r)`;
const NUMBER = "\\d{1,7}(?:[.,]\\d{1,3})?";
const OTHER_UNIT =
  "\\d|[.,:]\\d|%|°|\\s?(?:-|–|to|and)\\s?\\d|\\s?(?:people|ppl|guests|of us|years?|yrs?|min|hours?|days?|degrees|percent|bottles|glasses|calories|[ap]m\\b|[cf]\\b|ml|th\\b)";
const UPPER_QUALIFIER =
  "under|below|less than|(?:no|not|nothing) (?:more than|over|above)|up to|max(?:imum)?|at most|within|cheaper than|<";
const LOWER_QUALIFIER = "over|above|more than|at least|upwards of";
const NEAR_QUALIFIER = "around|about|roughly|approx(?:imately)?|~";
const BUDGET_WORD = "budget(?: is| of|'s)?:?|spend(?:ing)?|limit(?: is| of)?";

const BUDGET_PATTERN = new RegExp(
  `(?<![\\w.,])(?:(?<budgetWord>${BUDGET_WORD})\\s?)?` +
    `(?:(?:(?<upper>${UPPER_QUALIFIER})|(?<lower>${LOWER_QUALIFIER})|(?<near>${NEAR_QUALIFIER})|(?<between>between))\\s?)?` +
    `(?:${CURRENCY}\\s?)?(?<first>${NUMBER})` +
    `(?:\\s?${CURRENCY}?\\s?(?:-|–|to|and)\\s?${CURRENCY}?\\s?(?<second>${NUMBER}))?` +
    `(?:\\s?${CURRENCY}(?![a-z])|(?!${OTHER_UNIT}))` +
    `(?<suffix>\\s?(?:max|tops|or less|or under|a bottle|per bottle|budget)\\b)?(?<plus>\\+| or more)?`,
  "g",
);
const NEGATED_SPENDING = /\b(not|never|no)\b[\w ]{0,25}$/;

function findCurrency(text: string, userCurrency: string): string | null {
  const hasWord = (words: string): boolean => new RegExp(`(?<![a-z])(?:${words})`).test(text);
  if (!hasWord(CURRENCY)) return null;
  const code = Object.entries(CURRENCY_WORDS).find(([, words]) => hasWord(words))?.[0];
  const isOwnDollar =
    code === "USD" && !text.includes("usd") && getCurrencySymbol(userCurrency).endsWith("$");
  return code === undefined || isOwnDollar ? userCurrency : code;
}

/** Finds a price limit in lower-case `text`, and returns the text without it. */
export function extractBudget(
  text: string,
  userCurrency: string,
): { budget: Budget | null; remainingText: string } {
  for (const match of text.matchAll(BUDGET_PATTERN)) {
    const { budgetWord, upper, lower, near, between, first, second, suffix, plus } =
      match.groups ?? {};
    const statedCurrency = findCurrency(match[0], userCurrency);
    const isYear = /^(19|20)\d\d$/.test(first ?? "");
    if (!statedCurrency && !budgetWord && (isYear || !(upper ?? between ?? suffix))) continue;

    const convertToEuros = (amountText = ""): number => {
      const amount = parsePrice(amountText) ?? 0;
      return convertCurrency(amount, statedCurrency ?? userCurrency, "EUR") ?? amount;
    };
    const amountEur = convertToEuros(first);
    let budget: Budget = { minEur: null, maxEur: amountEur };
    if (second) {
      const amountsEur = [amountEur, convertToEuros(second)];
      budget = { minEur: Math.min(...amountsEur), maxEur: Math.max(...amountsEur) };
    } else if ((lower ?? plus) && !NEGATED_SPENDING.test(text.slice(0, match.index))) {
      budget = { minEur: amountEur, maxEur: null };
    } else if (near) {
      budget = { minEur: amountEur * 0.7, maxEur: amountEur * 1.2 };
    }
    return { budget, remainingText: text.replace(match[0], " , ") };
  }
  return { budget: null, remainingText: text };
}
