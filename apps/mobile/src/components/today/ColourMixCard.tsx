import type { ColourCount } from "@corkwell/domain/cellar-summary";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import { COLOUR_LABELS } from "@/lib/cellar/wine-text";
import { formatCount } from "@/lib/format-count";
import { openCellarFilter } from "@/lib/today/navigation";
import { WINE_COLOUR_SWATCHES } from "@/theme/tokens";

export function ColourMixCard({ colourCounts }: { colourCounts: ColourCount[] }): ReactNode {
  if (colourCounts.length === 0) return null;
  return (
    <Card className="pb-2">
      <SectionTitle title="Colour mix" />
      <View aria-hidden className="mb-2 mt-3 h-3 flex-row gap-0.5 overflow-hidden rounded-full">
        {colourCounts.map(({ colour, bottleCount }) => (
          <View
            key={colour}
            style={{ flex: bottleCount, backgroundColor: WINE_COLOUR_SWATCHES[colour] }}
          />
        ))}
      </View>
      <View className="-mx-3 flex-row flex-wrap">
        {colourCounts.map(({ colour, bottleCount }) => (
          <Pressable
            key={colour}
            role="button"
            aria-label={`${COLOUR_LABELS[colour]}: ${formatCount(bottleCount, "bottle")}`}
            onPress={() => openCellarFilter({ colour })}
            className="min-h-11 w-1/2 flex-row items-center gap-2 px-3 active:opacity-60"
          >
            <View
              className="h-2.5 w-2.5 rounded-full"
              style={{ backgroundColor: WINE_COLOUR_SWATCHES[colour] }}
            />
            <Text className="flex-1">{COLOUR_LABELS[colour]}</Text>
            <Text variant="strong">{bottleCount.toLocaleString("en")}</Text>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}
