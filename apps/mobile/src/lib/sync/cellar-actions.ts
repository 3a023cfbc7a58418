import { isSameWine } from "@corkwell/domain/cellar-stock";
import { normalizeText } from "@corkwell/domain/text";
import { formatWineTitle } from "@corkwell/domain/wine";
import type { Bottle } from "@corkwell/schemas/bottles";
import type { Person } from "@corkwell/schemas/common";
import type { Place } from "@corkwell/schemas/places";
import type { CellarView } from "./cellar-view";
import type { BottleInput, CellarOperation, RatingValues, StockDestination } from "./operations";
import type { SyncEngine } from "./sync-engine";

export interface OpenRequest {
  bottleId: string;
  /** The opener is always a participant and need not be listed. */
  participantIds: readonly string[];
  placeId: string | null;
}

/** Each action resolves once its operations are stored in the queue, with or without a network. */
export interface CellarActions {
  /** `photoUri` is a local file that the queue uploads and then deletes. Resolves to the new id. */
  createBottle(fields: BottleInput, photoUri?: string | null): Promise<string>;
  updateBottle(
    bottle: Bottle,
    changedFields: Partial<BottleInput>,
    photoUri?: string | null,
  ): Promise<void>;
  deleteBottle(bottle: Bottle): Promise<void>;
  addStock(bottle: Bottle, quantity: number): Promise<void>;
  /** Resolves to the id of the row that holds the moved bottles. */
  moveStock(bottle: Bottle, destination: StockDestination): Promise<string>;
  createPlace(name: string): Promise<string>;
  renamePlace(place: Place, name: string): Promise<void>;
  deletePlace(place: Place): Promise<void>;
  /** Resolves to the id of the opening. */
  openBottle(request: OpenRequest): Promise<string>;
  rateOpening(openingId: string, rating: RatingValues): Promise<void>;
  undoOpening(openingId: string): Promise<void>;
}

export interface ActionDependencies {
  engine: SyncEngine;
  userId: string;
  createId(): string;
  /** Supplies the names that an opening shows until the server's copy arrives. */
  getPerson(userId: string): Person;
}

export function createCellarActions({
  engine,
  userId,
  createId,
  getPerson,
}: ActionDependencies): CellarActions {
  const { enqueueOperations } = engine;
  const getView = (): CellarView => engine.store.getState().view;

  function listPhotoOperations(bottleId: string, photoUri?: string | null): CellarOperation[] {
    return photoUri ? [{ type: "upload_photo", bottleId, photoUri }] : [];
  }

  function getOpeningTitle(openingId: string): string {
    const opening = getView().openingsById.get(openingId);
    return opening ? formatWineTitle(opening.wine) : "";
  }

  function findMoveTarget(source: Bottle, { placeId, bin }: StockDestination): Bottle | undefined {
    return getView().bottles.find(
      (bottle) =>
        bottle.id !== source.id &&
        bottle.placeId === placeId &&
        bottle.pricePaid === source.pricePaid &&
        bottle.currency === source.currency &&
        isSameWine(bottle, source) &&
        normalizeText(bottle.bin) === normalizeText(bin),
    );
  }

  return {
    async createBottle(fields, photoUri) {
      const bottleId = createId();
      await enqueueOperations(formatWineTitle(fields), [
        { type: "create_bottle", bottleId, fields },
        ...listPhotoOperations(bottleId, photoUri),
      ]);
      return bottleId;
    },
    async updateBottle(bottle, fields, photoUri) {
      const operations = listPhotoOperations(bottle.id, photoUri);
      if (Object.keys(fields).length > 0)
        operations.unshift({ type: "update_bottle", bottleId: bottle.id, fields });
      if (operations.length > 0) await enqueueOperations(formatWineTitle(bottle), operations);
    },
    deleteBottle: (bottle) =>
      enqueueOperations(formatWineTitle(bottle), [{ type: "delete_bottle", bottleId: bottle.id }]),
    addStock: (bottle, quantity) =>
      enqueueOperations(formatWineTitle(bottle), [
        { type: "add_stock", bottleId: bottle.id, quantity },
      ]),
    async moveStock(bottle, destination) {
      const existingTarget = findMoveTarget(bottle, destination);
      const targetBottleId = existingTarget?.id ?? createId();
      await enqueueOperations(formatWineTitle(bottle), [
        { type: "move_stock", bottleId: bottle.id, targetBottleId, ...destination },
      ]);
      return existingTarget || destination.quantity < bottle.quantity ? targetBottleId : bottle.id;
    },
    async createPlace(name) {
      const placeId = createId();
      await enqueueOperations(name, [{ type: "create_place", placeId, name }]);
      return placeId;
    },
    renamePlace: (place, name) =>
      enqueueOperations(place.name, [{ type: "rename_place", placeId: place.id, name }]),
    deletePlace: (place) =>
      enqueueOperations(place.name, [{ type: "delete_place", placeId: place.id }]),
    async openBottle({ bottleId, participantIds, placeId }) {
      const bottle = getView().bottlesById.get(bottleId);
      if (!bottle?.quantity) throw new Error(`Bottle ${bottleId} is absent or has quantity 0`);
      const openingId = createId();
      const participants = [...new Set([userId, ...participantIds])].map(getPerson);
      await enqueueOperations(formatWineTitle(bottle), [
        { type: "open_bottle", openingId, bottleId, participants, placeId },
      ]);
      return openingId;
    },
    rateOpening: (openingId, rating) =>
      enqueueOperations(getOpeningTitle(openingId), [
        { type: "rate_opening", openingId, ...rating },
      ]),
    undoOpening: (openingId) =>
      enqueueOperations(getOpeningTitle(openingId), [{ type: "undo_opening", openingId }]),
  };
}
