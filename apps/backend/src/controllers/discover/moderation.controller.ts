import type { Person } from "@corkwell/schemas/common";
import type { Report } from "@corkwell/schemas/community";
import type { Database } from "../../database/connection";
import { createNotFoundError, createValidationError } from "../../http/api-error";
import type { CoreServices } from "../../services/core-services";
import type { RateLimit } from "../../services/rate-limiter";
import { lockUsers, unfollowTarget } from "./follows.controller";

const BLOCK_RATE_LIMIT: RateLimit = { name: "block", maxCount: 100, periodSeconds: 3600 };
const REPORT_RATE_LIMIT: RateLimit = { name: "report", maxCount: 20, periodSeconds: 3600 };

async function assertOtherUser(
  database: Database,
  callerId: string,
  targetId: string,
): Promise<void> {
  if (targetId === callerId) {
    throw createValidationError({ targetId: "Expected a target that is not the caller's own" });
  }
  await database
    .selectFrom("users")
    .select("id")
    .where("id", "=", targetId)
    .where("deletedAt", "is", null)
    .executeTakeFirstOrThrow(() => createNotFoundError("User", targetId));
}

/** Also removes the follows between the two users. */
export async function blockUser(
  { database, clock, rateLimiter }: CoreServices,
  blockerId: string,
  targetId: string,
): Promise<void> {
  await rateLimiter.countRequest(BLOCK_RATE_LIMIT, blockerId);
  await database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [blockerId, targetId]);
    await assertOtherUser(transaction, blockerId, targetId);
    await transaction
      .insertInto("userBlocks")
      .values({ blockerId, targetId, createdAt: clock.getNow() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await unfollowTarget(transaction, blockerId, { targetType: "user", targetId });
    await unfollowTarget(transaction, targetId, { targetType: "user", targetId: blockerId });
  });
}

export async function unblockUser(
  database: Database,
  blockerId: string,
  targetId: string,
): Promise<void> {
  await database
    .deleteFrom("userBlocks")
    .where("blockerId", "=", blockerId)
    .where("targetId", "=", targetId)
    .execute();
}

export function listBlockedUsers(database: Database, blockerId: string): Promise<Person[]> {
  return database
    .selectFrom("userBlocks")
    .innerJoin("users", "users.id", "targetId")
    .select(["id", "displayName"])
    .where("blockerId", "=", blockerId)
    .where("deletedAt", "is", null)
    .orderBy("userBlocks.createdAt", "desc")
    .execute();
}

/** Finds an unpublished opening too, so that turning the switch off does not evade a report. */
async function getOpenerId(database: Database, openingId: string): Promise<string> {
  const opening = await database
    .selectFrom("openings")
    .select("openedBy")
    .where("id", "=", openingId)
    .executeTakeFirst();
  if (!opening?.openedBy) throw createNotFoundError("Opening", openingId);
  return opening.openedBy;
}

export async function createReport(
  { database, clock, logger, rateLimiter }: CoreServices,
  reporterId: string,
  { targetType, targetId, reason, details }: Report,
): Promise<void> {
  await rateLimiter.countRequest(REPORT_RATE_LIMIT, reporterId);
  const openingId = targetType === "opening" ? targetId : null;
  const reportedUserId = openingId ? await getOpenerId(database, openingId) : targetId;
  await assertOtherUser(database, reporterId, reportedUserId);
  const { id: reportId } = await database
    .insertInto("reports")
    .values({ reporterId, reportedUserId, openingId, reason, details, createdAt: clock.getNow() })
    .returning("id")
    .executeTakeFirstOrThrow();
  logger.withMetadata({ reportId, reason }).warn("Content report received");
}
