import type { TastingListItem } from "@corkwell/schemas/tastings";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { HeroCard } from "@/components/ui/HeroCard";
import { Text } from "@/components/ui/Text";
import { joinDetails } from "@/lib/cellar/wine-text";
import { formatCount } from "@/lib/format-count";
import { LabelStack } from "./LabelStack";

export function LiveTastingCard({ tasting }: { tasting: TastingListItem }): ReactNode {
  const { id, name, placeName, memberCount, wineCount, currentWineOrder } = tasting;
  return (
    <HeroCard className="gap-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-2">
            <View className="h-2 w-2 rounded-full bg-gold" />
            <Text variant="overline">Live now</Text>
          </View>
          <Text variant="heading" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="secondary">
            {joinDetails(
              `Wine ${currentWineOrder + 1} of ${wineCount}`,
              placeName ?? formatCount(memberCount, "taster"),
            )}
          </Text>
        </View>
        <LabelStack tasting={tasting} width={58} />
      </View>
      <Button
        icon="glass-wine"
        label="Go to the table"
        accessibilityLabel={`Go to the table: ${name}`}
        onPress={() => router.push(`/tastings/${id}`)}
      />
    </HeroCard>
  );
}
