import { getDistanceMeters, isNearby, type Position } from "@corkwell/domain/geo";
import type { NearbyShop, Shop } from "@corkwell/schemas/shops";
import { useState, type ReactElement, type ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import type { SearchOrigin } from "@/hooks/use-search-origin";
import { useFollowedShops, useNearbyShops } from "@/hooks/use-shops";
import { joinDetails } from "@/lib/cellar/wine-text";
import { formatLocalDistance } from "@/lib/discover/distance-text";
import { fitRegion, type MapRegion } from "@/lib/discover/map-region";
import { NoNearbyShopsNotice } from "./NoNearbyShopsNotice";
import { ShopCard } from "./ShopCard";
import { ShopMap } from "./ShopMap";

const MAX_FITTED_SHOP_COUNT = 6;

/** Contains `position` and the first nearby shops, or the nearest shop if none is nearby. */
function getInitialRegion(position: Position, shops: readonly NearbyShop[]): MapRegion {
  const fittedShops = shops.filter((shop, index) => index === 0 || isNearby(shop.distanceMeters));
  return fitRegion(position, fittedShops.slice(0, MAX_FITTED_SHOP_COUNT));
}

/** Mount it with a `key` that changes with `origin`. */
export function ShopsView({ origin }: { origin: SearchOrigin }): ReactNode {
  const [showsFollowed, setShowsFollowed] = useState(false);
  const [searchCenter, setSearchCenter] = useState(origin.position);
  const initialShops = useNearbyShops(origin.position).data;
  const nearbyQuery = useNearbyShops(searchCenter);
  const followedQuery = useFollowedShops();
  const nearestShop = nearbyQuery.data?.[0];

  function searchArea(center: Position): void {
    setShowsFollowed(false);
    setSearchCenter(center);
  }

  function renderShop(shop: Shop): ReactElement {
    const distance = formatLocalDistance(getDistanceMeters(origin.position, shop));
    return <ShopCard shop={shop} detail={joinDetails(distance, shop.address)} />;
  }

  return (
    <>
      {initialShops && initialShops.length > 0 && (
        <ShopMap
          origin={origin}
          initialRegion={getInitialRegion(origin.position, initialShops)}
          shops={(showsFollowed ? followedQuery : nearbyQuery).data ?? []}
          onSearchArea={searchArea}
        />
      )}
      <ChipRow className="px-4 py-1">
        <Chip
          role="radio"
          label="Nearest"
          selected={!showsFollowed}
          onPress={() => setShowsFollowed(false)}
        />
        <Chip
          role="radio"
          label="Following"
          selected={showsFollowed}
          onPress={() => setShowsFollowed(true)}
        />
      </ChipRow>
      {showsFollowed ? (
        <QueryList
          key="followed"
          query={followedQuery}
          renderItem={renderShop}
          emptyState={
            <EmptyState
              icon="storefront-outline"
              title="No shops followed yet"
              message="Follow a shop and its featured wines join your suggestions, wherever you are."
              className="py-2"
            >
              <Button
                label="See the nearest"
                variant="tonal"
                onPress={() => setShowsFollowed(false)}
              />
            </EmptyState>
          }
        />
      ) : (
        <QueryList
          key={JSON.stringify(searchCenter)}
          query={nearbyQuery}
          renderItem={renderShop}
          header={
            nearestShop && !isNearby(nearestShop.distanceMeters) ? (
              <NoNearbyShopsNotice />
            ) : undefined
          }
          emptyState={
            <EmptyState
              icon="storefront-outline"
              title="No shops listed yet"
              message="We’re still adding shops. Pull down to check again."
            />
          }
        />
      )}
    </>
  );
}
