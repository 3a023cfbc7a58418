import type { WishlistItem, WishlistSource } from "@corkwell/schemas/wishlist";
import type { ReactNode } from "react";
import { View } from "react-native";
import { NearbyShopLink } from "@/components/discover/NearbyShopLink";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { LabelArt } from "@/components/ui/LabelArt";
import { Text } from "@/components/ui/Text";
import { formatDay, joinDetails } from "@/lib/cellar/wine-text";
import { getWineHeading } from "@/lib/today/pick-text";

const SOURCE_STYLES: Record<WishlistSource, { label: string; icon: IconName }> = {
  daily_pick: { label: "Wine of the Day", icon: "white-balance-sunny" },
  chat: { label: "Sommelier", icon: "chat-processing-outline" },
  tasting: { label: "Tasting", icon: "glass-wine" },
  shop: { label: "Shop", icon: "storefront-outline" },
  discover: { label: "Discover", icon: "compass-outline" },
};

interface WishlistCardProps {
  item: WishlistItem;
  onPurchase(item: WishlistItem): void;
  onRemove(item: WishlistItem): void;
}

export function WishlistCard({ item, onPurchase, onRemove }: WishlistCardProps): ReactNode {
  const { label, icon } = SOURCE_STYLES[item.source];
  const { title, subtitle } = getWineHeading(item.wine);
  // On a wishlist, a null vintage means any vintage and must not print as "NV".
  const wine = { ...item.wine, vintage: item.wine.vintage ?? undefined };
  return (
    <Card className="gap-1 p-3">
      <View className="flex-row items-center gap-3">
        <LabelArt wine={wine} />
        <View className="flex-1 gap-0.5">
          <Text variant="subheading" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
        <IconButton
          icon="close"
          label={`Remove ${title}`}
          color="muted"
          className="-mr-1 -mt-1 self-start"
          onPress={() => onRemove(item)}
        />
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} color="muted" />
        <Text variant="caption" numberOfLines={2} className="flex-1">
          {joinDetails(item.sourceName || label, formatDay(item.savedAt))}
        </Text>
        <Button
          label="I bought it"
          accessibilityLabel={`I bought it: ${title}`}
          variant="tonal"
          size="small"
          onPress={() => onPurchase(item)}
        />
      </View>
      <NearbyShopLink wine={item.wine} className="-mb-3 mt-2 border-t border-divider" />
    </Card>
  );
}
