import {
  bottleFieldsSchema,
  type Bottle,
  type BottleFields,
  type BottleUpdate,
} from "@corkwell/schemas/bottles";
import { CompiledQuery } from "kysely";
import { isConstraintViolation } from "../database/errors";
import type { BottleRow } from "../database/schema/cellar";
import { createNotFoundError, createValidationError } from "../http/api-error";
import { clampToNow } from "../services/clock";
import type { CoreServices } from "../services/core-services";
import {
  assertOwnMedia,
  BOTTLE_COLUMNS,
  getBottleRow,
  getColumnName,
  serializeBottle,
} from "./bottles.controller";
import { writeCellar } from "./cellar-writes.controller";
import { resolvePlaceId } from "./places.controller";
import { assertBottleCapacity } from "./plan-limits.controller";
import type { Actor } from "./sessions.controller";

interface Edit {
  actor: Actor;
  bottleId: string;
  operationId: string | undefined;
  changes: Partial<BottleFields>;
  editedAt: Date;
}

const FIELD_NAMES = Object.keys(bottleFieldsSchema.shape);
const FIELD_COLUMNS = FIELD_NAMES.map(getColumnName).join(", ");
const COLUMNS_BY_FIELD = JSON.stringify(
  Object.fromEntries(FIELD_NAMES.map((field) => [field, getColumnName(field)])),
);

/**
 * A whole edit in one round trip: lock the household and increment its version, claim the
 * operation id, then apply each field of $5 that has no later write. A replay applies no field.
 */
const APPLY_EDIT_SQL = `
  with household as (
    update households set version = version + 1 where id = $1 returning id, version
  ), claim as (
    insert into applied_operations (user_id, id) select $2, $4 from household where $4::uuid is not null
    on conflict do nothing returning id
  )
  update bottles set
    version = (select version from household),
    (${FIELD_COLUMNS}, field_write_times, updated_at) = (
      select ${FIELD_COLUMNS}, field_write_times || write_times, greatest(updated_at, edited_at)
      from (
        select
          coalesce(jsonb_object_agg('${COLUMNS_BY_FIELD}'::jsonb ->> key, value), '{}') as column_values,
          coalesce(jsonb_object_agg(key, $6::bigint), '{}') as write_times,
          max(to_timestamp($6::bigint / 1000.0)) as edited_at
        from jsonb_each($5)
        where $6::bigint >= coalesce((bottles.field_write_times ->> key)::bigint, 0)
          and ($4::uuid is null or exists (select from claim))
      ) as winning_fields, jsonb_populate_record(bottles, column_values)
    )
  where id = $3 and household_id = (select id from household) and deleted_at is null
  returning ${BOTTLE_COLUMNS}`;

function getEditParameters({ actor, bottleId, operationId, changes, editedAt }: Edit): unknown[] {
  return [
    actor.householdId,
    actor.userId,
    bottleId,
    operationId,
    JSON.stringify(changes),
    editedAt.getTime(),
  ];
}

async function applyEdit({ pool }: CoreServices, edit: Edit): Promise<BottleRow | undefined> {
  const { rows } = await pool.query<BottleRow>({
    name: "apply-bottle-edit",
    text: APPLY_EDIT_SQL,
    values: getEditParameters(edit),
  });
  return rows[0];
}

/** Checks the plan limit, the place and the image under the household lock, then applies `edit`. */
function applyCheckedEdit(services: CoreServices, edit: Edit): Promise<BottleRow | undefined> {
  return writeCellar(services, edit.actor.householdId, async (write) => {
    const { transaction, householdId } = write;
    const changes = { ...edit.changes };
    const row = await getBottleRow(transaction, householdId, edit.bottleId);
    if (changes.quantity && edit.editedAt.getTime() >= (row.fieldWriteTimes.quantity ?? 0)) {
      await assertBottleCapacity(write, changes.quantity - row.quantity);
    }
    if (changes.placeId) changes.placeId = await resolvePlaceId(write, changes.placeId);
    await assertOwnMedia(transaction, householdId, changes.labelImageKey);

    const query = CompiledQuery.raw(APPLY_EDIT_SQL, getEditParameters({ ...edit, changes }));
    return (await transaction.executeQuery<BottleRow>(query)).rows[0];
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
    // If applyEdit finds no row, applyCheckedEdit tells a missing bottle from a merged household.
    const row =
      (!needsChecks && (await applyEdit(services, edit))) ||
      (await applyCheckedEdit(services, edit));
    if (!row) throw createNotFoundError("Bottle", bottleId);
    return serializeBottle(row);
  } catch (error) {
    if (!isConstraintViolation(error, "bottles_window_order")) throw error;
    throw createValidationError({ windowTo: "windowTo is before windowFrom" });
  }
}
