/** Returns "Maria", "Maria and Jonas" or "Maria, Jonas and Priya". */
export function formatNames(names: readonly string[]): string {
  return [names.slice(0, -1).join(", "), names.at(-1)].filter(Boolean).join(" and ");
}
