import {
  MAX_IMPORT_BYTES,
  type ImportField,
  type ImportRecord,
  type ImportResult,
} from "@corkwell/schemas/imports";
import type { PickedDocument } from "../device/documents";
import { ApiError } from "./api-error";
import type { ApiClient } from "./client";

const LIST_LIMIT = 50;
const TRANSFER_TIMEOUT_MS = 120_000;

export interface ImportRequest {
  importId: string;
  file: PickedDocument;
  columns?: ImportField[];
  sheetName?: string;
}

export async function sendImport(
  api: ApiClient,
  { file, columns, ...options }: ImportRequest,
  dryRun: boolean,
): Promise<ImportResult> {
  if ((file.byteCount ?? 0) > MAX_IMPORT_BYTES) {
    throw new ApiError({
      kind: "http",
      status: 413,
      code: "payload_too_large",
      message: `byteCount ${file.byteCount} exceeds ${MAX_IMPORT_BYTES}`,
    });
  }
  const query = { ...options, dryRun, columns: columns?.join(","), listLimit: LIST_LIMIT };
  return api.upload({ path: "/bottles/import", query, file, timeoutMs: TRANSFER_TIMEOUT_MS });
}

export function getLatestImport(api: ApiClient): Promise<{ latestImport: ImportRecord | null }> {
  return api.request({ path: "/imports/latest" });
}

export function undoImport(api: ApiClient, importId: string): Promise<void> {
  return api.request({ method: "POST", path: `/imports/${importId}/undo`, isRepeatable: true });
}

export async function downloadCellarCsv(api: ApiClient): Promise<string> {
  const text = await api.request<string>({
    path: "/bottles/export",
    responseType: "text",
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  // Decoding a response may drop the byte order mark, which Excel needs in order to read UTF-8.
  return text.replace(/^\ufeff?/, "\ufeff");
}
