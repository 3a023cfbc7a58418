import type { WineSummary } from "@corkwell/schemas/common";
import type { ReactNode } from "react";
import { View } from "react-native";
import { HeroCard } from "@/components/ui/HeroCard";
import { LabelArt } from "@/components/ui/LabelArt";
import { Text } from "@/components/ui/Text";

export function ConcealedLabel({ width }: { width: number }): ReactNode {
  return (
    <HeroCard
      aria-hidden
      className="p-0"
      style={{ width, height: (width * 4) / 3, borderRadius: Math.min(8, width / 10) }}
    >
      <View
        className="flex-1 items-center justify-center border border-gold/50"
        style={{ margin: width * 0.055 }}
      >
        <Text
          variant="display"
          allowFontScaling={false}
          className="text-gold"
          style={{ fontSize: width * 0.5, lineHeight: width * 0.65 }}
        >
          ?
        </Text>
      </View>
    </HeroCard>
  );
}

interface FlightLabelProps {
  wine: WineSummary & { concealed?: boolean };
  width: number;
}

export function FlightLabel({ wine, width }: FlightLabelProps): ReactNode {
  return wine.concealed ? <ConcealedLabel width={width} /> : <LabelArt wine={wine} width={width} />;
}
