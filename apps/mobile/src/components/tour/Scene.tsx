import { useState, type PropsWithChildren, type ReactNode } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { HeroCard } from "@/components/ui/HeroCard";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { ILLUSTRATION_COLORS } from "@/theme/illustration-colors";
import { ThemeScope } from "@/theme/ThemeScope";
import type { ColorName } from "@/theme/tokens";

/** The side of the square in which a scene's coordinates are given. */
const SCENE_SIZE = 320;
const SCENE_MARGIN = 12;
const MAX_SCALE = 1.5;

/** A hero card that scales its square illustration to fit. */
export function Scene({ children }: PropsWithChildren): ReactNode {
  const [scale, setScale] = useState(1);

  function updateScale({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const availableSize = Math.min(layout.width, layout.height) - SCENE_MARGIN;
    setScale(Math.min(MAX_SCALE, availableSize / SCENE_SIZE));
  }

  return (
    <HeroCard
      aria-hidden
      onLayout={updateScale}
      className="min-h-52 flex-1 items-center justify-center p-0"
    >
      <View
        className="absolute"
        style={{ width: SCENE_SIZE, height: SCENE_SIZE, transform: [{ scale }] }}
      >
        <SceneDrawing>
          <Circle cx={160} cy={160} r={132} fill={ILLUSTRATION_COLORS.white} opacity={0.08} />
          <Circle
            cx={160}
            cy={160}
            r={152}
            fill="none"
            stroke={ILLUSTRATION_COLORS.gold}
            opacity={0.3}
          />
        </SceneDrawing>
        {children}
      </View>
    </HeroCard>
  );
}

/** An SVG layer that covers the scene. */
export function SceneDrawing({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="absolute">
      <Svg width={SCENE_SIZE} height={SCENE_SIZE}>
        {children}
      </Svg>
    </View>
  );
}

interface ScenePosition {
  left: number;
  top: number;
  rotationDegrees?: number;
}

export function SceneItem({
  left,
  top,
  rotationDegrees = 0,
  children,
}: PropsWithChildren<ScenePosition>): ReactNode {
  return (
    <View
      className="absolute"
      style={{ left, top, transform: [{ rotate: `${rotationDegrees}deg` }] }}
    >
      {children}
    </View>
  );
}

interface SceneTagProps extends ScenePosition {
  title: string;
  caption?: string;
  icon?: IconName;
  iconColor?: ColorName;
  trailing?: ReactNode;
}

/** A small white card that floats over the scene. */
export function SceneTag({
  title,
  caption,
  icon,
  iconColor = "gold",
  trailing,
  ...position
}: SceneTagProps): ReactNode {
  return (
    <SceneItem {...position}>
      <ThemeScope
        palette="light"
        className="flex-row items-center gap-2 rounded-xl bg-surface px-3 py-2"
        style={{ boxShadow: "0 6px 16px rgba(0, 0, 0, 0.3)" }}
      >
        {icon && <Icon name={icon} size={18} color={iconColor} />}
        <View>
          <Text variant="subheading" allowFontScaling={false} className="text-base">
            {title}
          </Text>
          {caption ? (
            <Text variant="caption" allowFontScaling={false}>
              {caption}
            </Text>
          ) : null}
        </View>
        {trailing}
      </ThemeScope>
    </SceneItem>
  );
}
