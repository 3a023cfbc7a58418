import { getCountryName } from "@corkwell/domain/countries";
import type { DailyPick } from "@corkwell/schemas/daily-picks";
import type { WishlistWine } from "@corkwell/schemas/wishlist";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { parseISO } from "date-fns/parseISO";
import { joinDetails } from "../cellar/wine-text";

export function isPickExpired(pick: DailyPick, time: Date): boolean {
  return time >= new Date(pick.expiresAt);
}

export function formatPickDate(pick: DailyPick): string {
  const date = parseISO(pick.date);
  return format(date, isThisYear(date) ? "EEE d MMM" : "EEE d MMM yyyy");
}

/** Returns text such as "Benanti · Sicily, Italy", without what the wine's name already says. */
export function describeOrigin({ name, producer, region, country }: WishlistWine): string {
  const location = [name.includes(region) ? "" : region, getCountryName(country)];
  return joinDetails(
    !name.includes(producer) && producer,
    [...new Set(location)].filter(Boolean).join(", "),
  );
}
