import { sql, type Kysely } from "kysely";

export async function createTastingTables(database: Kysely<unknown>): Promise<void> {
  await sql``.execute(database);
}
