import { formatMoney } from "@corkwell/domain/money";
import type { WineToBuy } from "@corkwell/schemas/chat";
import type { ReactNode } from "react";
import { View } from "react-native";
import { NearbyShopLink } from "@/components/discover/NearbyShopLink";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { WishlistButton } from "@/components/wishlist/WishlistButton";

export function WineToBuyCard({ wine, reason, priceBand }: WineToBuy): ReactNode {
  const title = wine.name.includes(wine.producer) ? wine.name : `${wine.producer} ${wine.name}`;
  const price = `${formatMoney(priceBand.min, priceBand.currency)}–${priceBand.max.toLocaleString("en")}`;
  return (
    <View className="rounded-xl border border-dashed border-outline">
      <View className="min-h-16 flex-row items-center gap-3 py-2.5 pl-3 pr-1">
        <Icon name="shopping-outline" color="gold" />
        <View className="flex-1">
          <Text variant="strong">To buy: {title}</Text>
          <Text variant="secondary">
            {reason}, usually {price}
          </Text>
        </View>
        <WishlistButton wine={wine} source="chat" />
      </View>
      <NearbyShopLink wine={wine} className="mx-3 border-t border-divider" />
    </View>
  );
}
