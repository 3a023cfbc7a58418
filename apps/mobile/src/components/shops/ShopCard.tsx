import type { Shop } from "@corkwell/schemas/shops";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { FollowButton } from "@/components/discover/FollowButton";
import { DirectoryRow } from "@/components/discover/DirectoryRow";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";

interface ShopCardProps extends PropsWithChildren {
  shop: Shop;
  detail: string;
}

/** `children` are drawn after the Follow button. */
export function ShopCard({ shop, detail, children }: ShopCardProps): ReactNode {
  const { id, name, isFollowing } = shop;
  const icon = (
    <View className="h-11 w-11 items-center justify-center rounded-lg bg-primary-container">
      <Icon name="storefront-outline" color="onPrimaryContainer" />
    </View>
  );
  return (
    <Card className="p-3">
      <DirectoryRow href={`/shops/${id}`} leading={icon} title={name} detail={detail}>
        <FollowButton targetType="shop" targetId={id} name={name} isFollowing={isFollowing} />
        {children}
      </DirectoryRow>
    </Card>
  );
}
