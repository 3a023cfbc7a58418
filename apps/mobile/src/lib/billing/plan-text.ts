import type { Plan } from "@corkwell/domain/plans";
import type { Account, Household } from "@corkwell/schemas/accounts";
import type { BillingStatus } from "@corkwell/schemas/membership";
import { format } from "date-fns/format";
import type { ErrorMessages } from "../api/error-messages";
import { formatCount } from "../format-count";

export const PLAN_NAMES: Record<Plan, string> = {
  glass: "Glass",
  decanter: "Decanter",
  sommelier: "Sommelier",
};
export const PERIOD_NOUNS = { monthly: "month", yearly: "year" };

export const BILLING_ERROR_MESSAGES: ErrorMessages = {
  trial_already_used: "Your household has already had its free trial.",
  already_subscribed: "Your household already has a paid plan.",
  subscription_in_use: "That subscription belongs to another household.",
  invalid_receipt: "We couldn’t confirm that purchase. If you were charged, tap Restore purchases.",
  store_not_configured: "Subscribing isn’t available right now.",
};

export function describePlanStatus(
  { planStatus, planRenewsAt }: Household,
  status: BillingStatus | undefined,
): string {
  if (!planRenewsAt)
    return planStatus === "expired"
      ? "Your larger plan has ended. Everything you stored is still here."
      : "Free, for as long as you like.";
  const date = format(planRenewsAt, "d MMMM yyyy");
  if (planStatus === "trial") return `Free trial until ${date}.`;
  if (planStatus === "grace")
    return `The last payment failed. Update it in the App Store by ${date}.`;
  const subscription = status?.subscriptions[0];
  if (!subscription) return `Paid until ${date}.`;
  return `${subscription.willRenew ? "Renews" : "Ends"} on ${date}. Paid by ${subscription.payer.displayName}.`;
}

/** `reason` is the error code of the limit that opened the paywall. */
export function getPaywallHeading(
  reason: string | undefined,
  { household, usage }: Account,
): { title: string; message: string } {
  const planName = PLAN_NAMES[household.plan];
  switch (reason) {
    case "bottle_limit_reached":
      return {
        title: "Your cellar needs more room",
        message: `${planName} holds ${formatCount(usage.bottleLimit, "bottle")}. Everything you have stays yours to open and edit.`,
      };
    case "ai_limit_reached":
      return {
        title: "That’s this month’s questions",
        message: `${planName} has ${formatCount(usage.aiTurnLimit, "question")} and scans a month. They start afresh on the 1st.`,
      };
    case "plan_required":
      return {
        title: "See more in every tasting",
        message: "Find the wine that split the table, and whose palate is closest to yours.",
      };
    default:
      return {
        title: "Room for every bottle",
        message: "One plan covers your whole household. No ads, on any plan.",
      };
  }
}
