export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

/** Returns a client's `timestamp`, or the server's time if it is absent or in the future. */
export function clampToNow(clock: Clock, timestamp: string | undefined): Date {
  const now = clock.getNow();
  return timestamp && new Date(timestamp) < now ? new Date(timestamp) : now;
}
