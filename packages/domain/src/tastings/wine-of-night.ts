import { findHighestScored } from "./scores";

export interface WineOfNightResult<Wine> {
  wine: Wine;
  /** Later wines of the flight with the same average. */
  tiedWines: Wine[];
}

/** `flight` must be in pouring order, because a tie goes to the earliest wine. */
export function findWineOfNight<Wine extends { groupAverage: number | null }>(
  flight: readonly Wine[],
): WineOfNightResult<Wine> | null {
  const [wine, ...tiedWines] = findHighestScored(flight, ({ groupAverage }) => groupAverage);
  return wine ? { wine, tiedWines } : null;
}

/** Returns the wine with the highest `myScore`. A tie goes to the higher `groupAverage`. */
export function findFavouriteWine<
  Wine extends { myScore: number | null; groupAverage: number | null },
>(flight: readonly Wine[]): Wine | null {
  return findWineOfNight(findHighestScored(flight, ({ myScore }) => myScore))?.wine ?? null;
}
