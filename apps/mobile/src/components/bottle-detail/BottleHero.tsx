import { getCountryName } from "@corkwell/domain/countries";
import { formatWineTitle } from "@corkwell/domain/wine";
import type { Bottle } from "@corkwell/schemas/bottles";
import { LinearGradient } from "expo-linear-gradient";
import { useState, type ReactNode } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { LabelArt } from "@/components/ui/LabelArt";
import { Text } from "@/components/ui/Text";
import { WineTitle } from "@/components/ui/WineTitle";
import { usePendingPhotoUri } from "@/hooks/use-cellar";
import { COLOUR_LABELS, joinDetails } from "@/lib/cellar/wine-text";
import { ThemeScope } from "@/theme/ThemeScope";
import { HERO_GRADIENT } from "@/theme/tokens";

const NARROW_SCREEN_WIDTH = 360;
const HORIZONTAL_SPACING = 48;

export function BottleHero({ bottle }: { bottle: Bottle }): ReactNode {
  const { width: screenWidth } = useWindowDimensions();
  const photoUri = usePendingPhotoUri(bottle.id);
  const [isLabelOpen, setIsLabelOpen] = useState(false);
  const labelWidth = screenWidth < NARROW_SCREEN_WIDTH ? 92 : 112;
  const title = formatWineTitle(bottle);
  const styleText = joinDetails(
    bottle.colour && COLOUR_LABELS[bottle.colour],
    bottle.grapes.join(", "),
  );
  const originText = [bottle.region, getCountryName(bottle.country)].filter(Boolean).join(", ");

  return (
    <ThemeScope palette="hero" className="-mx-4 mb-1 flex-row items-end gap-4 px-4 pb-5">
      <LinearGradient colors={HERO_GRADIENT} style={StyleSheet.absoluteFill} />
      <Pressable
        role="button"
        aria-label="Enlarge label"
        onPress={() => setIsLabelOpen(true)}
        className="active:opacity-80"
      >
        <LabelArt wine={bottle} localUri={photoUri} width={labelWidth} />
      </Pressable>
      <View className="flex-1 gap-1">
        {bottle.producer ? <Text variant="overline">{bottle.producer}</Text> : null}
        <WineTitle title={title} reservedWidth={labelWidth + HORIZONTAL_SPACING} />
        <View>
          {styleText ? <Text variant="secondary">{styleText}</Text> : null}
          {originText ? <Text variant="secondary">{originText}</Text> : null}
        </View>
      </View>
      <BottomSheet visible={isLabelOpen} title={title} onClose={() => setIsLabelOpen(false)}>
        <LabelArt wine={bottle} localUri={photoUri} width={screenWidth - 32} />
      </BottomSheet>
    </ThemeScope>
  );
}
