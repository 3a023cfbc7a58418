import { formatWineTitle } from "@corkwell/domain/wine";
import type { DailyPick } from "@corkwell/schemas/daily-picks";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { HeroCard } from "@/components/ui/HeroCard";
import { MatchRing } from "@/components/ui/MatchRing";
import { Text } from "@/components/ui/Text";
import { WineTitle } from "@/components/ui/WineTitle";
import { WishlistButton } from "@/components/wishlist/WishlistButton";
import { useSimilarBottle } from "@/hooks/use-daily-pick";
import { useFeaturingShop } from "@/hooks/use-shops";
import { formatLocalDistance } from "@/lib/discover/distance-text";
import { askAboutPick } from "@/lib/today/navigation";
import { formatPickDate, getWineHeading, isPickExpired } from "@/lib/today/pick-text";
import { PickLink } from "./PickLink";
import { PickSheet } from "./PickSheet";

export function PickCard({ pick, now }: { pick: DailyPick; now: Date }): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const similarBottle = useSimilarBottle(pick);
  const { wine } = pick;
  const shop = useFeaturingShop(wine);
  const { title, subtitle } = getWineHeading(wine);

  return (
    <>
      <HeroCard className="gap-3 pb-1">
        <View className="flex-row gap-3">
          <View className="flex-1 gap-1">
            <Text variant="overline">
              {isPickExpired(pick, now) ? `Picked ${formatPickDate(pick)}` : "Wine of the Day"}
            </Text>
            <WineTitle title={title} reservedWidth={148} />
            <Text variant="secondary">{subtitle}</Text>
          </View>
          <View className="items-center gap-0.5">
            <MatchRing score={pick.score} size={64} />
            <Text aria-hidden variant="caption">
              match
            </Text>
          </View>
        </View>
        <Text>{pick.reason}</Text>
        <View className="flex-row flex-wrap gap-2">
          <WishlistButton
            wine={wine}
            source="daily_pick"
            label="Save to wishlist"
            variant="primary"
            size="small"
            className="grow"
          />
          <Button
            label="Why this wine?"
            variant="tonal"
            size="small"
            className="grow"
            onPress={() => setIsSheetVisible(true)}
          />
        </View>
        <View className="mt-1">
          {shop && (
            <PickLink
              icon="storefront-outline"
              prefix={`${formatLocalDistance(shop.distanceMeters)} away at`}
              label={shop.name}
              onPress={() => router.push(`/shops/${shop.id}`)}
            />
          )}
          {similarBottle && (
            <PickLink
              icon="bottle-wine-outline"
              prefix="Similar in your cellar:"
              label={formatWineTitle(similarBottle)}
              onPress={() => router.push(`/bottles/${similarBottle.id}`)}
            />
          )}
          <PickLink
            icon="chat-processing-outline"
            label="Ask sommelier"
            onPress={() => askAboutPick(pick)}
          />
        </View>
      </HeroCard>
      {isSheetVisible && <PickSheet pick={pick} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}
