import {
  bottleFieldsSchema,
  type Bottle,
  type BottleFields,
  type BottleUpdate,
} from "@corkwell/schemas/bottles";
import { CompiledQuery } from "kysely";
import { isConstraintViolation } from "../../database/errors";
import type { BottleRow } from "../../database/schema/cellar";
import { createValidationError } from "../../http/api-error";
import { clampToNow } from "../../services/clock";
import type { CoreServices } from "../../services/core-services";
import {
  assertOwnMedia,
  BOTTLE_COLUMNS,
  getBottleRow,
  getColumnName,
  serializeBottle,
} from "./bottles.controller";
import { writeCellar } from "./cellar-writes.controller";
import { resolvePlaceId } from "./places.controller";
import { clampBroughtQuantity } from "../membership/brought-stock.controller";
import { assertBottleCapacity } from "../membership/plan-limits.controller";
import type { Actor } from "../accounts/sessions.controller";

interface Edit {
  actor: Actor;
  bottleId: string;
  operationId: string | undefined;
  changes: Partial<BottleFields>;
  editedAt: Date;
}

const FIELD_NAMES = bottleFieldsSchema.keyof().options;

/** Bounds the number of distinct statements that each connection keeps prepared. */
const MAX_PREPARED_FIELD_COUNT = 2;

/**
 * A whole edit in one round trip: lock the household and increment its version, claim the
 * operation id, then set each changed field that has no later write. A replay matches no row.
 */
function buildEditStatement({ actor, bottleId, operationId, changes, editedAt }: Edit): {
  name?: string;
  text: string;
  values: unknown[];
} {
  const fields = FIELD_NAMES.filter((field) => field in changes);
  const getWriteTime = (field: string): string =>
    `coalesce((field_write_times ->> '${field}')::bigint, 0)`;
  const assignments = fields.map((field, index) => {
    const column = getColumnName(field);
    return `${column} = case when $5 >= ${getWriteTime(field)} then $${index + 6} else ${column} end,`;
  });
  const writeTimes = fields.map((field) => `'${field}', greatest($5, ${getWriteTime(field)})`);
  return {
    name: fields.length <= MAX_PREPARED_FIELD_COUNT ? `edit-bottle:${fields}` : undefined,
    text: `
      with household as (
        update households set version = version + 1 where id = $1 returning id, version
      ), claim as (
        insert into applied_operations (user_id, id)
        select $2, $4 from household where $4::uuid is not null
        on conflict do nothing returning id
      )
      update bottles set
        ${assignments.join(" ")}
        field_write_times = field_write_times || jsonb_build_object(${writeTimes.join(", ")}),
        updated_at = greatest(updated_at, to_timestamp($5::bigint / 1000.0)),
        version = (select version from household)
      where id = $3 and household_id = (select id from household) and deleted_at is null
        and ($4::uuid is null or exists (select from claim))
      returning ${BOTTLE_COLUMNS}`,
    values: [
      actor.householdId,
      actor.userId,
      bottleId,
      operationId,
      editedAt.getTime(),
      ...fields.map((field) => changes[field]),
    ],
  };
}

async function applyEdit({ pool }: CoreServices, edit: Edit): Promise<BottleRow | undefined> {
  return (await pool.query<BottleRow>(buildEditStatement(edit))).rows[0];
}

/** Checks the plan limit, the place and the image under the household lock, then applies `edit`. */
function applyCheckedEdit(services: CoreServices, edit: Edit): Promise<BottleRow> {
  return writeCellar(services, edit.actor.householdId, async (write) => {
    const { transaction, householdId } = write;
    const changes = { ...edit.changes };
    const row = await getBottleRow(transaction, householdId, edit.bottleId);
    if (changes.quantity && edit.editedAt.getTime() >= (row.fieldWriteTimes.quantity ?? 0)) {
      await assertBottleCapacity(write, changes.quantity - row.quantity);
      await clampBroughtQuantity(write, row);
    }
    if (changes.placeId) changes.placeId = await resolvePlaceId(write, changes.placeId);
    await assertOwnMedia(transaction, householdId, changes.labelImageKey);

    const { text, values } = buildEditStatement({ ...edit, changes });
    const { rows } = await transaction.executeQuery<BottleRow>(CompiledQuery.raw(text, values));
    return rows[0] ?? row;
  });
}

export async function updateBottle(
  services: CoreServices,
  actor: Actor,
  bottleId: string,
  { updatedAt, operationId, ...changes }: BottleUpdate,
): Promise<Bottle> {
  const edit = {
    actor,
    bottleId,
    operationId,
    changes,
    editedAt: clampToNow(services.clock, updatedAt),
  };
  const needsChecks = Boolean(changes.quantity || changes.placeId || changes.labelImageKey);
  try {
    // If applyEdit finds no row, applyCheckedEdit tells a replay from a missing bottle.
    const row =
      (!needsChecks && (await applyEdit(services, edit))) ||
      (await applyCheckedEdit(services, edit));
    return serializeBottle(row);
  } catch (error) {
    if (!isConstraintViolation(error, "bottles_window_order")) throw error;
    throw createValidationError({ windowTo: "windowTo is before windowFrom" });
  }
}
