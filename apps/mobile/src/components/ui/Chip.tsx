import type { PropsWithChildren, ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** The color of a dot before the label. */
  swatch?: string;
  role?: "button" | "checkbox" | "radio";
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

/** A 34 pt chip inside a 44 pt touch target. */
export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  trailingIcon,
  swatch,
  role = "button",
  disabled,
  accessibilityLabel = label,
  className,
}: ChipProps): ReactNode {
  const iconColor = selected ? "onPrimaryContainer" : "foreground";
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      {...(role === "button" ? { "aria-selected": selected } : { "aria-checked": selected })}
      disabled={disabled}
      onPress={() => onPress()}
      className={mergeClassNames(
        "min-h-11 min-w-11 max-w-full justify-center active:opacity-70",
        disabled && "opacity-40",
        className,
      )}
    >
      <View
        className={mergeClassNames(
          "min-h-[34px] flex-row items-center justify-center gap-1.5 rounded-lg border px-3",
          selected ? "border-primary-container bg-primary-container" : "border-divider bg-surface",
        )}
      >
        {swatch ? (
          <View
            className="h-3 w-3 rounded-full border border-foreground/20"
            style={{ backgroundColor: swatch }}
          />
        ) : null}
        {icon && <Icon name={icon} size={16} color={iconColor} />}
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          className={selected ? "shrink text-on-primary-container" : "shrink font-medium"}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={iconColor} />}
      </View>
    </Pressable>
  );
}

interface ChipRowProps extends PropsWithChildren {
  /** Scrolls horizontally instead of wrapping. The row then extends over its parent's 16 pt padding. */
  scroll?: boolean;
  className?: string;
}

export function ChipRow({ scroll = false, className, children }: ChipRowProps): ReactNode {
  if (!scroll) {
    return (
      <View className={mergeClassNames("flex-row flex-wrap gap-x-2", className)}>{children}</View>
    );
  }
  return (
    <View className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
