import { CURRENCIES, getCurrencySymbol, parsePrice } from "@corkwell/domain/money";

const SYMBOLS_BY_CURRENCY = new Map(
  CURRENCIES.map((currency) => [currency, getCurrencySymbol(currency)]),
);

/** Currencies that their own users write with a bare "$" or "¥". The first is the default. */
const CURRENCIES_BY_SHARED_SYMBOL: Record<string, string[]> = {
  $: ["USD", "CAD", "AUD", "NZD", "SGD", "HKD", "MXN", "ARS", "CLP", "COP", "UYU"],
  "¥": ["JPY", "CNY"],
};

/** Finds a currency code or symbol in a cell or header, such as "€24" or "Price (USD)". */
export function findCurrency(text: string, userCurrency: string): string | undefined {
  for (const token of text
    .normalize("NFKC")
    .toUpperCase()
    .match(/[^\d\s.,()[\]_]+/g) ?? []) {
    const candidates = CURRENCIES_BY_SHARED_SYMBOL[token];
    if (candidates) return candidates.includes(userCurrency) ? userCurrency : candidates[0];
    if (/^EUROS?$/.test(token)) return "EUR";
    const currency = CURRENCIES.find(
      (code) => code === token || SYMBOLS_BY_CURRENCY.get(code) === token,
    );
    if (currency) return currency;
  }
  return undefined;
}

/** Returns the decimal separator that the unambiguous prices of a column use. */
export function findDecimalSeparator(priceTexts: string[]): string | undefined {
  for (const text of priceTexts) {
    const separator = text.match(/\d([.,])(\d{1,2}|\d{4,20})\D*$/)?.[1];
    if (separator) return separator;
  }
  return undefined;
}

/** Returns undefined for unreadable text, and for "1.234" unless `decimalSeparator` decides it. */
export function parseColumnPrice(
  text: string,
  decimalSeparator: string | undefined,
): number | undefined {
  const [, integerText = "", separator, fractionText = ""] =
    text.match(/^[^\d-]*(\d+)([.,])(\d{3,})\D*$/) ?? [];
  if (!separator) return parsePrice(text) ?? undefined;

  const canBeGrouped = fractionText.length === 3 && /^[1-9]\d{0,2}$/.test(integerText);
  if (!canBeGrouped || separator === decimalSeparator)
    return Number(Number(`${integerText}.${fractionText}`).toFixed(2));
  // A program that writes three decimals, as of an average price, omits a trailing zero.
  const isGrouped = decimalSeparator !== undefined || fractionText.endsWith("0");
  return isGrouped ? Number(integerText + fractionText) : undefined;
}
