import type { BottleFields } from "@corkwell/schemas/bottles";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import type { BottleRow } from "../../database/schema/cellar";
import { getColumnName } from "./bottles.controller";
import type { CellarWrite } from "./cellar-writes.controller";

export function listBottleRows(database: Database, householdId: string): Promise<BottleRow[]> {
  return database
    .selectFrom("bottles")
    .selectAll()
    .where("householdId", "=", householdId)
    .where("deletedAt", "is", null)
    .execute();
}

/** Returns `row` with `changes` applied and stamped, for `saveBottleRows`. */
export function editBottleRow(
  { version, now }: CellarWrite,
  row: BottleRow,
  changes: Partial<BottleFields>,
): BottleRow {
  const writeTimes = Object.fromEntries(
    Object.keys(changes).map((field) => [field, now.getTime()]),
  );
  return {
    ...row,
    ...changes,
    broughtQuantity: Math.min(row.broughtQuantity, row.quantity),
    version,
    updatedAt: now,
    fieldWriteTimes: { ...row.fieldWriteTimes, ...writeTimes },
  };
}

/** Inserts or replaces `rows`. One JSON parameter avoids PostgreSQL's limit of 65,535 parameters. */
export async function saveBottleRows(
  { transaction }: CellarWrite,
  rows: BottleRow[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]).map(
    (field) => [field as keyof BottleRow, getColumnName(field)] as const,
  );
  const records = rows.map((row) =>
    Object.fromEntries(columns.map(([field, column]) => [column, row[field]])),
  );
  const assignments = columns.map(
    ([, column]) => sql`${sql.ref(column)} = excluded.${sql.ref(column)}`,
  );
  await sql`
    insert into bottles select * from json_populate_recordset(null::bottles, ${JSON.stringify(records)})
    on conflict (id) do update set ${sql.join(assignments)}
  `.execute(transaction);
}
