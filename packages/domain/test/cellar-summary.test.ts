import { expect, it } from "vitest";
import type { FilterableBottle } from "../src/cellar-filter";
import { countReadyBottlesByYear, summarizeCellar } from "../src/cellar-summary";

const DEFAULT_FIELDS = { region: "", placeId: null, pricePaid: null, currency: "EUR" };
const ROWS: FilterableBottle[] = [
  { ...DEFAULT_FIELDS, colour: "red", quantity: 2, windowFrom: 2020, windowTo: 2028 },
  { ...DEFAULT_FIELDS, colour: "white", quantity: 6, windowFrom: null, windowTo: 2027 },
  { ...DEFAULT_FIELDS, colour: "red", quantity: 3, windowFrom: 2029, windowTo: null },
  { ...DEFAULT_FIELDS, colour: null, quantity: 1, windowFrom: null, windowTo: null },
  { ...DEFAULT_FIELDS, colour: "rose", quantity: 0, windowFrom: 2026, windowTo: 2027 },
];
const summary = summarizeCellar(ROWS, 2027);

it("sums quantities by window status", () => {
  expect(summary.statusCounts).toEqual({ ready: 8, too_young: 3, past: 0, unknown: 1 });
});

it("lists the colours in stock, largest first", () => {
  expect(summary.colourCounts).toEqual([
    { colour: "white", bottleCount: 6 },
    { colour: "red", bottleCount: 5 },
  ]);
});

it("orders the rows to drink soon by windowTo", () => {
  expect(summary.drinkSoonRows).toEqual([ROWS[1], ROWS[0]]);
});

it("counts a bottle in every year of its window", () => {
  const yearCounts = countReadyBottlesByYear(ROWS, 2027, 3);
  expect(yearCounts.map(({ bottleCount }) => bottleCount)).toEqual([8, 2, 3]);
});
