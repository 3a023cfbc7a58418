import type { Session } from "@corkwell/schemas/accounts";
import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { createBatchedLookup } from "../../database/batched-lookup";
import type { Database } from "../../database/connection";
import { ApiError } from "../../http/api-error";
import type { CoreServices } from "../../services/core-services";
import { generateToken, hashToken } from "../../services/tokens";
import { getUser } from "./users.controller";

const ACCESS_TOKEN_LIFETIME_MINUTES = 60;

/** Counted from the latest refresh. */
export const SESSION_LIFETIME_DAYS = 180;

/** The signed-in user on whose behalf a controller acts. */
export interface Actor {
  userId: string;
  householdId: string;
  sessionId: string;
  currency: string;
}

function createUnauthenticatedError(tokenName: string): ApiError {
  return new ApiError(401, "unauthenticated", `${tokenName} is missing, expired or revoked`);
}

async function issueTokens(
  database: Database,
  session: { id: string; userId: string },
  parentRefreshHash: string | null,
  now: Date,
): Promise<Session> {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  await database
    .insertInto("sessionTokens")
    .values({
      accessHash: hashToken(accessToken),
      refreshHash: hashToken(refreshToken),
      parentRefreshHash,
      sessionId: session.id,
      userId: session.userId,
      accessExpiresAt: addMinutes(now, ACCESS_TOKEN_LIFETIME_MINUTES),
    })
    .execute();
  return { accessToken, refreshToken, user: await getUser(database, session.userId) };
}

export async function startSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<Session> {
  const session = await database
    .insertInto("sessions")
    .values({ userId, expiresAt: addDays(now, SESSION_LIFETIME_DAYS) })
    .returning(["id", "userId"])
    .executeTakeFirstOrThrow();
  return issueTokens(database, session, null, now);
}

/**
 * A refresh token can be exchanged again until a successor has been exchanged, because the reply
 * may have been lost. Reuse after that indicates theft and ends the session.
 */
export async function refreshSession(
  { database, clock }: CoreServices,
  refreshToken: string,
): Promise<Session> {
  const now = clock.getNow();
  const refreshHash = hashToken(refreshToken);
  const tokens = await database.transaction().execute(async (transaction) => {
    const session = await transaction
      .selectFrom("sessions")
      .innerJoin("sessionTokens", "sessionTokens.sessionId", "sessions.id")
      .select(["sessions.id", "sessions.userId", "usedRefreshHash", "parentRefreshHash"])
      .where("refreshHash", "=", refreshHash)
      .where("expiresAt", ">", now)
      .forUpdate("sessions")
      .executeTakeFirst();
    if (!session) return null;

    const isFirstUse = session.usedRefreshHash === session.parentRefreshHash;
    const isRetry = session.usedRefreshHash === refreshHash;
    if (!isFirstUse && !isRetry) {
      await endSession(transaction, session.id);
      return null;
    }
    await transaction
      .updateTable("sessions")
      .set({ usedRefreshHash: refreshHash, expiresAt: addDays(now, SESSION_LIFETIME_DAYS) })
      .where("id", "=", session.id)
      .execute();
    return issueTokens(transaction, session, refreshHash, now);
  });
  if (!tokens) throw createUnauthenticatedError("refreshToken");
  return tokens;
}

export async function endSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom("sessions").where("id", "=", sessionId).execute();
}

const findSessionRow = createBatchedLookup<Actor & { expiresAt: Date }>({
  name: "find-sessions",
  text: `
    select access_hash as key, user_id as "userId", household_id as "householdId",
      session_id as "sessionId", currency, access_expires_at as "expiresAt"
    from session_tokens join users on users.id = user_id
    where access_hash = any($1) and deleted_at is null`,
});

export async function authenticateAccessToken(
  { pool, clock }: CoreServices,
  accessToken: string,
): Promise<Actor> {
  const row = await findSessionRow(pool, hashToken(accessToken));
  if (!row || row.expiresAt <= clock.getNow()) throw createUnauthenticatedError("accessToken");
  const { userId, householdId, sessionId, currency } = row;
  return { userId, householdId, sessionId, currency };
}
