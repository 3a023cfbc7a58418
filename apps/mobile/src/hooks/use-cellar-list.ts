import {
  DEFAULT_CELLAR_FILTER,
  filterBottles,
  type CellarFilter,
} from "@corkwell/domain/cellar-filter";
import { DEFAULT_CELLAR_SORT, type CellarSort } from "@corkwell/domain/cellar-sort";
import type { Bottle } from "@corkwell/schemas/bottles";
import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, useMemo, useState } from "react";
import {
  EMPTY_FILTER_PARAMS,
  parseFilterParams,
  type FilterParams,
} from "@/lib/cellar/filter-params";
import { useBottleSearch } from "./use-bottle-search";
import { useBottles } from "./use-cellar";
import { useSavedBottle } from "./use-saved-bottle";

export interface ListCriteria {
  query: string;
  filter: CellarFilter;
  sort: CellarSort;
}

export interface CellarList {
  criteria: ListCriteria;
  /** The bottles that match the query, before the filters apply. */
  searchMatches: readonly Bottle[];
  visibleBottles: readonly Bottle[];
  changeCriteria(changes: Partial<ListCriteria>): void;
  /** Resets the search and the filters, and keeps the sort. */
  clearCriteria(): void;
  prepareIndex(): void;
}

const CLEARED_CRITERIA = { query: "", filter: DEFAULT_CELLAR_FILTER };

/** Applies the filter in the route's params, then removes them so that the same link works again. */
function useFilterParams(changeCriteria: CellarList["changeCriteria"]): void {
  const { windowStatus, colour, readyYear, currency, placeId, drinkSoon } =
    useLocalSearchParams<FilterParams>();
  useFocusEffect(
    useCallback(() => {
      const filter = parseFilterParams({
        windowStatus,
        colour,
        readyYear,
        currency,
        placeId,
        drinkSoon,
      });
      if (!filter) return;
      changeCriteria({ query: "", filter });
      router.setParams(EMPTY_FILTER_PARAMS);
    }, [windowStatus, colour, readyYear, currency, placeId, drinkSoon, changeCriteria]),
  );
}

export function useCellarList(): CellarList {
  const [criteria, setCriteria] = useState<ListCriteria>({
    ...CLEARED_CRITERIA,
    sort: DEFAULT_CELLAR_SORT,
  });
  const { setSavedBottleId } = useSavedBottle();
  const { matches, prepareIndex } = useBottleSearch(useBottles(), criteria.query, criteria.sort);
  const currentYear = new Date().getFullYear();
  const visibleBottles = useMemo(
    () => filterBottles(matches, criteria.filter, currentYear),
    [matches, criteria.filter, currentYear],
  );

  const changeCriteria = useCallback(
    (changes: Partial<ListCriteria>) => {
      setSavedBottleId(null);
      setCriteria((previous) => ({ ...previous, ...changes }));
    },
    [setSavedBottleId],
  );
  useFilterParams(changeCriteria);

  return {
    criteria,
    searchMatches: matches,
    visibleBottles,
    changeCriteria,
    clearCriteria: () => changeCriteria(CLEARED_CRITERIA),
    prepareIndex,
  };
}
