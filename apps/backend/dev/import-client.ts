import type { ImportResult } from "@corkwell/schemas/imports";
import type { ApiClient } from "./api-client";

export function importFile(
  client: ApiClient,
  content: string | Uint8Array,
  query: Record<string, string> = {},
): Promise<ImportResult> {
  const form = new FormData();
  form.append("file", new File([Buffer.from(content)], "cellar.csv"));
  return client.fetchBody("POST", `/bottles/import?${new URLSearchParams(query)}`, form);
}
