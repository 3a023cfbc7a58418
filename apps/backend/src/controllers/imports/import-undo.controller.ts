import { countBottles } from "@corkwell/domain/cellar-stock";
import { isWindowOrdered, type BottleFields } from "@corkwell/schemas/bottles";
import type { ImportRecord } from "@corkwell/schemas/imports";
import { isDeepStrictEqual } from "node:util";
import type { BottleRow } from "../../database/schema/cellar";
import type { UndoLog } from "../../database/schema/imports";
import { createNotFoundError } from "../../http/api-error";
import type { CoreServices } from "../../services/core-services";
import { editBottleRow, listBottleRows, saveBottleRows } from "../cellar/bottle-batches.controller";
import { TOMBSTONE_FIELDS } from "../cellar/bottles.controller";
import { writeCellar, type CellarWrite } from "../cellar/cellar-writes.controller";
import { listPlaces, markPlacesChanged } from "../cellar/places.controller";
import { assertBottleCapacity } from "../membership/plan-limits.controller";
import type { Actor } from "../accounts/sessions.controller";

/** Returns the household's latest import, unless it is undone. */
export async function findLatestImport(
  { database }: CoreServices,
  actor: Actor,
): Promise<ImportRecord | null> {
  const record = await database
    .selectFrom("latestImports")
    .select(["id", "wineCount", "bottleCount", "updatedCount", "createdAt"])
    .where("householdId", "=", actor.householdId)
    .where("undoLog", "is not", null)
    .executeTakeFirst();
  return record ? { ...record, createdAt: record.createdAt.toISOString() } : null;
}

/** Bottles that were added to the row after the import stay. */
function removeImportedStock(
  write: CellarWrite,
  row: BottleRow,
  importedQuantity: number,
): BottleRow {
  const quantity = row.quantity - importedQuantity;
  if (quantity > 0) return editBottleRow(write, row, { quantity });
  return { ...editBottleRow(write, row, TOMBSTONE_FIELDS), deletedAt: write.now };
}

/** A field that was edited after the import keeps its value. */
function restoreFields(
  write: CellarWrite,
  row: BottleRow,
  { before, after }: UndoLog["updatedRows"][number],
  placeIds: string[],
): BottleRow {
  const untouchedNames = (Object.keys(after) as (keyof BottleFields)[]).filter((name) =>
    isDeepStrictEqual(row[name], after[name]),
  );
  const changes: Partial<BottleFields> = Object.fromEntries(
    untouchedNames.map((name) => [name, before[name]]),
  );
  if (changes.placeId && !placeIds.includes(changes.placeId)) changes.placeId = null;
  const { windowFrom, windowTo, ...otherChanges } = changes;
  return editBottleRow(
    write,
    row,
    isWindowOrdered({ ...row, ...changes }) ? changes : otherChanges,
  );
}

async function deleteEmptyPlaces(write: CellarWrite, placeIds: string[]): Promise<void> {
  if (placeIds.length === 0) return;
  await write.transaction
    .updateTable("places")
    .set({ deletedAt: write.now })
    .where("id", "in", placeIds)
    .where("householdId", "=", write.householdId)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom("bottles").select("bottles.id").whereRef("placeId", "=", "places.id"))),
    )
    .execute();
  await markPlacesChanged(write);
}

export function undoImport(services: CoreServices, actor: Actor, importId: string): Promise<void> {
  return writeCellar(services, actor.householdId, async (write) => {
    const { transaction, householdId } = write;
    const { undoLog } = await transaction
      .selectFrom("latestImports")
      .select("undoLog")
      .where("householdId", "=", householdId)
      .where("id", "=", importId)
      .executeTakeFirstOrThrow(() => createNotFoundError("Import", importId));
    if (!undoLog) return;

    const rowsById = new Map(
      (await listBottleRows(transaction, householdId)).map((row) => [row.id, row]),
    );
    const placeIds = (await listPlaces(transaction, householdId)).map(({ id }) => id);
    const removedRows = undoLog.addedRows.flatMap(({ id, quantity }) => {
      const row = rowsById.get(id);
      return row ? [removeImportedStock(write, row, quantity)] : [];
    });
    const restoredRows = undoLog.updatedRows.flatMap((update) => {
      const row = rowsById.get(update.id);
      return row ? [restoreFields(write, row, update, placeIds)] : [];
    });
    const changedRows = [...removedRows, ...restoredRows];
    const storedRows = changedRows.flatMap(({ id }) => rowsById.get(id) ?? []);
    await assertBottleCapacity(write, countBottles(changedRows) - countBottles(storedRows));
    await saveBottleRows(write, changedRows);
    await deleteEmptyPlaces(write, undoLog.addedPlaceIds);
    await transaction
      .updateTable("latestImports")
      .set({ undoLog: null })
      .where("householdId", "=", householdId)
      .execute();
  });
}
