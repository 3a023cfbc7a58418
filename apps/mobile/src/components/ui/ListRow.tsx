import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface ListRowProps {
  title: string;
  description?: string;
  /** The current setting, shown at the end of the row. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron. It is outside the row's touch target, so it can be a control. */
  trailing?: ReactNode;
  onPress?(): void;
  destructive?: boolean;
  className?: string;
}

export function ListRow({
  title,
  description,
  value,
  icon,
  leading,
  trailing,
  onPress,
  destructive = false,
  className,
}: ListRowProps): ReactNode {
  const contentClassName = "min-h-14 flex-1 flex-row items-center gap-3 px-4 py-2.5";
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={destructive ? "error" : "primary"} />}
      {leading}
      <View className="flex-1">
        <Text className={mergeClassNames("font-medium", destructive && "text-error")}>{title}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      {value ? (
        <Text numberOfLines={1} className="max-w-[40%] text-muted">
          {value}
        </Text>
      ) : null}
      {onPress && !trailing && !destructive && (
        <Icon name="chevron-right" size={20} color="outline" />
      )}
    </>
  );

  return (
    <View className={mergeClassNames("flex-row items-center", className)}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className={`${contentClassName} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={contentClassName}>{content}</View>
      )}
      {trailing ? <View className="pr-4">{trailing}</View> : null}
    </View>
  );
}
