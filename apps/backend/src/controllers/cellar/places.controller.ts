import { getPlaceNameKey } from "@corkwell/domain/places";
import { MAX_PLACE_COUNT, type Place, type PlaceInput } from "@corkwell/schemas/places";
import type { Database } from "../../database/connection";
import type { PlaceRow } from "../../database/schema/cellar";
import { ApiError, createNotFoundError } from "../../http/api-error";
import { clampToNow } from "../../services/clock";
import type { CoreServices } from "../../services/core-services";
import { claimOperation, writeCellar, type CellarWrite } from "./cellar-writes.controller";
import type { Actor } from "../accounts/sessions.controller";

export function listPlaces(database: Database, householdId: string): Promise<Place[]> {
  return database
    .selectFrom("places")
    .select(["id", "householdId", "name"])
    .where("householdId", "=", householdId)
    .where("deletedAt", "is", null)
    .orderBy("nameKey")
    .execute();
}

/** Also returns a deleted place, to which a queued write may still refer. */
export function getPlaceRow(
  database: Database,
  householdId: string,
  placeId: string,
): Promise<PlaceRow> {
  return database
    .selectFrom("places")
    .selectAll()
    .where("id", "=", placeId)
    .where("householdId", "=", householdId)
    .executeTakeFirstOrThrow(() => createNotFoundError("Place", placeId));
}

/** Returns null for a place that another member has deleted, so that the write still applies. */
export async function resolvePlaceId(
  write: CellarWrite,
  placeId: string | null,
): Promise<string | null> {
  if (placeId === null) return null;
  const place = await getPlaceRow(write.transaction, write.householdId, placeId);
  return place.deletedAt ? null : place.id;
}

/** Makes the next sync of every member include the list of places. */
export async function markPlacesChanged({
  transaction,
  householdId,
  version,
}: CellarWrite): Promise<void> {
  await transaction
    .updateTable("households")
    .set({ placesVersion: version })
    .where("id", "=", householdId)
    .execute();
}

async function assertPlaceAllowed(
  write: CellarWrite,
  placeId: string,
  name: string,
): Promise<void> {
  const places = await listPlaces(write.transaction, write.householdId);
  const otherPlaces = places.filter((place) => place.id !== placeId);
  if (otherPlaces.some((place) => getPlaceNameKey(place.name) === getPlaceNameKey(name))) {
    throw new ApiError(409, "place_name_taken", `A place with name "${name}" already exists`);
  }
  const isNewPlace = otherPlaces.length === places.length;
  if (isNewPlace && places.length >= MAX_PLACE_COUNT) {
    throw new ApiError(
      409,
      "place_limit_reached",
      `A household has at most ${MAX_PLACE_COUNT} places`,
    );
  }
}

/** Creates or renames a place. The latest name by `updatedAt` wins. */
export function savePlace(
  services: CoreServices,
  actor: Actor,
  id: string,
  input: PlaceInput,
): Promise<Place> {
  return writeCellar(services, actor.householdId, async (write) => {
    const { transaction, householdId, version } = write;
    const storedPlace = await transaction
      .selectFrom("places")
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirst();
    const isReplay = !(await claimOperation(transaction, actor.userId, input.operationId));
    const renamedAt = clampToNow(services.clock, input.updatedAt);
    if (storedPlace) {
      if (storedPlace.householdId !== householdId) throw createNotFoundError("Place", id);
      const isSuperseded = storedPlace.renamedAt !== null && renamedAt < storedPlace.renamedAt;
      if (isReplay || isSuperseded) return { id, householdId, name: storedPlace.name };
      if (storedPlace.deletedAt) throw createNotFoundError("Place", id);
    }

    const { name } = input;
    await assertPlaceAllowed(write, id, name);
    const fields = { name, nameKey: getPlaceNameKey(name), renamedAt };
    if (storedPlace) {
      await transaction.updateTable("places").set(fields).where("id", "=", id).execute();
      await transaction
        .updateTable("openings")
        .set({ placeName: name, version })
        .where("placeId", "=", id)
        .execute();
    } else {
      await transaction
        .insertInto("places")
        .values({ id, householdId, ...fields })
        .execute();
    }
    await markPlacesChanged(write);
    return { id, householdId, name };
  });
}

/** The place's bottles stay in the cellar without a place. Past openings keep its name. */
export function deletePlace(services: CoreServices, actor: Actor, id: string): Promise<void> {
  return writeCellar(services, actor.householdId, async (write) => {
    const { transaction, householdId, version, now } = write;
    await getPlaceRow(transaction, householdId, id);
    await transaction.updateTable("places").set({ deletedAt: now }).where("id", "=", id).execute();
    await transaction
      .updateTable("bottles")
      .set({ placeId: null, version })
      .where("placeId", "=", id)
      .execute();
    await markPlacesChanged(write);
  });
}
