import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { FollowButton } from "@/components/discover/FollowButton";
import { ShopDetails } from "@/components/shops/ShopDetails";
import { QueryState } from "@/components/ui/QueryState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useShopProfile } from "@/hooks/use-shops";
import { OFFLINE_MESSAGE } from "@/lib/discover/discover-text";

export default function ShopScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShopProfile(id);
  const shop = query.data;
  return (
    <Screen
      header={<StackHeader title="Wine shop" />}
      offlineMessage={OFFLINE_MESSAGE}
      onRefresh={query.refetch}
      footer={
        shop && (
          <FollowButton
            isProminent
            targetType="shop"
            targetId={shop.id}
            name={shop.name}
            isFollowing={shop.isFollowing}
          />
        )
      }
    >
      <QueryState query={query} messages={{ not_found: "This shop is no longer listed." }}>
        {(profile) => <ShopDetails shop={profile} />}
      </QueryState>
    </Screen>
  );
}
