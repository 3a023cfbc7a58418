import type { WineColour } from "@corkwell/domain/wine";
import type { Opening } from "@corkwell/schemas/openings";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";

export const COLOUR_LABELS: Record<WineColour, string> = {
  red: "Red",
  white: "White",
  rose: "Rosé",
  sparkling: "Sparkling",
  dessert: "Dessert",
  fortified: "Fortified",
};

/** Joins the non-empty `details` as "Basement · B4". */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(" · ");
}

export function formatVolume(volumeMl: number): string {
  return volumeMl < 1000 ? `${volumeMl} ml` : `${volumeMl / 1000} L`;
}

export function formatDay(timestamp: string): string {
  if (isToday(timestamp)) return "Today";
  if (isYesterday(timestamp)) return "Yesterday";
  return format(timestamp, isThisYear(timestamp) ? "d MMM" : "d MMM yyyy");
}

/** Returns when and where the bottle was opened, such as "12 Oct · Home". */
export function describeOpening(opening: Opening): string {
  return joinDetails(formatDay(opening.openedAt), opening.placeName);
}
