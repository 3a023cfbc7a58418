import type { CitedBottle } from "@corkwell/schemas/chat";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { WineSummaryRow } from "@/components/cellar/WineSummaryRow";
import { Card } from "@/components/ui/Card";
import { MatchRing } from "@/components/ui/MatchRing";
import { useBottle, usePlaceName } from "@/hooks/use-cellar";
import { joinDetails } from "@/lib/cellar/wine-text";

function describeQuantity(quantity: number): string {
  if (quantity === 0) return "none left";
  return quantity === 1 ? "last bottle" : `${quantity} left`;
}

/** A bottle that is deleted or not yet synced is shown from `wine` and cannot be opened. */
export function CitedBottleCard({
  bottleId,
  wine,
  matchScore,
}: Omit<CitedBottle, "paragraphIndex">): ReactNode {
  const bottle = useBottle(bottleId);
  const placeName = usePlaceName(bottle?.placeId);
  const detail = bottle
    ? joinDetails(placeName ?? bottle.producer, bottle.bin, describeQuantity(bottle.quantity))
    : joinDetails(wine.producer, wine.region);
  return (
    <Card onPress={bottle && (() => router.push(`/bottles/${bottleId}`))} className="p-2.5">
      <WineSummaryRow
        wine={bottle ?? wine}
        bottleId={bottleId}
        detail={detail}
        trailing={matchScore !== null && <MatchRing score={matchScore} />}
      />
    </Card>
  );
}
