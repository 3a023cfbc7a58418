import { EMPTY_LEARNED_VECTOR, fitLearnedVector } from "../../src/taste/learned-vector";
import type { Palate } from "../../src/taste/types";
import { identifyWine } from "../../src/wine/identify-wine";

export const EMPTY_PALATE: Palate = {
  styles: [],
  sweetness: null,
  body: null,
  learnedVector: EMPTY_LEARNED_VECTOR,
};
export const BOLD_PALATE: Palate = { ...EMPTY_PALATE, styles: ["bold-red"], sweetness: 1, body: 4 };
export const SWEET_PALATE: Palate = { ...EMPTY_PALATE, styles: ["sweet"], sweetness: 5, body: 3 };

/** Returns `palate` after the wine called `name` was rated `score` on `ratingCount` occasions. */
export function addRatings(
  palate: Palate,
  name: string,
  score: number,
  ratingCount: number,
): Palate {
  const ratings = Array.from({ length: ratingCount }, () => ({
    wine: identifyWine({ name }),
    score,
  }));
  return { ...palate, learnedVector: fitLearnedVector(ratings) };
}
