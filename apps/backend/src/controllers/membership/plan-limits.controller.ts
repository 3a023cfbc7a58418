import { getEffectivePlanState, getUsageMonth, PLAN_LIMITS } from "@corkwell/domain/plans";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import { ApiError } from "../../http/api-error";
import type { CoreServices } from "../../services/core-services";
import type { CellarWrite } from "../cellar/cellar-writes.controller";
import type { Actor } from "../accounts/sessions.controller";

export async function countBottles(database: Database, householdId: string): Promise<number> {
  const { total } = await database
    .selectFrom("bottles")
    .select(({ fn }) => fn.sum<number | null>("quantity").as("total"))
    .where("householdId", "=", householdId)
    .executeTakeFirstOrThrow();
  return total ?? 0;
}

/** Call before the write that adds `addedCount` bottles. */
export async function assertBottleCapacity(
  { transaction, householdId, plan }: CellarWrite,
  addedCount: number,
): Promise<void> {
  if (addedCount <= 0) return;
  const { bottleLimit } = PLAN_LIMITS[plan];
  const bottleCount = (await countBottles(transaction, householdId)) + addedCount;
  if (bottleCount > bottleLimit) {
    throw new ApiError(
      402,
      "bottle_limit_reached",
      `bottleCount ${bottleCount} exceeds bottleLimit ${bottleLimit}`,
    );
  }
}

export async function countAiTurns(
  database: Database,
  householdId: string,
  now: Date,
): Promise<number> {
  const { total } = await database
    .selectFrom("usageCounters")
    .innerJoin("users", "users.id", "usageCounters.userId")
    .select(({ fn }) => fn.sum<number | null>("aiTurns").as("total"))
    .where("householdId", "=", householdId)
    .where("month", "=", getUsageMonth(now))
    .executeTakeFirstOrThrow();
  return total ?? 0;
}

async function changeUsage(
  database: Database,
  userId: string,
  kind: AiTurn<unknown>["kind"],
  now: Date,
  turnDelta: 1 | -1,
): Promise<void> {
  await database
    .insertInto("usageCounters")
    .values({
      userId,
      month: getUsageMonth(now),
      aiTurns: turnDelta,
      scans: kind === "scan" ? turnDelta : 0,
    })
    .onConflict((conflict) =>
      conflict.columns(["userId", "month"]).doUpdateSet({
        aiTurns: sql`usage_counters.ai_turns + excluded.ai_turns`,
        scans: sql`usage_counters.scans + excluded.scans`,
      }),
    )
    .execute();
}

export interface AiTurn<Result> {
  kind: "chat" | "scan";
  /** The request's signal. It is aborted when the client times out or disconnects. */
  signal: AbortSignal;
  run(): Promise<Result>;
  /** Returns true for a result that costs no turn, such as a clarifying question. */
  isFree?(result: Result): boolean;
}

/** Reserves a turn under the household lock, and refunds it unless a counted result is delivered. */
export async function runAiTurn<Result>(
  { database, clock }: CoreServices,
  actor: Actor,
  turn: AiTurn<Result>,
): Promise<Result> {
  const now = clock.getNow();
  await database.transaction().execute(async (transaction) => {
    const household = await transaction
      .selectFrom("households")
      .selectAll()
      .where("id", "=", actor.householdId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const { aiTurnLimit } = PLAN_LIMITS[getEffectivePlanState(household, now).plan];
    const aiTurnCount = await countAiTurns(transaction, actor.householdId, now);
    if (aiTurnCount >= aiTurnLimit) {
      throw new ApiError(
        402,
        "ai_limit_reached",
        `aiTurnCount ${aiTurnCount} has reached aiTurnLimit ${aiTurnLimit}`,
      );
    }
    await changeUsage(transaction, actor.userId, turn.kind, now, 1);
  });

  let isCounted = false;
  try {
    const result = await turn.run();
    isCounted = !turn.signal.aborted && !turn.isFree?.(result);
    return result;
  } finally {
    if (!isCounted) await changeUsage(database, actor.userId, turn.kind, now, -1);
  }
}
