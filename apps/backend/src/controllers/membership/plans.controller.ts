import { PLANS, TRIAL_DAYS, type PaidPlan, type PlanState } from "@corkwell/domain/plans";
import { addHours } from "date-fns/addHours";
import type { Database } from "../../database/connection";
import type { SubscriptionRow } from "../../database/schema/billing";
import { ApiError } from "../../http/api-error";
import type { CoreServices } from "../../services/core-services";
import { writeCellar, type CellarWrite } from "../cellar/cellar-writes.controller";
import type { Actor } from "../accounts/sessions.controller";

/** Lists each member's latest unexpired subscription, the largest plan first. */
export async function listCurrentSubscriptions(
  database: Database,
  householdId: string,
  now: Date,
): Promise<(SubscriptionRow & { userId: string; displayName: string })[]> {
  const subscriptions = await database
    .selectFrom("subscriptions")
    .innerJoin("users", "users.id", "payerId")
    .distinctOn("payerId")
    .selectAll("subscriptions")
    .select(["users.id as userId", "displayName"])
    .where("householdId", "=", householdId)
    .where("isRevoked", "=", false)
    .where((builder) => builder("expiresAt", ">", now).or("graceExpiresAt", ">", now))
    .orderBy("payerId")
    .orderBy("purchasedAt", "desc")
    .execute();
  return subscriptions.sort((left, right) => PLANS.indexOf(right.plan) - PLANS.indexOf(left.plan));
}

async function findEntitlement({
  transaction,
  householdId,
  now,
}: CellarWrite): Promise<PlanState | null> {
  const [subscription] = await listCurrentSubscriptions(transaction, householdId, now);
  if (subscription) {
    const { plan, expiresAt, graceExpiresAt } = subscription;
    return expiresAt > now
      ? { plan, planStatus: "active", planRenewsAt: expiresAt }
      : { plan, planStatus: "grace", planRenewsAt: graceExpiresAt };
  }
  const trial = await transaction
    .selectFrom("trials")
    .selectAll()
    .where("householdId", "=", householdId)
    .where("expiresAt", ">", now)
    .executeTakeFirst();
  return trial ? { plan: trial.plan, planStatus: "trial", planRenewsAt: trial.expiresAt } : null;
}

/** Derives the household's plan from its members' subscriptions, or else from its trial. */
export async function refreshPlan(write: CellarWrite): Promise<void> {
  const entitlement = await findEntitlement(write);
  const update = write.transaction.updateTable("households").where("id", "=", write.householdId);
  if (entitlement) await update.set(entitlement).execute();
  else
    await update
      .set({ plan: "glass", planStatus: "expired", planRenewsAt: null })
      .where("planStatus", "!=", "none")
      .execute();
}

export function startTrial(services: CoreServices, actor: Actor, plan: PaidPlan): Promise<void> {
  return writeCellar(services, actor.householdId, async (write) => {
    const { transaction, householdId, now } = write;
    await transaction
      .updateTable("households")
      .set({ trialUsed: true })
      .where("id", "=", householdId)
      .where("trialUsed", "=", false)
      .returning("id")
      .executeTakeFirstOrThrow(
        () =>
          new ApiError(409, "trial_already_used", `Household ${householdId} has used its trial`),
      );
    if (write.plan !== "glass")
      throw new ApiError(
        409,
        "already_subscribed",
        `Household ${householdId} has plan ${write.plan}`,
      );
    await transaction
      .insertInto("trials")
      .values({ householdId, plan, expiresAt: addHours(now, TRIAL_DAYS * 24) })
      .execute();
    await refreshPlan(write);
  });
}

export async function refreshExpiredPlans(services: CoreServices): Promise<void> {
  const households = await services.database
    .selectFrom("households")
    .select("id")
    .where("planRenewsAt", "<=", services.clock.getNow())
    .execute();
  for (const { id } of households) await writeCellar(services, id, refreshPlan);
}
