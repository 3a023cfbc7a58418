import { convertCurrency } from "@corkwell/domain/money";
import { getWineKey, type QuizStyle } from "@corkwell/domain/wine";
import { CATALOG_ENTRIES, type CatalogEntry } from "../chat/catalog-entries";
import { scoreTasteMatch } from "../taste/score-taste-match";
import { findProducer } from "../wine/lookup";
import { generateSeededBytes } from "./random";
import { getSeason, getSeasonPoints } from "./season";
import type { Candidate, PickRequest } from "./types";
import { createRepetitionPenalty } from "./variety";

export const NO_REPEAT_DAY_COUNT = 180;

export const MIN_SUITABLE_SCORE = 50;
const MAX_JITTER_POINTS = 8;
/** Styles that are not offered to a user who has not taken the quiz. */
const OPT_IN_STYLES: readonly QuizStyle[] = ["sweet", "fortified"];

/** Picks between two stretches. Frequent stretches conserve a small supply of the selected styles. */
const STRETCH_INTERVALS = { usual: 6, smallSupply: 2 };
const SMALL_SUPPLY_COUNT = 60;

/** No pick exceeds this multiple of the budget, unless it is below MIN_PRICE_LIMIT_EUR. */
const MAX_BUDGET_FACTOR = 1.5;
/** The catalog has well over NO_REPEAT_DAY_COUNT wines up to this price. */
const MIN_PRICE_LIMIT_EUR = 15;
const TARGET_BUDGET_FRACTION = 0.65;
const MAX_TARGET_PRICE_EUR = 40;
const TARGET_PRICE_WITHOUT_QUIZ_EUR = 15;
const PENALTY_PER_PRICE_DOUBLING = { withinBudget: 5, overBudget: 40 };

const ENTRIES_BY_ID = new Map(CATALOG_ENTRIES.map((entry) => [entry.wine.id, entry]));

/** Returns Infinity without a budget, or without an exchange rate for its currency. */
export function getBudgetEur({ profile }: PickRequest): number {
  if (!profile?.budgetMax) return Infinity;
  return convertCurrency(profile.budgetMax, profile.currency, "EUR") ?? Infinity;
}

function hasQuizAnswers({ profile }: PickRequest): boolean {
  return profile !== null && profile.body !== null;
}

function getTargetPriceEur(request: PickRequest): number {
  if (!hasQuizAnswers(request)) return TARGET_PRICE_WITHOUT_QUIZ_EUR;
  return Math.min(MAX_TARGET_PRICE_EUR, getBudgetEur(request) * TARGET_BUDGET_FRACTION);
}

function isStretchEntry({ profile }: PickRequest, { identity }: CatalogEntry): boolean {
  if (!profile?.styles.length) return false;
  return !profile.styles.includes(identity.style.quizStyle);
}

/** A rated wine excludes its whole producer, because users name the same wine in many ways. */
function listEligibleEntries(request: PickRequest): CatalogEntry[] {
  const recentIds = new Set(request.recentCatalogIds);
  const ratedWineKeys = new Set(request.ratings.map(getWineKey));
  const ratedProducers = new Set(
    request.ratings.map(({ producer }) => findProducer(producer ?? "")?.name),
  );
  const priceLimitEur = Math.max(MIN_PRICE_LIMIT_EUR, getBudgetEur(request) * MAX_BUDGET_FACTOR);
  const excludedStyles = hasQuizAnswers(request) ? [] : OPT_IN_STYLES;
  return CATALOG_ENTRIES.filter(
    ({ wine, wineKey, identity }) =>
      wine.priceBandEur.max <= priceLimitEur &&
      !recentIds.has(wine.id) &&
      !ratedWineKeys.has(wineKey) &&
      !ratedProducers.has(wine.producer) &&
      !excludedStyles.includes(identity.style.quizStyle),
  );
}

function listCandidates(request: PickRequest): Candidate[] {
  const { profile, communityRatings } = request;
  const budgetEur = getBudgetEur(request);
  return listEligibleEntries(request).map((entry) => ({
    entry,
    score: scoreTasteMatch(profile, entry.identity, communityRatings.get(entry.wineKey)).score,
    isStretch: isStretchEntry(request, entry),
    isOverBudget: entry.wine.priceBandEur.max > budgetEur,
  }));
}

function isStretchDue(
  request: PickRequest,
  recentEntries: readonly CatalogEntry[],
  candidates: readonly Candidate[],
): boolean {
  const supplyCount = candidates.filter(({ isStretch }) => !isStretch).length;
  const interval = STRETCH_INTERVALS[supplyCount < SMALL_SUPPLY_COUNT ? "smallSupply" : "usual"];
  return (
    recentEntries.length >= interval &&
    !recentEntries.slice(0, interval).some((entry) => isStretchEntry(request, entry))
  );
}

/** Applies a soft constraint: if no candidate satisfies `predicate`, all are kept. */
function narrowCandidates(
  candidates: Candidate[],
  predicate: (candidate: Candidate) => boolean,
): Candidate[] {
  const matches = candidates.filter(predicate);
  return matches.length > 0 ? matches : candidates;
}

/** Season, price, variety and jitter order the candidates, but are no part of the displayed score. */
function findBestCandidate(
  request: PickRequest,
  recentEntries: readonly CatalogEntry[],
  candidates: readonly Candidate[],
): Candidate {
  const season = getSeason(request.date, request.country);
  const targetPriceEur = getTargetPriceEur(request);
  const getRepetitionPenalty = createRepetitionPenalty(recentEntries);
  const jitterBytes = generateSeededBytes(request, "jitter", candidates.length);

  const rankings = candidates.map((candidate, index) => {
    const { entry, score, isOverBudget } = candidate;
    const pricePenalty =
      Math.abs(Math.log2(entry.priceEur / targetPriceEur)) *
      PENALTY_PER_PRICE_DOUBLING[isOverBudget ? "overBudget" : "withinBudget"];
    const seasonPoints = getSeasonPoints(season, entry.identity.style);
    const jitterPoints = (jitterBytes.readUInt8(index) / 255) * MAX_JITTER_POINTS;
    const points = score + seasonPoints + jitterPoints - pricePenalty - getRepetitionPenalty(entry);
    return { candidate, points };
  });
  return rankings.reduce((best, ranking) => (ranking.points > best.points ? ranking : best))
    .candidate;
}

export function selectWine(request: PickRequest): Candidate {
  const recentEntries = request.recentCatalogIds.flatMap((id) => ENTRIES_BY_ID.get(id) ?? []);
  const previousStyleId = recentEntries[0]?.wine.styleId;

  // The constraints are in order of priority.
  let candidates = listCandidates(request);
  candidates = narrowCandidates(candidates, ({ score }) => score >= MIN_SUITABLE_SCORE);
  candidates = narrowCandidates(candidates, ({ isOverBudget }) => !isOverBudget);
  candidates = narrowCandidates(candidates, ({ entry }) => entry.wine.styleId !== previousStyleId);
  const shouldStretch = isStretchDue(request, recentEntries, candidates);
  candidates = narrowCandidates(candidates, ({ isStretch }) => isStretch === shouldStretch);
  return findBestCandidate(request, recentEntries, candidates);
}
