import { describe, expect, it } from "vitest";
import { getCountryCurrency, listCountries } from "../src/countries";
import {
  convertCurrency,
  CURRENCIES,
  formatMoney,
  formatPriceBand,
  parsePrice,
  sumPricesByCurrency,
} from "../src/money";

describe("parsePrice", () => {
  it.each([
    ["24,50", 24.5],
    ["24.5", 24.5],
    ["24", 24],
    ["24.", 24],
    ["0", 0],
    [",99", 0.99],
    ["€ 52.00", 52],
    ["Fr. 24.-", 24],
    ["1,250", 1250],
    ["1.250", 1250],
    ["1.250,50 €", 1250.5],
    ["$1,250.50", 1250.5],
    ["1 250,50", 1250.5],
    ["CHF 1'250.00", 1250],
    ["₹1,25,000", 125000],
  ])("parses %j as %d", (text, expectedPrice) => {
    expect(parsePrice(text)).toBe(expectedPrice);
  });

  it.each(["", "gift", "-5", "€-5", "10-20", "1,2,3", "1e5", "12.3456"])("rejects %j", (text) => {
    expect(parsePrice(text)).toBeNull();
  });
});

describe("formatMoney", () => {
  it.each([
    [52, "EUR", "€52"],
    [24.5, "EUR", "€24.50"],
    [4800, "JPY", "¥4,800"],
  ])("formats %d %s as %s", (amount, currency, expectedText) => {
    expect(formatMoney(amount, currency)).toBe(expectedText);
  });
});

describe("convertCurrency", () => {
  it("has a rate for the default currency of every country", () => {
    const countryCurrencies = listCountries().map(({ code }) => getCountryCurrency(code));

    expect(countryCurrencies.filter((currency) => !CURRENCIES.includes(currency))).toEqual([]);
  });

  it("converts between two currencies through the euro", () => {
    expect(convertCurrency(746, "DKK", "XOF")).toBeCloseTo(65_600);
  });

  it("returns null for a currency without a rate", () => {
    expect(convertCurrency(10, "XXX", "EUR")).toBeNull();
  });
});

describe("formatPriceBand", () => {
  it("rounds a converted band to two significant digits", () => {
    expect(formatPriceBand({ min: 20, max: 30 }, "DKK")).toMatch(/^DKK\s150–220$/);
  });

  it("shows euros for a currency without a rate", () => {
    expect(formatPriceBand({ min: 18, max: 28 }, "XXX")).toBe("€18–28");
  });
});

it("never sums euros and yen", () => {
  const totals = sumPricesByCurrency([
    { pricePaid: 24.5, currency: "EUR", quantity: 2 },
    { pricePaid: 4800, currency: "JPY", quantity: 1 },
    { pricePaid: null, currency: "EUR", quantity: 3 },
  ]);

  expect(totals).toEqual([
    { currency: "EUR", amount: 49, bottleCount: 2 },
    { currency: "JPY", amount: 4800, bottleCount: 1 },
  ]);
});
