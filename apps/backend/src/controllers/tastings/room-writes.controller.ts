import type { RoomEvent } from "@corkwell/schemas/tasting-events";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import type { TastingMemberRow, TastingRow } from "../../database/schema/tastings";
import { ApiError, createNotFoundError } from "../../http/api-error";
import type { CoreServices } from "../../services/core-services";

/** The NOTIFY channel. Its payload is `<tastingId>:<sequence>`. */
export const ROOM_EVENT_CHANNEL = "tasting_events";

export interface RoomWrite {
  transaction: Database;
  tasting: TastingRow;
  now: Date;
}

export interface MemberWrite extends RoomWrite {
  member: TastingMemberRow;
}

export interface EventMetadata {
  userId?: string;
  eventId?: string;
  wineOrder?: number;
  isPrivate?: boolean;
}

/** Runs `work` in a transaction that holds the tasting's row lock, which serializes its events. */
export function writeRoom<Result>(
  { database, clock }: CoreServices,
  tastingId: string,
  work: (write: RoomWrite) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const tasting = await transaction
      .selectFrom("tastings")
      .selectAll()
      .where("id", "=", tastingId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError("Tasting", tastingId));
    return work({ transaction, tasting, now: clock.getNow() });
  });
}

/** Like `writeRoom`, and throws a 404 unless `userId` is a member. */
export function writeRoomAsMember<Result>(
  services: CoreServices,
  userId: string,
  tastingId: string,
  work: (write: MemberWrite) => Promise<Result>,
): Promise<Result> {
  return writeRoom(services, tastingId, async (write) => {
    const member = await findMemberRow(write, userId);
    if (!member) throw createNotFoundError("Tasting", tastingId);
    return work({ ...write, member });
  });
}

export function findMemberRow(
  { transaction, tasting }: RoomWrite,
  userId: string,
): Promise<TastingMemberRow | undefined> {
  return transaction
    .selectFrom("tastingMembers")
    .selectAll()
    .where("tastingId", "=", tasting.id)
    .where("userId", "=", userId)
    .executeTakeFirst();
}

export async function updateTastingRow(
  { transaction, tasting }: RoomWrite,
  fields: Partial<TastingRow>,
): Promise<void> {
  await transaction.updateTable("tastings").set(fields).where("id", "=", tasting.id).execute();
}

export async function updateMemberRow(
  { transaction, member }: MemberWrite,
  fields: Partial<TastingMemberRow>,
): Promise<void> {
  await transaction
    .updateTable("tastingMembers")
    .set(fields)
    .where("tastingId", "=", member.tastingId)
    .where("userId", "=", member.userId)
    .execute();
}

export function assertHost({ tasting, member }: MemberWrite): void {
  if (tasting.hostId === member.userId) return;
  throw new ApiError(
    403,
    "not_host",
    `User ${member.userId} is not the host of tasting ${tasting.id}`,
  );
}

export function assertNotEnded({ tasting }: RoomWrite): void {
  if (tasting.status !== "ended") return;
  throw new ApiError(409, "tasting_ended", `Tasting ${tasting.id} has status "ended"`);
}

/** Stores `event` under the next sequence number. Every process is notified at commit. */
export async function publishRoomEvent(
  { transaction, tasting, now }: RoomWrite,
  event: RoomEvent,
  { userId, eventId, wineOrder, isPrivate = false }: EventMetadata = {},
): Promise<void> {
  await sql`
    with room as (
      update tastings set sequence = sequence + 1 where id = ${tasting.id}
      returning id, sequence, current_wine_order
    )
    insert into tasting_events (
      tasting_id, sequence, current_wine_order,
      payload, user_id, event_id, wine_order, is_private, created_at
    )
    select
      id, sequence, current_wine_order,
      ${JSON.stringify(event)}, ${userId}, ${eventId}, ${wineOrder}, ${isPrivate}, ${now}
    from room
    returning pg_notify(${ROOM_EVENT_CHANNEL}, tasting_id || ':' || sequence)
  `.execute(transaction);
}
