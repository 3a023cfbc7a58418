import { unzipSync } from "fflate";
import { createRequire } from "node:module";
import { Piscina } from "piscina";
import { TableError } from "./table-error";

const MAX_UNCOMPRESSED_BYTES = 200 * 1024 * 1024;
const MAX_HEAP_MEGABYTES = 512;
const TIMEOUT_MS = 30_000;

/** A small workbook can declare billions of cells, so it is read in a thread with a heap limit. */
const readerPool = new Piscina<Blob, { sheet: string; data: unknown[][] }[]>({
  filename: createRequire(import.meta.url).resolve("read-excel-file/node"),
  minThreads: 0,
  maxThreads: 1,
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
});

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
    const sheets = await readerPool.run(new Blob([new Uint8Array(bytes)]), {
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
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
