import type { ReactNode } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { useColors } from "@/theme/ThemeScope";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const VARIANTS = {
  primary: { className: "bg-primary", contentColor: "onPrimary" },
  tonal: { className: "bg-primary-container", contentColor: "onPrimaryContainer" },
  outlined: { className: "border border-outline", contentColor: "primary" },
  text: { className: "px-3", contentColor: "primary" },
  danger: { className: "bg-error", contentColor: "surface" },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: "regular" | "small";
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { contentColor, className: variantClassName } = VARIANTS[variant];
  const isSmall = size === "small";
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={mergeClassNames(
        "flex-row items-center justify-center gap-2 rounded-full px-4 py-1 active:opacity-70",
        isSmall ? "min-h-11" : "min-h-12",
        variantClassName,
        disabled && "opacity-40",
        className,
      )}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !loading && <Icon name={icon} size={isSmall ? 18 : 20} color={contentColor} />}
      <Text
        variant={isSmall ? "label" : "strong"}
        maxFontSizeMultiplier={1.3}
        className="shrink text-center"
        style={{ color: colors[contentColor] }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
