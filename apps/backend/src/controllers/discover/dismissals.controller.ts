import type { Dismissal } from "@corkwell/schemas/suggestions";
import type { Database } from "../../database/connection";
import { isConstraintViolation } from "../../database/errors";
import { createNotFoundError } from "../../http/api-error";
import type { CoreServices } from "../../services/core-services";
import type { RateLimit } from "../../services/rate-limiter";

const DISMISSAL_RATE_LIMIT: RateLimit = { name: "dismissal", maxCount: 300, periodSeconds: 86_400 };
const DISMISSAL_TABLES = {
  wine: "dismissedWines",
  shop: "dismissedShops",
  user: "dismissedUsers",
} as const;

export async function dismissSuggestion(
  { database, rateLimiter }: CoreServices,
  userId: string,
  { targetType, targetId }: Dismissal,
): Promise<void> {
  await rateLimiter.countRequest(DISMISSAL_RATE_LIMIT, userId);
  try {
    await database
      .insertInto(DISMISSAL_TABLES[targetType])
      .values({ userId, targetId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } catch (error) {
    if (!isConstraintViolation(error, "dismissal_target")) throw error;
    throw createNotFoundError("Suggestion", targetId);
  }
}

export async function restoreSuggestion(
  database: Database,
  userId: string,
  { targetType, targetId }: Dismissal,
): Promise<void> {
  await database
    .deleteFrom(DISMISSAL_TABLES[targetType])
    .where("userId", "=", userId)
    .where("targetId", "=", targetId)
    .execute();
}

/** Returns the ids of dismissed wines and shops. */
export async function getDismissedIds(database: Database, userId: string): Promise<Set<string>> {
  const rows = await database
    .selectFrom("dismissedWines")
    .select("targetId")
    .where("userId", "=", userId)
    .unionAll(database.selectFrom("dismissedShops").select("targetId").where("userId", "=", userId))
    .execute();
  return new Set(rows.map(({ targetId }) => targetId));
}
