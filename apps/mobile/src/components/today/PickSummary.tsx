import type { DailyPick } from "@corkwell/schemas/daily-picks";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LabelArt } from "@/components/ui/LabelArt";
import { MatchRing } from "@/components/ui/MatchRing";
import { Text } from "@/components/ui/Text";
import { joinDetails } from "@/lib/cellar/wine-text";
import { formatPickDate, getWineHeading } from "@/lib/today/pick-text";

export function PickSummary({ pick }: { pick: DailyPick }): ReactNode {
  const { name, producer, colour } = pick.wine;
  const { title, subtitle } = getWineHeading(pick.wine);
  return (
    <View className="flex-row items-center gap-3">
      <LabelArt wine={{ name, producer, colour }} />
      <View className="flex-1 gap-0.5">
        <Text variant="caption" className="font-semibold text-gold">
          {joinDetails(formatPickDate(pick), pick.isStretch && "Something new")}
        </Text>
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      <MatchRing score={pick.score} />
    </View>
  );
}
