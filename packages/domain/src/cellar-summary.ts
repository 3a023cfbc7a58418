import { isDrinkSoon, type FilterableBottle } from "./cellar-filter";
import { countBottles } from "./cellar-stock";
import { groupItems } from "./collections";
import { getWindowStatus, type WindowStatus } from "./window-status";
import { WINE_COLOURS, type WineColour } from "./wine";

export interface ColourCount {
  colour: WineColour;
  bottleCount: number;
}

export interface YearCount {
  year: number;
  bottleCount: number;
}

/** Covers the rows in stock. Each count is a sum of quantities, except `wineCount`. */
export interface CellarSummary<Row> {
  wineCount: number;
  bottleCount: number;
  statusCounts: Record<WindowStatus, number>;
  /** Largest first, without absent colours. */
  colourCounts: ColourCount[];
  /** The window that closes first comes first. */
  drinkSoonRows: Row[];
}

export function summarizeCellar<Row extends FilterableBottle>(
  rows: readonly Row[],
  currentYear: number,
): CellarSummary<Row> {
  const stock = rows.filter(({ quantity }) => quantity > 0);
  const statusCounts = { ready: 0, too_young: 0, past: 0, unknown: 0 };
  for (const row of stock) statusCounts[getWindowStatus(row, currentYear)] += row.quantity;
  const rowsByColour = groupItems(stock, ({ colour }) => colour);

  return {
    wineCount: stock.length,
    bottleCount: countBottles(stock),
    statusCounts,
    colourCounts: WINE_COLOURS.map((colour) => ({
      colour,
      bottleCount: countBottles(rowsByColour.get(colour) ?? []),
    }))
      .filter(({ bottleCount }) => bottleCount > 0)
      .sort((left, right) => right.bottleCount - left.bottleCount),
    drinkSoonRows: stock
      .filter((row) => isDrinkSoon(row, currentYear))
      .sort((left, right) => Number(left.windowTo) - Number(right.windowTo)),
  };
}

export function countReadyBottlesByYear(
  rows: readonly FilterableBottle[],
  firstYear: number,
  yearCount: number,
): YearCount[] {
  return Array.from({ length: yearCount }, (_, index) => {
    const year = firstYear + index;
    return {
      year,
      bottleCount: countBottles(rows.filter((row) => getWindowStatus(row, year) === "ready")),
    };
  });
}
