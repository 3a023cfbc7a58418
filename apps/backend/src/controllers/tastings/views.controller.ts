import { groupItems } from "@corkwell/domain/collections";
import { GENERIC_AROMAS } from "@corkwell/domain/tastings/note-aromas";
import { isWineConcealed, isWineVisible } from "@corkwell/domain/tastings/visibility";
import type { Person } from "@corkwell/schemas/common";
import {
  EMPTY_WINE,
  type FlightWine,
  type Tasting,
  type TastingMember,
  type TastingRating,
  type TastingWine,
} from "@corkwell/schemas/tastings";
import type { Database } from "../../database/connection";
import type { TastingRow, TastingWineRow } from "../../database/schema/tastings";
import { createNotFoundError } from "../../http/api-error";
import type { CoreServices } from "../../services/core-services";
import { pickWineSummary } from "../cellar/bottles.controller";

/** A tasting together with the `firstWineOrder` of the member who reads it. */
export type MemberTastingRow = TastingRow & { code: string; firstWineOrder: number | null };
type RatingRow = TastingRating & { tastingWineId: string | null };

/** Throws a 404 unless `userId` is a member. */
export async function getMemberTastingRow(
  database: Database,
  userId: string,
  tastingId: string,
): Promise<MemberTastingRow> {
  const { currentPlaceName, ...row } = await database
    .selectFrom("tastings")
    .innerJoin("tastingMembers as members", "members.tastingId", "tastings.id")
    .leftJoin("places", "places.id", "tastings.placeId")
    .selectAll("tastings")
    .select(["members.firstWineOrder", "places.name as currentPlaceName"])
    .where("tastings.id", "=", tastingId)
    .where("members.userId", "=", userId)
    .$narrowType<{ code: string }>()
    .executeTakeFirstOrThrow(() => createNotFoundError("Tasting", tastingId));
  return { ...row, placeName: currentPlaceName ?? row.placeName };
}

export function listWineRows(database: Database, tastingId: string): Promise<TastingWineRow[]> {
  return database
    .selectFrom("tastingWines")
    .selectAll()
    .where("tastingId", "=", tastingId)
    .orderBy("flightOrder")
    .execute();
}

/** Returns everyone's ratings, revealed or not. Deleted accounts are left out. */
export function listRatingRows(
  database: Database,
  wines: readonly { id: string }[],
): Promise<RatingRow[]> {
  const wineIds = wines.map(({ id }) => id);
  return database
    .selectFrom("ratings")
    .innerJoin("users", "users.id", "ratings.userId")
    .select(["tastingWineId", "userId", "score", "note"])
    .where("tastingWineId", "in", wineIds)
    .where("users.deletedAt", "is", null)
    .execute();
}

export function serializeRating({ userId, score, note }: RatingRow): TastingRating {
  return { userId, score, note };
}

/** Returns the members in joining order. Deleted accounts are left out. */
export async function listMembers(database: Database, tastingId: string): Promise<TastingMember[]> {
  const rows = await database
    .selectFrom("tastingMembers")
    .innerJoin("users", "users.id", "tastingMembers.userId")
    .select(["userId", "displayName", "joinedAt", "connectionId"])
    .where("tastingId", "=", tastingId)
    .where("users.deletedAt", "is", null)
    .orderBy("joinOrder")
    .execute();
  return rows.map(({ userId, displayName, joinedAt, connectionId }) => ({
    userId,
    displayName,
    joinedAt: joinedAt.toISOString(),
    connected: connectionId !== null,
  }));
}

export function listInvitees(database: Database, tastingId: string): Promise<Person[]> {
  return database
    .selectFrom("tastingInvitations")
    .innerJoin("users", "users.id", "tastingInvitations.userId")
    .select(["users.id", "displayName"])
    .where("tastingId", "=", tastingId)
    .where("users.deletedAt", "is", null)
    .orderBy("displayName")
    .execute();
}

export function serializeFlightWine(row: TastingWineRow, concealed: boolean): FlightWine {
  const identity = concealed
    ? { ...EMPTY_WINE, name: `Wine ${row.flightOrder + 1}`, aromas: GENERIC_AROMAS }
    : { ...pickWineSummary(row), aromas: row.aromas };
  const { id, tastingId, flightOrder, revealed } = row;
  return { id, tastingId, order: flightOrder, revealed, concealed, ...identity };
}

interface Viewer {
  userId: string;
  /** If true, the author of a blind flight receives the identities. Sockets never do. */
  disclosesToAuthor: boolean;
}

async function listVisibleWines(
  database: Database,
  tasting: MemberTastingRow,
  { userId, disclosesToAuthor }: Viewer,
): Promise<TastingWine[]> {
  const isDisclosed = disclosesToAuthor && tasting.authorId === userId;
  const rows = (await listWineRows(database, tasting.id)).filter((row) =>
    isWineVisible({ ...tasting, wineOrder: row.flightOrder }),
  );
  const ratingsByWineId = groupItems(
    await listRatingRows(database, rows),
    (rating) => rating.tastingWineId,
  );
  return rows.map((row) => {
    const ratings = (ratingsByWineId.get(row.id) ?? []).map(serializeRating);
    return {
      ...serializeFlightWine(row, isWineConcealed(tasting, row) && !isDisclosed),
      bottleId: isDisclosed ? row.bottleId : null,
      scoredUserIds: ratings.filter(({ score }) => score !== null).map((rating) => rating.userId),
      ratings: ratings.filter((rating) => row.revealed || rating.userId === userId),
    };
  });
}

/** Reads in one snapshot, so that the result is exactly the state after event `sequence`. */
function readTasting(services: CoreServices, viewer: Viewer, tastingId: string): Promise<Tasting> {
  return services.database
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(async (transaction) => {
      const row = await getMemberTastingRow(transaction, viewer.userId, tastingId);
      const wines = await listVisibleWines(transaction, row, viewer);
      const currentWine = wines.find(({ order }) => order === row.currentWineOrder);
      return {
        id: row.id,
        hostId: row.hostId,
        name: row.name,
        placeId: row.placeId,
        placeName: row.placeName,
        code: row.code,
        shareUrl: `${services.config.PUBLIC_URL}/tastings/link?code=${row.code}`,
        status: row.status,
        startsAt: row.startsAt.toISOString(),
        blind: row.blind,
        currentWineId: row.status === "live" && currentWine ? currentWine.id : null,
        wineOfNightId: row.wineOfNightId,
        wineCount: row.wineCount,
        wines,
        members: await listMembers(transaction, tastingId),
        invitees: await listInvitees(transaction, tastingId),
        sequence: row.sequence,
      };
    });
}

/** Returns the tasting for a REST response. */
export function getTasting(
  services: CoreServices,
  userId: string,
  tastingId: string,
): Promise<Tasting> {
  return readTasting(services, { userId, disclosesToAuthor: true }, tastingId);
}

/** Returns the tasting for a socket, where the author of a blind flight tastes blind too. */
export function getRoomSnapshot(
  services: CoreServices,
  userId: string,
  tastingId: string,
): Promise<Tasting> {
  return readTasting(services, { userId, disclosesToAuthor: false }, tastingId);
}
