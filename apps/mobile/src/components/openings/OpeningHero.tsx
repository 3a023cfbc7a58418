import { formatWineTitle } from "@corkwell/domain/wine";
import type { Opening } from "@corkwell/schemas/openings";
import type { ReactNode } from "react";
import { View } from "react-native";
import { HeroCard } from "@/components/ui/HeroCard";
import { LabelArt } from "@/components/ui/LabelArt";
import { Text } from "@/components/ui/Text";
import { WineTitle } from "@/components/ui/WineTitle";
import { usePendingPhotoUri } from "@/hooks/use-cellar";
import { describeOpening, joinDetails } from "@/lib/cellar/wine-text";

export function OpeningHero({ opening }: { opening: Opening }): ReactNode {
  const { wine } = opening;
  const photoUri = usePendingPhotoUri(opening.bottleId);
  const originText = joinDetails(wine.producer, wine.region);
  return (
    <HeroCard className="flex-row items-center gap-4 p-4">
      <LabelArt wine={wine} localUri={photoUri} width={78} />
      <View className="flex-1 gap-1">
        <Text variant="overline">{describeOpening(opening)}</Text>
        <WineTitle title={formatWineTitle(wine)} reservedWidth={158} />
        {originText ? <Text variant="secondary">{originText}</Text> : null}
      </View>
    </HeroCard>
  );
}
