import { describe, expect, it } from "vitest";
import { completeWine } from "../../src/wine/complete-wine";
import { suggestDrinkingWindow } from "../../src/wine/drinking-window";

const CURRENT_YEAR = 2026;

describe("suggestDrinkingWindow", () => {
  it.each([
    ["Beaujolais Nouveau", 2025, 2025, 2026],
    ["Morgon", 2022, 2024, 2034],
    ["Rioja Joven", 2020, 2021, 2023],
    ["Rioja Crianza", 2020, 2022, 2027],
    ["Rioja Reserva", 2020, 2024, 2035],
    ["Rioja Gran Reserva", 2015, 2021, 2040],
    ["Champagne Brut", null, 2026, 2030],
    ["Champagne Brut", 2015, 2021, 2035],
    ["20 Year Old Tawny Port", null, 2026, 2031],
    ["Vintage Port", 2017, 2032, 2067],
    ["Barolo", 2019, 2027, 2044],
    ["Barolo Riserva", 2016, 2026, 2051],
    ["Petit Chablis", 2022, 2023, 2025],
    ["Chablis Grand Cru", 2022, 2027, 2040],
    ["Côtes de Provence", 2025, 2025, 2027],
  ])("gives %s %s the window %i to %i", (name, vintage, windowFrom, windowTo) => {
    expect(suggestDrinkingWindow({ name, vintage }, CURRENT_YEAR)).toMatchObject({
      windowFrom,
      windowTo,
    });
  });

  it("gives the reason of the style", () => {
    expect(suggestDrinkingWindow({ name: "Barolo 2019" }, CURRENT_YEAR)?.reason).toContain(
      "tannin",
    );
  });

  it("returns null for a vintage wine without a vintage", () => {
    expect(suggestDrinkingWindow({ name: "Barolo" }, CURRENT_YEAR)).toBeNull();
  });

  it("returns null for an unknown style", () => {
    expect(suggestDrinkingWindow({ name: "Example", vintage: 2020 }, CURRENT_YEAR)).toBeNull();
  });
});

describe("completeWine", () => {
  it("fills missing fields and keeps unrelated ones", () => {
    const wine = { name: "Chablis", vintage: 2022, country: "", grapes: [], quantity: 3 };

    expect(completeWine(wine, CURRENT_YEAR)).toEqual({
      ...wine,
      colour: "white",
      country: "FR",
      grapes: ["Chardonnay"],
      windowFrom: 2023,
      windowTo: 2028,
    });
  });

  it("keeps given fields verbatim, including an open-ended window", () => {
    const wine = {
      name: "Chablis 2022",
      colour: "red",
      country: "AU",
      grapes: ["shiraz"],
      windowFrom: null,
      windowTo: 2050,
    } as const;

    expect(completeWine(wine, CURRENT_YEAR)).toEqual(wine);
  });

  it("uses the grape synonym in the name", () => {
    expect(completeWine({ name: "barossa shiraz" }, CURRENT_YEAR).grapes).toEqual(["Shiraz"]);
  });

  it("leaves the colour null if it cannot be inferred", () => {
    expect(completeWine({ name: "Example" }, CURRENT_YEAR).colour).toBeNull();
  });
});
