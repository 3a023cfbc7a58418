import { formatScore, getAverageScore, getScores } from "@corkwell/domain/tastings/scores";
import { formatWineTitle } from "@corkwell/domain/wine";
import type { Tasting, TastingWine } from "@corkwell/schemas/tastings";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeInDown, FlipInEasyY } from "react-native-reanimated";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { WineTitle } from "@/components/ui/WineTitle";
import { useUser } from "@/hooks/use-account";
import { useTasting } from "@/hooks/use-tastings";
import { joinDetails } from "@/lib/cellar/wine-text";
import { FlightLabel } from "../FlightLabel";

/** Tells the author of a blind flight which bottle to pour, on request. */
function PourHint({ wine }: { wine: TastingWine }): ReactNode {
  const [isShown, setIsShown] = useState(false);
  const disclosedWine = useTasting(wine.tastingId).data?.wines.find(({ id }) => id === wine.id);
  if (!disclosedWine || disclosedWine.concealed) return null;
  return (
    <View className="items-start">
      <Chip
        icon={isShown ? "eye-off-outline" : "eye-outline"}
        label={isShown ? "Hide" : "What do I pour?"}
        onPress={() => setIsShown(!isShown)}
      />
      {isShown && (
        <Text variant="label">
          {joinDetails(disclosedWine.producer, formatWineTitle(disclosedWine))}
        </Text>
      )}
    </View>
  );
}

export function WineHeader({ tasting, wine }: { tasting: Tasting; wine: TastingWine }): ReactNode {
  const isHost = useUser().id === tasting.hostId;
  const averageScore = wine.revealed ? getAverageScore(getScores(wine.ratings)) : null;
  const title = wine.concealed ? "Mystery wine" : formatWineTitle(wine);
  const detail = wine.concealed ? "Trust your nose." : wine.producer || wine.region;
  return (
    <View className="mb-1 flex-row items-center gap-4">
      <Animated.View key={String(wine.concealed)} entering={FlipInEasyY.duration(450)}>
        <FlightLabel wine={wine} width={84} />
      </Animated.View>
      <View className="flex-1 gap-0.5">
        <Text variant="overline">
          {joinDetails(`Wine ${wine.order + 1} of ${tasting.wineCount}`, tasting.placeName)}
        </Text>
        <WineTitle aria-live="polite" title={title} reservedWidth={132} maxFontSize={22} />
        {detail ? <Text className="text-muted">{detail}</Text> : null}
        {wine.concealed && isHost && <PourHint wine={wine} />}
        {averageScore !== null && (
          <Animated.View entering={FadeInDown}>
            <View className="mt-0.5 flex-row items-center gap-1">
              <Icon name="star" size={16} color="gold" />
              <Text
                variant="label"
                className="shrink text-gold"
              >{`${formatScore(averageScore)} from the table`}</Text>
            </View>
          </Animated.View>
        )}
      </View>
    </View>
  );
}
