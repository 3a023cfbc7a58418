import { MAX_TASTING_MEMBER_COUNT } from "@corkwell/domain/tastings/limits";
import { formatWineTitle, type WineDescription } from "@corkwell/domain/wine";
import type { PalateAgreement } from "@corkwell/schemas/tasting-recaps";
import { format } from "date-fns/format";
import { isToday } from "date-fns/isToday";
import { isTomorrow } from "date-fns/isTomorrow";
import type { ErrorMessages } from "@/lib/api/error-messages";
import { formatCount } from "@/lib/format-count";

/** A wine title with more characters is set in a smaller size. */
export const LONG_TITLE_LENGTH = 36;

export const TASTING_ERROR_MESSAGES: ErrorMessages = {
  not_found: "We couldn’t find that tasting. It may have been cancelled.",
  not_host: "Only the host can do that.",
  tasting_full: `This table is full. A tasting seats up to ${MAX_TASTING_MEMBER_COUNT} people.`,
  tasting_started: "This tasting has started, so it can’t be changed any more.",
  tasting_ended: "This tasting has already ended.",
  tasting_not_ended: "The recap opens when the host ends the tasting.",
  member_removed: "The host has removed you from this tasting.",
  participant_not_allowed:
    "You can invite your household and friends. Share the link with anyone else.",
};

export function formatStartDay(startsAt: string | Date): string {
  if (isToday(startsAt)) return "Today";
  if (isTomorrow(startsAt)) return "Tomorrow";
  return format(startsAt, "EEE d MMM");
}

/** Uses the 12-hour or 24-hour clock of the device's locale. */
export function formatStartTime(startsAt: string | Date): string {
  return new Date(startsAt).toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" });
}

export function formatStart(startsAt: string): string {
  return `${formatStartDay(startsAt)}, ${formatStartTime(startsAt)}`;
}

/** A concealed wine has an unknown vintage, which must not read as "NV". */
export function formatFlightWineTitle(wine: WineDescription & { concealed?: boolean }): string {
  return wine.concealed ? wine.name : formatWineTitle(wine);
}

export function describeAgreement({ agreedWineCount, sharedWineCount }: PalateAgreement): string {
  return `${agreedWineCount} of ${formatCount(sharedWineCount, "wine")}`;
}
