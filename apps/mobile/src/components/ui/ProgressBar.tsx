import type { ReactNode } from "react";
import { Bar } from "react-native-progress";
import { useColors } from "@/theme/ThemeScope";

interface ProgressBarProps {
  /** From 0 to 1. The bar is indeterminate without it. */
  fraction?: number;
  color?: "primary" | "gold" | "past";
}

/** Fills the width of its parent. */
export function ProgressBar({ fraction, color = "primary" }: ProgressBarProps): ReactNode {
  const colors = useColors();
  return (
    <Bar
      animated={false}
      progress={fraction}
      indeterminate={fraction === undefined}
      width={null}
      height={5}
      borderWidth={0}
      color={colors[color]}
      unfilledColor={colors.divider}
    />
  );
}
