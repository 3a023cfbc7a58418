import { readFileSync } from "node:fs";
import { join } from "node:path";
import { signUpDevClient } from "../apps/backend/dev/api-client";
import { startBackendProcess } from "../apps/backend/dev/backend-process";
import { importFile } from "../apps/backend/dev/import-client";
import { printTable } from "../benchmarks/support/measure";
import { readJsonLines } from "./support/json-lines";

const directory = join(process.argv[2]!, "evaluation/imports");
const manifest = readJsonLines<{ file: string; bottleCount: number }>(directory, "manifest.jsonl");

const backend = await startBackendProcess();
try {
  const rows = [];
  for (const { file, bottleCount } of manifest) {
    const client = await signUpDevClient(backend.url);
    await client.purchasePlan("sommelier");
    const result = await importFile(client, readFileSync(join(directory, file)));
    rows.push({
      file,
      expected: bottleCount,
      stored: (await client.getAccount()).usage.bottleCount,
      "skipped rows": result.skippedRowCount,
      "unknown colours": result.reviewCount,
      "unread values": result.unreadValues.length,
    });
  }
  printTable("Bottles per file", rows);
  if (rows.some(({ expected, stored }) => expected !== stored)) process.exitCode = 1;
} finally {
  await backend.stop();
}
