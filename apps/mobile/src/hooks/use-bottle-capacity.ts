import { countBottles } from "@corkwell/domain/cellar-stock";
import { openPaywall } from "@/lib/navigation";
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
    openPaywall("bottle_limit_reached");
    return false;
  };
}
