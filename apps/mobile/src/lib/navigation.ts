import { router } from "expo-router";

/** Returns to the previous screen, or to the cellar when a deep link left no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** `reason` is the error code of the limit. The calling screen stays mounted with its input. */
export function openPaywall(
  reason: "bottle_limit_reached" | "ai_limit_reached" | "plan_required",
): void {
  router.push({ pathname: "/paywall", params: { reason } });
}
