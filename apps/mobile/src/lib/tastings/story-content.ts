import { getAverageScore, getScores } from "@corkwell/domain/tastings/scores";
import type { WineSummary } from "@corkwell/schemas/common";
import type { Opening } from "@corkwell/schemas/openings";
import type { TastingRecap } from "@corkwell/schemas/tasting-recaps";
import { format } from "date-fns/format";
import { findRating } from "@/lib/cellar/openings";
import { joinDetails } from "@/lib/cellar/wine-text";
import { formatCount } from "@/lib/format-count";

const DATE_FORMAT = "d MMMM yyyy";

/** What a story card shows. It never includes another person's name or note. */
export interface StoryContent {
  headline: string;
  wine: WineSummary;
  score: number;
  scoreCaption: string;
  note: string;
  occasion: string;
  caption: string;
}

function describeScoreCount(scoreCount: number): string {
  return scoreCount > 1 ? `out of 5, from ${formatCount(scoreCount, "taster")}` : "out of 5";
}

/** Returns null if the tasting has no wine of the night. */
export function createTastingStory(recap: TastingRecap): StoryContent | null {
  const wine = recap.wines.find(({ id }) => id === recap.wineOfNightId);
  if (!wine || wine.groupAverage === null) return null;
  return {
    headline: "Wine of the night",
    wine,
    score: wine.groupAverage,
    scoreCaption: describeScoreCount(wine.scoreCount),
    note: wine.myNote,
    occasion: recap.name,
    caption: joinDetails(recap.placeName, format(recap.startsAt, DATE_FORMAT)),
  };
}

/** Returns null if the opening has no score. */
export function createOpeningStory(opening: Opening, userId: string): StoryContent | null {
  const scores = getScores(opening.ratings);
  const score = getAverageScore(scores);
  if (score === null) return null;
  const participantCount = opening.participantIds.length;
  return {
    headline: "Just uncorked",
    wine: opening.wine,
    score,
    scoreCaption: describeScoreCount(scores.length),
    note: findRating(opening, userId)?.note ?? "",
    occasion: participantCount > 1 ? `One bottle, ${participantCount} glasses` : "From my cellar",
    caption: joinDetails(opening.placeName, format(opening.openedAt, DATE_FORMAT)),
  };
}
