import { describe, expect, it } from "vitest";
import { findMostDivisiveWine, getScoreTrends, rankPalates } from "../../src/tastings/insights";
import { createRecapSummary } from "../../src/tastings/recap-summary";
import { getAverageScore } from "../../src/tastings/scores";
import { disambiguateWineNames } from "../../src/tastings/wine-names";
import { findFavouriteWine, findWineOfNight } from "../../src/tastings/wine-of-night";

function createWine(name, myScore, otherScores = [], missed = false) {
  const scores = myScore === null ? otherScores : [myScore, ...otherScores];
  const groupAverage = getAverageScore(scores);
  return { name, myScore, scores, groupAverage, scoreCount: scores.length, missed };
}

describe("findWineOfNight", () => {
  it("compares averages that round to the same value unrounded", () => {
    const flight = [createWine("Gavi", 4, [4.5]), createWine("Barolo", 4, [4.5, 4.5])];

    expect(findWineOfNight(flight)).toEqual({ wine: flight[1], tiedWines: [] });
  });

  it("resolves a tie to the earliest wine and reports the tied wines", () => {
    const flight = [createWine("Gavi", 3), createWine("Barbera", 4), createWine("Barolo", 3, [5])];

    expect(findWineOfNight(flight)).toEqual({ wine: flight[1], tiedWines: [flight[2]] });
  });

  it("ranks a score of zero above no score", () => {
    const flight = [createWine("Gavi", null), createWine("Barolo", 0)];

    expect(findWineOfNight(flight).wine.name).toBe("Barolo");
  });

  it("returns null without scores", () => {
    expect(findWineOfNight([createWine("Gavi", null)])).toBeNull();
  });
});

describe("findFavouriteWine", () => {
  it("resolves a tie to the higher group average", () => {
    const flight = [createWine("Gavi", 5, [2]), createWine("Barolo", 5, [4])];

    expect(findFavouriteWine(flight).name).toBe("Barolo");
  });
});

describe("createRecapSummary", () => {
  it("names the largest disagreement with the other tasters", () => {
    const flight = [createWine("Barolo", 5, [4.5, 4.5]), createWine("Moscato", 2.5, [4, 4])];

    expect(createRecapSummary(flight)).toBe(
      "Your favourite was Barolo at 5.0, and it won the table over too. The others liked Moscato a good deal more than you did.",
    );
  });

  it("mentions no group for a solo taster", () => {
    expect(createRecapSummary([createWine("Gavi", 3), createWine("Barolo", 4)])).toBe(
      "Your favourite was Barolo at 4.0. You averaged 3.5 across 2 wines.",
    );
  });

  it("states where a late guest joined", () => {
    const flight = [createWine("Gavi", null, [5], true), createWine("Barolo", 4, [4])];

    expect(createRecapSummary(flight)).toContain(
      "You joined at wine 2 of 2. You gave Barolo a 4.0, while the table went for Gavi.",
    );
  });

  it("names the group's choice for a member without scores", () => {
    expect(createRecapSummary([createWine("Gavi", null, [4])])).toBe(
      "You left the scoring to the others, and they chose Gavi.",
    );
  });

  it("explains a tasting without scores", () => {
    expect(createRecapSummary([createWine("Gavi", null)])).toContain("no wine of the night");
  });
});

describe("findMostDivisiveWine", () => {
  it("returns the wine with the highest variance", () => {
    const flight = [
      createWine("Gavi", 3, [4]),
      createWine("Moscato", 1, [5]),
      createWine("Asti", null),
    ];

    expect(findMostDivisiveWine(flight).name).toBe("Moscato");
  });

  it("returns null when all scores are within half a point", () => {
    expect(findMostDivisiveWine([createWine("Gavi", 4, [4.5])])).toBeNull();
  });
});

describe("rankPalates", () => {
  it("ranks five close scores above one equal score", () => {
    const oneWine = { sharedWineCount: 1, meanDifference: 0 };
    const fiveWines = { sharedWineCount: 5, meanDifference: 0.2 };

    expect(rankPalates([oneWine, fiveWines])).toEqual([fiveWines, oneWine]);
  });
});

describe("getScoreTrends", () => {
  it("keeps the most tasted names and sorts them by average score", () => {
    const scoredNames = [
      { name: "Cortese", score: 5 },
      { name: "Barbera", score: 3 },
      { name: "Barbera", score: 4 },
      { name: "Nebbiolo", score: 4 },
      { name: "Nebbiolo", score: 5 },
    ];

    expect(getScoreTrends(scoredNames, 2)).toEqual([
      { name: "Nebbiolo", averageScore: 4.5, wineCount: 2 },
      { name: "Barbera", averageScore: 3.5, wineCount: 2 },
    ]);
  });
});

describe("disambiguateWineNames", () => {
  it("prefixes a repeated name with its unique producer, or else its vintage", () => {
    const flight = [
      { name: "Gavi", producer: "La Scolca", vintage: 2023 },
      { name: "Barolo", producer: "Vajra", vintage: 2016 },
      { name: "Barolo", producer: "Vietti", vintage: 2016 },
      { name: "Barolo", producer: "Vietti", vintage: 2019 },
    ];

    expect(disambiguateWineNames(flight).map(({ name }) => name)).toEqual([
      "Gavi",
      "Vajra Barolo",
      "2016 Barolo",
      "2019 Barolo",
    ]);
  });
});
