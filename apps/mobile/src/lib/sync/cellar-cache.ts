import type { Bottle, BottleChanges } from "@corkwell/schemas/bottles";
import type { Opening, OpeningChanges } from "@corkwell/schemas/openings";
import type { Place } from "@corkwell/schemas/places";

/**
 * The server's rows as of the two cursors. Only pulls write it, so it cannot drift from the server.
 * It is immutable: an unchanged row or table keeps its identity.
 */
export interface CellarCache {
  bottles: ReadonlyMap<string, Bottle>;
  openings: ReadonlyMap<string, Opening>;
  guestOpenings: ReadonlyMap<string, Opening>;
  places: readonly Place[];
  bottleCursor: string | null;
  openingCursor: string | null;
}

export const EMPTY_CACHE: CellarCache = {
  bottles: new Map(),
  openings: new Map(),
  guestOpenings: new Map(),
  places: [],
  bottleCursor: null,
  openingCursor: null,
};

export function indexById<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

function mergeRows<Row extends { id: string }>(
  table: ReadonlyMap<string, Row>,
  changedRows: readonly Row[],
  deletedIds: readonly string[] = [],
): ReadonlyMap<string, Row> {
  if (changedRows.length === 0 && deletedIds.length === 0) return table;
  const mergedTable = new Map(table);
  for (const row of changedRows) mergedTable.set(row.id, row);
  for (const id of deletedIds) mergedTable.delete(id);
  return mergedTable;
}

export function applyBottleChanges(cache: CellarCache, changes: BottleChanges): CellarCache {
  // A full sync follows a change of household, so the previous openings are dropped as well.
  const baseCache = changes.isFullSync ? EMPTY_CACHE : cache;
  return {
    ...baseCache,
    bottles: mergeRows(baseCache.bottles, changes.bottles, changes.deletedIds),
    places: changes.places ?? baseCache.places,
    bottleCursor: changes.cursor,
  };
}

export function applyOpeningChanges(cache: CellarCache, changes: OpeningChanges): CellarCache {
  const baseCache = changes.isFullSync ? EMPTY_CACHE : cache;
  return {
    ...cache,
    openings: mergeRows(baseCache.openings, changes.openings),
    guestOpenings: changes.guestOpenings
      ? indexById(changes.guestOpenings)
      : baseCache.guestOpenings,
    openingCursor: changes.cursor,
  };
}

/** True if the caches differ at most in the positions of their cursors. */
export function hasSameRows(left: CellarCache, right: CellarCache): boolean {
  return (
    (left.bottleCursor === null) === (right.bottleCursor === null) &&
    left.bottles === right.bottles &&
    left.openings === right.openings &&
    left.guestOpenings === right.guestOpenings &&
    left.places === right.places
  );
}
