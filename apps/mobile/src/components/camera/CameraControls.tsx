import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { mergeClassNames } from "@/lib/class-names";

export interface CameraAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

function ActionButton({ icon, label, onPress }: CameraAction): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1.5 active:opacity-60"
    >
      <View className="h-12 w-12 items-center justify-center rounded-full bg-surface-variant">
        <Icon name={icon} color="foreground" />
      </View>
      <Text variant="caption" className="text-center font-medium text-foreground">
        {label}
      </Text>
    </Pressable>
  );
}

interface CameraControlsProps {
  canCapture: boolean;
  onCapture(): void;
  onPickPhoto(): void;
  manualAction: CameraAction;
}

export function CameraControls({
  canCapture,
  onCapture,
  onPickPhoto,
  manualAction,
}: CameraControlsProps): ReactNode {
  return (
    <View className="flex-row items-center">
      <ActionButton icon="image-outline" label="Photo library" onPress={onPickPhoto} />
      <Pressable
        role="button"
        aria-label="Take photo"
        disabled={!canCapture}
        onPress={() => onCapture()}
        className={mergeClassNames(
          "h-20 w-20 rounded-full border-[3px] border-gold p-1 active:opacity-60",
          !canCapture && "opacity-40",
        )}
      >
        <View className="flex-1 rounded-full bg-foreground" />
      </Pressable>
      <ActionButton {...manualAction} />
    </View>
  );
}
