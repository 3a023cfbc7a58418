import { readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";

import Papa from "papaparse";

export interface LwinRow {
  DISPLAY_NAME: string;
  PRODUCER_NAME: string;
  COUNTRY: string;
  REGION: string;
  COLOUR: string;
  TYPE: string;
}

/** Reads `<dataDirectory>/reference/<fileName>` and decompresses a ".gz" file. */
export function readReferenceText(dataDirectory: string, fileName: string): string {
  const content = readFileSync(path.join(dataDirectory, "reference", fileName));
  return (fileName.endsWith(".gz") ? gunzipSync(content) : content).toString("utf8");
}

export function readReferenceCsv<Row>(dataDirectory: string, fileName: string): Row[] {
  const csvText = readReferenceText(dataDirectory, fileName);
  return Papa.parse<Row>(csvText, { header: true, skipEmptyLines: true }).data;
}
