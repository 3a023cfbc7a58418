import { hasSameGrape } from "../../pairing/wine-distance";
import type { WineMatch } from "./score-request";

const RECOMMENDATION_COUNT = 3;
const SAME_STYLE_PENALTY = 8;
const SAME_GRAPE_PENALTY = 4;
const SAME_FAMILY_PENALTY = 2;
const SAME_COLOUR_PENALTY = 4;

type KeyedMatch = WineMatch & { wineKey: string };

function getSimilarityPenalty(match: KeyedMatch, selectedMatch: KeyedMatch): number {
  if (match.wineKey === selectedMatch.wineKey) return Infinity;
  const { style } = match.identity;
  const selectedStyle = selectedMatch.identity.style;
  // Another colour counts as variety only if it is an established match for the dish.
  const isNewColour = style.colour !== selectedStyle.colour && (match.pairing?.isClassic ?? true);
  return (
    (style === selectedStyle ? SAME_STYLE_PENALTY : 0) +
    (hasSameGrape(match.identity, selectedMatch.identity) ? SAME_GRAPE_PENALTY : 0) +
    (style.quizStyle === selectedStyle.quizStyle ? SAME_FAMILY_PENALTY : 0) +
    (isNewColour ? 0 : SAME_COLOUR_PENALTY)
  );
}

/** Returns the best matches, best first. It skips a repeated wine and prefers a varied choice. */
export function selectBestMatches<Match extends KeyedMatch>(matches: readonly Match[]): Match[] {
  const selectedMatches: Match[] = [];
  while (selectedMatches.length < RECOMMENDATION_COUNT) {
    let bestMatch: Match | null = null;
    let bestScore = -Infinity;
    for (const match of matches) {
      const score = selectedMatches.reduce(
        (total, other) => total - getSimilarityPenalty(match, other),
        match.score,
      );
      if (score > bestScore) {
        bestMatch = match;
        bestScore = score;
      }
    }
    if (!bestMatch) break;
    selectedMatches.push(bestMatch);
  }
  return selectedMatches.sort((left, right) => right.score - left.score);
}
