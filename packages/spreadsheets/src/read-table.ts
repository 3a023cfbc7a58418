import iconv from "iconv-lite";
import { chardet } from "jschardet";
import Papa from "papaparse";
import { readWorkbook } from "./read-workbook";
import { TableError } from "./table-error";

const ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "windows-1252"];
const DELIMITERS = [",", ";", "\t", "|"];
const MAX_HEADER_ROW_NUMBER = 30;
const MAX_COLUMN_COUNT = 300;
/** The row count of an Excel sheet, all of which a CSV file can contain as empty rows. */
const MAX_LINE_COUNT = 1_048_576;
const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);
const HTML_START = /^\s*<(!doctype|\?xml|!--|html|head|meta|body|table|div)/i;

export interface TableRow {
  /** The row's number in a spreadsheet, counted from 1. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  headers: string[];
  /** The non-empty rows below the header. Cells are trimmed. */
  rows: TableRow[];
  /** The sheet that was read and all sheets that have a header. Null and empty for a text file. */
  sheetName: string | null;
  sheetNames: string[];
}

export interface TableOptions {
  isKnownHeader(header: string): boolean;
  maxRowCount: number;
  /** Defaults to the first sheet with the most known headers. */
  sheetName?: string;
}

function findBest<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? items[scores.indexOf(bestScore)] : undefined;
}

function scoreRow(cells: string[], { isKnownHeader }: TableOptions): number {
  return cells.length > MAX_COLUMN_COUNT ? 0 : new Set(cells.filter(isKnownHeader)).size;
}

/** The header is the row with the most known names, which skips a title above it. */
function findHeaderRow(rows: string[][], options: TableOptions): string[] | undefined {
  return findBest(rows.slice(0, MAX_HEADER_ROW_NUMBER), (cells) => scoreRow(cells, options));
}

function scoreHeader(rows: string[][], options: TableOptions): number {
  return scoreRow(findHeaderRow(rows, options) ?? [], options);
}

function parseText(text: string, options: TableOptions): string[][] {
  if (HTML_START.test(text)) throw new TableError("html_file", "The file is an HTML page, not CSV");
  const delimiter = findBest(DELIMITERS, (delimiter) =>
    scoreHeader(
      Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER, fastMode: false })
        .data,
      options,
    ),
  );
  if (!delimiter) return [];

  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  if (!errors[0]) return data;
  // Tab-separated exports often quote nothing, so their quotation marks are plain text.
  if (delimiter === "\t") return Papa.parse<string[]>(text, { delimiter, fastMode: true }).data;
  throw new TableError(
    "malformed_quotes",
    `Row ${(errors[0].row ?? 0) + 1} has an unmatched quotation mark`,
  );
}

export function decodeText(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length + 1,
  });
  if (!encoding) throw new TableError("unsupported_file", "The file is not CSV, TSV or xlsx");
  return iconv.decode(Buffer.from(bytes), encoding.replace(/-sig$/i, ""));
}

function normalizeLineBreaks(text: string): string {
  // The extra two elements are the empty text after a final line break and the first excess line.
  const lines = text.split(/\r\n?|\n/, MAX_LINE_COUNT + 2);
  if (lines.length === MAX_LINE_COUNT + 2)
    throw new TableError("too_many_rows", `The file has more than ${MAX_LINE_COUNT} lines`);
  return lines.join("\n");
}

function extractTable(allRows: string[][], options: TableOptions): Pick<Table, "headers" | "rows"> {
  const headerRow = findHeaderRow(allRows, options);
  if (!headerRow)
    throw new TableError(
      "header_not_found",
      `None of the first ${MAX_HEADER_ROW_NUMBER} rows has a known column header`,
    );

  const rows: TableRow[] = [];
  for (let index = allRows.indexOf(headerRow) + 1; index < allRows.length; index++) {
    const cells = (allRows[index] ?? []).map((cell) => cell.trim().normalize());
    if (cells.some(Boolean)) rows.push({ rowNumber: index + 1, cells });
    if (rows.length > options.maxRowCount)
      throw new TableError("too_many_rows", `The file has more than ${options.maxRowCount} rows`);
  }
  return { headers: headerRow.map((header) => header.trim()), rows };
}

/** Reads a CSV, TSV or xlsx file. Throws a TableError that names the cause if it is no table. */
export async function readTable(bytes: Uint8Array, options: TableOptions): Promise<Table> {
  if (!ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length))) {
    const text = normalizeLineBreaks(decodeText(bytes));
    return { ...extractTable(parseText(text, options), options), sheetName: null, sheetNames: [] };
  }
  const sheets = (await readWorkbook(bytes)).filter(({ rows }) => findHeaderRow(rows, options));
  const sheet =
    sheets.find(({ name }) => name === options.sheetName) ??
    findBest(sheets, ({ rows }) => scoreHeader(rows, options));
  return {
    ...extractTable(sheet?.rows ?? [], options),
    sheetName: sheet?.name ?? null,
    sheetNames: sheets.map(({ name }) => name),
  };
}
