import { TZDate, tzOffset } from "@date-fns/tz";
import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";

const RELEASE_HOUR = 6;

function formatUtcDate(time: Date): string {
  return time.toISOString().slice(0, 10);
}

/** Adds `dayCount` to a date in the format YYYY-MM-DD. */
export function shiftDate(date: string, dayCount: number): string {
  return formatUtcDate(addHours(new Date(date), dayCount * 24));
}

/** Returns the local date, or the previous one before RELEASE_HOUR on the local clock. */
export function getPickDate(now: Date, timeZone: string): string {
  const localTime = addMinutes(now, tzOffset(timeZone, now));
  return formatUtcDate(addHours(localTime, -RELEASE_HOUR));
}

/** Returns the instant at which the pick of `date` becomes current. */
export function getReleaseTime(date: string, timeZone: string): Date {
  const day = new Date(date);
  const releaseTime = new TZDate(
    day.getUTCFullYear(),
    day.getUTCMonth(),
    day.getUTCDate(),
    RELEASE_HOUR,
    timeZone,
  );
  return new Date(releaseTime.getTime());
}
