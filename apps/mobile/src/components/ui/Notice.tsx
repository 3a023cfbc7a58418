import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const TONES = {
  info: { className: "bg-surface-variant", color: "muted", icon: "information-outline" },
  warning: { className: "bg-gold-container", color: "gold", icon: "alert-outline" },
  error: { className: "bg-error-container", color: "error", icon: "alert-circle-outline" },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  actionLabel?: string;
  onAction?(): void;
  className?: string;
}

export function Notice({
  message,
  tone = "info",
  icon = TONES[tone].icon,
  actionLabel,
  onAction,
  className,
}: NoticeProps): ReactNode {
  return (
    <View
      className={mergeClassNames(
        "flex-row items-center gap-2.5 rounded-lg px-3",
        TONES[tone].className,
        className,
      )}
    >
      <Icon name={icon} size={18} color={TONES[tone].color} />
      <Text
        role="alert"
        aria-live="polite"
        variant="secondary"
        className="flex-1 py-2.5 text-foreground"
      >
        {message}
      </Text>
      {actionLabel && onAction ? (
        <Button
          variant="text"
          size="small"
          label={actionLabel}
          onPress={onAction}
          className="-mr-2"
        />
      ) : null}
    </View>
  );
}
