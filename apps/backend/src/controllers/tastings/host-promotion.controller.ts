import { HOST_ABSENCE_TIMEOUT_MS } from "@corkwell/domain/tastings/limits";
import { subMilliseconds } from "date-fns/subMilliseconds";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import type { CoreServices } from "../../services/core-services";
import {
  publishRoomEvent,
  updateTastingRow,
  writeRoom,
  type RoomWrite,
} from "./room-writes.controller";
import { listMembers } from "./views.controller";

/** Returns those of `tastingIds` whose host has deleted their account or timed out while live. */
async function filterHostlessTastings(
  database: Database,
  tastingIds: string[],
  now: Date,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from tastings
    where id = any(${tastingIds}) and status <> 'ended' and not exists (
      select from tasting_members join users on users.id = user_id
      where tasting_id = tastings.id and user_id = host_id and deleted_at is null
        and (status = 'draft' or last_seen_at > ${subMilliseconds(now, HOST_ABSENCE_TIMEOUT_MS)})
    )
  `.execute(database);
  return rows.map(({ id }) => id);
}

async function promoteEarliestMember(write: RoomWrite): Promise<void> {
  const { transaction, tasting, now } = write;
  // Checked again under the lock: another process may have promoted, or the host reconnected.
  const [hostlessId] = await filterHostlessTastings(transaction, [tasting.id], now);
  const successor = (await listMembers(transaction, tasting.id)).find(({ connected }) => connected);
  if (!hostlessId || !successor) return;

  const hostId = successor.userId;
  // The new host of a draft must be able to read and edit its flight.
  const authorId = tasting.status === "draft" ? hostId : tasting.authorId;
  await updateTastingRow(write, { hostId, authorId });
  await publishRoomEvent(write, { type: "host_changed", hostId });
}

/** Makes the earliest-joined connected member the host of each hostless tasting in `tastingIds`. */
export async function promoteHosts(services: CoreServices, tastingIds: string[]): Promise<void> {
  const { database, clock } = services;
  for (const tastingId of await filterHostlessTastings(database, tastingIds, clock.getNow())) {
    await writeRoom(services, tastingId, promoteEarliestMember);
  }
}
