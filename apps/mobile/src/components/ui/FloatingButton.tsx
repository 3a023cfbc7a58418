import type { ReactNode } from "react";
import { View } from "react-native";
import { FAB } from "react-native-paper";
import { useSnackbarHeight } from "@/contexts/SnackbarProvider";
import { useIsCompactWindow } from "@/hooks/use-is-compact-window";
import { useColors } from "@/theme/ThemeScope";
import type { IconName } from "./Icon";

const SNACKBAR_GAP = 8;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** A screen's main action, over the bottom right corner of its list. */
export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactNode {
  const colors = useColors();
  const isCompact = useIsCompactWindow();
  const snackbarHeight = useSnackbarHeight();
  return (
    <View
      className="absolute bottom-4 right-4"
      style={{ marginBottom: snackbarHeight && snackbarHeight + SNACKBAR_GAP }}
    >
      <FAB
        icon={icon}
        label={isCompact ? undefined : label}
        accessibilityLabel={label}
        color={colors.onPrimary}
        style={{ backgroundColor: colors.primary, borderRadius: 16 }}
        onPress={() => onPress()}
      />
    </View>
  );
}
