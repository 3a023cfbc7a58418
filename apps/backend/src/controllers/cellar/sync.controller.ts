import type { BottleChanges } from "@corkwell/schemas/bottles";
import { idSchema } from "@corkwell/schemas/common";
import type { OpeningChanges } from "@corkwell/schemas/openings";
import { sql, type Selectable } from "kysely";
import { hash } from "node:crypto";
import { z } from "zod";
import type { Database } from "../../database/connection";
import type { BottleRow, OpeningRow } from "../../database/schema/cellar";
import type { Tables } from "../../database/schema/tables";
import { decodeCursor, encodeCursor } from "../../http/cursor";
import type { CoreServices } from "../../services/core-services";
import { serializeBottle } from "./bottles.controller";
import { writeCellar } from "./cellar-writes.controller";
import { serializeOpenings } from "./opening-views.controller";
import { listPlaces } from "./places.controller";
import type { Actor } from "../accounts/sessions.controller";

const FIRST_PAGE_SIZE = 50;
const PAGE_SIZE = 1000;
const GUEST_OPENING_COUNT = 100;
const NIL_UUID = "00000000-0000-0000-0000-000000000000";

const syncPositionSchema = z.object({
  syncEpoch: idSchema,
  version: z.int().min(0),
  id: idSchema,
  /** Revision of the list that is sent whole when it changes: places or guest openings. */
  revision: z.string(),
});
type SyncPosition = z.infer<typeof syncPositionSchema>;

interface SyncStart {
  householdId: string;
  position: SyncPosition;
  isFullSync: boolean;
  pageSize: number;
  placesVersion: number;
}

/** A cursor of another household, or one from before a restore, starts a full sync. */
async function getSyncStart(
  database: Database,
  householdId: string,
  cursor: string | undefined,
): Promise<SyncStart> {
  const position = cursor ? decodeCursor(cursor, syncPositionSchema) : null;
  const { version, placesVersion, syncEpoch } = await database
    .selectFrom("households")
    .select(["version", "placesVersion", "syncEpoch"])
    .where("id", "=", householdId)
    .executeTakeFirstOrThrow();
  if (position?.syncEpoch === syncEpoch && position.version <= version) {
    return { householdId, position, isFullSync: false, pageSize: PAGE_SIZE, placesVersion };
  }
  return {
    householdId,
    position: { syncEpoch, version: 0, id: NIL_UUID, revision: "" },
    isFullSync: true,
    pageSize: FIRST_PAGE_SIZE,
    placesVersion,
  };
}

async function listChangedRows<Table extends "bottles" | "departedBottles" | "openings">(
  database: Database,
  table: Table,
  { householdId, position, pageSize }: SyncStart,
): Promise<Selectable<Tables[Table]>[]> {
  const { rows } = await sql<Selectable<Tables[Table]>>`
    select * from ${sql.table(table)}
    where household_id = ${householdId}
      and (version, id) > (${position.version}, ${position.id})
    order by version, id
    limit ${pageSize + 1}
  `.execute(database);
  return rows;
}

function isLiveBottle(row: object): row is BottleRow {
  return "deletedAt" in row && row.deletedAt === null;
}

/** `fetchedRows` holds more than a page if there is a further page. */
function createPage<Row extends { version: number; id: string }>(
  { position, isFullSync, pageSize }: SyncStart,
  fetchedRows: Row[],
  revision: string,
): { rows: Row[]; cursor: string; hasMore: boolean; isFullSync: boolean } {
  const rows = fetchedRows.slice(0, pageSize);
  const { version, id } = rows.at(-1) ?? position;
  return {
    rows,
    cursor: encodeCursor({ ...position, version, id, revision }),
    hasMore: fetchedRows.length > pageSize,
    isFullSync,
  };
}

export async function getBottleChanges(
  database: Database,
  { householdId }: Actor,
  cursor: string | undefined,
): Promise<BottleChanges> {
  const start = await getSyncStart(database, householdId, cursor);
  // One snapshot for both tables, so that the cursor cannot pass a row that only one query saw.
  const fetchedRows = await database
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(async (snapshot) => [
      ...(await listChangedRows(snapshot, "bottles", start)),
      ...(await listChangedRows(snapshot, "departedBottles", start)),
    ]);
  fetchedRows.sort((left, right) => left.version - right.version || (left.id < right.id ? -1 : 1));
  const revision = String(start.placesVersion);
  const { rows, ...page } = createPage(start, fetchedRows, revision);
  return {
    ...page,
    bottles: rows.filter(isLiveBottle).map(serializeBottle),
    deletedIds: rows.filter((row) => !isLiveBottle(row)).map((row) => row.id),
    places: revision === start.position.revision ? null : await listPlaces(database, householdId),
  };
}

function listGuestOpeningRows(database: Database, actor: Actor): Promise<OpeningRow[]> {
  return database
    .selectFrom("openings")
    .innerJoin("openingParticipants", "openingId", "openings.id")
    .selectAll("openings")
    .where("userId", "=", actor.userId)
    .where("householdId", "is distinct from", actor.householdId)
    .orderBy("openedAt", "desc")
    .orderBy("id")
    .limit(GUEST_OPENING_COUNT)
    .execute();
}

export async function getOpeningChanges(
  database: Database,
  actor: Actor,
  cursor: string | undefined,
): Promise<OpeningChanges> {
  const start = await getSyncStart(database, actor.householdId, cursor);
  const [fetchedRows, guestRows] = await Promise.all([
    listChangedRows(database, "openings", start),
    listGuestOpeningRows(database, actor),
  ]);
  const revision = hash(
    "sha1",
    guestRows.map(({ id, version }) => `${id}:${version}`).join(),
    "base64url",
  );
  const { rows, ...page } = createPage(start, fetchedRows, revision);
  return {
    ...page,
    openings: await serializeOpenings(database, actor.userId, rows),
    guestOpenings:
      revision === start.position.revision
        ? null
        : await serializeOpenings(database, actor.userId, guestRows),
  };
}

/** Stamps the openings of `userId`, so that other phones fetch the user's name and ratings again. */
export async function invalidateOpenings(services: CoreServices, userId: string): Promise<void> {
  const openingIds = services.database
    .selectFrom("openingParticipants")
    .select("openingId")
    .where("userId", "=", userId);
  const households = await services.database
    .selectFrom("openings")
    .select("householdId")
    .distinct()
    .where("id", "in", openingIds)
    .execute();
  for (const { householdId } of households) {
    if (!householdId) continue;
    await writeCellar(services, householdId, ({ transaction, version }) =>
      transaction
        .updateTable("openings")
        .set({ version })
        .where("householdId", "=", householdId)
        .where("id", "in", openingIds)
        .execute(),
    );
  }
}
