import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useIsCompactWindow } from "@/hooks/use-is-compact-window";
import { mergeClassNames } from "@/lib/class-names";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  className?: string;
}

/** `children` are the buttons for the next action. */
export function EmptyState({
  icon,
  title,
  message,
  className,
  children,
}: EmptyStateProps): ReactNode {
  const isCompact = useIsCompactWindow();

  return (
    <View
      className={mergeClassNames(
        "grow items-center justify-center gap-2 px-4",
        isCompact ? "py-4" : "py-8",
        className,
      )}
    >
      {!isCompact && (
        <View className="mb-3 rounded-full border border-divider p-2">
          <View className="h-20 w-20 items-center justify-center rounded-full bg-primary-container">
            <Icon name={icon} size={36} color="primary" />
          </View>
        </View>
      )}
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {message ? <Text className="w-full max-w-80 text-center text-muted">{message}</Text> : null}
      {children ? <View className="mt-4 w-full max-w-72 gap-2">{children}</View> : null}
    </View>
  );
}
