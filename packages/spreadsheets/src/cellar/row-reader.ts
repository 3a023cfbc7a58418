import type { ImportField } from "@corkwell/schemas/imports";
import type { Column } from "./columns";
import { unescapeFormula } from "./formula-escape";

const EMPTY_PLACEHOLDER =
  /^(\(?(unknown|n\/a|none|null|inconnue?|unbekannt|sconosciuto|desconocido)\)?|#n\/a|[-–—?]+)$/i;
const MAX_PARSED_LENGTH = 200;

/** Reads the cells of one row by field, and collects the values that could not be parsed. */
export class RowReader {
  readonly unreadValues: string[] = [];
  /** Set on a row of our own export, whose values are exact and hold no placeholders. */
  readonly exportedId: string | null;

  constructor(
    private readonly cells: string[],
    private readonly columnsByField: Map<ImportField, Column[]>,
  ) {
    this.exportedId = cells[columnsByField.get("id")?.[0]?.index ?? -1]?.toLowerCase() || null;
  }

  private cleanText(cell: string): string {
    return unescapeFormula(this.exportedId ? cell : cell.replace(/[^\S\n]+/g, " "));
  }

  /** Lists the non-empty cells of `field`, the preferred column first. */
  listCells(field: ImportField): { text: string; header: string }[] {
    return (this.columnsByField.get(field) ?? [])
      .map(({ index, header }) => ({ text: this.cleanText(this.cells[index] ?? ""), header }))
      .filter(({ text }) => text !== "" && (this.exportedId || !EMPTY_PLACEHOLDER.test(text)));
  }

  getText(field: ImportField): string {
    return this.listCells(field)[0]?.text ?? "";
  }

  joinTexts(field: ImportField, separator: string): string {
    return this.listCells(field)
      .map(({ text }) => text)
      .join(separator);
  }

  keepAsText(field: ImportField): void {
    const [cell] = this.listCells(field);
    if (cell) this.unreadValues.push(`${cell.header}: ${cell.text}`);
  }

  /** Returns null for an empty cell, and for one that `parseText` cannot read. */
  parseValue<Value>(
    field: ImportField,
    parseText: (text: string, header: string) => Value | null | undefined,
  ): Value | null {
    const [cell] = this.listCells(field);
    if (!cell) return null;
    const value =
      cell.text.length > MAX_PARSED_LENGTH ? undefined : parseText(cell.text, cell.header);
    if (value === undefined) this.keepAsText(field);
    return value ?? null;
  }
}
