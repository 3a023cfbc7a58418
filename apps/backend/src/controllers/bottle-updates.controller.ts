import type { Bottle, BottleFields, BottleUpdate } from "@corkwell/schemas/bottles";
import { isWindowOrdered } from "@corkwell/schemas/bottles";
import { max } from "date-fns/max";
import { createValidationError } from "../http/api-error";
import { clampToNow } from "../services/clock";
import type { CoreServices } from "../services/core-services";
import { assertOwnMedia, getBottleRow, serializeBottle } from "./bottles.controller";
import { claimOperation, writeCellar } from "./cellar-writes.controller";
import { resolvePlaceId } from "./places.controller";
import { assertBottleCapacity } from "./plan-limits.controller";
import type { Actor } from "./sessions.controller";

export function updateBottle(
  services: CoreServices,
  actor: Actor,
  id: string,
  { updatedAt, operationId, ...fields }: BottleUpdate,
): Promise<Bottle> {
  return writeCellar(services, actor.householdId, async (write) => {
    const { transaction, householdId, version } = write;
    const row = await getBottleRow(transaction, householdId, id);
    if (!(await claimOperation(transaction, actor.userId, operationId)))
      return serializeBottle(row);

    const writeTime = clampToNow(services.clock, updatedAt).getTime();
    const entries = Object.entries(fields).filter(
      ([field]) => writeTime >= (row.fieldWriteTimes[field as keyof BottleFields] ?? 0),
    );
    const changes: Partial<BottleFields> = Object.fromEntries(entries);
    if (!isWindowOrdered({ ...row, ...changes }))
      throw createValidationError({ windowTo: "windowTo is before windowFrom" });
    await assertOwnMedia(transaction, householdId, changes.labelImageKey);
    await assertBottleCapacity(write, (changes.quantity ?? 0) - row.quantity);
    if (changes.placeId) changes.placeId = await resolvePlaceId(write, changes.placeId);
    const fieldWriteTimes = {
      ...row.fieldWriteTimes,
      ...Object.fromEntries(entries.map(([field]) => [field, writeTime])),
    };
    return serializeBottle(
      await transaction
        .updateTable("bottles")
        .set({ ...changes, fieldWriteTimes, version, updatedAt: max([row.updatedAt, writeTime]) })
        .where("id", "=", id)
        .returningAll()
        .executeTakeFirstOrThrow(),
    );
  });
}
