import type { BottleRow } from "../../database/schema/cellar";
import type { CellarWrite } from "../cellar/cellar-writes.controller";

/** Returns how many bottles of `row` would leave with the member who brought them. */
function getBroughtQuantity({ broughtBy, broughtQuantity, quantity }: BottleRow): number {
  return broughtBy ? Math.min(broughtQuantity, quantity) : 0;
}

async function setBroughtQuantity(
  { transaction }: CellarWrite,
  { id, broughtBy }: BottleRow,
  broughtQuantity: number,
): Promise<void> {
  await transaction
    .updateTable("bottles")
    .set({ broughtBy, broughtQuantity })
    .where("id", "=", id)
    .execute();
}

/** Call before adding stock to `row`, so that it does not count as brought bottles that are gone. */
export async function clampBroughtQuantity(write: CellarWrite, row: BottleRow): Promise<void> {
  if (row.broughtQuantity > row.quantity) await setBroughtQuantity(write, row, row.quantity);
}

/**
 * Moves the brought bottles among `movedQuantity` from `source` to `target`. A row records one
 * member, so nothing moves to a `target` that holds another member's brought bottles.
 */
export async function moveBroughtQuantity(
  write: CellarWrite,
  source: BottleRow,
  target: BottleRow,
  movedQuantity: number,
): Promise<void> {
  const { broughtBy } = source;
  const sourceQuantity = getBroughtQuantity(source);
  const targetQuantity = getBroughtQuantity(target);
  const quantity = Math.min(movedQuantity, sourceQuantity);
  if (quantity === 0 || (targetQuantity > 0 && target.broughtBy !== broughtBy)) {
    return clampBroughtQuantity(write, target);
  }
  await setBroughtQuantity(write, source, sourceQuantity - quantity);
  await setBroughtQuantity(write, { ...target, broughtBy }, targetQuantity + quantity);
}
