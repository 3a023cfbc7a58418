import type { Opening } from "@corkwell/schemas/openings";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useUser } from "@/hooks/use-account";
import { findRating, isAwaitingRating } from "@/lib/cellar/openings";
import { describeOpening, joinDetails } from "@/lib/cellar/wine-text";
import { ScoreBadge } from "./ScoreBadge";
import { WineSummaryRow } from "./WineSummaryRow";

function OwnRating({ opening, userId }: { opening: Opening; userId: string }): ReactNode {
  const score = findRating(opening, userId)?.score ?? null;
  if (score !== null) return <ScoreBadge score={score} />;
  return (
    isAwaitingRating(opening, userId) && (
      <View className="rounded-full bg-primary-container px-4 py-2">
        <Text variant="label" maxFontSizeMultiplier={1.3} className="text-on-primary-container">
          Rate
        </Text>
      </View>
    )
  );
}

export function OpeningCard({ opening }: { opening: Opening }): ReactNode {
  const userId = useUser().id;
  const otherNames = opening.participants
    .filter(({ id }) => id !== userId)
    .map(({ displayName }) => displayName);
  return (
    <Card onPress={() => router.push(`/openings/${opening.id}`)} className="p-3">
      <WineSummaryRow
        wine={opening.wine}
        bottleId={opening.bottleId}
        detail={joinDetails(describeOpening(opening), otherNames.join(", "))}
        trailing={<OwnRating opening={opening} userId={userId} />}
      />
    </Card>
  );
}
