import type { QualityLevel, WineStyle } from "../knowledge/types";
import { NEUTRAL_RATING, predictRatingOffset } from "./learned-vector";
import { getStyleAffinity } from "./quiz-styles";
import type { CommunityRating, Palate, ScoredWine } from "./types";

/** Whole, signed points that add up to the score. A part without evidence is 0. */
export interface TasteMatchParts {
  base: number;
  style: number;
  body: number;
  sweetness: number;
  quality: number;
  ratings: number;
  community: number;
}

export interface TasteMatch {
  /** A whole number from 0 to 100. */
  score: number;
  parts: TasteMatchParts;
}

const MAX_SCORE = 100;
const BASE_POINTS = 50;
/** Without selected styles there are no style points, and most people enjoy most wines. */
const BASE_POINTS_WITHOUT_STYLES = 65;
const QUALITY_POINTS: Record<QualityLevel, number> = { basic: -2, standard: 0, premium: 2, top: 4 };

const STYLE_POINTS = { min: -16, max: 22 };
const BODY_POINTS = { min: -12, max: 10, perLevel: 8 };
const SWEETNESS_POINTS = { min: -16, max: 6, perLevel: 7 };
/** Selecting a style accepts its usual body and sweetness, so a mismatch costs less there. */
const SELECTED_STYLE_PENALTY_FACTOR = 0.25;

/** The largest fractions of the distance to 100 or to 0 that each source can move a score. */
const RATINGS_INFLUENCE = { upward: 0.9, downward: 0.6 };
const COMMUNITY_INFLUENCE = { upward: 0.3, downward: 0.2 };
const COMMUNITY_REGULARIZATION = 5;

function getStylePoints({ styles }: Palate, style: WineStyle): number {
  if (styles.length === 0) return 0;
  const { min, max } = STYLE_POINTS;
  return Math.round(min + (max - min) * getStyleAffinity(styles, style.quizStyle));
}

/** Alcohol and intensity separate wines of the same nominal body. */
export function getPerceivedBody({ body, alcohol, intensity }: WineStyle): number {
  return 0.7 * body + 0.15 * alcohol + 0.15 * intensity;
}

function getLevelPoints(
  preferredLevel: number | null,
  wineLevel: number,
  { min, max, perLevel }: typeof BODY_POINTS,
  isStyleSelected: boolean,
): number {
  if (preferredLevel === null) return 0;
  const points = Math.max(min, max - perLevel * Math.abs(wineLevel - preferredLevel));
  return Math.round(
    points < 0 && isStyleSelected ? points * SELECTED_STYLE_PENALTY_FACTOR : points,
  );
}

/** Converts stars to points as a fraction of the remaining range, so a score stays in bounds. */
function getOffsetPoints(
  ratingOffset: number,
  score: number,
  { upward, downward }: typeof RATINGS_INFLUENCE,
): number {
  const range = ratingOffset > 0 ? (MAX_SCORE - score) * upward : score * downward;
  return Math.round(Math.tanh(ratingOffset) * range);
}

function getCommunityOffset({ averageScore, householdCount }: CommunityRating): number {
  const confidence = householdCount / (householdCount + COMMUNITY_REGULARIZATION);
  return (averageScore - NEUTRAL_RATING) * confidence;
}

/** The one match score. Reuse `wine` objects across calls: their features are cached by identity. */
export function scoreTasteMatch(
  palate: Palate | null,
  wine: ScoredWine,
  communityRating?: CommunityRating | null,
): TasteMatch {
  const { style } = wine;
  const parts: TasteMatchParts = {
    base: palate?.styles.length ? BASE_POINTS : BASE_POINTS_WITHOUT_STYLES,
    style: 0,
    body: 0,
    sweetness: 0,
    quality: QUALITY_POINTS[wine.qualityLevel],
    ratings: 0,
    community: 0,
  };

  if (palate && style) {
    const isSelected = palate.styles.includes(style.quizStyle);
    const sweetness = wine.sweetness ?? style.sweetness;
    parts.style = getStylePoints(palate, style);
    parts.body = getLevelPoints(palate.body, getPerceivedBody(style), BODY_POINTS, isSelected);
    parts.sweetness = getLevelPoints(palate.sweetness, sweetness, SWEETNESS_POINTS, isSelected);
  }
  let score = parts.base + parts.style + parts.body + parts.sweetness + parts.quality;

  if (palate && palate.learnedVector.ratingCount > 0) {
    const ratingOffset = predictRatingOffset(palate.learnedVector, wine);
    parts.ratings = getOffsetPoints(ratingOffset, score, RATINGS_INFLUENCE);
    score += parts.ratings;
  }
  if (communityRating) {
    const ratingOffset = getCommunityOffset(communityRating);
    parts.community = getOffsetPoints(ratingOffset, score, COMMUNITY_INFLUENCE);
    score += parts.community;
  }
  return { score, parts };
}
