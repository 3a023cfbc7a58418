import { countBottles } from "@corkwell/domain/cellar-stock";
import { getPlaceNameKey } from "@corkwell/domain/places";
import { PLAN_LIMITS } from "@corkwell/domain/plans";
import { getWineKey } from "@corkwell/domain/wine";
import type { ImportOptions, ImportResult } from "@corkwell/schemas/imports";
import { MAX_PLACE_COUNT } from "@corkwell/schemas/places";
import { writeCellarCsv } from "@corkwell/spreadsheets/cellar/write-cellar-csv";
import { randomUUID } from "node:crypto";
import type { BottleRow } from "../../database/schema/cellar";
import { ApiError } from "../../http/api-error";
import type { CoreServices } from "../../services/core-services";
import type { Services } from "../../services/services";
import { listBottleRows, saveBottleRows } from "../cellar/bottle-batches.controller";
import { serializeBottle } from "../cellar/bottles.controller";
import { claimOperation, writeCellar, type CellarWrite } from "../cellar/cellar-writes.controller";
import { planImport, type ImportPlan } from "./import-plan.controller";
import { listPlaces, markPlacesChanged } from "../cellar/places.controller";
import { assertBottleCapacity } from "../membership/plan-limits.controller";
import type { Actor } from "../accounts/sessions.controller";

function countChanges(
  plan: ImportPlan,
): Pick<ImportResult, "wineCount" | "bottleCount" | "updatedCount"> {
  return {
    wineCount: plan.addedRows.length,
    bottleCount: countBottles(plan.addedRows),
    updatedCount: plan.updatedRows.length,
  };
}

function countDuplicates(addedRows: BottleRow[], storedRows: BottleRow[]): number {
  const getVintageKey = (row: BottleRow): string => `${getWineKey(row)} ${row.vintage}`;
  const storedKeys = new Set(storedRows.filter(({ quantity }) => quantity > 0).map(getVintageKey));
  return storedKeys.size === 0
    ? 0
    : addedRows.filter((row) => storedKeys.has(getVintageKey(row))).length;
}

async function applyPlan(write: CellarWrite, plan: ImportPlan, importId: string): Promise<void> {
  const { transaction, householdId, now } = write;
  await assertBottleCapacity(write, plan.quantityDelta);
  if (plan.newPlaces.length > 0) {
    await transaction
      .insertInto("places")
      .values(plan.newPlaces.map((place) => ({ ...place, nameKey: getPlaceNameKey(place.name) })))
      .execute();
    await markPlacesChanged(write);
  }
  await saveBottleRows(write, [...plan.addedRows, ...plan.updatedRows]);

  const undoLog = {
    addedRows: plan.addedRows.map(({ id, quantity }) => ({ id, quantity })),
    updatedRows: plan.updates,
    addedPlaceIds: plan.newPlaces.map(({ id }) => id),
  };
  const record = { ...countChanges(plan), id: importId, householdId, undoLog, createdAt: now };
  await transaction
    .insertInto("latestImports")
    .values(record)
    .onConflict((conflict) => conflict.column("householdId").doUpdateSet(record))
    .execute();
}

/** Imports the whole file in one transaction, or only reports the outcome if `options.dryRun`. */
export async function importCellar(
  services: Services,
  actor: Actor,
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<ImportResult> {
  const file = await services.cellarFiles.readFile(bytes, {
    ...options,
    currentYear: services.clock.getNow().getUTCFullYear(),
    userCurrency: actor.currency,
  });
  return writeCellar(services, actor.householdId, async (write) => {
    const { transaction, householdId } = write;
    const storedRows = await listBottleRows(transaction, householdId);
    const storedPlaces = await listPlaces(transaction, householdId);
    const plan = planImport(write, file, storedRows, storedPlaces);
    const placeNames = new Map(
      [...storedPlaces, ...plan.newPlaces].map(({ id, name }) => [id, name]),
    );
    if (!options.dryRun && plan.newPlaces.length > 0 && placeNames.size > MAX_PLACE_COUNT) {
      throw new ApiError(
        409,
        "place_limit_reached",
        `placeCount ${placeNames.size} exceeds ${MAX_PLACE_COUNT}`,
      );
    }

    const changedRows = [...plan.addedRows, ...plan.updatedRows];
    if (!options.dryRun && changedRows.length > 0) {
      if (!(await claimOperation(transaction, actor.userId, options.importId))) {
        throw new ApiError(
          409,
          "already_imported",
          `Import ${options.importId} was applied before`,
        );
      }
      await applyPlan(write, plan, options.importId ?? randomUUID());
    }

    const excessCount =
      countBottles(storedRows) + plan.quantityDelta - PLAN_LIMITS[write.plan].bottleLimit;
    const skippedRows = [...file.skippedRows, ...plan.skippedRows].sort(
      (left, right) => left.rowNumber - right.rowNumber,
    );
    const { entries, ...fileSummary } = file;
    return {
      ...fileSummary,
      ...countChanges(plan),
      bottles: changedRows.slice(0, options.listLimit).map((row) => ({
        ...serializeBottle(row),
        placeName: placeNames.get(row.placeId ?? "") ?? null,
      })),
      newPlaceNames: plan.newPlaces.map(({ name }) => name),
      reviewCount: plan.addedRows.filter(({ colour }) => colour === null).length,
      duplicateCount: countDuplicates(plan.addedRows, storedRows),
      excessBottleCount: plan.quantityDelta > 0 ? Math.max(0, excessCount) : 0,
      skippedRows: skippedRows.slice(0, options.listLimit),
      skippedRowCount: skippedRows.length,
      unreadValues: file.unreadValues.slice(0, options.listLimit),
    };
  });
}

export async function exportCellar({ database }: CoreServices, actor: Actor): Promise<string> {
  const bottles = await database
    .selectFrom("bottles")
    .leftJoin("places", "places.id", "bottles.placeId")
    .selectAll("bottles")
    .select("places.name as placeName")
    .where("bottles.householdId", "=", actor.householdId)
    .where("bottles.deletedAt", "is", null)
    .orderBy("producer")
    .orderBy("bottles.name")
    .orderBy("vintage")
    .execute();
  return writeCellarCsv(bottles);
}
