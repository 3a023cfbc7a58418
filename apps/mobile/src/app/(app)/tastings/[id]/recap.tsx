import { disambiguateWineNames } from "@corkwell/domain/tastings/wine-names";
import type { TastingRecap } from "@corkwell/schemas/tasting-recaps";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { ClosestPalateCard } from "@/components/tastings/recap/ClosestPalateCard";
import { FlightNotes } from "@/components/tastings/recap/FlightNotes";
import { Insights } from "@/components/tastings/recap/Insights";
import { InsightsPreview } from "@/components/tastings/recap/InsightsPreview";
import { ScoreComparisonCard } from "@/components/tastings/recap/ScoreComparisonCard";
import { SummaryCard } from "@/components/tastings/recap/SummaryCard";
import { WineOfNightCard } from "@/components/tastings/recap/WineOfNightCard";
import { Button } from "@/components/ui/Button";
import { QueryState } from "@/components/ui/QueryState";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Skeleton } from "@/components/ui/Skeleton";
import { StackHeader } from "@/components/ui/StackHeader";
import { WishlistButton } from "@/components/wishlist/WishlistButton";
import { useAccount } from "@/hooks/use-account";
import { useRecap } from "@/hooks/use-tastings";
import { TASTING_ERROR_MESSAGES } from "@/lib/tastings/tasting-text";

/** Below this width the full label of the share button would wrap. */
const COMPACT_WIDTH = 350;

const RECAP_SKELETON = (
  <>
    <Skeleton className="h-80 rounded-hero" />
    <Skeleton className="h-52 rounded-xl" />
    <Skeleton className="h-20 rounded-xl" />
  </>
);

function ScoredRecap({ recap }: { recap: TastingRecap }): ReactNode {
  const plan = useAccount().data?.household.plan ?? "glass";
  const chartWines = disambiguateWineNames(recap.wines);
  return (
    <>
      <ScoreComparisonCard wines={chartWines} />
      {plan !== "glass" && <ClosestPalateCard tastingId={recap.tastingId} plan={plan} />}
      <SummaryCard recap={recap} />
      <FlightNotes recap={recap} />
      <SectionTitle title="Insights" className="mt-2" />
      {plan === "glass" ? (
        <InsightsPreview plan="decanter" />
      ) : (
        <Insights tastingId={recap.tastingId} wines={chartWines} plan={plan} />
      )}
    </>
  );
}

function UnscoredRecap({ recap }: { recap: TastingRecap }): ReactNode {
  return (
    <>
      <SummaryCard recap={recap} />
      <FlightNotes recap={recap} />
    </>
  );
}

export default function RecapScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { width, fontScale } = useWindowDimensions();
  const query = useRecap(id);
  const wineOfNight = query.data?.wines.find((wine) => wine.id === query.data.wineOfNightId);

  const footer = wineOfNight && (
    <>
      <WishlistButton
        wine={wineOfNight}
        source="tasting"
        sourceName={query.data?.name}
        label="Wishlist"
        variant="tonal"
      />
      <Button
        icon="share-variant-outline"
        label={width / fontScale < COMPACT_WIDTH ? "Share" : "Share story card"}
        accessibilityLabel="Share story card"
        onPress={() => router.push(`/story?tastingId=${id}`)}
        className="flex-1 px-2"
      />
    </>
  );

  return (
    <Screen header={<StackHeader icon="close" title="Your recap" />} footer={footer}>
      <QueryState query={query} skeleton={RECAP_SKELETON} messages={TASTING_ERROR_MESSAGES}>
        {(recap) => (
          <>
            <WineOfNightCard recap={recap} wine={wineOfNight} />
            {wineOfNight ? <ScoredRecap recap={recap} /> : <UnscoredRecap recap={recap} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
