import { describe, expect, it } from "vitest";
import { CITIES, searchCities } from "../src/cities";
import { formatDistance } from "../src/geo";

describe("formatDistance", () => {
  it.each([
    [0, "metric", "10 m"],
    [447, "metric", "450 m"],
    [998, "metric", "1 km"],
    [1240, "metric", "1.2 km"],
    [1_585_400, "metric", "1,585 km"],
    [150, "us", "490 ft"],
    [150, "uk", "160 yd"],
    [2400, "us", "1.5 mi"],
  ] as const)("formats %d m in the %s system as %s", (meters, system, expectedText) => {
    expect(formatDistance(meters, system)).toBe(expectedText);
  });
});

describe("cities", () => {
  it("bundles at least 1,000 distinct cities", () => {
    expect(new Set(CITIES.map(({ id }) => id)).size).toBeGreaterThanOrEqual(1000);
  });

  it.each([
    ["sao paulo", "PT", { name: "São Paulo" }],
    ["München", "PT", { name: "Munich" }],
    ["london", "PT", { country: "GB" }],
    ["london", "CA", { country: "CA" }],
    ["Portland, OR", "PT", { state: "OR" }],
    ["", "PT", { name: "Lisbon" }],
  ])("ranks the query %j from %s", (query, homeCountry, expectedCity) => {
    expect(searchCities(query, homeCountry)[0]).toMatchObject(expectedCity);
  });
});
