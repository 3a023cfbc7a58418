import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { mergeClassNames } from "@/lib/class-names";
import { useColors } from "@/theme/ThemeScope";
import { Card } from "./Card";

/** A pulsing placeholder. `className` sets its size and corners. */
export function Skeleton({ className }: { className?: string }): ReactNode {
  const colors = useColors();
  const opacity = useSharedValue(0.7);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.3, { duration: 800 }), -1, true);
  }, [opacity]);

  return (
    <View aria-hidden className={mergeClassNames("h-4 overflow-hidden rounded-lg", className)}>
      <Animated.View style={[{ flex: 1, backgroundColor: colors.divider }, animatedStyle]} />
    </View>
  );
}

interface SkeletonListProps {
  rowCount?: number;
  className?: string;
}

export function SkeletonList({ rowCount = 4, className }: SkeletonListProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className={mergeClassNames("gap-3", className)}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-3">
          <Skeleton className="h-16 w-12" />
          <View className="flex-1 gap-2">
            <Skeleton className="w-3/4" />
            <Skeleton className="h-3 w-1/2" />
          </View>
        </Card>
      ))}
    </View>
  );
}
