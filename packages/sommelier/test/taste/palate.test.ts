import { describe, expect, it } from "vitest";
import { describePalate } from "../../src/taste/describe-palate";
import { getPalateLevel } from "../../src/taste/palate-levels";
import { getPalateSimilarity } from "../../src/taste/palate-similarity";
import { addRatings, BOLD_PALATE, EMPTY_PALATE, SWEET_PALATE } from "./fixtures";

describe("getPalateSimilarity", () => {
  it("is high for palates that differ by one level of body", () => {
    expect(getPalateSimilarity(BOLD_PALATE, { ...BOLD_PALATE, body: 5 })).toBeGreaterThan(0.85);
  });

  it("is low for opposite palates", () => {
    expect(getPalateSimilarity(BOLD_PALATE, SWEET_PALATE)).toBeLessThan(0.1);
  });

  it("is 0 for two palates without answers or ratings", () => {
    expect(getPalateSimilarity(EMPTY_PALATE, EMPTY_PALATE)).toBe(0);
  });
});

describe("getPalateLevel", () => {
  it("lowers body after high ratings of light wines", () => {
    expect(getPalateLevel(addRatings(BOLD_PALATE, "Muscadet", 5, 5), "body")).toBeLessThan(4);
  });
});

describe("describePalate", () => {
  it("states the quiz answers in words", () => {
    expect(describePalate(BOLD_PALATE)).toMatchObject({
      title: "Full and dry",
      summary: "You reach for bold reds. You enjoy the grip of tannin and toasty oak.",
    });
  });

  it("lists the grape of a poorly rated wine as disliked", () => {
    expect(describePalate(addRatings(BOLD_PALATE, "Barolo", 1, 2))).toMatchObject({
      likedGrapes: [],
      dislikedGrapes: ["Nebbiolo"],
    });
  });
});
