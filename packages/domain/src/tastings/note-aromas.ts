import { normalizeText } from "../text";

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
  const capitalizedAroma = aroma.charAt(0).toUpperCase() + aroma.slice(1);
  if (trimmedNote === "") return capitalizedAroma;
  if (/[.!?]$/.test(trimmedNote)) return `${trimmedNote}\n${capitalizedAroma}`;
  return `${trimmedNote}, ${aroma.toLowerCase()}`;
}

function removeListItem(line: string, item: string): string {
  return line
    .split(",")
    .filter((candidate) => normalizeText(candidate) !== normalizeText(item))
    .join(",")
    .trim();
}
