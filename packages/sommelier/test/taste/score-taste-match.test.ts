import { QUIZ_STYLES } from "@corkwell/domain/wine";
import fastCheck from "fast-check";
import { describe, expect, it } from "vitest";
import { CATALOG_WINES } from "../../src/knowledge/catalog/index";
import { identifyCatalogWine } from "../../src/taste/catalog-identity";
import { explainTasteMatch } from "../../src/taste/explain-taste-match";
import { fitLearnedVector } from "../../src/taste/learned-vector";
import { scoreTasteMatch } from "../../src/taste/score-taste-match";
import type { CommunityRating, Palate } from "../../src/taste/types";
import { identifyWine } from "../../src/wine/identify-wine";
import { addRatings, BOLD_PALATE, EMPTY_PALATE, SWEET_PALATE } from "./fixtures";

const CATALOG_IDENTITIES = CATALOG_WINES.map(identifyCatalogWine);

function getScore(palate: Palate | null, name: string, communityRating?: CommunityRating) {
  return scoreTasteMatch(palate, identifyWine({ name }), communityRating).score;
}

describe("quiz", () => {
  it("gives opposite palates distant scores for the same wine", () => {
    expect(getScore(BOLD_PALATE, "Mendoza Malbec")).toBeGreaterThan(80);
    expect(getScore(SWEET_PALATE, "Mendoza Malbec")).toBeLessThan(30);
  });

  it("ranks a neighbouring style between a selected and an unrelated one", () => {
    expect(getScore(BOLD_PALATE, "Chianti")).toBeLessThan(getScore(BOLD_PALATE, "Pauillac"));
    expect(getScore(BOLD_PALATE, "Chianti")).toBeGreaterThan(getScore(BOLD_PALATE, "Muscadet"));
  });

  it("keeps a selected sweet style a good match for someone who usually drinks dry", () => {
    const palate: Palate = { ...BOLD_PALATE, styles: ["bold-red", "sweet"] };

    expect(getScore(palate, "Sauternes")).toBeGreaterThan(65);
  });

  it("spreads the catalog over many distinct scores", () => {
    const scores = CATALOG_IDENTITIES.map((wine) => scoreTasteMatch(BOLD_PALATE, wine).score);

    expect(new Set(scores).size).toBeGreaterThan(40);
  });

  it("returns a moderate score without a profile", () => {
    expect(getScore(null, "Mendoza Malbec")).toBe(65);
  });

  it("returns a neutral score for a wine of unknown style", () => {
    expect(getScore(BOLD_PALATE, "Mystery bottle")).toBe(50);
  });
});

describe("ratings", () => {
  it("keeps a selected style a good match after one low rating of another wine", () => {
    expect(getScore(addRatings(BOLD_PALATE, "Mendoza Malbec", 1, 1), "Pauillac")).toBeGreaterThan(
      70,
    );
  });

  it("lets repeated low ratings outweigh the quiz", () => {
    expect(getScore(addRatings(BOLD_PALATE, "Malbec", 1, 10), "Malbec")).toBeLessThan(50);
  });

  it("lets repeated high ratings outweigh the quiz", () => {
    expect(getScore(addRatings(BOLD_PALATE, "Chablis", 5, 10), "Chablis")).toBeGreaterThan(65);
  });

  it("generalizes to similar wines without a quiz", () => {
    const palate = addRatings(EMPTY_PALATE, "Barolo", 5, 3);

    expect(getScore(palate, "Barbaresco")).toBeGreaterThan(getScore(palate, "Prosecco") + 10);
  });
});

describe("community rating", () => {
  it("lowers the score of a poorly rated wine", () => {
    const communityRating = { averageScore: 2, householdCount: 5 };

    expect(getScore(null, "Rioja", communityRating)).toBeLessThan(getScore(null, "Rioja"));
  });

  it("weighs an average by the number of households", () => {
    expect(getScore(null, "Rioja", { averageScore: 4.5, householdCount: 100 })).toBeGreaterThan(
      getScore(null, "Rioja", { averageScore: 4.5, householdCount: 5 }),
    );
  });
});

describe("any input", () => {
  const level = fastCheck.option(fastCheck.integer({ min: 1, max: 5 }));
  const score = fastCheck.nat(10).map((halfStars) => halfStars / 2);
  const wine = fastCheck.constantFrom(...CATALOG_IDENTITIES);
  const palate = fastCheck.record({
    styles: fastCheck.subarray([...QUIZ_STYLES]),
    sweetness: level,
    body: level,
    learnedVector: fastCheck.array(fastCheck.record({ wine, score })).map(fitLearnedVector),
  });
  const communityRating = fastCheck.record({
    averageScore: score,
    householdCount: fastCheck.nat(),
  });
  const inputs = fastCheck.tuple(fastCheck.option(palate), wine, fastCheck.option(communityRating));
  const options = { seed: 1, numRuns: 500 };

  it("scores from 0 to 100", () => {
    const property = fastCheck.property(inputs, (input) => {
      expect(scoreTasteMatch(...input).score).toBeGreaterThanOrEqual(0);
      expect(scoreTasteMatch(...input).score).toBeLessThanOrEqual(100);
    });

    fastCheck.assert(property, options);
  });

  it("has explained parts that sum to the score", () => {
    const property = fastCheck.property(inputs, (input) => {
      const totalPoints = explainTasteMatch(...input).reduce((sum, { points }) => sum + points, 0);
      expect(totalPoints).toBe(scoreTasteMatch(...input).score);
    });

    fastCheck.assert(property, options);
  });
});
