import {
  BOTTLE_DEFAULTS,
  MAX_QUANTITY,
  type Bottle,
  type BottleFields,
  type StockAddition,
  type StockMove,
} from "@corkwell/schemas/bottles";
import { max } from "date-fns/max";
import { randomUUID } from "node:crypto";
import type { BottleRow, OpeningRow } from "../../database/schema/cellar";
import { ApiError, createNotFoundError, createValidationError } from "../../http/api-error";
import { clampToNow } from "../../services/clock";
import type { CoreServices } from "../../services/core-services";
import { findBottleRow, pickWineSummary, serializeBottle } from "./bottles.controller";
import { claimOperation, writeCellar, type CellarWrite } from "./cellar-writes.controller";
import { clampBroughtQuantity, moveBroughtQuantity } from "../membership/brought-stock.controller";
import { resolvePlaceId } from "./places.controller";
import { assertBottleCapacity } from "../membership/plan-limits.controller";
import type { Actor } from "../accounts/sessions.controller";

/** Applies `changes`, also to a tombstone. Edits older than `changedAt` then lose to them. */
function applyChanges(
  { transaction, version }: CellarWrite,
  row: BottleRow,
  changes: Partial<BottleFields>,
  changedAt: Date,
): Promise<BottleRow> {
  const fieldWriteTimes = { ...row.fieldWriteTimes };
  for (const field of Object.keys(changes) as (keyof BottleFields)[]) {
    fieldWriteTimes[field] = Math.max(fieldWriteTimes[field] ?? 0, changedAt.getTime());
  }
  return transaction
    .updateTable("bottles")
    .set({
      ...changes,
      fieldWriteTimes,
      version,
      updatedAt: max([row.updatedAt, changedAt]),
      deletedAt: null,
    })
    .where("id", "=", row.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function adjustQuantity(
  write: CellarWrite,
  row: BottleRow,
  delta: number,
  changedAt: Date,
): Promise<BottleRow> {
  const quantity = row.quantity + delta;
  if (quantity < 0 || quantity > MAX_QUANTITY) {
    throw new ApiError(
      409,
      "quantity_out_of_range",
      `quantity ${quantity} is outside 0 to ${MAX_QUANTITY}`,
    );
  }
  return applyChanges(write, row, { quantity }, changedAt);
}

/** Adds a row for the bottle of `opening` if its own row is full or has left with a member. */
export async function returnOpenedBottle(
  write: CellarWrite,
  actor: Actor,
  opening: OpeningRow,
  returnedAt: Date,
): Promise<void> {
  const { transaction, householdId, version } = write;
  const row = await transaction
    .selectFrom("bottles")
    .selectAll()
    .where("id", "=", opening.bottleId)
    .where("householdId", "=", householdId)
    .executeTakeFirst();
  if (row?.deletedAt) {
    await applyChanges(
      write,
      row,
      { quantity: 1, labelImageKey: opening.labelImageKey },
      returnedAt,
    );
    return;
  }
  if (row && row.quantity < MAX_QUANTITY) {
    await adjustQuantity(write, row, 1, returnedAt);
    return;
  }
  await transaction
    .insertInto("bottles")
    .values({
      ...BOTTLE_DEFAULTS,
      ...pickWineSummary(opening),
      id: randomUUID(),
      householdId,
      version,
      quantity: 1,
      currency: actor.currency,
      createdAt: returnedAt,
      updatedAt: returnedAt,
    })
    .execute();
}

/** A replay succeeds even if the row has been deleted since the first attempt. */
async function startStockOperation(
  { transaction }: CellarWrite,
  actor: Actor,
  bottleId: string,
  operationId: string,
): Promise<{ row: BottleRow; isReplay: boolean }> {
  const row = await findBottleRow(transaction, actor.householdId, bottleId);
  const isReplay = !(await claimOperation(transaction, actor.userId, operationId));
  if (!row || (row.deletedAt && !isReplay)) throw createNotFoundError("Bottle", bottleId);
  return { row, isReplay };
}

export function addStock(
  services: CoreServices,
  actor: Actor,
  bottleId: string,
  addition: StockAddition,
): Promise<Bottle> {
  return writeCellar(services, actor.householdId, async (write) => {
    const { row, isReplay } = await startStockOperation(
      write,
      actor,
      bottleId,
      addition.operationId,
    );
    if (isReplay) return serializeBottle(row);
    await assertBottleCapacity(write, addition.quantity);
    await clampBroughtQuantity(write, row);
    const addedAt = clampToNow(services.clock, addition.addedAt);
    return serializeBottle(await adjustQuantity(write, row, addition.quantity, addedAt));
  });
}

async function transferStock(
  write: CellarWrite,
  source: BottleRow,
  target: BottleRow | undefined,
  move: StockMove,
  movedAt: Date,
): Promise<BottleRow[]> {
  const { quantity } = move;
  const destination = { placeId: await resolvePlaceId(write, move.placeId), bin: move.bin };
  if (target && !target.deletedAt) {
    await moveBroughtQuantity(write, source, target, quantity);
    return [
      await adjustQuantity(write, source, -quantity, movedAt),
      await adjustQuantity(write, target, quantity, movedAt),
    ];
  }
  if (quantity === source.quantity)
    return [await applyChanges(write, source, destination, movedAt)];

  const remainder = await adjustQuantity(write, source, -quantity, movedAt);
  const splitRow = {
    ...remainder,
    ...destination,
    id: move.targetBottleId,
    quantity,
    broughtQuantity: 0,
  };
  await write.transaction
    .insertInto("bottles")
    .values(splitRow)
    .onConflict((conflict) =>
      conflict
        .column("id")
        .doUpdateSet(splitRow)
        .where("bottles.householdId", "=", write.householdId),
    )
    .execute();
  await moveBroughtQuantity(write, source, splitRow, quantity);
  return [remainder, splitRow];
}

/** Returns the source row, followed by the target row if there is one. */
export function moveStock(
  services: CoreServices,
  actor: Actor,
  bottleId: string,
  move: StockMove,
): Promise<Bottle[]> {
  if (move.targetBottleId === bottleId)
    throw createValidationError({ targetBottleId: "Expected an id other than the source's" });
  return writeCellar(services, actor.householdId, async (write) => {
    const { row, isReplay } = await startStockOperation(write, actor, bottleId, move.operationId);
    const target = await findBottleRow(write.transaction, actor.householdId, move.targetBottleId);
    if (isReplay) return (target ? [row, target] : [row]).map(serializeBottle);
    const rows = await transferStock(
      write,
      row,
      target,
      move,
      clampToNow(services.clock, move.movedAt),
    );
    return rows.map(serializeBottle);
  });
}
