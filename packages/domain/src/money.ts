import { UNITS_PER_EURO } from "./exchange-rates";

/** ISO 4217 codes that have an exchange rate, in alphabetical order. */
export const CURRENCIES: readonly string[] = Object.keys(UNITS_PER_EURO);

export interface PriceBand {
  min: number;
  max: number;
}

const PRICE_PATTERN = /^[^\d-]*?([.,]?\d(?:[\d.,]*\d)?)\D*$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(?:(?:\.\d{3})+|(?:,\d{2,3})*,\d{3})$/;
const DECIMAL_PATTERN = /^(.*)[.,](\d{1,2})$/;

/** Returns "€52" for a whole `amount` and "€24.50" otherwise. */
export function formatMoney(amount: number, currency: string): string {
  const fractionDigits = Number.isInteger(amount) ? 0 : 2;
  return new Intl.NumberFormat("en", {
    style: "currency",
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(amount);
}

/** Returns the prefix that `formatMoney` uses, such as "€", "A$" or "CHF". */
export function getCurrencySymbol(currency: string): string {
  return formatMoney(0, currency).replace("0", "").trim();
}

function parseInteger(text: string): number | null {
  const isInteger = /^\d*$/.test(text) || GROUPED_INTEGER_PATTERN.test(text);
  return isInteger ? Number(text.replace(/[.,]/g, "")) : null;
}

/**
 * Parses a typed price such as "24,50", "€1.250,00" or "1,250 USD". A separator followed by three
 * digits groups thousands. Returns null for empty, negative or malformed `text`.
 */
export function parsePrice(text: string): number | null {
  const compactText = text.replace(/([a-z])\./gi, "$1").replace(/[\s'’]/g, "");
  const numberText = PRICE_PATTERN.exec(compactText)?.[1];
  if (numberText === undefined) return null;

  const [, integerText = numberText, fractionText = "0"] = DECIMAL_PATTERN.exec(numberText) ?? [];
  const integerPart = parseInteger(integerText);
  return integerPart === null ? null : Number(`${integerPart}.${fractionText}`);
}

/** Converts at the bundled approximate rates. Returns null if either currency has no rate. */
export function convertCurrency(
  amount: number,
  sourceCurrency: string,
  targetCurrency: string,
): number | null {
  if (sourceCurrency === targetCurrency) return amount;
  const sourceRate = UNITS_PER_EURO[sourceCurrency];
  const targetRate = UNITS_PER_EURO[targetCurrency];
  return sourceRate && targetRate ? (amount / sourceRate) * targetRate : null;
}

function roundEstimate(amount: number): number {
  return Math.max(1, Math.round(Number(amount.toPrecision(2))));
}

/** Converts and rounds a band given in euros. A `currency` without a rate keeps it in euros. */
export function convertPriceBand(
  bandInEuros: PriceBand,
  currency: string,
): PriceBand & { currency: string } {
  const rate = UNITS_PER_EURO[currency];
  if (rate === undefined) return convertPriceBand(bandInEuros, "EUR");
  return {
    min: roundEstimate(bandInEuros.min * rate),
    max: roundEstimate(bandInEuros.max * rate),
    currency,
  };
}

/** Formats a band given in euros, such as "€18–28". */
export function formatPriceBand(bandInEuros: PriceBand, currency: string): string {
  const band = convertPriceBand(bandInEuros, currency);
  return `${formatMoney(band.min, band.currency)}–${band.max.toLocaleString("en")}`;
}

export interface PricedStock {
  pricePaid: number | null;
  currency: string;
  quantity: number;
}

export interface CurrencyTotal {
  currency: string;
  amount: number;
  bottleCount: number;
}

/** Returns one total for each currency, most bottles first. Prices paid are never converted. */
export function sumPricesByCurrency(stock: readonly PricedStock[]): CurrencyTotal[] {
  const totals = new Map<string, CurrencyTotal>();
  for (const { pricePaid, currency, quantity } of stock) {
    if (pricePaid === null || quantity === 0) continue;
    const total = totals.get(currency) ?? { currency, amount: 0, bottleCount: 0 };
    total.amount = Math.round((total.amount + pricePaid * quantity) * 100) / 100;
    total.bottleCount += quantity;
    totals.set(currency, total);
  }
  return [...totals.values()].sort((left, right) => right.bottleCount - left.bottleCount);
}
