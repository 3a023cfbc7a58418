import type { Position } from "@corkwell/domain/geo";
import type { Shop } from "@corkwell/schemas/shops";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { useServices } from "@/contexts/ServicesProvider";
import type { SearchOrigin } from "@/hooks/use-search-origin";
import { isOffCenter, type MapRegion } from "@/lib/discover/map-region";

interface ShopMapProps {
  origin: SearchOrigin;
  initialRegion: MapRegion;
  shops: readonly Shop[];
  onSearchArea(center: Position): void;
}

export function ShopMap({ origin, initialRegion, shops, onSearchArea }: ShopMapProps): ReactNode {
  const { map } = useServices();
  const [region, setRegion] = useState(initialRegion);
  const [searchedCenter, setSearchedCenter] = useState(initialRegion.center);
  if (!map.isAvailable) return null;

  function searchArea(): void {
    setSearchedCenter(region.center);
    onSearchArea(region.center);
  }

  return (
    <View className="mx-4 mt-1 h-[38%] items-center overflow-hidden rounded-hero bg-surface-variant">
      <map.Map
        initialRegion={initialRegion}
        markers={shops}
        showsDevicePosition={origin.cityName === null}
        onOpenMarker={(shopId) => router.push(`/shops/${shopId}`)}
        onRegionChange={setRegion}
      />
      {isOffCenter(region, searchedCenter) && (
        <Button
          label="Search this area"
          icon="magnify"
          size="small"
          onPress={searchArea}
          className="mt-2"
        />
      )}
    </View>
  );
}
