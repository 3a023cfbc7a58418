import { formatScore, getAverageScore } from "./scores";
import { findFavouriteWine, findWineOfNight } from "./wine-of-night";

export interface SummaryWine {
  name: string;
  myScore: number | null;
  groupAverage: number | null;
  scoreCount: number;
  /** True if the wine was poured before the member joined. */
  missed: boolean;
}

/** Minimum difference from the other tasters for one wine to be named as a disagreement. */
const DISAGREEMENT_THRESHOLD = 1;
/** Minimum mean difference from the other tasters to be described as generous or strict. */
const BIAS_THRESHOLD = 0.3;

/** Returns one to three sentences about the tasting, addressed to one member. */
export function createRecapSummary(flight: readonly SummaryWine[]): string {
  const wineOfNight = findWineOfNight(flight)?.wine;
  if (!wineOfNight) {
    return "Nobody kept score this time, so there is no wine of the night. The flight is saved here in case you want to find a bottle again.";
  }
  return [describeArrival(flight), describeFavourite(flight, wineOfNight), describeScoring(flight)]
    .filter((sentence) => sentence !== null)
    .join(" ");
}

function describeArrival(flight: readonly SummaryWine[]): string | null {
  const missedWineCount = flight.filter((wine) => wine.missed).length;
  if (missedWineCount === 0) return null;
  return `You joined at wine ${missedWineCount + 1} of ${flight.length}.`;
}

function describeFavourite(flight: readonly SummaryWine[], wineOfNight: SummaryWine): string {
  const favourite = findFavouriteWine(flight);
  if (favourite === null || favourite.myScore === null) {
    return `You left the scoring to the others, and they chose ${wineOfNight.name}.`;
  }
  const scoreText = formatScore(favourite.myScore);
  const scoredWineCount = flight.filter((wine) => wine.myScore !== null).length;
  const clause =
    scoredWineCount === 1
      ? `You gave ${favourite.name} a ${scoreText}`
      : `Your favourite was ${favourite.name} at ${scoreText}`;

  if (flight.every((wine) => getOtherScoreCount(wine) === 0)) return `${clause}.`;
  if (favourite === wineOfNight) return `${clause}, and it won the table over too.`;
  return `${clause}, while the table went for ${wineOfNight.name}.`;
}

function describeScoring(flight: readonly SummaryWine[]): string | null {
  const comparisons = flight
    .flatMap((wine) => {
      const difference = getDifferenceFromOthers(wine);
      return difference === null ? [] : [{ name: wine.name, difference }];
    })
    .sort((first, second) => Math.abs(second.difference) - Math.abs(first.difference));

  const [largest] = comparisons;
  if (!largest) return describeSoloScoring(flight);
  if (largest.difference >= DISAGREEMENT_THRESHOLD) {
    return `You saw more in ${largest.name} than the others did.`;
  }
  if (largest.difference <= -DISAGREEMENT_THRESHOLD) {
    return `The others liked ${largest.name} a good deal more than you did.`;
  }

  const meanDifference = getAverageScore(comparisons.map(({ difference }) => difference)) ?? 0;
  if (meanDifference >= BIAS_THRESHOLD) return "You were a little more generous than the others.";
  if (meanDifference <= -BIAS_THRESHOLD)
    return "You were a little harder to please than the others.";
  return "Your scores stayed close to everyone else’s.";
}

function describeSoloScoring(flight: readonly SummaryWine[]): string | null {
  const scores = flight.flatMap(({ myScore }) => (myScore === null ? [] : [myScore]));
  const averageScore = getAverageScore(scores);
  if (averageScore === null || scores.length === 1) return null;
  return `You averaged ${formatScore(averageScore)} across ${scores.length} wines.`;
}

function getOtherScoreCount(wine: SummaryWine): number {
  return wine.myScore === null ? wine.scoreCount : wine.scoreCount - 1;
}

/** Returns `myScore` minus the average of the other tasters, or null if either is missing. */
function getDifferenceFromOthers(wine: SummaryWine): number | null {
  const { myScore, groupAverage, scoreCount } = wine;
  const otherScoreCount = getOtherScoreCount(wine);
  if (myScore === null || groupAverage === null || otherScoreCount === 0) return null;
  return myScore - (groupAverage * scoreCount - myScore) / otherScoreCount;
}
