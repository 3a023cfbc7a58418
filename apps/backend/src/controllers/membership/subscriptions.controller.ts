import type { BillingStatus } from "@corkwell/schemas/membership";
import { compareAsc } from "date-fns/compareAsc";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import type { SubscriptionRow } from "../../database/schema/billing";
import { ApiError } from "../../http/api-error";
import type { VerifiedTransaction } from "../../services/receipts/types";
import type { Services } from "../../services/services";
import { lockCellar } from "../cellar/cellar-writes.controller";
import type { Actor } from "../accounts/sessions.controller";
import { listCurrentSubscriptions, refreshPlan } from "./plans.controller";

/** Receipts and notifications arrive in any order, so the latest purchase and signature win. */
function mergeSubscription(
  stored: SubscriptionRow | undefined,
  { buyerId, renewal, ...received }: VerifiedTransaction,
): Omit<SubscriptionRow, "payerId"> {
  const purchaseOrder = stored ? compareAsc(received.purchasedAt, stored.purchasedAt) : 1;
  if (!stored || purchaseOrder > 0)
    return { ...received, willRenew: true, graceExpiresAt: null, ...renewal };
  const isOutdated = purchaseOrder < 0 || received.signedAt < stored.signedAt;
  return isOutdated ? stored : { ...stored, ...received, ...renewal };
}

async function findPayer(
  database: Database,
  candidateIds: (string | null | undefined)[],
): Promise<{ id: string; householdId: string } | undefined> {
  for (const id of candidateIds) {
    const user =
      id &&
      (await database
        .selectFrom("users")
        .select(["id", "householdId"])
        .where("id", "=", id)
        .where("deletedAt", "is", null)
        .executeTakeFirst());
    if (user) return user;
  }
  return undefined;
}

/** `sender` becomes the payer only if the subscription has none. Returns the household it serves. */
function recordTransaction(
  { database, clock }: Services,
  received: VerifiedTransaction,
  sender?: Actor,
): Promise<string | undefined> {
  return database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext(${received.id}))`.execute(transaction);
    const stored = await transaction
      .selectFrom("subscriptions")
      .selectAll()
      .where("id", "=", received.id)
      .executeTakeFirst();
    const payer = await findPayer(transaction, [stored?.payerId, received.buyerId, sender?.userId]);
    const write = payer && (await lockCellar(transaction, payer.householdId, clock.getNow()));
    const subscription = { ...mergeSubscription(stored, received), payerId: payer?.id ?? null };
    await transaction
      .insertInto("subscriptions")
      .values(subscription)
      .onConflict((conflict) => conflict.column("id").doUpdateSet(subscription))
      .execute();
    if (write) await refreshPlan(write);
    return payer?.householdId;
  });
}

export async function applyPurchase(
  services: Services,
  actor: Actor,
  receipt: string,
): Promise<void> {
  const received = await services.receipts.verifyReceipt(receipt);
  if ((await recordTransaction(services, received, actor)) !== actor.householdId) {
    throw new ApiError(
      409,
      "subscription_in_use",
      `Subscription ${received.id} serves another household`,
    );
  }
}

export async function applyNotification(services: Services, signedPayload: string): Promise<void> {
  const received = await services.receipts.verifyNotification(signedPayload);
  if (received) await recordTransaction(services, received);
}

export async function getBillingStatus(
  { database, clock, receipts }: Services,
  actor: Actor,
): Promise<BillingStatus> {
  const subscriptions = await listCurrentSubscriptions(database, actor.householdId, clock.getNow());
  return {
    acceptsPurchases: receipts.isConfigured,
    subscriptions: subscriptions.map(({ plan, period, willRenew, userId, displayName }) => ({
      plan,
      period,
      willRenew,
      payer: { id: userId, displayName },
    })),
  };
}
