import type { UserSummary } from "@corkwell/schemas/community";
import type { UserSuggestion } from "@corkwell/schemas/suggestions";
import { getPalateSimilarity } from "../taste/palate-similarity";
import { QUIZ_STYLE_DETAILS } from "../taste/quiz-styles";
import type { Palate } from "../taste/types";
import { formatNames, sortByPoints } from "./ranking";

export interface UserCandidate {
  user: UserSummary;
  isDiscoverable: boolean;
  isHouseholdMember: boolean;
  /** Tastings shared with the viewer, newest first. */
  tastingNames: readonly string[];
  /** Discoverable friends in common with the viewer. */
  friendNames: readonly string[];
  /** Set if the user chose a city near the viewer. */
  cityName: string | null;
  palate: Palate | null;
}

interface Signal {
  points: number;
  reason: string;
}

const MAX_SUGGESTION_COUNT = 10;
const MIN_PALATE_SIMILARITY = 0.6;
const POINTS = { household: 100, tasting: 60, follower: 45, friend: 35, palate: 20, city: 12 };
const POINTS_PER_REPEAT = 5;
const MAX_REPEAT_COUNT = 4;

function getRepeatPoints(occurrences: readonly string[]): number {
  return POINTS_PER_REPEAT * Math.min(occurrences.length - 1, MAX_REPEAT_COUNT);
}

/** Returns the signals that the viewer took part in, which therefore disclose nothing. */
function listSharedSignals({ isHouseholdMember, tastingNames }: UserCandidate): Signal[] {
  const signals: Signal[] = [];
  if (isHouseholdMember) signals.push({ points: POINTS.household, reason: "In your household" });
  if (tastingNames.length > 0) {
    const points = POINTS.tasting + getRepeatPoints(tastingNames);
    signals.push({ points, reason: `Tasted with you at ${tastingNames[0]}` });
  }
  return signals;
}

function findAffinitySignal(
  { cityName, palate }: UserCandidate,
  viewerPalate: Palate | null,
): Signal | null {
  const similarity = getPalateSimilarity(viewerPalate, palate);
  if (similarity < MIN_PALATE_SIMILARITY) {
    return cityName ? { points: POINTS.city, reason: `In ${cityName}` } : null;
  }
  const sharedStyle = viewerPalate?.styles.find((style) => palate?.styles.includes(style));
  const styleText = sharedStyle && `also loves ${QUIZ_STYLE_DETAILS[sharedStyle].pluralName}`;
  const parts = cityName
    ? [`In ${cityName}`, styleText ?? "similar palate"]
    : ["Similar palate", styleText];
  return {
    points: POINTS.palate * similarity + (cityName ? POINTS.city : 0),
    reason: parts.filter(Boolean).join(" · "),
  };
}

function listPublicSignals(candidate: UserCandidate, viewerPalate: Palate | null): Signal[] {
  const { user, friendNames } = candidate;
  const signals: Signal[] = [];
  if (user.isFollower) signals.push({ points: POINTS.follower, reason: "Follows you" });
  if (friendNames.length > 0) {
    const points = POINTS.friend + getRepeatPoints(friendNames);
    signals.push({ points, reason: `Friends with ${formatNames(friendNames)}` });
  }
  const affinitySignal = findAffinitySignal(candidate, viewerPalate);
  return affinitySignal ? [...signals, affinitySignal] : signals;
}

/** A private user's follows, city and palate affect neither the reason nor the order. */
export function rankUsers(
  candidates: readonly UserCandidate[],
  viewerPalate: Palate | null,
): UserSuggestion[] {
  const scoredUsers = candidates.flatMap((candidate) => {
    const signals = [
      ...listSharedSignals(candidate),
      ...(candidate.isDiscoverable ? listPublicSignals(candidate, viewerPalate) : []),
    ];
    const [mainSignal] = signals;
    const points = signals.reduce((sum, signal) => sum + signal.points, 0);
    return mainSignal ? [{ user: candidate.user, reason: mainSignal.reason, points }] : [];
  });
  return sortByPoints(scoredUsers)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ user, reason }) => ({ ...user, reason }));
}
