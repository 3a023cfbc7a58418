import {
  readCellarFile,
  type CellarFile,
  type CellarFileOptions,
} from "@corkwell/spreadsheets/cellar/read-cellar-file";
import { TableError, type TableErrorCode } from "@corkwell/spreadsheets/table-error";

export interface ReadTask {
  bytes: Uint8Array;
  options: CellarFileOptions;
}

/** A TableError is returned as data, because an Error loses its `code` between threads. */
export type ReadResult = { file: CellarFile } | { code: TableErrorCode; message: string };

export default async function runReadTask({ bytes, options }: ReadTask): Promise<ReadResult> {
  try {
    return { file: await readCellarFile(bytes, options) };
  } catch (error) {
    if (!(error instanceof TableError)) throw error;
    return { code: error.code, message: error.message };
  }
}
