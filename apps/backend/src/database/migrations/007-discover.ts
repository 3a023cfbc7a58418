import { sql, type Kysely } from "kysely";

export async function createDiscoverTables(database: Kysely<unknown>): Promise<void> {
  await sql``.execute(database);
}
