import type { PropsWithChildren, ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useColors } from "@/theme/ThemeScope";

interface CameraPanelProps extends PropsWithChildren {
  title: string;
  message: string;
  isBusy?: boolean;
  onRetake(): void;
}

/** Replaces the shutter once a photo is taken. `children` is the button for the next action. */
export function CameraPanel({
  title,
  message,
  isBusy,
  onRetake,
  children,
}: CameraPanelProps): ReactNode {
  const colors = useColors();
  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-center gap-3">
        {isBusy && <ActivityIndicator aria-hidden color={colors.gold} />}
        <Text role="alert" aria-live="polite" variant="heading" className="shrink text-center">
          {title}
        </Text>
      </View>
      <Text variant="secondary" className="text-center">
        {message}
      </Text>
      <View className="mt-3 flex-row justify-center gap-2">
        <Button
          variant="tonal"
          label="Retake"
          onPress={onRetake}
          className={children ? "flex-1" : "px-10"}
        />
        {children}
      </View>
    </View>
  );
}
