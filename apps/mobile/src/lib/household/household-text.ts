import type { Account } from "@corkwell/schemas/accounts";
import type { HouseholdPreview } from "@corkwell/schemas/membership";
import type { ErrorMessages } from "../api/error-messages";
import { PLAN_NAMES } from "../billing/plan-text";
import { formatCount } from "../format-count";

export const HOUSEHOLD_ERROR_MESSAGES: ErrorMessages = {
  not_found: "We couldn’t find a household with that code. Ask for the current one.",
  household_full: "That household has no room for another member.",
};

function describeCellarMerge(bottleCount: number): string {
  if (bottleCount === 0)
    return "You’ll share one cellar: everyone can add, open and edit every bottle.";
  return `Your cellar of ${formatCount(bottleCount, "bottle")} becomes shared, with its places, prices, notes and past opens. If you leave, what remains of it goes with you.`;
}

export function describeJoining(
  { household, usage }: Account,
  preview: HouseholdPreview,
  isPayer: boolean,
): string {
  const bottleText =
    household.members.length > 1
      ? "You leave your current household, and only the bottles you brought to it come with you."
      : describeCellarMerge(usage.bottleCount);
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
