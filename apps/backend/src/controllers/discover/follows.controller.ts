import { normalizeJoinCode } from "@corkwell/domain/join-codes";
import type { FollowTarget, UserSummary } from "@corkwell/schemas/community";
import type { Database } from "../../database/connection";
import { ApiError, createNotFoundError, createValidationError } from "../../http/api-error";
import type { CoreServices } from "../../services/core-services";
import type { RateLimit } from "../../services/rate-limiter";
import { selectUserSummaries } from "./people.controller";

/** Applies to users and to shops separately. */
export const MAX_FOLLOW_COUNT = 1000;

const FOLLOW_RATE_LIMIT: RateLimit = { name: "follow", maxCount: 300, periodSeconds: 3600 };
const CODE_RATE_LIMIT: RateLimit = { name: "friend-code", maxCount: 20, periodSeconds: 600 };
const FOLLOW_TABLES = { user: "userFollows", shop: "shopFollows" } as const;

/** Serializes follows and blocks between `userIds`. The fixed order prevents a deadlock. */
export async function lockUsers(transaction: Database, userIds: string[]): Promise<void> {
  await transaction
    .selectFrom("users")
    .select("id")
    .where("id", "in", userIds)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}

/** A blocked user is a 404, so that the block is not disclosed. */
async function assertTargetExists(
  transaction: Database,
  followerId: string,
  { targetType, targetId }: FollowTarget,
): Promise<void> {
  const query =
    targetType === "user"
      ? selectUserSummaries(transaction, followerId).where("id", "=", targetId)
      : transaction.selectFrom("shops").select("id").where("id", "=", targetId).forKeyShare();
  if (!(await query.executeTakeFirst())) throw createNotFoundError("Follow target", targetId);
}

async function assertFollowCapacity(
  transaction: Database,
  followerId: string,
  { targetType, targetId }: FollowTarget,
): Promise<void> {
  const { followCount } = await transaction
    .selectFrom(FOLLOW_TABLES[targetType])
    .select(({ fn }) => fn.countAll<number>().as("followCount"))
    .where("followerId", "=", followerId)
    .where("targetId", "!=", targetId)
    .executeTakeFirstOrThrow();
  if (followCount >= MAX_FOLLOW_COUNT) {
    const message = `A user follows at most ${MAX_FOLLOW_COUNT} targets of type ${targetType}`;
    throw new ApiError(409, "follow_limit_reached", message);
  }
}

/** Idempotent. Following a private user grants no access to their data. */
export async function followTarget(
  { database, clock, rateLimiter }: CoreServices,
  followerId: string,
  target: FollowTarget,
): Promise<void> {
  const { targetType, targetId } = target;
  if (targetId === followerId) {
    throw createValidationError({ targetId: "Expected an id other than the caller's" });
  }
  await rateLimiter.countRequest(FOLLOW_RATE_LIMIT, followerId);
  await database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, targetType === "user" ? [followerId, targetId] : [followerId]);
    await assertTargetExists(transaction, followerId, target);
    await assertFollowCapacity(transaction, followerId, target);
    await transaction
      .insertInto(FOLLOW_TABLES[targetType])
      .values({ followerId, targetId, createdAt: clock.getNow() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function unfollowTarget(
  database: Database,
  followerId: string,
  { targetType, targetId }: FollowTarget,
): Promise<void> {
  await database
    .deleteFrom(FOLLOW_TABLES[targetType])
    .where("followerId", "=", followerId)
    .where("targetId", "=", targetId)
    .execute();
}

export async function followByFriendCode(
  services: CoreServices,
  followerId: string,
  friendCode: string,
): Promise<UserSummary> {
  await services.rateLimiter.countRequest(CODE_RATE_LIMIT, followerId);
  const user = await selectUserSummaries(services.database, followerId)
    .where("friendCode", "=", normalizeJoinCode(friendCode))
    .executeTakeFirstOrThrow(() => createNotFoundError("Friend code", friendCode));
  await followTarget(services, followerId, { targetType: "user", targetId: user.id });
  return { ...user, isFollowing: true };
}
