import { MAX_TASTING_MEMBER_COUNT } from "@corkwell/domain/tastings/limits";
import type { Tasting } from "@corkwell/schemas/tastings";
import { sql } from "kysely";
import { ApiError, createNotFoundError } from "../../http/api-error";
import type { CoreServices } from "../../services/core-services";
import { excludeBlocked } from "../discover/visibility";
import { assertCompanions } from "../cellar/openings.controller";
import type { Actor } from "../accounts/sessions.controller";
import { getUser } from "../accounts/users.controller";
import {
  assertHost,
  assertNotEnded,
  findMemberRow,
  publishRoomEvent,
  writeRoom,
  writeRoomAsMember,
  type RoomWrite,
} from "./room-writes.controller";
import { getTasting, listInvitees, listMembers } from "./views.controller";

function assertMemberCapacity(memberCount: number): void {
  if (memberCount <= MAX_TASTING_MEMBER_COUNT) return;
  const message = `memberCount ${memberCount} exceeds memberLimit ${MAX_TASTING_MEMBER_COUNT}`;
  throw new ApiError(409, "tasting_full", message);
}

/** Returns true if a row was deleted. */
async function deleteUserRows(
  { transaction, tasting }: RoomWrite,
  table: "tastingMembers" | "tastingInvitations" | "tastingBans",
  userIds: string[],
): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom(table)
    .where("tastingId", "=", tasting.id)
    .where("userId", "in", userIds)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

async function addMember(write: RoomWrite, userId: string): Promise<void> {
  const { transaction, tasting, now } = write;
  assertNotEnded(write);
  const ban = await transaction
    .selectFrom("tastingBans")
    .select("userId")
    .where("tastingId", "=", tasting.id)
    .where("userId", "=", userId)
    .executeTakeFirst();
  if (ban) throw new ApiError(403, "member_removed", `The host removed user ${userId}`);
  assertMemberCapacity((await listMembers(transaction, tasting.id)).length + 1);

  const firstWineOrder = tasting.status === "live" ? tasting.currentWineOrder : null;
  await transaction
    .insertInto("tastingMembers")
    .values({ tastingId: tasting.id, userId, joinedAt: now, firstWineOrder })
    .execute();
  await deleteUserRows(write, "tastingInvitations", [userId]);
  const { displayName } = await getUser(transaction, userId);
  await publishRoomEvent(write, {
    type: "member_joined",
    member: { userId, displayName, joinedAt: now.toISOString(), connected: false },
  });
}

/** Joining again changes nothing, so a returning member never becomes a late guest. */
export async function joinTasting(
  services: CoreServices,
  actor: Actor,
  code: string,
): Promise<Tasting> {
  const createCodeError = (): ApiError => createNotFoundError("Tasting with code", code);
  const { id } = await services.database
    .selectFrom("tastings")
    .select("id")
    .where("code", "=", code)
    .where(sql<boolean>`(host_id is null or ${excludeBlocked(actor.userId, "hostId")})`)
    .executeTakeFirstOrThrow(createCodeError);
  await writeRoom(services, id, async (write) => {
    // The tasting can be cancelled between the lookup and the lock.
    if (write.tasting.code === null) throw createCodeError();
    if (!(await findMemberRow(write, actor.userId))) await addMember(write, actor.userId);
  });
  return getTasting(services, actor.userId, id);
}

/** Invites household members and mutual follows. An invitation lifts an earlier removal. */
export async function inviteGuests(
  services: CoreServices,
  actor: Actor,
  tastingId: string,
  userIds: string[],
): Promise<Tasting> {
  await writeRoomAsMember(services, actor.userId, tastingId, async (write) => {
    const { transaction } = write;
    assertHost(write);
    assertNotEnded(write);
    const existingIds = [
      ...(await listMembers(transaction, tastingId)).map(({ userId }) => userId),
      ...(await listInvitees(transaction, tastingId)).map(({ id }) => id),
    ];
    const newIds = [...new Set(userIds)].filter((userId) => !existingIds.includes(userId));
    if (newIds.length === 0) return;
    await assertCompanions(transaction, actor, newIds);
    assertMemberCapacity(existingIds.length + newIds.length);

    await deleteUserRows(write, "tastingBans", newIds);
    await transaction
      .insertInto("tastingInvitations")
      .values(newIds.map((userId) => ({ tastingId, userId })))
      .execute();
    await publishRoomEvent(write, { type: "edit" });
  });
  return getTasting(services, actor.userId, tastingId);
}

/** Deletes the membership or invitation of `userId` and their ratings. False if there is neither. */
async function deleteGuest(write: RoomWrite, userId: string): Promise<boolean> {
  const { transaction, tasting } = write;
  const wasMember = await deleteUserRows(write, "tastingMembers", [userId]);
  const wasInvited = await deleteUserRows(write, "tastingInvitations", [userId]);
  if (!wasMember && !wasInvited) return false;
  assertNotEnded(write);
  if (userId === tasting.hostId) {
    throw new ApiError(409, "host_cannot_leave", `User ${userId} is the host of the tasting`);
  }

  const wineIds = transaction
    .selectFrom("tastingWines")
    .select("id")
    .where("tastingId", "=", tasting.id);
  await transaction
    .deleteFrom("ratings")
    .where("userId", "=", userId)
    .where("tastingWineId", "in", wineIds)
    .execute();
  await publishRoomEvent(write, { type: "member_left", userId });
  return true;
}

/** Leaves a tasting or declines an invitation. */
export function leaveTasting(
  services: CoreServices,
  actor: Actor,
  tastingId: string,
): Promise<void> {
  return writeRoom(services, tastingId, async (write) => {
    if (!(await deleteGuest(write, actor.userId))) throw createNotFoundError("Tasting", tastingId);
  });
}

export function removeGuest(
  services: CoreServices,
  actor: Actor,
  tastingId: string,
  userId: string,
): Promise<void> {
  return writeRoomAsMember(services, actor.userId, tastingId, async (write) => {
    assertHost(write);
    if (!(await deleteGuest(write, userId))) return;
    await write.transaction.insertInto("tastingBans").values({ tastingId, userId }).execute();
  });
}
