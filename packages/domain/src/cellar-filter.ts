import { normalizeText } from "./text";
import { getWindowStatus, type DrinkingWindow, type WindowStatus } from "./window-status";
import type { WineColour } from "./wine";

export interface FilterableBottle extends DrinkingWindow {
  colour: WineColour | null;
  region: string;
  placeId: string | null;
  quantity: number;
  pricePaid: number | null;
  currency: string;
}

/** A bottle must satisfy every field. Within a list any value matches; an empty list matches all. */
export interface CellarFilter {
  /** Null selects imported rows whose colour needs review. */
  colours: readonly (WineColour | null)[];
  /** Values of `getRegionKey`. */
  regionKeys: readonly string[];
  /** Null selects bottles without a place. */
  placeIds: readonly (string | null)[];
  windowStatuses: readonly WindowStatus[];
  readyYear: number | null;
  currency: string | null;
  drinkSoon: boolean;
  stock: "in_stock" | "finished";
}

export const DEFAULT_CELLAR_FILTER: CellarFilter = {
  colours: [],
  regionKeys: [],
  placeIds: [],
  windowStatuses: [],
  readyYear: null,
  currency: null,
  drinkSoon: false,
  stock: "in_stock",
};

const regionKeyCache = new Map<string, string>();

/** Equal for spellings such as "Mâcon" and "macon". Memoized: a filter calls it for every row. */
export function getRegionKey(region: string): string {
  const cachedKey = regionKeyCache.get(region);
  if (cachedKey !== undefined) return cachedKey;
  const regionKey = normalizeText(region);
  regionKeyCache.set(region, regionKey);
  return regionKey;
}

/** True if the wine is ready and its window closes in `currentYear` or the year after. */
export function isDrinkSoon(window: DrinkingWindow, currentYear: number): boolean {
  const isClosing = window.windowTo !== null && window.windowTo <= currentYear + 1;
  return isClosing && getWindowStatus(window, currentYear) === "ready";
}

export function filterBottles<Row extends FilterableBottle>(
  bottles: readonly Row[],
  filter: CellarFilter,
  currentYear: number,
): Row[] {
  const { colours, regionKeys, placeIds, windowStatuses, readyYear, currency, drinkSoon } = filter;
  const selectsFinished = filter.stock === "finished";
  return bottles.filter(
    (bottle) =>
      (bottle.quantity === 0) === selectsFinished &&
      (colours.length === 0 || colours.includes(bottle.colour)) &&
      (placeIds.length === 0 || placeIds.includes(bottle.placeId)) &&
      (regionKeys.length === 0 || regionKeys.includes(getRegionKey(bottle.region))) &&
      (windowStatuses.length === 0 ||
        windowStatuses.includes(getWindowStatus(bottle, currentYear))) &&
      (readyYear === null || getWindowStatus(bottle, readyYear) === "ready") &&
      (currency === null || (bottle.pricePaid !== null && bottle.currency === currency)) &&
      (!drinkSoon || isDrinkSoon(bottle, currentYear)),
  );
}
