/**
 * Text that a spreadsheet would evaluate. The export prefixes it with an apostrophe. Leading
 * apostrophes are part of the pattern, so that removing one restores any text exactly.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
