import { WINE_COLOURS, type WineColour } from "@corkwell/domain/wine";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip, ChipRow } from "@/components/ui/Chip";
import type { FieldProps } from "@/components/ui/FieldFrame";
import { Text } from "@/components/ui/Text";
import { COLOUR_LABELS } from "@/lib/cellar/wine-text";
import { mergeClassNames } from "@/lib/class-names";
import { WINE_COLOUR_SWATCHES } from "@/theme/tokens";

interface ColourFieldProps extends FieldProps {
  value: WineColour | null;
  onChange(colour: WineColour): void;
}

export function ColourField({
  label,
  error,
  needsReview,
  value,
  onChange,
}: ColourFieldProps): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames(
        "rounded-lg border-gold",
        needsReview ? "border-2 bg-gold-container px-3 pb-1 pt-2" : "-mb-1",
      )}
    >
      {needsReview && (
        <Text variant="caption" className="font-semibold text-gold">
          {label} · please check
        </Text>
      )}
      <ChipRow>
        {WINE_COLOURS.map((colour) => (
          <Chip
            key={colour}
            role="radio"
            label={COLOUR_LABELS[colour]}
            swatch={WINE_COLOUR_SWATCHES[colour]}
            selected={colour === value}
            onPress={() => onChange(colour)}
            className="min-w-[104px] grow basis-[30%]"
          />
        ))}
      </ChipRow>
      {error ? (
        <Text role="alert" variant="caption" className="px-1 text-error">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
