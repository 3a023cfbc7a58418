import { formatVintage, type WineDescription } from "@corkwell/domain/wine";
import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { getLabelColors, getLabelLines } from "@/lib/typeset-label";
import { FONT_FAMILIES } from "@/theme/tokens";

/** The width of a wide Fraunces capital, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.76;

interface TypesetLabelProps {
  wine: WineDescription;
  width: number;
}

/** A label drawn from the producer and vintage. Every dimension is proportional to `width`. */
export function TypesetLabel({ wine, width }: TypesetLabelProps): ReactNode {
  const { paper, ink } = getLabelColors(wine);
  const lines = getLabelLines(wine);
  const maxLineLength = Math.max(...lines.map((line) => line.length));
  const fontSize = Math.min(width * 0.15, (width * 0.8) / (maxLineLength * CHARACTER_WIDTH_RATIO));
  const textStyle = { color: ink, fontFamily: FONT_FAMILIES.serif };

  return (
    <View className="flex-1" style={{ backgroundColor: paper, padding: width * 0.055 }}>
      <View
        className="flex-1 items-center justify-center border"
        style={{ borderColor: `${ink}55`, gap: width * 0.06 }}
      >
        <Text
          allowFontScaling={false}
          className="text-center"
          style={{ ...textStyle, fontSize, lineHeight: fontSize * 1.25 }}
        >
          {lines.join("\n")}
        </Text>
        <View className="h-px w-1/3" style={{ backgroundColor: ink }} />
        {wine.vintage !== undefined && (
          <Text
            allowFontScaling={false}
            style={{ ...textStyle, fontSize: width * 0.14, lineHeight: width * 0.18 }}
          >
            {formatVintage(wine.vintage)}
          </Text>
        )}
      </View>
    </View>
  );
}
