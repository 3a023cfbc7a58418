import type { Bottle } from "@corkwell/schemas/bottles";
import type { Opening } from "@corkwell/schemas/openings";
import type { Place } from "@corkwell/schemas/places";
import type { OperationOfType, QueueEntry } from "./operations";

export interface CellarUser {
  id: string;
  householdId: string;
}

/** Mutable copies of the cached tables. The rows in them are replaced, never modified. */
export interface DraftTables {
  bottles: Map<string, Bottle>;
  openings: Map<string, Opening>;
  places: Map<string, Place>;
  /** Local photos that await upload, by bottle id. */
  photoUris: Map<string, string>;
}

function updateRow<Row>(table: Map<string, Row>, id: string, fields: Partial<Row>): void {
  const row = table.get(id);
  if (row) table.set(id, { ...row, ...fields });
}

function changeQuantity(tables: DraftTables, bottleId: string, difference: number): void {
  const quantity = (tables.bottles.get(bottleId)?.quantity ?? 0) + difference;
  updateRow(tables.bottles, bottleId, { quantity: Math.max(0, quantity) });
}

function applyMove(tables: DraftTables, move: OperationOfType<"move_stock">): void {
  const { bottleId, targetBottleId, quantity, placeId, bin } = move;
  const source = tables.bottles.get(bottleId);
  if (!source) return;

  if (tables.bottles.has(targetBottleId)) {
    changeQuantity(tables, targetBottleId, quantity);
    changeQuantity(tables, bottleId, -quantity);
  } else if (quantity < source.quantity) {
    tables.bottles.set(targetBottleId, { ...source, id: targetBottleId, quantity, placeId, bin });
    changeQuantity(tables, bottleId, -quantity);
  } else {
    updateRow(tables.bottles, bottleId, { placeId, bin });
  }
}

function applyPlaceDeletion(tables: DraftTables, placeId: string): void {
  tables.places.delete(placeId);
  for (const bottle of tables.bottles.values()) {
    if (bottle.placeId === placeId) updateRow(tables.bottles, bottle.id, { placeId: null });
  }
}

function applyOpen(
  tables: DraftTables,
  open: OperationOfType<"open_bottle">,
  openedBy: string,
  openedAt: string,
): void {
  const { openingId, bottleId, participants, placeId } = open;
  const bottle = tables.bottles.get(bottleId);
  if (!bottle) return;

  changeQuantity(tables, bottleId, -1);
  tables.openings.set(openingId, {
    id: openingId,
    bottleId,
    wine: bottle,
    openedBy,
    participantIds: participants.map(({ id }) => id),
    participants,
    placeId,
    placeName: (placeId && tables.places.get(placeId)?.name) ?? null,
    openedAt,
    undone: false,
    ratings: [],
  });
}

function applyRating(tables: DraftTables, rating: Opening["ratings"][number]): void {
  const ratings = tables.openings.get(rating.openingId)?.ratings ?? [];
  const otherRatings = ratings.filter(({ userId }) => userId !== rating.userId);
  updateRow(tables.openings, rating.openingId, { ratings: [...otherRatings, rating] });
}

function applyUndo(tables: DraftTables, openingId: string): void {
  const opening = tables.openings.get(openingId);
  if (!opening || opening.undone) return;
  changeQuantity(tables, opening.bottleId, 1);
  updateRow(tables.openings, openingId, { undone: true, ratings: [] });
}

/** Applies to `tables` the result that the server is expected to give for `entry`. */
export function applyOperation(tables: DraftTables, entry: QueueEntry, user: CellarUser): void {
  const { operation, createdAt } = entry;
  const { householdId } = user;
  switch (operation.type) {
    case "create_bottle": {
      const { bottleId: id, fields } = operation;
      tables.bottles.set(id, { ...fields, id, householdId, createdAt, updatedAt: createdAt });
      return;
    }
    case "update_bottle":
      if ("labelImageKey" in operation.fields) tables.photoUris.delete(operation.bottleId);
      return updateRow(tables.bottles, operation.bottleId, operation.fields);
    case "delete_bottle":
      tables.bottles.delete(operation.bottleId);
      return;
    case "add_stock":
      return changeQuantity(tables, operation.bottleId, operation.quantity);
    case "move_stock":
      return applyMove(tables, operation);
    case "upload_photo":
      tables.photoUris.set(operation.bottleId, operation.photoUri);
      return;
    case "create_place":
      tables.places.set(operation.placeId, {
        id: operation.placeId,
        householdId,
        name: operation.name,
      });
      return;
    case "rename_place":
      return updateRow(tables.places, operation.placeId, { name: operation.name });
    case "delete_place":
      return applyPlaceDeletion(tables, operation.placeId);
    case "open_bottle":
      return applyOpen(tables, operation, user.id, createdAt);
    case "rate_opening": {
      const { openingId, score, note } = operation;
      return applyRating(tables, { id: entry.id, openingId, userId: user.id, score, note });
    }
    case "undo_opening":
      return applyUndo(tables, operation.openingId);
  }
}
