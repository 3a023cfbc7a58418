import { buildSearchIndex, searchBottles } from "@corkwell/domain/cellar-search";
import { sortBottles, type CellarSort } from "@corkwell/domain/cellar-sort";
import { memoizeByIdentity } from "@corkwell/domain/memoize";
import type { Bottle } from "@corkwell/schemas/bottles";
import { useDeferredValue, useMemo } from "react";

const getSearchIndex = memoizeByIdentity(buildSearchIndex<Bottle>);

interface BottleSearch {
  matches: readonly Bottle[];
  /** Builds the index, which a cold start skips. Call it when the search field gains focus. */
  prepareIndex(): void;
}

export function useBottleSearch(
  bottles: readonly Bottle[],
  query: string,
  sort: CellarSort,
): BottleSearch {
  const deferredQuery = useDeferredValue(query.trim());
  const sortedBottles = useMemo(() => sortBottles(bottles, sort), [bottles, sort]);
  const matches = useMemo(
    () =>
      deferredQuery ? searchBottles(getSearchIndex(sortedBottles), deferredQuery) : sortedBottles,
    [sortedBottles, deferredQuery],
  );
  return { matches, prepareIndex: () => void getSearchIndex(sortedBottles) };
}
