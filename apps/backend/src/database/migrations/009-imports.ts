import { sql, type Kysely } from "kysely";

export async function createImportTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table latest_imports (
      household_id uuid primary key references households on delete cascade,
      id uuid not null,
      wine_count integer not null,
      bottle_count integer not null,
      updated_count integer not null,
      undo_log jsonb,
      created_at timestamptz not null
    );
  `.execute(database);
}
