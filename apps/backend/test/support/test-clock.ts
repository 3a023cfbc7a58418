import type { Duration } from "date-fns";
import { milliseconds } from "date-fns/milliseconds";

export const START_TIME = "2027-01-08T12:00:00.000Z";

/** A clock that moves only when a test moves it. */
export function createTestClock() {
  let time = Date.parse(START_TIME);
  return {
    getNow: () => new Date(time),
    /** Returns the current time plus `offset` as an ISO timestamp. */
    getTimestamp: (offset: Duration = {}) => new Date(time + milliseconds(offset)).toISOString(),
    setTime(timestamp: string | Date) {
      time = new Date(timestamp).getTime();
    },
    advanceTime(duration: Duration) {
      time += milliseconds(duration);
    },
  };
}
