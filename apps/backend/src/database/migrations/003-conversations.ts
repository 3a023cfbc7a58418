import { sql, type Kysely } from "kysely";

export async function createConversationTables(database: Kysely<unknown>): Promise<void> {
  await sql``.execute(database);
}
