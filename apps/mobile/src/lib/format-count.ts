/** Shared because `toLocaleString` creates a native formatter on each call in Hermes. */
const COUNT_FORMAT = new Intl.NumberFormat("en");

/** Returns "1 bottle" or "1,200 bottles". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${COUNT_FORMAT.format(count)} ${noun}${count === 1 ? "" : "s"}`;
}
