import { convertCurrency } from "@corkwell/domain/money";

const ROUNDING_STEP = 5;

/** Converts `amountInEuros` to a round amount of `currency`, such as $25 or ¥3,600. */
export function getRoundBudget(amountInEuros: number, currency: string): number {
  const amount = convertCurrency(amountInEuros, "EUR", currency) ?? amountInEuros;
  if (amount < 1.5 * ROUNDING_STEP) return Math.ceil(amount);
  return Math.round(Number(amount.toPrecision(2)) / ROUNDING_STEP) * ROUNDING_STEP;
}
