import type { ReactNode } from "react";
import { View } from "react-native";
import { LabelArt } from "@/components/ui/LabelArt";

/** In drawing order. `position` is the offset from the center, in labels. */
const LABELS = [
  { wine: { name: "Bandol", vintage: 2022, colour: "rose" }, position: -1 },
  { wine: { name: "Brut Réserve", vintage: null, colour: "sparkling" }, position: 1 },
  { wine: { name: "Barolo", vintage: 2016, colour: "red" }, position: 0 },
] as const;

/** The illustration of the welcome screen: three overlapping labels. */
export function LabelFan({ labelWidth }: { labelWidth: number }): ReactNode {
  return (
    <View className="items-center" style={{ height: labelWidth * 1.55 }}>
      {LABELS.map(({ wine, position }) => (
        <View
          key={wine.name}
          className="absolute rounded-lg"
          style={{
            boxShadow: "0 10px 28px rgba(0, 0, 0, 0.35)",
            transform: [
              { translateX: position * labelWidth * 0.87 },
              { translateY: Math.abs(position) * labelWidth * 0.14 },
              { rotate: `${position * 11}deg` },
              { scale: position === 0 ? 1 : 0.8 },
            ],
          }}
        >
          <LabelArt wine={wine} width={labelWidth} />
        </View>
      ))}
    </View>
  );
}
