import { LinearGradient } from "expo-linear-gradient";
import { useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { useColors } from "@/theme/ThemeScope";

const SWEEP_TIMING = { duration: 1400 };

/** A band of light that moves over the photo while it is being read. */
export function ScanSweep(): ReactNode {
  const { gold } = useColors();
  const topPercent = useSharedValue(10);
  const positionStyle = useAnimatedStyle(() => ({ top: `${topPercent.value}%` }));

  useEffect(() => {
    topPercent.value = withRepeat(withTiming(75, SWEEP_TIMING), -1, true);
  }, [topPercent]);

  return (
    <Animated.View style={[styles.band, positionStyle]}>
      <LinearGradient
        colors={[`${gold}00`, `${gold}99`, `${gold}00`]}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ band: { position: "absolute", left: 0, right: 0, height: 72 } });
