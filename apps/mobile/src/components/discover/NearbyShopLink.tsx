import type { WineDescription } from "@corkwell/domain/wine";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useFeaturingShop } from "@/hooks/use-shops";
import { mergeClassNames } from "@/lib/class-names";
import { formatLocalDistance } from "@/lib/discover/distance-text";

interface NearbyShopLinkProps {
  wine: WineDescription;
  className?: string;
}

/** Renders nothing unless a nearby shop features `wine`. */
export function NearbyShopLink({ wine, className }: NearbyShopLinkProps): ReactNode {
  const shop = useFeaturingShop(wine);
  if (!shop) return null;
  return (
    <Pressable
      role="link"
      onPress={() => router.push(`/shops/${shop.id}`)}
      className={mergeClassNames(
        "min-h-11 flex-row items-center gap-1.5 active:opacity-70",
        className,
      )}
    >
      <Icon name="storefront-outline" size={16} color="gold" />
      <Text variant="label" className="shrink text-gold">
        At {shop.name} · {formatLocalDistance(shop.distanceMeters)}
      </Text>
      <Icon name="chevron-right" size={16} color="gold" />
    </Pressable>
  );
}
