import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { navigateBack } from "@/lib/navigation";
import { FocusedStatusBar } from "./FocusedStatusBar";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const BACK_BUTTONS = {
  back: { icon: "arrow-left", label: "Back" },
  close: { icon: "close", label: "Close" },
  down: { icon: "chevron-down", label: "Close" },
} as const;

interface StackHeaderProps {
  title?: string;
  icon?: keyof typeof BACK_BUTTONS;
  onBack?(): void;
  actions?: ReactNode;
  className?: string;
}

export function StackHeader({
  title,
  icon = "back",
  onBack = navigateBack,
  actions,
  className,
}: StackHeaderProps): ReactNode {
  return (
    <View className={mergeClassNames("min-h-14 flex-row items-center gap-1 px-1.5", className)}>
      <FocusedStatusBar />
      <IconButton {...BACK_BUTTONS[icon]} onPress={onBack} />
      <View className="flex-1">
        {title ? (
          <Text role="heading" variant="subheading" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
