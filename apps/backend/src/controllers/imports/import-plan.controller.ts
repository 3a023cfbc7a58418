import { getPlaceNameKey } from "@corkwell/domain/places";
import { BOTTLE_DEFAULTS, type BottleFields } from "@corkwell/schemas/bottles";
import type { ImportField, RowIssue } from "@corkwell/schemas/imports";
import type { Place } from "@corkwell/schemas/places";
import type { CellarFile } from "@corkwell/spreadsheets/cellar/read-cellar-file";
import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { BottleRow } from "../../database/schema/cellar";
import type { UndoLog } from "../../database/schema/imports";
import { editBottleRow } from "../cellar/bottle-batches.controller";
import type { CellarWrite } from "../cellar/cellar-writes.controller";

/** Columns whose name differs from the bottle fields that they set. */
const BOTTLE_FIELDS_BY_COLUMN: Partial<Record<ImportField, (keyof BottleFields)[]>> = {
  locale: ["country", "region"],
  place: ["placeId"],
  price: ["pricePaid"],
  size: ["volumeMl"],
  window: ["windowFrom", "windowTo"],
};

export interface ImportPlan {
  addedRows: BottleRow[];
  updatedRows: BottleRow[];
  updates: UndoLog["updatedRows"];
  newPlaces: Place[];
  skippedRows: RowIssue[];
  /** The net change of the household's bottle count. */
  quantityDelta: number;
}

/** Compares only `fieldNames`, so that a column removed from an export clears nothing. */
function compareFields(
  row: BottleRow,
  fields: Partial<BottleFields>,
  fieldNames: string[],
): UndoLog["updatedRows"][number] {
  const changedNames = (Object.keys(fields) as (keyof BottleFields)[]).filter(
    (name) => fieldNames.includes(name) && !isDeepStrictEqual(row[name], fields[name]),
  );
  return {
    id: row.id,
    before: Object.fromEntries(changedNames.map((name) => [name, row[name]])),
    after: Object.fromEntries(changedNames.map((name) => [name, fields[name]])),
  };
}

/** Decides which rows and places `file` adds or changes. Writes nothing. */
export function planImport(
  write: CellarWrite,
  file: CellarFile,
  storedRows: BottleRow[],
  places: Place[],
): ImportPlan {
  const { householdId, version, now } = write;
  const plan: ImportPlan = {
    addedRows: [],
    updatedRows: [],
    updates: [],
    newPlaces: [],
    skippedRows: [],
    quantityDelta: 0,
  };
  const unmatchedRows = new Map(storedRows.map((row) => [row.id, row]));
  const placeIdsByKey = new Map(places.map(({ id, name }) => [getPlaceNameKey(name), id]));
  const mappedFieldNames = file.columns.flatMap(
    ({ field }): string[] => BOTTLE_FIELDS_BY_COLUMN[field] ?? [field],
  );

  function ensurePlace(name: string): string {
    const key = getPlaceNameKey(name);
    const id = placeIdsByKey.get(key) ?? randomUUID();
    if (!placeIdsByKey.has(key)) plan.newPlaces.push({ id, householdId, name });
    placeIdsByKey.set(key, id);
    return id;
  }

  for (const {
    rowNumber,
    exportedId,
    wine: { placeName, ...wine },
  } of file.entries) {
    const storedRow = unmatchedRows.get(exportedId ?? "");
    if (!storedRow && wine.quantity === 0) {
      plan.skippedRows.push({ rowNumber, reason: file.advice ?? "No bottles in stock." });
      continue;
    }
    const fields = { ...wine, placeId: placeName ? ensurePlace(placeName) : null };
    if (!storedRow) {
      plan.addedRows.push({
        ...BOTTLE_DEFAULTS,
        ...fields,
        id: randomUUID(),
        householdId,
        version,
        broughtBy: null,
        broughtQuantity: 0,
        fieldWriteTimes: {},
        createdAt: now,
        updatedAt: now,
        deletedAt: null,
      });
      plan.quantityDelta += wine.quantity;
      continue;
    }

    // A second row with the same id is a copy that the user made in order to add a wine.
    unmatchedRows.delete(storedRow.id);
    const update = compareFields(storedRow, fields, mappedFieldNames);
    if (Object.keys(update.after).length === 0) continue;
    plan.updates.push(update);
    plan.updatedRows.push(editBottleRow(write, storedRow, update.after));
    plan.quantityDelta += (update.after.quantity ?? storedRow.quantity) - storedRow.quantity;
  }
  return plan;
}
