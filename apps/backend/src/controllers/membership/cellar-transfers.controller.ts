import { getPlaceNameKey } from "@corkwell/domain/places";
import { randomUUID } from "node:crypto";
import type { BottleRow } from "../../database/schema/cellar";
import { editBottleRow, listBottleRows, saveBottleRows } from "../cellar/bottle-batches.controller";
import type { CellarWrite } from "../cellar/cellar-writes.controller";
import { listPlaces, markPlacesChanged } from "../cellar/places.controller";

async function mergePlaces(sourceHouseholdId: string, target: CellarWrite): Promise<void> {
  const { transaction, householdId } = target;
  const targetPlaces = await listPlaces(transaction, householdId);
  for (const place of await listPlaces(transaction, sourceHouseholdId)) {
    const samePlace = targetPlaces.find(
      ({ name }) => getPlaceNameKey(name) === getPlaceNameKey(place.name),
    );
    if (!samePlace) continue;
    for (const table of ["bottles", "openings", "tastings"] as const) {
      await transaction
        .updateTable(table)
        .set({ placeId: samePlace.id })
        .where("placeId", "=", place.id)
        .execute();
    }
    await transaction.deleteFrom("places").where("id", "=", place.id).execute();
  }
  await transaction
    .updateTable("places")
    .set({ householdId })
    .where("householdId", "=", sourceHouseholdId)
    .execute();
  await markPlacesChanged(target);
}

/** Moves a whole cellar into `target`, whatever its limit, and records that `userId` brought it. */
export async function mergeCellar(
  sourceHouseholdId: string,
  target: CellarWrite,
  userId: string,
): Promise<void> {
  const { transaction, householdId, version } = target;
  await mergePlaces(sourceHouseholdId, target);
  await transaction
    .deleteFrom("departedBottles")
    .where("householdId", "=", householdId)
    .where(
      "id",
      "in",
      transaction.selectFrom("bottles").select("id").where("householdId", "=", sourceHouseholdId),
    )
    .execute();
  await transaction
    .updateTable("bottles")
    .set(({ ref }) => ({
      householdId,
      version,
      broughtBy: userId,
      broughtQuantity: ref("quantity"),
    }))
    .where("householdId", "=", sourceHouseholdId)
    .execute();
  await transaction
    .updateTable("openings")
    .set({ householdId, version })
    .where("householdId", "=", sourceHouseholdId)
    .execute();
  await transaction
    .updateTable("media")
    .set({ householdId })
    .where("householdId", "=", sourceHouseholdId)
    .execute();
}

/** Creates a place in `target` for each place that `rows` use. Returns the new ids by old id. */
async function copyPlaces(
  source: CellarWrite,
  target: CellarWrite,
  rows: BottleRow[],
): Promise<Map<string | null, string>> {
  const usedPlaceIds = new Set(rows.map(({ placeId }) => placeId));
  const copiedIds = new Map<string | null, string>();
  for (const { id, name } of await listPlaces(source.transaction, source.householdId)) {
    if (!usedPlaceIds.has(id)) continue;
    const copy = {
      id: randomUUID(),
      householdId: target.householdId,
      name,
      nameKey: getPlaceNameKey(name),
    };
    await target.transaction.insertInto("places").values(copy).execute();
    copiedIds.set(id, copy.id);
  }
  return copiedIds;
}

/** Moves what remains of the bottles that `userId` brought. Stock added to those rows stays. */
export async function takeBroughtBottles(
  source: CellarWrite,
  target: CellarWrite,
  userId: string,
): Promise<void> {
  const { transaction } = source;
  const rows = (await listBottleRows(transaction, source.householdId)).filter(
    (row) => row.broughtBy === userId && row.broughtQuantity > 0 && row.quantity > 0,
  );
  const placeIds = await copyPlaces(source, target, rows);
  const changedRows = rows.flatMap((row) => {
    const takenRow = {
      ...row,
      householdId: target.householdId,
      version: target.version,
      placeId: placeIds.get(row.placeId) ?? null,
    };
    const remainingQuantity = row.quantity - row.broughtQuantity;
    if (remainingQuantity <= 0) return [takenRow];
    return [
      { ...takenRow, id: randomUUID(), quantity: row.broughtQuantity },
      { ...editBottleRow(source, row, { quantity: remainingQuantity }), broughtBy: null },
    ];
  });
  await saveBottleRows(target, changedRows);

  const takenRows = transaction.selectFrom("bottles").where("householdId", "=", target.householdId);
  await transaction
    .insertInto("departedBottles")
    .columns(["id", "householdId", "version"])
    .expression(
      takenRows.select(({ val }) => [
        "id",
        val(source.householdId).as("householdId"),
        val(source.version).as("version"),
      ]),
    )
    .execute();
  await transaction
    .updateTable("media")
    .set({ householdId: target.householdId })
    .where("key", "in", takenRows.select("labelImageKey"))
    .execute();
}
