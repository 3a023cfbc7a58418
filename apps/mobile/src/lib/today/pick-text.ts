import { getCountryName } from "@corkwell/domain/countries";
import { formatWineTitle } from "@corkwell/domain/wine";
import type { DailyPick } from "@corkwell/schemas/daily-picks";
import type { WishlistWine } from "@corkwell/schemas/wishlist";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { parseISO } from "date-fns/parseISO";
import { joinDetails } from "../cellar/wine-text";

const MAX_FULL_NAME_LENGTH = 28;

export function isPickExpired(pick: DailyPick, time: Date): boolean {
  return time >= new Date(pick.expiresAt);
}

export function formatPickDate(pick: DailyPick): string {
  const date = parseISO(pick.date);
  return format(date, isThisYear(date) ? "EEE d MMM" : "EEE d MMM yyyy");
}

/** The title includes the producer where it fits, because a name such as "Reserva" says little alone. */
export function getWineHeading(wine: WishlistWine): { title: string; subtitle: string } {
  const { producer, region, country } = wine;
  const name = wine.vintage ? formatWineTitle(wine) : wine.name;
  const fullName = name.includes(producer) ? name : `${producer} ${name}`;
  const title = fullName.length <= MAX_FULL_NAME_LENGTH ? fullName : name;
  const locations = new Set([title.includes(region) ? "" : region, getCountryName(country)]);
  const location = [...locations].filter(Boolean).join(", ");
  return { title, subtitle: joinDetails(!title.includes(producer) && producer, location) };
}
