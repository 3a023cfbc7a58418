import { groupItems } from "@corkwell/domain/collections";
import { CURRENCIES } from "@corkwell/domain/money";
import { tokenizeText } from "@corkwell/domain/text";
import type { ImportField } from "@corkwell/schemas/imports";
import { HEADER_ALIASES } from "./header-aliases";

const MAX_HEADER_LENGTH = 80;

export interface Column {
  index: number;
  header: string;
  field: ImportField;
  /** Among the columns of one field, the lowest rank is preferred. */
  rank: number;
}

/** Ignores a unit or currency, as in "Size (ml)" and "Price EUR". */
export function getHeaderKey(header: string): string {
  const words = tokenizeText(header.slice(0, MAX_HEADER_LENGTH).replace(/[([][^)\]]*[)\]]/g, ""));
  return words.filter((word) => !CURRENCIES.includes(word.toUpperCase())).join("");
}

const ALIASES_BY_KEY = new Map(
  Object.entries(HEADER_ALIASES).flatMap(([field, aliases]) =>
    aliases.map(
      (alias, rank) => [getHeaderKey(alias), { field: field as ImportField, rank }] as const,
    ),
  ),
);

export function isKnownHeader(header: string): boolean {
  return ALIASES_BY_KEY.has(getHeaderKey(header));
}

/** Maps each header by its alias. A different entry in `chosenFields` wins, and ranks first. */
export function mapColumns(
  headers: string[],
  samples: string[],
  chosenFields: ImportField[] = [],
): Column[] {
  return headers.map((header, index) => {
    const key = getHeaderKey(header);
    // "Nombre" is a name in Spanish and a count in French.
    const isFrenchCount = key === "nombre" && /^\d{1,3}$/.test(samples[index] ?? "");
    const alias = ALIASES_BY_KEY.get(isFrenchCount ? "quantite" : key);
    const field = chosenFields[index] ?? alias?.field ?? "ignored";
    return { index, header, field, rank: field === alias?.field ? alias.rank : -1 };
  });
}

export function groupColumnsByField(columns: Column[]): Map<ImportField, Column[]> {
  return groupItems(
    columns.toSorted((left, right) => left.rank - right.rank),
    ({ field }) => field,
  );
}
