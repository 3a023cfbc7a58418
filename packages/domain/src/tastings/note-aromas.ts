import { normalizeText } from "../text";

/** Covers every colour and style, so it discloses nothing about a blind wine. */
export const GENERIC_AROMAS = [
  "citrus",
  "apple",
  "peach",
  "red fruit",
  "black fruit",
  "floral",
  "herbs",
  "spice",
  "oak",
  "earth",
  "mineral",
  "honey",
];

export function formatAroma(aroma: string): string {
  return aroma.charAt(0).toUpperCase() + aroma.slice(1);
}

/** Matches `aroma` as whole words, also in the plural with "s". */
export function hasAroma(note: string, aroma: string): boolean {
  const paddedNote = ` ${normalizeText(note)} `;
  const normalizedAroma = normalizeText(aroma);
  return [` ${normalizedAroma} `, ` ${normalizedAroma}s `].some((phrase) =>
    paddedNote.includes(phrase),
  );
}

/**
 * Appends `aroma` to `note` as a comma-separated item, or removes that item. An aroma inside a
 * longer phrase is left unchanged, so that typed text is never deleted.
 */
export function toggleAroma(note: string, aroma: string): string {
  if (hasAroma(note, aroma)) {
    return note
      .split("\n")
      .map((line) => removeListItem(line, aroma))
      .join("\n")
      .trim();
  }
  const trimmedNote = note.replace(/[\s,]+$/, "");
  if (trimmedNote === "") return formatAroma(aroma);
  if (/[.!?]$/.test(trimmedNote)) return `${trimmedNote}\n${formatAroma(aroma)}`;
  return `${trimmedNote}, ${aroma.toLowerCase()}`;
}

function removeListItem(line: string, item: string): string {
  return line
    .split(",")
    .filter((candidate) => normalizeText(candidate) !== normalizeText(item))
    .join(",")
    .trim();
}
