import { unzipSync } from "fflate";
import readExcelFile from "read-excel-file/node";
import { TableError } from "./table-error";

const MAX_UNCOMPRESSED_BYTES = 200 * 1024 * 1024;

export interface Sheet {
  name: string;
  rows: string[][];
}

function assertUncompressedSize(bytes: Uint8Array): void {
  let byteCount = 0;
  unzipSync(bytes, {
    filter(entry) {
      byteCount += entry.originalSize;
      return false;
    },
  });
  if (byteCount > MAX_UNCOMPRESSED_BYTES)
    throw new Error(`uncompressed size ${byteCount} exceeds ${MAX_UNCOMPRESSED_BYTES} bytes`);
}

function formatCell(cell: unknown): string {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? "");
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    assertUncompressedSize(bytes);
    const sheets = await readExcelFile(Buffer.from(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(formatCell)),
    }));
  } catch (error) {
    throw new TableError(
      "unsupported_file",
      `The file is not a readable xlsx workbook: ${(error as Error).message}`,
    );
  }
}
