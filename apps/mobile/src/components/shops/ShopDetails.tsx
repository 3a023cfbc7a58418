import { getDistanceMeters } from "@corkwell/domain/geo";
import type { ShopProfile } from "@corkwell/schemas/shops";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/contexts/ServicesProvider";
import { useSearchOrigin } from "@/hooks/use-search-origin";
import { joinDetails } from "@/lib/cellar/wine-text";
import { formatLocalDistance } from "@/lib/discover/distance-text";
import { fitRegion } from "@/lib/discover/map-region";
import { FeaturedWineCard } from "./FeaturedWineCard";

export function ShopDetails({ shop }: { shop: ShopProfile }): ReactNode {
  const { map } = useServices();
  const { origin } = useSearchOrigin();
  const distance =
    origin &&
    `${formatLocalDistance(getDistanceMeters(origin.position, shop))} from ${origin.cityName ? `central ${origin.cityName}` : "you"}`;
  const hasMatchScores = shop.featuredWines.some(({ matchScore }) => matchScore !== null);
  return (
    <>
      {map.isAvailable && (
        <View
          accessible
          role="img"
          aria-label={`Map of ${shop.name}`}
          className="h-36 overflow-hidden rounded-hero bg-surface-variant"
          style={{ pointerEvents: "none" }}
        >
          <map.Map initialRegion={fitRegion(shop)} markers={[shop]} isInteractive={false} />
        </View>
      )}
      <View className="gap-0.5">
        <Text role="heading" variant="title">
          {shop.name}
        </Text>
        <Text variant="secondary" selectable>
          {joinDetails(shop.address, distance)}
        </Text>
      </View>
      <ListGroup>
        <ListRow
          icon="clock-outline"
          title="Opening hours"
          description={shop.hoursText.replace(/\s*;\s*/g, "\n").trim() || "Not listed yet"}
        />
      </ListGroup>
      <SectionTitle
        title="Featured wines"
        detail={hasMatchScores ? "Best match first" : undefined}
        className="mt-1"
      />
      {shop.featuredWines.map((featuredWine) => (
        <FeaturedWineCard key={featuredWine.title} {...featuredWine} shopName={shop.name} />
      ))}
      {shop.featuredWines.length === 0 && (
        <Notice message="Nothing is featured right now. Follow this shop and its wines will join your suggestions." />
      )}
      {shop.isFromOpenStreetMap && (
        <Text variant="caption" className="text-center">
          Shop details © OpenStreetMap contributors, ODbL
        </Text>
      )}
    </>
  );
}
