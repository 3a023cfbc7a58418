import { MAX_QUANTITY } from "@corkwell/schemas/bottles";
import {
  MAX_IMPORT_ROW_COUNT,
  type ImportOptions,
  type ImportResult,
  type RowIssue,
} from "@corkwell/schemas/imports";
import { readTable } from "../read-table";
import { groupColumnsByField, isKnownHeader, mapColumns } from "./columns";
import { findDecimalSeparator } from "./prices";
import { readWine, type ImportedWine } from "./read-wine";
import { RowReader } from "./row-reader";
import { findHistoryAdvice, isTotalRow, readStock } from "./stock-status";

const MAX_SAMPLE_LENGTH = 60;
const MAX_CELL_LENGTH = 4000;

export interface CellarEntry {
  rowNumber: number;
  /** The id of the bottle that a row of our own export describes. */
  exportedId: string | null;
  wine: ImportedWine;
}

export interface CellarFile extends Pick<
  ImportResult,
  "skippedRows" | "unreadValues" | "advice" | "columns" | "sheetName" | "sheetNames"
> {
  /** Includes entries with quantity 0, which can update an exported bottle but add nothing. */
  entries: CellarEntry[];
}

export interface CellarFileOptions extends Pick<ImportOptions, "columns" | "sheetName"> {
  currentYear: number;
  userCurrency: string;
}

/** Sums rows that differ only in quantity, as in an export with one row per bottle. */
function mergeEntries(entries: CellarEntry[]): CellarEntry[] {
  const mergedEntries: CellarEntry[] = [];
  const winesByKey = new Map<string, ImportedWine>();
  for (const entry of entries) {
    const { quantity, ...identity } = entry.wine;
    const key = JSON.stringify([entry.exportedId, identity]);
    const earlierWine = winesByKey.get(key);
    if (quantity > 0 && earlierWine?.quantity && earlierWine.quantity + quantity <= MAX_QUANTITY) {
      earlierWine.quantity += quantity;
    } else {
      winesByKey.set(key, entry.wine);
      mergedEntries.push(entry);
    }
  }
  return mergedEntries;
}

function findLayoutIssue(cells: string[], headers: string[]): string | null {
  if (cells.slice(headers.length).some(Boolean))
    return "It has more cells than the header. Look for a stray separator.";
  if (cells.every((cell, index) => cell === headers[index])) return "It repeats the header.";
  return isTotalRow(cells) ? "It is a total, not a wine." : null;
}

export async function readCellarFile(
  bytes: Uint8Array,
  options: CellarFileOptions,
): Promise<CellarFile> {
  const { headers, rows, ...sheets } = await readTable(bytes, {
    isKnownHeader,
    maxRowCount: MAX_IMPORT_ROW_COUNT,
    sheetName: options.sheetName,
  });
  const samples = headers.map(
    (_, index) =>
      rows.find(({ cells }) => cells[index])?.cells[index]?.slice(0, MAX_SAMPLE_LENGTH) ?? "",
  );
  const columns = mapColumns(headers, samples, options.columns);
  const usedColumns = columns.filter(({ field }) => field !== "ignored");
  const columnsByField = groupColumnsByField(usedColumns);
  const quantityColumn = columnsByField.get("quantity")?.[0];
  const priceIndex = columnsByField.get("price")?.[0]?.index ?? -1;
  const context = {
    ...options,
    decimalSeparator: findDecimalSeparator(rows.map(({ cells }) => cells[priceIndex] ?? "")),
  };
  const historyAdvice = findHistoryAdvice(headers);

  function readRow(cells: string[], row: RowReader): ReturnType<typeof readWine> {
    const oversizedColumn = usedColumns.find(
      ({ index }) => (cells[index] ?? "").length > MAX_CELL_LENGTH,
    );
    if (oversizedColumn) return { reason: `The ${oversizedColumn.field} column is too long.` };
    const reason = findLayoutIssue(cells, headers);
    if (reason) return { reason };
    const stock = readStock(
      row,
      quantityColumn ? (cells[quantityColumn.index] ?? "") : null,
      historyAdvice,
    );
    return "reason" in stock ? stock : readWine(row, stock.quantity, context);
  }

  const entries: CellarEntry[] = [];
  const skippedRows: RowIssue[] = [];
  const unreadValues: RowIssue[] = [];
  for (const { rowNumber, cells } of rows) {
    const row = new RowReader(cells, columnsByField);
    const result = readRow(cells, row);
    if ("reason" in result) {
      skippedRows.push({ rowNumber, reason: result.reason });
      continue;
    }
    entries.push({ rowNumber, exportedId: row.exportedId, wine: result.wine });
    unreadValues.push(
      ...row.unreadValues.map((value) => ({
        rowNumber,
        reason: `“${value}” is unclear, so it goes in the notes.`,
      })),
    );
  }

  return {
    ...sheets,
    entries: mergeEntries(entries),
    skippedRows,
    unreadValues,
    advice: entries.some(({ wine }) => wine.quantity > 0) ? null : historyAdvice,
    columns: columns.map(({ index, header, field }) => ({
      header: header.slice(0, MAX_SAMPLE_LENGTH),
      field,
      sample: samples[index] ?? "",
    })),
  };
}
