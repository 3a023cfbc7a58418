import {
  BOTTLE_DEFAULTS,
  bottleSchema,
  type Bottle,
  type NewBottle,
} from "@corkwell/schemas/bottles";
import type { WineSummary } from "@corkwell/schemas/common";
import { createBatchedLookup } from "../../database/batched-lookup";
import type { Database } from "../../database/connection";
import type { BottleRow } from "../../database/schema/cellar";
import { createNotFoundError } from "../../http/api-error";
import { clampToNow } from "../../services/clock";
import type { CoreServices } from "../../services/core-services";
import { writeCellar } from "./cellar-writes.controller";
import { resolvePlaceId } from "./places.controller";
import { assertBottleCapacity } from "../membership/plan-limits.controller";
import type { Actor } from "../accounts/sessions.controller";

export function serializeBottle(row: BottleRow): Bottle {
  return {
    id: row.id,
    householdId: row.householdId,
    name: row.name,
    producer: row.producer,
    vintage: row.vintage,
    region: row.region,
    country: row.country,
    colour: row.colour,
    grapes: row.grapes,
    labelImageKey: row.labelImageKey,
    quantity: row.quantity,
    placeId: row.placeId,
    bin: row.bin,
    volumeMl: row.volumeMl,
    notes: row.notes,
    pricePaid: row.pricePaid,
    currency: row.currency,
    windowFrom: row.windowFrom,
    windowTo: row.windowTo,
    aiFilled: row.aiFilled,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

export function getColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** The select list of a Bottle, for the prepared statements that bypass Kysely. */
export const BOTTLE_COLUMNS = Object.keys(bottleSchema.shape)
  .map((field) => `bottles.${getColumnName(field)} as "${field}"`)
  .join(", ");

const findLiveBottleRow = createBatchedLookup<BottleRow>({
  name: "find-bottles",
  text: `select id as key, ${BOTTLE_COLUMNS} from bottles where id = any($1) and deleted_at is null`,
});

export async function getBottle({ pool }: CoreServices, actor: Actor, id: string): Promise<Bottle> {
  const row = await findLiveBottleRow(pool, id);
  if (row?.householdId !== actor.householdId) throw createNotFoundError("Bottle", id);
  return serializeBottle(row);
}

export function pickWineSummary(row: WineSummary): WineSummary {
  const { name, producer, vintage, region, country, colour, grapes, labelImageKey } = row;
  return { name, producer, vintage, region, country, colour, grapes, labelImageKey };
}

/** Returns the row, a tombstone included. Throws a 404 if `id` belongs to another household. */
export async function findBottleRow(
  database: Database,
  householdId: string,
  id: string,
): Promise<BottleRow | undefined> {
  const row = await database
    .selectFrom("bottles")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
  if (row && row.householdId !== householdId) throw createNotFoundError("Bottle", id);
  return row;
}

export async function getBottleRow(
  database: Database,
  householdId: string,
  id: string,
): Promise<BottleRow> {
  const row = await findBottleRow(database, householdId, id);
  if (!row || row.deletedAt) throw createNotFoundError("Bottle", id);
  return row;
}

/** A bottle's photo counts too, because its upload can have left with a departed member. */
export async function assertOwnMedia(
  database: Database,
  householdId: string,
  labelImageKey: string | null | undefined,
): Promise<void> {
  if (!labelImageKey) return;
  const bottlePhotos = database
    .selectFrom("bottles")
    .select("householdId")
    .where("labelImageKey", "=", labelImageKey)
    .where("householdId", "=", householdId);
  await database
    .selectFrom("media")
    .select("householdId")
    .where("key", "=", labelImageKey)
    .where("householdId", "=", householdId)
    .unionAll(bottlePhotos)
    .limit(1)
    .executeTakeFirstOrThrow(() => createNotFoundError("Image", labelImageKey));
}

export function createBottle(
  services: CoreServices,
  actor: Actor,
  input: NewBottle,
): Promise<Bottle> {
  return writeCellar(services, actor.householdId, async (write) => {
    const { transaction, householdId, version } = write;
    const storedRow = await findBottleRow(transaction, householdId, input.id);
    if (storedRow) return serializeBottle(storedRow);

    await assertOwnMedia(transaction, householdId, input.labelImageKey);
    await assertBottleCapacity(write, input.quantity);
    const placeId = await resolvePlaceId(write, input.placeId ?? null);
    const createdAt = clampToNow(services.clock, input.createdAt);
    const row = await transaction
      .insertInto("bottles")
      .values({
        ...BOTTLE_DEFAULTS,
        currency: actor.currency,
        ...input,
        householdId,
        version,
        placeId,
        createdAt,
        updatedAt: createdAt,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return serializeBottle(row);
  });
}

/** Fields that a tombstone clears, so that it holds no stock, image or private text. */
export const TOMBSTONE_FIELDS = {
  quantity: 0,
  labelImageKey: null,
  placeId: null,
  notes: "",
  pricePaid: null,
};

export function deleteBottle(services: CoreServices, actor: Actor, id: string): Promise<void> {
  return writeCellar(
    services,
    actor.householdId,
    async ({ transaction, householdId, version, now }) => {
      const row = await findBottleRow(transaction, householdId, id);
      if (!row) throw createNotFoundError("Bottle", id);
      if (row.deletedAt) return;
      await transaction
        .updateTable("bottles")
        .set({ ...TOMBSTONE_FIELDS, version, deletedAt: now })
        .where("id", "=", id)
        .execute();
    },
  );
}
