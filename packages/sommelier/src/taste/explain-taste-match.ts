import type { WineStyle } from "../knowledge/types";
import { QUIZ_STYLE_DETAILS } from "./quiz-styles";
import { getPerceivedBody, scoreTasteMatch, type TasteMatchParts } from "./score-taste-match";
import type { CommunityRating, Palate, ScoredWine } from "./types";

export interface ExplainedPart {
  key: keyof TasteMatchParts;
  label: string;
  detail: string;
  points: number;
}

const PART_LABELS: Record<keyof TasteMatchParts, string> = {
  base: "Starting point",
  style: "Style",
  body: "Body",
  sweetness: "Sweetness",
  quality: "Pedigree",
  ratings: "Your ratings",
  community: "Community",
};

function describeStyle({ styles }: Palate, { quizStyle }: WineStyle, points: number): string {
  if (styles.includes(quizStyle)) return `You picked ${QUIZ_STYLE_DETAILS[quizStyle].pluralName}`;
  return points > 0 ? "Close to a style you picked" : "Outside the styles you picked";
}

function describeDifference(difference: number, lowerWord: string, higherWord: string): string {
  if (Math.abs(difference) <= 0.5) return "Just how you like it";
  const degree = Math.abs(difference) < 1.5 ? "A little" : "Much";
  return `${degree} ${difference < 0 ? lowerWord : higherWord} than your usual`;
}

/** Returns the non-zero parts of `scoreTasteMatch` with text for the user. They sum to the score. */
export function explainTasteMatch(
  palate: Palate | null,
  wine: ScoredWine,
  communityRating?: CommunityRating | null,
): ExplainedPart[] {
  const { parts } = scoreTasteMatch(palate, wine, communityRating);
  const { style } = wine;
  const details = new Map<keyof TasteMatchParts, string>([["base", "Every wine begins here"]]);

  if (palate && style) details.set("style", describeStyle(palate, style, parts.style));
  if (palate?.body && style) {
    const difference = getPerceivedBody(style) - palate.body;
    details.set("body", describeDifference(difference, "lighter", "fuller"));
  }
  if (palate?.sweetness && style) {
    const difference = (wine.sweetness ?? style.sweetness) - palate.sweetness;
    details.set("sweetness", describeDifference(difference, "drier", "sweeter"));
  }
  details.set(
    "quality",
    parts.quality > 0 ? "A step above the everyday version" : "A simple, everyday version",
  );
  details.set(
    "ratings",
    `Your scores lean ${parts.ratings > 0 ? "towards" : "away from"} wines like this`,
  );
  if (communityRating) {
    details.set("community", `Members rate it about ${communityRating.averageScore} out of 5`);
  }

  return [...details]
    .map(([key, detail]) => ({ key, label: PART_LABELS[key], detail, points: parts[key] }))
    .filter(({ points }) => points !== 0);
}
