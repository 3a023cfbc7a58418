import { expect, it } from "vitest";
import { getDrinkingAge, isOfDrinkingAge } from "../src/drinking-age";

it.each([
  ["DE", 18],
  ["CA", 19],
  ["JP", 20],
  ["US", 21],
  ["IN", 25],
])("sets the minimum age in %s to %d", (country, expectedAge) => {
  expect(getDrinkingAge(country)).toBe(expectedAge);
});

it("counts a 29 February birthday from 1 March in a common year", () => {
  expect(isOfDrinkingAge("2008-02-29", "PT", "2026-02-28")).toBe(false);
  expect(isOfDrinkingAge("2008-02-29", "PT", "2026-03-01")).toBe(true);
});
