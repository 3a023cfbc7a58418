import { filterBottles, getRegionKey, type CellarFilter } from "@corkwell/domain/cellar-filter";
import { groupItems } from "@corkwell/domain/collections";
import { getWindowStatus } from "@corkwell/domain/window-status";
import type { Bottle } from "@corkwell/schemas/bottles";
import { WINDOW_STATUS_STYLES } from "@/components/ui/WindowStatusBadge";
import type { CellarView } from "../sync/cellar-view";
import { COLOUR_LABELS, joinDetails } from "./wine-text";

export const FACET_NAMES = ["colours", "regionKeys", "placeIds", "windowStatuses"] as const;
export type FacetName = (typeof FACET_NAMES)[number];

interface Facet {
  title: string;
  getValue(bottle: Bottle, currentYear: number): string | null;
  getLabel(bottle: Bottle, currentYear: number, view: CellarView): string;
}

export const FACETS: Record<FacetName, Facet> = {
  colours: {
    title: "Colour",
    getValue: ({ colour }) => colour,
    getLabel: ({ colour }) => (colour ? COLOUR_LABELS[colour] : "Needs a colour"),
  },
  regionKeys: {
    title: "Region",
    getValue: ({ region }) => getRegionKey(region),
    getLabel: ({ region }) => region || "No region",
  },
  placeIds: {
    title: "Place",
    getValue: ({ placeId }) => placeId,
    getLabel: ({ placeId }, _currentYear, view) =>
      view.placesById.get(placeId ?? "")?.name ?? "No place",
  },
  windowStatuses: {
    title: "Window",
    getValue: getWindowStatus,
    getLabel: (bottle, currentYear) =>
      WINDOW_STATUS_STYLES[getWindowStatus(bottle, currentYear)].label,
  },
};

export interface FacetOption {
  value: string | null;
  label: string;
  /** The number of rows with this value that the other filters admit. */
  matchCount: number;
}

/** Returns the values that occur in the cellar, those with most matches first. */
export function listFacetOptions(
  view: CellarView,
  filter: CellarFilter,
  facetName: FacetName,
  currentYear: number,
): FacetOption[] {
  const { getValue, getLabel } = FACETS[facetName];
  const otherFilters = { ...filter, [facetName]: [] };
  const groups = groupItems(view.bottles, (bottle) => getValue(bottle, currentYear));
  return [...groups]
    .flatMap(([value, bottles]) => {
      const matchCount = filterBottles(bottles, otherFilters, currentYear).length;
      return bottles[0]
        ? [{ value, label: getLabel(bottles[0], currentYear, view), matchCount }]
        : [];
    })
    .sort(
      (left, right) => right.matchCount - left.matchCount || (left.label < right.label ? -1 : 1),
    );
}

/** Returns the active filters in words, such as "Red · Basement", or "" if there are none. */
export function describeFilter(
  view: CellarView,
  filter: CellarFilter,
  currentYear: number,
): string {
  const facetDescriptions = FACET_NAMES.map((facetName) => {
    const { title, getValue, getLabel } = FACETS[facetName];
    const labels = filter[facetName].map((value) => {
      const example = view.bottles.find((bottle) => getValue(bottle, currentYear) === value);
      return example ? getLabel(example, currentYear, view) : title;
    });
    return labels.join(", ");
  });
  return joinDetails(
    filter.stock === "finished" && "Finished",
    filter.drinkSoon && "Drink soon",
    filter.readyYear !== null && `Ready in ${filter.readyYear}`,
    filter.currency && `Paid in ${filter.currency}`,
    ...facetDescriptions,
  );
}
