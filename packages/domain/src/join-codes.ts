/** Omits the look-alike characters 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const JOIN_CODE_ALPHABET = "34679ACDEFGHJKMNPQRTWXY";

/** `getRandomIndex(limit)` must return a uniformly random integer in [0, limit). */
export function generateJoinCode(
  length: number,
  getRandomIndex: (limit: number) => number,
): string {
  return Array.from({ length }, () =>
    JOIN_CODE_ALPHABET.charAt(getRandomIndex(JOIN_CODE_ALPHABET.length)),
  ).join("");
}

/** Returns `text` in upper case, without whitespace and hyphens. */
export function normalizeJoinCode(text: string): string {
  return text.replace(/[\s-]/g, "").toUpperCase();
}
