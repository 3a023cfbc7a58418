export const UNDO_PERIOD_MS = 24 * 60 * 60 * 1000;

export function isWithinUndoPeriod(openedAt: Date, undoneAt: Date): boolean {
  return undoneAt.getTime() - openedAt.getTime() <= UNDO_PERIOD_MS;
}
