import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useColors, usePaletteName } from "@/theme/ThemeScope";
import type { ColorName } from "@/theme/tokens";
import { Text } from "./Text";

interface MatchRingProps {
  /** From 0 to 100. */
  score: number;
  size?: number;
  /** Defaults to gold on a hero card and to primary elsewhere. */
  color?: ColorName;
}

export function MatchRing({ score, size = 44, color }: MatchRingProps): ReactNode {
  const colors = useColors();
  const defaultColor = usePaletteName() === "hero" ? "gold" : "primary";
  const center = size / 2;
  const strokeWidth = size * 0.075;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: "none" };

  return (
    <View
      accessible
      role="img"
      aria-label={`${score} out of 100 match`}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.surfaceVariant} />
        <Circle
          {...circleProps}
          stroke={colors[color ?? defaultColor]}
          strokeLinecap="round"
          strokeDasharray={[(circumference * score) / 100, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text
          variant="subheading"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.48 }}
        >
          {score}
        </Text>
      </View>
    </View>
  );
}
