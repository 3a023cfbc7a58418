import { subMilliseconds } from "date-fns/subMilliseconds";
import { sql } from "kysely";
import type { CoreServices } from "../../services/core-services";
import {
  findMemberRow,
  publishRoomEvent,
  updateMemberRow,
  writeRoom,
  writeRoomAsMember,
} from "./room-writes.controller";

/** A connection without a heartbeat for this long belongs to a process that has died. */
const PRESENCE_TIMEOUT_MS = 35_000;

/** One member's socket in one room. */
export interface Presence {
  tastingId: string;
  userId: string;
  connectionId: string;
}

/** Throws a 404 unless the user is a member. */
export function markConnected(services: CoreServices, presence: Presence): Promise<void> {
  const { tastingId, userId, connectionId } = presence;
  return writeRoomAsMember(services, userId, tastingId, async (write) => {
    await updateMemberRow(write, { connectionId, lastSeenAt: write.now });
    if (write.member.connectionId !== null) return;
    await publishRoomEvent(write, { type: "presence", userId, connected: true });
  });
}

/** Changes nothing if the member has since connected through another socket. */
export function markDisconnected(
  services: CoreServices,
  presence: Presence,
  lastSeenAt: Date,
): Promise<void> {
  const { tastingId, userId, connectionId } = presence;
  return writeRoom(services, tastingId, async (write) => {
    const member = await findMemberRow(write, userId);
    if (member?.connectionId !== connectionId) return;
    await updateMemberRow({ ...write, member }, { connectionId: null, lastSeenAt });
    await publishRoomEvent(write, { type: "presence", userId, connected: false });
  });
}

/** Updates `lastSeenAt` in one statement, and returns the presences that it did not match. */
export async function renewPresences(
  { database, clock }: CoreServices,
  presences: Presence[],
): Promise<Presence[]> {
  const connectionIds = presences.map(({ connectionId }) => connectionId);
  // SKIP LOCKED avoids a deadlock with a room transaction that changes several members.
  const { rows } = await sql<Presence>`
    update tasting_members set last_seen_at = ${clock.getNow()}
    where (tasting_id, user_id) in (
      select tasting_id, user_id from tasting_members
      where connection_id = any(${connectionIds}) for update skip locked
    )
    returning tasting_id, user_id, connection_id
  `.execute(database);
  const getKey = (presence: Presence): string => `${presence.tastingId}:${presence.connectionId}`;
  const renewedKeys = new Set(rows.map(getKey));
  return presences.filter((presence) => !renewedKeys.has(getKey(presence)));
}

export async function expireStalePresences(services: CoreServices): Promise<void> {
  const staleRows = await services.database
    .selectFrom("tastingMembers")
    .select(["tastingId", "userId", "connectionId", "lastSeenAt"])
    .where("connectionId", "is not", null)
    .where("lastSeenAt", "<", subMilliseconds(services.clock.getNow(), PRESENCE_TIMEOUT_MS))
    .$narrowType<{ connectionId: string; lastSeenAt: Date }>()
    .execute();
  for (const row of staleRows) await markDisconnected(services, row, row.lastSeenAt);
}
