import type { Bottle } from "@corkwell/schemas/bottles";
import { scoreTasteMatch } from "@corkwell/sommelier/taste/score-taste-match";
import { identifyWine } from "@corkwell/sommelier/wine/identify-wine";
import { router } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { WineSummaryRow } from "@/components/cellar/WineSummaryRow";
import { Card } from "@/components/ui/Card";
import { MatchRing } from "@/components/ui/MatchRing";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { describeWindow } from "@/components/ui/WindowStatusBadge";
import { usePlaceName } from "@/hooks/use-cellar";
import { useTasteProfile } from "@/hooks/use-taste-profile";
import { joinDetails } from "@/lib/cellar/wine-text";
import { openCellarFilter } from "@/lib/today/navigation";

const MAX_VISIBLE_COUNT = 3;

function DrinkSoonCard({
  bottle,
  currentYear,
}: {
  bottle: Bottle;
  currentYear: number;
}): ReactNode {
  const placeName = usePlaceName(bottle.placeId);
  const profile = useTasteProfile().data;
  const match = useMemo(
    () => (profile?.body ? scoreTasteMatch(profile, identifyWine(bottle)) : null),
    [profile, bottle],
  );
  return (
    <Card onPress={() => router.push(`/bottles/${bottle.id}`)} className="p-3">
      <WineSummaryRow
        wine={bottle}
        bottleId={bottle.id}
        detail={joinDetails(placeName, describeWindow(bottle, currentYear))}
        trailing={match && <MatchRing score={match.score} />}
      />
    </Card>
  );
}

interface DrinkSoonSectionProps {
  bottles: readonly Bottle[];
  currentYear: number;
}

export function DrinkSoonSection({ bottles, currentYear }: DrinkSoonSectionProps): ReactNode {
  if (bottles.length === 0) return null;
  return (
    <View className="mt-1 gap-2">
      <SectionTitle
        title="Drink soon"
        actionLabel="See all"
        onAction={() => openCellarFilter({ drinkSoon: "true" })}
      />
      {bottles.slice(0, MAX_VISIBLE_COUNT).map((bottle) => (
        <DrinkSoonCard key={bottle.id} bottle={bottle} currentYear={currentYear} />
      ))}
    </View>
  );
}
