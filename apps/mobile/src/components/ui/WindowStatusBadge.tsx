import {
  getWindowStatus,
  type DrinkingWindow,
  type WindowStatus,
} from "@corkwell/domain/window-status";
import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { useColors } from "@/theme/ThemeScope";
import type { ColorName } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export const WINDOW_STATUS_STYLES: Record<
  WindowStatus,
  { label: string; icon: IconName; color: ColorName }
> = {
  ready: { label: "Ready", icon: "check-circle", color: "ready" },
  too_young: { label: "Too young", icon: "timer-sand", color: "tooYoung" },
  past: { label: "Past", icon: "alert-circle", color: "past" },
  unknown: { label: "No window", icon: "help-circle-outline", color: "muted" },
};

export function describeWindow(window: DrinkingWindow, currentYear: number): string {
  const status = getWindowStatus(window, currentYear);
  if (status === "too_young") return `Wait until ${window.windowFrom}`;
  if (status === "past") return `Past since ${window.windowTo}`;
  if (window.windowTo === null) return WINDOW_STATUS_STYLES[status].label;
  return window.windowTo === currentYear ? "Drink this year" : `Ready until ${window.windowTo}`;
}

interface WindowStatusBadgeProps {
  window: DrinkingWindow;
  /** Shows the status without a year. */
  short?: boolean;
  className?: string;
}

export function WindowStatusBadge({
  window,
  short = false,
  className,
}: WindowStatusBadgeProps): ReactNode {
  const colors = useColors();
  const currentYear = new Date().getFullYear();
  const { label, icon, color } = WINDOW_STATUS_STYLES[getWindowStatus(window, currentYear)];
  return (
    <View className={mergeClassNames("flex-row items-center gap-1", className)}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" className="shrink font-semibold" style={{ color: colors[color] }}>
        {short ? label : describeWindow(window, currentYear)}
      </Text>
    </View>
  );
}
