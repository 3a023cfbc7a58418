import { sql, type Kysely } from "kysely";

export async function createBillingTables(database: Kysely<unknown>): Promise<void> {
  await sql``.execute(database);
}
