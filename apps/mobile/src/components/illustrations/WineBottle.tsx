import type { WineDescription } from "@corkwell/domain/wine";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { LabelArt } from "@/components/ui/LabelArt";
import { ILLUSTRATION_COLORS } from "@/theme/illustration-colors";

const { bottleGlass, gold, shadow, white } = ILLUSTRATION_COLORS;

export function WineBottle({ wine, width }: { wine: WineDescription; width: number }): ReactNode {
  return (
    <View>
      <Svg width={width} height={width * 3.5} viewBox="0 0 80 280">
        <Path
          d="M28 6h24v62c0 18 27 20 27 52v149a10 10 0 0 1-10 10H11a10 10 0 0 1-10-10V120c0-32 27-34 27-52z"
          fill={bottleGlass}
          stroke={white}
          strokeOpacity={0.3}
        />
        <Rect x={26.5} y={1} width={27} height={54} rx={4} fill={gold} />
        <Path d="M27 13h26M27 47h26" stroke={shadow} strokeOpacity={0.35} strokeWidth={1.5} />
        <Path
          d="M22 97c-7 6-12 12-12 26v142"
          fill="none"
          stroke={white}
          strokeOpacity={0.22}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      <View className="absolute" style={{ top: width * 1.8, left: width * 0.08 }}>
        <LabelArt wine={wine} width={width * 0.84} />
      </View>
    </View>
  );
}
