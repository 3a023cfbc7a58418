import { formatWineTitle } from "@corkwell/domain/wine";
import type { TastingListItem } from "@corkwell/schemas/tastings";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ScoreBadge } from "@/components/cellar/ScoreBadge";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { LabelArt } from "@/components/ui/LabelArt";
import { Text } from "@/components/ui/Text";
import { formatDay, joinDetails } from "@/lib/cellar/wine-text";
import { formatCount } from "@/lib/format-count";

export function PastTastingCard({ tasting }: { tasting: TastingListItem }): ReactNode {
  const { id, name, startsAt, placeName, memberCount, wineOfNight, previewWines } = tasting;
  return (
    <Card
      onPress={() => router.push(`/tastings/${id}/recap`)}
      className="flex-row items-center gap-3 p-3 pr-4"
    >
      <LabelArt wine={wineOfNight ?? previewWines[0] ?? { name }} />
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary">
          {joinDetails(formatDay(startsAt), placeName, formatCount(memberCount, "taster"))}
        </Text>
        {wineOfNight && (
          <View className="mt-0.5 flex-row items-center gap-1">
            <Icon name="trophy-outline" size={14} color="gold" />
            <Text variant="caption" numberOfLines={1} className="shrink font-semibold text-gold">
              {formatWineTitle(wineOfNight)}
            </Text>
          </View>
        )}
      </View>
      {wineOfNight && <ScoreBadge score={wineOfNight.groupAverage} />}
    </Card>
  );
}
