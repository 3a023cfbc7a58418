import type { DrinkingWindow } from "@corkwell/domain/window-status";

/** Labels closer than this fraction of the track would overlap. */
const MIN_LABEL_DISTANCE = 0.14;
const END_MARGIN = 0.15;

/** Positions are fractions of the track's width. */
export interface WindowTimeline {
  windowStart: number;
  windowEnd: number;
  now: number;
  labels: { year: number; position: number }[];
}

/** Each year is a segment of the track, so that a window of one year still has a width. */
export function layOutWindowTimeline(
  wine: DrinkingWindow & { vintage: number | null },
  currentYear: number,
): WindowTimeline {
  const { vintage, windowFrom, windowTo } = wine;
  const yearsByPriority = [windowTo, windowFrom, vintage].filter((year) => year !== null);
  const firstYear = Math.min(currentYear - 1, ...yearsByPriority);
  const yearCount = (Math.max(currentYear, ...yearsByPriority) + 1 - firstYear) * (1 + END_MARGIN);
  const getPosition = (year: number): number => (year - firstYear) / yearCount;

  const labels: WindowTimeline["labels"] = [];
  for (const year of yearsByPriority) {
    const position = Math.max(getPosition(year + 0.5), MIN_LABEL_DISTANCE / 3);
    const hasSpace = labels.every(
      (label) => Math.abs(label.position - position) >= MIN_LABEL_DISTANCE,
    );
    if (hasSpace) labels.push({ year, position });
  }
  return {
    windowStart: windowFrom === null ? 0 : getPosition(windowFrom),
    windowEnd: windowTo === null ? 1 : getPosition(windowTo + 1),
    now: getPosition(currentYear + 0.5),
    labels,
  };
}
