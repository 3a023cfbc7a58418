import { sql, type Kysely } from "kysely";

export async function createImportTables(database: Kysely<unknown>): Promise<void> {
  await sql``.execute(database);
}
