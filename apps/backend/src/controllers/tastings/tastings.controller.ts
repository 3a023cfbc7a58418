import { generateJoinCode } from "@corkwell/domain/join-codes";
import { TASTING_CODE_LENGTH } from "@corkwell/domain/tastings/limits";
import type { NewTasting, Tasting, TastingInput } from "@corkwell/schemas/tastings";
import { randomInt, randomUUID } from "node:crypto";
import type { Database } from "../../database/connection";
import { isConstraintViolation } from "../../database/errors";
import type { TastingRow } from "../../database/schema/tastings";
import { ApiError } from "../../http/api-error";
import type { CoreServices } from "../../services/core-services";
import { getPlaceRow } from "../cellar/places.controller";
import type { Actor } from "../accounts/sessions.controller";
import { replaceFlight } from "./flights.controller";
import {
  assertHost,
  assertNotEnded,
  publishRoomEvent,
  updateMemberRow,
  updateTastingRow,
  writeRoomAsMember,
} from "./room-writes.controller";
import { getTasting } from "./views.controller";

function pickTastingFields(
  input: TastingInput,
): Pick<TastingRow, "name" | "startsAt" | "blind" | "wineCount"> {
  const { name, startsAt, blind = false, wines } = input;
  return { name, startsAt: new Date(startsAt), blind, wineCount: wines.length };
}

async function resolvePlace(
  database: Database,
  actor: Actor,
  placeId: string | null | undefined,
): Promise<Pick<TastingRow, "placeId" | "placeName">> {
  if (!placeId) return { placeId: null, placeName: null };
  return { placeId, placeName: (await getPlaceRow(database, actor.householdId, placeId)).name };
}

function insertTasting(
  { database, clock }: CoreServices,
  actor: Actor,
  id: string,
  input: TastingInput,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const insertedRow = await transaction
      .insertInto("tastings")
      .values({
        ...pickTastingFields(input),
        ...(await resolvePlace(transaction, actor, input.placeId)),
        id,
        hostId: actor.userId,
        authorId: actor.userId,
        code: generateJoinCode(TASTING_CODE_LENGTH, randomInt),
      })
      .onConflict((conflict) => conflict.column("id").doNothing())
      .returning("id")
      .executeTakeFirst();
    if (!insertedRow) return;

    await replaceFlight(transaction, actor.householdId, id, input.wines);
    await transaction
      .insertInto("tastingMembers")
      .values({ tastingId: id, userId: actor.userId, joinedAt: clock.getNow() })
      .execute();
  });
}

export async function createTasting(
  services: CoreServices,
  actor: Actor,
  input: NewTasting,
): Promise<Tasting> {
  const id = input.id ?? randomUUID();
  try {
    await insertTasting(services, actor, id, input);
  } catch (error) {
    // The random code is already taken, so the insert is retried with another.
    if (isConstraintViolation(error, "tastings_code_key")) {
      return createTasting(services, actor, input);
    }
    throw error;
  }
  return getTasting(services, actor.userId, id);
}

/** Replaces the details and the flight of a tasting that has not started. */
export async function editTasting(
  services: CoreServices,
  actor: Actor,
  id: string,
  input: TastingInput,
): Promise<Tasting> {
  await writeRoomAsMember(services, actor.userId, id, async (write) => {
    const { transaction, tasting } = write;
    assertHost(write);
    if (tasting.status !== "draft") {
      throw new ApiError(409, "tasting_started", `Tasting ${id} has status "${tasting.status}"`);
    }
    const place =
      input.placeId === tasting.placeId
        ? {}
        : await resolvePlace(transaction, actor, input.placeId);
    await updateTastingRow(write, { ...pickTastingFields(input), ...place });
    await replaceFlight(transaction, actor.householdId, id, input.wines);
    await publishRoomEvent(write, { type: "edit" });
  });
  return getTasting(services, actor.userId, id);
}

/** A tasting that starts ahead of schedule gets the actual time as `startsAt`. */
export async function startTasting(
  services: CoreServices,
  actor: Actor,
  id: string,
): Promise<Tasting> {
  await writeRoomAsMember(services, actor.userId, id, async (write) => {
    const { transaction, tasting, now } = write;
    assertHost(write);
    assertNotEnded(write);
    if (tasting.status === "live") return;

    const firstWine = await transaction
      .selectFrom("tastingWines")
      .select("id")
      .where("tastingId", "=", id)
      .where("flightOrder", "=", 0)
      .executeTakeFirstOrThrow();
    const startsAt = now < tasting.startsAt ? now : tasting.startsAt;
    await updateTastingRow(write, { status: "live", startsAt });
    await updateMemberRow(write, { lastSeenAt: now });
    await publishRoomEvent(write, { type: "start", tastingWineId: firstWine.id });
  });
  return getTasting(services, actor.userId, id);
}

/** Removes all access. The row stays until a job purges it, so that the event can be delivered. */
export function cancelTasting(services: CoreServices, actor: Actor, id: string): Promise<void> {
  return writeRoomAsMember(services, actor.userId, id, async (write) => {
    assertHost(write);
    assertNotEnded(write);
    for (const table of ["tastingMembers", "tastingInvitations", "tastingWines"] as const) {
      await write.transaction.deleteFrom(table).where("tastingId", "=", id).execute();
    }
    await updateTastingRow(write, { code: null });
    await publishRoomEvent(write, { type: "cancel" });
  });
}
