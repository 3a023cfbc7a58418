import type { Account } from "@corkwell/schemas/accounts";
import type { HouseholdPreview } from "@corkwell/schemas/membership";
import type { ErrorMessages } from "../api/error-messages";
import { PLAN_NAMES } from "../billing/plan-text";
import { formatCount } from "../format-count";

export const HOUSEHOLD_ERROR_MESSAGES: ErrorMessages = {
  not_found: "We couldn’t find a household with that code. Ask for the current one.",
  household_full: "That household has no room for another member.",
};

export function describeJoining(
  { household, usage }: Account,
  preview: HouseholdPreview,
  isPayer: boolean,
): string {
  const bottleText =
    household.members.length > 1
      ? "You leave your current household, and only the bottles you brought to it come with you."
      : `Your cellar (${formatCount(usage.bottleCount, "bottle")}), places and past opens become shared, with their prices and notes. If you leave, what remains of those bottles goes with you.`;
  const planText = isPayer
    ? "Your subscription comes with you, and the larger plan covers everyone."
    : `Their plan is ${PLAN_NAMES[preview.plan]}, and it covers everyone.`;
  return `${bottleText}\n\n${planText}`;
}

export function describeLeaving(isPayer: boolean): string {
  const planText = isPayer
    ? "Your subscription goes with you and stops covering the others."
    : "The plan stays with them, and you move to Glass, which is free.";
  return `You take what remains of the bottles you brought, and keep your ratings, taste, chats and wishlist. The other bottles stay, and you stop seeing them.\n\n${planText}`;
}

export function describeRemoval(memberName: string, isMemberPayer: boolean): string {
  const planText = isMemberPayer
    ? "Their subscription goes with them and stops covering you."
    : "Your plan stays as it is.";
  return `${memberName} loses access at once and takes what remains of the bottles they brought. The other bottles stay, and the invite code changes.\n\n${planText}`;
}
