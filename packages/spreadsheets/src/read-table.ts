import chardet from "chardet";
import iconv from "iconv-lite";
import Papa from "papaparse";

export interface TableRow {
  /** 1-based, as a spreadsheet program shows it. */
  rowNumber: number;
  cells: string[];
}

/** The file cannot be read as a table. The message names the cause. */
export class TableFormatError extends Error {}

export function decodeText(bytes: Buffer): string {
  return iconv.decode(bytes, chardet.detect(bytes) ?? "utf8");
}

/** Returns the non-blank rows of a CSV or TSV file, with trimmed cells. */
export function readCsvTable(bytes: Buffer): TableRow[] {
  const text = decodeText(bytes);
  // Blank lines distort the delimiter guess, but the row numbers must count them.
  const { delimiter } = Papa.parse(text, { preview: 1, skipEmptyLines: "greedy" }).meta;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const quoteError = errors.find(({ type }) => type === "Quotes");
  if (quoteError) {
    throw new TableFormatError(`Row ${(quoteError.row ?? 0) + 1}: ${quoteError.message}`);
  }
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some(Boolean));
}
