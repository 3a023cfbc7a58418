import { groupItems } from "./collections";
import { memoizeByIdentity } from "./memoize";
import { normalizeText } from "./text";
import { formatVintage } from "./wine";

export interface SortableBottle {
  id: string;
  name: string;
  vintage: number | null;
  windowTo: number | null;
  /** ISO 8601 in UTC, so that text order is time order. */
  createdAt: string;
}

export interface CellarSort {
  key: "name" | "vintage" | "drinkBy" | "added";
  direction: "ascending" | "descending";
}

export const DEFAULT_CELLAR_SORT: CellarSort = { key: "added", direction: "descending" };

/** The tab sorts before a space, so "Barolo" precedes "Barolo Riserva". `id` breaks ties. */
const getNameSortKey = memoizeByIdentity((bottle: SortableBottle) =>
  [normalizeText(bottle.name), formatVintage(bottle.vintage), bottle.id].join("\t"),
);

const SORT_KEY_GETTERS: Record<
  CellarSort["key"],
  (bottle: SortableBottle) => string | number | null
> = {
  name: getNameSortKey,
  vintage: (bottle) => bottle.vintage,
  drinkBy: (bottle) => bottle.windowTo,
  added: (bottle) => bottle.createdAt,
};

/**
 * Stable sort. NV wines and wines without a drink-by year come last in both directions.
 *
 * Rows are grouped by key and the distinct keys are sorted as text (years have four digits).
 * Without a JIT, that is several times faster than calling a comparator for each pair of rows.
 */
export function sortBottles<Row extends SortableBottle>(
  bottles: readonly Row[],
  sort: CellarSort,
): Row[] {
  const groups = groupItems<Row, string | number | null>(bottles, SORT_KEY_GETTERS[sort.key]);
  const rowsWithoutKey = groups.get(null) ?? [];
  groups.delete(null);
  const sortKeys = [...groups.keys()].sort();
  if (sort.direction === "descending") sortKeys.reverse();
  return sortKeys.flatMap((sortKey) => groups.get(sortKey) ?? []).concat(rowsWithoutKey);
}
