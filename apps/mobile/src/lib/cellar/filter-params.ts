import { DEFAULT_CELLAR_FILTER, type CellarFilter } from "@corkwell/domain/cellar-filter";
import { WINDOW_STATUSES } from "@corkwell/domain/window-status";
import { WINE_COLOURS } from "@corkwell/domain/wine";

export const EMPTY_FILTER_PARAMS = {
  windowStatus: undefined,
  colour: undefined,
  readyYear: undefined,
  currency: undefined,
  placeId: undefined,
  drinkSoon: undefined,
};

export type FilterParams = Partial<Record<keyof typeof EMPTY_FILTER_PARAMS, string>>;

/** Returns null if the link names no filter. An unknown value selects nothing and is ignored. */
export function parseFilterParams(params: FilterParams): CellarFilter | null {
  if (!Object.values(params).some(Boolean)) return null;
  return {
    ...DEFAULT_CELLAR_FILTER,
    windowStatuses: WINDOW_STATUSES.filter((status) => status === params.windowStatus),
    colours: WINE_COLOURS.filter((colour) => colour === params.colour),
    placeIds: params.placeId ? [params.placeId] : [],
    readyYear: Number(params.readyYear) || null,
    currency: params.currency || null,
    drinkSoon: params.drinkSoon === "true",
  };
}
