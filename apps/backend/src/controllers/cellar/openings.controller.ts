import { isWithinUndoPeriod } from "@corkwell/domain/openings";
import { getWineKey } from "@corkwell/domain/wine";
import type { NewOpening, Opening, Rating, RatingInput } from "@corkwell/schemas/openings";
import type { Database } from "../../database/connection";
import { ApiError, createNotFoundError } from "../../http/api-error";
import { clampToNow } from "../../services/clock";
import type { CoreServices } from "../../services/core-services";
import { getBottleRow, pickWineSummary } from "./bottles.controller";
import { claimOperation, lockCellar, writeCellar } from "./cellar-writes.controller";
import { refreshLearnedVector } from "../taste/learned-vector.controller";
import { findOpeningRow, getOpening } from "./opening-views.controller";
import { getPlaceRow } from "./places.controller";
import type { Actor } from "../accounts/sessions.controller";
import { adjustQuantity, returnOpenedBottle } from "./stock.controller";
import { listCompanions } from "../accounts/users.controller";

export async function assertCompanions(
  database: Database,
  actor: Actor,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  const companions = await listCompanions(database, actor);
  const strangerId = userIds.find((userId) => !companions.some(({ id }) => id === userId));
  if (strangerId) {
    throw new ApiError(
      403,
      "participant_not_allowed",
      `User ${strangerId} is neither a household member nor a mutual follow`,
    );
  }
}

export function openBottle(
  services: CoreServices,
  actor: Actor,
  input: NewOpening,
): Promise<Opening> {
  return writeCellar(services, actor.householdId, async (write) => {
    const { transaction, householdId, version } = write;
    if (await findOpeningRow(transaction, input.id))
      return getOpening(transaction, actor, input.id);

    const bottle = await getBottleRow(transaction, householdId, input.bottleId);
    if (bottle.quantity === 0)
      throw new ApiError(409, "bottle_empty", `Bottle ${bottle.id} has quantity 0`);
    const guestIds = [...new Set(input.participantIds)].filter((id) => id !== actor.userId);
    await assertCompanions(transaction, actor, guestIds);
    const place = input.placeId ? await getPlaceRow(transaction, householdId, input.placeId) : null;
    const openedAt = clampToNow(services.clock, input.openedAt);

    await adjustQuantity(write, bottle, -1, openedAt);
    await transaction
      .insertInto("openings")
      .values({
        ...pickWineSummary(bottle),
        id: input.id,
        householdId,
        version,
        bottleId: bottle.id,
        wineKey: getWineKey(bottle),
        openedBy: actor.userId,
        placeId: place?.id,
        placeName: place?.name,
        openedAt,
      })
      .execute();
    await transaction
      .insertInto("openingParticipants")
      .values([actor.userId, ...guestIds].map((userId) => ({ openingId: input.id, userId })))
      .execute();
    return getOpening(transaction, actor, input.id);
  });
}

/** Returns the bottle to the cellar, also over the plan limit and after its row was deleted. */
export async function undoOpening(
  services: CoreServices,
  actor: Actor,
  id: string,
  clientUndoneAt: string | undefined,
): Promise<Opening> {
  const opening = await writeCellar(services, actor.householdId, async (write) => {
    const { transaction, householdId, version } = write;
    const row = await findOpeningRow(transaction, id);
    if (row?.householdId !== householdId) throw createNotFoundError("Opening", id);
    if (row.undone) return getOpening(transaction, actor, id);

    const undoneAt = clampToNow(services.clock, clientUndoneAt);
    if (!isWithinUndoPeriod(row.openedAt, undoneAt)) {
      throw new ApiError(
        409,
        "undo_expired",
        `undoneAt ${undoneAt.toISOString()} is more than 24 hours after openedAt ${row.openedAt.toISOString()}`,
      );
    }
    await returnOpenedBottle(write, actor, row, undoneAt);
    await transaction
      .updateTable("openings")
      .set({ undone: true, version })
      .where("id", "=", id)
      .execute();
    return getOpening(transaction, actor, id);
  });
  await refreshLearnedVector(services, opening.participantIds);
  return opening;
}

/** The latest rating by `updatedAt` wins. */
export async function rateOpening(
  services: CoreServices,
  actor: Actor,
  openingId: string,
  input: RatingInput,
): Promise<Rating> {
  const { userId } = actor;
  const rating = await services.database.transaction().execute(async (transaction) => {
    // The opening's household, which is not the rater's when the rater is a friend.
    const householdId = (await findOpeningRow(transaction, openingId))?.householdId;
    if (householdId) {
      const { version } = await lockCellar(transaction, householdId, services.clock.getNow());
      await transaction
        .updateTable("openings")
        .set({ version })
        .where("id", "=", openingId)
        .execute();
    }
    const opening = await getOpening(transaction, actor, openingId);
    if (!opening.participantIds.includes(userId)) {
      throw new ApiError(
        403,
        "not_a_participant",
        `User ${userId} is not a participant of opening ${openingId}`,
      );
    }

    if (await claimOperation(transaction, userId, input.operationId)) {
      if (opening.undone)
        throw new ApiError(409, "opening_undone", `Opening ${openingId} is undone`);
      const fields = {
        score: input.score,
        note: input.note,
        updatedAt: clampToNow(services.clock, input.updatedAt),
      };
      await transaction
        .insertInto("ratings")
        .values({ openingId, userId, ...fields })
        .onConflict((conflict) =>
          conflict
            .columns(["openingId", "userId"])
            .doUpdateSet(fields)
            .where("ratings.updatedAt", "<=", fields.updatedAt),
        )
        .execute();
    }
    return transaction
      .selectFrom("ratings")
      .select(["id", "score", "note"])
      .where("openingId", "=", openingId)
      .where("userId", "=", userId)
      .executeTakeFirstOrThrow(() => createNotFoundError("Rating of opening", openingId));
  });
  await refreshLearnedVector(services, [userId]);
  return { ...rating, openingId, userId };
}
