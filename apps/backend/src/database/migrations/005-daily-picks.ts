import { sql, type Kysely } from "kysely";

export async function createDailyPickTables(database: Kysely<unknown>): Promise<void> {
  await sql``.execute(database);
}
