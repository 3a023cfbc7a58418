import type { QuizAnswers } from "@corkwell/schemas/taste";
import { createPick } from "../../src/daily-pick/create-pick";
import { NO_REPEAT_DAY_COUNT } from "../../src/daily-pick/select-wine";
import type { PickRequest, WineRating } from "../../src/daily-pick/types";
import { CATALOG_WINES } from "../../src/knowledge/catalog";
import { fitLearnedVector } from "../../src/taste/learned-vector";
import { identifyWine } from "../../src/wine/identify-wine";
import { getStyle } from "../../src/wine/lookup";

const USER_ID = "00000000-0000-4000-8000-000000000001";
const DAY_MS = 86_400_000;
const NO_ANSWERS = { styles: [], sweetness: null, body: null, budgetMax: null };

export function createRequest(
  answers: QuizAnswers | null,
  ratings: WineRating[] = [],
  currency = "EUR",
): PickRequest {
  const learnedVector = fitLearnedVector(
    ratings.map((rating) => ({ wine: identifyWine(rating), score: rating.score })),
  );
  const profile = { userId: USER_ID, ...(answers ?? NO_ANSWERS), currency, learnedVector };
  return {
    userId: USER_ID,
    date: "2027-01-08",
    country: "PT",
    currency,
    profile: answers || ratings.length > 0 ? profile : null,
    recentCatalogIds: [],
    ratings,
    communityRatings: new Map(),
  };
}

export function simulatePicks(request: PickRequest, dayCount: number) {
  let recentCatalogIds: string[] = [];
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = new Date(Date.parse(request.date) + dayIndex * DAY_MS).toISOString().slice(0, 10);
    const { catalogId, content } = createPick({ ...request, date, recentCatalogIds });
    recentCatalogIds = [catalogId, ...recentCatalogIds].slice(0, NO_REPEAT_DAY_COUNT);
    const catalogWine = CATALOG_WINES.find(({ id }) => id === catalogId)!;
    return { ...content, date, catalogWine, style: getStyle(catalogWine.styleId) };
  });
}
