import type { WineSuggestion } from "@corkwell/schemas/suggestions";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { MatchRing } from "@/components/ui/MatchRing";
import { Text } from "@/components/ui/Text";
import { joinDetails } from "@/lib/cellar/wine-text";
import { formatLocalDistance } from "@/lib/discover/distance-text";
import { DismissButton } from "./DismissButton";

const REASON_ICONS: Record<WineSuggestion["reasonKind"], IconName> = {
  wishlist: "bookmark",
  daily_pick: "white-balance-sunny",
  friend_rating: "account-heart-outline",
  taste: "glass-wine",
  followed_shop: "storefront-outline",
  nearby: "map-marker-outline",
};

export function WineSuggestionCard({ suggestion }: { suggestion: WineSuggestion }): ReactNode {
  const { id, title, shop, matchScore, reason, reasonKind } = suggestion;
  return (
    <Card className="flex-row items-center py-3.5 pr-3">
      <Pressable
        role="button"
        onPress={() => router.push(`/shops/${shop.id}`)}
        className="flex-1 flex-row items-center gap-2 active:opacity-60"
      >
        <View className="flex-1 gap-0.5">
          <Text variant="subheading" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="secondary">
            {joinDetails(shop.name, formatLocalDistance(shop.distanceMeters))}
          </Text>
          <View className="mt-0.5 flex-row gap-1">
            <Icon name={REASON_ICONS[reasonKind]} size={15} color="gold" />
            <Text variant="caption" className="flex-1 font-semibold text-gold">
              {reason}
            </Text>
          </View>
        </View>
        {matchScore !== null && <MatchRing score={matchScore} size={46} />}
      </Pressable>
      <DismissButton targetType="wine" targetId={id} name={title} />
    </Card>
  );
}
