import { QUIZ_STYLES } from "@corkwell/domain/wine";
import type { QuizAnswers } from "@corkwell/schemas/taste";
import { describe, expect, it } from "vitest";
import { getSeason } from "../../src/daily-pick/season";
import { identifyCatalogWine } from "../../src/taste/catalog-identity";
import { scoreTasteMatch } from "../../src/taste/score-taste-match";
import { createRequest, simulatePicks } from "./simulate-picks";

const BOLD_PALATE: QuizAnswers = { styles: ["bold-red"], sweetness: 1, body: 5, budgetMax: 60 };
const CRISP_PALATE: QuizAnswers = {
  styles: ["crisp-white", "rose"],
  sweetness: 1,
  body: 2,
  budgetMax: 15,
};
const SWEET_PALATE: QuizAnswers = {
  styles: ["sweet", "aromatic-white", "sparkling"],
  sweetness: 4,
  body: 3,
  budgetMax: 25,
};
const BAROLO = { name: "Barolo Castiglione", producer: "Vietti", vintage: 2016 };

function sumValues(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

function joinReasons(picks: { reason: string }[]) {
  return picks.map(({ reason }) => reason).join("\n");
}

describe.each([
  ["bold", BOLD_PALATE],
  ["crisp", CRISP_PALATE],
  ["sweet", SWEET_PALATE],
])("180 days of a %s palate", (_, answers) => {
  const picks = simulatePicks(createRequest(answers), 180);

  it("repeats no wine", () => {
    expect(new Set(picks.map(({ wineName }) => wineName)).size).toBe(180);
  });

  it("rarely has the same style on consecutive days", () => {
    const repeats = picks.filter(({ style }, index) => style === picks[index - 1]?.style);
    expect(repeats.length).toBeLessThanOrEqual(3);
  });

  it("follows the wine's description with one or two complete sentences", () => {
    for (const { reason, catalogWine } of picks) {
      expect(reason.replace(catalogWine.description, "")).toMatch(/^( \p{Lu}[^.]+[^ ,]\.){1,2}$/u);
      expect(reason).not.toMatch(/undefined|null|false| {2}/);
    }
  });

  it("addresses the user in every explanation", () => {
    for (const { reason, catalogWine } of picks) {
      expect(reason.replace(catalogWine.description, "")).toMatch(/\byour?\b/i);
    }
  });

  it("has score parts that add up to the score", () => {
    for (const { parts, score } of picks)
      expect(sumValues(parts.map(({ points }) => points))).toBe(score);
  });

  it("has a mean score above 65", () => {
    expect(sumValues(picks.map(({ score }) => score)) / picks.length).toBeGreaterThan(65);
  });

  it("stretches the palate on a minority of the first 60 days", () => {
    const stretchCount = picks.slice(0, 60).filter(({ isStretch }) => isStretch).length;
    expect(stretchCount).toBeGreaterThanOrEqual(4);
    expect(stretchCount).toBeLessThanOrEqual(20);
  });

  it("mentions a stretch exactly when the style was not selected", () => {
    for (const { reason, style } of picks) {
      expect(/(are|quite) a stretch/.test(reason)).toBe(!answers.styles.includes(style.quizStyle));
    }
  });

  it("stays within the budget for the first 90 days", () => {
    const prices = picks.slice(0, 90).map(({ catalogWine }) => catalogWine.priceBandEur.max);
    expect(Math.max(...prices)).toBeLessThanOrEqual(answers.budgetMax!);
  });

  it("mentions the budget exactly when the price exceeds it", () => {
    for (const { reason, catalogWine } of picks) {
      expect(reason.includes(`over your €${answers.budgetMax} budget`)).toBe(
        catalogWine.priceBandEur.max > answers.budgetMax!,
      );
    }
  });
});

it.each(QUIZ_STYLES)("starts with a %s wine if that is the only selected style", (quizStyle) => {
  const [pick] = simulatePicks(
    createRequest({ styles: [quizStyle], sweetness: 2, body: 3, budgetMax: 20 }),
    1,
  );
  expect(pick.style.quizStyle).toBe(quizStyle);
});

it("picks a wine that the opposite palate scores much lower", () => {
  const [pick] = simulatePicks(createRequest(BOLD_PALATE), 1);
  const oppositeMatch = scoreTasteMatch(
    createRequest(CRISP_PALATE).profile,
    identifyCatalogWine(pick.catalogWine),
  );
  expect(pick.score - oppositeMatch.score).toBeGreaterThan(30);
});

it("converts a budget in another currency", () => {
  const picks = simulatePicks(createRequest({ ...BOLD_PALATE, budgetMax: 2500 }, [], "JPY"), 20);
  expect(Math.max(...picks.map(({ catalogWine }) => catalogWine.priceBandEur.max))).toBeLessThan(
    18,
  );
});

it("picks a cheap wine and says so if no wine is within the budget", () => {
  const [pick] = simulatePicks(createRequest({ ...BOLD_PALATE, budgetMax: 1 }), 1);
  expect(pick.catalogWine.priceBandEur.max).toBeLessThanOrEqual(8);
  expect(pick.reason).toContain("goes over your €1 budget");
});

it("limits the excess over the budget when the selected style runs out", () => {
  const picks = simulatePicks(
    createRequest({ ...SWEET_PALATE, styles: ["sweet"], budgetMax: 20 }),
    180,
  );
  expect(
    Math.max(...picks.map(({ catalogWine }) => catalogWine.priceBandEur.max)),
  ).toBeLessThanOrEqual(30);
});

it("picks fuller wines in a northern January than in a southern one", () => {
  const sumBodyLevels = (country: string) =>
    sumValues(
      simulatePicks({ ...createRequest(null), country }, 20).map(({ style }) => style.body),
    );
  expect(sumBodyLevels("DE")).toBeGreaterThan(sumBodyLevels("AU") + 20);
});

it.each([
  ["2027-12-01", "PT", "winter"],
  ["2027-03-01", "US", "spring"],
  ["2027-11-30", "GB", "autumn"],
  ["2027-01-08", "NZ", "summer"],
  ["2027-01-08", "SG", null],
])("gives %s in %s the season %s", (date, country, expectedSeason) => {
  expect(getSeason(date, country)).toBe(expectedSeason);
});

it("cites a similar wine that the user rated highly", () => {
  const picks = simulatePicks(createRequest(BOLD_PALATE, [{ ...BAROLO, score: 4.5 }]), 90);
  expect(joinReasons(picks)).toContain("Vietti Barolo Castiglione 2016");
});

it("does not cite a wine whose latest rating is low", () => {
  const ratings = [2, 5].map((score) => ({ ...BAROLO, score }));
  const picks = simulatePicks(createRequest(BOLD_PALATE, ratings), 180);
  expect(joinReasons(picks)).not.toContain("out of 5");
});

it("does not pick a wine that the user has rated", () => {
  const request = createRequest(BOLD_PALATE);
  const [firstPick] = simulatePicks(request, 1);
  const [secondPick] = simulatePicks({ ...request, ratings: [{ ...firstPick.wine, score: 3 }] }, 1);
  expect(secondPick.wineName).not.toBe(firstPick.wineName);
});

it.each([
  ["no ratings", []],
  ["a rating", [{ ...BAROLO, score: 5 }]],
])("claims no answers of a user with %s who skipped the quiz", (_, ratings) => {
  const picks = simulatePicks(createRequest(null, ratings), 60);
  expect(joinReasons(picks)).not.toMatch(
    /quiz|you (picked|told|asked|enjoy)|your (list|usual|\S+ budget)|are a stretch/i,
  );
});
