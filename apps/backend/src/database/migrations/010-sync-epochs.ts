import { sql, type Kysely } from "kysely";

export async function addSyncEpochs(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table households add column sync_epoch uuid not null default gen_random_uuid();
  `.execute(database);
}
