import type { BillingPeriod, PaidPlan } from "@corkwell/domain/plans";

export interface SubscriptionRow {
  /** The store's original transaction id, which is the same for every renewal. */
  id: string;
  payerId: string | null;
  plan: PaidPlan;
  period: BillingPeriod;
  purchasedAt: Date;
  signedAt: Date;
  expiresAt: Date;
  graceExpiresAt: Date | null;
  isRevoked: boolean;
  willRenew: boolean;
}

export interface BillingTables {
  trials: { householdId: string; plan: PaidPlan; expiresAt: Date };
  subscriptions: SubscriptionRow;
}
