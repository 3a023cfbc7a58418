import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import type { ColorName } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";

const VARIANTS = {
  plain: { className: "", iconColor: "foreground" },
  filled: { className: "h-12 w-12 bg-primary", iconColor: "onPrimary" },
  tonal: { className: "bg-primary-container", iconColor: "onPrimaryContainer" },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The name that screen readers announce. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color = VARIANTS[variant].iconColor,
  disabled,
  className,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={mergeClassNames(
        "h-11 w-11 items-center justify-center rounded-full active:opacity-60",
        VARIANTS[variant].className,
        disabled && "opacity-40",
        className,
      )}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
