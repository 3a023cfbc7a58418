import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { Button } from "./Button";
import { Text } from "./Text";

interface SectionTitleProps {
  title: string;
  detail?: string;
  actionLabel?: string;
  onAction?(): void;
  className?: string;
}

export function SectionTitle({
  title,
  detail,
  actionLabel,
  onAction,
  className,
}: SectionTitleProps): ReactNode {
  return (
    <View className={mergeClassNames("flex-row items-center gap-3", className)}>
      <Text role="heading" variant="subheading" className="flex-1">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" className="max-w-[50%] text-right">
          {detail}
        </Text>
      ) : null}
      {actionLabel && onAction ? (
        <Button
          variant="text"
          size="small"
          label={actionLabel}
          onPress={onAction}
          className="-my-2 -mr-3"
        />
      ) : null}
    </View>
  );
}
