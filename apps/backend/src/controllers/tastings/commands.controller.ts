import { isWineConcealed, isWineVisible } from "@corkwell/domain/tastings/visibility";
import type {
  HostCommand,
  RatingCommand,
  RoomCommand,
  RoomEvent,
} from "@corkwell/schemas/tasting-events";
import type { TastingWineRow } from "../../database/schema/tastings";
import { ApiError, createNotFoundError } from "../../http/api-error";
import type { CoreServices } from "../../services/core-services";
import { refreshLearnedVector } from "../taste/learned-vector.controller";
import { storeResults } from "./recaps.controller";
import {
  assertHost,
  assertNotEnded,
  publishRoomEvent,
  updateTastingRow,
  writeRoomAsMember,
  type MemberWrite,
} from "./room-writes.controller";
import {
  listMembers,
  listRatingRows,
  serializeFlightWine,
  serializeRating,
} from "./views.controller";

interface CommandResult {
  event: RoomEvent;
  wineOrder?: number;
  isPrivate?: boolean;
}

/** Resolves once `command` is committed. A replay of its `eventId` changes nothing. */
export async function executeCommand(
  services: CoreServices,
  userId: string,
  command: RoomCommand,
): Promise<void> {
  const { tastingId, eventId } = command;
  await writeRoomAsMember(services, userId, tastingId, async (write) => {
    if (await isReplay(write, eventId)) return;
    if (write.tasting.status === "draft") {
      throw new ApiError(409, "tasting_not_started", `Tasting ${tastingId} has status "draft"`);
    }
    const result =
      command.type === "score" || command.type === "note"
        ? await saveRating(write, command)
        : await executeHostCommand(write, command);
    if (!result) return;
    const { event, wineOrder, isPrivate } = result;
    await publishRoomEvent(write, event, { userId, eventId, wineOrder, isPrivate });
  });

  if (command.type === "end") {
    const members = await listMembers(services.database, tastingId);
    await refreshLearnedVector(
      services,
      members.map((member) => member.userId),
    );
  }
}

async function isReplay({ transaction, member }: MemberWrite, eventId: string): Promise<boolean> {
  const storedEvent = await transaction
    .selectFrom("tastingEvents")
    .select("sequence")
    .where("userId", "=", member.userId)
    .where("tastingId", "=", member.tastingId)
    .where("eventId", "=", eventId)
    .executeTakeFirst();
  return storedEvent !== undefined;
}

async function getVisibleWineRow(
  { transaction, tasting, member }: MemberWrite,
  wineId: string,
): Promise<TastingWineRow> {
  const wine = await transaction
    .selectFrom("tastingWines")
    .selectAll()
    .where("id", "=", wineId)
    .where("tastingId", "=", tasting.id)
    .executeTakeFirst();
  if (!wine || !isWineVisible({ ...tasting, ...member, wineOrder: wine.flightOrder })) {
    throw createNotFoundError("Tasting wine", wineId);
  }
  return wine;
}

/** A note is still accepted after the end. A score is not. */
async function saveRating(write: MemberWrite, command: RatingCommand): Promise<CommandResult> {
  const { userId } = write.member;
  const { tastingId, eventId, ...rating } = command;
  if (rating.type === "score") assertNotEnded(write);
  const wine = await getVisibleWineRow(write, rating.tastingWineId);

  const value = rating.type === "score" ? { score: rating.score } : { note: rating.note };
  const fields = { ...value, updatedAt: write.now };
  await write.transaction
    .insertInto("ratings")
    .values({ tastingWineId: wine.id, userId, ...fields })
    .onConflict((conflict) => conflict.columns(["tastingWineId", "userId"]).doUpdateSet(fields))
    .execute();
  return { event: { ...rating, userId }, wineOrder: wine.flightOrder, isPrivate: !wine.revealed };
}

/** Returns null if the tasting is already in the state that `command` asks for. */
async function executeHostCommand(
  write: MemberWrite,
  command: HostCommand,
): Promise<CommandResult | null> {
  assertHost(write);
  if (command.type === "end") {
    if (write.tasting.status === "ended") return null;
    return { event: { type: "end", wineOfNightId: await storeResults(write) } };
  }
  assertNotEnded(write);
  const wine = await getVisibleWineRow(write, command.tastingWineId);
  return command.type === "reveal" ? revealWine(write, wine) : advanceFlight(write, wine);
}

async function revealWine(write: MemberWrite, wine: TastingWineRow): Promise<CommandResult> {
  await write.transaction
    .updateTable("tastingWines")
    .set({ revealed: true })
    .where("id", "=", wine.id)
    .execute();
  return createWineEvent(write, "reveal", { ...wine, revealed: true });
}

async function advanceFlight(
  write: MemberWrite,
  fromWine: TastingWineRow,
): Promise<CommandResult | null> {
  const { transaction, tasting } = write;
  if (fromWine.flightOrder !== tasting.currentWineOrder) return null;
  const nextWine = await transaction
    .selectFrom("tastingWines")
    .selectAll()
    .where("tastingId", "=", tasting.id)
    .where("flightOrder", "=", fromWine.flightOrder + 1)
    .executeTakeFirstOrThrow(
      () => new ApiError(409, "last_wine", `Tasting wine ${fromWine.id} is last in the flight`),
    );
  await updateTastingRow(write, { currentWineOrder: nextWine.flightOrder });
  return createWineEvent(write, "next", nextWine);
}

async function createWineEvent(
  { transaction, tasting }: MemberWrite,
  type: "reveal" | "next",
  row: TastingWineRow,
): Promise<CommandResult> {
  const wine = serializeFlightWine(row, isWineConcealed(tasting, row));
  const ratingRows = row.revealed ? await listRatingRows(transaction, [row]) : [];
  return {
    event: { type, tastingWineId: row.id, wine, ratings: ratingRows.map(serializeRating) },
    wineOrder: row.flightOrder,
  };
}
