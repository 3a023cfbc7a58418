import { countBottles } from "@corkwell/domain/cellar-stock";
import { router } from "expo-router";
import { useAccount } from "./use-account";
import { useBottles } from "./use-cellar";

/**
 * Returns a check for an addition of `addedCount` bottles. Over the plan's limit it opens the
 * paywall above the current screen and returns false. The server enforces the limit as well.
 */
export function useBottleCapacity(): (addedCount: number) => boolean {
  const bottles = useBottles();
  const bottleLimit = useAccount().data?.usage.bottleLimit ?? Infinity;
  return (addedCount) => {
    if (addedCount <= 0 || countBottles(bottles) + addedCount <= bottleLimit) return true;
    openBottleLimitPaywall();
    return false;
  };
}

export function openBottleLimitPaywall(): void {
  router.push("/paywall?reason=bottle_limit_reached");
}
