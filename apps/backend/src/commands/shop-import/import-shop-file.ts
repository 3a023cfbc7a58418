import { sql } from "kysely";
import type { Database } from "../../database/connection";
import { migrateDatabase } from "../../database/migrate";
import type { ShopRow } from "../../database/schema/discover";
import { planImport, type ImportStep } from "./plan-import";
import { readShopGeoJson } from "./read-shop-geojson";
import { readShopTable } from "./read-shop-table";
import type { ShopEntry } from "./shop-entries";

const BATCH_SIZE = 2000;

export interface ImportReport {
  steps: ImportStep[];
  ignoredHeaders: string[];
}

async function upsertShops(transaction: Database, shops: readonly ShopRow[]): Promise<void> {
  for (let offset = 0; offset < shops.length; offset += BATCH_SIZE) {
    await transaction
      .insertInto("shops")
      .values(shops.slice(offset, offset + BATCH_SIZE))
      .onConflict((conflict) =>
        conflict.column("id").doUpdateSet(({ ref }) => ({
          externalId: ref("excluded.externalId"),
          name: ref("excluded.name"),
          lat: ref("excluded.lat"),
          lng: ref("excluded.lng"),
          address: ref("excluded.address"),
          hoursText: ref("excluded.hoursText"),
          featured: ref("excluded.featured"),
        })),
      )
      .execute();
  }
}

/** Writes nothing, so it does not migrate a new database either. */
async function previewImport(database: Database, entries: ShopEntry[]): Promise<ImportStep[]> {
  const tables = await database.introspection.getTables();
  const isMigrated = tables.some(({ name }) => name === "shops");
  return planImport(
    entries,
    isMigrated ? await database.selectFrom("shops").selectAll().execute() : [],
  );
}

async function applyImport(database: Database, entries: ShopEntry[]): Promise<ImportStep[]> {
  await migrateDatabase(database);
  return database.transaction().execute(async (transaction) => {
    // Blocks concurrent imports and edits. Readers and new follows are not blocked.
    await sql`lock table shops in share row exclusive mode`.execute(transaction);
    const steps = planImport(entries, await transaction.selectFrom("shops").selectAll().execute());
    await upsertShops(
      transaction,
      steps.flatMap((step) =>
        step.action === "create" || step.action === "update" ? [step.shop] : [],
      ),
    );
    return steps;
  });
}

export async function importShopFile(
  database: Database,
  file: { name: string; bytes: Uint8Array },
  { isDryRun }: { isDryRun: boolean },
): Promise<ImportReport> {
  const { entries, ignoredHeaders } = /\.(geo)?json$/i.test(file.name)
    ? { entries: readShopGeoJson(file.bytes), ignoredHeaders: [] }
    : await readShopTable(file.bytes);
  const steps = await (isDryRun ? previewImport : applyImport)(database, entries);
  return { steps, ignoredHeaders };
}
