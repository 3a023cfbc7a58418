import { sql, type Kysely } from "kysely";

export async function createTasteTables(database: Kysely<unknown>): Promise<void> {
  await sql``.execute(database);
}
