import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { checkConnection } from "../database/client";
import { createDatabase, createPool } from "../database/connection";
import { exitWithError } from "../exit";
import { createLogger } from "../services/logger";
import { importShopFile, type ImportReport } from "./shop-import/import-shop-file";
import type { ImportStep } from "./shop-import/plan-import";

const USAGE = `Usage: DATABASE_URL=postgres://... npm run shops:import -- FILE [--dry-run]

FILE is an OpenStreetMap export (.geojson, .json) or a table (.csv, .tsv, .xlsx) with the columns
name, lat, lng and optionally id, address, hours, featured (wines separated by "|").`;

function printReport({ steps, ignoredHeaders }: ImportReport, isDryRun: boolean): void {
  if (ignoredHeaders.length > 0) console.error(`Ignored columns: ${ignoredHeaders.join(", ")}`);
  for (const step of steps) {
    if (step.action === "reject") {
      console.error(`${step.source}: ${step.error}`);
    } else if (isDryRun && step.action !== "keep") {
      const { id, ...fields } = step.shop;
      console.log(`${step.action} ${JSON.stringify(fields)}`);
    }
  }
  const countSteps = (action: ImportStep["action"]): number =>
    steps.filter((step) => step.action === action).length;
  console.log(
    `${countSteps("create")} created, ${countSteps("update")} updated, ` +
      `${countSteps("keep")} unchanged, ${countSteps("reject")} rejected` +
      (isDryRun ? " (dry run: nothing was written)" : ""),
  );
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { "dry-run": { type: "boolean" }, help: { type: "boolean" } },
  });
  if (values.help) return console.log(USAGE);
  // Without the "--" separator, npm consumes --dry-run and sets npm_config_dry_run instead.
  const isDryRun = values["dry-run"] ?? process.env.npm_config_dry_run === "true";
  const [fileName] = positionals;
  const { DATABASE_URL: databaseUrl, INIT_CWD: workingDirectory = "." } = process.env;
  if (!fileName || positionals.length > 1) throw new Error(`Expected one FILE.\n${USAGE}`);
  if (!databaseUrl) throw new Error(`DATABASE_URL is not set.\n${USAGE}`);

  const bytes = await readFile(resolve(workingDirectory, fileName));
  await checkConnection(databaseUrl);
  const database = createDatabase(createPool(databaseUrl, createLogger("error")));
  try {
    const report = await importShopFile(database, { name: fileName, bytes }, { isDryRun });
    printReport(report, isDryRun);
    if (report.steps.some(({ action }) => action === "reject")) process.exitCode = 1;
  } finally {
    await database.destroy();
  }
}

main().catch(exitWithError);
