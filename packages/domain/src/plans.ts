export const PLANS = ["glass", "decanter", "sommelier"] as const;
export type Plan = (typeof PLANS)[number];

export const PAID_PLANS = ["decanter", "sommelier"] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

export const PLAN_STATUSES = ["none", "trial", "active", "grace", "expired"] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export const BILLING_PERIODS = ["monthly", "yearly"] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

export const PLAN_LIMITS: Record<Plan, { bottleLimit: number; aiTurnLimit: number }> = {
  glass: { bottleLimit: 100, aiTurnLimit: 20 },
  decanter: { bottleLimit: 1_000, aiTurnLimit: 200 },
  sommelier: { bottleLimit: 10_000, aiTurnLimit: 1_000 },
};

export interface PlanState {
  plan: Plan;
  planStatus: PlanStatus;
  /** End of the current trial, paid period or grace period. */
  planRenewsAt: Date | null;
}

/** Applies expiry at read time, so that limits never depend on a background job having run. */
export function getEffectivePlanState(state: PlanState, now: Date): PlanState {
  const { plan, planStatus, planRenewsAt } = state;
  if (planRenewsAt !== null && planRenewsAt <= now) {
    return { plan: "glass", planStatus: "expired", planRenewsAt: null };
  }
  return { plan, planStatus, planRenewsAt };
}

/** Returns the UTC month of `now` as YYYY-MM. */
export function getUsageMonth(now: Date): string {
  return now.toISOString().slice(0, 7);
}

export const TRIAL_DAYS = 14;

export interface StoreProduct {
  id: string;
  plan: PaidPlan;
  period: BillingPeriod;
}

export function getProductId(plan: PaidPlan, period: BillingPeriod): string {
  return `corkwell.${plan}.${period}`;
}

/** The subscriptions to create in the store, all in one subscription group. */
export const STORE_PRODUCTS: StoreProduct[] = PAID_PLANS.flatMap((plan) =>
  BILLING_PERIODS.map((period) => ({ id: getProductId(plan, period), plan, period })),
);
