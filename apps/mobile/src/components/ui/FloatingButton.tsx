import type { ReactNode } from "react";
import { View } from "react-native";
import { FAB } from "react-native-paper";
import { useColors } from "@/theme/ThemeScope";
import type { IconName } from "./Icon";

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** A screen's main action, over the bottom right corner of its list. */
export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactNode {
  const colors = useColors();
  return (
    <View className="absolute bottom-4 right-4">
      <FAB
        icon={icon}
        label={label}
        color={colors.onPrimary}
        style={{ backgroundColor: colors.primary, borderRadius: 16 }}
        onPress={() => onPress()}
      />
    </View>
  );
}
