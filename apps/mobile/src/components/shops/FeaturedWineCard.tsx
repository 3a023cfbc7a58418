import type { FeaturedWine } from "@corkwell/schemas/shops";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { LabelArt } from "@/components/ui/LabelArt";
import { MatchRing } from "@/components/ui/MatchRing";
import { Text } from "@/components/ui/Text";
import { WishlistButton } from "@/components/wishlist/WishlistButton";
import { COLOUR_LABELS, joinDetails } from "@/lib/cellar/wine-text";

interface FeaturedWineCardProps extends FeaturedWine {
  shopName: string;
}

export function FeaturedWineCard({
  title,
  wine,
  matchScore,
  shopName,
}: FeaturedWineCardProps): ReactNode {
  const detail = joinDetails(wine.colour && COLOUR_LABELS[wine.colour], wine.region);
  return (
    <Card className="flex-row items-center py-3 pl-3 pr-1">
      <LabelArt wine={{ ...wine, vintage: wine.vintage ?? undefined }} width={42} />
      <View className="flex-1 pl-3 pr-2">
        <Text variant="subheading">{title}</Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </View>
      {matchScore !== null && <MatchRing score={matchScore} />}
      <WishlistButton wine={wine} source="shop" sourceName={shopName} />
    </Card>
  );
}
